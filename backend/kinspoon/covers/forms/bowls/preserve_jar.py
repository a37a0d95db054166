"""A lidded glass jar that shows its contents."""

from kinspoon.covers.forms.bowls.closures import draw_cloth_cover, draw_label, draw_screw_lid, select_pattern_color
from kinspoon.covers.forms.bowls.containers import Container, create_container_layouts
from kinspoon.covers.forms.bowls.glassware import (
    draw_bubbles,
    draw_contents,
    draw_contents_surface,
    draw_glass_back,
    draw_glass_front,
    draw_suspended_pieces,
)
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.shading import draw_wash
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.plan import CoverPlan

TALL_JAR_VARIANTS = frozenset({"brine", "ferment"})


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return create_container_layouts(draw_jar, "tall_jar" if plan.variant in TALL_JAR_VARIANTS else "squat_jar")


def draw_jam(canvas: Canvas, jar: Container, plan: CoverPlan) -> None:
    jam = plan.colors.base.replace_finish(gloss=0.8, bump_slope=0.16, bump_scale=26)
    contents = draw_contents(canvas, jar, jam)
    is_relish = plan.variant == "relish"
    embed_pieces(contents, plan.pieces, coverage=0.5 if is_relish else 0.2)
    draw_wash(contents, jam, contents.mask * (0.25 if is_relish else 0.5), tone=0.48)
    draw_bubbles(contents, jam, tone=0.9, radius=2.4)


def draw_packed_pieces(canvas: Canvas, jar: Container, plan: CoverPlan) -> None:
    liquid = plan.colors.base
    contents = draw_contents(canvas, jar, liquid)
    draw_contents_surface(canvas, jar.create_surface(), liquid)
    for coverage, veil_opacity in ((1.1, 0.4), (0.8, 0.1)):
        draw_suspended_pieces(canvas, jar, plan.pieces, coverage, scale=1.3)
        draw_wash(contents, liquid, contents.mask * veil_opacity, tone=0.45)
    draw_suspended_pieces(canvas, jar, plan.garnish, coverage=0.06, scale=1.2)
    if plan.variant == "ferment":
        draw_bubbles(contents, liquid, tone=0.2, radius=7)
        draw_bubbles(contents, liquid, tone=1, radius=4)


def draw_spice_mix(canvas: Canvas, jar: Container, plan: CoverPlan) -> None:
    powder = plan.colors.base.replace_finish(gloss=0, bump_slope=0.4, bump_scale=6)
    contents = draw_contents(canvas, jar, powder)
    draw_contents_surface(canvas, jar.create_surface(), powder)
    for tone in (0.05, 0.25, 0.95):
        draw_bubbles(contents, powder, tone, radius=3)
    embed_pieces(contents, [piece for piece in plan.garnish if is_particle(piece)], coverage=0.2)


def draw_jar(canvas: Canvas, jar: Container, plan: CoverPlan) -> None:
    draw_glass_back(canvas, jar)
    is_packed = plan.variant in TALL_JAR_VARIANTS
    if is_packed:
        draw_packed_pieces(canvas, jar, plan)
    elif plan.variant == "spice_mix":
        draw_spice_mix(canvas, jar, plan)
    else:
        draw_jam(canvas, jar, plan)
    draw_glass_front(canvas, jar)
    if not is_packed:
        draw_label(canvas, jar, plan, level=0.38)
    if plan.variant in ("jam", "ferment"):
        draw_cloth_cover(canvas, jar, select_pattern_color(canvas.rng, plan.colors.base))
    else:
        draw_screw_lid(canvas, jar)
