"""Finds the catalog entries that an ingredient's name refers to."""

import re
from dataclasses import dataclass
from itertools import pairwise

from kinspoon.covers.phrases import PhraseMatch, normalize_text
from kinspoon.covers.planning.catalog import CatalogEntry, load_catalog_index
from kinspoon.covers.recipe import CoverIngredient

# The text after one of these words qualifies the food: "tuna in olive oil".
QUALIFIER_PATTERN = re.compile(r" (?:(?<!bone )in|with|for|plus|such as|like|instead of|without) ")
# A food next to one of these words is absent: "egg free", "no salt".
ABSENT_FOOD_PATTERN = re.compile(r"\b(?:\w+ free(?! range)|no \w+)\b")
# Adjectives that select another entry, wherever the line has them: "almonds, sliced" is "sliced almond".
STATE_PATTERN = re.compile(r"\b(?:canned|boiled|poached|ground|sliced|slivered|mashed)\b")
# After another food, these nouns name its part or kind: "cod steak" is cod.
GENERIC_NOUNS = ("meat", "mince", "steak", "fish", "pepper", "nut", "seed", "berry")
# These nouns are also tags. After a food with that tag they add nothing: "angel hair pasta".
CATEGORY_NOUNS = frozenset({"pasta", "cheese"})
CANNED_UNITS = frozenset({"can", "tin"})
# By the teaspoon, these bare names mean the ground spice rather than the fresh plant.
GROUND_SPICE_NAMES = frozenset({"coriander", "red pepper"})


@dataclass(frozen=True)
class FoodMatch:
    entry: CatalogEntry
    # The normalized name or alias that matched.
    phrase: str
    flavor: CatalogEntry | None = None


def select_first_alternative(words: list[str]) -> str:
    """Reduce "A or B" to A, or to B if A is unknown. A keeps a shared noun: "cherry or grape tomato"."""
    if "or" not in words:
        return " ".join(words)
    index, separator_index = load_catalog_index(), words.index("or")
    first = " ".join(words[:separator_index])
    with_shared_noun = f"{first} {words[-1]}"
    if any(match.phrase.endswith(f" {words[-1]}") for match in index.find_matches(with_shared_noun)[-1:]):
        return with_shared_noun
    return first if index.find_matches(first) else select_first_alternative(words[separator_index + 1 :])


def ends_with_generic_noun(food_text: str, food: PhraseMatch[CatalogEntry]) -> bool:
    nouns = (*GENERIC_NOUNS, *(CATEGORY_NOUNS & food.value.tags))
    return food_text.endswith(tuple(f"{food.phrase} {noun}" for noun in nouns))


def match_name(name: str) -> list[FoodMatch]:
    """Match each food of "A and B", the first of "A or B", and the last noun of a compound."""
    index = load_catalog_index()
    food_text = QUALIFIER_PATTERN.split(ABSENT_FOOD_PATTERN.sub("", normalize_text(name)))[0]
    matches = index.find_matches(food_text)
    if not matches or not matches[-1].value.is_product:
        food_text = select_first_alternative(food_text.split())
        matches = index.find_matches(food_text)
    if not matches:
        return []
    if len(matches) > 1 and ends_with_generic_noun(food_text, matches[-2]):
        matches.pop()
    *modifiers, head = matches
    if head.value.is_product:
        flavor = modifiers[-1].value if modifiers and head.value.takes_flavor else None
        return [FoodMatch(head.value, head.phrase, flavor if flavor and is_flavoring(flavor) else None)]
    words = food_text.split()
    conjuncts = [
        match for match, following in pairwise(matches) if "and" in words[match.word_index : following.word_index]
    ]
    return [FoodMatch(match.value, match.phrase) for match in (*conjuncts, head)]


def is_flavoring(entry: CatalogEntry) -> bool:
    """Return whether entry can color a product. Meat and fish cannot: "clam juice" shows no clams."""
    return entry.tint_strength > 0 and "protein" not in entry.tags


def apply_state(food: FoodMatch, states: list[str]) -> FoodMatch:
    for state in states:
        phrase = f"{state} {food.phrase}"
        for match in load_catalog_index().find_matches(phrase):
            if match.phrase == phrase:
                return FoodMatch(match.value, food.phrase)
    return food


def match_ingredient(ingredient: CoverIngredient) -> list[FoodMatch]:
    """Match the name or, failing that, the whole line, in which a comma may have moved the food to the note."""
    states = STATE_PATTERN.findall(normalize_text(ingredient.description))
    if ingredient.unit in CANNED_UNITS:
        states.append("canned")
    if ingredient.unit == "tsp" and normalize_text(ingredient.description) in GROUND_SPICE_NAMES:
        states.append("ground")
    return [apply_state(food, states) for food in match_name(ingredient.name) or match_name(ingredient.description)]
