import pytest

from kinspoon.covers.dish_forms import list_dish_forms
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.planning import compute_recipe_fingerprint, plan_cover
from kinspoon.covers.planning.colors import plan_colors
from kinspoon.covers.planning.profiles import get_form_profile
from kinspoon.covers.recipe import CoverIngredient, CoverRecipe
from kinspoon.covers.recipe_text import build_recipe_text

FLOUR = CoverIngredient("flour", 2, "cup")
PENNE = CoverIngredient("penne", 400, "g")
VARIANTS = [(dish_form.id, variant) for dish_form in list_dish_forms() for variant in dish_form.variants]


def plan_recipe(title, *ingredients, step=""):
    return plan_cover(CoverRecipe(title, ingredients, (step,)))


def list_names(pieces):
    return [piece.ingredient for piece in pieces]


@pytest.mark.parametrize(("sauce_name", "expected_channel_index"), [("tomato sauce", 0), ("pesto", 1)])
def test_sauce_takes_the_hue_of_its_ingredient(sauce_name, expected_channel_index):
    plan = plan_recipe("Penne", PENNE, CoverIngredient(sauce_name, 1, "cup"))

    assert plan.colors.sauce.get_color().argmax() == expected_channel_index


def test_cream_lightens_a_tomato_sauce():
    tomato_sauce = CoverIngredient("tomato sauce", 1, "cup")
    plain = plan_recipe("Penne", PENNE, tomato_sauce)
    creamy = plan_recipe("Penne", PENNE, tomato_sauce, CoverIngredient("cream", 1, "cup"))

    assert creamy.colors.sauce.luminance > plain.colors.sauce.luminance


def test_recipe_without_a_sauce_has_no_sauce_color():
    assert plan_recipe("Penne", PENNE).colors.sauce is None


def test_cocoa_darkens_a_batter():
    assert plan_recipe("Cake", CoverIngredient("cocoa", 0.5, "cup"), FLOUR).colors.base.luminance < 0.4


def test_cocoa_in_the_frosting_leaves_the_cake_pale():
    colors = plan_recipe("Layer cake", FLOUR, CoverIngredient("cocoa", 0.5, "cup"), step="Make the frosting.").colors

    assert colors.frosting.luminance < 0.4 < colors.base.luminance


def test_listed_walnuts_become_pieces():
    assert list_names(plan_recipe("Brownies", FLOUR, CoverIngredient("walnuts", 1, "cup")).pieces) == ["walnut"]


def test_unlisted_walnuts_stay_invisible():
    assert plan_recipe("Walnut brownies", FLOUR, step="Add walnuts if you like.").visible_ingredients == []


def test_chicken_stock_draws_no_chicken():
    plan = plan_recipe("Chili", CoverIngredient("kidney beans", 2, "can"), CoverIngredient("chicken stock", 2, "cup"))

    assert plan.visible_ingredients == ["kidney bean"]


@pytest.mark.parametrize(
    ("note", "step", "expected_shape"),
    [
        ("diced", "", PieceShape.DICE),
        ("sliced", "", PieceShape.SLICE),
        (None, "Grate the carrots.", PieceShape.SHRED),
    ],
)
def test_cut_selects_the_shape(note, step, expected_shape):
    plan = plan_recipe("Salad", CoverIngredient("carrots", 3, note=note), step=step)

    assert plan.pieces[0].shape is expected_shape


def test_ground_meat_becomes_meatballs_when_the_steps_shape_it():
    plan = plan_recipe("Spaghetti", CoverIngredient("ground beef", 1, "lb"), step="Brown the meatballs.")

    assert plan.pieces[0].shape is PieceShape.BALL


def test_melted_chocolate_leaves_no_pieces():
    plan = plan_recipe("Cookies", FLOUR, CoverIngredient("chocolate chips", 1, "cup"), step="Melt the chips.")

    assert plan.pieces == ()


def test_larger_amount_gets_the_larger_share():
    corn, peas = plan_recipe("Salad", CoverIngredient("peas", 50, "g"), CoverIngredient("corn", 500, "g")).pieces

    assert (corn.ingredient, peas.ingredient) == ("corn", "pea")
    assert corn.share > peas.share


def test_rice_to_serve_becomes_a_side():
    assert list_names(plan_recipe("Curry", CoverIngredient("rice", note="to serve")).sides) == ["rice"]


def test_extra_amount_for_serving_keeps_a_food_in_the_dish():
    plan = plan_recipe("Muffins", FLOUR, CoverIngredient("blueberries", 1, "cup", "plus more for serving"))

    assert list_names(plan.pieces) == ["blueberry"]


def test_title_ingredient_leads_the_whole_ingredients():
    plan = plan_recipe("Lemon muffins", CoverIngredient("apples", 4), CoverIngredient("lemon juice", 1, "tbsp"))

    assert list_names(plan.whole_ingredients) == ["lemon", "apple"]


def test_pan_count_sets_the_layer_count():
    assert plan_recipe("Layer cake", FLOUR, step="Grease three 8-inch round cake pans.").layer_count == 3


def test_blended_food_leaves_no_pieces():
    kale = CoverIngredient("kale", 200, "g", "chopped")
    plan = plan_recipe("Penne", kale, step="Put the oil in a blender. Add the kale. Blitz until smooth.")

    assert plan.pieces == ()


def test_food_shredded_in_a_processor_keeps_its_pieces():
    plan = plan_recipe("Slaw", CoverIngredient("cabbage", 1), step="In a food processor, shred it all: cabbage too.")

    assert list_names(plan.pieces) == ["cabbage"]


def test_pureed_title_vegetable_garnishes_its_soup():
    plan = plan_recipe("Broccoli soup", CoverIngredient("broccoli", 1), step="Put the broccoli in a blender.")

    assert list_names(plan.garnish) == ["broccoli"]


@pytest.mark.parametrize(
    ("step", "expected_shapes"), [("Hard-boil the eggs.", [PieceShape.EGG_HALF]), ("Whisk the eggs with oil.", [])]
)
def test_egg_shows_only_when_the_steps_cook_it_alone(step, expected_shapes):
    plan = plan_recipe("Salad", CoverIngredient("eggs", 4), step=step)

    assert [piece.shape for piece in plan.pieces] == expected_shapes


def test_sliced_garlic_leaves_no_pieces():
    assert plan_recipe("Spaghetti", CoverIngredient("garlic", 4, note="sliced")).pieces == ()


def test_title_protein_leads_heavier_ingredients():
    plan = plan_recipe("Chicken soup", CoverIngredient("black beans", 3, "can"), CoverIngredient("chicken", 100, "g"))

    assert list_names(plan.pieces) == ["chicken", "black bean"]


@pytest.mark.parametrize(
    ("name", "expected_shape"), [("dried basil", PieceShape.FLECK), ("fresh or dried basil", PieceShape.LEAF_CLUSTER)]
)
def test_only_a_fresh_herb_shows_its_leaves(name, expected_shape):
    assert plan_recipe("Penne", CoverIngredient(name)).garnish[0].shape is expected_shape


def test_heavy_toppings_do_not_displace_the_herb():
    toppings = [CoverIngredient(name, 1, "cup") for name in ("walnuts", "almonds", "parmesan")]

    assert "basil" in list_names(plan_recipe("Penne", *toppings, CoverIngredient("basil", 1, "sprig")).garnish)


def test_raw_tomatoes_make_no_sauce_under_a_fillet():
    plan = plan_recipe("Grilled cod", CoverIngredient("cod", 4), CoverIngredient("tomatoes", 3), step="Grill.")

    assert plan.colors.sauce is None


def compute_salad_fingerprint(*ingredients):
    return compute_recipe_fingerprint(CoverRecipe("Salad", ingredients))


def test_new_visible_ingredient_changes_the_fingerprint_of_a_full_dish():
    foods = [CoverIngredient(name) for name in ("apple", "beet", "carrot", "celery", "corn", "cucumber", "feta")]

    assert compute_salad_fingerprint(*foods) != compute_salad_fingerprint(*foods, CoverIngredient("tuna"))


def test_new_cut_changes_the_fingerprint():
    diced, sliced = (CoverIngredient("carrots", note=note) for note in ("diced", "sliced"))

    assert compute_salad_fingerprint(diced) != compute_salad_fingerprint(sliced)


def test_invisible_ingredient_keeps_the_fingerprint():
    carrots = CoverIngredient("carrots")

    assert compute_salad_fingerprint(carrots) == compute_salad_fingerprint(carrots, CoverIngredient("salt"))


@pytest.mark.parametrize(("dish_form_id", "variant"), VARIANTS)
def test_variant_has_a_base_color_without_ingredients(dish_form_id, variant):
    colors = plan_colors(get_form_profile(dish_form_id, variant), [], build_recipe_text(CoverRecipe("")))

    assert colors.base.luminance > 0
