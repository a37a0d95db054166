import json
import unicodedata

import pytest

from kinspoon.extraction.errors import ExtractionError
from kinspoon.extraction.link import extract_from_html
from kinspoon.extraction.text import extract_from_text

URL = "https://recipes.invalid/crepes"
STEPS = ["Whisk the flour with the eggs.", "Rest the batter for 20 minutes.", "Fry thin rounds in a hot pan."]
INGREDIENTS_HTML = "<ul><li>1½ cups flour</li><li>2 eggs</li><li>crème fraîche</li></ul>"
RECIPE_PAGE = f"""<html><head><meta charset="utf-8"><title>Sunday Crêpes | Example Kitchen</title></head>
<body><nav><ul><li>10 chicken dinners</li><li>5 apple desserts</li></ul></nav>
<h1>Sunday Crêpes</h1>
<p>It rained all weekend, and nobody in the house felt like going out to the bakery.</p>
<dl><dt>Serves</dt><dd>6</dd><dt>Prep time</dt><dd>10 minutes</dd></dl>
<h2>Ingredients</h2>
{INGREDIENTS_HTML}
<h2>Method</h2>
<ol><li>{"</li><li>".join(STEPS)}</li></ol>
<div id="comments"><p>Add 2 cups of sugar and bake it for an hour instead.</p></div>
</body></html>"""


def extract_page(html):
    return extract_from_html(html.encode(), URL)


def extract_markup(body="", **fields):
    recipe = {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Crêpes",
        "recipeIngredient": ["1 cup flour", "2 eggs"],
        "recipeInstructions": STEPS,
    }
    return extract_page(f'<script type="application/ld+json">{json.dumps(recipe | fields)}</script>{body}')


def build_section(name, texts):
    return {
        "@type": "HowToSection",
        "name": name,
        "itemListElement": [{"@type": "HowToStep", "text": text} for text in texts],
    }


@pytest.mark.parametrize(
    "instructions",
    [
        pytest.param([build_section("Make the batter", STEPS[:2]), build_section("Cook", STEPS[2:])], id="sections"),
        pytest.param(" ".join(STEPS), id="one paragraph"),
        pytest.param(
            " ".join(f"{number}. {step}" for number, step in enumerate(STEPS, start=1)), id="numbered paragraph"
        ),
        pytest.param(["Instructions", "Mixing", *STEPS], id="headings as steps"),
    ],
)
def test_reads_markup_steps(instructions):
    assert [step.text for step in extract_markup(recipeInstructions=instructions).steps] == STEPS


@pytest.mark.parametrize(
    ("recipe_yield", "expected"),
    [
        ("6 (3 dumplings each)", (6, False)),
        (8, (8, False)),
        (["1 loaf", "10 servings"], (10, False)),
        (None, (4, True)),
    ],
)
def test_reads_markup_yield(recipe_yield, expected):
    draft = extract_markup(recipeYield=recipe_yield)
    assert (draft.base_servings, draft.servings_need_review) == expected


def test_derives_cook_time_from_total():
    assert extract_markup(prepTime="PT15M", totalTime="PT1H").cook_min == 45


def test_reads_markup_author():
    assert extract_markup(author={"@type": "Person", "name": "Ida Berg"}).original_author == "Ida Berg"


def test_converts_category_and_cuisine_to_tags():
    assert extract_markup(recipeCategory=["Breakfast", "Dessert"], recipeCuisine="French").tags == [
        "breakfast",
        "dessert",
        "french",
    ]


def test_reads_heading_among_markup_ingredients_as_section():
    draft = extract_markup(recipeIngredient=["2 eggs", "For the sauce:", "1 cup cream"])
    assert [(item.section, item.name) for item in draft.ingredients] == [(None, "eggs"), ("For the sauce", "cream")]


def test_completes_partial_markup_from_page_text():
    draft = extract_markup(RECIPE_PAGE, recipeIngredient=[], recipeInstructions=[])
    assert draft == extract_page(RECIPE_PAGE).model_copy(update={"title": "Crêpes"})


def test_reads_page_without_markup_like_pasted_text():
    lines = ["Sunday Crêpes", "Serves 6", "Prep time: 10 minutes", "1½ cups flour", "2 eggs", "crème fraîche", *STEPS]
    assert extract_page(RECIPE_PAGE) == extract_from_text("\n".join(lines))


@pytest.mark.parametrize(
    "ingredients_html",
    [
        pytest.param("<p>1½ cups flour<br>2 eggs<br>crème fraîche</p>", id="line breaks"),
        pytest.param("<table><tr><td>1½ cups<td>flour<tr><td>2<td>eggs<tr><td><td>crème fraîche</table>", id="table"),
        pytest.param(
            INGREDIENTS_HTML.replace("1½ cups ", "<span>1½</span><span>cups</span><i></i>"), id="unspaced spans"
        ),
        pytest.param(
            f"{INGREDIENTS_HTML}<h3>Metric</h3>{INGREDIENTS_HTML.replace('1½ cups', '180 g')}", id="second unit system"
        ),
    ],
)
def test_reads_ingredient_layout(ingredients_html):
    assert extract_page(RECIPE_PAGE.replace(INGREDIENTS_HTML, ingredients_html)) == extract_page(RECIPE_PAGE)


def test_keeps_similar_list_in_other_section():
    page = RECIPE_PAGE.replace(INGREDIENTS_HTML, f"{INGREDIENTS_HTML}<h3>Topping</h3>{INGREDIENTS_HTML}")
    assert [item.section for item in extract_page(page).ingredients] == [None] * 3 + ["Topping"] * 3


def test_reads_recipe_written_as_prose():
    text = "Boil two cups of water, add one cup of rice and simmer for 15 minutes."
    page = f"<html><title>Rice</title><body><article><p>{text}</p></article></body></html>"
    assert [item.name for item in extract_page(page).ingredients] == ["water", "rice"]


@pytest.mark.parametrize(
    "page_bytes",
    [
        pytest.param(RECIPE_PAGE.replace("\n", "\r\n").encode(), id="CRLF"),
        pytest.param(RECIPE_PAGE.encode("utf-8-sig"), id="byte-order mark"),
        pytest.param(RECIPE_PAGE.encode("utf-16"), id="UTF-16"),
        pytest.param(RECIPE_PAGE.replace("utf-8", "windows-1252").encode("cp1252"), id="declared charset"),
        pytest.param(RECIPE_PAGE.encode("ascii", "xmlcharrefreplace"), id="character references"),
        pytest.param(unicodedata.normalize("NFD", RECIPE_PAGE).encode(), id="decomposed accents"),
        pytest.param(RECIPE_PAGE.upper().encode(), id="upper case"),
        pytest.param(RECIPE_PAGE.replace(" ", " \n\t ").encode(), id="stray spaces"),
    ],
)
def test_reads_page_variant_as_same_draft(page_bytes):
    assert extract_from_html(page_bytes, URL) == extract_page(RECIPE_PAGE)


@pytest.mark.parametrize(
    "page_bytes",
    [
        b"",
        b"<!--",
        b"\x89PNG\r\n\x00\x00",
        b"<h1>Council news</h1><ul><li>3 new roads<li>2 schools</ul><p>Check back for more news soon.</p>",
    ],
)
def test_rejects_page_without_recipe(page_bytes):
    with pytest.raises(ExtractionError, match=r"^No recipe found at this link$"):
        extract_from_html(page_bytes, URL)
