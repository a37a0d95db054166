import pytest

from kinspoon.covers.classification.classifier import Classification, classify_recipe
from kinspoon.covers.classification.vocabulary import FormRule
from kinspoon.covers.recipe import CoverIngredient, CoverRecipe


def build_recipe(title, ingredient_names="", step=""):
    return CoverRecipe(title, tuple(map(CoverIngredient, ingredient_names.split(", "))), (step,))


@pytest.mark.parametrize(
    ("title", "expected_form"),
    [
        ("Chicken pot pie", "covered_pie"),
        ("Chicken pot pie soup", "chunky_soup"),
        ("Crab cakes", "patties"),
        ("Pizza sauce", "pouring_sauce"),
        ("Apple pie bars", "bars"),
        ("Cookies and cream fudge", "bars"),
        ("Trout with dill sauce", "fish_fillet"),
        ("Pork chops and gravy", "cutlets"),
        ("Pork tacos & slaw", "tacos"),
        ("Meatball and rice soup", "chunky_soup"),
        ("Quinoa and bean salad", "chopped_salad"),
        ("Crab and artichoke dip", "dip"),
        ("Sea bass, fennel, orange", "fish_fillet"),
        ("Tart of plums and almonds", "open_pie"),
        ("Cream of leek soup", "smooth_soup"),
        ("Muffins that taste like doughnuts", "muffins"),
        ("Mushrooms on toast", "sandwich"),
        ("Tacos de pollo", "tacos"),
        ("Pancakes, egg free", "pancakes"),
        ("Kjötsúpa (Icelandic lamb soup)", "chunky_soup"),
        ("Friday cod (with rice)", "fish_fillet"),
        ("BEST EVER BROWNIES!!! | Soup & Salad Blog", "bars"),
    ],
)
def test_head_noun_selects_the_form(title, expected_form):
    assert classify_recipe(build_recipe(title)).dish_form == expected_form


@pytest.mark.parametrize(
    ("step", "expected_form"),
    [
        ("Bake in a loaf pan.", "loaf"),
        ("Bake in a 9-by-13-inch pan.", "sheet_cake"),
        ("Pour into a Bundt pan.", "ring_cake"),
        ("Spread frosting between the layers.", "layer_cake"),
        ("Line a springform pan.", "single_layer_cake"),
    ],
)
def test_pan_selects_the_form_of_a_cake(step, expected_form):
    assert classify_recipe(build_recipe("Lemon cake", "flour, sugar, lemons", step)).dish_form == expected_form


@pytest.mark.parametrize(
    ("ingredient_name", "step", "expected_form"),
    [
        ("whole chicken", "Roast for an hour.", "roast_bird"),
        ("chicken drumsticks", "Bake.", "chicken_pieces"),
        ("chicken breasts", "Sear.", "cutlets"),
        ("chicken breasts", "Toss in a hot wok.", "stir_fry"),
        ("chicken breasts", "Thread onto skewers.", "skewers"),
    ],
)
def test_cut_and_method_select_the_form_of_an_ingredient(ingredient_name, step, expected_form):
    assert classify_recipe(build_recipe("Lemon chicken", ingredient_name, step)).dish_form == expected_form


def test_method_selects_the_form_of_an_unnamed_dish():
    recipe = build_recipe("Aunt Vi's favorites", "flour, sugar, butter", "Drop by spoonfuls and bake.")

    assert classify_recipe(recipe).dish_form == "drop_cookies"


@pytest.mark.parametrize(
    ("recipe", "expected_form"),
    [
        (build_recipe("Chicken cobbler", "chicken, onion", "Bake."), "casserole"),
        (build_recipe("Salmon mousse", "salmon, chives", "Chill."), "dip"),
        (build_recipe("Ham baguette", "baguette, ham", "Split and fill."), "sandwich"),
        (build_recipe("Church spaghetti", "spaghetti, mozzarella", "Bake in a 9x13 pan."), "casserole"),
        (build_recipe("Greek pitas", "pitas, lamb", "Fill."), "tacos"),
    ],
)
def test_method_overrules_the_title(recipe, expected_form):
    assert classify_recipe(recipe).dish_form == expected_form


def test_dish_named_in_the_steps_selects_the_form():
    recipe = build_recipe("Sunday special", "flour, butter", "Mix in the bowl. Cool the scones on a rack.")

    assert classify_recipe(recipe).dish_form == "scones"


def test_baked_sweet_named_after_a_flavor_follows_its_method():
    recipe = build_recipe("Coffee dreams", "flour, sugar, coffee", "Bake and cut into bars.")

    assert classify_recipe(recipe).dish_form == "bars"


@pytest.mark.parametrize(
    "title", ["", "Sunday special", "Crispy whatnots", "肉じゃが", "Mum's usual with tomato sauce"]
)
def test_unknown_dish_falls_back_to_a_still_life(title):
    assert classify_recipe(build_recipe(title, "onions")).dish_form == "still_life"


@pytest.mark.parametrize(
    ("recipe", "expected_variant"),
    [
        (build_recipe("Belgian waffles"), "waffle"),
        (build_recipe("Dad's meat loaf"), "meatloaf"),
        (build_recipe("Banana bread", "bananas, flour, baking soda"), "quick_bread"),
        (build_recipe("Weeknight pasta", "fusilli"), "spirals"),
        (build_recipe("Cherry pie", "cherries, sugar", "Weave a lattice."), "lattice"),
    ],
)
def test_recipe_selects_the_variant(recipe, expected_variant):
    assert classify_recipe(recipe).variant == expected_variant


@pytest.mark.parametrize(
    ("recipe", "expected_form"),
    [
        (build_recipe("Surf and turf", "sirloin, lobster"), "steak"),
        (build_recipe("Surf and turf", "sausages, squid"), "sausages"),
        (build_recipe("Apple lasagna", "apples, sugar, cinnamon", "Bake until bubbly."), "cobbler"),
        (build_recipe("Pear and sausage lasagna", "pears, sausage, onion, garlic", "Bake until bubbly."), "lasagna"),
        (build_recipe("Toasted mac and cheese", "macaroni, bread", "Fry the sandwiches."), "sandwich"),
        (build_recipe("Mac and cheese", "macaroni, bread", "Crumble the sandwich bread on top."), "short_pasta"),
        (build_recipe("Lazy peach pie", "peaches, oats, sugar", "Cover with the oat mixture."), "cobbler"),
        (build_recipe("Lemon posset and almond brittle"), "dessert_cup"),
    ],
)
def test_evidence_refines_the_form_that_the_title_names(recipe, expected_form):
    assert classify_recipe(recipe).dish_form == expected_form


def test_chosen_form_overrides_the_title():
    recipe = build_recipe("Belgian waffles", "flour", "Top with streusel.")

    assert classify_recipe(recipe, "muffins") == Classification("muffins", "streusel")


def test_choosing_the_detected_form_keeps_its_variant():
    assert classify_recipe(build_recipe("Belgian waffles"), "pancakes").variant == "waffle"


def test_unknown_chosen_form_raises_an_error():
    with pytest.raises(ValueError, match="unknown dish_form_id 'haggis'"):
        classify_recipe(build_recipe("Stew"), "haggis")


def test_rule_rejects_a_variant_of_another_form():
    with pytest.raises(ValueError, match="has no variant 'waffle'"):
        FormRule(dish_form="stew", variant="waffle")
