"""Outline construction. An outline is an (N, 2) array, y increases downwards and angles are in radians."""

from dataclasses import dataclass, replace
from math import cos, sin, tau
from typing import Any

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike, NDArray

Array = NDArray[Any]
Outlines = Array | list[Array]

TAPERED_PROFILE = (0.1, 0.85, 1, 0.7, 0.05)
UNIFORM_PROFILE = (1, 1)
UNIT_SQUARE = np.array([(-1.0, -1.0), (1, -1), (1, 1), (-1, 1)])


@dataclass(frozen=True)
class Frame:
    """Transform from unit coordinates (u, v) to pixels: rotate by angle, scale by size, foreshorten by y_scale."""

    x: float
    y: float
    size: float
    angle: float = 0.0
    y_scale: float = 1.0

    def map_points(self, points: ArrayLike) -> Array:
        return rotate_points(points, self.angle) * (self.size, self.size * self.y_scale) + (self.x, self.y)

    def map_outlines(self, outlines: list[Array]) -> list[Array]:
        return [self.map_points(outline) for outline in outlines]

    def create_child(self, u: float = 0.0, v: float = 0.0, scale: float = 1.0, angle: float = 0.0) -> "Frame":
        x, y = self.map_points((u, v))
        return Frame(float(x), float(y), float(self.size * scale), float(self.angle + angle), self.y_scale)

    def shift_origin(self, dx: float, dy: float) -> "Frame":
        """Translate by dx and dy pixels."""
        return replace(self, x=float(self.x + dx), y=float(self.y + dy))

    def reset_y_scale(self) -> "Frame":
        return replace(self, y_scale=1.0)

    def reset_angle(self) -> "Frame":
        return replace(self, angle=0.0)


def rotate_points(points: ArrayLike, angle: float) -> Array:
    cosine, sine = cos(angle), sin(angle)
    rotated: Array = np.asarray(points, float) @ np.array([[cosine, sine], [-sine, cosine]])
    return rotated


def create_arc(radius: ArrayLike = 1.0, start: float = 0.0, end: float = tau, count: int = 120) -> Array:
    """Return count points from angle start to end; radius is a scalar or one value a point."""
    angles = np.linspace(start, end, count)
    return np.stack([np.cos(angles) * np.asarray(radius), np.sin(angles) * np.asarray(radius)], axis=1)


def create_ring_points(count: int, radius: float = 1.0, start: float = 0.0) -> Array:
    """Return count evenly spaced points on a circle, the first at angle start."""
    return create_arc(radius, start, start + tau, count + 1)[:-1]


def create_periodic_noise(rng: Generator, count: int, harmonic_count: int, falloff: float = 1.0) -> Array:
    """Return count samples of periodic 1D noise with unit variance; a larger falloff is smoother."""
    harmonics = np.arange(2, harmonic_count + 2)
    spectrum = np.zeros(harmonic_count + 2, complex)
    phases = np.exp(1j * rng.uniform(0, tau, harmonic_count))
    spectrum[2:] = phases * rng.uniform(0.3, 1, harmonic_count) / harmonics**falloff
    values = np.fft.irfft(spectrum, max(count - 1, 5))
    return np.resize(values / values.std(), count)


def create_blob(rng: Generator, jitter: float = 0.05, harmonic_count: int = 5, falloff: float = 1.0) -> Array:
    """Return a unit circle whose radius has standard deviation jitter."""
    count = max(72, harmonic_count * 10)
    return create_arc(1 + jitter * create_periodic_noise(rng, count, harmonic_count, falloff), count=count)


def create_scalloped_circle(lobe_count: int, amplitude: float) -> Array:
    count = lobe_count * 16
    return create_arc(1 + amplitude * np.cos(np.linspace(0, tau * lobe_count, count)), count=count)


def create_superellipse(exponent: float, aspect: float = 1.0) -> Array:
    """Return an ellipse (exponent 2) or a rounded rectangle (larger exponents) of half-width aspect."""
    circle = create_arc(count=240)
    norms: Array = (np.abs(circle) ** exponent).sum(axis=1, keepdims=True) ** (1 / exponent)
    return circle / norms * (aspect, 1)


def interpolate_spline(points: ArrayLike, closed: bool = True, tension: float = 0.5, step_count: int = 10) -> Array:
    """Return a cardinal spline through points; tension 0 gives straight segments and 0.5 Catmull-Rom."""
    knots = np.asarray(points, float)
    knots = np.vstack([knots[-1], knots, knots[:2]] if closed else [knots[0], knots, knots[-1]])
    a, b, c, d = (part[:, None] for part in (knots[:-3], knots[1:-2], knots[2:-1], knots[3:]))
    t = (np.arange(step_count) / step_count)[None, :, None]
    curve = b + (c - b) * (3 * t**2 - 2 * t**3) + tension * ((c - a) * t * (t - 1) ** 2 + (d - b) * t**2 * (t - 1))
    return np.vstack([curve.reshape(-1, 2), knots[-2]])


def resample_path(path: Array, count: int) -> Array:
    lengths = np.append(0, np.cumsum(np.linalg.norm(np.diff(path, axis=0), axis=1)))
    samples = np.linspace(0, lengths[-1], count)
    return np.stack([np.interp(samples, lengths, path[:, axis]) for axis in (0, 1)], axis=1)


def jitter_outline(rng: Generator, outline: Array, amplitude: float, harmonic_count: int = 24) -> Array:
    """Displace the closed outline by smooth noise of standard deviation amplitude."""
    count = 257
    offsets: Array = np.stack([create_periodic_noise(rng, count, harmonic_count, falloff=0.6) for _ in "xy"], axis=1)
    return resample_path(np.vstack([outline, outline[0]]), count) + offsets * amplitude


def compute_normals(path: Array) -> Array:
    tangents = np.gradient(path, axis=0)
    normals: Array = tangents[:, ::-1] * (-1, 1) / (np.linalg.norm(tangents, axis=1, keepdims=True) + 1e-9)
    return normals


def create_ribbon(path: Array, half_width: float, profile: ArrayLike = TAPERED_PROFILE) -> Array:
    """Return the outline of a stroke along path; profile lists evenly spaced multipliers of half_width."""
    factors = np.asarray(profile, float)
    widths = np.interp(np.linspace(0, len(factors) - 1, len(path)), np.arange(len(factors)), factors)
    offsets = compute_normals(path) * (widths * half_width)[:, None]
    return np.vstack([path + offsets, (path - offsets)[::-1]])


def create_stroke(knots: ArrayLike, half_width: float, profile: ArrayLike = TAPERED_PROFILE) -> Array:
    """Return the outline of a smooth stroke through knots."""
    return create_ribbon(resample_path(interpolate_spline(knots, closed=False), count=28), half_width, profile)


def create_dabs(
    rng: Generator, centers: Array, radius: float, aspect: float = 1.3, jitter: float = 0.2, size_variation: float = 0.4
) -> list[Array]:
    """Return one small, irregular, randomly rotated ellipse for each point of centers."""
    ellipse = create_ring_points(10 if jitter > 0.08 else 20) * (aspect, 1)
    dabs = ellipse + rng.normal(0, jitter, (len(centers), *ellipse.shape))
    return distribute_outlines(rng, dabs * radius, centers, size_variation)


def distribute_outlines(rng: Generator, outlines: Array, centers: Array, size_variation: float = 0.1) -> list[Array]:
    """Rotate and scale outlines at random and move them to centers. outlines is (N, 2), or (len(centers), N, 2)."""
    shape = (len(centers), 1)
    transforms = np.exp(rng.uniform(-1.6, 1.2, shape) * size_variation + 1j * rng.uniform(0, tau, shape))
    points = (outlines[..., 0] + 1j * outlines[..., 1]) * transforms
    return list(np.stack([points.real, points.imag], axis=2) + np.reshape(centers, (-1, 1, 2)))


def compute_hull(*outlines: Array) -> Array:
    return cv2.convexHull(np.vstack(outlines).astype(np.float32)).reshape(-1, 2).astype(float)


def compute_area(outline: Array) -> float:
    return cv2.contourArea(outline.astype(np.float32))


def scale_outline(outline: Array, factor: float) -> Array:
    """Scale outline by factor about the center of its bounding box."""
    center = (outline.min(axis=0) + outline.max(axis=0)) / 2
    scaled: Array = (outline - center) * factor + center
    return scaled
