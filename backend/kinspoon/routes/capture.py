from uuid import UUID

from fastapi import APIRouter

from kinspoon.adapters.rate_limiter import RateLimit
from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.capture import CaptureJob, CaptureJobCreation, CaptureSubmission
from kinspoon.services import capture

router = APIRouter(prefix="/capture-jobs", tags=["capture"])


@router.post("", operation_id="createCaptureJob")
def create_capture_job(body: CaptureJobCreation, user_id: UserId, context: Context) -> CaptureJob:
    context.rate_limiter.consume_quota(RateLimit.CAPTURES_PER_USER, user_id)
    with context.database.begin_transaction() as session:
        return capture.create_job(session, user_id=user_id, creation=body)


@router.get("", operation_id="listCaptureJobs")
def list_capture_jobs(user_id: UserId, context: Context) -> list[CaptureJob]:
    """List the jobs that are unfinished, have failed or have an unsaved draft, newest first."""
    with context.database.begin_transaction() as session:
        return capture.list_open_jobs(session, user_id=user_id)


@router.get("/{job_id}", operation_id="getCaptureJob")
def get_capture_job(job_id: UUID, user_id: UserId, context: Context) -> CaptureJob:
    with context.database.begin_transaction() as session:
        return capture.get_job(session, user_id=user_id, job_id=job_id)


@router.delete("/{job_id}", operation_id="deleteCaptureJob", status_code=204)
def delete_capture_job(job_id: UUID, user_id: UserId, context: Context) -> None:
    """Cancel or dismiss a job, and discard the unsaved draft that it created."""
    with context.database.begin_transaction() as session:
        capture.delete_job(session, user_id=user_id, job_id=job_id)


@router.post("/{job_id}/submit", operation_id="submitCaptureJob")
def submit_capture_job(job_id: UUID, body: CaptureSubmission, user_id: UserId, context: Context) -> CaptureJob:
    with context.database.begin_transaction() as session:
        return capture.submit_job(session, user_id=user_id, job_id=job_id, media_keys=body.media_keys)


@router.post("/{job_id}/retry", operation_id="retryCaptureJob")
def retry_capture_job(job_id: UUID, user_id: UserId, context: Context) -> CaptureJob:
    context.rate_limiter.consume_quota(RateLimit.CAPTURES_PER_USER, user_id)
    with context.database.begin_transaction() as session:
        return capture.retry_job(session, user_id=user_id, job_id=job_id)


@router.post("/{job_id}/empty-draft", operation_id="createEmptyDraft")
def create_empty_draft(job_id: UUID, user_id: UserId, context: Context) -> CaptureJob:
    """Finish a failed job with an empty draft that keeps its images, recording or link."""
    with context.database.begin_transaction() as session:
        return capture.create_empty_draft(session, user_id=user_id, job_id=job_id)
