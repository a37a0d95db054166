"""Glasses, jars, jugs and mugs: solids of revolution that stand on the table."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import cache
from itertools import pairwise

import numpy as np
from pydantic import Field

from kinspoon.covers.forms.bowls.layouts import SIDE_VIEW_Y_SCALE, create_standing_layout
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Array, Frame, compute_hull, create_arc, interpolate_spline
from kinspoon.covers.plan import CoverPlan, FrozenModel
from kinspoon.covers.recipe_text import load_data_file

SECTION_COUNT = 28
MAX_PAIRED_RADIUS = 250
GLASS_THICKNESS = 9


class ContainerShape(FrozenModel):
    radius: float = Field(gt=0)
    height: float = Field(gt=0)
    profile: tuple[tuple[float, float], ...] = Field(min_length=2)
    floor_level: float = Field(ge=0, le=1)
    fill_level: float = Field(ge=0, le=1)


@cache
def load_container_shapes() -> dict[str, ContainerShape]:
    return load_data_file("containers.toml", dict[str, ContainerShape])


@dataclass(frozen=True)
class Container:
    """A level is a fraction of the height: 0 at the table and 1 at the rim."""

    shape: ContainerShape
    # The center of the foot, with the largest radius as its size.
    base: Frame

    @property
    def height(self) -> float:
        return self.shape.height * self.base.size / self.shape.radius

    def create_section(self, level: float, inset: float = 0.0) -> Frame:
        """Return the frame of the horizontal cross-section at level, narrowed by inset pixels."""
        levels, radii = interpolate_spline(self.shape.profile, closed=False, tension=0.35).T
        radius = float(np.interp(level, np.maximum.accumulate(levels), radii)) * self.base.size
        return replace(self.base.shift_origin(0, -self.height * level), size=max(radius - inset, 2))

    def create_body(self, start: float = 0.0, end: float = 1.0, inset: float = 0.0) -> list[Array]:
        """Return outlines whose union is the silhouette between the levels start and end."""
        levels = np.linspace(start, end, SECTION_COUNT)
        rings = [self.create_section(level, inset).map_points(create_arc(count=64)) for level in levels]
        return [compute_hull(lower, upper) for lower, upper in pairwise(rings)]

    def create_surface(self) -> Frame:
        return self.create_section(self.shape.fill_level, GLASS_THICKNESS)

    def create_interior(self) -> list[Array]:
        return self.create_body(self.shape.floor_level, self.shape.fill_level, GLASS_THICKNESS)


DrawContainer = Callable[[Canvas, Container, CoverPlan], None]


def place_container(frame: Frame, shape_name: str, scale: float = 1.0) -> Container:
    shape = load_container_shapes()[shape_name]
    return Container(shape, Frame(frame.x, frame.y, shape.radius * scale, y_scale=frame.y_scale))


def create_container_layouts(
    draw_container: DrawContainer, shape_name: str, y_scale: float = SIDE_VIEW_Y_SCALE
) -> list[Layout]:
    """Return the layouts of one large container and of a staggered pair."""
    radius = load_container_shapes()[shape_name].radius
    pair_scale = min(0.95, MAX_PAIRED_RADIUS / radius)
    offset = radius * pair_scale * 0.82

    def draw_single(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
        draw_container(canvas, place_container(frame, shape_name), plan)

    def draw_pair(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
        back, front = frame.shift_origin(offset * 1.15, -420 * y_scale), frame.shift_origin(-offset, 15)
        draw_container(canvas, place_container(back, shape_name, pair_scale * 0.86), plan)
        draw_container(canvas, place_container(front, shape_name, pair_scale), plan)

    return [
        create_standing_layout(draw_single, radius, y_scale),
        create_standing_layout(draw_pair, offset + radius * pair_scale * 0.85, y_scale),
    ]
