from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.database import DatabaseSession
from kinspoon.enums import ActivityKind, AvatarColor, CookbookKind, InviteStatus, RevisionKind
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.cookbooks import MemberDetail
from kinspoon.services import access, cookbooks, people


def list_members(session: Session, *, user_id: UUID, cookbook_id: UUID) -> list[MemberDetail]:
    access.check_membership(session, user_id=user_id, cookbook_id=cookbook_id)
    is_live_recipe = (models.Recipe.cookbook_id == cookbook_id) & models.Recipe.deleted_at.is_(None)
    recipe_count_query = select(func.count()).where(is_live_recipe, models.Recipe.created_by == models.User.id)
    edit_count_query = select(func.count()).where(
        is_live_recipe,
        models.Revision.recipe_id == models.Recipe.id,
        models.Revision.cookbook_id == cookbook_id,
        models.Revision.author_id == models.User.id,
        models.Revision.kind.in_([RevisionKind.EDITED, RevisionKind.RESTORED]),
    )
    statement = (
        select(models.Membership, models.User, recipe_count_query.scalar_subquery(), edit_count_query.scalar_subquery())
        .join(models.User, models.User.id == models.Membership.user_id)
        .where(models.Membership.cookbook_id == cookbook_id)
        .order_by(models.Membership.joined_at)
    )
    return [
        MemberDetail(
            user_id=user.id,
            role=membership.role,
            joined_at=membership.joined_at,
            person=people.build_person(user),
            recipe_count=recipe_count,
            edit_count=edit_count,
        )
        for membership, user, recipe_count, edit_count in session.execute(statement).all()
    ]


def assign_avatar_color(session: Session, *, user: models.User, cookbook: models.Cookbook) -> None:
    """Give a user who is in no Family Cookbook yet a color that no member of cookbook has, if one remains."""
    family_cookbooks = select(models.Cookbook).where(
        models.Cookbook.id.in_(access.select_cookbook_ids(user.id)), models.Cookbook.kind == CookbookKind.FAMILY
    )
    if session.scalar(select(family_cookbooks.exists())):
        return
    used_colors = set(session.scalars(select(models.User.avatar_color).where(models.User.id.in_(cookbook.member_ids))))
    if user.avatar_color in used_colors:
        user.avatar_color = next((color for color in AvatarColor if color not in used_colors), user.avatar_color)


def check_member_count(cookbook: models.Cookbook) -> None:
    if len(cookbook.memberships) >= limits.MAX_MEMBER_COUNT:
        raise ApiError(ErrorCode.COOKBOOK_FULL, f"This cookbook already has {limits.MAX_MEMBER_COUNT} members.")


def add_member(session: DatabaseSession, *, cookbook: models.Cookbook, user: models.User) -> None:
    """Add user to cookbook. The caller holds the locks of both."""
    check_member_count(cookbook)
    cookbooks.check_cookbook_count(session, user_id=user.id)
    assign_avatar_color(session, user=user, cookbook=cookbook)
    cookbook.memberships.append(models.Membership(user_id=user.id))
    session.add(models.Activity(cookbook_id=cookbook.id, kind=ActivityKind.JOINED, actor_id=user.id))
    session.notify_after_commit(cookbook.member_ids)


def end_membership(session: DatabaseSession, *, cookbook: models.Cookbook, member_id: UUID) -> None:
    session.notify_after_commit(cookbook.member_ids)
    cookbook.memberships = [membership for membership in cookbook.memberships if membership.user_id != member_id]
    # A former owner knows the codes that they created and could otherwise rejoin with one.
    session.execute(
        update(models.Invite)
        .filter_by(cookbook_id=cookbook.id, created_by=member_id, status=InviteStatus.PENDING)
        .values(status=InviteStatus.REVOKED)
    )


def remove_member(session: DatabaseSession, *, user_id: UUID, cookbook_id: UUID, member_id: UUID) -> None:
    cookbook = access.lock_cookbook_as_member(session, user_id=user_id, cookbook_id=cookbook_id)
    if user_id not in (member_id, cookbook.owner_id):
        raise ApiError(ErrorCode.FORBIDDEN)
    if member_id == cookbook.owner_id:
        raise ApiError(ErrorCode.OWNER_CANNOT_LEAVE)
    end_membership(session, cookbook=cookbook, member_id=member_id)


def transfer_ownership(session: DatabaseSession, *, user_id: UUID, cookbook_id: UUID, new_owner_id: UUID) -> None:
    cookbook = access.lock_cookbook_as_owner(session, user_id=user_id, cookbook_id=cookbook_id)
    if new_owner_id not in cookbook.member_ids:
        raise ApiError(ErrorCode.NOT_FOUND, "That person is no longer in this cookbook.")
    cookbook.owner_id = new_owner_id
    session.notify_after_commit(cookbook.member_ids)
