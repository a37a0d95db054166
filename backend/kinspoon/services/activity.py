"""A cookbook's activity feed. Entries for recipes that were deleted or moved elsewhere are hidden."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select, true, update
from sqlalchemy.orm import Session

from kinspoon import models
from kinspoon.schemas.history import ActivityEntry, ActivityPage, ActivitySummary
from kinspoon.services import access

PAGE_SIZE = 20


# The columns of ActivitySummary, newest first.
VISIBLE_ACTIVITY = (
    select(
        models.Activity.id,
        models.Activity.cookbook_id,
        models.Activity.kind,
        models.Activity.actor_id,
        models.Activity.created_at,
        models.Recipe.id.label("recipe_id"),
        func.jsonb_extract_path_text(models.Recipe.content, "title").label("recipe_title"),
        models.Recipe.source_kind,
    )
    .select_from(models.Activity)
    .outerjoin(models.Revision, models.Revision.id == models.Activity.revision_id)
    .outerjoin(models.Recipe, models.Recipe.id == models.Revision.recipe_id)
    .where(~models.Activity.is_hidden)
    .order_by(models.Activity.id.desc())
)


LATEST_ENTRY = VISIBLE_ACTIVITY.where(models.Activity.cookbook_id == models.Cookbook.id).limit(1).lateral()
LATEST_ACTIVITY_QUERY = (
    select(LATEST_ENTRY)
    .join_from(models.Cookbook, LATEST_ENTRY, true())
    .where(models.Cookbook.id.in_(bindparam("cookbook_ids")))
)


def update_visibility(session: Session, *, recipe_ids: Sequence[UUID]) -> None:
    """Show each recipe's entries only in its current cookbook, and nowhere while it is deleted."""
    is_hidden = models.Recipe.deleted_at.is_not(None) | (models.Recipe.cookbook_id != models.Activity.cookbook_id)
    session.execute(
        update(models.Activity)
        .where(
            models.Activity.revision_id == models.Revision.id,
            models.Revision.recipe_id == models.Recipe.id,
            models.Recipe.id.in_(recipe_ids),
        )
        .values(is_hidden=is_hidden)
    )


def get_latest_activities(session: Session, *, cookbook_ids: list[UUID]) -> dict[UUID, ActivitySummary]:
    rows = session.execute(LATEST_ACTIVITY_QUERY, {"cookbook_ids": cookbook_ids})
    return {row.cookbook_id: ActivitySummary.model_validate(row) for row in rows}


def list_activity(session: Session, *, user_id: UUID, cookbook_id: UUID, cursor: int | None) -> ActivityPage:
    access.check_membership(session, user_id=user_id, cookbook_id=cookbook_id)
    statement = VISIBLE_ACTIVITY.add_columns(models.Revision).where(models.Activity.cookbook_id == cookbook_id)
    if cursor is not None:
        statement = statement.where(models.Activity.id < cursor)
    rows = session.execute(statement.limit(PAGE_SIZE + 1)).mappings().all()
    entries = [ActivityEntry.model_validate({**row, "revision": row["Revision"]}) for row in rows[:PAGE_SIZE]]
    return ActivityPage(items=entries, next_cursor=entries[-1].id if len(rows) > PAGE_SIZE else None)
