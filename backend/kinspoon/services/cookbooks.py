from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from kinspoon import limits, models
from kinspoon.database import DatabaseSession
from kinspoon.enums import CookbookKind
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.cookbooks import Cookbook, Member
from kinspoon.services import access, activity

USER_COOKBOOKS_QUERY = (
    select(models.Cookbook)
    .where(models.Cookbook.id.in_(access.USER_COOKBOOK_IDS))
    .options(joinedload(models.Cookbook.memberships))
    .order_by(models.Cookbook.is_default.desc(), models.Cookbook.created_at)
)


def load_cookbooks(session: Session, *, user_id: UUID) -> Sequence[models.Cookbook]:
    return session.scalars(USER_COOKBOOKS_QUERY, {"user_id": user_id}).unique().all()


def build_cookbooks(session: Session, *, cookbooks: Sequence[models.Cookbook]) -> list[Cookbook]:
    latest_activities = activity.get_latest_activities(session, cookbook_ids=[cookbook.id for cookbook in cookbooks])
    return [
        Cookbook(
            id=cookbook.id,
            name=cookbook.name,
            kind=cookbook.kind,
            owner_id=cookbook.owner_id,
            is_default=cookbook.is_default,
            created_at=cookbook.created_at,
            members=[Member.model_validate(membership) for membership in cookbook.memberships],
            latest_activity=latest_activities.get(cookbook.id),
        )
        for cookbook in cookbooks
    ]


def insert_cookbook(
    session: Session, *, owner_id: UUID, name: str, kind: CookbookKind, is_default: bool = False
) -> models.Cookbook:
    membership = models.Membership(user_id=owner_id)
    cookbook = models.Cookbook(owner_id=owner_id, name=name, kind=kind, is_default=is_default, memberships=[membership])
    session.add(cookbook)
    session.flush()
    return cookbook


def check_cookbook_count(session: Session, *, user_id: UUID) -> None:
    """Refuse one more cookbook for a user at the limit. The caller holds the user's lock."""
    cookbook_count = session.scalars(select(func.count()).where(models.Membership.user_id == user_id)).one()
    if cookbook_count >= limits.MAX_COOKBOOKS_PER_USER:
        raise ApiError(ErrorCode.LIMIT_REACHED, f"You can have up to {limits.MAX_COOKBOOKS_PER_USER} cookbooks.")


def create_cookbook(session: DatabaseSession, *, user_id: UUID, name: str, kind: CookbookKind) -> Cookbook:
    access.lock_user(session, user_id=user_id)
    check_cookbook_count(session, user_id=user_id)
    cookbook = insert_cookbook(session, owner_id=user_id, name=name, kind=kind)
    session.notify_after_commit([user_id])
    return build_cookbooks(session, cookbooks=[cookbook])[0]


def rename_cookbook(session: DatabaseSession, *, user_id: UUID, cookbook_id: UUID, name: str) -> Cookbook:
    cookbook = access.lock_cookbook_as_owner(session, user_id=user_id, cookbook_id=cookbook_id)
    if cookbook.is_default:
        raise ApiError(ErrorCode.FORBIDDEN, f"“{cookbook.name}” can't be renamed.")
    cookbook.name = name
    session.notify_after_commit(cookbook.member_ids)
    return build_cookbooks(session, cookbooks=[cookbook])[0]
