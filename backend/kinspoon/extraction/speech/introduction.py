"""The title, author and servings in a spoken recipe."""

import re

from kinspoon.extraction.foods import ends_with_dish, ends_with_food
from kinspoon.extraction.ingredients.quantities import QUANTITY, RANGE_SEPARATOR
from kinspoon.extraction.text.mentions import find_mentions
from kinspoon.extraction.text.metadata import RecipeMetadata
from kinspoon.extraction.text.steps import is_instruction
from kinspoon.extraction.vocabulary import build_word_pattern

MAX_TITLE_WORD_COUNT = 6

_RELATIVE = build_word_pattern("relatives")
_TITLE_ANNOUNCEMENT = re.compile(
    r".*\b(?:recipe for|(?:how (?:i|we|you|to)|going to|gonna|let's|^to) (?:make|cook|bake)|making|is called)\b "
    r"|(?:this is|these are|here is|here's) "
)
_NOT_AN_OWNER = r"(?:here|it|let|that|there|what|she|he|shepherd|devil)'"
_OWNER = re.compile(rf"\b(?:(?:my|our) )?(?P<name>(?:great )?(?:{_RELATIVE} )?(?!{_NOT_AN_OWNER})\w+)'s ")
_SOURCE = re.compile(rf"\bfrom (?:my |our )?(?P<name>(?:great )?{_RELATIVE}(?: \w+$)?)")
_SERVINGS = re.compile(
    rf"\b(?:(?:(?:and )?(?:it|this|that) )?(?:serves|feeds)|(?:it's )?enough for|for(?= \S+(?: \w+ \S+)? people)) "
    rf"(?:about )?(?P<count>{QUANTITY})(?:{RANGE_SEPARATOR}{QUANTITY})?(?: people)?"
)
_TITLE_END = re.compile(r",| (?:from|for|that|which|it|you|we|i)\b")
_DETERMINERS = re.compile(r"^(?:(?:my|our|the|an?|some|famous|favorite) )+")


def consume_servings(text: str, metadata: RecipeMetadata) -> str:
    """Store the servings that text states and return the rest of text."""
    if match := _SERVINGS.search(text):
        metadata.yield_text = f"serves {match['count']}"
        return " ".join(text.replace(match[0], "").split()).strip(",")
    return metadata.consume_fields(text) if re.match(r"(?:it |this )?makes|\w+ time", text) else text


def consume_introduction(text: str, metadata: RecipeMetadata) -> bool:
    """Store the title and author in a sentence such as "this is aunt rosa's lemon cake". Return whether it had one."""
    source = _SOURCE.search(text)
    title = None if metadata.title else _find_title(text)
    if author := source or (_OWNER.search(text) if title or "recipe" in text else None):
        metadata.author = metadata.author or author["name"]
    metadata.title = metadata.title or title
    return bool(title or author)


def _find_title(text: str) -> str | None:
    announcement = _TITLE_ANNOUNCEMENT.match(text)
    subject = _DETERMINERS.sub("", _OWNER.sub("", text[announcement.end() if announcement else 0 :]))
    if not announcement:
        is_step = re.search(r" (?:the|it|them)\b", text) or (is_instruction(text) and re.search(" (?:for|at) ", text))
        if is_step or len(subject.split()) > MAX_TITLE_WORD_COUNT or find_mentions(text):
            return None
    words = _TITLE_END.split(subject)[0].split()
    candidates = [" ".join(words[:word_count]) for word_count in range(MAX_TITLE_WORD_COUNT, 0, -1)]
    return next((candidate for candidate in candidates if ends_with_dish(candidate) or ends_with_food(candidate)), None)
