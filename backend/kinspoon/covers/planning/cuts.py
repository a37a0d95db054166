"""Reads how each food is cut, melted or blended from its ingredient line and the steps."""

import re
from dataclasses import dataclass
from functools import cache

from kinspoon.covers.phrases import Phrases, contains_phrase, normalize_text
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.planning.catalog import Cut
from kinspoon.covers.planning.matching import FoodMatch
from kinspoon.covers.recipe import CoverRecipe
from kinspoon.covers.recipe_text import LINE_SEPARATOR, DataModel, load_data_file

MELTABLE_TAG = "meltable"
EGG_TAG = "egg"
CITRUS_TAG = "citrus"
BLENDABLE_TAGS = frozenset({"vegetable", "aromatic", "leaf", "nut", "dried_fruit"})
SENTENCE_END_PATTERN = re.compile(r"[.;!]\s")
# Number of words before a food's name in which a step's verb applies to it: "dice the onion".
VERB_WINDOW = 2


class PreparationPhrases(DataModel):
    garnish: Phrases
    serving: Phrases
    melting: Phrases
    blending: Phrases
    smooth_blending: Phrases
    partial_blending: Phrases
    juicing: Phrases
    drying: Phrases
    topping_section: Phrases
    egg_methods: dict[Cut, Phrases]
    cuts: dict[Cut, Phrases]


@dataclass(frozen=True)
class Method:
    """A recipe's steps as normalized text."""

    sentences: list[str]
    blending_passages: list[str]


@cache
def load_preparation_phrases() -> PreparationPhrases:
    return load_data_file("preparation.toml", PreparationPhrases)


def find_blending_passage(sentences: list[str]) -> str | None:
    """Return the sentences of one step from the first that blends to the last, unless they leave pieces."""
    phrases = load_preparation_phrases()
    indexes = [index for index, sentence in enumerate(sentences) if contains_phrase(sentence, phrases.blending)]
    if not indexes:
        return None
    passage = LINE_SEPARATOR.join(sentences[indexes[0] : indexes[-1] + 1])
    return None if contains_phrase(passage, phrases.partial_blending) else passage


def parse_method(recipe: CoverRecipe) -> Method:
    steps = [[normalize_text(sentence) for sentence in SENTENCE_END_PATTERN.split(step)] for step in recipe.steps]
    # A title can state a cut too: "Pulled pork sliders".
    sentences = [normalize_text(recipe.title), *(sentence for step in steps for sentence in step)]
    return Method(sentences, list(filter(None, map(find_blending_passage, steps))))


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


def find_egg_method(sentences: list[str]) -> Cut | None:
    text, methods = LINE_SEPARATOR.join(sentences), load_preparation_phrases().egg_methods
    return next((cut for cut, phrases in methods.items() if contains_phrase(text, phrases)), None)


def is_blended(match: FoodMatch, stated_cut: Cut | None, method: Method) -> bool:
    """Return whether the food is pureed. One with a stated_cut keeps it unless the mixture is blended until smooth."""
    phrases = load_preparation_phrases()
    cues = phrases.smooth_blending if stated_cut else phrases.blending
    return bool(match.entry.tags & BLENDABLE_TAGS) and is_mentioned_with(match, cues, method.blending_passages)


def detect_cut(match: FoodMatch, line: str, method: Method) -> Cut | None:
    entry, phrases, sentences = match.entry, load_preparation_phrases(), method.sentences
    if EGG_TAG in entry.tags:
        return find_egg_method(sentences)
    if MELTABLE_TAG in entry.tags and is_mentioned_with(match, phrases.melting, [line, *sentences]):
        return Cut.PUREED
    if CITRUS_TAG in entry.tags and contains_phrase(line, phrases.juicing):
        return Cut.PUREED
    if Cut.DRIED in entry.cuts and contains_phrase(line, phrases.drying) and not contains_phrase(line, ["fresh"]):
        return Cut.DRIED
    cut = find_stated_cut(match, line, sentences)
    if is_blended(match, cut, method) and not contains_phrase(line, (*phrases.garnish, *phrases.serving)):
        return Cut.PUREED
    is_ground_meat = Cut.BALLS in entry.cuts and (cut is Cut.GROUND or entry.shape is PieceShape.CRUMBLE)
    if is_ground_meat and any(contains_phrase(sentence, phrases.cuts[Cut.BALLS]) for sentence in sentences):
        return Cut.BALLS
    return cut
