"""Random point sets."""

from math import tau

import cv2
import numpy as np
from numpy.random import Generator

from kinspoon.covers.painting.geometry import Array

CANDIDATES_PER_POINT = 6
REGION_RESOLUTION = 128


def sample_disc(rng: Generator, count: int) -> Array:
    """Return count uniformly distributed points of the unit disc."""
    angles = rng.uniform(0, tau, count)
    radii = np.sqrt(rng.random(count))
    return np.column_stack([np.cos(angles) * radii, np.sin(angles) * radii])


def sample_region(rng: Generator, region: Array, count: int) -> Array:
    """Return count uniformly distributed points inside the outline region."""
    origin = region.min(axis=0)
    cell_size = np.maximum(np.ptp(region, axis=0), 1e-6) / REGION_RESOLUTION
    mask = np.zeros((REGION_RESOLUTION, REGION_RESOLUTION), np.uint8)
    cv2.fillPoly(mask, [((region - origin) / cell_size).astype(np.int32)], (1,))
    rows, columns = np.divmod(rng.choice(np.flatnonzero(mask), count), REGION_RESOLUTION)
    points: Array = (np.column_stack([columns, rows]) + rng.random((count, 2))) * cell_size + origin
    return points


def select_spaced_points(candidates: Array, count: int) -> Array:
    """Select count of candidates by farthest-point sampling, so that every prefix is evenly spread."""
    positions = candidates[:, 0] + 1j * candidates[:, 1]
    distances = np.full(len(candidates), np.inf)
    indices = np.zeros(count, int)
    for index in range(count):
        indices[index] = distances.argmax()
        np.minimum(distances, np.abs(positions - positions[indices[index]]), out=distances)
    return candidates[indices]


def partition_spaced_points(points: Array, group_count: int) -> list[list[int]]:
    """Split the indices of points into at most group_count groups, putting close neighbors in different groups."""
    positions = points[:, 0] + 1j * points[:, 1]
    distances = np.full((group_count, len(points)), np.inf)
    groups: list[list[int]] = [[] for _ in range(group_count)]
    for index, position in enumerate(positions):
        group_index = int(distances[:, index].argmax())
        groups[group_index].append(index)
        np.minimum(distances[group_index], np.abs(positions - position), out=distances[group_index])
    return [group for group in groups if group]


def sample_spaced_disc(rng: Generator, count: int) -> Array:
    return select_spaced_points(sample_disc(rng, count * CANDIDATES_PER_POINT), count)


def sample_spaced_region(rng: Generator, region: Array, count: int) -> Array:
    return select_spaced_points(sample_region(rng, region, count * CANDIDATES_PER_POINT), count)


def sort_back_to_front(points: Array) -> Array:
    return points[np.argsort(points[:, 1])]
