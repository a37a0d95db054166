"""A recipe as normalized text, and the conditions that data files test against it."""

import tomllib
from dataclasses import dataclass
from functools import cache
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, TypeAdapter

from kinspoon.covers.dish_forms import DATA_DIRECTORY
from kinspoon.covers.phrases import PhraseIndex, Phrases, contains_phrase, normalize_text
from kinspoon.covers.recipe import CoverRecipe

Data = TypeVar("Data")

# normalize_text never emits this separator, so no phrase can match across two lines.
LINE_SEPARATOR = " | "


class DataModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


def load_data_file(relative_path: str, data_type: type[Data]) -> Data:
    """Parse the TOML file at relative_path in the data directory and validate it as data_type."""
    content = (DATA_DIRECTORY / relative_path).read_text(encoding="utf-8")
    return TypeAdapter(data_type).validate_python(tomllib.loads(content))


@dataclass(frozen=True)
class RecipeText:
    title: str
    ingredients: str
    steps: str
    is_sweet: bool

    @property
    def full_text(self) -> str:
        return LINE_SEPARATOR.join((self.title, self.ingredients, self.steps))


class Condition(DataModel):
    """Holds when each given phrase list has a match in its field and no `not_` list has one."""

    title: Phrases = ()
    ingredients: Phrases = ()
    steps: Phrases = ()
    text: Phrases = ()
    not_title: Phrases = ()
    not_text: Phrases = ()
    is_sweet: bool | None = None

    def matches_recipe(self, recipe: RecipeText) -> bool:
        required = (
            (self.title, recipe.title),
            (self.ingredients, recipe.ingredients),
            (self.steps, recipe.steps),
            (self.text, recipe.full_text),
        )
        return (
            self.is_sweet in (None, recipe.is_sweet)
            and all(contains_phrase(text, phrases) for phrases, text in required if phrases)
            and not contains_phrase(recipe.title, self.not_title)
            and not contains_phrase(recipe.full_text, self.not_text)
        )


class TasteMarkers(DataModel):
    weight: int
    phrases: Phrases


@cache
def load_taste_index() -> PhraseIndex[int]:
    groups = load_data_file("dishes/taste.toml", dict[str, TasteMarkers])
    return PhraseIndex((phrase, group.weight) for group in groups.values() for phrase in group.phrases)


def build_recipe_text(recipe: CoverRecipe) -> RecipeText:
    title = normalize_text(recipe.title)
    ingredients = LINE_SEPARATOR.join(normalize_text(line.description) for line in recipe.ingredients)
    steps = LINE_SEPARATOR.join(normalize_text(step) for step in recipe.steps)
    taste_matches = load_taste_index().find_matches(title + LINE_SEPARATOR + ingredients)
    sweetness = sum({match.phrase: match.value for match in taste_matches}.values())
    return RecipeText(title, ingredients, steps, is_sweet=sweetness > 0)
