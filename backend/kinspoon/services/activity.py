"""A cookbook's activity feed. Entries for recipes that were deleted or moved elsewhere are hidden."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select, true
from sqlalchemy.orm import Session

from kinspoon import models
from kinspoon.schemas.history import ActivityEntry, ActivityPage, ActivitySummary
from kinspoon.services import access

PAGE_SIZE = 20


def select_visible_activity() -> Select[*tuple[Any, ...]]:
    """Select the columns of ActivitySummary, newest first."""
    is_live_recipe = (models.Recipe.cookbook_id == models.Activity.cookbook_id) & models.Recipe.deleted_at.is_(None)
    return (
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
        .where(models.Activity.revision_id.is_(None) | is_live_recipe)
        .order_by(models.Activity.id.desc())
    )


def get_latest_activities(session: Session, *, cookbook_ids: list[UUID]) -> dict[UUID, ActivitySummary]:
    latest = select_visible_activity().where(models.Activity.cookbook_id == models.Cookbook.id).limit(1).lateral()
    statement = select(latest).join_from(models.Cookbook, latest, true()).where(models.Cookbook.id.in_(cookbook_ids))
    return {row.cookbook_id: ActivitySummary.model_validate(row) for row in session.execute(statement)}


def list_activity(session: Session, *, user_id: UUID, cookbook_id: UUID, cursor: int | None) -> ActivityPage:
    access.check_membership(session, user_id=user_id, cookbook_id=cookbook_id)
    statement = select_visible_activity().add_columns(models.Revision).where(models.Activity.cookbook_id == cookbook_id)
    if cursor is not None:
        statement = statement.where(models.Activity.id < cursor)
    rows = session.execute(statement.limit(PAGE_SIZE + 1)).mappings().all()
    entries = [ActivityEntry.model_validate({**row, "revision": row["Revision"]}) for row in rows[:PAGE_SIZE]]
    return ActivityPage(items=entries, next_cursor=entries[-1].id if len(rows) > PAGE_SIZE else None)
