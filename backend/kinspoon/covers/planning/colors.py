"""Derives the color of each part of a dish from the recipe's foods."""

import colorsys
from dataclasses import dataclass

import numpy as np

from kinspoon.covers.color_ramps import ColorRamp, format_color, parse_color
from kinspoon.covers.plan import DishColors
from kinspoon.covers.planning.cuts import MELTABLE_TAG
from kinspoon.covers.planning.foods import Food
from kinspoon.covers.planning.profiles import ALL_FOODS_TAG, ColorRule, FormProfile, load_color_sources
from kinspoon.covers.recipe_text import RecipeText

TITLE_TINT_FACTOR = 2.0
# Colors below this saturation, such as cream, mix with any hue.
MIN_CHROMATIC_SATURATION = 0.4
# Largest hue distance from the dominant tint, in turns. Mixing more distant hues gives gray.
MAX_HUE_DISTANCE = 0.14
MIN_CHANNEL_VALUE = 0.02


@dataclass(frozen=True)
class Tint:
    color: ColorRamp
    weight: float


def list_tints(foods: list[Food], tint_tag: str) -> list[Tint]:
    tints = []
    for food in foods:
        is_unmelted = MELTABLE_TAG in food.entry.tags and not food.is_dissolved
        if tint_tag not in {ALL_FOODS_TAG, *food.entry.tags} or is_unmelted or food.is_garnish or food.is_for_serving:
            continue
        weight = food.grams * food.depicted_entry.tint_strength
        tints.append(Tint(food.tint_color, weight * (TITLE_TINT_FACTOR if food.is_in_title else 1)))
    return tints


def get_hue(color: ColorRamp) -> float | None:
    """Return the hue of color in turns, or None if it is neutral."""
    hue, saturation, _ = colorsys.rgb_to_hsv(*color.get_color().tolist())
    return hue if saturation >= MIN_CHROMATIC_SATURATION else None


def remove_clashing_tints(tints: list[Tint]) -> list[Tint]:
    hues = [(tint, get_hue(tint.color)) for tint in sorted(tints, key=lambda tint: -tint.weight)]
    dominant_hue = next((hue for _, hue in hues if hue is not None), 0.0)
    return [tint for tint, hue in hues if hue is None or abs((hue - dominant_hue + 0.5) % 1 - 0.5) <= MAX_HUE_DISTANCE]


def mix_tints(base: Tint, tints: list[Tint]) -> ColorRamp:
    """Mix subtractively, by the weighted geometric mean of each stop, and keep the finish of base."""
    mixed_tints = [base, *remove_clashing_tints(tints)]
    stops = np.array([[parse_color(stop) for stop in tint.color.stops] for tint in mixed_tints])
    weights = [tint.weight for tint in mixed_tints]
    mixed_stops = np.exp(np.average(np.log(np.maximum(stops, MIN_CHANNEL_VALUE)), axis=0, weights=weights))
    return base.color.model_copy(update={"stops": tuple(format_color(stop) for stop in mixed_stops)})


def apply_color_rule(rule: ColorRule, foods: list[Food], text: RecipeText) -> ColorRamp | None:
    if rule.source:
        return resolve_color(rule.source, foods, text)
    section_foods = [food for food in foods if rule.section in (None, food.section)]
    color = rule.color
    if rule.tag:
        tagged_foods = [food for food in section_foods if rule.tag in food.entry.tags]
        if not tagged_foods:
            return None
        main_food = max(tagged_foods, key=lambda food: (food.is_in_title, food.grams * food.entry.prominence))
        color = color or main_food.color
    if color is None or rule.tint_tag is None:
        return color
    tints = list_tints(section_foods, rule.tint_tag)
    if sum(tint.weight for tint in tints) < rule.min_tint_grams:
        return None
    return mix_tints(Tint(color, rule.base_grams), tints)


def resolve_color(source_id: str, foods: list[Food], text: RecipeText) -> ColorRamp | None:
    rules = (rule for rule in load_color_sources()[source_id] if rule.matches_recipe(text))
    return next(filter(None, (apply_color_rule(rule, foods, text) for rule in rules)), None)


def plan_colors(profile: FormProfile, foods: list[Food], text: RecipeText) -> DishColors:
    colors = {part: resolve_color(source_id, foods, text) for part, source_id in profile.colors.items()}
    return DishColors.model_validate(colors)
