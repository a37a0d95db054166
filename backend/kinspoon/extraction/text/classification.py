"""Classification of one line of recipe text, without regard to its neighbors."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto

from kinspoon.extraction.foods import contains_food, ends_with_word_class
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.ingredients.parser import BULLET, move_amount_to_start
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.durations import TIME_UNIT
from kinspoon.extraction.text.steps import STEP_NUMBER, is_instruction
from kinspoon.extraction.vocabulary import build_word_pattern

MAX_PHRASE_WORD_COUNT = 11
MAX_HEADING_WORD_COUNT = 6
MIN_SENTENCE_WORD_COUNT = 5
MIN_OVEN_TEMPERATURE = 150


class LineKind(Enum):
    BLANK = auto()
    INGREDIENTS_HEADING = auto()
    STEPS_HEADING = auto()
    NOTES_HEADING = auto()
    IGNORED_HEADING = auto()
    SECTION_HEADING = auto()
    MEASURED_INGREDIENT = auto()
    INSTRUCTION = auto()
    PHRASE = auto()
    """A few words with no amount and no imperative: a title, or an ingredient such as "Salt to taste"."""
    PROSE = auto()
    """A sentence that does not start like an instruction."""


@dataclass(frozen=True)
class ClassifiedLine:
    source: SourceLine
    kind: LineKind
    has_marker: bool = False
    """True when the line had a bullet or a number, which source.text no longer holds."""


_HEADING_CLASSES = {
    LineKind.INGREDIENTS_HEADING: "ingredient_headings",
    LineKind.STEPS_HEADING: "step_headings",
    LineKind.NOTES_HEADING: "note_headings",
    LineKind.IGNORED_HEADING: "ignored_headings",
}
PART_HEADING_KINDS = frozenset(_HEADING_CLASSES)
_PART_HEADINGS = {
    kind: re.compile(
        rf"(?:the |recipe )?{build_word_pattern(name)}(?: ?\([^()]*\))?"
        r"(?:[ .:…–—-]*|(?::| [-–—]|(?<=tip) \d) ?(?P<content>.+))",
        re.IGNORECASE,
    )
    for kind, name in _HEADING_CLASSES.items()
}
_MARKDOWN_HEADING = re.compile(r"#{1,6} (?P<text>.+)|\*\*(?P<bold_text>[^*]+)\*\*:?")
_KEYCAP = "\ufe0f\u20e3"
_DECORATION = re.compile(
    r"[\u2600-\u27bf\ufe0f\u200d\U0001f300-\U0001faff]|(?<!\S)#[a-z]\w+|\((?:over|cont'd|continued)\)", re.IGNORECASE
)
_SECTION_NAME = re.compile(
    rf"(?:for|to make) (?:the )?[^\d.]+|to (?:serve|finish|garnish|decorate)"
    rf"|(?:the )?{build_word_pattern('components')}[ .-]*",
    re.IGNORECASE,
)
_BARE_STEP_NUMBER = re.compile(r"\d{1,2}(?: [-–—])? (?=[A-Z]\S* [a-z\d])")
_NON_FOOD_REMAINDER = re.compile(rf"(?:more )?{TIME_UNIT}|(?:days?|times|deg|f)\b", re.IGNORECASE)
_OVEN_SETTING = re.compile(r"(?:oven[ :-]*)?\d{3} ?(?:°|deg|f\b|$)|(?:slow|moderate|hot|quick) oven", re.IGNORECASE)
_UNMEASURED_INGREDIENT_END = re.compile(r"\b(?:to taste|as needed|optional|for \w+)\W*$", re.IGNORECASE)


def classify_line(line: SourceLine) -> list[ClassifiedLine]:
    """Return line without its marker and with its kind. "Method: Mix well." yields a heading and an instruction."""
    markdown_heading = _MARKDOWN_HEADING.fullmatch(line.text)
    text = (markdown_heading["text"] or markdown_heading["bold_text"]) if markdown_heading else line.text
    text, has_marker = _remove_marker(text)
    for kind, pattern in _PART_HEADINGS.items():
        if heading := pattern.fullmatch(text):
            content, has_marker = _remove_marker(heading["content"] or "")
            content_line = ClassifiedLine(replace(line, text=content), classify_text(content), has_marker)
            return [ClassifiedLine(replace(line, text=""), kind), content_line]
    kind = classify_text(text)
    if markdown_heading and (kind is LineKind.PHRASE or markdown_heading["text"]):
        kind = LineKind.SECTION_HEADING
    return [ClassifiedLine(replace(line, text=text), kind, has_marker)]


def remove_decoration(text: str) -> str:
    """Remove emoji, hashtags, "(over)" and Markdown bold. Bold around a whole line stays, since it marks a heading."""
    text = _DECORATION.sub(" ", text.replace(_KEYCAP, ". "))
    return text if _MARKDOWN_HEADING.fullmatch(text.strip()) and ": " not in text else text.replace("**", "")


def _remove_marker(text: str) -> tuple[str, bool]:
    """Return text without its bullet or step number, and whether it had one."""
    content = BULLET.sub("", text)
    if number := STEP_NUMBER.match(content):
        # In "1. cup sugar" the number is the quantity.
        is_quantity = (
            split_amount(f"1 {content[number.end() :]}")[0].unit
            and not split_amount(content[number.end() :])[0].quantity
        )
        if is_quantity and not is_instruction(content[number.end() :]):
            return f"{number[0].strip('(.): ')} {content[number.end() :]}", content != text
        content = content[number.end() :]
    elif (
        (number := _BARE_STEP_NUMBER.match(content))
        and is_instruction(content[number.end() :])
        and not split_amount(content)[0].unit
    ):
        content = content[number.end() :]
    return content, content != text


def classify_text(text: str) -> LineKind:
    if not any(map(str.isalnum, text)):
        return LineKind.BLANK
    if _OVEN_SETTING.match(text):
        return LineKind.INSTRUCTION
    word_count = len(text.split())
    if word_count <= MAX_HEADING_WORD_COUNT and _SECTION_NAME.fullmatch(text):
        return LineKind.SECTION_HEADING
    if is_instruction(text) and not split_amount(text)[1].startswith("of "):
        return LineKind.INSTRUCTION
    amount, remainder = split_amount(move_amount_to_start(text))
    if amount.quantity and not amount.unit and _is_cooking_setting(amount.quantity, remainder):
        return LineKind.INSTRUCTION
    if amount.unit or (amount.quantity and (not text[0].isalpha() or contains_food(" ".join(remainder.split()[:3])))):
        return LineKind.MEASURED_INGREDIENT
    if text.endswith(":") and word_count <= MAX_HEADING_WORD_COUNT:
        return LineKind.SECTION_HEADING
    is_sentence = (
        text.endswith((".", "!", "?"))
        and word_count >= MIN_SENTENCE_WORD_COUNT
        and not _UNMEASURED_INGREDIENT_END.search(text)
    )
    return LineKind.PROSE if is_sentence or word_count > MAX_PHRASE_WORD_COUNT else LineKind.PHRASE


def _is_cooking_setting(quantity: float, remainder: str) -> bool:
    """Return whether a number with no unit is a time, a temperature or a pan size."""
    is_temperature = quantity >= MIN_OVEN_TEMPERATURE and not contains_food(remainder)
    is_equipment = ends_with_word_class(remainder, "equipment") and not contains_food(remainder)
    return is_temperature or is_equipment or bool(_NON_FOOD_REMAINDER.match(remainder))
