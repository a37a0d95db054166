import numpy as np
import pytest

from kinspoon.covers.painting.canvas import Canvas
from kinspoon.covers.painting.geometry import Frame, create_arc
from kinspoon.covers.painting.layer import create_layer
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.pieces.arrangement import compute_piece_counts
from kinspoon.covers.pieces.inclusions import embed_pieces
from kinspoon.covers.pieces.registry import draw_piece
from kinspoon.covers.plan import Piece


def create_piece(shape, **fields):
    return Piece(ingredient="carrot", shape=shape, color="#F08020", **fields)


@pytest.mark.parametrize("shape", PieceShape)
def test_shape_is_drawn_around_its_frame(shape):
    canvas = Canvas(seed=0)
    draw_piece(canvas, Frame(200, 200, size=60), create_piece(shape))
    painted = np.argwhere(canvas.pixels[..., 0])
    assert np.linalg.norm(painted.mean(axis=0) - 200) < 30


def test_piece_outside_the_canvas_paints_nothing():
    canvas = Canvas(seed=0)
    draw_piece(canvas, Frame(-500, 2000, size=60), create_piece("chunk"))
    assert not canvas.pixels.any()


def test_piece_counts_follow_shares():
    major_count, minor_count = compute_piece_counts(
        [create_piece("dice", share=3), create_piece("dice")], area=60_000, scale=1
    )
    assert major_count / minor_count == pytest.approx(3, abs=0.2)


def test_smallest_share_still_gets_one_piece():
    assert (
        compute_piece_counts([create_piece("dice"), create_piece("chunk", share=0.001)], area=60_000, scale=1)[1] == 1
    )


def test_inclusions_stay_inside_their_layer():
    canvas = Canvas(seed=0)
    embed_pieces(create_layer(canvas, create_arc(100) + 200), [create_piece("chunk")], coverage=0.9)
    assert np.linalg.norm(np.argwhere(canvas.pixels[..., 0]) - 200, axis=1).max() < 103
