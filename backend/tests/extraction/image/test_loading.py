from io import BytesIO

import pytest
from PIL import Image

from dev.sample_images import draw_card
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.image.loading import (
    MAX_WORKING_SIDE,
    OVERSIZED_IMAGE_MESSAGE,
    UNREADABLE_IMAGE_MESSAGE,
    load_grayscale,
)


def encode_image(image, image_format):
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


@pytest.fixture
def load_bytes(tmp_path):
    def write_and_load(content):
        path = tmp_path / "upload.jpg"
        path.write_bytes(content)
        return load_grayscale(path)

    return write_and_load


@pytest.mark.parametrize("content", [b"", b"2 cups flour", b"%PDF-1.7\n"])
def test_refuses_file_that_is_not_image(load_bytes, content):
    with pytest.raises(ExtractionError, match=UNREADABLE_IMAGE_MESSAGE):
        load_bytes(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_refuses_truncated_image(load_bytes, image_format):
    content = encode_image(draw_card().reduce(4), image_format)
    with pytest.raises(ExtractionError, match=UNREADABLE_IMAGE_MESSAGE):
        load_bytes(content[: len(content) // 2])


@pytest.mark.parametrize("size", [(9000, 8000), (16320, 12240)])
def test_refuses_oversized_image_from_its_header(load_bytes, size):
    with pytest.raises(ExtractionError, match=OVERSIZED_IMAGE_MESSAGE):
        load_bytes(encode_image(Image.new("1", size), "PNG")[:200])


def test_ignores_wrong_file_extension(load_bytes):
    assert load_bytes(encode_image(Image.new("RGB", (30, 20)), "PNG")).shape == (20, 30)


def test_shrinks_large_image(load_bytes):
    assert load_bytes(encode_image(Image.new("RGB", (6000, 300)), "JPEG")).shape[1] == MAX_WORKING_SIDE


def test_makes_transparent_background_white(load_bytes):
    assert load_bytes(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")).min() == 255


def test_scales_sixteen_bit_scan(load_bytes):
    assert load_bytes(encode_image(Image.new("I;16", (8, 8), 128 * 256), "PNG")).max() == 128
