"""The contract between planning and drawing.

Drawing functions take ColorRamp and Piece values, never names, and dish forms construct neither. The plan is therefore
a form's only source of food, and a cover cannot show food that the planner did not find in the recipe.
"""

from hashlib import sha256
from typing import Self

from pydantic import BaseModel, ConfigDict, Field, model_validator

from kinspoon.covers.color_ramps import ColorRampField
from kinspoon.covers.dish_forms import get_dish_form
from kinspoon.covers.piece_shapes import PieceShape


class FrozenModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Piece(FrozenModel):
    """One visible ingredient in one cut."""

    ingredient: str
    shape: PieceShape
    color: ColorRampField
    skin_color: ColorRampField | None = None
    # Weight relative to the other pieces of the same tuple; the weights need not sum to 1.
    share: float = Field(default=1.0, gt=0)
    # Multiplier of the shape's natural size, such as 0.6 for a lentil and 1.4 for a chickpea drawn as PEA.
    scale: float = Field(default=1.0, gt=0)
    is_browned: bool = False


class DishColors(FrozenModel):
    """The color of each part of the dish. A part that the recipe lacks is None and is not drawn."""

    # The body that defines the form: dough, cake crumb, pasta, rice, broth, meat or the drink itself.
    base: ColorRampField
    # Pastry shell, crumb base, breading, bun or tortilla.
    crust: ColorRampField | None = None
    # Gravy, dressing, pasta sauce, syrup or a dip.
    sauce: ColorRampField | None = None
    # Pie filling, jam, a swirl, stuffing, or the cream between layers.
    filling: ColorRampField | None = None
    # A thick spread or piped coat.
    frosting: ColorRampField | None = None
    # A thin poured coat: icing, ganache or a sticky savory glaze.
    glaze: ColorRampField | None = None
    # Melted or sliced cheese.
    cheese: ColorRampField | None = None
    # Streusel, crumble or breadcrumb topping.
    crumb: ColorRampField | None = None
    # Whipped cream, meringue, sour cream, foam or a scoop of ice cream.
    cream: ColorRampField | None = None
    # Powdered sugar, cocoa, cinnamon sugar or paprika on the surface.
    dusting: ColorRampField | None = None


class CoverPlan(FrozenModel):
    """Everything that a cover shows of a recipe."""

    dish_form: str
    variant: str
    colors: DishColors
    # Mixed into the dish or making it up, largest share first.
    pieces: tuple[Piece, ...] = ()
    # Placed on top of the finished dish.
    garnish: tuple[Piece, ...] = ()
    # Served on the same vessel, next to the dish.
    sides: tuple[Piece, ...] = ()
    # Set on the table beside the vessel, most characteristic first.
    whole_ingredients: tuple[Piece, ...] = ()
    # Number of cake layers, if the recipe states it.
    layer_count: int | None = Field(default=None, ge=1, le=8)

    @model_validator(mode="after")
    def validate_variant(self) -> Self:
        if self.variant not in get_dish_form(self.dish_form).variants:
            raise ValueError(f"variant {self.variant!r} is not defined for dish_form {self.dish_form!r}")
        return self

    @property
    def visible_ingredients(self) -> list[str]:
        """The distinct names of the ingredients that the cover may show as pieces."""
        pieces = (*self.pieces, *self.garnish, *self.sides, *self.whole_ingredients)
        return list(dict.fromkeys(piece.ingredient for piece in pieces))

    def create_body_piece(self, shape: PieceShape, scale: float = 1.0) -> Piece:
        """Return the dish's own body cut as shape, for a form that is a heap of it, such as gnocchi."""
        return Piece(ingredient=self.dish_form, shape=shape, color=self.colors.base, scale=scale)

    def compute_fingerprint(self) -> str:
        """Return a SHA-256 hex digest that changes exactly when the plan does."""
        return sha256(self.model_dump_json().encode()).hexdigest()
