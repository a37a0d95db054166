"""Conversion of a page's visible text to a draft, for pages with missing or incomplete markup."""

import trafilatura

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text import parse_recipe_lines


def read_page_text(html: str) -> Draft:
    text = trafilatura.extract(html, include_comments=False, favor_recall=True) or ""
    return parse_recipe_lines([SourceLine(line) for line in text.splitlines()])
