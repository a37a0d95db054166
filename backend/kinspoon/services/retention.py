"""Deletion of data that has outlived its retention period."""

from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.adapters.media_store import MediaStore
from kinspoon.enums import InviteStatus
from kinspoon.services import media


def purge_expired_rows(session: Session, *, now: datetime) -> None:
    recipe, cover_job = models.Recipe, models.CoverJob
    statements = (
        delete(recipe).where(recipe.deleted_at < now - limits.DELETED_RECIPE_RETENTION),
        delete(recipe).where(recipe.cookbook_id.is_(None), recipe.created_at < now - limits.DRAFT_RETENTION),
        delete(models.CaptureJob).where(models.CaptureJob.created_at < now - limits.DRAFT_RETENTION),
        delete(cover_job).where(
            cover_job.stale_at.is_(None), cover_job.created_at < now - limits.COVER_REGENERATION_WINDOW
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
