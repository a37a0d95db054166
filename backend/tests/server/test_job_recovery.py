from contextlib import suppress

import pytest

from dev.stand_ins import FIXED_DRAFT
from kinspoon import models
from kinspoon.jobs.maintenance import recover_stale_jobs


def exit_process(*_):
    raise SystemExit


@pytest.fixture
def job(owner):
    return owner.create_capture_job("manual", text="Pancakes")


@pytest.fixture
def crash_worker(run_jobs, extractor, monkeypatch):
    """Run the queued job in a worker that exits in the middle of it."""

    def run_until_exit():
        with monkeypatch.context() as patch, suppress(SystemExit):
            patch.setattr(extractor, "produce_outcome", exit_process)
            run_jobs(render_cover=exit_process)

    return run_until_exit


@pytest.mark.usefixtures("job")
def test_duplicate_message_yields_one_draft(job_queue, run_jobs, count_rows):
    job_queue.messages *= 2

    run_jobs()

    assert count_rows(models.Recipe) == 1


def test_lost_message_is_published_again(owner, job, job_queue, recover_jobs, run_jobs):
    job_queue.messages.clear()

    recover_jobs()
    run_jobs()

    assert owner.get_capture_job(job["id"])["status"] == "done"


@pytest.mark.usefixtures("job")
def test_job_with_a_valid_lease_is_not_published_again(crash_worker, worker_context, job_queue):
    crash_worker()

    recover_stale_jobs(worker_context)

    assert job_queue.messages == []


@pytest.mark.usefixtures("job")
def test_result_of_an_expired_lease_is_dropped(extractor, recover_jobs, run_jobs, count_rows):
    def outlive_lease():
        extractor.produce_outcome = lambda: FIXED_DRAFT
        recover_jobs()
        run_jobs()
        return FIXED_DRAFT

    extractor.produce_outcome = outlive_lease
    run_jobs()

    assert count_rows(models.Recipe) == 1


@pytest.mark.parametrize(("crash_count", "expected_status"), [(2, "done"), (3, "failed")])
def test_capture_job_gets_three_attempts(
    owner, job, crash_worker, recover_jobs, run_jobs, crash_count, expected_status
):
    for _ in range(crash_count):
        crash_worker()
        recover_jobs()

    run_jobs()

    assert owner.get_capture_job(job["id"])["status"] == expected_status


@pytest.mark.parametrize(("crash_count", "expected_state"), [(2, "ready"), (3, "failed")])
def test_cover_job_gets_three_attempts(
    owner, recipe, crash_worker, recover_jobs, run_jobs, crash_count, expected_state
):
    for _ in range(crash_count):
        crash_worker()
        recover_jobs()

    run_jobs()

    assert owner.get_recipe(recipe["id"])["cover"]["state"] == expected_state
