"""Conversion of a link or a downloaded page to a draft."""

from bs4 import UnicodeDammit

from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.foods import contains_food
from kinspoon.extraction.link.fetcher import FetchError, PageFetcher
from kinspoon.extraction.link.markup import read_markup
from kinspoon.extraction.link.page_text import read_page_text
from kinspoon.extraction.link.urls import find_url
from kinspoon.extraction.text.metadata import DEFAULT_TITLE

NO_RECIPE_MESSAGE = "No recipe found at this link"
MIN_INGREDIENT_COUNT = 2
MIN_STEPS_LENGTH = 150
"""Markup with fewer characters of steps often holds only the steps' titles."""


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
    if markup_draft and _is_complete(markup_draft):
        return markup_draft
    text_draft = read_page_text(html)
    has_markup_ingredients = markup_draft and markup_draft.ingredients
    measured_count = sum(bool(item.quantity) and contains_food(item.name) for item in text_draft.ingredients)
    if not has_markup_ingredients and (measured_count < MIN_INGREDIENT_COUNT or not text_draft.steps):
        raise ExtractionError(NO_RECIPE_MESSAGE)
    return _merge_drafts(markup_draft, text_draft) if markup_draft else text_draft


def _is_complete(draft: Draft) -> bool:
    has_body = len(draft.ingredients) >= MIN_INGREDIENT_COUNT and _measure_steps(draft) >= MIN_STEPS_LENGTH
    return has_body and draft.title != DEFAULT_TITLE and not draft.servings_need_review


def _merge_drafts(markup_draft: Draft, text_draft: Draft) -> Draft:
    """Return markup_draft with its missing and truncated fields taken from text_draft."""
    draft = markup_draft.model_copy()
    if draft.title == DEFAULT_TITLE:
        draft.title = text_draft.title
    if draft.servings_need_review and not text_draft.servings_need_review:
        draft.base_servings, draft.servings_need_review = text_draft.base_servings, False
    if not draft.prep_min and not draft.cook_min:
        draft.prep_min, draft.cook_min = text_draft.prep_min, text_draft.cook_min
    uses_text_ingredients = len(draft.ingredients) < MIN_INGREDIENT_COUNT <= len(text_draft.ingredients)
    if uses_text_ingredients:
        draft.ingredients = text_draft.ingredients
    if _measure_steps(draft) < MIN_STEPS_LENGTH and (uses_text_ingredients or _contains_first_step(text_draft, draft)):
        draft.steps = max(draft, text_draft, key=_measure_steps).steps
    return draft


def _measure_steps(draft: Draft) -> int:
    return sum(len(step.text) for step in draft.steps)


def _contains_first_step(text_draft: Draft, markup_draft: Draft) -> bool:
    return not markup_draft.steps or any(markup_draft.steps[0].text in step.text for step in text_draft.steps)
