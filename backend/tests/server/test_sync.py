import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.api_client import build_creation, build_save
from kinspoon.services import sync
from tests.server.support import build_content, get_values, move_recipe, run_concurrently


class Replica:
    """Applies sync pages as the app does."""

    def __init__(self, user):
        self.user = user
        self.cursor = ""
        self.recipes_by_id = {}

    def pull_changes(self):
        for page in self.user.get_sync_pages(self.cursor):
            self.cursor = page["cursor"]
            self.recipes_by_id |= {recipe["id"]: recipe for recipe in page["recipes"]}
            self.recipes_by_id = {key: recipe for key, recipe in self.recipes_by_id.items() if is_live(recipe, page)}
        return self.recipes_by_id


def is_live(recipe, page):
    for entry in page["live_recipe_ids"]:
        if entry["cookbook_id"] == recipe["cookbook_id"]:
            return recipe["id"] in entry["recipe_ids"]
    return recipe["cookbook_id"] in get_values(page["cookbooks"], "id")


def create_recipes(user, cookbook_id, count):
    return {user.create_recipe(cookbook_id, build_content())["id"] for _ in range(count)}


@pytest.fixture(autouse=True)
def use_small_pages(monkeypatch):
    monkeypatch.setattr(sync, "PAGE_SIZE", 3)


@pytest.fixture
def replica(owner, recipe):
    replica = Replica(owner)
    assert replica.pull_changes() == {recipe["id"]: recipe}
    return replica


def test_sync_without_changes_returns_no_recipes(owner, replica):
    page = owner.get_sync_page(replica.cursor)

    assert (page["recipes"], page["live_recipe_ids"], page["cursor"]) == ([], [], replica.cursor)


def test_sync_returns_only_changed_recipes(owner, member, replica, cookbook_id):
    new_recipe = member.create_recipe(cookbook_id, build_content())

    assert owner.get_sync_page(replica.cursor)["recipes"] == [new_recipe]


def test_pages_hold_every_recipe_of_several_cookbooks_once(owner, cookbook_id):
    recipe_ids = create_recipes(owner, cookbook_id, 4) | create_recipes(owner, owner.get_default_cookbook_id(), 5)

    pages = owner.get_sync_pages()

    assert [len(page["recipes"]) for page in pages] == [3, 3, 3]
    assert {recipe["id"] for page in pages for recipe in page["recipes"]} == recipe_ids


def test_deleted_recipe_is_dropped(member, recipe, replica):
    member.request_json("DELETE", f"/recipes/{recipe['id']}")

    assert replica.pull_changes() == {}


@pytest.mark.parametrize(("method", "path"), [("POST", "/recipes"), ("PUT", "/recipes/{id}")])
def test_deleted_recipe_returned_by_a_replay_is_dropped_again(owner, member, recipe, method, path):
    replica = Replica(member)
    replayed_ids = {"id": recipe["id"], "revision_id": recipe["current_revision_id"]}
    body = build_creation(recipe["cookbook_id"], recipe["content"]) | build_save(recipe) | replayed_ids
    owner.request_json("DELETE", f"/recipes/{recipe['id']}")
    replica.pull_changes()

    replica.recipes_by_id[recipe["id"]] = member.request_json(method, path.format(id=recipe["id"]), body)

    assert replica.pull_changes() == {}


def test_recipe_that_moved_to_a_private_cookbook_is_dropped(member, recipe, replica):
    move_recipe(member, recipe, member.get_default_cookbook_id())

    assert replica.pull_changes() == {}


def test_recipes_of_a_deleted_cookbook_arrive_in_the_default_cookbook(owner, replica, cookbook_id):
    recipe_ids = create_recipes(owner, cookbook_id, 7)
    replica.pull_changes()

    owner.request_json("DELETE", f"/cookbooks/{cookbook_id}")

    assert replica.pull_changes().keys() == recipe_ids


def test_rejoining_resends_the_cookbook_despite_an_old_cursor(owner, member, recipe, cookbook_id):
    cursor = member.get_sync_page()["cursor"]
    owner.remove_member(cookbook_id, member.user_id)

    member.accept_invite(owner.create_invite(cookbook_id))

    assert member.get_sync_page(cursor)["recipes"] == [recipe]


def test_malformed_cursor_restarts_the_sync(owner, recipe):
    assert owner.get_sync_page("garbage")["recipes"] == [recipe]


def test_sync_holds_no_address_of_another_user(owner, member):
    assert member.request_json("GET", "/me")["email"] not in str(owner.get_sync_page())


def test_sync_misses_nothing_under_concurrent_writers(owner, create_member, replica, cookbook_id):
    writers = [create_member(f"Writer{index}") for index in range(5)]
    writes_finished = threading.Event()

    def write_recipes(writer):
        default_cookbook_id = writer.get_default_cookbook_id()
        for _ in range(4):
            edited, deleted, moved = (writer.create_recipe(cookbook_id, build_content()) for _ in range(3))
            writer.save_recipe(edited, title="Edited")
            writer.request_json("DELETE", f"/recipes/{deleted['id']}")
            move_recipe(writer, moved, default_cookbook_id)

    def pull_until_finished():
        while not writes_finished.is_set():
            replica.pull_changes()

    with ThreadPoolExecutor() as executor:
        reader = executor.submit(pull_until_finished)
        try:
            run_concurrently(write_recipes, writers)
        finally:
            writes_finished.set()
        reader.result()

    assert replica.pull_changes() == Replica(owner).pull_changes()
    assert len(replica.recipes_by_id) == 21
