"""Conversion of a link or a downloaded page to a draft."""

from bs4 import UnicodeDammit

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.link.fetcher import FetchError, PageFetcher
from kinspoon.extraction.link.markup import read_markup
from kinspoon.extraction.link.page_text import read_page_text
from kinspoon.extraction.link.urls import find_url
from kinspoon.extraction.text.metadata import DEFAULT_TITLE

NO_RECIPE_MESSAGE = "No recipe found at this link"
MIN_MEASURED_INGREDIENT_COUNT = 2


def extract_from_url(url_text: str, fetcher: PageFetcher) -> Draft:
    """Fetch and read the address in url_text, which may lack a scheme or stand inside a sentence."""
    url = find_url(url_text)
    if url is None:
        raise ExtractionError(NO_RECIPE_MESSAGE)
    try:
        page = fetcher.fetch_page(url)
    except FetchError as error:
        raise ExtractionError(NO_RECIPE_MESSAGE) from error
    return extract_from_html(page.content, page.url, page.charset)


def extract_from_html(page_bytes: bytes, url: str, header_charset: str | None = None) -> Draft:
    """Read the page's recipe markup, and take whatever it lacks from the page's text."""
    html = (
        UnicodeDammit(
            page_bytes, user_encodings=[header_charset] if header_charset else [], is_html=True
        ).unicode_markup
        or ""
    )
    markup_draft = read_markup(html, url)
    if markup_draft and markup_draft.ingredients and markup_draft.steps and markup_draft.title != DEFAULT_TITLE:
        return markup_draft
    text_draft = read_page_text(html)
    measured_count = sum(bool(item.quantity) and not item.needs_review for item in text_draft.ingredients)
    if measured_count < MIN_MEASURED_INGREDIENT_COUNT and not (markup_draft and markup_draft.ingredients):
        raise ExtractionError(NO_RECIPE_MESSAGE)
    return _merge_drafts(markup_draft, text_draft) if markup_draft else text_draft


def _merge_drafts(markup_draft: Draft, text_draft: Draft) -> Draft:
    """Return text_draft with every field that markup_draft knows."""
    known_fields = {name: value for name, value in markup_draft if value and value != DEFAULT_TITLE}
    servings_source = text_draft if markup_draft.servings_need_review else markup_draft
    known_fields["base_servings"] = servings_source.base_servings
    known_fields["servings_need_review"] = servings_source.servings_need_review
    return text_draft.model_copy(update=known_fields)
