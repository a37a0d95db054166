"""The life cycle that capture and cover jobs share: enqueue, claim with a lease, finish. See docs/jobs.md."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select

from kinspoon import models
from kinspoon.adapters.job_queue import HARD_TIME_LIMIT_MARGIN_SECONDS, JobMessage, QueueName, TaskName
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.enums import SourceKind

MAX_ATTEMPT_COUNT = 3
# How long a published job may stay unclaimed before its message is presumed lost.
REPUBLICATION_DELAY = timedelta(seconds=20)
LEASE_MARGIN_SECONDS = HARD_TIME_LIMIT_MARGIN_SECONDS + 5
FAST_TIME_LIMIT_SECONDS = 60
TIME_LIMIT_SECONDS_BY_MEDIA_KIND = {
    SourceKind.PHOTO: 180,
    SourceKind.CARD: 300,
    SourceKind.SCAN: 900,
    SourceKind.VOICE: 600,
    SourceKind.VIDEO: 900,
}

Job = TypeVar("Job", bound=models.LeasedJob)


def build_message(job: models.LeasedJob) -> JobMessage:
    if not isinstance(job, models.CaptureJob):
        return JobMessage(TaskName.RUN_COVER_JOB, job.id, QueueName.FAST, FAST_TIME_LIMIT_SECONDS)
    if job.kind in TIME_LIMIT_SECONDS_BY_MEDIA_KIND:
        return JobMessage(TaskName.RUN_CAPTURE_JOB, job.id, QueueName.MEDIA, TIME_LIMIT_SECONDS_BY_MEDIA_KIND[job.kind])
    return JobMessage(TaskName.RUN_CAPTURE_JOB, job.id, QueueName.FAST, FAST_TIME_LIMIT_SECONDS)


def enqueue_job(session: DatabaseSession, *, job: models.LeasedJob) -> None:
    job.lease_id = None
    job.stale_at = get_current_time() + REPUBLICATION_DELAY
    session.publish_after_commit(build_message(job))


def claim_job(session: DatabaseSession, model: type[Job], *, job_id: UUID) -> Job | None:
    """Take the job's lease. Return None for a duplicate message: the job is running, finished or deleted."""
    job = session.get(model, job_id, with_for_update=True)
    if job is None or job.stale_at is None or job.lease_id is not None:
        return None
    job.lease_id = uuid4()
    job.attempt_count += 1
    job.stale_at = get_current_time() + timedelta(seconds=build_message(job).time_limit_seconds + LEASE_MARGIN_SECONDS)
    return job


def check_attempt_count(job: models.LeasedJob) -> None:
    """Raise for a job whose earlier attempts all died with their workers, so that it fails instead of running."""
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        raise RuntimeError(f"job {job.id} did not finish in {MAX_ATTEMPT_COUNT} attempts")


def finish_job(session: DatabaseSession, *, claimed_job: Job) -> Job | None:
    """Lock the job and end its lease. Return None if the lease was lost, in which case the result must be dropped."""
    job = session.get(type(claimed_job), claimed_job.id, with_for_update=True)
    if job is None or job.lease_id != claimed_job.lease_id:
        return None
    job.lease_id = None
    job.stale_at = None
    return job


def lock_stale_jobs(session: DatabaseSession, model: type[Job]) -> list[Job]:
    statement = select(model).where(model.stale_at <= get_current_time()).order_by(model.created_at)
    return list(session.scalars(statement.with_for_update(skip_locked=True)))
