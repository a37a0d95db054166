"""How a user appears to themselves and to others."""

from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from kinspoon import models
from kinspoon.database import DatabaseSession
from kinspoon.schemas.accounts import Person, Profile
from kinspoon.services import access

DEFAULT_DISPLAY_NAME = "New cook"
DELETED_DISPLAY_NAME = "Former member"

IS_JOIN = models.Activity.revision_id.is_(None)
PERSON_IDS = union(
    select(models.Membership.user_id).where(models.Membership.cookbook_id.in_(access.USER_COOKBOOK_IDS)),
    select(models.Revision.author_id).where(models.Revision.cookbook_id.in_(access.USER_COOKBOOK_IDS)),
    select(models.Activity.actor_id).where(IS_JOIN, models.Activity.cookbook_id.in_(access.USER_COOKBOOK_IDS)),
)
PEOPLE_QUERY = select(models.User).where(models.User.id.in_(PERSON_IDS)).order_by(models.User.created_at)


def get_display_name(user: models.User) -> str:
    if user.deleted_requested_at is not None:
        return DELETED_DISPLAY_NAME
    return user.display_name or DEFAULT_DISPLAY_NAME


def build_person(user: models.User) -> Person:
    return Person(
        id=user.id,
        display_name=get_display_name(user),
        avatar_color=user.avatar_color,
        is_deleted=user.deleted_requested_at is not None,
    )


def build_profile(user: models.User) -> Profile:
    return Profile(
        id=user.id,
        email=user.email,
        display_name=get_display_name(user),
        needs_display_name=user.display_name is None,
        avatar_color=user.avatar_color,
        created_at=user.created_at,
        premium_until=user.premium_until,
    )


def list_people(session: Session, *, user_id: UUID) -> list[Person]:
    """List the current and past members of the user's cookbooks, and the authors of the revisions in them."""
    return [build_person(user) for user in session.scalars(PEOPLE_QUERY, {"user_id": user_id})]


def notify_viewers(session: DatabaseSession, *, user_id: UUID) -> None:
    """Notify everyone whose list of people includes user_id."""
    authored_cookbook_ids = select(models.Revision.cookbook_id).where(models.Revision.author_id == user_id)
    joined_cookbook_ids = select(models.Activity.cookbook_id).where(IS_JOIN, models.Activity.actor_id == user_id)
    cookbook_ids = union(access.select_cookbook_ids(user_id), authored_cookbook_ids, joined_cookbook_ids)
    viewer_ids = select(models.Membership.user_id).where(models.Membership.cookbook_id.in_(cookbook_ids))
    session.notify_after_commit(session.scalars(viewer_ids))
