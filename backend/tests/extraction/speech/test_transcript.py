import pytest

from kinspoon.extraction.speech.transcript import parse_spoken_words
from kinspoon.extraction.speech.words import SpokenWord


def parse_script(script):
    """In script, "|" is a pause and a word that ends with "?" has low confidence."""
    words = [
        SpokenWord(word.rstrip("?"), confidence=0.5 if word.endswith("?") else 1, pause_seconds=0 if index else 0.7)
        for phrase in script.split("|")
        for index, word in enumerate(phrase.split())
    ]
    return parse_spoken_words(words)


def list_ingredients(script):
    return [(item.quantity, item.unit, item.name) for item in parse_script(script).ingredients]


def test_reads_list_without_pauses():
    script = "you need a cup and a half of milk three ripe bananas three quarters of a teaspoon of salt and an egg"
    assert list_ingredients(script) == [
        (1.5, "cup", "milk"),
        (3, None, "ripe bananas"),
        (0.75, "tsp", "salt"),
        (1, None, "egg"),
    ]


def test_reads_ingredient_across_hesitation():
    assert list_ingredients("you need two | um | cups | of | flour") == [(2, "cup", "flour")]


def test_finds_ingredients_inside_steps():
    assert list_ingredients("melt two fifty grams of butter in a cake pan then add the juice of one lemon") == [
        (250, "g", "butter"),
        (1, None, "lemon"),
    ]


def test_does_not_repeat_listed_ingredient():
    assert list_ingredients("you need two eggs | beat two eggs | fry the eggs") == [(2, None, "eggs")]


def test_flags_food_without_amount():
    ingredients = parse_script("fry two onions | add the rice").ingredients
    assert [(item.name, item.needs_review) for item in ingredients] == [("onions", False), ("rice", True)]


def test_does_not_join_amount_and_food_across_unclear_speech():
    assert list_ingredients("you need two cups of [unclear] sugar and two eggs | add one onion") == [
        (2, None, "eggs"),
        (1, None, "onion"),
    ]


def test_reads_food_word_as_verb_before_article():
    assert list_ingredients("you need a cup of butter cream the butter") == [(1, "cup", "butter")]


def test_assigns_spoken_section():
    ingredients = parse_script("you need two eggs | for the sauce you need a cup of cream").ingredients
    assert [item.section for item in ingredients] == [None, "For the sauce"]


@pytest.mark.parametrize(
    "script",
    [
        "two cups no wait three cups of flour",
        "two sorry three cups of flour",
        "two cups of flour | actually make that three cups",
        "two cups of flour no three",
        "two cups of flour i mean three cups of flour",
        "three cups of sugar sorry flour",
    ],
)
def test_applies_and_flags_self_correction(script):
    ingredients = parse_script(f"you need {script}").ingredients
    assert [(item.quantity, item.unit, item.name, item.needs_review) for item in ingredients] == [
        (3, "cup", "flour", True)
    ]


def test_corrects_spoken_duration():
    assert parse_script("bake for twenty minutes no thirty minutes").steps[0].timer_seconds == 1800


def test_keeps_corrected_words_in_transcript():
    assert parse_script("add two no three eggs | mix well").transcript == "Add 2 no 3 eggs. Mix well."


@pytest.mark.parametrize(
    ("script", "expected"),
    [
        ("two? cups of flour", True),
        ("two cups? of flour", True),
        ("two cups of flour?", True),
        ("two cups of? flour", False),
    ],
)
def test_flags_doubtful_word(script, expected):
    assert parse_script(script).ingredients[0].needs_review is expected


@pytest.mark.parametrize(
    ("opening", "author"),
    [
        ("okay so this is my aunt rosa's lentil soup", "Aunt Rosa"),
        ("grandma's lentil soup", "Grandma"),
        ("this is my mother's recipe for lentil soup", "Mother"),
        ("here's how i make lentil soup | i got this recipe from my uncle", "Uncle"),
        ("hello everyone | today we're making lentil soup for six people", None),
    ],
)
def test_reads_title_and_author(opening, author):
    draft = parse_script(f"{opening} | you need two cups of lentils")
    assert (draft.title, draft.original_author) == ("Lentil Soup", author)


@pytest.mark.parametrize("phrase", ["it serves six", "enough for six", "for six people", "this makes six"])
def test_reads_servings(phrase):
    assert parse_script(f"pancakes | {phrase} | you need two eggs").base_servings == 6


def test_writes_steps_without_remarks():
    draft = parse_script(
        "first you whisk the eggs then bake at three fifty for forty five minutes | thanks for watching"
    )
    assert [step.text for step in draft.steps] == ["Whisk the eggs.", "Bake at 350 for 45 minutes."]
