"""Noodles in broth, with groups of toppings and chopsticks across the rim."""

import numpy as np

from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts
from kinspoon.covers.forms.bowls.liquids import create_liquid_frame, draw_fat_droplets, draw_liquid
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, clip_behind_rim
from kinspoon.covers.forms.bowls.noodles import draw_noodle_nest
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.forms.bowls.toppings import draw_topping_groups
from kinspoon.covers.layout import Layout, Utensil
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.pieces.arrangement import draw_garnish
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.props import UtensilProp, draw_utensil_prop

MAX_TOPPING_COUNT = 4
MIN_TOPPING_SHARE = 0.25
TOPPING_ANGLE_STEP = 1.0


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return create_bowl_layouts(draw_noodle_soup, utensil=None)


def draw_noodle_soup(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, broth = create_liquid_frame(frame), plan.colors.base
    with clip_behind_rim(canvas, frame):
        liquid = draw_liquid(canvas, level, broth, lumpiness=0.03)
        draw_noodle_nest(canvas, level.create_child(scale=0.88), plan.colors.filling or IVORY, half_width=7.5)
        radius = liquid.compute_polar_coordinates(level)[0] + 0.05 * liquid.sample_texture(60)
        depth = apply_smoothstep(radius, 0.62, 0.86) * apply_smoothstep(radius, 1.0, 0.9)
        draw_wash(liquid, broth, depth * 0.8, tone=0.58)
        draw_fat_droplets(liquid, level, broth)
    toppings = [piece for piece in plan.pieces if piece.share >= MIN_TOPPING_SHARE][:MAX_TOPPING_COUNT]
    sprinkled = [piece for piece in plan.pieces if piece not in toppings and is_particle(piece)]
    angles = canvas.rng.uniform(2.6, 3.2) + np.arange(len(toppings)) * TOPPING_ANGLE_STEP
    draw_topping_groups(canvas, level, toppings, angles, radius=0.51 - 0.04 * len(toppings))
    draw_garnish(canvas, level.create_child(scale=0.45), [*plan.garnish, *sprinkled], GARNISH_SCALE)
    draw_sides(canvas, frame, plan.sides)
    chopsticks = frame.create_child(-0.62, 0.66, scale=0.85, angle=3.85)
    draw_utensil_prop(canvas, UtensilProp(chopsticks, Utensil.CHOPSTICKS))
