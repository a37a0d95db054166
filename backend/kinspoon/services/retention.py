"""Deletion of data that has outlived its retention period."""

from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.adapters.media_store import MediaStore
from kinspoon.enums import InviteStatus
from kinspoon.services import media


def purge_expired_rows(session: Session, *, now: datetime) -> None:
    statements = (
        delete(models.Recipe).where(models.Recipe.deleted_at < now - limits.DELETED_RECIPE_RETENTION),
        delete(models.Recipe).where(
            models.Recipe.cookbook_id.is_(None), models.Recipe.created_at < now - limits.DRAFT_RETENTION
        ),
        # The app lists a draft through its job, so a job with a draft is deleted only by the draft's cascade.
        delete(models.CaptureJob).where(
            models.CaptureJob.result_recipe_id.is_(None), models.CaptureJob.created_at < now - limits.DRAFT_RETENTION
        ),
        delete(models.CoverJob).where(
            models.CoverJob.stale_at.is_(None), models.CoverJob.created_at < now - limits.COVER_REGENERATION_WINDOW
        ),
        delete(models.CartItem).where(models.CartItem.deleted_at < now - limits.CART_TOMBSTONE_RETENTION),
        delete(models.SignInCode).where(models.SignInCode.expires_at < now),
        delete(models.UserSession).where(models.UserSession.expires_at < now),
        update(models.Invite)
        .where(models.Invite.status == InviteStatus.PENDING, models.Invite.expires_at < now)
        .values(status=InviteStatus.EXPIRED),
    )
    for statement in statements:
        session.execute(statement)


def purge_unreferenced_media(session: Session, media_store: MediaStore, *, now: datetime) -> None:
    # A recent file may be about to be attached to a job or a recipe.
    is_old = models.Media.created_at < now - limits.UNREFERENCED_MEDIA_RETENTION
    media.delete_unreferenced_media(session, media_store, condition=is_old)
