"""The vessel and viewpoint combinations that the forms of this package share."""

from dataclasses import replace

from kinspoon.covers.layout import DrawDish, Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.plan import CoverPlan

# A round arrangement looks small on a tray unless it extends past the parchment.
TRAY_FOOD_SCALE = 1.14


def create_platter_layouts(draw_dish: DrawDish) -> list[Layout]:
    """Return a plate and a round board in three-quarter view."""
    plate = Layout(draw_dish, Vessel.PLATE, radius=530, y_scale=0.64, center_y=530, food_height=400)
    return [plate, replace(plate, vessel=Vessel.ROUND_BOARD, radius=485)]


def create_overhead_layouts(draw_dish: DrawDish) -> list[Layout]:
    """Return a plate and a sheet pan seen from above."""

    def draw_to_rim(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
        draw_dish(canvas, frame.create_child(scale=TRAY_FOOD_SCALE), plan)

    return [Layout(draw_dish, Vessel.PLATE, radius=475), Layout(draw_to_rim, Vessel.TRAY, radius=395, aspect=1.1)]
