"""Decoding of uploaded images."""

from pathlib import Path

import numpy as np
from cv2.typing import MatLike
from PIL import Image, ImageOps

from kinspoon import limits
from kinspoon.extraction.errors import ExtractionError

UNREADABLE_IMAGE_MESSAGE = "Couldn't open this photo. Try another one."
OVERSIZED_IMAGE_MESSAGE = (
    f"That photo is too large. Choose one of up to {limits.MAX_IMAGE_PIXELS // 1_000_000} megapixels."
)
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_WORKING_SIDE = 2600


def load_grayscale(path: Path) -> MatLike:
    """Return the image at path after EXIF rotation, with no side longer than MAX_WORKING_SIDE."""
    try:
        with Image.open(path, formats=IMAGE_FORMATS) as image:
            if image.width * image.height > limits.MAX_IMAGE_PIXELS:
                raise ExtractionError(OVERSIZED_IMAGE_MESSAGE)
            image.draft("L", (MAX_WORKING_SIDE, MAX_WORKING_SIDE))
            gray = _convert_to_grayscale(image)
        scale = min(1, MAX_WORKING_SIDE / max(gray.size))
        width, height = (max(1, round(side * scale)) for side in gray.size)
        return np.asarray(ImageOps.exif_transpose(gray.resize((width, height))))
    except Image.DecompressionBombError as error:
        raise ExtractionError(OVERSIZED_IMAGE_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ExtractionError(UNREADABLE_IMAGE_MESSAGE) from error


def _convert_to_grayscale(image: Image.Image) -> Image.Image:
    """Return 8-bit gray, with transparent pixels white."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    gray = image.convert("L")
    if image.has_transparency_data:
        alpha = (image if "A" in image.getbands() else image.convert("RGBA")).getchannel("A")
        gray.paste(255, mask=ImageOps.invert(alpha))
    return gray
