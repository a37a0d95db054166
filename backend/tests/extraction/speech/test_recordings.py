import shutil
import socket
from pathlib import Path

import av
import numpy as np
import pytest

from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.speech import extract_from_recording
from kinspoon.extraction.speech.audio import SAMPLE_RATE, decode_audio

FIXTURE_DIRECTORY = Path(__file__).parents[4] / "e2e" / "fixtures"
VOICE_NOTE_PATH = FIXTURE_DIRECTORY / "voice-note.wav"
VIDEO_PATH = FIXTURE_DIRECTORY / "cooking-video.webm"
VOICE_NOTE_INGREDIENTS = [(3, None, "apples"), (2, "cup", "flour"), (0.5, "cup", "sugar"), (2, None, "eggs")]
MAX_DURATION_SECONDS = 600
SAMPLE_TIMES = np.arange(4 * SAMPLE_RATE) / SAMPLE_RATE


def write_audio(path, samples, codec="pcm_s16le", container_options=None):
    frame = av.AudioFrame.from_ndarray(samples.astype(np.int16)[None], format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    with av.open(path, "w", container_options=container_options) as container:
        stream = container.add_stream(codec, rate=48_000, layout="stereo")
        container.mux([*stream.encode(frame), *stream.encode()])
    return path


def generate_noise(sample_count, amplitude):
    return np.random.default_rng(1).normal(0, amplitude, sample_count)


def extract_ingredients(path):
    return [
        (item.quantity, item.unit, item.name) for item in extract_from_recording(path, MAX_DURATION_SECONDS).ingredients
    ]


def assert_rejected(path, message, max_duration_seconds=MAX_DURATION_SECONDS):
    with pytest.raises(ExtractionError, match=message):
        extract_from_recording(path, max_duration_seconds)


def test_reads_voice_note():
    draft = extract_from_recording(VOICE_NOTE_PATH, MAX_DURATION_SECONDS)
    assert (draft.title, draft.original_author, draft.base_servings) == ("Apple Cake", "Grandmother", 6)
    assert [(step.text, step.timer_seconds) for step in draft.steps] == [
        ("Mix everything in a large bowl.", None),
        ("Bake for 40 minutes.", 2400),
    ]


def test_reads_video():
    assert extract_ingredients(VIDEO_PATH) == [
        (6, None, "carrots"),
        (1, None, "onion"),
        (2, "tbsp", "butter"),
        (4, "cup", "water"),
    ]


def test_reads_phone_recording_with_wrong_extension(tmp_path):
    path = write_audio(tmp_path / "note.m4a", decode_audio(VOICE_NOTE_PATH, MAX_DURATION_SECONDS), "aac")
    assert extract_ingredients(path.rename(tmp_path / "note.jpg")) == VOICE_NOTE_INGREDIENTS


def test_reads_speech_after_long_silence(tmp_path):
    samples = np.pad(decode_audio(VOICE_NOTE_PATH, MAX_DURATION_SECONDS), (40 * SAMPLE_RATE, 0))
    assert extract_ingredients(write_audio(tmp_path / "note.wav", samples)) == VOICE_NOTE_INGREDIENTS


def test_reads_speech_over_steady_noise(tmp_path):
    samples = decode_audio(VOICE_NOTE_PATH, MAX_DURATION_SECONDS)
    noisy_samples = samples + generate_noise(len(samples), samples.std() / 15)
    assert extract_ingredients(write_audio(tmp_path / "note.wav", noisy_samples)) == VOICE_NOTE_INGREDIENTS


@pytest.mark.parametrize(
    "samples",
    [
        pytest.param(np.zeros(SAMPLE_RATE), id="silence"),
        pytest.param(generate_noise(200, 3000), id="click"),
        pytest.param(generate_noise(len(SAMPLE_TIMES), 3000), id="noise"),
        pytest.param(
            sum(
                3000 * np.sin(2 * np.pi * pitch * (1 + SAMPLE_TIMES // 0.4 % 4 / 4) * SAMPLE_TIMES)
                for pitch in (220, 277, 330, 880)
            ),
            id="music",
        ),
    ],
)
def test_rejects_sound_without_speech(tmp_path, samples):
    assert_rejected(write_audio(tmp_path / "note.wav", samples), "^Couldn't hear a recipe$")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"2 cups of flour", id="text"),
        pytest.param(b"\x89PNG\r\n\x1a\n" + bytes(100), id="image"),
        pytest.param(b"\x00\x00\x00\x18ftypM4A " + bytes(100), id="truncated"),
    ],
)
def test_rejects_unreadable_file(tmp_path, content):
    path = tmp_path / "note.m4a"
    path.write_bytes(content)
    assert_rejected(path, "isn't a recording or video")


def test_rejects_video_without_audio(tmp_path):
    with av.open(VIDEO_PATH) as source, av.open(tmp_path / "mute.webm", "w") as target:
        stream = target.add_stream_from_template(source.streams.video[0])
        packet = next(source.demux(video=0))
        packet.stream = stream
        target.mux(packet)
    assert_rejected(tmp_path / "mute.webm", "no sound")


@pytest.mark.parametrize(
    "container_options", [pytest.param({}, id="declared duration"), pytest.param({"live": "1"}, id="no duration")]
)
def test_rejects_recording_over_duration_limit(tmp_path, container_options):
    path = write_audio(tmp_path / "note.mka", np.zeros(125 * SAMPLE_RATE), "pcm_u8", container_options)
    assert_rejected(path, "The limit is 2 minutes", max_duration_seconds=120)


def test_does_not_open_file_named_in_playlist(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    shutil.copy(VOICE_NOTE_PATH, tmp_path / "other.wav")
    path = tmp_path / "note.m4a"
    path.write_text("ffconcat version 1.0\nfile other.wav\n")
    assert_rejected(path, "isn't a recording or video")


def test_does_not_open_url_named_in_playlist(tmp_path):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        path = tmp_path / "video.m3u8"
        url = f"http://127.0.0.1:{listener.getsockname()[1]}/part.ts"
        path.write_text(f"#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:5,\n{url}\n#EXT-X-ENDLIST\n")
        assert_rejected(path, "isn't a recording or video")
        listener.setblocking(False)
        with pytest.raises(BlockingIOError):
            listener.accept()
