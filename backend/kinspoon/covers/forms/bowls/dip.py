"""A bowl of thick dip, salsa or frosting, on a plate of dippers if the recipe has them."""

from itertools import cycle
from math import tau

from kinspoon.covers.forms.bowls.layouts import (
    create_bowl_layouts,
    create_low_bowl_layout,
    create_mound_layouts,
    create_plate_layout,
)
from kinspoon.covers.forms.bowls.liquids import create_liquid_frame, draw_pieces_in_gravy
from kinspoon.covers.forms.bowls.mounds import GARNISH_SCALE, clip_behind_rim, draw_spatula
from kinspoon.covers.forms.bowls.purees import draw_peaked_mound, draw_swirled_surface
from kinspoon.covers.forms.bowls.sides import draw_sides
from kinspoon.covers.forms.bowls.toppings import draw_garnish_crescent, draw_topping_cluster, is_solid
from kinspoon.covers.layout import Layout, Utensil, Vessel
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.fields import apply_smoothstep
from kinspoon.covers.painting.geometry import Frame, create_ring_points
from kinspoon.covers.painting.materials import IVORY
from kinspoon.covers.painting.sampling import sort_back_to_front
from kinspoon.covers.painting.toppings import draw_dusting, draw_rosette
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import draw_garnish, draw_pieces_at
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.particles import is_particle
from kinspoon.covers.pieces.registry import draw_piece, get_piece_radius
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.setting.props import UtensilProp, draw_utensil_prop
from kinspoon.covers.setting.vessels import draw_vessel, select_finish

DIPPER_RING_RADIUS = 0.9
MAX_DIPPER_RADIUS = 112
# Radius of the bowl on a plate of dippers, in units of the plate's surface.
INNER_BOWL_SCALE = 0.8
ROSETTE_COUNT = 9
ROSETTE_RADIUS = 92
WREATH_PIECE_COUNT = 9
WREATH_PIECE_RADIUS = 68
SALSA_CUT = {"shape": PieceShape.DICE, "scale": 1.1}


def list_layouts(plan: CoverPlan) -> list[Layout]:
    if plan.variant == "frosting":
        return create_mound_layouts(draw_frosting)
    if plan.variant == "potted":
        return create_mound_layouts(draw_potted_spread)
    if plan.sides:
        return [create_plate_layout(draw_dip_platter, utensil=None), create_low_bowl_layout(draw_dip_with_dippers)]
    return create_bowl_layouts(draw_dip, Utensil.SPOON)


def draw_potted_spread(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    """Heap a firm spread above the rim, since a level surface resembles soup, and stand a knife in it."""
    spread = plan.colors.base.replace_finish(gloss=0.1, bump_slope=0.16, bump_scale=8)
    knife = frame.reset_y_scale().create_child(u=0.66, v=-0.52, scale=0.6, angle=-0.95)
    draw_utensil_prop(canvas, UtensilProp(knife, Utensil.KNIFE))
    summit = draw_peaked_mound(canvas, frame, spread)
    solids = [piece for piece in plan.garnish if is_solid(piece)]
    wreath = summit.map_points(create_ring_points(WREATH_PIECE_COUNT, radius=1.3) + (0, 0.7))
    for center, piece in zip(sort_back_to_front(wreath), cycle(solids)):
        draw_pieces_at(
            canvas, center[None], piece, scale=min(1.7, WREATH_PIECE_RADIUS / get_piece_radius(piece)), y_scale=0.8
        )
    draw_topping_cluster(canvas, summit.shift_origin(0, 40), plan.garnish[::-1])
    draw_sides(canvas, frame, plan.sides)


def draw_dip(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, colors = create_liquid_frame(frame), plan.colors
    if plan.variant == "salsa":
        dice = [piece if is_particle(piece) else piece.model_copy(update=SALSA_CUT) for piece in plan.pieces]
        draw_pieces_in_gravy(canvas, frame, dice, colors.base)
    else:
        with clip_behind_rim(canvas, frame):
            oil = colors.glaze if plan.variant == "oil_pool" else None
            surface = draw_swirled_surface(canvas, level, colors.base, oil)
            embed_pieces(surface, plan.pieces, coverage=0.09, scale=0.75)
            if colors.dusting:
                radius = surface.compute_polar_coordinates(level)[0] + 0.2 * surface.sample_texture(90)
                draw_dusting(surface, colors.dusting, apply_smoothstep(radius, 0.7, 0.1) * 0.36)
    draw_garnish_crescent(canvas, level, plan.garnish)


def draw_dip_platter(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    sizes = [min(get_piece_radius(piece) * 1.3, MAX_DIPPER_RADIUS) for piece in plan.sides]
    count = int(tau * DIPPER_RING_RADIUS * frame.size / (max(sizes) * 1.05))
    for index, (x, y) in enumerate(frame.map_points(create_ring_points(count, DIPPER_RING_RADIUS))):
        side_index = index * len(plan.sides) // count
        draw_piece(canvas, Frame(x, y, sizes[side_index], canvas.rng.uniform(0, tau)), plan.sides[side_index])
    finish = select_finish(canvas.rng, plan.colors.base)
    draw_dip(canvas, draw_vessel(canvas, frame.create_child(scale=INNER_BOWL_SCALE), Vessel.BOWL, finish), plan)


def draw_dip_with_dippers(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    draw_dip(canvas, frame, plan)
    draw_sides(canvas, frame, plan.sides)


def draw_frosting(canvas: Canvas, frame: Frame, plan: CoverPlan) -> None:
    level, frosting = create_liquid_frame(frame), plan.colors.base
    with clip_behind_rim(canvas, frame):
        draw_swirled_surface(canvas, level, frosting)
    draw_spatula(canvas, frame)
    # Whipped frosting is paler than the spread surface, which also sets the piping off from it.
    piped = frosting.mix_with(IVORY, 0.16)
    for x, y in sort_back_to_front(level.map_points(create_ring_points(ROSETTE_COUNT, radius=0.72, start=0.3))):
        draw_rosette(canvas, Frame(x, y - 20, size=ROSETTE_RADIUS), piped)
    draw_garnish(canvas, level.create_child(scale=0.7), plan.garnish, GARNISH_SCALE)
