"""Seeded property tests of every parser that takes text. A hang fails through the CPU time limit."""

import json
import signal
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.ingredients import parse_ingredient
from kinspoon.extraction.link import extract_from_html, find_url
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.speech.transcript import parse_spoken_words
from kinspoon.extraction.speech.words import SpokenWord
from kinspoon.extraction.text import parse_recipe_lines

CPU_LIMIT_SECONDS = 30
SPOKEN_TOKENS = [
    "a",
    "one",
    "two",
    "fifty",
    "hundred",
    "half",
    "dozen",
    "cups",
    "can",
    "cloves",
    "of",
    "and",
    "or",
    "to",
    "the",
    "flour",
    "eggs",
    "garlic",
    "chopped",
    "bake",
    "add",
    "for",
    "minutes",
    "serves",
    "no wait",
    "sorry",
    "um",
    "you need",
    "this is",
    "aunt",
    "mom's",
    "then",
    "salt and pepper",
]
WRITTEN_TOKENS = [
    "0",
    "1",
    "12",
    "999999",
    "1/2",
    "1/0",
    "½",
    "٣",
    "²",
    "T.",
    "ſix",
    "İ",
    '"',
    "(",
    ")",
    ",",
    ".",
    ":",
    "-",
    "**",
    "#",
    "\n",
    "\n\n",
    "Ingredients",
    "Method",
    "Prep time",
    "Recipe for",
    "From",
    "Step",
]
HTML_TOKENS = [
    "<ul>",
    "</ul>",
    "<li>",
    "<p>",
    "<br>",
    "<h1>",
    "</h1>",
    "<table><tr><td>",
    "<span>",
    "</span>",
    "<nav>",
    "</body>",
    "<!--",
    "2 cups flour",
]

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)
json_values = st.recursive(
    st.none() | st.integers() | st.sampled_from(["2 eggs", "Mix well.", "PT5M", "HowToStep", "HowToSection", ""]),
    lambda values: (
        st.lists(values, max_size=3)
        | st.dictionaries(st.sampled_from(["@type", "text", "name", "itemListElement"]), values)
    ),
    max_leaves=6,
)


def build_text_strategy(tokens):
    pieces = st.tuples(st.sampled_from(tokens) | st.characters(), st.sampled_from([" ", " ", ""]))
    return st.lists(pieces.map("".join), min_size=3, max_size=40).map("".join)


def assert_valid_draft(draft):
    assert 1 <= len(draft.title) <= 120
    assert 1 <= draft.base_servings <= 99
    assert all(item.name and (item.quantity is None or item.quantity > 0) for item in draft.ingredients)
    assert all(step.text and step.timer_seconds != 0 for step in draft.steps)


@pytest.fixture(autouse=True)
def limit_cpu_time():
    previous_handler = signal.signal(signal.SIGVTALRM, lambda *_: pytest.fail("parser did not terminate"))
    signal.setitimer(signal.ITIMER_VIRTUAL, CPU_LIMIT_SECONDS, 1)
    yield
    signal.setitimer(signal.ITIMER_VIRTUAL, 0)
    signal.signal(signal.SIGVTALRM, previous_handler)


@seeded
@given(build_text_strategy(SPOKEN_TOKENS + WRITTEN_TOKENS))
def test_ingredient_parser_returns_ordered_range(line):
    ingredient = parse_ingredient(line)
    assert ingredient.quantity_max is None or 0 < ingredient.quantity < ingredient.quantity_max


@seeded
@given(build_text_strategy(SPOKEN_TOKENS + WRITTEN_TOKENS))
def test_text_parser_returns_valid_draft(text):
    assert_valid_draft(parse_recipe_lines([SourceLine(line) for line in text.splitlines()]))


@seeded
@given(st.lists(st.tuples(st.sampled_from(SPOKEN_TOKENS), st.sampled_from([0, 0, 0.2, 1])), min_size=5, max_size=40))
def test_transcript_parser_returns_valid_draft(phrases):
    words = [SpokenWord(text, pause_seconds=pause) for phrase, pause in phrases for text in phrase.split()]
    assert_valid_draft(parse_spoken_words(words))


@seeded
@given(build_text_strategy(HTML_TOKENS + WRITTEN_TOKENS).map(lambda text: text.encode(errors="replace")) | st.binary())
def test_page_parser_returns_valid_draft_or_error(page_bytes):
    with suppress(ExtractionError):
        assert_valid_draft(extract_from_html(page_bytes, "https://recipes.invalid/"))


@seeded
@given(
    st.dictionaries(
        st.sampled_from(["name", "author", "recipeYield", "prepTime", "recipeIngredient", "recipeInstructions"]),
        json_values,
    )
)
def test_markup_parser_returns_valid_draft_or_error(fields):
    markup = json.dumps({"@context": "https://schema.org", "@type": "Recipe", "recipeIngredient": ["1 egg"], **fields})
    with suppress(ExtractionError):
        assert_valid_draft(
            extract_from_html(
                f'<script type="application/ld+json">{markup}</script>'.encode(), "https://recipes.invalid/"
            )
        )


@seeded
@given(build_text_strategy(["http://", "ftp://", "recipes", ".invalid", "/", "(", ")", ":"]))
def test_url_finder_returns_only_web_addresses(text):
    url = find_url(text)
    assert url is None or url.startswith(("http://", "https://"))


@pytest.mark.parametrize(
    "fragment",
    ["1", "1 ", "a", "(", "- ", "a. ", "serves ", "finely ", "chopped, ", "1 cup flour, ", "add a ", "from ", "juice "],
)
def test_text_parser_terminates_on_repetition(fragment):
    assert_valid_draft(parse_recipe_lines([SourceLine(fragment * (10_000 // len(fragment)) + "x")]))
