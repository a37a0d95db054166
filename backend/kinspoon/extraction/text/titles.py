"""Location of a title that has no label."""

import re

from kinspoon.extraction.foods import ends_with_dish, ends_with_food, ends_with_word_class
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.text.classification import PART_HEADING_KINDS, ClassifiedLine, LineKind

MAX_TITLE_WORD_COUNT = 12
MAX_AMBIGUOUS_TITLE_WORD_COUNT = 6

_LEGIBLE_WORD = re.compile(r"[^\W\d_]{3}")
_LOWER_CASE_WORD = re.compile(r" (?!with|from)[a-z]{4}")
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
    if line.has_marker:
        return False
    is_title_case = not _LOWER_CASE_WORD.search(text)
    if line.kind is LineKind.MEASURED_INGREDIENT:
        return is_title_case and _is_numbered_dish_name(text)
    # "Roast chicken" and "5 Minute Fudge" start like instructions.
    names_dish = word_count <= MAX_AMBIGUOUS_TITLE_WORD_COUNT and (ends_with_dish(text) or ends_with_food(text))
    return not _STEP_WORDING.search(text) and (names_dish or (is_title_case and not text.isupper()))


def _is_numbered_dish_name(text: str) -> bool:
    """Return True for "Three Bean Salad" and False for "3 Pork Chops"."""
    amount, name = split_amount(text)
    is_dish = ends_with_dish(name) and not ends_with_word_class(name, "countable_nouns")
    return not amount.unit and " " in name and is_dish
