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
    store_outcome(context, job, attempt_extraction(context, job))


def attempt_extraction(context: WorkerContext, job: models.CaptureJob) -> Draft | ExtractionError:
    try:
        leases.check_attempt_count(job)
        return extract_draft(context, job)
    except ExtractionError as error:
        return error
    except Exception:
        logger.exception("capture job failed", extra={"job_id": job.id})
        return ExtractionError(UNEXPECTED_FAILURE_MESSAGE)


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


def store_outcome(context: WorkerContext, claimed_job: models.CaptureJob, outcome: Draft | ExtractionError) -> None:
    with context.database.begin_transaction() as session:
        job = leases.finish_job(session, claimed_job=claimed_job)
        if job is None:
            return
        if isinstance(outcome, Draft):
            drafts.complete_job(session, job=job, draft=outcome)
        else:
            job.status = CaptureStatus.FAILED
            job.error = outcome.user_message
            session.notify_after_commit([job.user_id])
    if job.kind == SourceKind.VIDEO:
        # A failed job still references its video, for a retry.
        with context.database.begin_transaction() as session:
            is_video = models.Media.key.in_(claimed_job.media_keys)
            media.delete_unreferenced_media(session, context.media_store, condition=is_video)
