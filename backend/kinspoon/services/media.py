"""Ownership of media files, and the references that keep them alive."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, CompoundSelect, delete, func, select, union_all
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.adapters.media_store import MediaStore
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.media_types import EXTENSION_BY_MEDIA_TYPE
from kinspoon.services import access


def select_recipe_references() -> CompoundSelect[UUID, str | None]:
    """Select (recipe_id, media_key) for every reference from a recipe to a file."""
    return union_all(
        select(models.Cover.recipe_id, models.Cover.image_key.label("media_key")),
        select(models.Cover.recipe_id, models.Cover.thumbnail_key),
        select(models.Cover.recipe_id, models.Cover.photo_key),
        select(models.OriginalMedia.recipe_id, models.OriginalMedia.media_key),
    )


def register_media(session: Session, *, uploader_id: UUID | None, media_type: str, size_bytes: int) -> str:
    """Return the key under which the caller saves the file after the commit."""
    key = f"{uuid4().hex}.{EXTENSION_BY_MEDIA_TYPE[media_type]}"
    session.add(models.Media(key=key, uploader_id=uploader_id, media_type=media_type, size_bytes=size_bytes))
    return key


def register_upload(session: Session, *, user_id: UUID, media_type: str, size_bytes: int) -> str:
    access.lock_user(session, user_id=user_id)
    stored_bytes = session.scalar(select(func.sum(models.Media.size_bytes)).where(models.Media.uploader_id == user_id))
    if (stored_bytes or 0) + size_bytes > limits.MAX_STORED_BYTES_PER_USER:
        raise ApiError(ErrorCode.LIMIT_REACHED, "You've run out of space for photos and recordings.")
    return register_media(session, uploader_id=user_id, media_type=media_type, size_bytes=size_bytes)


def get_own_uploads(session: Session, *, user_id: UUID, keys: list[str]) -> list[models.Media]:
    """Return the files in the order of keys, locked against a simultaneous purge."""
    statement = select(models.Media).where(models.Media.key.in_(keys), models.Media.uploader_id == user_id)
    media_by_key = {media.key: media for media in session.scalars(statement.with_for_update(read=True, key_share=True))}
    if media_by_key.keys() != set(keys):
        raise ApiError(ErrorCode.NOT_FOUND, "That upload is no longer available. Please add it again.")
    return [media_by_key[key] for key in keys]


def get_readable_media_type(session: Session, *, user_id: UUID, key: str) -> str:
    """Return the type of a file that user_id uploaded, or that one of their recipes or drafts references."""
    references = select_recipe_references().subquery()
    is_own_draft = models.Recipe.cookbook_id.is_(None) & (models.Recipe.created_by == user_id)
    readable_references = select(references.c.recipe_id).where(
        references.c.media_key == key,
        references.c.recipe_id == models.Recipe.id,
        models.Recipe.cookbook_id.in_(access.select_cookbook_ids(user_id)) | is_own_draft,
        models.Recipe.deleted_at.is_(None) | access.build_deletion_right_condition(user_id),
    )
    is_readable = (models.Media.uploader_id == user_id) | readable_references.exists()
    media_type = session.scalar(select(models.Media.media_type).where(models.Media.key == key, is_readable))
    if media_type is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return media_type


def delete_unreferenced_media(session: Session, media_store: MediaStore, *, condition: ColumnElement[bool]) -> None:
    """Delete the files that meet condition and that no recipe or capture job references."""
    recipe_references = select_recipe_references().subquery()
    job_references = select(func.unnest(models.CaptureJob.media_keys).label("media_key")).subquery()
    unreferenced_keys = (
        select(models.Media.key)
        .where(
            condition,
            ~select(recipe_references).where(recipe_references.c.media_key == models.Media.key).exists(),
            ~select(job_references).where(job_references.c.media_key == models.Media.key).exists(),
        )
        .with_for_update(skip_locked=True)
    )
    statement = delete(models.Media).where(models.Media.key.in_(unreferenced_keys)).returning(models.Media.key)
    # The files go before the commit. If it fails, the rows remain and a later purge deletes them.
    for key in session.scalars(statement):
        media_store.delete_file(key)
