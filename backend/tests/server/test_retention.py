from datetime import timedelta

import pytest

from kinspoon import models
from tests.server.support import capture_files, encode_image


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (31, 0)])
def test_draft_is_kept_for_30_days(owner, purge_data, count_rows, elapsed_days, expected_count):
    owner.create_capture_job("manual")

    purge_data(elapsed_days)

    assert count_rows(models.Recipe) == count_rows(models.CaptureJob) == expected_count


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(0, 1), (2, 0)])
def test_unreferenced_upload_is_kept_for_a_day(owner, media_store, purge_data, elapsed_days, expected_count):
    owner.upload_file(encode_image())

    purge_data(elapsed_days)

    assert len(media_store.files) == expected_count


def test_old_job_is_kept_as_long_as_its_draft(owner, backdate_column, run_jobs, purge_data):
    job = capture_files(owner, "photo", [encode_image()])
    backdate_column(models.CaptureJob.created_at, timedelta(days=29))
    run_jobs()

    purge_data(2)

    assert owner.get_capture_job(job["id"])["status"] == "done"


def test_abandoned_job_is_purged_after_30_days(owner, purge_data, count_rows):
    owner.create_capture_job("photo")

    purge_data(31)

    assert count_rows(models.CaptureJob) == 0


def test_file_of_an_unfinished_job_is_kept(owner, media_store, purge_data):
    job = capture_files(owner, "photo", [encode_image()])

    purge_data(2)

    assert list(media_store.files) == job["media_keys"]


def test_files_of_a_recipe_are_kept(photographed_recipe, media_store, purge_data):
    cover, [original] = photographed_recipe["cover"], photographed_recipe["original_media"]

    purge_data(365)

    assert media_store.files.keys() == {cover["image_key"], cover["thumbnail_key"], original["key"]}


def test_purged_recipe_leaves_no_revision_or_file(owner, photographed_recipe, media_store, purge_data, count_rows):
    owner.request_json("DELETE", f"/recipes/{photographed_recipe['id']}")

    purge_data(31)

    assert (count_rows(models.Revision), media_store.files) == (0, {})


def test_expired_sign_in_code_is_purged(http_client, purge_data, count_rows):
    http_client.post("/auth/code/request", json={"email": "rosa@example.com"}).raise_for_status()

    purge_data(1)

    assert count_rows(models.SignInCode) == 0
