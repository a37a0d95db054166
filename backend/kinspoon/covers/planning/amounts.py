"""Weight estimates, which rank ingredients and weight their tints."""

from kinspoon.covers.planning.catalog import CatalogEntry
from kinspoon.covers.recipe import CoverIngredient

CUPS_PER_UNIT = {
    "tsp": 1 / 48,
    "tbsp": 1 / 16,
    "fl oz": 1 / 8,
    "cup": 1.0,
    "pint": 2.0,
    "quart": 4.0,
    "gallon": 16.0,
    "ml": 1 / 240,
    "l": 1000 / 240,
    "handful": 0.5,
    "bunch": 2.0,
}
GRAMS_PER_UNIT = {
    "g": 1.0,
    "kg": 1000.0,
    "oz": 28.0,
    "lb": 454.0,
    "can": 400.0,
    "tin": 400.0,
    "jar": 350.0,
    "package": 250.0,
    "bag": 300.0,
    "box": 300.0,
    "slice": 25.0,
    "sprig": 2.0,
    "leaf": 5.0,
    "pinch": 0.5,
    "dash": 0.5,
    "drop": 0.2,
}
MAX_UNMEASURED_GRAMS = 60.0
MIN_GRAMS = 0.1
MAX_GRAMS = 10_000.0


def convert_to_grams(ingredient: CoverIngredient, entry: CatalogEntry) -> float:
    unit = ingredient.unit or ""
    if not ingredient.quantity and not unit:
        return min(entry.item_grams, MAX_UNMEASURED_GRAMS)
    quantity = ingredient.quantity or 1.0
    if unit in CUPS_PER_UNIT:
        return quantity * CUPS_PER_UNIT[unit] * entry.cup_grams
    return quantity * GRAMS_PER_UNIT.get(unit, entry.item_grams)


def estimate_grams(ingredient: CoverIngredient, entry: CatalogEntry) -> float:
    return min(max(convert_to_grams(ingredient, entry), MIN_GRAMS), MAX_GRAMS)
