"""Per-form planning data: which foods a form shows and where its colors come from."""

from functools import cache

from pydantic import Field

from kinspoon.covers.classification.vocabulary import validate_variant
from kinspoon.covers.color_ramps import ColorRampField
from kinspoon.covers.piece_shapes import PieceShape
from kinspoon.covers.planning.catalog import load_catalog
from kinspoon.covers.planning.foods import Section
from kinspoon.covers.recipe_text import Condition, DataModel, load_data_file

ALL_FOODS_TAG = "all"


class ColorRule(Condition):
    """Yields a color when its condition holds: that of source, else color, else that of the main food with tag."""

    source: str | None = None
    color: ColorRampField | None = None
    # The rule yields nothing unless the recipe has a food with this tag.
    tag: str | None = None
    # Foods with this tag tint the color, which itself counts as base_grams of cream.
    tint_tag: str | None = None
    base_grams: float = Field(default=1.0, gt=0)
    # The rule yields nothing when the tints are weaker than this many grams of cream.
    min_tint_grams: float = 0.0
    # Restricts tag and tint_tag to one section of the ingredient list.
    section: Section | None = None


class FormProfile(DataModel):
    # Color source id by field name of DishColors.
    colors: dict[str, str] = Field(default_factory=dict)
    piece_tags: frozenset[str] = frozenset()
    # Added to piece_tags when the recipe is not sweet.
    savory_piece_tags: frozenset[str] = frozenset()
    # Added to the herbs and toppings that garnish every form.
    garnish_tags: frozenset[str] = frozenset()
    # Like garnish_tags, but only for foods that the title names.
    title_garnish_tags: frozenset[str] = frozenset()
    side_tags: frozenset[str] = frozenset()
    # Foods with these tags cook down and are not pieces, unless the title names them.
    dissolving_tags: frozenset[str] = frozenset()
    # Replaces the shapes of pieces, for a form that implies a cut: a slaw shreds everything.
    shapes: dict[PieceShape, PieceShape] = Field(default_factory=dict)
    # Overrides by variant id. colors is merged; other keys are replaced.
    variants: dict[str, "FormProfile"] = Field(default_factory=dict)


def validate_references(kind: str, referenced: set[str | None], defined: set[str]) -> None:
    if unknown := referenced - defined - {None}:
        raise ValueError(f"unknown {kind}: {unknown}")


def validate_tags(tags: set[str | None]) -> None:
    validate_references("tags", tags, {ALL_FOODS_TAG}.union(*(entry.tags for entry in load_catalog())))


@cache
def load_color_sources() -> dict[str, tuple[ColorRule, ...]]:
    sources = load_data_file("color_sources.toml", dict[str, tuple[ColorRule, ...]])
    rules = [rule for source_rules in sources.values() for rule in source_rules]
    validate_references("color sources", {rule.source for rule in rules}, set(sources))
    validate_tags({tag for rule in rules for tag in (rule.tag, rule.tint_tag)})
    return sources


@cache
def load_form_profiles() -> dict[str, FormProfile]:
    profiles = load_data_file("form_profiles.toml", dict[str, FormProfile])
    for dish_form, form_profile in profiles.items():
        for variant, profile in [(None, form_profile), *form_profile.variants.items()]:
            validate_variant(dish_form, variant)
            validate_references("color sources", {*profile.colors.values()}, set(load_color_sources()))
            validate_tags({*profile.piece_tags, *profile.savory_piece_tags, *profile.side_tags})
            validate_tags({*profile.garnish_tags, *profile.title_garnish_tags, *profile.dissolving_tags})
    return profiles


def get_form_profile(dish_form: str, variant: str) -> FormProfile:
    profile = load_form_profiles()[dish_form]
    override = profile.variants.get(variant, FormProfile())
    replaced_fields = {name: getattr(override, name) for name in override.model_fields_set}
    return profile.model_copy(update=replaced_fields | {"colors": profile.colors | override.colors})
