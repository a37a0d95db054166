"""Random sampling primitives."""

import random
from collections.abc import Iterable
from itertools import accumulate
from typing import Generic, TypeVar

import cv2
import numpy as np
from cv2.typing import MatLike

Item = TypeVar("Item")


class WeightedSampler(Generic[Item]):
    def __init__(self, weighted_items: Iterable[tuple[Item, float]]) -> None:
        pairs = list(weighted_items)
        self.items = [item for item, _ in pairs]
        self.cumulative_weights = list(accumulate(weight for _, weight in pairs))

    def sample_item(self) -> Item:
        return random.choices(self.items, cum_weights=self.cumulative_weights)[0]


def sample_boolean(probability: float) -> bool:
    return random.random() < probability


def sample_noise(shape: tuple[int, ...], cell_height: int, cell_width: int) -> MatLike:
    """Return smooth noise of about unit variance that varies once per cell."""
    height, width = shape
    grid = np.random.randn(height // cell_height + 2, width // cell_width + 2).astype(np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)
