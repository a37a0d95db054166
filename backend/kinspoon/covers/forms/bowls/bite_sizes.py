"""Adapts pieces to the size at which they are eaten from a bowl."""

from collections.abc import Sequence

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.painting.materials import DEEP_BROWNING
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.plan import Piece

# Dice grow so that they stay readable in a thumbnail; rashers and slabs are cut down.
SIZE_FACTORS = {PieceShape.DICE: 1.25, PieceShape.CRUMBLE: 1.15, PieceShape.BACON: 0.45, PieceShape.SLAB: 0.75}


def reshape_piece(piece: Piece, shape: PieceShape, size_factor: float) -> Piece:
    return piece.model_copy(update={"shape": shape, "scale": piece.scale * size_factor})


def stain_piece(piece: Piece, sauce: ColorRamp, weight: float) -> Piece:
    color = piece.color.mix_with(sauce, weight).model_copy(update={"gloss": 0.8})
    return piece.model_copy(update={"color": color})


def sear_piece(piece: Piece) -> Piece:
    """Darken meat so that it contrasts with cheese or cream; other pieces are unchanged."""
    return stain_piece(piece, DEEP_BROWNING, weight=piece.color.luminance * 0.8) if piece.is_browned else piece


def cut_piece(piece: Piece) -> list[Piece]:
    """Strips, shreds and crumbles of meat become wider and less regular than those of vegetables."""
    if piece.is_browned and piece.shape is PieceShape.STRIP:
        seared = stain_piece(piece, DEEP_BROWNING, weight=0.45)
        return [reshape_piece(seared, PieceShape.SLAB, 0.75)]
    if piece.is_browned and piece.shape is PieceShape.CRUMBLE:
        browned = stain_piece(piece, DEEP_BROWNING, weight=0.35)
        return [reshape_piece(browned, PieceShape.CRUMBLE, 0.85), reshape_piece(browned, PieceShape.CRUMBLE, 1.3)]
    if piece.is_browned and piece.shape is PieceShape.SHRED:
        return [reshape_piece(piece, PieceShape.WEDGE, 0.75), reshape_piece(piece, PieceShape.CHUNK, 0.62)]
    return [reshape_piece(piece, piece.shape, SIZE_FACTORS.get(piece.shape, 1))]


def cut_to_bite_size(pieces: Sequence[Piece]) -> list[Piece]:
    return [bite for piece in pieces for bite in cut_piece(piece)]
