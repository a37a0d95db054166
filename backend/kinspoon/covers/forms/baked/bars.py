"""A stack of dense cut squares or fingers."""

from collections.abc import Sequence
from functools import partial

from kinspoon.covers.forms.baked.arrangements import draw_crumbs
from kinspoon.covers.forms.baked.cereal_bars import list_cereal_bar_layouts
from kinspoon.covers.forms.baked.finishes import draw_decorations
from kinspoon.covers.forms.baked.strata import Stratum, Texture, create_strata, draw_block
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.painting.toppings import draw_drizzle
from kinspoon.covers.pieces.inclusions import THIN_SHAPES
from kinspoon.covers.plan import CoverPlan

# (u, v, number of stacked bars) on the vessel, from back to front.
TOWER_STACKS = ((0.54, -0.46, 1), (-0.5, 0.08, 3), (0.46, 0.58, 1))
TERRACE_STACKS = ((0.44, -0.16, 3), (-0.5, 0.36, 2))
# Height of one bar in units of its half-width.
HEIGHTS = {"brownie": 0.8, "layered": 0.84, "crumb_top": 0.8, "fudge": 0.9, "toffee": 0.34}


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "cereal":
        return list_cereal_bar_layouts()
    draw_tower, draw_terrace = (partial(draw_stacks, stacks=stacks) for stacks in (TOWER_STACKS, TERRACE_STACKS))
    return [
        Layout(draw_tower, Vessel.PLATE, radius=550, y_scale=0.52, center_y=570, food_height=480),
        Layout(draw_terrace, Vessel.ROUND_BOARD, radius=500, y_scale=0.44, center_y=620, food_height=540),
        Layout(
            draw_tower,
            Vessel.TRAY,
            radius=480,
            aspect=1.02,
            y_scale=0.5,
            center_y=580,
            food_height=470,
            angle_range=(0.04, 0.09),
        ),
    ]


def list_strata(plan: CoverPlan) -> list[Stratum]:
    colors, pieces = plan.colors, plan.pieces
    icing = create_strata(colors.frosting, Texture.CREAM, thickness=0.4) or create_strata(
        colors.glaze, Texture.GLOSSY, thickness=0.3
    )
    chunks = tuple(piece for piece in pieces if colors.filling and piece.shape not in THIN_SHAPES)
    base = Stratum(
        colors.crust or colors.base,
        Texture.CRUMB,
        thickness=0.7,
        pieces=tuple(piece for piece in pieces if piece not in chunks),
    )
    filling = create_strata(
        colors.filling,
        Texture.GLOSSY if chunks or plan.variant == "crumb_top" else Texture.SMOOTH,
        thickness=1,
        pieces=chunks,
    )
    match plan.variant:
        case "brownie":
            return [*icing, Stratum(colors.base, Texture.BROWNIE, pieces=pieces)]
        case "layered":
            return [*icing, *filling, base]
        case "crumb_top":
            return [Stratum(colors.crumb or colors.base, Texture.GRANULAR, thickness=0.4), *filling, base]
    return [*icing, Stratum(colors.base, Texture.SMOOTH, pieces=pieces)]


def draw_stacks(canvas: Canvas, frame: Frame, plan: CoverPlan, stacks: Sequence[tuple[float, float, int]]) -> None:
    rng, strata = canvas.rng, list_strata(plan)
    frame, side = frame.reset_angle(), int(rng.choice((-1, 1)))
    draw_crumbs(canvas, frame.create_child(-side * 0.45, v=0.72, scale=0.2), strata[-1].color)
    for u, v, count in stacks:
        base = frame.create_child(u * side, v, scale=0.36, angle=rng.uniform(0.4, 0.8))
        for index in range(count * 2 if plan.variant == "toffee" else count):
            layer, top = draw_block(canvas, base, HEIGHTS[plan.variant] * base.size, strata)
            base = top.create_child(rng.normal(0, 0.07), scale=0.95, angle=(-1) ** index * rng.uniform(0.3, 0.45))
        if plan.colors.glaze and strata[0].texture is Texture.GRANULAR:
            draw_drizzle(canvas, top, plan.colors.glaze, line_count=6, half_width=5)
        draw_decorations(layer, top.create_child(scale=0.85), plan)
