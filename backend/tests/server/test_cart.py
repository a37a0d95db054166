import pytest

from dev.api_client import generate_id
from kinspoon import limits
from tests.server.support import build_cart_changes, build_cart_item, change_cart, get_error


@pytest.fixture
def item(owner):
    item = build_cart_item("garlic", quantity=3, unit="clove")
    change_cart(owner, created=[item])
    return item


def get_cart(user):
    return user.get_sync_page()["cart_items"]


def test_items_return_in_creation_order_with_numeric_quantities(owner):
    items = [
        build_cart_item("garlic", quantity=5, source_recipe_id=generate_id(), source_recipe_title="Soup"),
        build_cart_item("sugar", quantity=1 / 3, unit="cup"),
        build_cart_item("salt", quantity=None, manual=True),
        build_cart_item("tomatoes", quantity=-1, package_size="14 oz", is_adjustment=True),
    ]

    change_cart(owner, created=items)

    assert get_cart(owner) == items


def test_update_changes_only_the_fields_that_it_names(owner, item):
    change_cart(owner, updated=[{"id": item["id"], "checked": True}, {"id": item["id"], "category": "produce"}])

    assert get_cart(owner) == [item | {"checked": True, "category": "produce"}]


def test_null_clears_an_amount_but_not_a_name(owner, item):
    change_cart(owner, updated=[{"id": item["id"], "quantity": None, "name": None}])

    assert get_cart(owner) == [item | {"quantity": None}]


def test_replayed_creation_keeps_later_changes(owner, item):
    change_cart(owner, updated=[{"id": item["id"], "checked": True}])

    change_cart(owner, created=[item])

    assert get_cart(owner) == [item | {"checked": True}]


def test_replayed_creation_does_not_restore_a_deleted_item(owner, item):
    change_cart(owner, deleted_ids=[item["id"]])

    change_cart(owner, created=[item])

    assert get_cart(owner) == []


def test_another_user_cannot_change_an_item(owner, member, item):
    change_cart(member, updated=[{"id": item["id"], "checked": True}], deleted_ids=[item["id"]])

    assert (get_cart(owner), get_cart(member)) == ([item], [])


def test_batch_past_the_limit_is_refused_as_a_whole(owner, item, monkeypatch):
    monkeypatch.setattr(limits, "MAX_CART_ITEM_COUNT", 2)
    changes = build_cart_changes(created=[build_cart_item(), build_cart_item()])

    assert get_error(owner.send_request("POST", "/cart/changes", changes)) == (422, "limit_reached")
    assert get_cart(owner) == [item]
