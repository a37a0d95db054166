from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinspoon import limits
from kinspoon.schemas.base import RequestBody, Schema
from kinspoon.schemas.content import IngredientName, Title, Unit

MAX_SCALED_QUANTITY = limits.MAX_QUANTITY * limits.MAX_SERVINGS

CartQuantity = Annotated[float, Field(ge=-MAX_SCALED_QUANTITY, le=MAX_SCALED_QUANTITY)]
PackageSize = Annotated[str, Field(max_length=limits.MAX_INGREDIENT_NOTE_LENGTH)]
Category = Annotated[str, Field(min_length=1, max_length=limits.MAX_TAG_LENGTH)]


class CartItem(Schema):
    id: UUID
    name: IngredientName
    quantity: CartQuantity | None
    unit: Unit | None
    package_size: PackageSize | None
    category: Category
    checked: bool
    manual: bool
    is_adjustment: bool
    source_recipe_id: UUID | None
    source_recipe_title: Title | None


class CartItemUpdate(Schema):
    """An omitted field is unchanged. Null clears quantity, unit and package_size, and is ignored elsewhere."""

    id: UUID
    name: IngredientName | None = None
    quantity: CartQuantity | None = None
    unit: Unit | None = None
    package_size: PackageSize | None = None
    category: Category | None = None
    checked: bool | None = None


class CartChanges(RequestBody):
    """Applied in one transaction, in the order created, updated, deleted_ids."""

    created: Annotated[list[CartItem], Field(max_length=limits.MAX_CART_ITEM_COUNT)]
    updated: Annotated[list[CartItemUpdate], Field(max_length=limits.MAX_CART_ITEM_COUNT)]
    deleted_ids: Annotated[list[UUID], Field(max_length=limits.MAX_CART_ITEM_COUNT)]
