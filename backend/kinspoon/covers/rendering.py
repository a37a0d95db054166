"""The Render step: paints a composed plan."""

import cv2
from PIL import Image

from kinspoon.covers.composition import Composition, compose_cover
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.paper import apply_paper_texture
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.backgrounds import draw_background, draw_cloth
from kinspoon.covers.setting.props import draw_ingredient_prop, draw_utensil_prop
from kinspoon.covers.setting.tableware import draw_tableware_prop
from kinspoon.covers.setting.vessels import draw_vessel


def render_cover(plan: CoverPlan, seed: int) -> Image.Image:
    """Paint plan as a 1200 x 900 RGB image. The same plan and non-negative seed give the same pixels."""
    # The layers are too small to gain from OpenCV's thread pool, and workers already run one process a core.
    cv2.setNumThreads(1)
    composition = compose_cover(plan, seed)
    canvas = Canvas(composition.canvas_seed)
    draw_setting(canvas, composition)
    for dish in composition.dishes:
        surface = draw_vessel(canvas, dish.vessel_frame, dish.layout.vessel, dish.finish, dish.layout.aspect)
        dish.layout.draw_dish(canvas, surface, plan)
    for prop in composition.ingredients:
        if prop.is_in_foreground:
            draw_ingredient_prop(canvas, prop)
    return Image.fromarray(apply_paper_texture(canvas.pixels))


def draw_setting(canvas: Canvas, composition: Composition) -> None:
    draw_background(canvas, composition.background, composition.horizon_y)
    draw_cloth(canvas, composition.cloth)
    if composition.tableware:
        draw_tableware_prop(canvas, composition.tableware)
    if composition.utensil:
        draw_utensil_prop(canvas, composition.utensil)
    for prop in composition.ingredients:
        if not prop.is_in_foreground:
            draw_ingredient_prop(canvas, prop)
