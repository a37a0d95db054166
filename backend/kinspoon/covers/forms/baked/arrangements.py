"""Layouts for a batch of small round bakes, each drawn by the same function."""

from functools import partial
from math import tau

import numpy as np
from numpy.typing import ArrayLike

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.layout import DrawDish, Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_dabs, create_ring_points
from kinspoon.covers.painting.sampling import sample_disc
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.plan import CoverPlan

RING_ITEM_COUNT = 6
# Centers in units of the surface frame; staggered rows read as a full batch.
STAGGERED_CENTERS = ((-0.42, -0.66), (0.42, -0.66), (-0.82, 0), (0, 0), (0.82, 0), (-0.42, 0.66), (0.42, 0.66))
QUINCUNX_CENTERS = ((-0.66, -0.5), (0.66, -0.5), (-0.66, 0.5), (0.66, 0.5), (0, 0))


def draw_batch(
    canvas: Canvas, frame: Frame, plan: CoverPlan, *, draw_item: DrawDish, centers: ArrayLike, scale: float
) -> None:
    """Draw an item of the unit radius scale near each of centers, in that order."""
    rng = canvas.rng
    for u, v in rng.normal(np.asarray(centers), 0.014):
        draw_item(canvas, frame.create_child(u, v, scale * rng.uniform(0.96, 1.03), rng.uniform(0, tau)), plan)


def list_overhead_batch_layouts(draw_item: DrawDish, may_overlap: bool = True) -> list[Layout]:
    draw = partial(draw_batch, draw_item=draw_item)
    ring = np.vstack([create_ring_points(RING_ITEM_COUNT, radius=0.68 if may_overlap else 0.75, start=0.3), [(0, 0)]])
    return [
        Layout(
            partial(draw, centers=QUINCUNX_CENTERS, scale=0.5 if may_overlap else 0.43),
            Vessel.RACK,
            radius=395,
            aspect=1.16,
        ),
        Layout(partial(draw, centers=ring, scale=0.44 if may_overlap else 0.375), Vessel.PLATE, radius=455),
        Layout(partial(draw, centers=STAGGERED_CENTERS, scale=0.39), Vessel.TRAY, radius=425, aspect=1.16),
    ]


def draw_crumbs(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> None:
    """Scatter a few crumbs over the unit disc of frame."""
    crumbs = create_dabs(canvas.rng, frame.map_points(sample_disc(canvas.rng, 16)), radius=5)
    draw_shape(canvas, crumbs, color_ramp, bevel=4, depth=0.6, tone=0.03, shadow=3, ink=0.2)
