from datetime import timedelta
from unittest.mock import Mock

import pytest

from dev.api_client import generate_id
from dev.stand_ins import FIXED_DRAFT
from kinspoon import models
from kinspoon.extraction.errors import ExtractionError
from kinspoon.services import draft_conversion
from tests.server.support import (
    MP4_BYTES,
    buy_premium,
    capture_files,
    encode_image,
    encode_wav,
    get_draft,
    get_error,
    get_values,
    save_draft,
)

URL = "https://recipes.example.com/pancakes"


def list_jobs(user):
    return user.request_json("GET", "/capture-jobs")


def send_job(user, kind, **fields):
    return user.send_request("POST", "/capture-jobs", {"id": generate_id(), "kind": kind, **fields})


@pytest.fixture
def failed_job(subscriber, extractor, run_jobs):
    extractor.outcome = ExtractionError("Couldn't hear a recipe")
    job = capture_files(subscriber, "voice", [encode_wav()])
    run_jobs()
    extractor.outcome = FIXED_DRAFT
    return subscriber.get_capture_job(job["id"])


def test_link_becomes_a_draft_with_its_source_and_a_cover(owner, run_jobs):
    job = owner.create_capture_job("link", url=URL)
    run_jobs()

    draft = get_draft(owner, job)

    assert (draft["content"]["title"], draft["source_url"]) == (FIXED_DRAFT.title, URL)
    assert (draft["cookbook_id"], draft["current_revision"], draft["cover"]["state"]) == (None, 0, "ready")


def test_job_is_listed_with_its_title_until_the_draft_is_saved(owner, cookbook_id, run_jobs):
    job = owner.create_capture_job("manual", text="Pancakes")
    run_jobs()
    titles = get_values(list_jobs(owner), "draft_title")

    save_draft(owner, get_draft(owner, job), cookbook_id)

    assert (titles, list_jobs(owner)) == ([FIXED_DRAFT.title], [])


def test_manual_job_without_text_has_an_empty_draft_at_once(owner):
    draft = get_draft(owner, owner.create_capture_job("manual"))

    assert (draft["review"]["is_title_missing"], draft["cover"]["state"]) == (True, "none")


def test_replayed_creation_yields_one_job(owner, job_queue):
    job = owner.create_capture_job("link", url=URL)

    assert owner.create_capture_job("link", id=job["id"], url=URL) == job
    assert len(job_queue.messages) == 1


@pytest.mark.parametrize(("kind", "fields"), [("link", {}), ("photo", {"url": URL}), ("photo", {"text": "Soup"})])
def test_fields_must_match_the_kind(owner, kind, fields):
    assert get_error(send_job(owner, kind, **fields)) == (422, "invalid_request")


@pytest.mark.parametrize("kind", ["card", "voice", "video", "scan"])
def test_premium_source_creates_no_job_for_a_free_user(owner, kind):
    assert get_error(send_job(owner, kind)) == (403, "premium_required")
    assert list_jobs(owner) == []


def test_expired_subscription_locks_premium_sources(owner):
    buy_premium(owner, expiry_ms=0)

    assert get_error(send_job(owner, "card")) == (403, "premium_required")


def test_expired_subscription_keeps_recipes(subscriber, cookbook_id, run_jobs, backdate_column):
    job = capture_files(subscriber, "card", [encode_image()])
    run_jobs()
    recipe = save_draft(subscriber, get_draft(subscriber, job), cookbook_id)

    backdate_column(models.User.premium_until, timedelta(days=100 * 365))

    assert subscriber.get_sync_page()["recipes"] == [recipe]


def test_media_job_waits_for_its_submission(owner, job_queue):
    assert (owner.create_capture_job("photo")["status"], job_queue.messages) == ("uploading", [])


def test_replayed_submission_enqueues_the_job_once(owner, job_queue):
    job = capture_files(owner, "photo", [encode_image()])

    assert owner.submit_capture_job(job, job["media_keys"])["status"] == "queued"
    assert len(job_queue.messages) == 1


@pytest.mark.parametrize(
    ("kind", "files", "expected_code"),
    [
        ("photo", [encode_image()] * 2, "limit_reached"),
        ("card", [encode_image()] * 5, "limit_reached"),
        ("voice", [encode_wav()] * 2, "limit_reached"),
        ("photo", [encode_wav()], "unsupported_media"),
        ("video", [encode_image()], "unsupported_media"),
    ],
)
def test_files_must_match_the_kind(subscriber, kind, files, expected_code):
    job = subscriber.create_capture_job(kind)
    body = {"media_keys": [subscriber.upload_file(file) for file in files]}

    assert subscriber.send_request("POST", f"/capture-jobs/{job['id']}/submit", body).json()["code"] == expected_code


def test_video_and_link_use_separate_queues(subscriber, job_queue):
    capture_files(subscriber, "video", [MP4_BYTES])
    subscriber.create_capture_job("link", url=URL)

    assert [message.queue_name for message in job_queue.messages] == ["media", "fast"]


def test_failed_job_carries_the_extractors_message(failed_job):
    assert (failed_job["status"], failed_job["error"]) == ("failed", "Couldn't hear a recipe")


def test_unexpected_exception_fails_the_job_without_its_details(owner, extractor, run_jobs):
    extractor.outcome = IndexError("internal detail")
    job = owner.create_capture_job("link", url=URL)

    run_jobs()

    assert owner.get_capture_job(job["id"])["error"] == "Something went wrong while we were reading this"


def test_exception_while_storing_the_draft_fails_the_job_at_once(owner, run_jobs, monkeypatch):
    monkeypatch.setattr(draft_conversion, "convert_draft", Mock(side_effect=ValueError))
    job = owner.create_capture_job("link", url=URL)

    run_jobs()

    assert owner.get_capture_job(job["id"])["status"] == "failed"


def test_retry_runs_a_failed_job_again(subscriber, failed_job, run_jobs):
    subscriber.request_json("POST", f"/capture-jobs/{failed_job['id']}/retry")
    run_jobs()

    assert get_draft(subscriber, failed_job)["content"]["title"] == FIXED_DRAFT.title


def test_manual_entry_after_a_failure_keeps_the_recording(subscriber, failed_job):
    subscriber.request_json("POST", f"/capture-jobs/{failed_job['id']}/empty-draft")

    assert get_values(get_draft(subscriber, failed_job)["original_media"], "key") == failed_job["media_keys"]


def test_manual_entry_is_refused_for_an_unfinished_job(owner):
    job = owner.create_capture_job("link", url=URL)

    assert get_error(owner.send_request("POST", f"/capture-jobs/{job['id']}/empty-draft")) == (409, "invalid_state")


def test_job_cancelled_during_extraction_yields_no_draft(owner, extractor, run_jobs, count_rows):
    job = owner.create_capture_job("link", url=URL)

    def cancel_job():
        owner.request_json("DELETE", f"/capture-jobs/{job['id']}")
        return FIXED_DRAFT

    extractor.produce_outcome = cancel_job
    run_jobs()

    assert count_rows(models.Recipe) == 0


def test_dismissing_a_job_discards_its_draft(owner):
    job = owner.create_capture_job("manual")

    owner.request_json("DELETE", f"/capture-jobs/{job['id']}")

    assert owner.send_request("GET", f"/recipes/{job['result_recipe_id']}").status_code == 404
