"""Assembles a CoverPlan from a recipe's classification, colors and visible foods."""

import re
from dataclasses import replace
from hashlib import sha256

from kinspoon.covers.classification.classifier import Classification, classify_recipe
from kinspoon.covers.dish_forms import FALLBACK_DISH_FORM
from kinspoon.covers.plan import CoverPlan
from kinspoon.covers.planning.colors import plan_colors
from kinspoon.covers.planning.foods import Food, resolve_foods
from kinspoon.covers.planning.placement import (
    Placement,
    build_garnish,
    build_pieces,
    select_placements,
    select_whole_ingredients,
)
from kinspoon.covers.planning.profiles import get_form_profile
from kinspoon.covers.recipe import CoverRecipe
from kinspoon.covers.recipe_text import RecipeText, build_recipe_text

MAX_PIECE_COUNT = 7
MIN_PIECE_SHARE = 0.14
MAX_GARNISH_COUNT = 3
MAX_SIDE_COUNT = 3
MAX_WHOLE_INGREDIENT_COUNT = 3
MAX_STILL_LIFE_INGREDIENT_COUNT = 6
NOMINAL_GRAMS = 100.0
LAYER_COUNTS = {"two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "2": 2, "3": 3, "4": 4, "5": 5, "6": 6}
# Matches "three layers" and "three 8 inch round cake pans" in normalized text.
LAYER_COUNT_PATTERN = re.compile(
    rf"\b({'|'.join(LAYER_COUNTS)}) (?:\d+ (?:inch|in|cm) )?(?:(?:round|cake|prepared|even) )*(?:layer|pan|tin)\b"
)


def find_layer_count(text: RecipeText) -> int | None:
    match = LAYER_COUNT_PATTERN.search(text.full_text)
    return LAYER_COUNTS[match[1]] if match else None


def build_plan(classification: Classification, foods: list[Food], text: RecipeText) -> CoverPlan:
    profile = get_form_profile(classification.dish_form, classification.variant)
    is_still_life = classification.dish_form == FALLBACK_DISH_FORM

    def filter_foods(placement: Placement) -> list[Food]:
        return [food for food in foods if placement in select_placements(food, profile, text.is_sweet)]

    pieces = build_pieces(filter_foods(Placement.PIECE), MAX_PIECE_COUNT, MIN_PIECE_SHARE)
    return CoverPlan(
        dish_form=classification.dish_form,
        variant=classification.variant,
        colors=plan_colors(profile, foods, text),
        pieces=tuple(
            piece.model_copy(update={"shape": profile.shapes.get(piece.shape, piece.shape)}) for piece in pieces
        ),
        garnish=build_garnish(filter_foods(Placement.GARNISH), MAX_GARNISH_COUNT),
        sides=build_pieces(filter_foods(Placement.SIDE), MAX_SIDE_COUNT),
        whole_ingredients=select_whole_ingredients(
            foods, MAX_STILL_LIFE_INGREDIENT_COUNT if is_still_life else MAX_WHOLE_INGREDIENT_COUNT
        ),
        layer_count=find_layer_count(text) if classification.dish_form == "layer_cake" else None,
    )


def plan_cover(recipe: CoverRecipe, dish_form: str | None = None) -> CoverPlan:
    """Plan the cover of recipe. dish_form is the user's choice of form; an unknown id raises ValueError."""
    text = build_recipe_text(recipe)
    return build_plan(classify_recipe(recipe, dish_form), resolve_foods(recipe, text), text)


def compute_recipe_fingerprint(recipe: CoverRecipe, dish_form: str | None = None) -> str:
    """Return a SHA-256 hex digest of what the cover of recipe shows, which no change of quantity affects."""
    text = build_recipe_text(recipe)
    foods = [replace(food, grams=NOMINAL_GRAMS) for food in resolve_foods(recipe, text)]
    foods.sort(key=lambda food: food.entry.name)
    plan = build_plan(classify_recipe(recipe, dish_form), foods, text)
    # The plan keeps only MAX_PIECE_COUNT pieces, and at the real quantities they can be other ones.
    solid_foods = [f"{food.entry.name} {food.shape}" for food in foods if not food.is_dissolved]
    return sha256("\n".join([plan.model_dump_json(), *solid_foods]).encode()).hexdigest()
