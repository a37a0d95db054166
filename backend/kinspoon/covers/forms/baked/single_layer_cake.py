"""A low round cake with one wedge cut, on a plate or in its skillet."""

from dataclasses import replace

from kinspoon.covers.forms.baked.finishes import apply_browning
from kinspoon.covers.forms.baked.round_cakes import (
    CUT_SECTOR,
    RoundCake,
    create_remainder,
    decorate_cut_top,
    draw_radial_face,
    list_round_cake_layouts,
)
from kinspoon.covers.forms.baked.strata import Stratum, Texture, create_strata, draw_top_surface
from kinspoon.covers.layout import Layout, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "skillet":
        layout = Layout(draw_skillet_cake, Vessel.SKILLET, radius=460, y_scale=0.8, center_y=420)
        return [layout, replace(layout, y_scale=0.62, center_y=460)]
    drip = plan.colors.glaze if plan.variant == "glazed" else None
    return list_round_cake_layouts(RoundCake(list_strata(plan), height=0.5, drip=drip))


def list_strata(plan: CoverPlan) -> list[Stratum]:
    colors = plan.colors
    if plan.variant == "fruit_top":
        syrup = colors.filling or colors.glaze or apply_browning(colors.base, weight=1)
        return [Stratum(syrup, Texture.GLOSSY, thickness=0.2, pieces=plan.pieces), Stratum(colors.base, Texture.CRUMB)]
    toppings = {
        "frosted": create_strata(colors.frosting or colors.cream, Texture.CREAM, thickness=0.3),
        "streusel": create_strata(colors.crumb or colors.base, Texture.GRANULAR, thickness=0.22),
    }
    return [*toppings.get(plan.variant, []), Stratum(colors.base, Texture.CRUMB, pieces=plan.pieces)]


def draw_skillet_cake(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    top, strata = frame.create_child(scale=1.06), list_strata(plan)
    with canvas.clip_painting(top.map_points(create_arc(1.03))):
        for angle in CUT_SECTOR:
            draw_radial_face(canvas, top, angle, top.size * 0.3, strata)
    layer = draw_top_surface(canvas, top.map_points(create_remainder()), top, strata[0])
    decorate_cut_top(layer, top, plan, piping=None)
