"""Resolves a recipe's ingredient lines to foods: a catalog entry with its amount, cut and use."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.phrases import Phrases, contains_phrase, normalize_text
from kinspoon.covers.planning.amounts import estimate_grams
from kinspoon.covers.planning.catalog import CatalogEntry, Cut, load_catalog_index
from kinspoon.covers.planning.matching import FoodMatch, match_ingredient
from kinspoon.covers.recipe import CoverRecipe
from kinspoon.covers.recipe_text import DataModel, RecipeText, load_data_file

STRUCTURAL_TAG = "structural"
MELTABLE_TAG = "meltable"
SENTENCE_END_PATTERN = re.compile(r"[.;!]\s")
# Number of words before a food's name in which a step's verb applies to it: "dice the red onion".
VERB_WINDOW = 3


class Section(StrEnum):
    BODY = auto()
    TOPPING = auto()


class PreparationPhrases(DataModel):
    garnish: Phrases
    serving: Phrases
    melting: Phrases
    topping_section: Phrases
    cuts: dict[Cut, Phrases]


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
        return self.entry.shape is None or self.cut is Cut.PUREED

    @property
    def tint_color(self) -> ColorRamp:
        source = self.flavor or self.entry
        return source.tint_color or source.color

    @property
    def color(self) -> ColorRamp:
        return self.tint_color if self.flavor else self.entry.color


@cache
def load_preparation_phrases() -> PreparationPhrases:
    return load_data_file("preparation.toml", PreparationPhrases)


def find_cut(text: str) -> Cut | None:
    cuts = load_preparation_phrases().cuts
    return next((cut for cut, phrases in cuts.items() if contains_phrase(text, phrases)), None)


def detect_cut(match: FoodMatch, line: str, sentences: list[str]) -> Cut | None:
    """Return the cut that line states, or else the cut that a sentence of the steps applies to the food."""
    noun = match.phrase.split()[0 if MELTABLE_TAG in match.entry.tags else -1]
    mentions = [sentence for sentence in sentences if contains_phrase(sentence, [noun])]
    melting_phrases = load_preparation_phrases().melting
    if MELTABLE_TAG in match.entry.tags and any(contains_phrase(text, melting_phrases) for text in (line, *mentions)):
        return Cut.PUREED
    # A word of the entry's own name is not a cut: "mashed potato" keeps its shape.
    cuts = [find_cut(" ".join(word for word in line.split() if word not in match.entry.name.split()))]
    for words in map(str.split, mentions):
        noun_index = words.index(noun)
        cuts.append(find_cut(" ".join(words[max(0, noun_index - VERB_WINDOW) : noun_index])))
    return next(filter(None, cuts), None)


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
    sentences = [normalize_text(sentence) for step in recipe.steps for sentence in SENTENCE_END_PATTERN.split(step)]
    title_names = {match.value.name for match in load_catalog_index().find_matches(text.title)}
    matches_by_line = [match_ingredient(ingredient) for ingredient in recipe.ingredients]
    topping_start = find_topping_start(matches_by_line, text)
    foods: list[Food] = []
    for line_index, ingredient in enumerate(recipe.ingredients):
        line = normalize_text(f"{ingredient.name} {ingredient.note or ''}")
        foods += [
            Food(
                entry=match.entry,
                flavor=match.flavor,
                grams=estimate_grams(ingredient, match.entry),
                cut=detect_cut(match, line, sentences),
                section=Section.BODY if line_index < topping_start else Section.TOPPING,
                is_in_title=(match.flavor or match.entry).name in title_names,
                is_garnish=contains_phrase(line, phrases.garnish),
                is_for_serving=contains_phrase(line, phrases.serving),
            )
            for match in matches_by_line[line_index]
        ]
    return foods
