"""Capture jobs as their owner sees them. A worker runs the extraction (jobs/capture.py)."""

from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.orm import Session, joinedload

from kinspoon import limits, models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.enums import CaptureStatus, SourceKind
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.capture import CaptureJob, CaptureJobCreation
from kinspoon.services import access, drafts, leases, media, uploads

PREMIUM_KINDS = {SourceKind.CARD, SourceKind.SCAN, SourceKind.VOICE, SourceKind.VIDEO}
MAX_PAGE_COUNT_BY_IMAGE_KIND = {
    SourceKind.PHOTO: 1,
    SourceKind.CARD: limits.MAX_CARD_PAGE_COUNT,
    SourceKind.SCAN: limits.MAX_SCAN_PAGE_COUNT,
}


def select_open_jobs(user_id: UUID) -> Select[models.CaptureJob]:
    # A finished job that only added to a draft is represented by the job that created that draft.
    is_finished_addition = models.CaptureJob.target_draft_id.is_not(None) & (
        models.CaptureJob.status == CaptureStatus.DONE
    )
    return select(models.CaptureJob).where(models.CaptureJob.user_id == user_id, ~is_finished_addition)


def list_open_jobs(session: Session, *, user_id: UUID) -> list[CaptureJob]:
    statement = select_open_jobs(user_id).options(joinedload(models.CaptureJob.result_recipe))
    jobs = session.scalars(statement.order_by(models.CaptureJob.created_at.desc()))
    return [CaptureJob.model_validate(job) for job in jobs]


def lock_own_job(session: Session, *, user_id: UUID, job_id: UUID) -> models.CaptureJob:
    job = session.scalar(select(models.CaptureJob).filter_by(id=job_id, user_id=user_id).with_for_update())
    if job is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return job


def get_job(session: Session, *, user_id: UUID, job_id: UUID) -> CaptureJob:
    return CaptureJob.model_validate(lock_own_job(session, user_id=user_id, job_id=job_id))


def enqueue_job(session: DatabaseSession, *, job: models.CaptureJob) -> None:
    job.status = CaptureStatus.QUEUED
    job.error = None
    leases.enqueue_job(session, job=job)


def check_creation(session: Session, *, user: models.User, creation: CaptureJobCreation) -> None:
    is_premium = user.premium_until is not None and user.premium_until > get_current_time()
    if creation.kind in PREMIUM_KINDS and not is_premium:
        raise ApiError(ErrorCode.PREMIUM_REQUIRED)
    if creation.cookbook_id is not None:
        access.check_membership(session, user_id=user.id, cookbook_id=creation.cookbook_id)
    if creation.target_draft_id is not None:
        target = access.lock_recipe_as_member(session, user_id=user.id, recipe_id=creation.target_draft_id)
        if target.cookbook is not None:
            raise ApiError(ErrorCode.INVALID_STATE, "This recipe has already been saved.")
    open_job_count = session.scalars(select_open_jobs(user.id).with_only_columns(func.count())).one()
    if open_job_count >= limits.MAX_OPEN_CAPTURE_JOB_COUNT:
        raise ApiError(ErrorCode.LIMIT_REACHED, "You have too many unsaved drafts. Save or discard some first.")


def create_job(session: DatabaseSession, *, user_id: UUID, creation: CaptureJobCreation) -> CaptureJob:
    user = access.lock_user(session, user_id=user_id)
    if session.get(models.CaptureJob, creation.id) is not None:
        return get_job(session, user_id=user_id, job_id=creation.id)
    check_creation(session, user=user, creation=creation)

    job = models.CaptureJob(**creation.model_dump(), user_id=user_id, status=CaptureStatus.UPLOADING)
    session.add(job)
    session.flush()
    if job.url or job.text:
        enqueue_job(session, job=job)
    elif job.kind == SourceKind.MANUAL:
        drafts.complete_job(session, job=job, draft=drafts.EMPTY_DRAFT)
    return CaptureJob.model_validate(job)


def check_pages(files: list[models.Media], *, max_page_count: int) -> None:
    if len(files) > max_page_count:
        raise ApiError(ErrorCode.LIMIT_REACHED, f"That's too many pages. The limit is {max_page_count}.")
    if not all(file.is_image for file in files):
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "That file isn't a photo.")


def check_recording(files: list[models.Media]) -> None:
    if len(files) > 1:
        raise ApiError(ErrorCode.LIMIT_REACHED, "Add one recording at a time.")
    if files[0].is_image:
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "That file isn't a recording or a video.")


def submit_job(session: DatabaseSession, *, user_id: UUID, job_id: UUID, media_keys: list[str]) -> CaptureJob:
    job = lock_own_job(session, user_id=user_id, job_id=job_id)
    if job.status != CaptureStatus.UPLOADING:
        return CaptureJob.model_validate(job)

    files = media.get_own_uploads(session, user_id=user_id, keys=media_keys)
    if job.kind in MAX_PAGE_COUNT_BY_IMAGE_KIND:
        check_pages(files, max_page_count=MAX_PAGE_COUNT_BY_IMAGE_KIND[job.kind])
    else:
        check_recording(files)
    if job.kind == SourceKind.VOICE:
        uploads.check_file_size(files[0].size_bytes, max_bytes=limits.MAX_VOICE_BYTES)
        # The signature of an MP4 or WebM file does not tell audio from video.
        files[0].media_type = files[0].media_type.replace("video/", "audio/")
    job.media_keys = media_keys
    enqueue_job(session, job=job)
    return CaptureJob.model_validate(job)


def retry_job(session: DatabaseSession, *, user_id: UUID, job_id: UUID) -> CaptureJob:
    job = lock_own_job(session, user_id=user_id, job_id=job_id)
    if job.status == CaptureStatus.FAILED:
        job.attempt_count = 0
        enqueue_job(session, job=job)
    return CaptureJob.model_validate(job)


def create_empty_draft(session: DatabaseSession, *, user_id: UUID, job_id: UUID) -> CaptureJob:
    job = lock_own_job(session, user_id=user_id, job_id=job_id)
    if job.status == CaptureStatus.FAILED:
        drafts.complete_job(session, job=job, draft=drafts.EMPTY_DRAFT)
    elif job.status != CaptureStatus.DONE:
        raise ApiError(ErrorCode.INVALID_STATE, "We're still working on this one.")
    return CaptureJob.model_validate(job)


def delete_job(session: DatabaseSession, *, user_id: UUID, job_id: UUID) -> None:
    job = lock_own_job(session, user_id=user_id, job_id=job_id)
    session.delete(job)
    if job.result_recipe_id is not None and job.target_draft_id is None:
        session.execute(delete(models.Recipe).filter_by(id=job.result_recipe_id, cookbook_id=None))
    session.notify_after_commit([user_id])
