from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.enums import CookbookKind, InviteStatus
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.cookbooks import Cookbook, Invite, InvitePreview
from kinspoon.services import access, cookbooks, invite_codes, members, people


def select_pending_invites() -> Select[models.Invite]:
    return select(models.Invite).where(
        models.Invite.status == InviteStatus.PENDING, models.Invite.expires_at > get_current_time()
    )


def build_invite(invite: models.Invite, public_url: str) -> Invite:
    url = f"{public_url}/join/{invite.code}"
    return Invite(id=invite.id, code=invite.code, url=url, created_at=invite.created_at, expires_at=invite.expires_at)


def create_invite(session: Session, *, user_id: UUID, cookbook_id: UUID, public_url: str) -> Invite:
    cookbook = access.lock_cookbook_as_owner(session, user_id=user_id, cookbook_id=cookbook_id)
    if cookbook.kind != CookbookKind.FAMILY:
        raise ApiError(ErrorCode.FORBIDDEN, "Only a Family Cookbook can be shared.")
    members.check_member_count(cookbook)
    pending_invites = session.scalars(select_pending_invites().filter_by(cookbook_id=cookbook_id)).all()
    if len(pending_invites) >= limits.MAX_PENDING_INVITE_COUNT:
        raise ApiError(ErrorCode.LIMIT_REACHED, "There are too many pending invites. Revoke one first.")
    invite = models.Invite(
        cookbook_id=cookbook_id,
        code=invite_codes.generate_code(),
        created_by=user_id,
        expires_at=get_current_time() + limits.INVITE_LIFETIME,
    )
    session.add(invite)
    session.flush()
    return build_invite(invite, public_url)


def list_invites(session: Session, *, user_id: UUID, cookbook_id: UUID, public_url: str) -> list[Invite]:
    access.lock_cookbook_as_owner(session, user_id=user_id, cookbook_id=cookbook_id)
    statement = select_pending_invites().filter_by(cookbook_id=cookbook_id).order_by(models.Invite.created_at.desc())
    return [build_invite(invite, public_url) for invite in session.scalars(statement)]


def revoke_invite(session: Session, *, user_id: UUID, cookbook_id: UUID, invite_id: UUID) -> None:
    access.lock_cookbook_as_owner(session, user_id=user_id, cookbook_id=cookbook_id)
    session.execute(
        update(models.Invite)
        .filter_by(id=invite_id, cookbook_id=cookbook_id, status=InviteStatus.PENDING)
        .values(status=InviteStatus.REVOKED)
    )


def get_valid_invite(session: Session, *, user_id: UUID, code: str) -> models.Invite:
    """Return a pending invite. For a member of its cookbook an accepted one is valid too, so that a replay succeeds."""
    normalized_code = invite_codes.normalize_code(code)
    accepted_invites = select(models.Invite).where(
        models.Invite.status == InviteStatus.ACCEPTED,
        models.Invite.cookbook_id.in_(access.select_cookbook_ids(user_id)),
    )
    for statement in (select_pending_invites(), accepted_invites):
        if invite := session.scalar(statement.filter_by(code=normalized_code)):
            return invite
    raise ApiError(ErrorCode.INVALID_INVITE)


def lock_valid_invite(session: Session, *, user_id: UUID, code: str) -> tuple[models.Invite, models.Cookbook]:
    """Lock the invite's cookbook, then check again that the invite is valid."""
    cookbook_id = get_valid_invite(session, user_id=user_id, code=code).cookbook_id
    locked_cookbooks = access.lock_cookbooks(session, cookbook_ids=[cookbook_id])
    return get_valid_invite(session, user_id=user_id, code=code), locked_cookbooks[cookbook_id]


def preview_invite(session: Session, *, user_id: UUID, code: str) -> InvitePreview:
    invite = get_valid_invite(session, user_id=user_id, code=code)
    cookbook = session.get_one(models.Cookbook, invite.cookbook_id)
    recipe_count_query = select(func.count()).where(
        models.Recipe.cookbook_id == cookbook.id, models.Recipe.deleted_at.is_(None)
    )
    return InvitePreview(
        cookbook_name=cookbook.name,
        inviter=people.build_person(session.get_one(models.User, invite.created_by)),
        recipe_count=session.scalars(recipe_count_query).one(),
        member_count=len(cookbook.memberships),
        joined_cookbook_id=cookbook.id if user_id in cookbook.member_ids else None,
    )


def accept_invite(session: DatabaseSession, *, user_id: UUID, code: str) -> Cookbook:
    """Join the cookbook. A member who opens the link leaves the invite valid for its real recipient."""
    user = access.lock_user(session, user_id=user_id)
    invite, cookbook = lock_valid_invite(session, user_id=user_id, code=code)
    if user_id not in cookbook.member_ids:
        members.add_member(session, cookbook=cookbook, user=user)
        invite.status = InviteStatus.ACCEPTED
    return cookbooks.build_cookbooks(session, cookbooks=[cookbook])[0]


def decline_invite(session: DatabaseSession, *, user_id: UUID, code: str) -> None:
    invite, cookbook = lock_valid_invite(session, user_id=user_id, code=code)
    if user_id not in cookbook.member_ids:
        invite.status = InviteStatus.DECLINED
        session.notify_after_commit([cookbook.owner_id])
