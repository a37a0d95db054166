"""The colors of tables, walls, cloths and vessels, and the contrast between colors."""

import tomllib
from collections.abc import Callable, Sequence
from functools import cache
from typing import Literal, TypeVar

import cv2
import numpy as np
from pydantic import Field

from kinspoon.covers.color_ramps import ColorRamp, ColorRampField
from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.plan import FrozenModel

VesselMaterial = Literal["ceramic", "enamel", "wood", "iron", "metal", "paper", "stoneware"]
Tableware = Literal["teapot", "teacup", "jug", "shakers"]
Option = TypeVar("Option")

# The contrast at which two adjacent areas stay distinct in a thumbnail.
MIN_CONTRAST = 22
# Weights of the CIELAB axes; lightness separates small shapes better than hue does.
LAB_WEIGHTS = (1, 0.65, 0.65)
# Two colors that are both darker than this CIELAB lightness merge in a thumbnail, whatever their hues.
FULL_CONTRAST_LIGHTNESS = 62


class Background(FrozenModel):
    table: ColorRampField
    wall: ColorRampField
    cloths: tuple[ColorRampField, ...] = Field(min_length=1)


class Finish(FrozenModel):
    body: ColorRampField
    accent: ColorRampField


class TablewareGroup(FrozenModel):
    items: tuple[Tableware, ...]
    dish_forms: frozenset[str]


class Palette(FrozenModel):
    backgrounds: tuple[Background, ...] = Field(min_length=2)
    tableware: tuple[TablewareGroup, ...]
    finishes: dict[VesselMaterial, tuple[Finish, ...]]


@cache
def load_palette() -> Palette:
    return Palette.model_validate(tomllib.loads((DATA_DIRECTORY / "palette.toml").read_text(encoding="utf-8")))


def compute_contrast(first: ColorRamp, second: ColorRamp) -> float:
    """Return the weighted CIELAB distance between the middle tones of first and second."""
    colors = cv2.cvtColor(np.array([[first.get_color(), second.get_color()]]), cv2.COLOR_RGB2Lab)[0]
    visibility = min(1, colors[:, 0].max() / FULL_CONTRAST_LIGHTNESS)
    return float(np.linalg.norm((colors[0] - colors[1]) * LAB_WEIGHTS) * visibility)


def filter_by_contrast(
    options: Sequence[Option], measure_contrast: Callable[[Option], float], min_count: int = 1
) -> list[Option]:
    """Return, in order, the options whose contrast reaches MIN_CONTRAST, or the best min_count if fewer do."""
    contrasts = [measure_contrast(option) for option in options]
    threshold = min(MIN_CONTRAST, sorted(contrasts)[-min_count])
    return [option for option, contrast in zip(options, contrasts, strict=True) if contrast >= threshold]
