import pytest

from dev.api_client import build_save
from tests.server.support import get_error, get_values


@pytest.fixture
def deleted_recipe(member, recipe):
    member.request_json("DELETE", f"/recipes/{recipe['id']}")
    return recipe


def list_deleted_ids(user):
    return get_values(get_values(user.request_json("GET", "/deleted-recipes"), "recipe"), "id")


def test_owner_deletes_a_members_recipe(owner, member, recipe):
    owner.request_json("DELETE", f"/recipes/{recipe['id']}")

    assert get_error(member.send_request("GET", f"/recipes/{recipe['id']}")) == (404, "not_found")


def test_replayed_deletion_succeeds(member, deleted_recipe):
    assert member.send_request("DELETE", f"/recipes/{deleted_recipe['id']}").status_code == 204


def test_save_of_a_deleted_recipe_is_not_found(owner, deleted_recipe):
    response = owner.send_request("PUT", f"/recipes/{deleted_recipe['id']}", build_save(deleted_recipe, title="New"))

    assert get_error(response) == (404, "not_found")


def test_deleted_recipe_is_listed_only_for_its_contributor_and_the_owner(owner, member, create_member, deleted_recipe):
    assert list_deleted_ids(owner) == list_deleted_ids(member) == [deleted_recipe["id"]]
    assert list_deleted_ids(create_member("Theo")) == []


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (31, 404)])
def test_recipe_can_be_undeleted_for_30_days(member, deleted_recipe, purge_data, elapsed_days, expected_status):
    purge_data(elapsed_days)

    assert member.send_request("POST", f"/recipes/{deleted_recipe['id']}/undelete").status_code == expected_status


def test_undeleted_recipe_returns_through_sync(owner, member, deleted_recipe):
    cursor = owner.get_sync_page()["cursor"]

    member.request_json("POST", f"/recipes/{deleted_recipe['id']}/undelete")

    assert owner.get_sync_page(cursor)["recipes"] == [deleted_recipe]
