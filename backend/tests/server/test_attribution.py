import pytest

from dev.api_client import build_creation, build_save
from tests.server.support import (
    build_content,
    build_ingredient,
    change_first_quantity,
    copy_recipe,
    get_person,
    get_values,
    list_activity,
    list_revisions,
    move_recipe,
)


@pytest.fixture
def edited_recipe(owner, recipe):
    return owner.save_recipe(recipe, ingredients=change_first_quantity(recipe, 250))


def test_contributor_sent_by_the_client_is_ignored(owner, member, cookbook_id):
    body = build_creation(cookbook_id, build_content()) | {"created_by": owner.user_id, "author_id": owner.user_id}

    recipe = member.request_json("POST", "/recipes", body)

    assert recipe["created_by"] == recipe["latest_change"]["author_id"] == member.user_id


def test_changed_ingredient_carries_its_editor_and_former_value(owner, recipe, edited_recipe):
    ingredient = recipe["content"]["ingredients"][0]

    assert edited_recipe["line_changes"] == [
        {
            "line_id": ingredient["id"],
            "editor_id": owner.user_id,
            "revision_number": 2,
            "previous_ingredient": ingredient,
            "previous_step": None,
        }
    ]


def test_changed_step_carries_its_former_value(owner, recipe):
    [step] = recipe["content"]["steps"]

    saved = owner.save_recipe(recipe, steps=[step | {"timer_seconds": 2700}])

    assert get_values(saved["line_changes"], "previous_step") == [step]


def test_added_line_has_no_former_value(owner, recipe):
    saved = owner.save_recipe(recipe, ingredients=[*recipe["content"]["ingredients"], build_ingredient("nutmeg")])

    assert get_values(saved["line_changes"], "previous_ingredient") == [None]


def test_reordered_lines_are_not_attributed(owner, recipe):
    assert owner.save_recipe(recipe, ingredients=recipe["content"]["ingredients"][::-1])["line_changes"] == []


def test_line_keeps_its_editor_when_another_field_changes(member, edited_recipe):
    assert member.save_recipe(edited_recipe, title="New")["line_changes"] == edited_recipe["line_changes"]


def test_removed_line_loses_its_attribution(member, edited_recipe):
    assert member.save_recipe(edited_recipe, ingredients=[])["line_changes"] == []


def test_restore_credits_the_restorer_and_keeps_the_contributor(create_member, member, recipe, edited_recipe):
    restorer = create_member("Rosa")
    body = build_save(edited_recipe, **recipe["content"]) | {"restored_from_revision": 1}

    restored = restorer.request_json("PUT", f"/recipes/{recipe['id']}", body)

    assert get_values(restored["line_changes"], "editor_id") == [restorer.user_id]
    assert restored["created_by"] == member.user_id


def test_move_keeps_the_contributor_and_clears_line_attribution(member, edited_recipe):
    moved = move_recipe(member, edited_recipe, member.get_default_cookbook_id())

    assert (moved["created_by"], moved["line_changes"]) == (member.user_id, [])


def test_copy_is_added_by_the_copier_and_keeps_recipe_from(owner, edited_recipe):
    copy = copy_recipe(owner, edited_recipe, owner.get_default_cookbook_id())

    assert (copy["created_by"], copy["line_changes"], copy["current_revision"]) == (owner.user_id, [], 1)
    assert copy["content"]["original_author"] == "Grandma"


@pytest.mark.parametrize("actor_fixture", ["member", "owner"], ids=["leaving", "removal"])
def test_departed_member_keeps_their_name_on_their_work(request, owner, member, recipe, cookbook_id, actor_fixture):
    request.getfixturevalue(actor_fixture).remove_member(cookbook_id, member.user_id)

    assert get_person(owner, owner.get_recipe(recipe["id"])["created_by"])["display_name"] == "Julia"


def test_rejoined_member_is_credited_with_their_earlier_work(owner, member, recipe, cookbook_id):
    member.save_recipe(recipe, title="New")
    owner.remove_member(cookbook_id, member.user_id)

    member.accept_invite(owner.create_invite(cookbook_id))

    detail = owner.request_json("GET", f"/cookbooks/{cookbook_id}/members")[1]
    assert (detail["user_id"], detail["recipe_count"], detail["edit_count"]) == (member.user_id, 1, 1)


def test_work_of_a_deleted_account_loads_as_former_member(owner, member, recipe, cookbook_id, purge_data):
    member.save_recipe(recipe, ingredients=change_first_quantity(recipe, 250))

    member.request_json("DELETE", "/me")
    purge_data()

    current = owner.get_recipe(recipe["id"])
    author_ids = {
        current["created_by"],
        *get_values(current["line_changes"], "editor_id"),
        *get_values(list_revisions(owner, recipe), "author_id"),
        *get_values(list_activity(owner, cookbook_id), "actor_id"),
    }
    assert [get_person(owner, author_id)["display_name"] for author_id in author_ids] == ["Former member"]


def test_new_display_name_arrives_with_the_next_sync(owner, member):
    cursor = owner.get_sync_page()["cursor"]

    member.request_json("PATCH", "/me", {"display_name": "Jules"})

    assert get_values(owner.get_sync_page(cursor)["people"], "display_name") == ["Anna", "Jules"]


def test_departed_member_without_a_revision_keeps_their_name_in_the_activity_feed(owner, member, cookbook_id):
    owner.remove_member(cookbook_id, member.user_id)

    [entry] = list_activity(owner, cookbook_id)

    assert get_person(owner, entry["actor_id"])["display_name"] == "Julia"
