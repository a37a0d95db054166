from uuid import UUID

from kinspoon.schemas.accounts import Person, Profile
from kinspoon.schemas.base import Schema
from kinspoon.schemas.cart import CartItem
from kinspoon.schemas.cookbooks import Cookbook
from kinspoon.schemas.recipes import Recipe


class LiveRecipeIds(Schema):
    """All recipes of a cookbook. The client drops the others that it holds for that cookbook."""

    cookbook_id: UUID
    recipe_ids: list[UUID]


class SyncPage(Schema):
    """profile, cookbooks, people and cart_items are complete on every page; recipes are those after the cursor."""

    cursor: str
    has_more: bool
    profile: Profile
    cookbooks: list[Cookbook]
    people: list[Person]
    cart_items: list[CartItem]
    recipes: list[Recipe]
    live_recipe_ids: list[LiveRecipeIds]
