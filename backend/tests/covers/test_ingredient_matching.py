import pytest

from kinspoon.covers.planning.catalog import load_catalog
from kinspoon.covers.planning.matching import match_ingredient
from kinspoon.covers.recipe import CoverIngredient


def match_names(name, **fields):
    return [match.entry.name for match in match_ingredient(CoverIngredient(name, **fields))]


def test_catalog_has_at_least_300_ingredients():
    assert len(load_catalog()) >= 300


def test_every_name_and_alias_matches_its_own_entry():
    entries_by_name = {name: entry.name for entry in load_catalog() for name in (entry.name, *entry.aliases)}

    assert [name for name, entry_name in entries_by_name.items() if match_names(name) != [entry_name]] == []


@pytest.mark.parametrize(
    ("name", "expected_names"),
    [
        ("Aubergines", ["eggplant"]),
        ("oleo", ["butter"]),
        ("raw king prawns", ["shrimp"]),
        ("chicken or vegetable stock", ["stock"]),
        ("almond extract", ["vanilla"]),
        ("walnuts or pecans", ["walnut"]),
        ("cherry or grape tomatoes", ["cherry tomato"]),
        ("dill and mint", ["dill", "mint"]),
        ("tuna in olive oil", ["tuna"]),
        ("bone-in chicken thighs", ["chicken"]),
        ("turkey meat", ["turkey"]),
        ("cod steaks", ["white fish"]),
        ("nut-free spread", []),
        ("kitchen twine", []),
    ],
)
def test_name_matches_its_foods(name, expected_names):
    assert match_names(name) == expected_names


def test_can_selects_the_canned_entry():
    assert match_names("tomatoes", unit="can") == ["canned tomato"]


def test_note_supplies_the_food_that_the_name_lacks():
    assert match_names("boneless", note="skinless chicken thighs") == ["chicken"]
