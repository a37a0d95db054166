import pytest

from dev.api_client import build_creation, build_save
from tests.server.support import (
    build_content,
    build_ingredient,
    get_error,
    get_values,
    list_revisions,
    run_concurrently,
)


def send_save(user, recipe, body):
    return user.send_request("PUT", f"/recipes/{recipe['id']}", body)


def build_following_save(recipe, first_save, **content_changes):
    """Return a second offline edit, whose base is the revision that first_save is expected to write."""
    base = {"current_revision": first_save["current_revision"] + 1, "current_revision_id": first_save["revision_id"]}
    return build_save(recipe | base, **content_changes)


def test_created_recipe_returns_its_content_unchanged(member, cookbook_id):
    content = build_content("Crème brûlée 🍮 <b>'; --") | {"ingredients": [build_ingredient("糖", 1 / 3, "cup")]}

    recipe = member.create_recipe(cookbook_id, content)

    assert member.get_recipe(recipe["id"])["content"] == content


def test_text_is_trimmed_and_loses_nul_characters(member, recipe):
    assert member.save_recipe(recipe, title=" La\x00sagna\n")["content"]["title"] == "Lasagna"


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"title": "  "}, id="blank title"),
        pytest.param({"title": "x" * 121}, id="long title"),
        pytest.param({"base_servings": 100}, id="too many servings"),
        pytest.param({"ingredients": [build_ingredient("salt", 0)]}, id="zero quantity"),
        pytest.param({"ingredients": [build_ingredient("salt")] * 2}, id="duplicate line id"),
    ],
)
def test_invalid_content_is_refused(member, recipe, changes):
    assert get_error(send_save(member, recipe, build_save(recipe, **changes))) == (422, "invalid_request")


def test_replayed_creation_yields_one_recipe(member, cookbook_id):
    body = build_creation(cookbook_id, build_content())

    results = run_concurrently(lambda _: member.request_json("POST", "/recipes", body), range(3))

    assert get_values(results, "current_revision") == [1, 1, 1]
    assert len(member.get_sync_page()["recipes"]) == 1


def test_replayed_creation_succeeds_after_its_cookbook_is_deleted(owner, member, cookbook_id):
    body = build_creation(cookbook_id, build_content())
    member.request_json("POST", "/recipes", body)
    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert member.request_json("POST", "/recipes", body)["cookbook_id"] == member.get_default_cookbook_id()


def test_creation_with_the_id_of_another_users_recipe_is_refused(stranger, recipe):
    body = build_creation(stranger.get_default_cookbook_id(), build_content()) | {"id": recipe["id"]}

    assert get_error(stranger.send_request("POST", "/recipes", body)) == (422, "invalid_request")


def test_save_with_the_revision_id_of_another_recipe_is_refused(member, recipe, cookbook_id):
    other_recipe = member.create_recipe(cookbook_id, build_content())
    body = build_save(recipe, title="New") | {"revision_id": other_recipe["current_revision_id"]}

    assert get_error(send_save(member, recipe, body)) == (422, "invalid_request")


def test_save_writes_a_revision_with_its_reason(owner, recipe):
    saved = send_save(owner, recipe, build_save(recipe, title="New") | {"reason": "less dry"}).json()

    assert saved["current_revision"] == 2
    assert saved["latest_change"]["reason"] == "less dry"
    assert saved["latest_change"]["previous_content"] == recipe["content"]


def test_save_without_a_change_writes_no_revision(owner, recipe):
    owner.save_recipe(recipe)

    assert len(list_revisions(owner, recipe)) == 1


def test_edit_can_be_based_on_a_save_that_changed_nothing(owner, recipe):
    unchanged_save = build_save(recipe)
    send_save(owner, recipe, unchanged_save)

    response = send_save(owner, recipe, build_following_save(recipe, unchanged_save, title="New"))

    assert response.json()["current_revision"] == 2


def test_stale_save_gets_the_servers_version(owner, member, recipe):
    saved = owner.save_recipe(recipe, title="Theirs")

    response = send_save(member, recipe, build_save(recipe, title="Mine"))

    assert get_error(response) == (409, "revision_conflict")
    assert response.json()["recipe"] == saved


def test_both_versions_of_a_conflict_end_in_history(owner, member, recipe):
    owner.save_recipe(recipe, title="Theirs")
    server_version = send_save(member, recipe, build_save(recipe, title="Mine")).json()["recipe"]

    member.save_recipe(server_version, title="Mine")

    snapshots = get_values(list_revisions(owner, recipe), "snapshot")
    assert get_values(snapshots, "title") == ["Mine", "Theirs", "Sunday Lasagna"]


def test_base_with_the_current_number_but_another_id_conflicts(owner, member, recipe):
    owner.save_recipe(recipe, title="Theirs")
    unsent_save = build_save(recipe, title="First offline edit")

    response = send_save(member, recipe, build_following_save(recipe, unsent_save, title="Second offline edit"))

    assert response.status_code == 409


def test_replayed_save_succeeds_after_a_later_revision(owner, member, recipe):
    body = build_save(recipe, title="Mine")
    owner.save_recipe(send_save(member, recipe, body).json(), title="Theirs")

    response = send_save(member, recipe, body)

    assert (response.status_code, response.json()["content"]["title"]) == (200, "Theirs")


def test_one_of_two_simultaneous_saves_conflicts(owner, member, recipe):
    responses = run_concurrently(
        lambda user: send_save(user, recipe, build_save(recipe, title=user.user_id)), [owner, member]
    )

    success, conflict = sorted(responses, key=lambda response: response.status_code)
    assert (success.status_code, conflict.status_code) == (200, 409)
    assert conflict.json()["recipe"] == success.json() == owner.get_recipe(recipe["id"])


def test_restore_writes_a_new_revision(owner, recipe):
    edited = owner.save_recipe(recipe, title="New", notes=None, tags=[])

    restored = send_save(owner, recipe, build_save(edited, **recipe["content"]) | {"restored_from_revision": 1}).json()

    assert (restored["current_revision"], restored["content"]) == (3, recipe["content"])
    assert (restored["latest_change"]["kind"], restored["latest_change"]["restored_from_revision"]) == ("restored", 1)


def test_restore_with_other_content_is_recorded_as_an_edit(owner, recipe):
    saved = send_save(owner, recipe, build_save(recipe, title="New") | {"restored_from_revision": 1}).json()

    assert (saved["latest_change"]["kind"], saved["latest_change"]["restored_from_revision"]) == ("edited", None)
