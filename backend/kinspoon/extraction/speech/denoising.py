"""Suppression of steady noise, such as an extractor fan, with a decision-directed Wiener filter."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from kinspoon.extraction.speech.audio import Samples

HOP_LENGTH = 256
WINDOW_LENGTH = 2 * HOP_LENGTH
NOISE_FRAME_QUANTILE = 0.1
SNR_SMOOTHING = 0.96
MIN_GAIN = 0.1
MIN_NOISE_POWER = 1e-3

# Applied at analysis and again at synthesis, square-root Hann windows that overlap by half sum to 1.
_WINDOW = np.sqrt(np.hanning(WINDOW_LENGTH + 1)[:-1])


def suppress_noise(samples: Samples) -> Samples:
    """Estimate the noise spectrum from the quietest frames of samples and attenuate it."""
    padded_samples = np.pad(samples, (HOP_LENGTH, WINDOW_LENGTH))
    spectra = np.fft.rfft(sliding_window_view(padded_samples, WINDOW_LENGTH)[::HOP_LENGTH] * _WINDOW)
    powers = np.abs(spectra) ** 2
    energies = powers.sum(axis=1)
    noise_power = powers[energies <= np.quantile(energies, NOISE_FRAME_QUANTILE)].mean(axis=0) + MIN_NOISE_POWER
    previous_snr = np.zeros_like(noise_power)
    for index, measured_snr in enumerate(powers / noise_power):
        estimated_snr = SNR_SMOOTHING * previous_snr + (1 - SNR_SMOOTHING) * np.maximum(measured_snr - 1, 0)
        gain = np.maximum(estimated_snr / (1 + estimated_snr), MIN_GAIN)
        spectra[index] *= gain
        previous_snr = gain**2 * measured_snr
    frames = np.fft.irfft(spectra) * _WINDOW
    output = (frames[1:, :HOP_LENGTH] + frames[:-1, HOP_LENGTH:]).ravel()[: len(samples)]
    return np.asarray(output.clip(np.iinfo(np.int16).min, np.iinfo(np.int16).max), dtype=np.int16)
