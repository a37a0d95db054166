"""The draw function and the natural size of each piece shape."""

import tomllib
from collections.abc import Callable
from dataclasses import replace
from functools import cache
from math import ceil, pi, sin, sqrt
from typing import Literal

from pydantic import Field, TypeAdapter

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame
from kinspoon.covers.painting.layer import Layer
from kinspoon.covers.painting.sampling import sample_spaced_disc
from kinspoon.covers.painting.toppings import draw_coating, draw_sear
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces import berries, cuts, herbs, pantry, pasta, produce, proteins, slices, vegetables
from kinspoon.covers.pieces.particles import draw_particles, is_particle, load_particle_styles
from kinspoon.covers.plan import FrozenModel, Piece

DRAW_FUNCTIONS: dict[PieceShape, Callable[[Canvas, Frame, Piece], Layer]] = {
    PieceShape.CUBE: cuts.draw_cube,
    PieceShape.DICE: cuts.draw_cube,
    PieceShape.CHUNK: cuts.draw_chunk,
    PieceShape.SLICE: slices.draw_slice,
    PieceShape.STRIP: cuts.draw_strip,
    PieceShape.STICK: cuts.draw_stick,
    PieceShape.WEDGE: cuts.draw_wedge,
    PieceShape.RING: cuts.draw_ring,
    PieceShape.HALF: cuts.draw_half,
    PieceShape.BALL: cuts.draw_ball,
    PieceShape.SLAB: cuts.draw_slab,
    PieceShape.TRIANGLE: cuts.draw_triangle,
    PieceShape.DOLLOP: cuts.draw_dollop,
    PieceShape.LEAF: herbs.draw_leaf,
    PieceShape.RUFFLED_LEAF: herbs.draw_ruffled_leaf,
    PieceShape.LEAF_CLUSTER: herbs.draw_leaf_cluster,
    PieceShape.LOBED_LEAF: herbs.draw_lobed_leaf,
    PieceShape.SPRIG: herbs.draw_sprig,
    PieceShape.FROND: herbs.draw_frond,
    PieceShape.CINNAMON_STICK: herbs.draw_cinnamon_stick,
    PieceShape.STAR_ANISE: herbs.draw_star_anise,
    PieceShape.FLORET: vegetables.draw_floret,
    PieceShape.SPEAR: vegetables.draw_spear,
    PieceShape.POD: vegetables.draw_pod,
    PieceShape.MUSHROOM_SLICE: slices.draw_mushroom_slice,
    PieceShape.TOMATO_SLICE: slices.draw_tomato_slice,
    PieceShape.CUCUMBER_SLICE: slices.draw_cucumber_slice,
    PieceShape.BANANA_SLICE: slices.draw_banana_slice,
    PieceShape.PINEAPPLE_RING: slices.draw_pineapple_ring,
    PieceShape.CITRUS_WHEEL: slices.draw_citrus_wheel,
    PieceShape.CITRUS_WEDGE: slices.draw_citrus_wedge,
    PieceShape.STRAWBERRY: berries.draw_strawberry,
    PieceShape.STRAWBERRY_HALF: berries.draw_strawberry_half,
    PieceShape.BLUEBERRY: berries.draw_blueberry,
    PieceShape.RASPBERRY: berries.draw_raspberry,
    PieceShape.CHERRY: berries.draw_cherry,
    PieceShape.OLIVE: berries.draw_olive,
    PieceShape.WALNUT: pantry.draw_walnut,
    PieceShape.ALMOND: pantry.draw_almond,
    PieceShape.CASHEW: pantry.draw_cashew,
    PieceShape.MARSHMALLOW: pantry.draw_marshmallow,
    PieceShape.POPCORN: pantry.draw_popcorn,
    PieceShape.PRETZEL: pantry.draw_pretzel,
    PieceShape.SHRIMP: proteins.draw_shrimp,
    PieceShape.SCALLOP: proteins.draw_scallop,
    PieceShape.MUSSEL: proteins.draw_mussel,
    PieceShape.CLAM: proteins.draw_clam,
    PieceShape.BACON: proteins.draw_bacon,
    PieceShape.SAUSAGE_SLICE: slices.draw_sausage_slice,
    PieceShape.WHOLE_EGG: proteins.draw_whole_egg,
    PieceShape.EGG_HALF: proteins.draw_egg_half,
    PieceShape.BREAD_SLICE: pantry.draw_bread_slice,
    PieceShape.CRACKER: pantry.draw_cracker,
    PieceShape.TUBE: pasta.draw_tube,
    PieceShape.ELBOW: pasta.draw_elbow,
    PieceShape.SHELL: pasta.draw_shell,
    PieceShape.SPIRAL: pasta.draw_spiral,
    PieceShape.BOW_TIE: pasta.draw_bow_tie,
    PieceShape.GNOCCHI: pasta.draw_gnocchi,
    PieceShape.TORTELLINI: pasta.draw_tortellini,
    PieceShape.RAVIOLI: pasta.draw_ravioli,
    PieceShape.NOODLE: pasta.draw_noodle,
    PieceShape.WHOLE_BANANA: produce.draw_whole_banana,
    PieceShape.WHOLE_GINGER: produce.draw_whole_ginger,
    PieceShape.WHOLE_MUSHROOM: produce.draw_whole_mushroom,
    PieceShape.CORN_COB: vegetables.draw_corn_cob,
    PieceShape.STALK: vegetables.draw_stalk,
    PieceShape.AVOCADO_HALF: slices.draw_avocado_half,
    PieceShape.COCONUT_HALF: slices.draw_coconut_half,
    PieceShape.CHEESE_WEDGE: pantry.draw_cheese_wedge,
    PieceShape.CHOCOLATE_BAR: pantry.draw_chocolate_bar,
    **dict.fromkeys(produce.load_produce_styles(), produce.draw_whole_produce),
}
MAX_UPRIGHT_TILT = 0.4
PILE_COVERAGE = 1.3
MAX_PILE_PARTICLE_COUNT = 300


class PieceMetrics(FrozenModel):
    radius: float = Field(gt=0)
    fill: float = Field(gt=0, le=1)
    pose: Literal["flat", "tumbled", "upright"]


@cache
def load_piece_metrics() -> dict[PieceShape, PieceMetrics]:
    tables = tomllib.loads((DATA_DIRECTORY / "piece_metrics.toml").read_text(encoding="utf-8"))
    return TypeAdapter(dict[PieceShape, PieceMetrics]).validate_python(tables)


def get_piece_radius(piece: Piece) -> float:
    """Return the natural half-length of piece in pixels."""
    if is_particle(piece):
        style = load_particle_styles()[piece.shape]
        return style.radius * style.aspect * piece.scale
    return load_piece_metrics()[piece.shape].radius * piece.scale


def compute_piece_area(piece: Piece) -> float:
    """Return the number of pixels that piece covers at its natural size."""
    fill = (
        1 / load_particle_styles()[piece.shape].aspect if is_particle(piece) else load_piece_metrics()[piece.shape].fill
    )
    return pi * get_piece_radius(piece) ** 2 * fill


def draw_piece(canvas: Canvas, frame: Frame, piece: Piece, sauce: ColorRamp | None = None) -> None:
    """Draw piece with half-length frame.size, optionally coated in sauce. A particle shape gives a pile that size."""
    if is_particle(piece):
        count = ceil(PILE_COVERAGE * pi * frame.size**2 * frame.y_scale / compute_piece_area(piece))
        centers = frame.map_points(sample_spaced_disc(canvas.rng, min(count, MAX_PILE_PARTICLE_COUNT)) * 0.85)
        draw_particles(canvas, centers, piece, sauce=sauce)
        return
    layer = DRAW_FUNCTIONS[piece.shape](canvas, apply_pose(frame, piece), piece)
    if piece.is_browned:
        draw_sear(layer)
    if sauce:
        draw_coating(layer, sauce)


def apply_pose(frame: Frame, piece: Piece) -> Frame:
    match load_piece_metrics()[piece.shape].pose:
        case "flat":
            # Less foreshortening than the surface keeps a flat piece recognizable.
            return replace(frame, y_scale=sqrt(frame.y_scale))
        case "tumbled":
            return frame.reset_y_scale()
        case "upright":
            return Frame(frame.x, frame.y, frame.size, sin(frame.angle) * MAX_UPRIGHT_TILT)
