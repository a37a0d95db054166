import logging
from contextlib import ExitStack
from uuid import UUID

from kinspoon import limits, models
from kinspoon.enums import CaptureStatus, SourceKind
from kinspoon.extraction.draft import Draft
from kinspoon.extraction.errors import ExtractionError
from kinspoon.jobs.context import WorkerContext
from kinspoon.services import drafts, leases, media

UNEXPECTED_FAILURE_MESSAGE = "Something went wrong while we were reading this"
MAX_SECONDS_BY_RECORDING_KIND = {SourceKind.VOICE: limits.MAX_VOICE_SECONDS, SourceKind.VIDEO: limits.MAX_VIDEO_SECONDS}

logger = logging.getLogger(__name__)


def run_capture_job(context: WorkerContext, job_id: UUID) -> None:
    with context.database.begin_transaction() as session:
        job = leases.claim_job(session, models.CaptureJob, job_id=job_id)
        if job is None:
            return
        job.status = CaptureStatus.EXTRACTING
        job.source_url = context.extractor.find_url(job.url) if job.url else None

    try:
        leases.check_attempt_count(job)
        store_success(context, job, extract_draft(context, job))
    except ExtractionError as error:
        store_failure(context, job, error.user_message)
    except Exception:
        logger.exception("capture job failed", extra={"job_id": job.id})
        store_failure(context, job, UNEXPECTED_FAILURE_MESSAGE)
    if job.kind == SourceKind.VIDEO:
        delete_video(context, job)


def extract_draft(context: WorkerContext, job: models.CaptureJob) -> Draft:
    if job.url:
        return context.extractor.extract_from_url(job.url)
    if job.text:
        return context.extractor.extract_from_text(job.text)
    with ExitStack() as stack:
        paths = [stack.enter_context(context.media_store.open_local_path(key)) for key in job.media_keys]
        if job.kind in MAX_SECONDS_BY_RECORDING_KIND:
            return context.extractor.extract_from_recording(paths[0], MAX_SECONDS_BY_RECORDING_KIND[job.kind])
        return context.extractor.extract_from_images(paths)


def store_success(context: WorkerContext, claimed_job: models.CaptureJob, draft: Draft) -> None:
    with context.database.begin_transaction() as session:
        job = leases.finish_job(session, claimed_job=claimed_job)
        if job is not None:
            drafts.complete_job(session, job=job, draft=draft)


def store_failure(context: WorkerContext, claimed_job: models.CaptureJob, user_message: str) -> None:
    with context.database.begin_transaction() as session:
        job = leases.finish_job(session, claimed_job=claimed_job)
        if job is not None:
            job.status = CaptureStatus.FAILED
            job.error = user_message
            session.notify_after_commit([job.user_id])


def delete_video(context: WorkerContext, claimed_job: models.CaptureJob) -> None:
    """Delete the job's video, unless the job failed and still references it for a retry."""
    with context.database.begin_transaction() as session:
        is_video = models.Media.key.in_(claimed_job.media_keys)
        media.delete_unreferenced_media(session, context.media_store, condition=is_video)
