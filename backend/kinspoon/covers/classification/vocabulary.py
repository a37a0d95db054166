"""The dish vocabulary: names, ambiguous name families and variant rules, validated on load."""

from dataclasses import dataclass
from functools import cache
from typing import Annotated, Self

from pydantic import AfterValidator, model_validator

from kinspoon.covers.dish_forms import get_dish_form
from kinspoon.covers.phrases import PhraseIndex, Phrases
from kinspoon.covers.recipe_text import Condition, DataModel, load_data_file

DISH_NAMES_PATH = "dishes/names.toml"
FAMILY_PATHS = ("dishes/dish_families.toml", "dishes/ingredient_families.toml")
ANY_VARIANT = "any"

DishFormId = Annotated[str, AfterValidator(lambda dish_form_id: get_dish_form(dish_form_id).id)]


def validate_variant(dish_form: str, variant: str | None) -> None:
    if variant not in (None, *get_dish_form(dish_form).variants):
        raise ValueError(f"dish_form {dish_form!r} has no variant {variant!r}")


class FormRule(Condition):
    """Selects dish_form, or delegates to the rules of family, when its condition holds."""

    dish_form: str | None = None
    variant: str | None = None
    family: str | None = None

    @model_validator(mode="after")
    def validate_result(self) -> Self:
        if (self.dish_form is None) == (self.family is None):
            raise ValueError("a rule needs exactly one of dish_form and family")
        if self.dish_form:
            validate_variant(self.dish_form, self.variant)
        return self


class Family(DataModel):
    """Names whose dish form depends on the rest of the recipe. The first rule with a result wins."""

    names: Phrases = ()
    # An ingredient name ("chicken") yields to a dish name in a subtitle.
    is_ingredient: bool = False
    # A side yields to a main dish before "and": "pork chops and gravy".
    is_side: bool = False
    # A complete dish is the head noun before "and" and an accompaniment: "pork tacos and slaw".
    is_complete: bool = False
    rules: tuple[FormRule, ...] = ()


class Courses(DataModel):
    side_forms: frozenset[DishFormId]
    complete_forms: frozenset[DishFormId]
    accompaniments: Phrases
    components: Phrases


class VariantRule(Condition):
    variant: str


@dataclass(frozen=True)
class Vocabulary:
    name_index: PhraseIndex[Family]
    families: dict[str, Family]
    override_rules: dict[str, tuple[FormRule, ...]]
    variant_rules: dict[str, tuple[VariantRule, ...]]


@cache
def load_courses() -> Courses:
    return load_data_file("dishes/courses.toml", Courses)


def load_unambiguous_families() -> list[Family]:
    names_by_form = load_data_file(DISH_NAMES_PATH, dict[str, dict[str, Phrases]])
    return [
        Family.model_construct(
            names=names,
            is_side=dish_form in load_courses().side_forms,
            is_complete=dish_form in load_courses().complete_forms,
            rules=(FormRule(dish_form=dish_form, variant=None if variant == ANY_VARIANT else variant),),
        )
        for dish_form, names_by_variant in names_by_form.items()
        for variant, names in names_by_variant.items()
    ]


def load_ambiguous_families() -> dict[str, Family]:
    families: dict[str, Family] = {}
    for path in FAMILY_PATHS:
        families |= load_data_file(path, dict[str, Family])
    return families


def validate_delegations(rule_lists: list[tuple[FormRule, ...]], families: dict[str, Family]) -> None:
    referenced_ids = {rule.family for rules in rule_lists for rule in rules if rule.family}
    if unknown_ids := referenced_ids - families.keys():
        raise ValueError(f"rules refer to unknown families {sorted(unknown_ids)}")


def load_variant_rules() -> dict[str, tuple[VariantRule, ...]]:
    rules_by_form = load_data_file("dishes/variants.toml", dict[str, tuple[VariantRule, ...]])
    for dish_form, rules in rules_by_form.items():
        for rule in rules:
            validate_variant(dish_form, rule.variant)
    return rules_by_form


@cache
def load_vocabulary() -> Vocabulary:
    families = load_ambiguous_families()
    override_rules = load_data_file("dishes/overrides.toml", dict[DishFormId, tuple[FormRule, ...]])
    validate_delegations([*(family.rules for family in families.values()), *override_rules.values()], families)
    all_families = [*load_unambiguous_families(), *families.values()]
    name_index = PhraseIndex((name, family) for family in all_families for name in family.names)
    return Vocabulary(name_index, families, override_rules, load_variant_rules())
