from uuid import UUID

from fastapi import APIRouter

from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.covers import CoverPhoto, CoverRegeneration, CoverStatus
from kinspoon.services import covers

router = APIRouter(prefix="/recipes/{recipe_id}/cover", tags=["covers"])


@router.get("", operation_id="getCoverStatus")
def get_cover_status(recipe_id: UUID, user_id: UserId, context: Context) -> CoverStatus:
    with context.database.begin_transaction() as session:
        return covers.get_cover_status(session, user_id=user_id, recipe_id=recipe_id)


@router.post("", operation_id="regenerateCover")
def regenerate_cover(
    recipe_id: UUID, user_id: UserId, context: Context, body: CoverRegeneration | None = None
) -> CoverStatus:
    with context.database.begin_transaction() as session:
        return covers.regenerate_cover(
            session, user_id=user_id, recipe_id=recipe_id, regeneration=body or CoverRegeneration()
        )


@router.post("/retry", operation_id="retryCover")
def retry_cover(recipe_id: UUID, user_id: UserId, context: Context) -> CoverStatus:
    """Run a failed cover again. This does not count as a regeneration."""
    with context.database.begin_transaction() as session:
        return covers.retry_cover(session, user_id=user_id, recipe_id=recipe_id)


@router.put("/photo", operation_id="setCoverPhoto")
def set_cover_photo(recipe_id: UUID, body: CoverPhoto, user_id: UserId, context: Context) -> CoverStatus:
    with context.database.begin_transaction() as session:
        return covers.set_cover_photo(session, user_id=user_id, recipe_id=recipe_id, media_key=body.media_key)


@router.delete("/photo", operation_id="removeCoverPhoto")
def remove_cover_photo(recipe_id: UUID, user_id: UserId, context: Context) -> CoverStatus:
    """Return to a painting. This does not count as a regeneration."""
    with context.database.begin_transaction() as session:
        return covers.remove_cover_photo(session, user_id=user_id, recipe_id=recipe_id)
