"""Wedges of a filled flatbread, such as a quesadilla or a paratha."""

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.forms.assembled.doughs import draw_blistered_dough
from kinspoon.covers.forms.assembled.fillings import limit_piece_sizes
from kinspoon.covers.forms.assembled.strata import draw_melted_layer
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, interpolate_spline, resample_path
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.painting.solids import draw_side_wall, extrude_edge
from kinspoon.covers.pieces.arrangement import draw_garnish, scatter_pieces
from kinspoon.covers.plan import CoverPlan

# Unit position and angle of each wedge, from back to front.
WEDGE_POSES = ((-0.34, -0.3, -0.3), (0.36, -0.05, 0.25), (-0.12, 0.55, -0.05))
WEDGE_KNOTS = ((-1, 0.3), (-0.85, -0.3), (-0.5, -0.8), (-0.1, -1.05), (0.45, -0.38), (1, 0.3), (0, 0.3))


def draw_filled_wedges(canvas: Canvas, frame: Frame, plan: CoverPlan, dough: ColorRamp) -> None:
    filling = plan.colors.cheese or plan.colors.filling or plan.colors.base
    for u, v, angle in WEDGE_POSES:
        wedge = frame.create_child(u, v, scale=0.66, angle=angle)
        outline = wedge.map_points(interpolate_spline(WEDGE_KNOTS, tension=0.25))
        edge = resample_path(wedge.map_points([(-0.96, 0.28), (0.92, 0.28)]), count=140)
        draw_side_wall(canvas, outline, 13, dough, tone=0.05)
        height = draw_melted_layer(canvas, edge, filling, thickness=34, sag=26)
        scatter_pieces(canvas, extrude_edge(edge, -24, -8), limit_piece_sizes(plan.pieces, 24), coverage=1.4)
        top = outline - (0, height + 12)
        draw_side_wall(canvas, top, 12, dough, tone=0.05, shadow=4)
        draw_blistered_dough(create_layer(canvas, top, bevel=14, depth=0.5), dough, char=1, shadow=0)
        draw_garnish(canvas, wedge.shift_origin(0, -height).create_child(-0.1, -0.2, scale=0.4), plan.garnish)
