from io import BytesIO

import blurhash
import numpy as np
import pytest
from PIL import ExifTags, Image

from kinspoon.covers.encoding import encode_cover

ROTATED_CLOCKWISE = 6


def decode_image(content):
    return Image.open(BytesIO(content))


def create_photo_with_exif():
    """Return a JPEG that is stored with its left half black and tagged to display rotated clockwise."""
    photo = Image.new("RGB", (300, 400), "white")
    photo.paste("black", (0, 0, 150, 400))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    exif[ExifTags.Base.Artist] = "Rosa"
    buffer = BytesIO()
    photo.save(buffer, "JPEG", exif=exif)
    return decode_image(buffer.getvalue())


def test_noise_fits_the_byte_limits():
    images = encode_cover(Image.fromarray(np.random.default_rng(0).integers(0, 256, (900, 1200, 3), np.uint8)))
    assert len(images.image) <= 200_000
    assert len(images.thumbnail) <= 35_000


@pytest.mark.parametrize("mode", ["RGB", "L", "P", "CMYK"])
def test_one_pixel_of_any_mode_becomes_a_full_size_webp(mode):
    cover = decode_image(encode_cover(Image.new(mode, (1, 1))).image)
    assert (cover.format, cover.size) == ("WEBP", (1200, 900))


def test_wide_photo_is_cropped_to_its_center():
    photo = Image.new("RGB", (900, 300), "black")
    photo.paste("white", (240, 0, 660, 300))
    assert np.asarray(decode_image(encode_cover(photo).image)).min() > 245


def test_transparent_pixels_become_white():
    assert np.asarray(decode_image(encode_cover(Image.new("RGBA", (40, 30))).image)).min() > 245


def test_exif_orientation_is_applied():
    pixels = np.asarray(decode_image(encode_cover(create_photo_with_exif()).image))
    assert pixels[:400].max() < 10


def test_exif_is_removed():
    assert not decode_image(encode_cover(create_photo_with_exif()).image).getexif()


def test_blurhash_decodes_to_the_average_color():
    placeholder = blurhash.decode(encode_cover(Image.new("RGB", (40, 30), (200, 80, 40))).blurhash, 16, 12)
    assert np.mean(placeholder, axis=(0, 1)) == pytest.approx((200, 80, 40), abs=6)
