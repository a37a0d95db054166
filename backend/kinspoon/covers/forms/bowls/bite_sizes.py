"""Adapts pieces to the size at which they are eaten from a bowl."""

from collections.abc import Sequence

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.plan import Piece

# Dice grow so that they stay readable in a thumbnail; rashers and slabs are cut down.
SIZE_FACTORS = {PieceShape.DICE: 1.25, PieceShape.CRUMBLE: 1.15, PieceShape.BACON: 0.45, PieceShape.SLAB: 0.75}


def reshape_piece(piece: Piece, shape: PieceShape, size_factor: float) -> Piece:
    return piece.model_copy(update={"shape": shape, "scale": piece.scale * size_factor})


def stain_piece(piece: Piece, sauce: ColorRamp, weight: float) -> Piece:
    color = piece.color.mix_with(sauce, weight).model_copy(update={"gloss": 0.8})
    return piece.model_copy(update={"color": color})


def cut_to_bite_size(pieces: Sequence[Piece]) -> list[Piece]:
    """Resize pieces. Strips and shreds of meat become wider than those of vegetables."""
    bites = []
    for piece in pieces:
        if piece.is_browned and piece.shape is PieceShape.STRIP:
            bites.append(reshape_piece(piece, PieceShape.WEDGE, 1.05))
        elif piece.is_browned and piece.shape is PieceShape.SHRED:
            bites += [reshape_piece(piece, PieceShape.WEDGE, 0.75), reshape_piece(piece, PieceShape.CHUNK, 0.62)]
        else:
            bites.append(reshape_piece(piece, piece.shape, SIZE_FACTORS.get(piece.shape, 1)))
    return bites
