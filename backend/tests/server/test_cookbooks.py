import pytest
from sqlalchemy import update

from kinspoon import limits, models
from kinspoon.enums import AvatarColor
from tests.server.support import (
    build_content,
    get_cookbook,
    get_error,
    get_person,
    get_values,
    list_revisions,
    move_recipe,
)


def test_rename_reaches_members(owner, member, cookbook_id):
    owner.request_json("PATCH", f"/cookbooks/{cookbook_id}", {"name": "The Morettis"})

    assert get_cookbook(member, cookbook_id)["name"] == "The Morettis"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_default_cookbook_cannot_be_renamed_or_deleted(owner, method):
    response = owner.send_request(method, f"/cookbooks/{owner.get_default_cookbook_id()}", {"name": "Mine"})

    assert get_error(response) == (403, "forbidden")


def test_cookbook_count_is_limited(owner, monkeypatch):
    monkeypatch.setattr(limits, "MAX_COOKBOOKS_PER_USER", 1)

    response = owner.send_request("POST", "/cookbooks", {"name": "Second", "kind": "personal"})

    assert get_error(response) == (422, "limit_reached")


def test_member_list_counts_recipes_and_edits(owner, recipe, cookbook_id):
    owner.save_recipe(owner.save_recipe(recipe, title="Second"), title="Third")

    members = owner.request_json("GET", f"/cookbooks/{cookbook_id}/members")

    counts = [(detail["role"], detail["recipe_count"], detail["edit_count"]) for detail in members]
    assert counts == [("owner", 0, 2), ("member", 1, 0)]


def test_removed_member_loses_the_cookbook(owner, member, cookbook_id):
    owner.remove_member(cookbook_id, member.user_id)

    assert get_cookbook(member, cookbook_id) is None


def test_recipe_of_a_removed_member_stays(owner, member, recipe, cookbook_id):
    owner.remove_member(cookbook_id, member.user_id)

    assert owner.get_sync_page()["recipes"] == [recipe]


def test_owner_cannot_leave(owner, cookbook_id):
    response = owner.send_request("DELETE", f"/cookbooks/{cookbook_id}/members/{owner.user_id}")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_owner_can_leave_after_transferring_ownership(owner, member, cookbook_id):
    owner.request_json("PUT", f"/cookbooks/{cookbook_id}/owner", {"user_id": member.user_id})

    owner.remove_member(cookbook_id, owner.user_id)

    assert get_values(get_cookbook(member, cookbook_id)["members"], "role") == ["owner"]


def test_ownership_cannot_pass_to_a_stranger(owner, stranger, cookbook_id):
    response = owner.send_request("PUT", f"/cookbooks/{cookbook_id}/owner", {"user_id": stranger.user_id})

    assert get_error(response) == (404, "not_found")


def test_new_members_take_unused_avatar_colors(owner, create_member):
    for index in range(len(AvatarColor) - 1):
        create_member(f"Cousin{index}")

    assert set(get_values(owner.get_sync_page()["people"], "avatar_color")) == set(AvatarColor)


def test_avatar_color_stays_on_joining_a_second_family(member, stranger, engine):
    with engine.begin() as connection:
        connection.execute(update(models.User).values(avatar_color=AvatarColor.TEAL))

    member.accept_invite(stranger.create_invite(stranger.create_cookbook("In-laws")))

    assert get_person(stranger, member.user_id)["avatar_color"] == "teal"


def test_deleting_a_cookbook_returns_a_recipe_and_its_history_to_the_contributor(owner, member, recipe, cookbook_id):
    owner.save_recipe(recipe, title="New")

    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert member.get_recipe(recipe["id"])["cookbook_id"] == member.get_default_cookbook_id()
    author_ids = get_values(list_revisions(member, recipe), "author_id")
    assert [get_person(member, author_id)["display_name"] for author_id in author_ids] == ["Anna", "Julia"]


def test_deleting_a_cookbook_gives_the_owner_the_recipes_of_departed_members(owner, member, recipe, cookbook_id):
    owner.remove_member(cookbook_id, member.user_id)

    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert owner.get_recipe(recipe["id"])["cookbook_id"] == owner.get_default_cookbook_id()


def test_deleting_a_cookbook_keeps_the_history_of_a_moved_recipe_private(owner, member, cookbook_id):
    personal_id = member.create_cookbook("Experiments", kind="personal")
    recipe = move_recipe(member, member.create_recipe(personal_id, build_content()), cookbook_id)

    member.request_json("DELETE", f"/cookbooks/{personal_id}")

    assert get_values(list_revisions(member, recipe), "number") == [2, 1]
    assert get_values(list_revisions(owner, recipe), "number") == [2]
