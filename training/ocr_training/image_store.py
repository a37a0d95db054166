"""Storage of many small grayscale images, each with JSON metadata, in one NumPy archive."""

import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

import numpy as np
from cv2.typing import MatLike

ImageRecord = tuple[MatLike, dict[str, Any]]


def save_images(path: Path, records: Sequence[ImageRecord]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    np.savez(
        path,
        pixels=np.concatenate([image.ravel() for image, _ in records]),
        shapes=np.array([image.shape for image, _ in records]),
        metadata=json.dumps([metadata for _, metadata in records]),
    )


def load_images(path: Path) -> list[ImageRecord]:
    with np.load(path) as archive:
        shapes = archive["shapes"]
        buffers = np.split(archive["pixels"], shapes.prod(axis=1).cumsum()[:-1])
        images = [buffer.reshape(shape) for buffer, shape in zip(buffers, shapes, strict=True)]
        return list(zip(images, json.loads(archive["metadata"].item()), strict=True))
