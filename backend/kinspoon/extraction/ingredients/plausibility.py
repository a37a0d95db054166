"""Detection of amounts that are probably misread, misheard or mistyped."""

import re

from kinspoon.extraction.draft import DraftIngredient
from kinspoon.extraction.foods import ends_with_word_class
from kinspoon.extraction.ingredients.units import MEASURE_UNIT

MAX_COUNT = 60
MAX_OTHER_UNIT_QUANTITY = 24
_MAX_QUANTITIES = {
    "tsp": 8,
    "tbsp": 16,
    "cup": 12,
    "pint": 8,
    "quart": 10,
    "gallon": 5,
    "lb": 20,
    "oz": 80,
    "fl oz": 80,
    "g": 5000,
    "kg": 10,
    "ml": 5000,
    "cl": 200,
    "l": 10,
    "can": 6,
    "package": 6,
    "stick": 8,
}
_MAX_SEASONING_QUANTITIES = {"tsp": 6, "tbsp": 3, "cup": 0, "pint": 0, "quart": 0, "lb": 0, "kg": 0, "l": 0}
_FRACTIONAL_UNITS = {"tsp", "tbsp", "cup"}
# "1/2", "1/3" and "1/4" with the slash lost.
_SLASHLESS_FRACTIONS = {12, 13, 14}
_AMOUNT_REMNANT = re.compile(
    rf"[^\w\"']|\d++(?![%-])|(?:\S{{1,3}} )?(?!pound cake){MEASURE_UNIT} |[^\Wa] ", re.IGNORECASE
)


def is_implausible(ingredient: DraftIngredient) -> bool:
    """Return whether the amount is too large for its unit or food, lacks a unit, or is partly left in the name."""
    if _AMOUNT_REMNANT.match(ingredient.name):
        return True
    quantity = ingredient.quantity_max or ingredient.quantity
    if quantity is None:
        return False
    if ingredient.unit is None:
        return quantity > MAX_COUNT or any(
            ends_with_word_class(ingredient.name, name) for name in ("mass_nouns", "seasonings")
        )
    if ingredient.unit in _FRACTIONAL_UNITS and quantity in _SLASHLESS_FRACTIONS:
        return True
    if ingredient.unit in _MAX_SEASONING_QUANTITIES and ends_with_word_class(ingredient.name, "seasonings"):
        return quantity > _MAX_SEASONING_QUANTITIES[ingredient.unit]
    return quantity > _MAX_QUANTITIES.get(ingredient.unit, MAX_OTHER_UNIT_QUANTITY)
