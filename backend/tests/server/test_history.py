from tests.server.support import build_content, get_cookbook, get_error, get_values, list_revisions, move_recipe


def save_repeatedly(user, recipe, count):
    for index in range(count):
        recipe = user.save_recipe(recipe, title=f"Title {index}")


def list_activity(user, cookbook_id):
    return user.request_json("GET", f"/cookbooks/{cookbook_id}/activity")["items"]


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

    paths = ["/sync", "/me/export", f"/recipes/{recipe['id']}/revisions", f"/cookbooks/{cookbook_id}/activity"]
    assert [path for path in paths if "Private title" in str(owner.request_json("GET", path))] == []
    assert get_error(owner.send_request("GET", f"/recipes/{recipe['id']}/revisions/1")) == (404, "not_found")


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


def test_cookbook_carries_its_latest_activity(owner, recipe, cookbook_id):
    latest_activity = get_cookbook(owner, cookbook_id)["latest_activity"]

    assert (latest_activity["kind"], latest_activity["recipe_title"]) == ("added", recipe["content"]["title"])
