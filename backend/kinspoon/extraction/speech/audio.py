"""Decoding of an uploaded recording or video to the samples that the recognizer needs."""

from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from av.stream import Discard
from numpy.typing import NDArray

from kinspoon.extraction.errors import ExtractionError

Samples = NDArray[np.int16]

SAMPLE_RATE = 16_000
DURATION_TOLERANCE_SECONDS = 2
"""Encoders pad a recording that was stopped exactly at the limit."""

UNREADABLE_MESSAGE = "This file isn't a recording or video that we can play"
NO_AUDIO_MESSAGE = "Couldn't hear a recipe. This video has no sound."

# FFmpeg picks a demuxer by content. Playlist demuxers (hls, concat, dash) would open the files and URLs that an
# upload names, so only self-contained containers are allowed, and no protocol is.
_CONTAINER_OPTIONS = {
    "format_whitelist": "aac,aiff,amr,avi,caf,flac,matroska,mov,mp3,mpeg,mpegts,ogg,wav",
    "protocol_whitelist": "none",
}


def decode_audio(path: Path, max_duration_seconds: float) -> Samples:
    """Return the file's audio as mono samples at SAMPLE_RATE."""
    with path.open("rb") as file:
        try:
            with av.open(file, "r", container_options=_CONTAINER_OPTIONS) as container:
                return _read_samples(container, max_duration_seconds)
        # A corrupt container can make FFmpeg seek outside the file, which raises OSError.
        except (av.FFmpegError, OSError, ValueError) as error:
            raise ExtractionError(UNREADABLE_MESSAGE) from error


def _read_samples(container: InputContainer, max_duration_seconds: float) -> Samples:
    _check_duration((container.duration or 0) / av.time_base, max_duration_seconds)
    if not container.streams.audio:
        raise ExtractionError(NO_AUDIO_MESSAGE if container.streams.video else UNREADABLE_MESSAGE)
    audio_stream = container.streams.audio[0]
    for video_stream in container.streams.video:
        video_stream.discard = Discard.all
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    chunks = [np.zeros(0, np.int16)]
    sample_count = 0
    for frame in container.decode(audio_stream):
        for resampled_frame in resampler.resample(frame):
            chunks.append(resampled_frame.to_ndarray()[0])
            sample_count += resampled_frame.samples
        # A streamed WebM has no duration in its header, and any header can be wrong.
        _check_duration(sample_count / SAMPLE_RATE, max_duration_seconds)
    return np.concatenate(chunks)


def _check_duration(duration_seconds: float, max_duration_seconds: float) -> None:
    if duration_seconds > max_duration_seconds + DURATION_TOLERANCE_SECONDS:
        raise ExtractionError(f"This recording is too long. The limit is {max_duration_seconds / 60:g} minutes.")
