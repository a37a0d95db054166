"""The text line detector: a small U-Net, and its training batches."""

from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from ocr_training.network import Batch, Network, build_convolution
from ocr_training.page_layout import StylePool, sample_layout
from ocr_training.page_photography import photograph_page
from ocr_training.sampling import sample_boolean

BATCH_SIZE = 5
ENCODER_CHANNELS = (16, 32, 48, 64, 64)
OUTPUT_STRIDE = 2
OUTPUT_CHANNEL_COUNT = 4
TYPICAL_X_HEIGHT = 7


def compute_local_mean(images: Tensor) -> Tensor:
    means = functional.avg_pool2d(functional.avg_pool2d(images, 16), 3, 1, 1, count_include_pad=False)
    return functional.interpolate(means, scale_factor=16, mode="bilinear")


class LineDetector(Network):
    """Maps grayscale images in [0, 1], whose sides are multiples of 32, to four maps at half the resolution.

    The maps are the probability of a centerline, the probability of a line start, the x-height in input pixels
    and the probability that the text is lighter than its background.
    """

    def __init__(self) -> None:
        super().__init__()
        self.stem = build_convolution(1, ENCODER_CHANNELS[0], stride=2, kernel_size=5)
        self.encoders = nn.ModuleList(
            nn.Sequential(build_convolution(shallow, deep, stride=2), build_convolution(deep, deep))
            for shallow, deep in pairwise(ENCODER_CHANNELS)
        )
        self.decoders = nn.ModuleList(
            build_convolution(deep, shallow) for deep, shallow in pairwise(reversed(ENCODER_CHANNELS[1:]))
        )
        self.head = build_convolution(ENCODER_CHANNELS[1], 32)
        self.output = nn.Conv2d(32, OUTPUT_CHANNEL_COUNT * 4, kernel_size=1)

    def compute_logits(self, images: Tensor) -> tuple[Tensor, ...]:
        deviations = images - compute_local_mean(images)
        normalized = deviations / (compute_local_mean(deviations.abs()) + 0.02)
        levels = [self.stem(normalized).contiguous(memory_format=torch.channels_last)]
        for encoder in self.encoders:
            levels.append(encoder(levels[-1]))
        features = levels.pop()
        for decoder in self.decoders:
            features = functional.interpolate(decoder(features), scale_factor=2) + levels.pop()
        return functional.pixel_shuffle(self.output(self.head(features)), 2).contiguous().unbind(1)

    def forward(self, images: Tensor) -> Tensor:
        centerlines, line_starts, log_heights, polarities = self.compute_logits(images)
        x_heights = log_heights.exp() * TYPICAL_X_HEIGHT
        return torch.stack([centerlines.sigmoid(), line_starts.sigmoid(), x_heights, polarities.sigmoid()], 1)

    def compute_loss(self, batch: Batch) -> Tensor:
        images, expected_centerlines, expected_starts, expected_heights, expected_polarities = batch
        centerlines, line_starts, log_heights, polarities = self.compute_logits(images)
        text_mask = (expected_centerlines > 0.5).float()
        height_errors = (log_heights - (expected_heights.clamp(min=1) / TYPICAL_X_HEIGHT).log()).abs()
        # A line's first character is its quantity, so missing it costs more than missing any other.
        centerline_weights = 1 + 3 * expected_starts
        return (
            functional.binary_cross_entropy_with_logits(centerlines, expected_centerlines, centerline_weights)
            + 3 * functional.binary_cross_entropy_with_logits(line_starts, expected_starts)
            + 0.3 * functional.binary_cross_entropy_with_logits(polarities, expected_polarities, text_mask)
            + (height_errors * text_mask).mean()
        )


def sample_example(pool: StylePool) -> list[Tensor]:
    is_light_on_dark = sample_boolean(0.1)
    image, targets = photograph_page(sample_layout(pool), is_light_on_dark)
    targets = cv2.resize(targets, None, fx=1 / OUTPUT_STRIDE, fy=1 / OUTPUT_STRIDE, interpolation=cv2.INTER_AREA)
    arrays = [image[None], *cv2.split(targets), np.full(targets.shape[:2], is_light_on_dark)]
    return [torch.from_numpy(array).float() for array in arrays]


def generate_detector_batches(work_directory: Path) -> Iterator[Batch]:
    pool = StylePool(work_directory)
    while True:
        pool.replace_oldest_style()
        examples = [sample_example(pool) for _ in range(BATCH_SIZE)]
        yield tuple(torch.stack(tensors) for tensors in zip(*examples, strict=True))
