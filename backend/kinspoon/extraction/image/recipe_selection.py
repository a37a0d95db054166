"""Removal of what a photograph shows besides the recipe: illegible marks, artwork and neighboring pages."""

import re
from collections.abc import Sequence
from statistics import fmean

from kinspoon.extraction.draft import DraftIngredient
from kinspoon.extraction.foods import contains_food
from kinspoon.extraction.image.page import Page
from kinspoon.extraction.image.page_text import Block, classify_transcription
from kinspoon.extraction.image.transcription import TranscribedLine
from kinspoon.extraction.text.classification import LineKind

MIN_PAGE_LEGIBILITY = 0.18
MIN_HANDWRITING_LEGIBILITY = 0.07
MIN_PRINT_LEGIBILITY = 0.45
MIN_SHORT_LINE_LEGIBILITY = 0.4
MAX_SHORT_LINE_LENGTH = 6
MIN_CUT_OFF_FRACTION = 0.4
MAX_NEIGHBORING_TEXT_FRACTION = 0.25

_UNMEASURED_NOTE = re.compile(r"to taste|as needed|optional|^for ")
_WORD_OR_DITTO_MARKS = re.compile(r'\w{3}|" "|\w [a-zT]')


def select_legible_lines(lines: Sequence[TranscribedLine]) -> list[TranscribedLine]:
    """Return no lines for a page that is mostly illegible, since its few plausible words would be accidents."""
    page_legibility = fmean([line.legibility for line in lines], [line.geometry.length for line in lines])
    return list(filter(_is_legible, lines)) if page_legibility >= MIN_PAGE_LEGIBILITY else []


def _is_legible(line: TranscribedLine) -> bool:
    if len(line.text) <= MAX_SHORT_LINE_LENGTH:
        min_legibility = MIN_SHORT_LINE_LEGIBILITY
    else:
        min_legibility = MIN_PRINT_LEGIBILITY if line.is_printed else MIN_HANDWRITING_LEGIBILITY
    if (line.text[:1].isnumeric() or not line.is_printed) and contains_food(line.text):
        # A doubtful ingredient is flagged rather than lost.
        min_legibility = MIN_HANDWRITING_LEGIBILITY
    return line.legibility >= min_legibility and bool(_WORD_OR_DITTO_MARKS.search(line.text))


def remove_neighboring_pages(page: Page, blocks: Sequence[Block]) -> list[Block]:
    """Drop each small printed block that the edge of the photograph cuts through."""
    max_length = MAX_NEIGHBORING_TEXT_FRACTION * sum(map(_count_characters, blocks))
    return [
        block
        for block in blocks
        if _count_characters(block) > max_length
        or fmean(_is_cut_off(page, line) for line in block) < MIN_CUT_OFF_FRACTION
    ]


def _count_characters(block: Block) -> int:
    return sum(len(line.text) for line in block)


def _is_cut_off(page: Page, line: TranscribedLine) -> bool:
    region = page.compute_region(line.geometry.compute_outline(margin=1))
    touches_side = min(region.left, 1 - region.left - region.width) < 1e-6
    return line.is_printed and touches_side and classify_transcription(line) is not LineKind.MEASURED_INGREDIENT


def screen_ingredients(ingredients: Sequence[DraftIngredient]) -> list[DraftIngredient]:
    """Drop logos and captions from both ends of the list, and flag each row whose food or amount may be lost."""
    indices = [index for index, row in enumerate(ingredients) if row.quantity or contains_food(row.name)]
    return [
        row if _is_complete(row) else row.model_copy(update={"needs_review": True})
        for row in (ingredients[indices[0] : indices[-1] + 1] if indices else [])
    ]


def _is_complete(row: DraftIngredient) -> bool:
    has_amount = bool(row.quantity or _UNMEASURED_NOTE.search(row.note or ""))
    return has_amount and contains_food(row.name) and not any(map(str.isnumeric, row.name))
