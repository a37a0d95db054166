"""Speech recognition with PocketSphinx and the cooking language model."""

import functools
import tempfile
import threading
from collections.abc import Iterator
from pathlib import Path
from statistics import fmean

import numpy as np
from pocketsphinx import Decoder

from kinspoon.extraction.speech.audio import SAMPLE_RATE, Samples
from kinspoon.extraction.speech.denoising import suppress_noise
from kinspoon.extraction.speech.language_model import LanguageModel
from kinspoon.extraction.speech.pronunciations import PronunciationDictionary, remove_variant_number
from kinspoon.extraction.speech.words import UNCLEAR_WORD, SpokenWord

FRAMES_PER_SECOND = 100
FRAME_SAMPLE_COUNT = SAMPLE_RATE // FRAMES_PER_SECOND
MIN_UTTERANCE_FRAME_COUNT = 5 * FRAMES_PER_SECOND
MAX_UTTERANCE_FRAME_COUNT = 18 * FRAMES_PER_SECOND
PAUSE_FRAME_COUNT = 25
MIN_PEAK_AMPLITUDE = 30
MIN_UTTERANCE_CONFIDENCE = 0.5
"""Noise and music decode to words too, but with a lower mean posterior than this."""

_SEARCH_OPTIONS = {"maxhmmpf": 3000, "maxwpf": 20}
_decoder_lock = threading.Lock()


def recognize_speech(samples: Samples) -> list[SpokenWord]:
    """Return the words in samples, with UNCLEAR_WORD for each stretch of noise, music or unintelligible speech."""
    words: list[SpokenWord] = []
    previous_end_frame = 0
    for first_frame, utterance in _split_utterances(samples):
        if utterance.max(initial=0) < MIN_PEAK_AMPLITUDE:
            continue
        utterance_words = []
        for text, confidence, start_frame, end_frame in _decode_utterance(suppress_noise(utterance)):
            pause_seconds = (first_frame + start_frame - previous_end_frame) / FRAMES_PER_SECOND
            utterance_words.append(SpokenWord(text, confidence, pause_seconds))
            previous_end_frame = first_frame + end_frame
        if utterance_words and fmean(word.confidence for word in utterance_words) >= MIN_UTTERANCE_CONFIDENCE:
            words += utterance_words
        elif utterance_words and words[-1:] != [UNCLEAR_WORD]:
            words.append(UNCLEAR_WORD)
    return words


def _split_utterances(samples: Samples) -> Iterator[tuple[int, Samples]]:
    """Yield each utterance's first frame index and samples. Each cut is at the quietest pause in its window."""
    frames = samples[: len(samples) - len(samples) % FRAME_SAMPLE_COUNT].reshape(-1, FRAME_SAMPLE_COUNT)
    start_frame = 0
    while len(frames) - start_frame > MAX_UTTERANCE_FRAME_COUNT:
        window_start = start_frame + MIN_UTTERANCE_FRAME_COUNT
        window_end = min(start_frame + MAX_UTTERANCE_FRAME_COUNT, len(frames) - MIN_UTTERANCE_FRAME_COUNT)
        pause_levels = np.convolve(frames[window_start:window_end].std(axis=1), np.ones(PAUSE_FRAME_COUNT), "valid")
        end_frame = window_start + int(pause_levels.argmin()) + PAUSE_FRAME_COUNT // 2
        yield start_frame, frames[start_frame:end_frame].ravel()
        start_frame = end_frame
    yield start_frame, frames[start_frame:].ravel()


def _decode_utterance(samples: Samples) -> list[tuple[str, float, int, int]]:
    """Return the text, posterior, first frame and last frame of each word."""
    with _decoder_lock:
        decoder = load_decoder()
        # The noise estimate would otherwise carry over from the previous recording.
        decoder.reinit_feat()
        decoder.start_utt()
        decoder.process_raw(samples.tobytes(), full_utt=True)
        decoder.end_utt()
        return [
            (remove_variant_number(segment.word), segment.prob, segment.start_frame, segment.end_frame)
            for segment in decoder.seg() or []
            if segment.word[0].isalpha()
        ]


@functools.cache
def load_decoder() -> Decoder:
    """Build the language model and load it. This takes seconds, once per process."""
    dictionary = PronunciationDictionary()
    model = LanguageModel(dictionary)
    with tempfile.TemporaryDirectory() as directory:
        model_path, dictionary_path = Path(directory, "cooking.lm"), Path(directory, "cooking.dict")
        model_path.write_text(model.format_arpa(), encoding="utf-8")
        dictionary_path.write_text(dictionary.format_entries(model.words), encoding="utf-8")
        return Decoder(lm=str(model_path), dict=str(dictionary_path), loglevel="FATAL", **_SEARCH_OPTIONS)
