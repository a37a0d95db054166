"""Durations in recipe text, for step timers and for preparation and cooking times."""

import re

from kinspoon.extraction.ingredients.quantities import FRACTION, QUANTITY, RANGE_SEPARATOR, parse_quantity

MAX_TIMER_SECONDS = 24 * 3600

TIME_UNIT = r"(?:hours?|hrs?|h|minutes?|mins?|m|seconds?|secs?)(?![^\W\d])"
_SECONDS_BY_UNIT_INITIAL = {"h": 3600, "m": 60, "s": 1}
DURATION = (
    rf"(?<![\w/])(?P<quantity>{QUANTITY}|an?(?= hour| minute))(?:{RANGE_SEPARATOR}{QUANTITY})?"
    rf"(?: of)?(?: an?)?(?: (?:more|additional|extra|further))?[ -]?(?P<unit>{TIME_UNIT})"
    rf"(?: and (?P<fraction>{FRACTION})|\.?,? ?(?:and )?(?P<minutes>{QUANTITY}) ?(?:minutes?|mins?|m)\b)?"
)
_DURATION = re.compile(DURATION, re.IGNORECASE)
_NON_TIMER_PREFIX = re.compile(
    r"\b(?:every|after|last|final|within|(?:keeps|will keep|store)\b[^.]*)(?: about)? $", re.IGNORECASE
)
_NON_TIMER_SUFFIX = re.compile(r"\.? (?:ahead|in advance)", re.IGNORECASE)
_PREFIX_WINDOW_LENGTH = 80


def convert_to_seconds(match: re.Match[str]) -> int:
    """Return the length of a DURATION match. A range gives its lower bound, when the cook should first check."""
    unit_seconds = _SECONDS_BY_UNIT_INITIAL[match["unit"].casefold()[0]]
    quantity = parse_quantity(match["quantity"]) + (parse_quantity(match["fraction"]) if match["fraction"] else 0)
    has_minutes = match["minutes"] and unit_seconds == _SECONDS_BY_UNIT_INITIAL["h"]
    return round(quantity * unit_seconds + (60 * parse_quantity(match["minutes"]) if has_minutes else 0))


def find_timer_seconds(step_text: str) -> int | None:
    """Return the first duration in step_text that the cook waits for, ignoring intervals and storage times."""
    for match in _DURATION.finditer(step_text):
        prefix = step_text[max(0, match.start() - _PREFIX_WINDOW_LENGTH) : match.start()]
        if _NON_TIMER_PREFIX.search(prefix) or _NON_TIMER_SUFFIX.match(step_text, match.end()):
            continue
        if 0 < (seconds := convert_to_seconds(match)) <= MAX_TIMER_SECONDS:
            return seconds
    return None
