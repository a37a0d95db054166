"""Labelled facts in recipe text: servings, times, the author and a labelled title."""

import re
from dataclasses import dataclass

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.ingredients.quantities import QUANTITY, RANGE_SEPARATOR, parse_quantity
from kinspoon.extraction.ingredients.units import MEASURE_UNIT
from kinspoon.extraction.text.durations import DURATION, convert_to_seconds
from kinspoon.extraction.vocabulary import WORD_CLASSES
from kinspoon.limits import MAX_SERVINGS, MAX_TITLE_LENGTH

DEFAULT_TITLE = "Untitled recipe"
DEFAULT_SERVINGS = 4

_LABEL_SEPARATOR = r"[ :._–—=-]*+"
_FIELD_START = r"(?:^|(?<=[.!|•·,;] )|(?<=[-–—] )|\()"
_YIELD = rf"(?:about |approx\.? |approximately |around |up to )?{QUANTITY}(?:{RANGE_SEPARATOR}{QUANTITY})?"
_SERVINGS_FIELD = re.compile(
    rf"(?:{_FIELD_START}(?:(?:this recipe|this|it|recipe) )?(?:makes|yields?|serves|feeds|will serve)|\(?\b(?:serves|(?:(?:number|no\.) of )?servings|portions))"
    rf"{_LABEL_SEPARATOR}{_YIELD}(?: (?!prep|cook(?:ing)?\b|total|bake\b)[\w\"-]+){{0,4}}(?: \([^()]*\))?[.)]*"
    rf"|{_FIELD_START}(?:for )?{_YIELD} (?:servings?|people|persons|portions)(?:[.)]+|$|(?= [|•·]))",
    re.IGNORECASE,
)
_YIELD_QUANTITY = re.compile(
    rf"(?<!\w)(?P<quantity>{QUANTITY})(?:{RANGE_SEPARATOR}{QUANTITY})?(?P<measure>[ -]?(?:{MEASURE_UNIT}|inch|\"|x ?\d))?",
    re.IGNORECASE,
)
_PEOPLE_COUNT = re.compile(rf"serves:? {_YIELD}|(?<!\w){_YIELD} (?:servings|people)", re.IGNORECASE)
_TIME_FIELD = re.compile(
    r"\b(?:(?P<label>prep(?:aration)?|active|cook(?:ing)?|bak(?:e|ing)|total|chill(?:ing)?|rest(?:ing)?)(?: time|(?<=prep)|(?<=total)|(?<!bake)(?=:))|^ready in)"
    rf"{_LABEL_SEPARATOR}(?:about |approx\.? |less than |over )?{DURATION}\.?",
    re.IGNORECASE,
)
_UNLABELLED_COOK_TIME = re.compile(r"\b(cook|bake):? (?=\d)", re.IGNORECASE)
_AUTHOR_FIELD = re.compile(
    rf"(?:(?:a )?recipe )?(?:from )?\b(?:the )?kitchen of\b{_LABEL_SEPARATOR}(?P<kitchen_owner>.{{0,60}})$"
    rf"|^(?:(?:recipe |submitted |contributed |adapted )?(?:from|by)\b|author\b|source:){_LABEL_SEPARATOR}(?P<name>(?!the |an? |this |now |hand)(?:[^\s\d]+ ?){{0,4}}+)$",
    re.IGNORECASE,
)
_TITLE_FIELD = re.compile(
    rf"(?:(?:(?:a|my|favou?rite|family) )*recipe(?: for\b| name\b|(?=[:_])|$)|here'?s what'?s cook(?:in'?g?)|name of (?:dish|recipe)|title:){_LABEL_SEPARATOR}(?P<title>.*)",
    re.IGNORECASE,
)
_EMPTY_FIELD = re.compile(
    r"(?:(?:serves|servings|yield|makes|(?:prep|cook|cooking|preparation|total) time|oven temp(?:erature)?|date)\b[ :._]*+)++$",
    re.IGNORECASE,
)
_FIELD_SEPARATORS = " |•·,;_–—-"


@dataclass
class RecipeMetadata:
    title: str | None = None
    yield_text: str = ""
    prep_min: int | None = None
    cook_min: int | None = None
    total_min: int | None = None
    author: str | None = None

    def consume_fields(self, text: str) -> str:
        """Store the labelled facts in one line of text and return the rest of the line."""
        remainder = _SERVINGS_FIELD.sub(self._store_yield, text)
        if _TIME_FIELD.search(remainder):
            # Alone, "Cook 20 min" is a step. Beside another time, it is a field.
            remainder = _TIME_FIELD.sub(self._store_time, _UNLABELLED_COOK_TIME.sub(r"\1 time ", remainder))
        if (empty_field := _EMPTY_FIELD.search(remainder)) and (empty_field.start() == 0 or empty_field[0].istitle()):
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
        self.author = self.author or match["kitchen_owner"] or match["name"] or None
        return ""


def parse_servings(yield_text: str) -> tuple[int, bool]:
    """Return the servings in yield_text and whether they need review: absent, out of range, or a volume or size."""
    people_count = _PEOPLE_COUNT.search(yield_text)
    match = _YIELD_QUANTITY.search(people_count[0] if people_count else yield_text)
    if not match or match["measure"] or (servings := round(parse_quantity(match["quantity"]))) < 1:
        return DEFAULT_SERVINGS, True
    return min(servings, MAX_SERVINGS), servings > MAX_SERVINGS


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
