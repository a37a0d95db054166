from datetime import timedelta

import pytest

from dev.stand_ins import render_fixed_cover
from kinspoon import models
from tests.server.support import get_error, get_values, run_concurrently, set_cover_photo


@pytest.fixture
def cover_path(recipe):
    return f"/recipes/{recipe['id']}/cover"


@pytest.fixture
def finish_cover(owner, cover_path, run_jobs):
    """Run the queued jobs and return the resulting cover."""

    def run_and_get_cover(**worker_fields):
        run_jobs(**worker_fields)
        return owner.request_json("GET", cover_path)["cover"]

    return run_and_get_cover


def fail_rendering(plan, seed):
    raise ValueError("rendering failed")


def test_manual_recipe_gets_a_painting_without_a_new_revision(owner, recipe, finish_cover):
    cover = finish_cover()

    assert (recipe["cover"]["state"], cover["state"], cover["dish_form"]) == ("generating", "ready", "lasagna")
    assert owner.get_recipe(recipe["id"]) == recipe | {"cover": cover}


def test_finished_cover_arrives_through_sync(owner, finish_cover):
    cursor = owner.get_sync_page()["cursor"]

    cover = finish_cover()

    assert get_values(owner.get_sync_page(cursor)["recipes"], "cover") == [cover]


def test_regeneration_paints_with_a_new_seed(owner, cover_path, run_jobs):
    seeds = []

    def record_seed(plan, seed):
        seeds.append(seed)
        return render_fixed_cover(plan, seed)

    run_jobs(render_cover=record_seed)
    owner.request_json("POST", cover_path)
    run_jobs(render_cover=record_seed)

    assert len(set(seeds)) == 2


def test_simultaneous_regenerations_stop_at_five(owner, member, cover_path):
    responses = run_concurrently(lambda user: user.send_request("POST", cover_path), [owner, member] * 4)

    counts = [response.json()["regenerations_left"] for response in responses if response.is_success]
    assert sorted(counts) == [0, 1, 2, 3, 4]
    assert {get_error(response) for response in responses if response.is_error} == {(429, "cover_limit_reached")}


def test_regenerations_return_after_a_day(owner, cover_path, backdate_column):
    owner.request_json("POST", cover_path)

    backdate_column(models.CoverJob.created_at, timedelta(days=1))

    assert owner.request_json("GET", cover_path)["regenerations_left"] == 5


def test_failed_regeneration_does_not_count(owner, cover_path, run_jobs):
    owner.request_json("POST", cover_path)

    run_jobs(render_cover=fail_rendering)

    status = owner.request_json("GET", cover_path)
    assert (status["cover"]["state"], status["regenerations_left"]) == ("failed", 5)


def test_retry_of_a_failed_cover_does_not_count(owner, cover_path, finish_cover):
    finish_cover(render_cover=fail_rendering)

    status = owner.request_json("POST", f"{cover_path}/retry")

    assert (finish_cover()["state"], status["regenerations_left"]) == ("ready", 5)


def test_retry_leaves_a_ready_cover_unchanged(owner, cover_path, finish_cover):
    cover = finish_cover()

    owner.request_json("POST", f"{cover_path}/retry")

    assert finish_cover() == cover


def test_chosen_dish_form_is_remembered(owner, cover_path, finish_cover):
    owner.request_json("POST", cover_path, {"dish_form": "casserole"})

    owner.request_json("POST", cover_path)

    assert finish_cover()["dish_form"] == "casserole"


def test_null_dish_form_returns_to_classification(owner, cover_path, finish_cover):
    owner.request_json("POST", cover_path, {"dish_form": "casserole"})

    owner.request_json("POST", cover_path, {"dish_form": None})

    assert finish_cover()["dish_form"] == "lasagna"


def test_unknown_dish_form_is_refused(owner, cover_path):
    assert get_error(owner.send_request("POST", cover_path, {"dish_form": "unknown"})) == (422, "invalid_request")


def test_edit_that_changes_the_dish_repaints_the_cover(owner, recipe, finish_cover):
    finish_cover()

    owner.save_recipe(recipe, title="Ricotta Cheesecake")

    assert finish_cover()["dish_form"] == "cheesecake"


def test_edit_that_keeps_the_dish_keeps_the_painting(owner, recipe, finish_cover):
    cover = finish_cover()

    owner.save_recipe(recipe, title="Monday Lasagna")

    assert finish_cover() == cover


def test_edit_never_replaces_a_photo(owner, recipe, finish_cover):
    set_cover_photo(owner, recipe)
    cover = finish_cover()

    owner.save_recipe(recipe, title="Ricotta Cheesecake")

    assert (cover["kind"], cover["state"]) == ("photo", "ready")
    assert finish_cover() == cover


def test_late_painting_never_replaces_a_photo(owner, recipe, finish_cover):
    photo_covers = []

    def set_photo_while_rendering(plan, seed):
        set_cover_photo(owner, recipe)
        photo_covers.append(finish_cover())
        return render_fixed_cover(plan, seed)

    assert [finish_cover(render_cover=set_photo_while_rendering)] == photo_covers


def test_removing_the_photo_returns_to_a_painting(owner, recipe, cover_path, finish_cover):
    set_cover_photo(owner, recipe)
    finish_cover()

    owner.request_json("DELETE", f"{cover_path}/photo")

    cover = finish_cover()
    assert (cover["kind"], cover["dish_form"]) == ("generated", "lasagna")


def test_every_dish_form_has_a_picture(http_client):
    dish_form_ids = get_values(http_client.get("/dish-forms").json(), "id")

    statuses = {http_client.get(f"/dish-forms/{dish_form_id}/image").status_code for dish_form_id in dish_form_ids}

    assert statuses == {200}
