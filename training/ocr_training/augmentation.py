"""Distortions that make a clean line image resemble a crop from a photographed card."""

import random
from collections.abc import Sequence
from random import uniform

import cv2
import numpy as np
from cv2.typing import MatLike

from ocr_training.sampling import sample_boolean, sample_noise

LINE_HEIGHT = 40
HEADROOM = 2
"""The rows by which the text sits below the center, so that the numerator of a stacked fraction fits."""


def scale_to_unit_range(image: MatLike) -> MatLike:
    """Map the 90th percentile of the inked pixels to 1."""
    inked = np.sort(image[image >= 0.3 * image.max()])
    return np.clip(image / max(float(inked[int(0.9 * len(inked))]), 0.1), 0, 1)


def add_neighbors(image: MatLike, neighbors: Sequence[MatLike]) -> MatLike:
    for neighbor, direction in zip(neighbors, (-1, 1), strict=False):
        if sample_boolean(0.65):
            translation = np.array([[1.0, 0, random.randint(-20, 20)], [0, 1, direction * random.randint(22, 38)]])
            image = np.maximum(image, cv2.warpAffine(neighbor, translation, image.shape[::-1]))
    return image


def warp_line(image: MatLike, output_width: int, strength: float) -> MatLike:
    """Place image in LINE_HEIGHT rows and output_width columns, with elastic distortion in proportion to strength."""
    shape = (LINE_HEIGHT, output_width)
    width = min(output_width - 6, image.shape[1] * uniform(0.9, 1.2))
    columns = np.arange(output_width, dtype=np.float32)[None] - uniform(1, min(20, output_width - width))
    rows = np.arange(LINE_HEIGHT, dtype=np.float32)[:, None] - LINE_HEIGHT / 2
    jitter = uniform(0.2, 0.8)
    shift_x = rows * uniform(-0.25, 0.25) + sample_noise(shape, 8, 7) * jitter + sample_noise(shape, 50, 28) * 1.5
    shift_y = sample_noise(shape, 8, 7) * jitter + sample_noise(shape, 50, 60) * 1.2
    map_x = columns * (image.shape[1] / width) + shift_x * strength
    map_y = random.gauss(image.shape[0] / 2 - HEADROOM, 1.5) + rows * uniform(0.82, 1.2) + shift_y * strength
    return cv2.remap(image, map_x, map_y, cv2.INTER_LINEAR)


def add_ruled_lines(image: MatLike) -> MatLike:
    rules = np.zeros(image.shape, np.uint8)
    row, rise, intensity = uniform(21, 32), random.gauss(0, 2), int(20 + 220 * random.random() ** 2)
    for start in (row, row - uniform(21, 34)):
        cv2.line(rules, (0, int(start)), (image.shape[1], int(start + rise)), (intensity,), 1, cv2.LINE_AA)
    opacity = np.clip(0.8 + sample_noise(image.shape, 20, 14) * uniform(0, 0.5), 0, 1)
    return cv2.max(image, rules * opacity / 255)


def add_divider(image: MatLike) -> MatLike:
    """Add a column divider or a card's edge. Unlike the digit 1, it spans the whole height."""
    divider = np.zeros(image.shape, np.uint8)
    column = random.choice([random.randint(1, 8), image.shape[1] - random.randint(2, 14)])
    cv2.line(divider, (column + random.randint(-1, 5), 0), (column - 2, LINE_HEIGHT), (255,), 1, cv2.LINE_AA)
    return cv2.max(image, divider * np.float32(uniform(0.3, 1) / 255))


def augment_line(image: MatLike, output_width: int, neighbors: Sequence[MatLike], warp_strength: float) -> MatLike:
    """Return float32 ink in [0, 1], with strokes of the lines above and below, fading, rules, blur and noise."""
    ink: MatLike = warp_line(add_neighbors(image, neighbors), output_width, warp_strength).astype(np.float32) / 255
    ink = scale_to_unit_range(ink) ** uniform(0.7, 1.4)
    ink *= np.clip(1 + sample_noise(ink.shape, 10, 12) * uniform(0, 0.25), 0.3, 1.3)
    if sample_boolean(0.15):
        ink *= np.clip(1 + sample_noise(ink.shape, 2, 2) * uniform(0.1, 0.35), 0.1, 1.3)
    if sample_boolean(0.4):
        ink = add_ruled_lines(ink)
    if sample_boolean(0.1):
        ink = add_divider(ink)
    if sample_boolean(0.3):
        ink = cv2.GaussianBlur(ink, (0, 0), uniform(0.4, 1.5 - 0.7 * warp_strength))
    if sample_boolean(0.5):
        ink += sample_noise(ink.shape, 2, 2) * uniform(0, 0.05) + sample_noise(ink.shape, 12, 14) * uniform(0, 0.07)
    if sample_boolean(0.15):
        center = (random.randrange(output_width), random.randrange(LINE_HEIGHT))
        cv2.circle(ink, center, random.randint(1, 2), (uniform(0.2, 0.8),), cv2.FILLED)
    return scale_to_unit_range(np.clip(ink, 0, 1))
