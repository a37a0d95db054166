"""The versioned part of a recipe."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kinspoon import limits
from kinspoon.schemas.base import Schema

Title = Annotated[str, Field(min_length=1, max_length=limits.MAX_TITLE_LENGTH)]
Tag = Annotated[str, Field(min_length=1, max_length=limits.MAX_TAG_LENGTH)]
Minutes = Annotated[int, Field(ge=0, le=limits.MAX_DURATION_MINUTES)]
Quantity = Annotated[float, Field(gt=0, le=limits.MAX_QUANTITY)]
Unit = Annotated[str, Field(max_length=limits.MAX_UNIT_LENGTH)]
IngredientName = Annotated[str, Field(min_length=1, max_length=limits.MAX_INGREDIENT_NAME_LENGTH)]


class Ingredient(Schema):
    id: UUID
    quantity: Quantity | None
    quantity_max: Quantity | None
    unit: Unit | None
    name: IngredientName
    note: Annotated[str, Field(max_length=limits.MAX_INGREDIENT_NOTE_LENGTH)] | None
    section: Annotated[str, Field(max_length=limits.MAX_SECTION_LENGTH)] | None


class Step(Schema):
    id: UUID
    text: Annotated[str, Field(min_length=1, max_length=limits.MAX_STEP_LENGTH)]
    timer_seconds: Annotated[int, Field(ge=1, le=limits.MAX_TIMER_SECONDS)] | None


class RecipeContent(Schema):
    title: Title
    base_servings: Annotated[int, Field(ge=1, le=limits.MAX_SERVINGS)]
    prep_min: Minutes | None
    cook_min: Minutes | None
    tags: Annotated[list[Tag], Field(max_length=limits.MAX_TAG_COUNT)]
    original_author: Annotated[str, Field(max_length=limits.MAX_AUTHOR_LENGTH)] | None
    notes: Annotated[str, Field(max_length=limits.MAX_NOTES_LENGTH)] | None
    ingredients: Annotated[list[Ingredient], Field(max_length=limits.MAX_INGREDIENT_COUNT)]
    steps: Annotated[list[Step], Field(max_length=limits.MAX_STEP_COUNT)]


def check_line_ids(content: RecipeContent) -> RecipeContent:
    line_ids = [ingredient.id for ingredient in content.ingredients] + [step.id for step in content.steps]
    if len(set(line_ids)) != len(line_ids):
        raise ValueError("ingredient and step ids must be unique")
    return content


SubmittedContent = Annotated[RecipeContent, AfterValidator(check_line_ids)]
