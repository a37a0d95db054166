"""Parsing of one ingredient line."""

import re

from kinspoon.extraction.draft import DraftIngredient
from kinspoon.extraction.ingredients.amounts import SIZE, Amount, split_amount
from kinspoon.extraction.ingredients.names import split_name
from kinspoon.extraction.ingredients.quantities import QUANTITY, QUANTITY_RANGE, parse_quantity
from kinspoon.extraction.ingredients.units import MEASURE_UNIT, UNIT, UNIT_GROUPS, parse_unit
from kinspoon.extraction.normalization import normalize_line

MAX_LINE_LENGTH = 500

BULLET = re.compile(r"^(?:[-–—*•·▪▫◦●○■□▢☐✓✔►>+_] ?)+")
_OPTIONAL_PREFIX = re.compile(
    r"(?P<comment>optional|to serve|for serving|(?:for )?garnish)[:,] (?P<ingredient>.+)", re.IGNORECASE
)
PART_OF_FOOD = r"(?:the )?(?P<comment>(?:(?:finely|freshly|grated|juice|zest|rind|peel) (?:and |& )?)+)(?:of|from) "
_PART_OF_FOOD = re.compile(rf"{PART_OF_FOOD}(?P<ingredient>(?:{QUANTITY}|an?\b).+)", re.IGNORECASE)
_PART_OF_EGG = re.compile(rf"^(?:the )?(yolks?|whites?) of ({QUANTITY}|an) eggs?", re.IGNORECASE)
_TRAILING_AMOUNT = re.compile(
    rf"(?P<name>[^\d(),]+?)"
    rf"(?:(?:[:,=(]| [-–—x×(]|\.{{2,}}) ?(?P<separated>{QUANTITY_RANGE}(?: ?{UNIT})?)\)?| (?P<measured>{SIZE}))",
    re.IGNORECASE,
)
_PACKAGE_SIZE = re.compile(
    rf"(?P<quantity>{QUANTITY})[ -]{{0,2}}(?P<unit>{MEASURE_UNIT})(?: each| size)?", re.IGNORECASE
)
_GARLIC_CLOVES = re.compile(r"(?P<size>.*?) ?(?P<name>garlic) cloves?", re.IGNORECASE)


def parse_ingredient(line: str) -> DraftIngredient:
    """Split line into quantity, unit, name and note. needs_review is set when the amount has two readings."""
    text = BULLET.sub("", normalize_line(line))
    if len(text) > MAX_LINE_LENGTH:
        return DraftIngredient(name=text, needs_review=True)
    # In an all-capitals line, "T" can stand for either "T" or "t".
    has_ambiguous_unit = text.isupper() and bool(re.search(r"(?<![A-Z'])T\.? ", text))
    if text.isupper():
        text = re.sub(r"(?<![a-z'])t(?=\.? )", "T", text.lower())
    amount, remainder = split_amount(move_amount_to_start(text))
    is_packaged = amount.unit in UNIT_GROUPS["containers"]
    name, notes = split_name(remainder, is_packaged=is_packaged)
    if not name:
        return _build_unnamed_ingredient(text, amount, notes)
    if amount.quantity and not amount.unit and (garlic := _GARLIC_CLOVES.fullmatch(name)):
        amount.unit, name, notes = "clove", garlic["name"], [garlic["size"], *notes]
    return DraftIngredient(
        quantity=amount.quantity,
        quantity_max=amount.quantity_max,
        unit=amount.unit,
        name=name,
        note=_join_notes([*amount.notes, *notes], is_packaged=is_packaged),
        needs_review=amount.is_ambiguous or has_ambiguous_unit,
    )


def move_amount_to_start(text: str) -> str:
    """Rewrite "Juice of 1 lemon", "Yolks of 3 eggs" and "Flour: 2 cups" so that each starts with its amount."""
    if match := _OPTIONAL_PREFIX.fullmatch(text) or _PART_OF_FOOD.fullmatch(text):
        return f"{match['ingredient']}, {match['comment'].lower()}"
    text = _PART_OF_EGG.sub(lambda part: f"{part[2]} egg {part[1].lower()}", text)
    if split_amount(text)[0].quantity is None and (match := _TRAILING_AMOUNT.fullmatch(text)):
        return f"{match['separated'] or match['measured']} {match['name']}"
    return text


def _build_unnamed_ingredient(text: str, amount: Amount, notes: list[str]) -> DraftIngredient:
    """Handle a line with nothing after its unit. In "6 whole cloves" the unit is the food."""
    if amount.unit != "clove":
        return DraftIngredient(name=text, needs_review=amount.quantity is not None)
    name = " ".join([*amount.notes, "clove" if amount.quantity == 1 else "cloves"])
    note = _join_notes(notes, is_packaged=False)
    return DraftIngredient(quantity=amount.quantity, quantity_max=amount.quantity_max, name=name, note=note)


def _join_notes(notes: list[str], *, is_packaged: bool) -> str | None:
    """Join notes with commas. A package size goes first, in the form "14 oz", because the cart merges on it."""
    size = next(filter(None, map(_PACKAGE_SIZE.fullmatch, notes)), None) if is_packaged else None
    if size:
        size_text = f"{parse_quantity(size['quantity']):g} {parse_unit(size['unit'])}"
        notes = [size_text, *(note for note in notes if note != size[0])]
    return ", ".join(filter(None, notes)) or None
