"""Layouts for a batch of small round bakes, each drawn by the same function."""

from functools import partial
from math import tau

import numpy as np
from numpy.typing import ArrayLike

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.layout import DrawDish, Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import HEIGHT, Canvas
from kinspoon.covers.painting.geometry import (
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_dabs,
    create_ring_points,
    create_superellipse,
    resample_path,
)
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.sampling import sample_disc
from kinspoon.covers.painting.shading import draw_shape
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.deep_vessels import BAKING_DISH_EXPONENT

PAN_ASPECT = 1.28
RING_ITEM_COUNT = 6
# Centers in units of the surface frame; staggered rows read as a full batch.
STAGGERED_CENTERS = ((-0.42, -0.66), (0.42, -0.66), (-0.82, 0), (0, 0), (0.82, 0), (-0.42, 0.66), (0.42, 0.66))
PAN_CENTERS = tuple((u, v) for v in (-0.48, 0.48) for u in (-0.84, 0, 0.84))
QUINCUNX_CENTERS = ((-0.66, -0.5), (0.66, -0.5), (-0.66, 0.5), (0.66, 0.5), (0, 0))


def draw_batch(
    canvas: Canvas, frame: Frame, plan: CoverPlan, *, draw_item: DrawDish, centers: ArrayLike, scale: float
) -> None:
    """Draw an item of the unit radius scale near each of centers, in that order."""
    rng = canvas.rng
    for u, v in rng.normal(np.asarray(centers), 0.014):
        draw_item(canvas, frame.create_child(u, v, scale * rng.uniform(0.96, 1.03), rng.uniform(0, tau)), plan)


def draw_packed_batch(
    canvas: Canvas, frame: Frame, plan: CoverPlan, *, draw_item: DrawDish, centers: ArrayLike, scale: float
) -> None:
    """Draw a batch that has risen together in its pan, with shaded dough in the gaps."""
    gaps = compute_hull(*(create_arc(scale * 0.96, count=40) + center for center in np.asarray(centers)))
    draw_shape(
        canvas,
        frame.map_points(gaps),
        apply_browning(plan.colors.base, weight=1, browning=DEEP_BROWNING),
        bevel=10,
        tone=-0.1,
        shadow=4,
    )
    draw_batch(canvas, frame, plan, draw_item=draw_item, centers=centers, scale=scale)


def create_cluster_centers(radius: float) -> Array:
    """Return the centers of a ring of items and, last, of one item in its middle."""
    return np.vstack([create_ring_points(RING_ITEM_COUNT, radius, start=0.3), [(0, 0)]])


def list_overhead_batch_layouts(draw_item: DrawDish, may_overlap: bool = True) -> list[Layout]:
    draw = partial(draw_batch, draw_item=draw_item)
    ring = create_cluster_centers(radius=0.76)
    return [
        Layout(
            partial(draw, centers=QUINCUNX_CENTERS, scale=0.5 if may_overlap else 0.43),
            Vessel.RACK,
            radius=395,
            aspect=1.16,
        ),
        Layout(partial(draw, centers=ring, scale=0.395 if may_overlap else 0.375), Vessel.PLATE, radius=455),
        Layout(partial(draw, centers=STAGGERED_CENTERS, scale=0.39), Vessel.TRAY, radius=425, aspect=1.16),
    ]


def draw_crumbs(canvas: Canvas, frame: Frame, color_ramp: ColorRamp) -> None:
    """Scatter a few crumbs over the unit disc of frame."""
    crumbs = create_dabs(canvas.rng, frame.map_points(sample_disc(canvas.rng, count=16)), radius=5)
    draw_shape(canvas, crumbs, color_ramp, bevel=4, depth=0.6, tone=0.03, shadow=3, ink=0.2)


def create_serving_layout(draw_serving: DrawDish, backdrop: Layout) -> Layout:
    """Return the layout of one large serving on a plate in front of the dish that it came from."""
    return Layout(
        draw_serving,
        Vessel.PLATE,
        radius=400,
        y_scale=0.52,
        center_y=670,
        food_height=450,
        utensil=Utensil.FORK,
        backdrop=backdrop,
    )


def create_pan_backdrop(draw_pan_contents: DrawDish) -> Layout:
    return Layout(
        draw_pan_contents,
        Vessel.BAKING_DISH,
        radius=255,
        aspect=PAN_ASPECT,
        y_scale=0.55,
        center_y=225,
        angle_range=(0.15, 0.3),
    )


def create_pan_layout(draw_pan_contents: DrawDish, y_scale: float) -> Layout:
    center_y = HEIGHT / 2 - (1 - y_scale) * 110
    return Layout(
        draw_pan_contents,
        Vessel.BAKING_DISH,
        radius=368,
        aspect=PAN_ASPECT,
        y_scale=y_scale,
        center_y=center_y,
        angle_range=(0.06, 0.12),
    )


def create_pan_opening() -> Array:
    return create_superellipse(BAKING_DISH_EXPONENT, PAN_ASPECT * 1.02)


def create_cut_pan_outlines(frame: Frame) -> tuple[Array, Array]:
    """Return the pixel outline of a pan's contents without their nearest corner, and the edge of that cut."""
    side = 1 if frame.angle > 0 else -1
    half_width = PAN_ASPECT * 1.04
    cut = np.array([(0.3, 1.03), (0.3, 0.05), (half_width, 0.05)]) * (side, 1)
    corners = np.array([(half_width, -1.03), (-half_width, -1.03), (-half_width, 1.03)]) * (side, 1)
    return frame.map_points(np.vstack([cut, corners])), resample_path(frame.map_points(cut[::side]), count=140)
