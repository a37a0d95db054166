"""A seared steak, partly sliced to show its center."""

from dataclasses import replace

from kinspoon.covers.forms.plated.meats import draw_bone_end, draw_carved_slice, draw_grill_marks, draw_seared_slab
from kinspoon.covers.forms.plated.plating import draw_dip_bowl, draw_finishing_garnish, draw_sides, list_carving_layouts
from kinspoon.covers.layout import Layout
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_superellipse
from kinspoon.covers.painting.materials import DEEP_BROWNING, IVORY, RARE_CENTER
from kinspoon.covers.painting.outlines import get_outline
from kinspoon.covers.plan import CoverPlan

SLICE_COUNT = 5


def list_layouts(plan: CoverPlan) -> list[Layout]:
    return list_carving_layouts(draw_steak)


def draw_steak(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    is_tuna = plan.variant == "tuna"
    # Tuna turns from red to beige where it touches the pan.
    flesh = (
        plan.colors.base.mix_with(IVORY.mix_with(DEEP_BROWNING, weight=0.55), weight=0.85)
        if is_tuna
        else plan.colors.base
    )
    main = draw_sides(canvas, frame, plan).create_child(v=-0.04).reset_y_scale()
    if plan.variant == "lamb":
        draw_bone_end(canvas, main.create_child(u=-0.7, v=-0.3, scale=0.36, angle=-2.2))
    top = draw_seared_slab(
        canvas, main.map_points(get_outline("steak_end")), flesh, thickness=main.size * 0.13, sear=0.6
    )
    draw_grill_marks(top, angles=[main.angle + 0.7, main.angle - 0.7])
    section = create_superellipse(5 if is_tuna else 3.2) * (0.28, 1)
    section[:, 0] -= 0.09 * section[:, 1] ** 2
    center = RARE_CENTER.shift_tone(-0.16) if is_tuna else RARE_CENTER
    for index in range(SLICE_COUNT):
        cut = main.create_child(
            index * 0.225 - 0.08, 0.05 + 0.008 * index**2, scale=0.5 - 0.006 * index**2, angle=0.1 * (index + 1)
        )
        draw_carved_slice(canvas, cut.map_points(section), flesh, center, offset=(-main.size * 0.045, -4))
    if plan.colors.sauce:
        draw_dip_bowl(canvas, frame.create_child(u=0.74, v=-0.48, scale=0.25), plan.colors.sauce)
    draw_finishing_garnish(canvas, frame, replace(main.create_child(scale=1.3), y_scale=0.45), plan)
