"""The cart's rows. The app merges them for display; every change here is absolute, so replays are harmless."""

from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.cart import CartChanges, CartItem, CartItemUpdate
from kinspoon.services import access

NULLABLE_FIELDS = {"quantity", "unit", "package_size"}


def select_items(user_id: UUID) -> Select[models.CartItem]:
    return select(models.CartItem).filter_by(user_id=user_id, deleted_at=None)


def list_items(session: Session, *, user_id: UUID) -> list[CartItem]:
    rows = session.scalars(select_items(user_id).order_by(models.CartItem.position))
    return [CartItem.model_validate(row) for row in rows]


def create_items(session: Session, *, user_id: UUID, items: list[CartItem]) -> None:
    if items:
        rows = [{**item.model_dump(), "user_id": user_id} for item in items]
        session.execute(insert(models.CartItem).on_conflict_do_nothing().execution_options(render_nulls=True), rows)


def update_items(session: Session, *, user_id: UUID, updates: list[CartItemUpdate]) -> None:
    statement = select_items(user_id).where(models.CartItem.id.in_([item_update.id for item_update in updates]))
    rows_by_id = {item.id: CartItem.model_validate(item).model_dump() for item in session.scalars(statement)}
    for item_update in updates:
        for name, value in item_update.model_dump(exclude_unset=True).items():
            if item_update.id in rows_by_id and (value is not None or name in NULLABLE_FIELDS):
                rows_by_id[item_update.id][name] = value
    if rows_by_id:
        # Complete rows share one UPDATE statement, whichever fields changed.
        session.execute(update(models.CartItem), [{**row, "user_id": user_id} for row in rows_by_id.values()])


def delete_items(session: Session, *, user_id: UUID, item_ids: list[UUID]) -> None:
    statement = update(models.CartItem).filter_by(user_id=user_id).where(models.CartItem.id.in_(item_ids))
    session.execute(statement.values(deleted_at=get_current_time()))


def apply_changes(session: DatabaseSession, *, user_id: UUID, changes: CartChanges) -> None:
    access.lock_user(session, user_id=user_id)
    create_items(session, user_id=user_id, items=changes.created)
    update_items(session, user_id=user_id, updates=changes.updated)
    delete_items(session, user_id=user_id, item_ids=changes.deleted_ids)
    if session.scalars(select_items(user_id).with_only_columns(func.count())).one() > limits.MAX_CART_ITEM_COUNT:
        raise ApiError(ErrorCode.LIMIT_REACHED, "Your cart is full. Clear some items first.")
    session.notify_after_commit([user_id])
