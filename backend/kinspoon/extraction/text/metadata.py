"""Labelled facts in recipe text: servings, times, the author and a labelled title."""

import re
from dataclasses import dataclass

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.foods import ends_with_dish, ends_with_food
from kinspoon.extraction.ingredients.quantities import QUANTITY, QUANTITY_RANGE, RANGE_SEPARATOR, parse_quantity
from kinspoon.extraction.ingredients.units import MEASURE_UNIT
from kinspoon.extraction.text.durations import DURATION, convert_to_seconds
from kinspoon.extraction.vocabulary import WORD_CLASSES
from kinspoon.limits import MAX_SERVINGS, MAX_TITLE_LENGTH

DEFAULT_TITLE = "Untitled recipe"
DEFAULT_SERVINGS = 4

_FIELD_SEPARATORS = " |•·,;_–—-"
_LABEL_SEPARATOR = r"[ :._–—=-]*+"
_FIELD_START = r"(?:^|(?<=[.!|•·,;–—-] )|\()"

_YIELD = rf"(?:about |approx\.? |approximately |around |up to )?{QUANTITY_RANGE}"
_YIELD_LABEL = (
    rf"(?:{_FIELD_START}(?:this recipe |this |it |recipe |number of |no\. of )?"
    r"(?:makes|yields?|serves|feeds|will serve|servings|portions)|\bserves|\b(?:servings|yield)(?=:))"
)
_YIELD_DESCRIPTION = r"(?: (?!prep|cook(?:ing)?\b|total|bake\b|from\b)[\w\"-]+){0,4}(?: \([^()]*\))?[.)]*"
_SERVINGS_FIELD = re.compile(
    rf"{_YIELD_LABEL}{_LABEL_SEPARATOR}{_YIELD}{_YIELD_DESCRIPTION}"
    rf"|{_FIELD_START}(?:for )?{_YIELD} (?:servings?|people|persons|portions)(?:[.)]+|$|(?= [|•·]))",
    re.IGNORECASE,
)
_YIELD_QUANTITY = re.compile(
    rf"(?<!\w)(?P<quantity>{QUANTITY})(?:{RANGE_SEPARATOR}{QUANTITY})?"
    rf"(?P<measure>[ -]?(?:{MEASURE_UNIT}|inch|\"|x ?\d))?",
    re.IGNORECASE,
)
_PEOPLE_COUNT = re.compile(rf"serves:? {_YIELD}|(?<!\w){_YIELD} (?:servings|people)", re.IGNORECASE)

# "Bake: 20 min" is a step, whereas "Bake time 20 min" and "Cook: 20 min" are fields.
_TIME_LABEL = (
    r"(?P<label>prep(?:aration)?|active|cook(?:ing)?|bak(?:e|ing)|total|chill(?:ing)?|rest(?:ing)?)"
    r"(?: time|(?<=prep)|(?<=total)|(?<!bake)(?=:))"
)
_TIME_FIELD = re.compile(
    rf"\b(?:{_TIME_LABEL}|^ready in){_LABEL_SEPARATOR}(?:about |approx\.? |less than |over )?{DURATION}\.?",
    re.IGNORECASE,
)
_UNLABELLED_COOK_TIME = re.compile(r"\b(cook|bake):? (?=\d)", re.IGNORECASE)

_PERSON_NAME = r"(?!the |an? |this |now |hand|ingredients)(?:[^\s\d]+ ?){0,5}+"
_AUTHOR_LABEL = (
    r"(?:(?:a )?recipe )?(?:from )?\b(?:the )?kitchen of\b"
    r"|^(?:(?:recipe |submitted |contributed |adapted )?(?:from|by)\b|author\b|source:)"
)
_AUTHOR_FIELD = re.compile(rf"(?:{_AUTHOR_LABEL}){_LABEL_SEPARATOR}(?P<name>{_PERSON_NAME})$", re.IGNORECASE)

_TITLE_LABEL = (
    r"(?:(?:a|my|favou?rite|family) )*recipe(?: for\b| name\b|(?=[:_])|$)"
    r"|here'?s what'?s cookin['g]?|name of (?:dish|recipe)|title:"
)
_TITLE_FIELD = re.compile(rf"(?:{_TITLE_LABEL}){_LABEL_SEPARATOR}(?P<title>.*)", re.IGNORECASE)

_PREPRINTED_LABEL = r"serves|servings|yield|makes|(?:prep|preparation|cook|cooking|total) time|oven temp\w*"
EMPTY_FIELD = re.compile(rf"\b(?:(?:{_PREPRINTED_LABEL})[ :._]*){{1,4}}$", re.IGNORECASE)


@dataclass
class RecipeMetadata:
    title: str | None = None
    yield_text: str = ""
    prep_min: int | None = None
    cook_min: int | None = None
    total_min: int | None = None
    author: str | None = None
    follows_author_label: bool = False
    """True when the previous line was "From the kitchen of" with no name."""

    def consume_fields(self, text: str) -> str:
        """Store the labelled facts in one line of text and return the rest of the line."""
        if text and self.follows_author_label:
            self.follows_author_label = False
            if _is_person_name(text) and not EMPTY_FIELD.search(text) and not _TITLE_FIELD.match(text):
                self.author = text
                return ""
        remainder = _SERVINGS_FIELD.sub(self._store_yield, text)
        if _TIME_FIELD.search(remainder):
            # Alone, "Cook 20 min" is a step. Beside another time, it is a field.
            remainder = _TIME_FIELD.sub(self._store_time, _UNLABELLED_COOK_TIME.sub(r"\1 time ", remainder))
        if (empty_field := EMPTY_FIELD.search(remainder)) and (empty_field.start() == 0 or empty_field[0].istitle()):
            remainder = remainder[: empty_field.start()].rstrip()
        remainder = _AUTHOR_FIELD.sub(self._store_author, remainder)
        if title_field := _TITLE_FIELD.fullmatch(remainder):
            self.title = self.title or title_field["title"].strip(_FIELD_SEPARATORS) or None
            return ""
        return text if remainder == text else remainder.strip(_FIELD_SEPARATORS)

    def build_draft(self) -> Draft:
        """Return a draft with these facts and no ingredients or steps."""
        servings, servings_need_review = parse_servings(self.yield_text)
        remaining_minutes = (self.total_min or 0) - (self.prep_min or 0)
        return Draft(
            title=format_title(self.title or "") or DEFAULT_TITLE,
            base_servings=servings,
            servings_need_review=servings_need_review,
            prep_min=self.prep_min or None,
            cook_min=self.cook_min or (remaining_minutes if remaining_minutes > 0 else None),
            original_author=format_title(self.author or "") or None,
        )

    def _store_yield(self, match: re.Match[str]) -> str:
        self.yield_text = f"{self.yield_text} {match[0]}".strip()
        return ""

    def _store_time(self, match: re.Match[str]) -> str:
        label = (match["label"] or "total").lower()
        minutes = round(convert_to_seconds(match) / 60)
        if label.startswith(("prep", "active")):
            self.prep_min = self.prep_min or minutes
        elif label.startswith(("cook", "bak")):
            self.cook_min = self.cook_min or minutes
        elif label == "total":
            self.total_min = self.total_min or minutes
        return ""

    def _store_author(self, match: re.Match[str]) -> str:
        if "kitchen" not in match[0].lower() and not _is_person_name(match["name"]):
            return match[0]
        self.author = self.author or match["name"] or None
        self.follows_author_label = self.author is None
        return ""


def _is_person_name(text: str) -> bool:
    return bool(re.fullmatch(_PERSON_NAME, text, re.IGNORECASE)) and not (ends_with_dish(text) or ends_with_food(text))


def parse_servings(yield_text: str) -> tuple[int, bool]:
    """Return the servings in yield_text and whether they need review: absent, out of range, a volume or "1 cake"."""
    people_count = _PEOPLE_COUNT.search(yield_text)
    match = _YIELD_QUANTITY.search(people_count[0] if people_count else yield_text)
    if not match or match["measure"] or (servings := round(parse_quantity(match["quantity"]))) < 1:
        return DEFAULT_SERVINGS, True
    is_one_item = servings == 1 and not re.search("serv|person|portion", yield_text, re.IGNORECASE)
    return min(servings, MAX_SERVINGS), servings > MAX_SERVINGS or is_one_item


def format_title(text: str) -> str:
    """Trim text to MAX_TITLE_LENGTH, and convert it to title case if it is all in one case."""
    text = text.strip(f"{_FIELD_SEPARATORS}.:*~=")
    if text.isupper() or text.islower():
        words = text.lower().split()
        text = " ".join(
            word
            if index and word in WORD_CLASSES["title_minor_words"]
            else re.sub(r"(?<![\w'])\w", lambda letter: letter[0].upper(), word)
            for index, word in enumerate(words)
        )
    return text[:MAX_TITLE_LENGTH].rstrip()
