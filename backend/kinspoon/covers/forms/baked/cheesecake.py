"""A smooth set round: cheesecake, whole or in minis, or a caramel flan."""

from dataclasses import replace
from math import pi

from kinspoon.covers.forms.baked.finishes import apply_browning, create_drips, draw_decorations, draw_glaze
from kinspoon.covers.forms.baked.round_cakes import RoundCake, draw_cake_wall, list_round_cake_layouts
from kinspoon.covers.forms.baked.strata import Stratum, Texture, create_strata, draw_top_surface
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, compute_hull, create_arc
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.painting.shading import draw_layer, draw_wash
from kinspoon.covers.painting.shadows import cast_shadow
from kinspoon.covers.painting.solids import compute_drop, compute_front_edge
from kinspoon.covers.painting.toppings import draw_rosette, draw_sauce_pool
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

MINI_CENTERS = ((-0.58, -0.32), (0.58, -0.32), (0, 0.48))


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant in ("minis", "caramel"):
        draw_dish = draw_minis if plan.variant == "minis" else draw_flan
        plate = Layout(
            draw_dish, Vessel.PLATE, radius=520, y_scale=0.56, center_y=560, food_height=400, utensil=Utensil.SPOON
        )
        return [plate, replace(plate, vessel=Vessel.CAKE_STAND, radius=480, y_scale=0.42, center_y=540)]
    return list_round_cake_layouts(RoundCake(list_strata(plan), height=0.56, piping=plan.colors.cream))


def list_strata(plan: CoverPlan) -> list[Stratum]:
    colors = plan.colors
    body = Stratum(colors.base, Texture.BAKED_CUSTARD, pieces=plan.pieces)
    if plan.variant == "burnt":
        burnt = colors.base.mix_with(DEEP_BROWNING, 1).shift_tone(-0.26)
        return [
            Stratum(burnt, Texture.CRUMB, thickness=0.08),
            body,
            Stratum(apply_browning(colors.base, weight=1), Texture.CRUMB, thickness=0.08),
        ]
    fruit = tuple(piece for piece in plan.garnish if plan.variant == "fruit_top" and not is_particle(piece))
    topping = create_strata(
        colors.filling or colors.glaze or colors.sauce, Texture.GLOSSY, thickness=0.18, pieces=fruit[:1]
    )
    return [*topping, body, *create_strata(colors.crust, Texture.CRUMB, thickness=0.3)]


def draw_minis(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    cake = RoundCake(list_strata(plan), height=0.85)
    for u, v in MINI_CENTERS:
        base = frame.create_child(u, v, scale=0.44)
        height = cake.height * base.size
        top = base.shift_origin(0, -height)
        cast_shadow(create_layer(canvas, base.map_points(create_arc()), bevel=0), length=14)
        draw_cake_wall(canvas, top, (pi, 0), height, cake)
        layer = draw_top_surface(canvas, top.map_points(create_arc()), top, replace(cake.strata[0], pieces=()))
        if plan.colors.cream:
            draw_rosette(canvas, top.create_child(scale=0.45), plan.colors.cream)
        draw_decorations(layer, top.create_child(scale=0.3), plan, scale=1.6)


def draw_flan(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    colors = plan.colors
    caramel = colors.sauce or colors.glaze or apply_browning(colors.base, weight=1, browning=DEEP_BROWNING)
    draw_sauce_pool(canvas, frame.create_child(v=0.05), caramel)
    height = frame.size * 0.46
    top = frame.shift_origin(0, -height).create_child(scale=0.72)
    rim = top.map_points(create_arc())
    body = create_layer(canvas, compute_hull(rim, frame.map_points(create_arc(0.82))), bevel=26, depth=0.7)
    body.tone -= 0.14 * body.compute_coordinates(frame)[0]
    draw_layer(body, colors.base, tone=0.08, shadow=8, brush=0.02, angle=pi / 2)
    edge = compute_front_edge(rim)
    draw_wash(body, caramel, apply_smoothstep(compute_drop(body, edge), 60, 0) * 0.6)
    layer = draw_glaze(canvas, [rim, *create_drips(canvas.rng, edge[12:-12], height, spacing=105)], caramel)
    draw_decorations(layer, top.create_child(scale=0.5), plan, scale=1.2)
