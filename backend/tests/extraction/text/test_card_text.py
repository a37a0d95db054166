import pytest

from kinspoon.extraction.draft import ImageRegion
from kinspoon.extraction.source_line import SourceLine
from kinspoon.extraction.text import extract_from_text, parse_recipe_lines


def build_region(top, height):
    return ImageRegion(page_index=0, left=0, top=top, width=1, height=height)


@pytest.mark.parametrize(
    "header",
    [
        "Recipe for: Molasses Cookies\nFrom the kitchen of Aunt Ida",
        "Recipe for\nMolasses Cookies\nFrom the kitchen of: Aunt Ida Serves",
        "RECIPE\nMolasses Cookies\nFrom the kitchen of\nAunt Ida",
        "Here's what's cookin': Molasses Cookies\nRecipe from the kitchen of Aunt Ida   Serves 6",
        "From: Aunt Ida\nMOLASSES COOKIES\nServes ____",
    ],
)
def test_reads_preprinted_fields(header):
    draft = extract_from_text(f"{header}\n1 c. molasses")
    assert (draft.title, draft.original_author, draft.notes, len(draft.ingredients)) == (
        "Molasses Cookies",
        "Aunt Ida",
        None,
        1,
    )


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ('2 " flour', (2, "cup", "flour")),
        ("1/2 do. milk", (0.5, "cup", "milk")),
        ('1 " brown "', (1, "cup", "brown sugar")),
        ("1 t. b.p.", (1, "tsp", "baking powder")),
        ("2 sq. choc.", (2, "square", "chocolate")),
        ("1 lg. onion", (1, None, "large onion")),
    ],
)
def test_expands_card_shorthand(line, expected):
    ingredient = extract_from_text(f"Cake\n1 c. white sugar\n{line}").ingredients[1]
    assert (ingredient.quantity, ingredient.unit, ingredient.name) == expected


def test_does_not_read_inch_mark_as_ditto():
    assert extract_from_text('Tea\n2 cups water\n1" piece ginger').ingredients[1].unit is None


def test_splits_two_columns_read_as_one_line():
    assert [item.name for item in extract_from_text("Cake\n1 cup sugar   2 eggs").ingredients] == ["sugar", "eggs"]


def test_lists_liquid_that_dissolves_ingredient():
    ingredients = extract_from_text("Cake\n1 tsp. soda dissolved in\n1 c. boiling water\n(over)").ingredients
    assert [(item.unit, item.name) for item in ingredients] == [("tsp", "soda"), ("cup", "boiling water")]


def test_completes_step_with_ingredients_below_it():
    draft = extract_from_text("Cake\nSift together:\n2 c. flour\n1 t. salt\nBake 1 hr.")
    assert [step.text for step in draft.steps] == ["Sift together: flour, salt", "Bake 1 hr."]


def test_passes_review_flag_to_ingredient():
    draft = parse_recipe_lines([SourceLine("1 cup milk"), SourceLine("2 eggs", needs_review=True)])
    assert [item.needs_review for item in draft.ingredients] == [False, True]


def test_flags_ditto_of_doubtful_line():
    draft = parse_recipe_lines([SourceLine("1 cup milk", needs_review=True), SourceLine('2 " flour')])
    assert draft.ingredients[1].needs_review


def test_merges_regions_of_wrapped_ingredient():
    lines = [
        SourceLine("2 cups of", region=build_region(0.25, 0.25)),
        SourceLine("flour", region=build_region(0.5, 0.25)),
    ]
    assert parse_recipe_lines(lines).ingredients[0].source_region == build_region(0.25, 0.5)


def test_splits_run_on_measures_around_unknown_food():
    draft = extract_from_text("Spice Cake\n1 t. zzyx ½ t. vanilla")
    assert [(row.quantity, row.name) for row in draft.ingredients] == [(1, "zzyx"), (0.5, "vanilla")]


def test_keeps_wrapped_introduction_out_of_ingredients():
    introduction = "These tender little squares of corn bread make\nany bowl of chili into a proper supper."
    draft = extract_from_text(f"Corn Bread\n{introduction}\n1 cup cornmeal\n{'Stir and bake it. ' * 9}")
    assert [row.name for row in draft.ingredients] == ["cornmeal"]


def test_keeps_ingredient_after_caption_that_ends_with_preposition():
    draft = extract_from_text("Corn Bread\nTHINGS TO START WITH\n1 CUP CORNMEAL\n2 EGGS")
    assert [row.quantity for row in draft.ingredients] == [1, 2]
