"""Decides which foods are visible, and whether in the dish, on it, beside it or on the table."""

import math
from enum import Enum, auto

from kinspoon.covers.plan import Piece
from kinspoon.covers.planning.catalog import CatalogEntry, Cut
from kinspoon.covers.planning.cuts import CITRUS_TAG, MELTABLE_TAG
from kinspoon.covers.planning.foods import Food
from kinspoon.covers.planning.profiles import FormProfile

HERB_TAG = "herb"
SAVORY_GARNISH_TAGS = frozenset({HERB_TAG, "garnish"})
SWEET_GARNISH_TAGS = frozenset({"sweet_garnish"})
ACCOMPANIMENT_TAGS = frozenset({"starch", "bread"})
NON_GARNISH_TAGS = ACCOMPANIMENT_TAGS | {"leaf"}
FRUIT_TAGS = frozenset({"citrus", "fruit"})
# Foods with these tags are in most recipes, so they identify one poorly.
COMMON_FOOD_TAGS = frozenset({"dairy", "aromatic", "spice"})
PROTEIN_TAG = "protein"
FALLBACK_PROP_TAG = "fallback_prop"
TITLE_WEIGHT_FACTOR = 3.0
# An exponent below 1 keeps minor ingredients visible beside the main one.
SHARE_EXPONENT = 0.38
MIN_TITLE_SHARE = 0.375
# The protein that a title names leads the dish, whatever its weight.
TITLE_PROTEIN_SHARE = 1.25
SHARE_STEP = 0.125
MIN_MAIN_FLAVOR_GRAMS = 15
# At this weight an herb is the body of a dish, as in tabbouleh.
MIN_BULK_HERB_GRAMS = 60


class Placement(Enum):
    PIECE = auto()
    GARNISH = auto()
    SIDE = auto()


def is_form_garnish(food: Food, profile: FormProfile) -> bool:
    garnish_tags = profile.garnish_tags | profile.title_garnish_tags if food.is_in_title else profile.garnish_tags
    return bool(food.depicted_entry.tags & garnish_tags)


def place_dissolved_food(food: Food, profile: FormProfile) -> set[Placement]:
    """A juiced or pureed food is never a piece. Fruit can be a side, and a main flavor can be a garnish."""
    tags = food.depicted_entry.tags
    if tags & FRUIT_TAGS & profile.side_tags:
        return {Placement.SIDE}
    if MELTABLE_TAG in tags:
        return set()
    is_main_flavor = food.is_in_title or food.grams >= MIN_MAIN_FLAVOR_GRAMS
    return {Placement.GARNISH} if is_main_flavor and is_form_garnish(food, profile) else set()


def select_placements(food: Food, profile: FormProfile, is_sweet: bool) -> set[Placement]:
    tags = food.entry.tags
    if food.is_dissolved:
        return place_dissolved_food(food, profile)
    if (food.is_for_serving or CITRUS_TAG in tags) and tags & profile.side_tags:
        return {Placement.SIDE}
    if HERB_TAG in tags & profile.piece_tags and food.grams >= MIN_BULK_HERB_GRAMS:
        return {Placement.PIECE}
    if tags & (SWEET_GARNISH_TAGS if is_sweet else SAVORY_GARNISH_TAGS):
        return {Placement.GARNISH}
    if (food.is_garnish or food.is_for_serving) and not tags & NON_GARNISH_TAGS:
        return {Placement.GARNISH}
    if (food.is_for_serving and tags & ACCOMPANIMENT_TAGS) or (tags & profile.dissolving_tags and not food.is_in_title):
        return set()
    placements = {Placement.GARNISH} if is_form_garnish(food, profile) else set()
    if tags & profile.piece_tags or (not is_sweet and tags & profile.savory_piece_tags):
        return placements | {Placement.PIECE}
    return placements or ({Placement.SIDE} if tags & profile.side_tags else set())


def compute_visual_weight(food: Food) -> float:
    return food.grams * food.entry.prominence * (TITLE_WEIGHT_FACTOR if food.is_in_title else 1)


def compute_share(food: Food, max_weight: float) -> float:
    share = math.pow(compute_visual_weight(food) / max_weight, SHARE_EXPONENT)
    if not food.is_in_title:
        return share
    return TITLE_PROTEIN_SHARE if PROTEIN_TAG in food.entry.tags else max(share, MIN_TITLE_SHARE)


def build_piece(food: Food, share: float) -> Piece | None:
    entry = food.depicted_entry
    if food.shape is None:
        return None
    return Piece(
        ingredient=entry.name,
        shape=food.shape,
        color=entry.color,
        skin_color=entry.skin_color,
        share=max(1, round(share / SHARE_STEP)) * SHARE_STEP,
        scale=entry.scale,
        is_browned=entry.is_browned,
    )


def build_pieces(foods: list[Food], max_count: int, min_share: float = 0.0) -> tuple[Piece, ...]:
    """Return one piece for each ingredient, largest first."""
    foods_by_name: dict[str, Food] = {}
    for food in sorted(foods, key=compute_visual_weight, reverse=True):
        foods_by_name.setdefault(food.depicted_entry.name, food)
    max_weight = max(map(compute_visual_weight, foods), default=1.0)
    shares = ((food, compute_share(food, max_weight)) for food in foods_by_name.values())
    pieces = filter(None, (build_piece(food, share) for food, share in shares if share >= min_share))
    return tuple(sorted(pieces, key=lambda piece: -piece.share))[:max_count]


def build_garnish(foods: list[Food], max_count: int) -> tuple[Piece, ...]:
    """Like build_pieces, but keep the main herb, which heavier toppings would otherwise displace."""
    garnish = build_pieces(foods, max_count)
    herbs = build_pieces([food for food in foods if HERB_TAG in food.entry.tags and food.cut is not Cut.DRIED], 1)
    if herbs and herbs[0].ingredient not in {piece.ingredient for piece in garnish}:
        return garnish[:-1] + herbs
    return garnish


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

    candidates = [food for food in foods if food.depicted_entry.whole_shape]
    distinctive = [food for food in candidates if food.is_in_title or FALLBACK_PROP_TAG not in food.entry.tags]
    entries = (food.depicted_entry for food in sorted(distinctive or candidates, key=get_rank, reverse=True))
    pieces_by_shape: dict[str, Piece] = {}
    for piece in filter(None, map(build_whole_piece, entries)):
        pieces_by_shape.setdefault(piece.shape, piece)
    return tuple(pieces_by_shape.values())[:max_count]
