"""An opaque pureed soup with a swirl of cream and a topping."""

from kinspoon.covers.forms.bowls.layouts import create_bowl_layouts
from kinspoon.covers.forms.bowls.liquids import create_liquid_frame, draw_cream_swirl, draw_liquid
from kinspoon.covers.forms.bowls.mounds import clip_behind_rim
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.forms.bowls.toppings import draw_garnish_crescent
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.plan import CoverPlan


def list_layouts(plan: CoverPlan) -> list[Layout]:
    handled_bowl = Layout(draw_smooth_soup, Vessel.POT, radius=410, utensil=Utensil.SPOON)
    return [*create_bowl_layouts(draw_smooth_soup, Utensil.SPOON), handled_bowl]


def draw_smooth_soup(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, soup = create_liquid_frame(frame), plan.colors.base
    with clip_behind_rim(canvas, frame):
        draw_liquid(canvas, level, soup, lumpiness=0.06)
    # Without cream, the swirl is the paler trail that a ladle leaves in the soup itself.
    swirl_color = plan.colors.cream or soup.mix_with(IVORY, 0.22)
    draw_cream_swirl(canvas, level.create_child(scale=0.68), swirl_color, soup, turn_count=3.4)
    draw_garnish_crescent(canvas, level, plan.garnish)
    draw_sides(canvas, frame, plan.sides)
