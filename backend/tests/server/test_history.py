from tests.server.support import (
    build_content,
    get_cookbook,
    get_error,
    get_values,
    list_activity,
    list_revisions,
    move_recipe,
)


def save_repeatedly(user, recipe, count):
    for index in range(count):
        recipe = user.save_recipe(recipe, title=f"Title {index}")


def find_paths_with_text(viewer, recipe, text):
    paths = [
        "/sync",
        "/me/export",
        f"/recipes/{recipe['id']}/revisions",
        f"/cookbooks/{recipe['cookbook_id']}/activity",
    ]
    return [path for path in paths if text in str(viewer.request_json("GET", path))]


def test_history_pages_hold_every_revision_newest_first(owner, recipe):
    save_repeatedly(owner, recipe, 24)
    path = f"/recipes/{recipe['id']}/revisions"

    first_page = owner.request_json("GET", path)
    last_page = owner.request_json("GET", f"{path}?cursor={first_page['next_cursor']}")

    assert get_values(first_page["items"] + last_page["items"], "number") == list(range(25, 0, -1))
    assert (last_page["next_cursor"], last_page["total_count"]) == (None, 25)


def test_revision_has_its_snapshot_and_the_previous_content(owner, recipe):
    saved = owner.save_recipe(recipe, title="New")

    revision = owner.request_json("GET", f"/recipes/{recipe['id']}/revisions/2")

    assert (revision["snapshot"], revision["previous_content"]) == (saved["content"], recipe["content"])


def test_move_does_not_expose_private_history(owner, member, cookbook_id):
    private_recipe = member.create_recipe(member.get_default_cookbook_id(), build_content("Private title"))
    recipe = move_recipe(member, member.save_recipe(private_recipe, title="Shared title"), cookbook_id)

    assert find_paths_with_text(owner, recipe, "Private title") == []
    assert get_error(owner.send_request("GET", f"/recipes/{recipe['id']}/revisions/1")) == (404, "not_found")


def test_moving_back_does_not_expose_the_private_edits_in_between(owner, member, recipe, cookbook_id):
    moved = move_recipe(member, recipe, member.get_default_cookbook_id())
    member.save_recipe(member.save_recipe(moved, title="Private title"), title="Shared title")

    move_recipe(member, recipe, cookbook_id)

    assert find_paths_with_text(owner, recipe, "Private title") == []


def test_contributor_keeps_the_whole_history_after_a_move(member, recipe):
    move_recipe(member, recipe, member.get_default_cookbook_id())

    assert get_values(list_revisions(member, recipe), "kind") == ["moved", "created"]


def test_activity_lists_joins_additions_and_edits(owner, member, recipe, cookbook_id):
    owner.save_recipe(recipe, title="New")

    entries = [(entry["kind"], entry["actor_id"]) for entry in list_activity(owner, cookbook_id)]

    assert entries == [("edited", owner.user_id), ("added", member.user_id), ("joined", member.user_id)]


def test_activity_pages_hold_every_entry_once(owner, recipe, cookbook_id):
    save_repeatedly(owner, recipe, 22)
    path = f"/cookbooks/{cookbook_id}/activity"

    first_page = owner.request_json("GET", path)
    last_page = owner.request_json("GET", f"{path}?cursor={first_page['next_cursor']}")

    assert get_values(first_page["items"] + last_page["items"], "kind") == ["edited"] * 22 + ["added", "joined"]
    assert last_page["next_cursor"] is None


def test_activity_hides_a_deleted_recipe(owner, recipe, cookbook_id):
    owner.request_json("DELETE", f"/recipes/{recipe['id']}")

    assert get_values(list_activity(owner, cookbook_id), "kind") == ["joined"]


def test_activity_shows_an_undeleted_recipe_again(owner, recipe, cookbook_id):
    owner.request_json("DELETE", f"/recipes/{recipe['id']}")

    owner.request_json("POST", f"/recipes/{recipe['id']}/undelete")

    assert get_values(list_activity(owner, cookbook_id), "kind") == ["added", "joined"]


def test_activity_hides_a_recipe_that_moved_away(owner, member, recipe, cookbook_id):
    move_recipe(member, recipe, member.get_default_cookbook_id())

    assert get_values(list_activity(owner, cookbook_id), "kind") == ["joined"]


def test_activity_shows_a_recipe_that_returned_from_a_deleted_cookbook(owner, member, cookbook_id):
    default_cookbook_id = member.get_default_cookbook_id()
    move_recipe(member, member.create_recipe(default_cookbook_id, build_content()), cookbook_id)

    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert get_values(list_activity(member, default_cookbook_id), "kind") == ["added"]


def test_cookbook_carries_its_latest_activity(owner, recipe, cookbook_id):
    latest_activity = get_cookbook(owner, cookbook_id)["latest_activity"]

    assert (latest_activity["kind"], latest_activity["recipe_title"]) == ("added", recipe["content"]["title"])
