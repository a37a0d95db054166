"""Selects the dish form from the title's head noun, then from the ingredients and method."""

from collections.abc import Iterable
from dataclasses import dataclass

from kinspoon.covers.classification.head_nouns import rank_head_nouns, rank_step_names
from kinspoon.covers.classification.vocabulary import Family, FormRule, load_vocabulary
from kinspoon.covers.dish_forms import FALLBACK_DISH_FORM, get_dish_form
from kinspoon.covers.recipe import CoverRecipe
from kinspoon.covers.recipe_text import RecipeText, build_recipe_text

METHOD_FAMILY = "method"
BAKED_SWEET_FAMILY = "baked_sweet"


@dataclass(frozen=True)
class Classification:
    dish_form: str
    variant: str


def find_form_rule(rules: Iterable[FormRule], text: RecipeText) -> FormRule | None:
    """Return the first of rules that holds and selects a dish form, following delegations."""
    for rule in rules:
        if not rule.matches_recipe(text):
            continue
        result = find_form_rule(load_vocabulary().families[rule.family].rules, text) if rule.family else rule
        if result:
            return result
    return None


def rank_families(title: str, text: RecipeText) -> list[Family]:
    families = load_vocabulary().families
    head_nouns = rank_head_nouns(title)
    # A baked sweet can be named after a flavor alone: "Cherry winks".
    is_flavor_name = bool(head_nouns) and head_nouns[0].is_ingredient and head_nouns[0].is_side
    flavor_families = [families[BAKED_SWEET_FAMILY]] if is_flavor_name else []
    return [*flavor_families, *head_nouns, *rank_step_names(text), families[METHOD_FAMILY]]


def select_form_rule(title: str, text: RecipeText) -> FormRule | None:
    rule = find_form_rule((rule for family in rank_families(title, text) for rule in family.rules), text)
    if rule is None or rule.dish_form is None:
        return None
    return find_form_rule(load_vocabulary().override_rules.get(rule.dish_form, ()), text) or rule


def select_variant(dish_form: str, text: RecipeText) -> str:
    rules = load_vocabulary().variant_rules.get(dish_form, ())
    return next((rule.variant for rule in rules if rule.matches_recipe(text)), get_dish_form(dish_form).variants[0])


def classify_recipe(recipe: CoverRecipe, dish_form: str | None = None) -> Classification:
    """Classify recipe. A given dish_form overrides the form, and an unknown one raises ValueError."""
    text = build_recipe_text(recipe)
    rule = select_form_rule(recipe.title, text)
    detected_form = rule.dish_form if rule and rule.dish_form else FALLBACK_DISH_FORM
    selected_form = dish_form or detected_form
    if rule and rule.variant and selected_form == detected_form:
        return Classification(selected_form, rule.variant)
    return Classification(selected_form, select_variant(selected_form, text))
