"""Validation of uploaded files. Their bytes decide their type, never the declared type or the file name."""

import math
import os
import threading
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import filetype
from PIL import Image, ImageOps

from kinspoon import limits
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.media_types import EXTENSION_BY_MEDIA_TYPE

IMAGE_FORMAT_BY_MEDIA_TYPE = {"image/jpeg": "JPEG", "image/png": "PNG", "image/webp": "WEBP"}
RETAINED_IMAGE_METADATA = ("icc_profile", "transparency")
STORED_IMAGE_QUALITY = 92
MAX_STORED_IMAGE_PIXELS = 16_000_000

# A decoded image takes up to 256 MB, so a process decodes only two at a time.
image_decoding_semaphore = threading.Semaphore(2)


@dataclass(frozen=True)
class Upload:
    file: BinaryIO
    media_type: str
    size_bytes: int


def prepare_upload(file: BinaryIO) -> Upload:
    """Return what to store for file, positioned at its start, or raise ApiError."""
    size_bytes = file.seek(0, os.SEEK_END)
    file.seek(0)
    media_type = filetype.guess_mime(file)
    if media_type not in EXTENSION_BY_MEDIA_TYPE:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA)
    if media_type not in IMAGE_FORMAT_BY_MEDIA_TYPE:
        check_file_size(size_bytes, max_bytes=limits.MAX_VIDEO_BYTES)
        return Upload(file, media_type, size_bytes)

    check_file_size(size_bytes, max_bytes=limits.MAX_IMAGE_BYTES)
    try:
        with image_decoding_semaphore:
            image_bytes = normalize_image(file, IMAGE_FORMAT_BY_MEDIA_TYPE[media_type])
    except Image.DecompressionBombError as error:
        message = f"That photo is too large. Choose one of up to {limits.MAX_IMAGE_PIXELS // 1_000_000} megapixels."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "That photo seems to be damaged. Try another one.") from error
    return Upload(BytesIO(image_bytes), media_type, len(image_bytes))


def check_file_size(size_bytes: int, *, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        message = f"That file is too large. Choose one of up to {max_bytes // limits.MEGABYTE} MB."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)


def normalize_image(file: BinaryIO, image_format: str) -> bytes:
    """Encode the image again: upright, within MAX_STORED_IMAGE_PIXELS and without EXIF or other metadata."""
    with Image.open(file, formats=[image_format]) as image:
        pixel_count = image.width * image.height
        if pixel_count > limits.MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError(f"pixel count {pixel_count} exceeds {limits.MAX_IMAGE_PIXELS}")
        scale = math.sqrt(MAX_STORED_IMAGE_PIXELS / pixel_count)
        image.thumbnail((math.ceil(image.width * scale), math.ceil(image.height * scale)), Image.Resampling.LANCZOS)
        upright_image = ImageOps.exif_transpose(image)
    upright_image.info = {name: value for name, value in upright_image.info.items() if name in RETAINED_IMAGE_METADATA}
    output = BytesIO()
    upright_image.save(output, image_format, quality=STORED_IMAGE_QUALITY)
    return output.getvalue()
