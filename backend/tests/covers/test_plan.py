import pytest

from kinspoon.covers.plan import CoverPlan, Piece

WALNUT = Piece(ingredient="walnut", shape="walnut", color="nut")
BANANA = Piece(ingredient="banana", shape="whole_banana", color="lemon")


def create_plan(variant="quick_bread", **fields):
    return CoverPlan(dish_form="loaf", variant=variant, colors={"base": "crumb"}, **fields)


def test_visible_ingredients_lists_each_name_once():
    assert create_plan(pieces=[WALNUT], whole_ingredients=[BANANA, WALNUT]).visible_ingredients == ["walnut", "banana"]


def test_equal_plans_share_a_fingerprint():
    assert create_plan(pieces=[WALNUT]).compute_fingerprint() == create_plan(pieces=[WALNUT]).compute_fingerprint()


def test_added_piece_changes_the_fingerprint():
    assert create_plan(pieces=[WALNUT]).compute_fingerprint() != create_plan().compute_fingerprint()


def test_variant_of_another_form_is_rejected():
    with pytest.raises(ValueError, match="variant 'waffle' is not defined for dish_form 'loaf'"):
        create_plan(variant="waffle")
