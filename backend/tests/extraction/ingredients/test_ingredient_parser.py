import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kinspoon.extraction.ingredients import parse_ingredient


@pytest.mark.parametrize(
    ("line", "quantity", "unit", "name"),
    [
        ("3½ tsp paprika", 3.5, "tsp", "paprika"),
        ("1 ¹⁄₂ cups milk", 1.5, "cup", "milk"),
        ("1-1/2 cups milk", 1.5, "cup", "milk"),
        ("1 and 1/2 cups milk", 1.5, "cup", "milk"),
        ("2 T. lard", 2, "tbsp", "lard"),
        ("2 t. ginger", 2, "tsp", "ginger"),
        ("1 C. sugar", 1, "cup", "sugar"),
        ("1# ground beef", 1, "lb", "ground beef"),
        ("1,5 kg potatoes", 1.5, "kg", "potatoes"),
        ("1,500 g potatoes", 1500, "g", "potatoes"),
        (".5 l water", 0.5, "l", "water"),
        ("200g flour", 200, "g", "flour"),
        ("4 fl. oz. cream", 4, "fl oz", "cream"),
        ("half a teaspoon of salt", 0.5, "tsp", "salt"),
        ("three quarters of a cup of sugar", 0.75, "cup", "sugar"),
        ("one and one-half cupfuls flour", 1.5, "cup", "flour"),
        ("a cup and a half of milk", 1.5, "cup", "milk"),
        ("two hundred and fifty grams of butter", 250, "g", "butter"),
        ("half a dozen eggs", 6, None, "eggs"),
        ("a couple of carrots", 2, None, "carrots"),
        ("Pinch of salt", 1, "pinch", "salt"),
        ("Flour: 2 cups", 2, "cup", "Flour"),
        ("Yolks of three eggs", 3, None, "egg yolks"),
        ("3 garlic cloves", 3, "clove", "garlic"),
        ("6 whole cloves", 6, None, "whole cloves"),
        ("2 large eggs", 2, None, "large eggs"),
        ("2 T-bone steaks", 2, None, "T-bone steaks"),
        ("4 cube steaks", 4, None, "cube steaks"),
        ("1 cup 2% milk", 1, "cup", "2% milk"),
        ("1 cup half and half", 1, "cup", "half and half"),
        ("half-and-half", None, None, "half-and-half"),
        ("five spice powder", None, None, "five spice powder"),
        ("• 2 CUPS FLOUR", 2, "cup", "flour"),
    ],
)
def test_reads_amount(line, quantity, unit, name):
    ingredient = parse_ingredient(line)
    assert (ingredient.quantity, ingredient.unit, ingredient.name, ingredient.needs_review) == (
        quantity,
        unit,
        name,
        False,
    )


@pytest.mark.parametrize(
    "line", ["2-3 cloves garlic", "2 – 3 cloves garlic", "two or three cloves of garlic", "2 cloves to 3 cloves garlic"]
)
def test_reads_range(line):
    ingredient = parse_ingredient(line)
    assert (ingredient.quantity, ingredient.quantity_max, ingredient.unit, ingredient.name) == (2, 3, "clove", "garlic")


@pytest.mark.parametrize(
    ("line", "quantity", "note"),
    [
        ("2 (14 oz) cans tomatoes", 2, "14 oz"),
        ("two 14-ounce cans tomatoes", 2, "14 oz"),
        ("2 cans (14 oz. each) tomatoes", 2, "14 oz"),
        ("2 cans tomatoes, drained (14 ounces)", 2, "14 oz, drained"),
        ("2 x 400g tins tomatoes", 2, "400 g"),
        ("14.5 oz can tomatoes", 1, "14.5 oz"),
    ],
)
def test_puts_package_size_first_in_note(line, quantity, note):
    ingredient = parse_ingredient(line)
    assert (ingredient.quantity, ingredient.unit, ingredient.name, ingredient.note) == (
        quantity,
        "can",
        "tomatoes",
        note,
    )


@pytest.mark.parametrize(
    ("line", "name", "note"),
    [
        ("1 onion, finely chopped", "onion", "finely chopped"),
        ("1 cup finely chopped onion", "onion", "finely chopped"),
        ("1 onion finely chopped", "onion", "finely chopped"),
        ("1 lb lamb cut in thin slices", "lamb", "cut in thin slices"),
        ("1 lb boneless, skinless chicken thighs", "boneless, skinless chicken thighs", None),
        ("2 cups chicken or beef stock", "chicken or beef stock", None),
        ("1 can crushed tomatoes", "crushed tomatoes", None),
        ("1 cup (240 ml) milk ((warm))", "milk", "240 ml, warm"),
        ("1 cup/120 g flour", "flour", "120 g"),
        ("1 cup plus 2 tbsp flour", "flour", "plus 2 tbsp"),
        ("1 lb 2 oz flour", "flour", "plus 2 oz"),
        ("1 heaping tsp cocoa", "cocoa", "heaping"),
        ("Salt and pepper to taste", "Salt and pepper", "to taste"),
        ("Zest and juice of 1 lemon", "lemon", "zest and juice"),
    ],
)
def test_separates_name_from_note(line, name, note):
    ingredient = parse_ingredient(line)
    assert (ingredient.name, ingredient.note) == (name, note)


@pytest.mark.parametrize(
    "line", ["11/2 cups flour", "1.500 g flour", "1/9 cup milk", "3-2 eggs", "0 g sugar", "1 T SALT", "2 cups"]
)
def test_flags_ambiguous_amount(line):
    assert parse_ingredient(line).needs_review


@settings(derandomize=True, deadline=None, database=None, max_examples=200)
@given(
    st.lists(
        st.sampled_from(["red", "onion", "finely", "chopped", "or", "for", "serving", "quince", ",", "(", ")", "-"])
    )
)
def test_keeps_every_word(words):
    ingredient = parse_ingredient(f"2 cups kale {' '.join(words)}")
    assert sorted(re.findall("[a-z]+", f"{ingredient.name} {ingredient.note or ''}")) == sorted(
        ["kale", *filter(str.isalpha, words)]
    )
