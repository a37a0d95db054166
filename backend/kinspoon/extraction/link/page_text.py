"""Conversion of a page's visible text to a draft, for pages with missing or incomplete markup."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby, pairwise

import lxml.html
import trafilatura
from lxml.html import HtmlElement

from kinspoon import limits
from kinspoon.extraction.draft import Draft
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

_SITE_NAME_SEPARATOR = re.compile(r" [|•·»–—-](?: |$)")


def read_page_text(html: str) -> Draft:
    """Parse the page's ingredient list and steps or, if it has no list, its main text."""
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    # The appended element keeps a page with no content from being a parse error.
    document = lxml.html.document_fromstring(f"{html}<p>".encode(errors="replace"), parser)
    blocks = read_blocks(document)
    ingredient_region = find_ingredient_region(blocks)
    ingredient_blocks = _remove_repeated_lists([blocks[index] for index in ingredient_region])
    if sum(block.kind is LineKind.MEASURED_INGREDIENT for block in ingredient_blocks) >= MIN_LISTED_INGREDIENT_COUNT:
        step_blocks = [blocks[index] for index in find_step_region(blocks, ingredient_region)]
        texts = ["Ingredients", *map(_format_block, ingredient_blocks), "Method", *map(_format_block, step_blocks)]
    else:
        texts = (trafilatura.extract(html, include_comments=False, fast=True) or "").splitlines()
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


def _remove_repeated_lists(blocks: Sequence[TextBlock]) -> list[TextBlock]:
    """Drop the controls above an ingredient list, and each list that repeats an earlier one in other units."""
    kept_blocks: list[TextBlock] = []
    seen_lists = set()
    is_list_layout = sum(block.list_element is not None for block in blocks) > len(blocks) / 3
    for list_element, group in groupby(blocks, key=lambda block: block.list_element):
        rows = list(group)
        if list_element is None and is_list_layout:
            kept_blocks += _select_unlisted_blocks(rows, is_first=not kept_blocks)
        elif (names := tuple(split_amount(row.text)[1] for row in rows)) not in seen_lists:
            seen_lists.add(names)
            kept_blocks += rows
    return kept_blocks


def _select_unlisted_blocks(blocks: list[TextBlock], *, is_first: bool) -> list[TextBlock]:
    """Between two lists, the last phrase names the second list. Any other phrase is a control or a caption."""
    selected_blocks = [
        block
        for block in blocks
        if block.is_heading or block.kind in (LineKind.MEASURED_INGREDIENT, LineKind.SECTION_HEADING)
    ]
    if not selected_blocks and not is_first and blocks[-1].kind is LineKind.PHRASE:
        return [replace(blocks[-1], is_heading=True)]
    return selected_blocks


def _read_metadata(blocks: Sequence[TextBlock], region: range) -> RecipeMetadata:
    """Read the servings and times near region. A label and its value are often separate blocks."""
    nearby_blocks = blocks[
        max(0, region.start - METADATA_SEARCH_BLOCK_COUNT) : region.stop + METADATA_SEARCH_BLOCK_COUNT
    ]
    texts = [block.text if len(block.text) <= MAX_METADATA_LENGTH else "" for block in nearby_blocks]
    metadata = RecipeMetadata()
    for text, next_text in pairwise([*texts, ""]):
        metadata.consume_fields(text if re.search(r"\d", text) else f"{text} {next_text}".strip())
    return metadata


def _find_title(document: HtmlElement) -> str:
    """Return the longest top-level heading that the page's title contains, or that title without the site's name."""
    page_title = _get_meta_content(document, "og:title") or normalize_line(document.findtext(".//title") or "")
    headings = [normalize_line(heading.text_content()) for heading in document.iter("h1")]
    longest_title_part = max(_SITE_NAME_SEPARATOR.split(page_title), key=len)
    matching_headings = [heading for heading in headings if heading and heading.lower() in page_title.lower()]
    if len(headings) == 1 and not matching_headings:
        return headings[0] or longest_title_part
    site_name = _get_meta_content(document, "og:site_name").lower()
    return max(
        (heading for heading in matching_headings if heading.lower() != site_name), key=len, default=longest_title_part
    )


def _get_meta_content(document: HtmlElement, name: str) -> str:
    return normalize_line(document.xpath("string(//meta[@property=$name or @name=$name]/@content)", name=name))
