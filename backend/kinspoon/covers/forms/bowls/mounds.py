"""Geometry of food heaped in a vessel. frame is the vessel's usable surface."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import replace
from math import pi, tau

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.layouts import LOW_VIEW_Y_SCALE
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import (
    UNIFORM_PROFILE,
    Array,
    Frame,
    compute_hull,
    create_arc,
    create_blob,
    create_ribbon,
    create_stroke,
)
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import WOOD
from kinspoon.covers.painting.shading import draw_layer
from kinspoon.covers.pieces.arrangement import heap_pieces, scatter_pieces
from kinspoon.covers.plan import Piece

# Radius of a bowl's opening in units of its usable surface.
OPENING_SCALE = 1.135
# Height of a mound above the back of the rim, in units of the surface radius.
MOUND_RISE = 0.24
# Garnish is drawn larger than life so that it shows in a thumbnail.
GARNISH_SCALE = 1.35


def is_low_view(frame: Frame) -> bool:
    return frame.y_scale <= LOW_VIEW_Y_SCALE


@contextmanager
def clip_behind_rim(canvas: Canvas, frame: Frame) -> Iterator[None]:
    """In a low view, hide whatever is painted below the front of a bowl's rim."""
    if not is_low_view(frame):
        yield
        return
    front_rim = frame.map_points(create_arc(OPENING_SCALE, 0, pi))
    above = frame.reset_y_scale().map_points([(-1.5, -0.2), (-1.5, -3), (1.5, -3), (1.5, -0.2)])
    with canvas.clip_painting(np.vstack([front_rim, above])):
        yield


def create_mound_region(canvas: Canvas, frame: Frame) -> Array:
    """Return the outline that holds the centers of the pieces of a full serving."""
    if not is_low_view(frame):
        return frame.map_points(create_blob(canvas.rng, jitter=0.012) * 0.88)
    crown = frame.reset_y_scale().map_points(create_arc(1, pi, tau) * (1, frame.y_scale + MOUND_RISE))
    return compute_hull(crown, frame.map_points(create_arc(1, 0, pi) * (1, 1.12)))


def create_top_frame(frame: Frame, scale: float = 0.62) -> Frame:
    """Return the frame of a mound's summit, where toppings go."""
    top = frame.create_child(scale=scale)
    return replace(top.shift_origin(0, -frame.size * MOUND_RISE * 0.8), y_scale=0.65) if is_low_view(frame) else top


def get_piece_y_scale(frame: Frame) -> float:
    """Pieces in a mound tilt towards the viewer, so they are foreshortened less than frame."""
    return (1 + frame.y_scale) / 2


def draw_mound(
    canvas: Canvas, frame: Frame, pieces: Sequence[Piece], scale: float, sauce: ColorRamp | None = None
) -> Array:
    """Heap pieces in the vessel and return the region that they fill."""
    region = create_mound_region(canvas, frame)
    with clip_behind_rim(canvas, frame):
        heap_pieces(canvas, region, pieces, scale=scale, y_scale=get_piece_y_scale(frame), sauce=sauce)
        if is_low_view(frame):
            # Extra pieces hide the smooth edge of the heap's bed where it rises above the rim.
            crest = frame.reset_y_scale().map_points(
                create_arc(0.96, pi + 0.4, tau - 0.4) * (1, frame.y_scale + MOUND_RISE)
            )
            band = create_ribbon(crest, half_width=16, profile=UNIFORM_PROFILE)
            scatter_pieces(canvas, band, pieces[:3], coverage=1.8, scale=scale, sauce=sauce)
    return region


def draw_spatula(canvas: Canvas, frame: Frame) -> None:
    """Stand a wooden spatula at the back right of a bowl in a low view."""
    handle = create_stroke([(0.3, -0.2), (0.85, -0.95)], half_width=0.055, profile=(2.8, 2.8, 2.6, 1, 0.9, 1, 1.1))
    layer = create_layer(canvas, frame.reset_y_scale().map_points(handle), bevel=12, merge_radius=8)
    draw_layer(layer, WOOD, tone=0.08, angle=-0.85)
