import pytest

from dev.api_client import build_save, generate_id
from tests.server.support import build_content, copy_recipe, get_error, get_values, move_recipe, run_concurrently


def send_transfer(user, action, recipe, cookbook_id):
    body = {"id": generate_id(), "cookbook_id": cookbook_id, "include_original_media": True}
    return user.send_request("POST", f"/recipes/{recipe['id']}/{action}", body)


def test_owner_cannot_move_a_members_recipe(owner, recipe):
    assert get_error(send_transfer(owner, "move", recipe, owner.get_default_cookbook_id())) == (403, "forbidden")


@pytest.mark.parametrize("action", ["move", "copy"])
def test_destination_must_be_one_of_the_users_cookbooks(member, stranger, recipe, action):
    response = send_transfer(member, action, recipe, stranger.get_default_cookbook_id())

    assert get_error(response) == (403, "not_a_member")


@pytest.mark.parametrize("transfer_recipe", [move_recipe, copy_recipe])
@pytest.mark.parametrize(("include_original_media", "expected_count"), [(True, 1), (False, 0)])
def test_original_is_shared_only_on_request(
    member, photographed_recipe, transfer_recipe, include_original_media, expected_count
):
    result = transfer_recipe(member, photographed_recipe, member.create_cookbook("In-laws"), include_original_media)

    assert len(member.get_recipe(result["id"])["original_media"]) == expected_count


def test_copy_keeps_the_cover(owner, photographed_recipe, run_jobs):
    copy = copy_recipe(owner, photographed_recipe, owner.get_default_cookbook_id())
    run_jobs()

    assert owner.get_recipe(copy["id"])["cover"] == photographed_recipe["cover"]


def test_copy_of_a_recipe_with_an_unfinished_cover_gets_one(owner, recipe, run_jobs):
    copy = copy_recipe(owner, recipe, owner.get_default_cookbook_id())
    run_jobs()

    assert owner.get_recipe(copy["id"])["cover"]["state"] == "ready"


def test_copy_made_before_a_repaint_finishes_shows_the_edited_dish(owner, recipe, run_jobs):
    run_jobs()
    owner.save_recipe(recipe, title="Ricotta Cheesecake")

    copy = copy_recipe(owner, recipe, owner.get_default_cookbook_id())
    run_jobs()

    assert owner.get_recipe(copy["id"])["cover"]["dish_form"] == "cheesecake"


def test_replayed_copy_yields_one_recipe(owner, recipe):
    body = {"id": generate_id(), "cookbook_id": owner.get_default_cookbook_id(), "include_original_media": True}

    copies = run_concurrently(lambda _: owner.request_json("POST", f"/recipes/{recipe['id']}/copy", body), range(3))

    assert copies == [owner.get_recipe(body["id"])] * 3


def test_save_of_a_recipe_that_moved_away_does_not_report_a_lost_membership(owner, member, recipe):
    move_recipe(member, recipe, member.get_default_cookbook_id())

    response = owner.send_request("PUT", f"/recipes/{recipe['id']}", build_save(recipe, title="New"))

    assert get_error(response) == (404, "not_found")


def test_simultaneous_moves_in_opposite_directions_all_succeed(owner, cookbook_id):
    source_ids = [cookbook_id, owner.get_default_cookbook_id()] * 3
    destination_ids = source_ids[::-1]
    recipes = [owner.create_recipe(source_id, build_content()) for source_id in source_ids]

    moved = run_concurrently(lambda index: move_recipe(owner, recipes[index], destination_ids[index]), range(6))

    assert get_values(moved, "cookbook_id") == destination_ids
