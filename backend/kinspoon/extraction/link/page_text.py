"""Conversion of a page's visible text to a draft, for pages with missing or incomplete markup."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby

import lxml.html
import trafilatura
from lxml.etree import ParserError
from lxml.html import HtmlElement

from kinspoon import limits
from kinspoon.extraction.draft import Draft
from kinspoon.extraction.foods import contains_food, ends_with_dish, split_stems
from kinspoon.extraction.ingredients.amounts import split_amount
from kinspoon.extraction.link.blocks import TextBlock, read_blocks
from kinspoon.extraction.link.regions import find_ingredient_region, find_step_region
from kinspoon.extraction.normalization import normalize_line
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text import parse_recipe_lines
from kinspoon.extraction.text.classification import LineKind
from kinspoon.extraction.text.metadata import RecipeMetadata

MIN_LISTED_INGREDIENT_COUNT = 2
METADATA_SEARCH_BLOCK_COUNT = 30
MAX_METADATA_LENGTH = 100
MAX_COMPARED_LIST_COUNT = 8

_UNIT_SYSTEM_LABEL = re.compile(r"(?:(?:metric|imperial|us|uk|customary|cups|grams)\W*)+", re.IGNORECASE)
_SITE_NAME_SEPARATOR = re.compile(r" [|•·»–—-](?: |$)")


def read_page_text(html: str) -> Draft:
    """Parse the page's ingredient list and steps or, if it has no list, its main text."""
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    try:
        document = lxml.html.document_fromstring(html.encode(errors="replace"), parser)
    except ParserError:
        return RecipeMetadata().build_draft()
    blocks = read_blocks(document)
    ingredient_region = find_ingredient_region(blocks)
    ingredient_blocks = _select_ingredient_blocks([blocks[index] for index in ingredient_region])
    if sum(block.kind is LineKind.MEASURED_INGREDIENT for block in ingredient_blocks) >= MIN_LISTED_INGREDIENT_COUNT:
        step_blocks = [blocks[index] for index in find_step_region(blocks, ingredient_region)]
        texts = ["Ingredients", *map(_format_block, ingredient_blocks), "Method", *map(_format_block, step_blocks)]
    else:
        texts = (trafilatura.extract(html, include_comments=False, include_tables=False, fast=True) or "").splitlines()
    metadata = _read_metadata(blocks, ingredient_region)
    metadata.title = _find_title(document)
    metadata.author = _get_meta_content(document, "author")
    # A blank line after each block tells the parser that no block is a wrapped line.
    lines = "\n\n".join(texts)[: limits.MAX_PASTED_TEXT_LENGTH].splitlines()
    return parse_recipe_lines([SourceLine(line) for line in lines], metadata)


def _format_block(block: TextBlock) -> str:
    if block.is_heading and block.text:
        return f"## {block.text}"
    return block.text if block.list_element is None else f"- {block.text}"


def _select_ingredient_blocks(blocks: Sequence[TextBlock]) -> list[TextBlock]:
    """Drop the controls around ingredient lists, and each list that repeats its section in other units."""
    selected_blocks: list[TextBlock] = []
    lists_by_section: dict[str, list[list[TextBlock]]] = defaultdict(list)
    section = ""
    is_list_layout = sum(block.list_element is not None for block in blocks) > len(blocks) / 3
    for list_element, group in groupby(blocks, key=lambda block: block.list_element):
        rows = [row for row in group if not _UNIT_SYSTEM_LABEL.fullmatch(row.text)]
        if list_element is None and is_list_layout:
            rows = _select_unlisted_blocks(rows, is_first=not selected_blocks)
            section = rows[-1].text if rows else section
            selected_blocks += rows
        elif not any(
            _is_same_list(rows, earlier_rows) for earlier_rows in lists_by_section[section][-MAX_COMPARED_LIST_COUNT:]
        ):
            lists_by_section[section].append(rows)
            selected_blocks += rows
    return selected_blocks


def _is_same_list(rows: list[TextBlock], earlier_rows: list[TextBlock]) -> bool:
    """Return whether each row shares a word of its name with the row at the same index of earlier_rows."""
    pairs = zip(rows, earlier_rows, strict=False)
    return 0 <= len(earlier_rows) - len(rows) <= 1 and all(
        _get_name_words(row) & _get_name_words(other) for row, other in pairs
    )


def _get_name_words(block: TextBlock) -> set[str]:
    return set(split_amount(block.text.lower())[1].partition(",")[0].split())


def _select_unlisted_blocks(blocks: list[TextBlock], *, is_first: bool) -> list[TextBlock]:
    """Between two lists, the last phrase names the second list. Any other phrase is a control or a caption."""
    selected_blocks = [
        block
        for block in blocks
        if block.is_heading or block.kind in (LineKind.MEASURED_INGREDIENT, LineKind.SECTION_HEADING)
    ]
    if blocks and not selected_blocks and not is_first and blocks[-1].kind is LineKind.PHRASE:
        return [replace(blocks[-1], is_heading=True)]
    return selected_blocks


def _read_metadata(blocks: Sequence[TextBlock], region: range) -> RecipeMetadata:
    """Read the servings and times in the short blocks near region."""
    start_index = max(0, region.start - METADATA_SEARCH_BLOCK_COUNT)
    metadata = RecipeMetadata()
    for block in blocks[start_index : region.stop + METADATA_SEARCH_BLOCK_COUNT]:
        if len(block.text) <= MAX_METADATA_LENGTH:
            metadata.consume_fields(block.text)
    return metadata


def _find_title(document: HtmlElement) -> str:
    """Return the top-level heading that is most like the page's title, or that title without the site's name."""
    page_title = _get_meta_content(document, "og:title") or normalize_line(document.findtext(".//title") or "")
    title_stems = set(split_stems(page_title)) - set(split_stems(_get_meta_content(document, "og:site_name")))
    headings = [normalize_line(heading.text_content()) for heading in document.iter("h1")]
    overlaps = {heading: len(title_stems.intersection(split_stems(heading))) for heading in headings}
    return max(overlaps, key=overlaps.__getitem__) if any(overlaps.values()) else _remove_site_name(page_title)


def _remove_site_name(page_title: str) -> str:
    """Return the first part of "Lemon Cake | Example Kitchen" that names a dish or a food."""
    parts = _SITE_NAME_SEPARATOR.split(page_title)
    return next((part for part in parts if ends_with_dish(part) or contains_food(part)), page_title)


def _get_meta_content(document: HtmlElement, name: str) -> str:
    return normalize_line(document.xpath("string(//meta[@property=$name or @name=$name]/@content)", name=name))
