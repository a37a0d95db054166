"""The food and dish names that covers know, for the text and speech parsers."""

from pydantic import BaseModel

from kinspoon.covers.classification.vocabulary import DISH_NAMES_PATH, FAMILY_PATHS
from kinspoon.covers.planning.catalog import load_catalog
from kinspoon.covers.recipe_text import load_data_file


class FamilyNames(BaseModel):
    """The names of a family as written; classification.vocabulary.Family holds only their stems."""

    names: tuple[str, ...] = ()


def list_ingredient_names() -> list[str]:
    """Return every catalog name and alias as a lowercase phrase."""
    return sorted({name for entry in load_catalog() for name in (entry.name, *entry.aliases)})


def list_dish_names() -> list[str]:
    """Return every name that can be the head noun of a title as a lowercase phrase."""
    names: set[str] = set()
    for names_by_variant in load_data_file(DISH_NAMES_PATH, dict[str, dict[str, list[str]]]).values():
        names.update(*names_by_variant.values())
    for path in FAMILY_PATHS:
        names.update(*(family.names for family in load_data_file(path, dict[str, FamilyNames]).values()))
    return sorted(names)
