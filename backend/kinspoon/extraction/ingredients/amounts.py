"""The grammar of the amount that starts an ingredient line."""

import re
from dataclasses import dataclass, field

from kinspoon.extraction.ingredients.quantities import (
    FRACTION,
    QUANTITY,
    QUANTITY_RANGE,
    RANGE_SEPARATOR,
    is_ambiguous_quantity,
    parse_quantity,
)
from kinspoon.extraction.ingredients.units import CONTAINER_UNIT, MEASURE_UNIT, SMALL_AMOUNT_UNIT, UNIT, parse_unit
from kinspoon.extraction.vocabulary import build_word_pattern

_APPROXIMATION = r"(?:about|approx\.?|approximately|around|roughly|up to|(?:an? )?(?:scant|generous|heaping|heaped))"
_MODIFIER = rf"{build_word_pattern('unit_modifiers')}\.?"
_NOT_A_COUNT = (
    r"""[ -]?(?:%|°|"|''|in\.|x ?\d+[ -]?in|(?:percent|inch|inches|cm|mm|degrees?|spice|grain|st|nd|rd|th)\b)"""
    r"|(?<=\d{3})(?<!\.\d{3}) ?[cf]\b"
)
_PARENTHETICAL = r"\([^()]*\)"
_LENGTH = rf'{QUANTITY}[ -]?(?:inch|in\.|cm|")'
SIZE = rf"{QUANTITY_RANGE}[ -]{{0,2}}{MEASURE_UNIT}"

# "14 oz can tomatoes", "Large pinch of salt", "Can of corn": the count is an implied 1.
_IMPLIED_COUNT = (
    rf"(?={SIZE} (?:{_PARENTHETICAL} )?{CONTAINER_UNIT}(?<!s) "
    rf"|(?:{_MODIFIER} )?(?:{SMALL_AMOUNT_UNIT}(?<!s) |{UNIT}(?<!s) of ))"
)
_COUNT = (
    rf"(?P<quantity>{QUANTITY}|an?(?= (?!few|little|bit|lot|touch|small amount)))"
    rf"(?:{RANGE_SEPARATOR}(?P<quantity_max>{QUANTITY}))?+(?!{_NOT_A_COUNT})"
    r"(?:(?: of)?(?: an?)?(?= ))?"  # a third [of a] cup
)
_AMOUNT = re.compile(
    rf"(?:(?P<approximation>{_APPROXIMATION}) |~ ?)?"
    rf"(?:{_IMPLIED_COUNT}|{_COUNT})(?: ?[x×](?=[ \d]))?[ -]{{0,3}}"
    rf"(?:(?P<size>{_PARENTHETICAL}|{SIZE}|{_LENGTH}(?= {UNIT})) ?)?"  # 2 [14-ounce] cans
    rf"(?:(?P<equivalent>{_PARENTHETICAL}) )?"  # 2 14-ounce [(400 g)] cans
    rf"(?:(?:(?P<modifier>{_MODIFIER}) )?(?P<unit>{UNIT})"
    rf"(?: and (?P<fraction>{FRACTION})(?! {UNIT}))?"  # a cup [and a half]
    rf"(?:{RANGE_SEPARATOR}(?P<repeated_unit_max>{QUANTITY}) ?(?P=unit)s?(?!\w))?)?",  # 1 cup [to 2 cups]
    re.IGNORECASE,
)
_SECOND_AMOUNT = re.compile(
    rf"\s*(?:/ ?(?P<equivalent>{QUANTITY_RANGE} ?{UNIT}(?: {SIZE})?)"
    rf"|(?P<conjunction>(?:plus|minus|less|and|or|\+) ?)?(?P<addition>{SIZE}))",
    re.IGNORECASE,
)


@dataclass
class Amount:
    quantity: float | None = None
    quantity_max: float | None = None
    unit: str | None = None
    notes: list[str] = field(default_factory=list)
    """Words of the amount that the other fields cannot hold: "14 oz", "heaping", "plus 2 tbsp"."""
    is_ambiguous: bool = False


def split_amount(text: str) -> tuple[Amount, str]:
    """Return the amount that starts text and the remaining text. Without an amount, quantity is None."""
    match = _AMOUNT.match(text)
    if not match or not (match["quantity"] or match["unit"]):
        return Amount(), text
    amount = _convert_match(match)
    end_index = match.end()
    while amount.unit and (second_amount := _SECOND_AMOUNT.match(text, end_index)):
        amount.notes.append(_describe_second_amount(second_amount, first_unit_text=match["unit"]))
        end_index = second_amount.end()
    return amount, text[end_index:].strip()


def _convert_match(match: re.Match[str]) -> Amount:
    quantity = parse_quantity(match["quantity"] or "a")
    if match["fraction"]:
        quantity += parse_quantity(match["fraction"])
    maximum_text = match["quantity_max"] or match["repeated_unit_max"]
    quantity_max = parse_quantity(maximum_text) if maximum_text else quantity
    notes = [match[name].strip("()") for name in ("size", "equivalent") if match[name]]
    notes += [re.sub("^an? ", "", match[name].lower()) for name in ("approximation", "modifier") if match[name]]
    return Amount(
        quantity=quantity or None,
        quantity_max=quantity_max if 0 < quantity < quantity_max else None,
        unit=parse_unit(match["unit"]) if match["unit"] else None,
        notes=notes,
        is_ambiguous=not quantity
        or quantity_max < quantity
        or is_ambiguous_quantity(maximum_text or match["quantity"] or ""),
    )


def _describe_second_amount(match: re.Match[str], first_unit_text: str) -> str:
    """After a measure, a second amount with no conjunction is an addition: "1 lb 2 oz"."""
    if match["equivalent"]:
        return match["equivalent"]
    if not match["conjunction"] and re.fullmatch(r"(?:lb|pound)s?\.?", first_unit_text, re.IGNORECASE):
        return f"plus {match['addition']}"
    return match[0].strip()
