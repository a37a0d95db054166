"""The entry point for Photo, Card scan and Document scan."""

from collections.abc import Sequence
from pathlib import Path

import pytesseract

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.image.loading import load_grayscale
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text import parse_recipe_lines


def extract_from_images(paths: Sequence[Path]) -> Draft:
    """Read paths as the consecutive pages of one recipe. Raise ExtractionError if one is not a usable image."""
    text = "\n".join(pytesseract.image_to_string(load_grayscale(path)) for path in paths)
    draft = parse_recipe_lines([SourceLine(line, needs_review=True) for line in text.splitlines()])
    draft.is_illegible = not draft.ingredients and not draft.steps
    return draft
