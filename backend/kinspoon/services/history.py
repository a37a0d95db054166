"""A recipe's revisions. A reader sees only those written in cookbooks that they belong to."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Session

from kinspoon import models
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.history import Revision, RevisionPage
from kinspoon.services import access

PAGE_SIZE = 20


def list_revisions(session: Session, *, user_id: UUID, recipe_id: UUID, cursor: int | None) -> RevisionPage:
    access.get_readable_recipe(session, user_id=user_id, recipe_id=recipe_id)
    statement = access.select_readable_revisions(user_id).filter_by(recipe_id=recipe_id)
    total_count = session.scalars(statement.with_only_columns(func.count())).one()
    if cursor is not None:
        statement = statement.where(models.Revision.number < cursor)
    rows = session.scalars(statement.order_by(models.Revision.number.desc()).limit(PAGE_SIZE + 1)).all()
    revisions = [Revision.model_validate(row) for row in rows[:PAGE_SIZE]]
    next_cursor = revisions[-1].number if len(rows) > PAGE_SIZE else None
    return RevisionPage(items=revisions, next_cursor=next_cursor, total_count=total_count)


def find_revision(session: Session, *, user_id: UUID, recipe_id: UUID, number: int) -> models.Revision | None:
    return session.scalar(access.select_readable_revisions(user_id).filter_by(recipe_id=recipe_id, number=number))


def get_revision(session: Session, *, user_id: UUID, recipe_id: UUID, number: int) -> Revision:
    access.get_readable_recipe(session, user_id=user_id, recipe_id=recipe_id)
    revision = find_revision(session, user_id=user_id, recipe_id=recipe_id, number=number)
    if revision is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return Revision.model_validate(revision)
