"""Repair of the small marks that both engines misread: check marks, step numbers, separators and periods."""

import re

from kinspoon.extraction.foods import starts_with_food
from kinspoon.extraction.image.recognition import FRACTION_GLYPHS
from kinspoon.extraction.text.steps import is_instruction

_NUMBER = rf"[\d{FRACTION_GLYPHS}]+"
_MARK_BEFORE_QUANTITY = re.compile(
    rf"^{_NUMBER} (?=\d[{FRACTION_GLYPHS}]? (?:c|cups?|t|tsp|tbsp?|teaspoons?|tablespoons?|eggs?)\b)", re.IGNORECASE
)
_STEP_MARKER = re.compile(r"[\d©®@] (?P<sentence>.*\b(?:the|an?|oven|into|in|until)\b.*)")
_SEPARATOR_BEFORE_FIELD = re.compile(r" [I1l] (?=[A-Z]{4,}:)")
_COMMA_BEFORE_CAPITAL = re.compile(r", (?=[A-Z][a-z])")


def remove_margin_mark(text: str) -> str:
    """Remove a check mark or a penciled note that was read as a second quantity: "¼ 1 c. milk"."""
    return _MARK_BEFORE_QUANTITY.sub("", text)


def repair_punctuation(text: str) -> str:
    step = _STEP_MARKER.fullmatch(text)
    if step and _is_step(step["sentence"]):
        # A circled number, or one whose period was lost, would otherwise be a quantity. The parser discards its value.
        text = f"1. {step['sentence']}"
    text = _SEPARATOR_BEFORE_FIELD.sub(" | ", text)
    return _COMMA_BEFORE_CAPITAL.sub(lambda comma: ". " if is_instruction(text[comma.end() :]) else ", ", text)


def _is_step(sentence: str) -> bool:
    """A verb directly before a food may be a unit: "slice bread", "drop vanilla"."""
    could_be_unit = sentence[0].islower() and starts_with_food(re.sub(r"^\S+ (?:of )?", "", sentence))
    return sentence.startswith("To ") or (is_instruction(sentence) and not could_be_unit)
