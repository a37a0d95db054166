"""Conversion of a page's recipe markup (JSON-LD, microdata or a known site's layout) to a draft."""

import logging
import re
from collections.abc import Callable
from typing import TypeVar

from recipe_scrapers import AbstractScraper, scrape_html

from kinspoon import limits
from kinspoon.extraction.draft import Draft, DraftIngredient, DraftStep
from kinspoon.extraction.ingredients import parse_ingredient
from kinspoon.extraction.normalization import normalize_line
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.assembly import format_section
from kinspoon.extraction.text.classification import PART_HEADING_KINDS, ClassifiedLine, LineKind, classify_line
from kinspoon.extraction.text.metadata import RecipeMetadata
from kinspoon.extraction.text.steps import build_steps

MAX_TAG_COUNT = 4
MAX_TAG_LENGTH = 24

Value = TypeVar("Value")
logger = logging.getLogger(__name__)


def read_markup(html: str, url: str) -> Draft | None:
    """Return the page's marked-up recipe, which may lack ingredients or steps, or None if it has no markup."""
    scraper = _read_field(lambda: scrape_html(html, url, supported_only=False))
    if scraper is None:
        return None
    draft = RecipeMetadata(
        title=_read_text(scraper.title).partition(" | ")[0],
        yield_text=_read_yield(scraper),
        prep_min=_read_field(scraper.prep_time),
        cook_min=_read_field(scraper.cook_time),
        total_min=_read_field(scraper.total_time),
        author=_read_text(scraper.author),
    ).build_draft()
    draft.ingredients = _read_ingredients(scraper)
    draft.steps = _read_steps(scraper)
    draft.tags = _read_tags(scraper)
    draft.notes = "\n".join(map(normalize_line, _read_field(scraper.notes) or [])) or None
    return draft


def _read_field(read_value: Callable[[], Value]) -> Value | None:
    """Return None for a missing or malformed field, for which recipe-scrapers raises exceptions of any type."""
    try:
        return read_value()
    except Exception:
        logger.debug("recipe-scrapers could not read a field", exc_info=True)
        return None


def _read_text(read_value: Callable[[], object]) -> str:
    value = _read_field(read_value)
    return normalize_line(value) if isinstance(value, str) else ""


def _read_yield(scraper: AbstractScraper) -> str:
    """Prefer the raw value, because scraper.yields() reduces "6 (3 dumplings each)" and "4 to 6" to one number."""
    raw_yield = scraper.schema.data.get("recipeYield")
    values = raw_yield if isinstance(raw_yield, list) else [raw_yield]
    texts = [normalize_line(str(value)) for value in values if isinstance(value, str | int | float)]
    return "; ".join(texts) or _read_text(scraper.yields)


def _read_ingredients(scraper: AbstractScraper) -> list[DraftIngredient]:
    lines = _read_field(scraper.ingredients) or []
    # ingredient_groups() takes cubic time in the number of lines.
    page_groups = _read_field(scraper.ingredient_groups) if len(lines) <= limits.MAX_INGREDIENT_COUNT else None
    groups = [(group.purpose, group.ingredients) for group in page_groups or []]
    ingredients = []
    for heading, group_lines in groups or [(None, lines[: limits.MAX_INGREDIENT_COUNT])]:
        section = format_section(normalize_line(heading or ""))
        for line in _classify_texts(group_lines):
            if line.kind is LineKind.SECTION_HEADING:
                section = format_section(line.source.text)
            else:
                ingredients.append(parse_ingredient(line.source.text).model_copy(update={"section": section}))
    return ingredients


def _read_steps(scraper: AbstractScraper) -> list[DraftStep]:
    """Use instruction_groups(), because instructions_list() returns section names as steps."""
    groups = _read_field(scraper.instruction_groups) or []
    plain_text = _read_field(scraper.instructions)
    text = "\n".join(step for group in groups for step in group["steps"]) or plain_text or ""
    lines = _classify_texts(text[: limits.MAX_PASTED_TEXT_LENGTH].splitlines())
    texts = [line.source.text for line in lines if line.kind is not LineKind.SECTION_HEADING]
    return build_steps(texts)


def _classify_texts(texts: list[str]) -> list[ClassifiedLine]:
    """Return texts without their markers, leaving out blank lines and headings such as "Instructions"."""
    lines = (line for text in texts for line in classify_line(SourceLine(normalize_line(text))))
    return [line for line in lines if line.kind not in (LineKind.BLANK, *PART_HEADING_KINDS)]


def _read_tags(scraper: AbstractScraper) -> list[str]:
    labels = re.split("[,;/]", f"{_read_text(scraper.category)},{_read_text(scraper.cuisine)}")
    tags = dict.fromkeys(label.strip().lower() for label in labels)
    return [tag for tag in tags if 0 < len(tag) <= MAX_TAG_LENGTH][:MAX_TAG_COUNT]
