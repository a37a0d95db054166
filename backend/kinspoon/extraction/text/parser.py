"""The text-to-recipe parser that pasted text, web pages, images and speech share."""

from collections.abc import Sequence
from dataclasses import replace

from kinspoon import limits
from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.normalization import normalize_line
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text.assembly import assemble_body
from kinspoon.extraction.text.cards import expand_ditto_marks
from kinspoon.extraction.text.classification import classify_line, remove_decoration
from kinspoon.extraction.text.metadata import RecipeMetadata
from kinspoon.extraction.text.passages import join_wrapped_lines
from kinspoon.extraction.text.steps import build_steps
from kinspoon.extraction.text.titles import split_title

NO_RECIPE_MESSAGE = "No recipe found in this text"
TEXT_TOO_LONG_MESSAGE = "This text is too long. Paste one recipe at a time."


def extract_from_text(text: str) -> Draft:
    """Parse a pasted recipe. Raise ExtractionError if text is too long or has no ingredient and no step."""
    if len(text) > limits.MAX_PASTED_TEXT_LENGTH:
        raise ExtractionError(TEXT_TOO_LONG_MESSAGE)
    draft = parse_recipe_lines([SourceLine(line) for line in text.splitlines()])
    if not draft.ingredients and not draft.steps:
        raise ExtractionError(NO_RECIPE_MESSAGE)
    return draft


def parse_recipe_lines(lines: Sequence[SourceLine], known_metadata: RecipeMetadata | None = None) -> Draft:
    """Return the recipe in lines. The draft has no ingredients and no steps if lines hold no recipe."""
    metadata = replace(known_metadata) if known_metadata else RecipeMetadata()
    content_lines = [
        replace(line, text=metadata.consume_fields(normalize_line(remove_decoration(line.text)))) for line in lines
    ]
    classified_lines = [part for line in expand_ditto_marks(content_lines) for part in classify_line(line)]
    if not metadata.title:
        metadata.title, classified_lines = split_title(classified_lines)
    body = assemble_body(join_wrapped_lines(classified_lines))
    draft = metadata.build_draft()
    draft.ingredients = body.ingredients
    draft.steps = build_steps(body.step_texts)
    draft.notes = "\n".join(body.notes) or None
    return draft
