import unicodedata

import pytest

from kinspoon import limits
from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.text import extract_from_text

RECIPE_TEXT = """Pear Crème Tart
Serves 8 | Prep time: 30 minutes | Cook time: 1 hour 10 minutes

We had this tart every autumn.

Ingredients
For the crust:
- 2½ cups flour
- 1 cup butter, cut into
  small cubes
Filling
- 6 pears, peeled
- crème fraîche

Method
1. Rub the butter into the flour and chill for
30 minutes.
Do not overwork it.
2. Bake for 40 minutes.

Notes: Best on the first day.
"""


def list_ingredients(text):
    return [(item.quantity, item.unit, item.name) for item in extract_from_text(text).ingredients]


def list_steps(text):
    return [step.text for step in extract_from_text(text).steps]


def test_reads_title_servings_and_times():
    draft = extract_from_text(RECIPE_TEXT)
    assert (draft.title, draft.base_servings, draft.prep_min, draft.cook_min) == ("Pear Crème Tart", 8, 30, 70)


def test_assigns_ingredients_to_sections():
    sections = [(item.section, item.name) for item in extract_from_text(RECIPE_TEXT).ingredients]
    assert sections == [
        ("For the crust", "flour"),
        ("For the crust", "butter"),
        ("Filling", "pears"),
        ("Filling", "crème fraîche"),
    ]


def test_joins_wrapped_ingredient():
    assert extract_from_text(RECIPE_TEXT).ingredients[1].note == "cut into small cubes"


def test_joins_wrapped_numbered_step():
    assert list_steps(RECIPE_TEXT) == [
        "Rub the butter into the flour and chill for 30 minutes. Do not overwork it.",
        "Bake for 40 minutes.",
    ]


def test_keeps_introduction_and_tips_as_notes():
    assert extract_from_text(RECIPE_TEXT).notes == "We had this tart every autumn.\nBest on the first day."


@pytest.mark.parametrize(
    "variant",
    [
        pytest.param(RECIPE_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(RECIPE_TEXT.replace("\n", "\r"), id="CR"),
        pytest.param("\ufeff" + RECIPE_TEXT, id="byte-order mark"),
        pytest.param(unicodedata.normalize("NFD", RECIPE_TEXT), id="decomposed accents"),
        pytest.param(RECIPE_TEXT.upper(), id="upper case"),
        pytest.param(RECIPE_TEXT.replace(" ", " \xa0").replace("\n", " \n\t"), id="stray spaces"),
        pytest.param(RECIPE_TEXT.replace("- ", "• "), id="other bullets"),
        pytest.param(RECIPE_TEXT.replace("- ", ""), id="no bullets"),
        pytest.param(
            RECIPE_TEXT.replace("- ", "🍐 ").replace("2. ", "2\ufe0f\u20e3") + "#tart #easy", id="social post"
        ),
        pytest.param(RECIPE_TEXT.replace("Ingredients\n", "").replace("Method\n", ""), id="no headings"),
        pytest.param(RECIPE_TEXT.replace("1. ", "Step 1\n").replace("2. ", "Step 2\n"), id="step labels"),
        pytest.param("# " + RECIPE_TEXT.replace("Method", "## Method").replace("Serves", "**Serves:**"), id="Markdown"),
    ],
)
def test_reads_variant_as_same_draft(variant):
    assert extract_from_text(variant) == extract_from_text(RECIPE_TEXT)


def test_separates_lines_typed_without_capitals():
    text = "pancakes\n2 cups flour\n2 eggs\nmilk\nmix it all up\nfry 2 mins each side"
    assert (len(list_ingredients(text)), list_steps(text)) == (3, ["Mix it all up", "Fry 2 mins each side"])


def test_distinguishes_foods_from_verbs():
    text = "Dip\n1 cup yogurt\nCream cheese\nBrown sugar\nCream the cheese and sugar"
    assert list_steps(text) == ["Cream the cheese and sugar"]


@pytest.mark.parametrize(
    "title",
    [
        "Roast Chicken",
        "Three Bean Salad",
        "7 Layer Dip",
        "Pound Cake",
        "5 Minute Fudge",
        "Frosting",
        "Dump Cake - Jean B",
    ],
)
def test_reads_title_that_resembles_other_line(title):
    assert extract_from_text(f"{title}\n1 cup sugar\nMix well.").title == title


@pytest.mark.parametrize("first_line", ["2 eggs", "3 Pork Chops", "Preheat the oven"])
def test_invents_no_title(first_line):
    assert extract_from_text(f"{first_line}\n1 cup sugar").title == "Untitled recipe"


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Serves 4-6", (4, False)),
        ("Serves six.", (6, False)),
        ("12 servings", (12, False)),
        ("Makes about 2 dozen cookies", (24, False)),
        ("Yield: 1 loaf", (1, True)),
        ("Makes 3 cups", (4, True)),
        ("Makes 10 dozen", (99, True)),
        ("", (4, True)),
    ],
)
def test_reads_servings(line, expected):
    draft = extract_from_text(f"Treats\n{line}\n1 cup sugar")
    assert (draft.base_servings, draft.servings_need_review) == expected


def test_splits_run_on_ingredient_paragraph():
    text = (
        "SPONGE CAKE.\nOne cup of sugar, three eggs, well beaten, one-half cup of but-\n"
        "ter, two teaspoonfuls of\nbaking powder; beat well. Bake half an hour."
    )
    assert list_ingredients(text) == [
        (1, "cup", "sugar"),
        (3, None, "eggs"),
        (0.5, "cup", "butter"),
        (2, "tsp", "baking powder"),
    ]


def test_splits_list_without_amounts():
    assert [name for _, _, name in list_ingredients("Ingredients: eggs, butter, chives")] == [
        "eggs",
        "butter",
        "chives",
    ]


def test_finds_ingredients_inside_steps():
    text = (
        "Soup\nMelt two tablespoons of butter in a soup pot, add an onion and cook five minutes. Add a quart of milk."
    )
    assert list_ingredients(text) == [(2, "tbsp", "butter"), (1, None, "onion"), (1, "quart", "milk")]


def test_does_not_repeat_listed_ingredient_from_step():
    assert list_ingredients("Syrup\n2 cups sugar\nMelt 1 cup sugar.") == [(2, "cup", "sugar")]


def test_flags_step_ingredient_missing_from_list():
    ingredients = extract_from_text("Syrup\n2 cups sugar\nAdd 1 cup water and heat to 110 C briefly.").ingredients
    assert [(item.name, item.needs_review) for item in ingredients] == [("sugar", False), ("water", True)]


def test_joins_ingredient_wrapped_at_column_width():
    lines = [
        "3/4 cup (128 grams) semisweet chocolate",
        "chips",
        "salt",
        "Melt the chocolate in a bowl over a pan",
        "of hot water, stir in the salt and chill.",
    ]
    assert [name for _, _, name in list_ingredients("\n".join(lines))] == ["semisweet chocolate chips", "salt"]


def test_splits_single_paragraph_into_steps():
    text = "Cookies\n2 eggs\nBeat the eggs. Add 1 tsp. salt. Mix well. Bake 10 min. Cool on a rack."
    assert list_steps(text) == ["Beat the eggs.", "Add 1 tsp. salt. Mix well.", "Bake 10 min.", "Cool on a rack."]


@pytest.mark.parametrize(
    "line", ["12 tsp vanilla", "1 cup salt", "34 cups milk", "2 flour", "112 eggs", "cup sugar", "% cup sugar"]
)
def test_flags_implausible_amount(line):
    assert [item.needs_review for item in extract_from_text(f"Cake\n2 cups oats\n{line}").ingredients] == [False, True]


@pytest.mark.parametrize("text", ["", " \n\n", "hello how are you"])
def test_rejects_text_without_recipe(text):
    with pytest.raises(ExtractionError, match="No recipe found"):
        extract_from_text(text)


def test_rejects_text_over_length_limit():
    with pytest.raises(ExtractionError, match="too long"):
        extract_from_text("x" * (limits.MAX_PASTED_TEXT_LENGTH + 1))
