"""Named silhouettes, read from the TOML files in data/outlines."""

import tomllib
from functools import cache

import numpy as np
from pydantic import Field

from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.painting.geometry import Array, interpolate_spline
from kinspoon.covers.plan import FrozenModel


class OutlineDefinition(FrozenModel):
    """Spline knots in unit coordinates. With is_mirrored they are the right half, listed from top to bottom."""

    knots: tuple[tuple[float, float], ...] = Field(min_length=2)
    is_mirrored: bool = False
    is_closed: bool = True
    tension: float = Field(default=0.5, ge=0, le=1)


@cache
def load_outline_definitions() -> dict[str, OutlineDefinition]:
    definitions: dict[str, OutlineDefinition] = {}
    for path in sorted((DATA_DIRECTORY / "outlines").glob("*.toml")):
        for name, table in tomllib.loads(path.read_text(encoding="utf-8")).items():
            if name in definitions:
                raise ValueError(f"outline {name!r} in {path.name} is already defined in another file")
            definitions[name] = OutlineDefinition.model_validate(table)
    return definitions


def get_knots(name: str) -> Array:
    definition = load_outline_definitions()[name]
    knots = np.array(definition.knots)
    return np.vstack([knots, knots[::-1] * (-1, 1)]) if definition.is_mirrored else knots


def get_outline(name: str) -> Array:
    """Return the spline through the knots of the silhouette called name."""
    definition = load_outline_definitions()[name]
    return interpolate_spline(get_knots(name), closed=definition.is_closed, tension=definition.tension)
