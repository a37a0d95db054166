"""Decides which foods are visible, and whether in the dish, on it, beside it or on the table."""

import math
from collections import defaultdict
from enum import Enum, auto

from kinspoon.covers.plan import Piece
from kinspoon.covers.planning.catalog import CatalogEntry
from kinspoon.covers.planning.foods import Food
from kinspoon.covers.planning.profiles import FormProfile

SAVORY_GARNISH_TAGS = frozenset({"herb", "garnish"})
SWEET_GARNISH_TAGS = frozenset({"sweet_garnish"})
# Juiced or pureed fruit still appears cut, as a garnish or side.
RECOGNIZABLE_TAGS = frozenset({"citrus", "fruit"})
# Foods with these tags are in most recipes, so they identify one poorly.
COMMON_FOOD_TAGS = frozenset({"dairy", "aromatic"})
TITLE_WEIGHT_FACTOR = 3.0
SHARE_STEP = 0.125


class Placement(Enum):
    PIECE = auto()
    GARNISH = auto()
    SIDE = auto()


def select_placements(food: Food, profile: FormProfile, is_sweet: bool) -> set[Placement]:
    tags = (food.flavor or food.entry).tags
    is_form_garnish = bool(tags & profile.garnish_tags) and (food.is_in_title or not profile.is_blended)
    if food.is_dissolved:
        if tags & RECOGNIZABLE_TAGS & profile.side_tags:
            return {Placement.SIDE}
        return {Placement.GARNISH} if tags & RECOGNIZABLE_TAGS and is_form_garnish else set()
    if food.is_for_serving and tags & profile.side_tags:
        return {Placement.SIDE}
    if tags & (SWEET_GARNISH_TAGS if is_sweet else SAVORY_GARNISH_TAGS):
        return {Placement.GARNISH}
    if food.is_garnish or food.is_for_serving:
        return set() if tags & {"starch", "bread"} else {Placement.GARNISH}
    placements = {Placement.GARNISH} if is_form_garnish else set()
    if tags & profile.piece_tags or (not is_sweet and tags & profile.savory_piece_tags):
        return placements | {Placement.PIECE}
    if "citrus" in tags and "fruit" in profile.piece_tags and "vegetable" in profile.piece_tags and food.is_in_title:
        return {Placement.PIECE}
    return placements or ({Placement.SIDE} if tags & profile.side_tags else set())


def compute_visual_weight(food: Food) -> float:
    return food.grams * food.entry.prominence * (TITLE_WEIGHT_FACTOR if food.is_in_title else 1)


def build_piece(food: Food, share: float) -> Piece | None:
    entry = food.flavor or food.entry
    shape = entry.cuts.get(food.cut, entry.shape) if food.cut else entry.shape
    if shape is None:
        return None
    return Piece(
        ingredient=entry.name,
        shape=shape,
        color=entry.color,
        skin_color=entry.skin_color,
        share=max(1, round(share / SHARE_STEP)) * SHARE_STEP,
        scale=entry.scale if shape is entry.shape else 1.0,
        is_browned=entry.is_browned,
    )


def build_pieces(foods: list[Food], max_count: int, min_share: float = 0.0) -> tuple[Piece, ...]:
    """Return one piece per ingredient, largest first. Shares grow with the square root of the visual weight."""
    foods_by_name: defaultdict[str, list[Food]] = defaultdict(list)
    for food in sorted(foods, key=compute_visual_weight, reverse=True):
        foods_by_name[(food.flavor or food.entry).name].append(food)
    main_foods = [same_foods[0] for same_foods in foods_by_name.values()][:max_count]
    shares = [math.sqrt(compute_visual_weight(food) / compute_visual_weight(main_foods[0])) for food in main_foods]
    pieces = (build_piece(food, share) for food, share in zip(main_foods, shares, strict=True) if share >= min_share)
    return tuple(filter(None, pieces))


def build_whole_piece(entry: CatalogEntry) -> Piece | None:
    if entry.whole_shape is None:
        return None
    keeps_shape = entry.whole_shape is entry.shape
    return Piece(
        ingredient=entry.name,
        shape=entry.whole_shape,
        color=entry.whole_color or entry.skin_color or entry.color,
        skin_color=entry.skin_color if keeps_shape else None,
        scale=entry.scale if keeps_shape else 1.0,
    )


def select_whole_ingredients(foods: list[Food], max_count: int) -> tuple[Piece, ...]:
    """Return the foods that best identify the recipe: those in the title, then uncommon ones, then by weight."""

    def get_rank(food: Food) -> tuple[bool, bool, float]:
        return food.is_in_title, not food.entry.tags & COMMON_FOOD_TAGS, food.grams

    entries = (food.flavor or food.entry for food in sorted(foods, key=get_rank, reverse=True))
    pieces_by_shape: dict[str, Piece] = {}
    for piece in filter(None, map(build_whole_piece, entries)):
        pieces_by_shape.setdefault(piece.shape, piece)
    return tuple(pieces_by_shape.values())[:max_count]
