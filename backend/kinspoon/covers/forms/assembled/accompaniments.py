"""Dips and citrus served on the same vessel as a dish."""

from dataclasses import replace

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.bowls.liquids import draw_liquid
from kinspoon.covers.forms.bowls.sides import CITRUS_SHAPES, find_piece
from kinspoon.covers.layout import Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.vessels import draw_vessel, select_finish

CITRUS_RADIUS = 80


def draw_dip_bowl(canvas: Canvas, frame: Frame, dip: ColorRamp) -> None:
    surface = draw_vessel(canvas, frame, Vessel.BOWL, select_finish(canvas.rng, dip))
    draw_liquid(canvas, surface, dip)


def draw_citrus_side(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    if citrus := find_piece((*plan.sides, *plan.garnish), CITRUS_SHAPES):
        draw_piece(canvas, replace(frame, size=CITRUS_RADIUS, angle=-0.4), citrus)


def get_dip_color(plan: CoverPlan) -> ColorRamp | None:
    return plan.colors.sauce or plan.colors.cream
