"""The entry point for Photo, Card scan and Document scan."""

from collections.abc import Sequence
from pathlib import Path

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.foods import contains_food
from kinspoon.extraction.image.loading import load_grayscale
from kinspoon.extraction.image.orientation import straighten_page
from kinspoon.extraction.image.page import Page
from kinspoon.extraction.image.page_text import Block, build_source_lines
from kinspoon.extraction.image.reading_order import split_into_blocks
from kinspoon.extraction.image.recipe_selection import (
    remove_neighboring_pages,
    screen_ingredients,
    select_legible_lines,
)
from kinspoon.extraction.image.segmentation import segment_lines
from kinspoon.extraction.image.titles import find_title_lines
from kinspoon.extraction.image.transcription import transcribe_lines
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text import parse_recipe_lines
from kinspoon.extraction.text.metadata import RecipeMetadata


def extract_from_images(paths: Sequence[Path]) -> Draft:
    """Read paths as the consecutive pages of one recipe. Raise ExtractionError if one is not a usable image."""
    metadata = RecipeMetadata()
    source_lines: list[SourceLine] = []
    for page_index, path in enumerate(paths):
        page, blocks = _read_page(Page.from_upload(page_index, load_grayscale(path)))
        if blocks and not source_lines:
            blocks = _consume_title(blocks, metadata)
        source_lines += [line for block in blocks for line in build_source_lines(page, block)]
    draft = parse_recipe_lines(source_lines, metadata)
    draft.ingredients = screen_ingredients(draft.ingredients)
    if draft.steps or any(contains_food(ingredient.name) for ingredient in draft.ingredients):
        return draft
    return RecipeMetadata().build_draft().model_copy(update={"is_illegible": True})


def _read_page(upload: Page) -> tuple[Page, list[Block]]:
    """Return the upright page and its legible lines, grouped into blocks in reading order."""
    page, x_height = straighten_page(upload)
    geometries = segment_lines(page.gray, x_height) if x_height else []
    if not geometries:
        return page, []
    lines = {line.geometry: line for line in select_legible_lines(transcribe_lines(page.gray, geometries))}
    blocks = [[lines[geometry] for geometry in block] for block in split_into_blocks(list(lines))]
    return page, remove_neighboring_pages(page, blocks)


def _consume_title(blocks: list[Block], metadata: RecipeMetadata) -> list[Block]:
    """Move the title to metadata. Print above it belongs to another article, so only its author is kept."""
    lines = [line for block in blocks for line in block]
    title_lines = find_title_lines(lines)
    if not title_lines:
        return blocks
    preceding_print = [line for line in lines[: lines.index(title_lines[0])] if line.is_printed]
    title = " ".join(line.text for line in title_lines)
    # The parser capitalizes a title that is all in one case.
    metadata.title = title.lower() if title[0].islower() else title
    metadata.author = parse_recipe_lines([SourceLine(line.text) for line in preceding_print]).original_author
    consumed_lines = {*title_lines, *preceding_print}
    return [rest for block in blocks if (rest := [line for line in block if line not in consumed_lines])]
