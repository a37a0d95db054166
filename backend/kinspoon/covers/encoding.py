"""Encodes a painting or a user's photo as the files of a cover."""

from dataclasses import dataclass
from io import BytesIO

import blurhash
import numpy as np
from PIL import Image, ImageOps

COVER_SIZE = (1200, 900)
# A 173-point card on a 3x screen is 519 pixels wide.
THUMBNAIL_SIZE = (560, 420)
MAX_IMAGE_BYTES = 200_000
MAX_THUMBNAIL_BYTES = 35_000
WEBP_QUALITIES = (80, 70, 60, 50, 40, 30)
DOWNSCALE_FACTOR = 0.8
BLURHASH_SAMPLE_SIZE = (24, 18)


@dataclass(frozen=True)
class CoverImages:
    """The WebP cover, its WebP thumbnail and the placeholder shown while either loads."""

    image: bytes
    thumbnail: bytes
    blurhash: str


def encode_cover(image: Image.Image) -> CoverImages:
    """Apply the EXIF orientation of image, center-crop it to 4:3 and encode it without metadata."""
    cover = ImageOps.fit(flatten_transparency(ImageOps.exif_transpose(image)), COVER_SIZE, Image.Resampling.LANCZOS)
    thumbnail = cover.resize(THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
    sample = np.asarray(thumbnail.resize(BLURHASH_SAMPLE_SIZE, Image.Resampling.BOX))
    return CoverImages(
        image=encode_webp(cover, MAX_IMAGE_BYTES),
        thumbnail=encode_webp(thumbnail, MAX_THUMBNAIL_BYTES),
        blurhash=blurhash.encode(sample.tolist(), components_x=4, components_y=3),
    )


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Return image composited over white as a new RGB image, which carries none of its metadata."""
    foreground = image.convert("RGBA")
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(foreground, mask=foreground)
    return flattened


def encode_webp(image: Image.Image, max_bytes: int) -> bytes:
    """Encode image at the highest of WEBP_QUALITIES that fits max_bytes, downscaling it if none does."""
    for quality in WEBP_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "WEBP", quality=quality)
        if buffer.tell() <= max_bytes:
            return buffer.getvalue()
    return encode_webp(ImageOps.scale(image, DOWNSCALE_FACTOR), max_bytes)
