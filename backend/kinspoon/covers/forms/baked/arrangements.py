"""Layouts for a batch of small round bakes, each drawn by the same function."""

from functools import partial
from math import atan2, pi, tau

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
# Slightly above the middle, so that the lowest item stays above VISIBLE_BOTTOM.
BATCH_CENTER_Y = 435
# Centers in units of the surface frame; staggered rows read as a full batch.
STAGGERED_CENTERS = ((-0.52, -0.66), (0.42, -0.68), (-0.9, 0.04), (0, 0), (0.9, -0.04), (-0.42, 0.68), (0.52, 0.66))
PAN_CENTERS = tuple((u, v) for v in (-0.48, 0.48) for u in (-0.84, 0, 0.84))
QUINCUNX_CENTERS = ((-0.66, -0.5), (0.66, -0.5), (-0.66, 0.5), (0.66, 0.5), (0, 0))
# Loose arrangements of items that may overlap, from the lowest item to the highest.
SCATTERED_CENTERS = ((0.2, -0.56), (0.78, 0.06), (0.26, 0.6), (-0.68, 0.5), (-0.14, 0.02), (-0.72, -0.48))
PILED_CENTERS = ((0.52, -0.5), (0.66, 0.3), (-0.04, 0.62), (-0.68, 0.24), (-0.36, -0.56), (0.06, -0.04))
SHINGLED_CENTERS = (
    (0.88, -0.54),
    (0.32, -0.58),
    (-0.24, -0.52),
    (-0.8, -0.58),
    (0.84, 0.56),
    (0.3, 0.54),
    (-0.78, 0.56),
)
# A bite is a toothed circle of the unit BITE_RADIUS, centered on the item's rim.
BITE_RADIUS = 0.56
BITE_TOOTH_COUNT = 5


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


def create_bite_clip() -> Array:
    """Return a unit outline that surrounds an item and its shadow, except for a bite out of its rim at u = 1."""
    point_count = 80
    teeth = 1 + 0.16 * np.abs(np.sin(np.linspace(0, pi * BITE_TOOTH_COUNT, point_count)))
    bite = create_arc(BITE_RADIUS * teeth, 1.5 * pi, 0.5 * pi, point_count) + (1, 0)
    return np.vstack([create_arc(1.7, 0.5, tau - 0.5), bite])


def draw_bitten_batch(
    canvas: Canvas, frame: Frame, plan: CoverPlan, *, draw_item: DrawDish, centers: ArrayLike, scale: float
) -> None:
    """Draw a randomly mirrored batch whose last item has a bite out of the side that faces away from the others."""
    *whole_centers, (u, v) = np.asarray(centers) * canvas.rng.choice((-1, 1), size=2)
    draw_batch(canvas, frame, plan, draw_item=draw_item, centers=whole_centers, scale=scale)
    bitten = frame.create_child(u, v, scale, angle=atan2(v, u))
    with canvas.clip_painting(bitten.map_points(create_bite_clip())):
        draw_item(canvas, bitten, plan)
    draw_crumbs(canvas, bitten.create_child(u=1.05, scale=0.34), plan.colors.base)


def list_overhead_batch_layouts(draw_item: DrawDish, may_overlap: bool = True) -> list[Layout]:
    """Return a rack, a plate and a tray, and also a board of shingled rows if may_overlap is set."""
    draw_whole, draw_bitten = (partial(draw, draw_item=draw_item) for draw in (draw_batch, draw_bitten_batch))
    create_rack = partial(Layout, vessel=Vessel.RACK, radius=375, aspect=1.2, center_y=BATCH_CENTER_Y)
    create_plate = partial(Layout, vessel=Vessel.PLATE, center_y=BATCH_CENTER_Y)
    create_tray = partial(Layout, vessel=Vessel.TRAY, radius=390, aspect=1.2, center_y=BATCH_CENTER_Y)
    if not may_overlap:
        return [
            create_rack(partial(draw_whole, centers=QUINCUNX_CENTERS, scale=0.46)),
            create_plate(partial(draw_whole, centers=create_cluster_centers(radius=0.74), scale=0.37)),
            create_tray(partial(draw_whole, centers=STAGGERED_CENTERS, scale=0.41)),
        ]
    draw_on_board = partial(draw_bitten, centers=SHINGLED_CENTERS, scale=0.52)
    return [
        create_rack(partial(draw_bitten, centers=SCATTERED_CENTERS, scale=0.46)),
        create_plate(partial(draw_whole, centers=PILED_CENTERS, scale=0.45)),
        create_tray(partial(draw_bitten, centers=STAGGERED_CENTERS, scale=0.43)),
        Layout(draw_on_board, Vessel.BOARD, radius=345, aspect=1.3, center_y=BATCH_CENTER_Y, angle_range=(0.25, 0.4)),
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
        radius=390,
        y_scale=0.52,
        center_y=640,
        food_height=440,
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
        center_y=215,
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
