"""Resolves a recipe's ingredient lines to foods: a catalog entry with its amount, cut and use."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from kinspoon.covers.color_ramps import ColorRamp
from kinspoon.covers.phrases import Phrases, contains_phrase, normalize_text
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.planning.amounts import estimate_grams
from kinspoon.covers.planning.catalog import CatalogEntry, Cut, load_catalog_index
from kinspoon.covers.planning.matching import FoodMatch, match_ingredient
from kinspoon.covers.recipe import CoverRecipe
from kinspoon.covers.recipe_text import DataModel, RecipeText, load_data_file

STRUCTURAL_TAG = "structural"
MELTABLE_TAG = "meltable"
CITRUS_TAG = "citrus"
BLENDABLE_TAGS = frozenset({"vegetable", "leaf", "nut", "dried_fruit"})
# What follows describes only a small extra amount: "plus more for serving".
EXTRA_AMOUNT_PATTERN = re.compile(r" (?:plus|more|extra for|extra to|reserve) ")
SENTENCE_END_PATTERN = re.compile(r"[.;!]\s")
# Number of words before a food's name in which a step's verb applies to it: "dice the onion".
VERB_WINDOW = 2


class Section(StrEnum):
    BODY = auto()
    TOPPING = auto()


class PreparationPhrases(DataModel):
    garnish: Phrases
    serving: Phrases
    melting: Phrases
    blending: Phrases
    juicing: Phrases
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
    def depicted_entry(self) -> CatalogEntry:
        """The entry that represents the food in the picture: lemon for lemon juice."""
        return self.flavor or self.entry

    @property
    def tint_color(self) -> ColorRamp:
        return self.depicted_entry.tint_color or self.depicted_entry.color

    @property
    def color(self) -> ColorRamp:
        return self.tint_color if self.flavor else self.entry.color


@cache
def load_preparation_phrases() -> PreparationPhrases:
    return load_data_file("preparation.toml", PreparationPhrases)


def find_cut(text: str) -> Cut | None:
    cuts = load_preparation_phrases().cuts
    return next((cut for cut, phrases in cuts.items() if contains_phrase(text, phrases)), None)


def find_stated_cut(match: FoodMatch, line: str, sentences: list[str]) -> Cut | None:
    """Return the cut that line states, or else the cut that a sentence of the steps applies to the food."""
    # A word of the entry's own name is not a cut: "mashed potato" keeps its shape.
    cuts = [find_cut(" ".join(word for word in line.split() if word not in match.entry.name.split()))]
    noun = match.phrase.split()[-1]
    for words in map(str.split, sentences):
        if noun in words:
            noun_index = words.index(noun)
            cuts.append(find_cut(" ".join(words[max(0, noun_index - VERB_WINDOW) : noun_index])))
    return next(filter(None, cuts), None)


def is_mentioned_with(match: FoodMatch, phrases: Phrases, sentences: list[str]) -> bool:
    noun = match.phrase.split()[-1]
    return any(contains_phrase(sentence, [noun]) and contains_phrase(sentence, phrases) for sentence in sentences)


def detect_cut(match: FoodMatch, line: str, sentences: list[str]) -> Cut | None:
    entry, phrases = match.entry, load_preparation_phrases()
    if MELTABLE_TAG in entry.tags and is_mentioned_with(match, phrases.melting, [line, *sentences]):
        return Cut.PUREED
    if CITRUS_TAG in entry.tags and contains_phrase(line, phrases.juicing):
        return Cut.PUREED
    cut = find_stated_cut(match, line, sentences)
    if cut is None and entry.tags & BLENDABLE_TAGS and is_mentioned_with(match, phrases.blending, sentences):
        return Cut.PUREED
    is_ground_meat = Cut.BALLS in entry.cuts and (cut is Cut.GROUND or entry.shape is PieceShape.CRUMBLE)
    if is_ground_meat and any(contains_phrase(sentence, phrases.cuts[Cut.BALLS]) for sentence in sentences):
        return Cut.BALLS
    return cut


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
    # A title can state a cut too: "Pulled pork sliders".
    sentences.insert(0, text.title)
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
                cut=detect_cut(match, line, sentences),
                section=Section.BODY if line_index < topping_start else Section.TOPPING,
                is_in_title=(match.flavor or match.entry).name in title_names,
                is_garnish=contains_phrase(main_use, phrases.garnish),
                is_for_serving=contains_phrase(main_use, phrases.serving),
            )
            for match in matches_by_line[line_index]
        ]
    return foods
