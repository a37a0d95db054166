"""Resolves a recipe's ingredient lines to foods: a catalog entry with its amount, cut and use."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.phrases import contains_phrase, normalize_text
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.planning.amounts import estimate_grams
from kinspoon.covers.planning.catalog import CatalogEntry, Cut, load_catalog_index
from kinspoon.covers.planning.cuts import detect_cut, load_preparation_phrases, parse_method
from kinspoon.covers.planning.matching import FoodMatch, match_ingredient
from kinspoon.covers.recipe import CoverRecipe
from kinspoon.covers.recipe_text import RecipeText

STRUCTURAL_TAG = "structural"
# What follows describes only a small extra amount: "plus more for serving".
EXTRA_AMOUNT_PATTERN = re.compile(r" (?:plus|more|extra for|extra to|reserve) ")


class Section(StrEnum):
    BODY = auto()
    TOPPING = auto()


@dataclass(frozen=True)
class Food:
    entry: CatalogEntry
    flavor: CatalogEntry | None
    grams: float
    cut: Cut | None
    section: Section
    is_in_title: bool
    is_garnish: bool
    is_for_serving: bool

    @property
    def is_dissolved(self) -> bool:
        return self.cut is Cut.PUREED or (self.entry.shape is None and self.cut not in self.entry.cuts)

    @property
    def depicted_entry(self) -> CatalogEntry:
        """The entry that represents the food in the picture: lemon for lemon juice."""
        return self.flavor or self.entry

    @property
    def shape(self) -> PieceShape | None:
        entry = self.depicted_entry
        return entry.cuts.get(self.cut, entry.shape) if self.cut else entry.shape

    @property
    def tint_color(self) -> ColorRamp:
        return self.depicted_entry.tint_color or self.depicted_entry.color

    @property
    def color(self) -> ColorRamp:
        return self.tint_color if self.flavor else self.entry.color


def find_topping_start(matches_by_line: list[list[FoodMatch]], text: RecipeText) -> int:
    """Return the index of the first line after the last flour or leavening, if the recipe has a topping."""
    structural_indexes = [
        line_index
        for line_index, matches in enumerate(matches_by_line)
        if any(STRUCTURAL_TAG in match.entry.tags for match in matches)
    ]
    if structural_indexes and contains_phrase(text.full_text, load_preparation_phrases().topping_section):
        return structural_indexes[-1] + 1
    return len(matches_by_line)


def resolve_foods(recipe: CoverRecipe, text: RecipeText) -> list[Food]:
    """Return the foods of recipe in line order. Lines that match no catalog entry are omitted."""
    phrases = load_preparation_phrases()
    method = parse_method(recipe)
    title_names = {match.value.name for match in load_catalog_index().find_matches(text.title)}
    matches_by_line = [match_ingredient(ingredient) for ingredient in recipe.ingredients]
    topping_start = find_topping_start(matches_by_line, text)
    foods: list[Food] = []
    for line_index, ingredient in enumerate(recipe.ingredients):
        line = normalize_text(ingredient.description)
        main_use = EXTRA_AMOUNT_PATTERN.split(line)[0]
        foods += [
            Food(
                entry=match.entry,
                flavor=match.flavor,
                grams=estimate_grams(ingredient, match.entry),
                cut=detect_cut(match, line, method),
                section=Section.BODY if line_index < topping_start else Section.TOPPING,
                is_in_title=(match.flavor or match.entry).name in title_names,
                is_garnish=contains_phrase(main_use, phrases.garnish),
                is_for_serving=contains_phrase(main_use, phrases.serving),
            )
            for match in matches_by_line[line_index]
        ]
    return foods
