"""Location of ingredients inside sentences and run-on lists."""

import re

from kinspoon.extraction.foods import contains_food, ends_with_food, ends_with_word_class, starts_with_food
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.ingredients.names import PREPARATION
from kinspoon.extraction.ingredients.parser import PART_OF_FOOD
from kinspoon.extraction.ingredients.quantities import QUANTITY
from kinspoon.extraction.ingredients.units import UNIT_GROUPS
from kinspoon.extraction.text.durations import TIME_UNIT
from kinspoon.extraction.text.steps import is_instruction
from kinspoon.extraction.vocabulary import build_word_pattern

Span = tuple[int, int]

MAX_MENTION_LENGTH = 160
MAX_NAME_WORD_COUNT = 6
MAX_UNKNOWN_NAME_WORD_COUNT = 3

_KITCHEN_MEASURES = ("tsp", "tbsp", "cup")
_WORD_START = re.compile(r"(?<![^\s(:])[^\s(]")
_NAME_WORD = re.compile(r" ?[^\W\d][\w'-]*")
_STOP_WORD = build_word_pattern("connectives", "name_terminators", "instruction_verbs", "instruction_openers")
_NAME_TERMINATOR = re.compile(
    rf" ?(?:{_STOP_WORD}(?!-| purpose)"
    rf"|{QUANTITY}|{TIME_UNIT}|salt and pepper)",
    re.IGNORECASE,
)
_VAGUE_AMOUNT = re.compile(r"(?:a (?:little )?(?:bit|touch) of|a little|a few|some) ", re.IGNORECASE)
_PART_OF_FOOD = re.compile(rf"{PART_OF_FOOD}|(?:the )?(?:yolk|white)s? of ", re.IGNORECASE)
_SEASONING = re.compile(r"salt (?:and|&) (?:black )?pepper(?: to taste)?|(?:salt|pepper|sugar) to taste", re.IGNORECASE)
_TRAILING_NOTE = re.compile(
    rf",? (?!cut){PREPARATION}(?: and {PREPARATION})?(?: fine)?(?=[,.;]|$| (?:and|in|then|an?) | {QUANTITY})"
    r"|,? (?:to taste|to serve|for garnish)| \([^()]*\)",
    re.IGNORECASE,
)
# An amount after one of these words is a portion of an earlier ingredient or a result, not a new ingredient.
_BACK_REFERENCE = re.compile(
    r"\b(?:the|remaining|other|reserve|reserved|reserving|into|makes?|each|every|size of|by) $", re.IGNORECASE
)
_LIST_SEPARATOR = re.compile(r"\([^()]*\)|(?P<separator>[,;] (?:and |& )?| and | & | )", re.IGNORECASE)
_CONNECTIVE = re.compile(build_word_pattern("connectives"), re.IGNORECASE)
_NOTE_START = re.compile(
    rf"(?:{PREPARATION}|about|approx\w*|roughly|or|plus|such|like|preferably|from|with|for|to|in|if)\b", re.IGNORECASE
)


def find_mentions(text: str) -> list[Span]:
    """Return the span of each ingredient that text introduces: "Beat in [2 eggs] and [a pinch of salt]"."""
    spans: list[Span] = []
    for word in _WORD_START.finditer(text):
        start_index = word.start()
        if spans and start_index < spans[-1][1]:
            continue
        if length := _measure_mention(text[start_index : start_index + MAX_MENTION_LENGTH].rstrip()):
            spans.append((start_index, start_index + length))
    return [span for span in spans if not _BACK_REFERENCE.search(text, max(0, span[0] - MAX_MENTION_LENGTH), span[0])]


def find_unmeasured_foods(text: str) -> list[Span]:
    """Return the span of each food name outside the spans of find_mentions: "Fry the [red onions] in [oil]"."""
    mention_spans = find_mentions(text)
    spans: list[Span] = []
    for word in _WORD_START.finditer(text):
        if any(start <= word.start() < end for start, end in (*mention_spans, *spans[-1:])):
            continue
        name = _find_name(text[word.start() : word.start() + MAX_MENTION_LENGTH], allow_unknown=False)
        if starts_with_food(name):
            spans.append((word.start(), word.start() + len(name)))
    return spans


def _measure_mention(text: str) -> int:
    """Return the length of the ingredient that starts text, or 0."""
    if seasoning := _SEASONING.match(text):
        return seasoning.end()
    if (part := _PART_OF_FOOD.match(text)) and (length := _measure_mention(text[part.end() :])):
        return part.end() + length
    amount, remainder = split_amount(text)
    if amount.quantity is None:
        if not (vague_amount := _VAGUE_AMOUNT.match(text)):
            return 0
        remainder = split_amount(f"1 {text[vague_amount.end() :]}")[1]
        if _SEASONING.match(remainder):
            return 0
    remainder = re.sub(r"^(?:\([^()]*\) )?(?:of )?", "", remainder, flags=re.IGNORECASE)
    name = _find_name(remainder, allow_unknown=amount.unit in UNIT_GROUPS["measures"])
    is_article = amount.quantity == 1 and not amount.unit and text[0] in "aA"
    if not name or (is_article and not ends_with_word_class(name, "countable_nouns")):
        return 0
    end_index = len(text) - len(remainder) + len(name)
    note = _TRAILING_NOTE.match(text, end_index)
    return note.end() if note else end_index


def _find_name(text: str, *, allow_unknown: bool) -> str:
    """Return the longest prefix of text that ends with a food and holds no terminator, as in "ripe bananas"."""
    prefixes: list[str] = []
    end_index = 0
    while len(prefixes) < MAX_NAME_WORD_COUNT and (word := _NAME_WORD.match(text, end_index)):
        if _NAME_TERMINATOR.match(text, end_index):
            break
        end_index = word.end()
        prefixes.append(text[:end_index])
    if any(ends_with_word_class(prefix, "equipment") for prefix in prefixes):
        return ""
    names = [prefix for prefix in prefixes if ends_with_food(prefix)]
    if not names and allow_unknown:
        names = prefixes[:MAX_UNKNOWN_NAME_WORD_COUNT]
    return names[-1] if names else ""


def split_ingredient_list(sentence: str) -> tuple[list[Span], int]:
    """Split "One cup sugar, two eggs, salt; beat well" into its items.

    Return the span of each item and the index where an instruction starts, which is len(sentence) if none does.
    """
    spans: list[Span] = []
    start_index = 0
    for match in _LIST_SEPARATOR.finditer(sentence):
        item = sentence[start_index : match.start()]
        if len(item) > MAX_MENTION_LENGTH:
            break
        following_text = sentence[match.end() : match.end() + MAX_MENTION_LENGTH].rstrip()
        if not match["separator"] or _NOTE_START.match(following_text):
            continue
        if match[0][0] in ",;" and is_instruction(following_text) and (spans or match[0][0] == ";"):
            return [*spans, (start_index, match.start())], match.end()
        if _starts_item(item, match[0], following_text, is_in_list=bool(spans)):
            spans.append((start_index, match.start()))
            start_index = match.end()
    return [*spans, (start_index, len(sentence))], len(sentence)


def _starts_item(previous_item: str, separator: str, text: str, *, is_in_list: bool) -> bool:
    has_punctuation = separator[0] in ",;"
    are_measures = all(map(_is_measured_item, (previous_item, text)))
    if not are_measures and not _measure_mention(text):
        clause = re.split("[,;]", text)[0]
        are_bare_foods = ends_with_food(previous_item) and ends_with_food(clause) and not find_mentions(previous_item)
        return has_punctuation and (are_bare_foods or (is_in_list and contains_food(clause)))
    if not split_amount(previous_item)[1] or _CONNECTIVE.fullmatch(previous_item.rpartition(" ")[2]):
        return False
    if has_punctuation or are_measures:
        return True
    return contains_food(previous_item) and bool(re.match(rf"{QUANTITY}|an? ", text, re.IGNORECASE))


def _is_measured_item(text: str) -> bool:
    """Return whether text is a spoon or cup measure of something, even of a word that is no known food."""
    amount, remainder = split_amount(text)
    return amount.unit in _KITCHEN_MEASURES and remainder[:1].isalpha() and not _NOTE_START.match(remainder)
