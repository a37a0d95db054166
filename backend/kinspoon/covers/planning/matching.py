"""Finds the catalog entries that an ingredient's name refers to."""

import re
from dataclasses import dataclass

from kinspoon.covers.phrases import normalize_text
from kinspoon.covers.planning.catalog import CatalogEntry, load_catalog_index
from kinspoon.covers.recipe import CoverIngredient

# The text after one of these words qualifies the food: "tuna in olive oil".
QUALIFIER_PATTERN = re.compile(r" (?:(?<!bone )in|with|for|plus|such as|like|instead of|without) ")
# A food next to one of these words is absent: "egg free", "no salt".
ABSENT_FOOD_PATTERN = re.compile(r"\b(?:\w+ free(?! range)|no \w+)\b")
# Adjectives that select another entry, wherever the line has them: "tomatoes, canned" is "canned tomato".
STATE_PATTERN = re.compile(r"\b(?:canned|dried|boiled|fried|poached|ground|fresh|sliced|slivered|mashed)\b")
CANNED_UNITS = frozenset({"can", "tin"})


@dataclass(frozen=True)
class FoodMatch:
    entry: CatalogEntry
    # The normalized name or alias that matched.
    phrase: str
    flavor: CatalogEntry | None = None


def match_name(name: str) -> list[FoodMatch]:
    """Match each food of "A and B", the first of "A or B", and the last noun of a compound."""
    index = load_catalog_index()
    food_text = QUALIFIER_PATTERN.split(ABSENT_FOOD_PATTERN.sub("", normalize_text(name)))[0]
    foods: list[FoodMatch] = []
    matches = index.find_matches(food_text)
    if matches and matches[-1].value.is_product:
        *modifiers, product = matches
        flavor = modifiers[-1].value if modifiers and product.value.takes_flavor else None
        foods.append(FoodMatch(product.value, product.phrase, flavor if flavor and flavor.tint_strength else None))
        return foods
    words = food_text.split()
    for match, following in zip(matches, [*matches[1:], None], strict=False):
        gap = words[match.word_index : following.word_index] if following else []
        if following is None or "and" in gap or "or" in gap:
            foods.append(FoodMatch(match.value, match.phrase))
        if "or" in gap:
            break
    return foods


def apply_state(food: FoodMatch, states: list[str]) -> FoodMatch:
    for state in states:
        phrase = f"{state} {food.phrase}"
        for match in load_catalog_index().find_matches(phrase):
            if match.phrase == phrase:
                return FoodMatch(match.value, food.phrase)
    return food


def match_ingredient(ingredient: CoverIngredient) -> list[FoodMatch]:
    states = STATE_PATTERN.findall(normalize_text(f"{ingredient.name} {ingredient.note or ''}"))
    if ingredient.unit in CANNED_UNITS:
        states.append("canned")
    return [apply_state(food, states) for food in match_name(ingredient.name)]
