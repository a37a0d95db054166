"""Location of a title that has no label."""

import re

from kinspoon.extraction.foods import ends_with_dish, ends_with_food, ends_with_word_class
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.text.classification import PART_HEADING_KINDS, ClassifiedLine, LineKind

MAX_TITLE_WORD_COUNT = 12
MAX_AMBIGUOUS_TITLE_WORD_COUNT = 6

_LEGIBLE_WORD = re.compile(r"[^\W\d_]{3}")
_STEP_WORDING = re.compile(r" \d|:$|\b(?:the|together|well|until|oven|into)\b", re.IGNORECASE)
_WRAPPED_TITLE_JOINT = re.compile(r"(?:\b(?:with|and|in)|&)\n|\n(?:with|and|&) ", re.IGNORECASE)


def split_title(lines: list[ClassifiedLine]) -> tuple[str | None, list[ClassifiedLine]]:
    """Return the first title-like line before the recipe's body, and the other lines."""
    for index, line in enumerate(lines):
        if _is_title(line):
            title = "\n".join(part.source.text for part in lines[index : index + 2])
            if _WRAPPED_TITLE_JOINT.search(title) and lines[index + 1].kind is LineKind.PHRASE:
                return title.replace("\n", " "), lines[:index] + lines[index + 2 :]
            return line.source.text, lines[:index] + lines[index + 1 :]
        if line.kind in (*PART_HEADING_KINDS, LineKind.MEASURED_INGREDIENT, LineKind.INSTRUCTION):
            break
    return None, lines


def _is_title(line: ClassifiedLine) -> bool:
    text = line.source.text
    word_count = len(text.split())
    if not _LEGIBLE_WORD.search(text) or word_count > MAX_TITLE_WORD_COUNT or text.lower().startswith("for the "):
        return False
    if line.kind in (LineKind.PHRASE, LineKind.SECTION_HEADING):
        return True
    if line.has_marker or word_count > MAX_AMBIGUOUS_TITLE_WORD_COUNT:
        return False
    if line.kind is LineKind.INSTRUCTION:
        # "Roast Chicken", "Drop Cookies", "5 Minute Fudge"
        return not _STEP_WORDING.search(text) and (ends_with_dish(text) or ends_with_food(text))
    # "Three Bean Salad", "7 Layer Dip"
    amount, remainder = split_amount(text)
    return (
        not amount.unit
        and len(remainder.split()) > 1
        and ends_with_dish(remainder)
        and (text.istitle() or text.isupper())
        and not ends_with_word_class(remainder, "countable_nouns")
    )
