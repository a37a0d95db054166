"""The versioned part of a recipe."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from kinspoon import limits
from kinspoon.schemas.base import STORABLE, Schema

Title = Annotated[str, Field(min_length=1, max_length=limits.MAX_TITLE_LENGTH), STORABLE]
Tag = Annotated[str, Field(min_length=1, max_length=limits.MAX_TAG_LENGTH), STORABLE]
Minutes = Annotated[int, Field(ge=0, le=limits.MAX_DURATION_MINUTES)]
Quantity = Annotated[float, Field(gt=0, le=limits.MAX_QUANTITY)]
Unit = Annotated[str, Field(max_length=limits.MAX_UNIT_LENGTH), STORABLE]
IngredientName = Annotated[str, Field(min_length=1, max_length=limits.MAX_INGREDIENT_NAME_LENGTH), STORABLE]


class Ingredient(Schema):
    id: UUID
    quantity: Quantity | None
    quantity_max: Quantity | None
    unit: Unit | None
    name: IngredientName
    note: Annotated[str, Field(max_length=limits.MAX_INGREDIENT_NOTE_LENGTH), STORABLE] | None
    section: Annotated[str, Field(max_length=limits.MAX_SECTION_LENGTH), STORABLE] | None


class Step(Schema):
    id: UUID
    text: Annotated[str, Field(min_length=1, max_length=limits.MAX_STEP_LENGTH), STORABLE]
    timer_seconds: Annotated[int, Field(ge=1, le=limits.MAX_TIMER_SECONDS)] | None


class RecipeContent(Schema):
    title: Title
    base_servings: Annotated[int, Field(ge=1, le=limits.MAX_SERVINGS)]
    prep_min: Minutes | None
    cook_min: Minutes | None
    tags: Annotated[list[Tag], Field(max_length=limits.MAX_TAG_COUNT)]
    original_author: Annotated[str, Field(max_length=limits.MAX_AUTHOR_LENGTH), STORABLE] | None
    notes: Annotated[str, Field(max_length=limits.MAX_NOTES_LENGTH), STORABLE] | None
    ingredients: Annotated[list[Ingredient], Field(max_length=limits.MAX_INGREDIENT_COUNT)]
    steps: Annotated[list[Step], Field(max_length=limits.MAX_STEP_COUNT)]

    @model_validator(mode="after")
    def check_line_ids(self) -> Self:
        line_ids = [ingredient.id for ingredient in self.ingredients] + [step.id for step in self.steps]
        if len(set(line_ids)) != len(line_ids):
            raise ValueError("ingredient and step ids must be unique")
        return self
