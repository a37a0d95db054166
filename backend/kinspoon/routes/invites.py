from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi import APIRouter

from kinspoon.adapters.rate_limiter import RateLimit
from kinspoon.context import ApiContext
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.routes.dependencies import ClientAddress, Context, PublicUrl, UserId
from kinspoon.schemas.cookbooks import Cookbook, Invite, InvitePreview
from kinspoon.services import invites

router = APIRouter(tags=["invites"])


@contextmanager
def limit_invalid_codes(context: ApiContext, user_id: UUID, client_address: str) -> Iterator[None]:
    """Refuse a user or an address that has tried too many invalid codes, and count another failure."""
    subjects = (user_id, client_address)
    for subject in subjects:
        context.rate_limiter.check_quota(RateLimit.INVALID_INVITE_CODES, subject)
    try:
        yield
    except ApiError as error:
        if error.code == ErrorCode.INVALID_INVITE:
            for subject in subjects:
                context.rate_limiter.consume_quota(RateLimit.INVALID_INVITE_CODES, subject)
        raise


@router.post("/cookbooks/{cookbook_id}/invites", operation_id="createInvite")
def create_invite(cookbook_id: UUID, user_id: UserId, public_url: PublicUrl, context: Context) -> Invite:
    with context.database.begin_transaction() as session:
        return invites.create_invite(session, user_id=user_id, cookbook_id=cookbook_id, public_url=public_url)


@router.get("/cookbooks/{cookbook_id}/invites", operation_id="listInvites")
def list_invites(cookbook_id: UUID, user_id: UserId, public_url: PublicUrl, context: Context) -> list[Invite]:
    """List the pending invites, newest first."""
    with context.database.begin_transaction() as session:
        return invites.list_invites(session, user_id=user_id, cookbook_id=cookbook_id, public_url=public_url)


@router.delete("/cookbooks/{cookbook_id}/invites/{invite_id}", operation_id="revokeInvite", status_code=204)
def revoke_invite(cookbook_id: UUID, invite_id: UUID, user_id: UserId, context: Context) -> None:
    with context.database.begin_transaction() as session:
        invites.revoke_invite(session, user_id=user_id, cookbook_id=cookbook_id, invite_id=invite_id)


@router.get("/invites/{code}", operation_id="previewInvite")
def preview_invite(code: str, user_id: UserId, client_address: ClientAddress, context: Context) -> InvitePreview:
    with limit_invalid_codes(context, user_id, client_address), context.database.begin_snapshot() as session:
        return invites.preview_invite(session, user_id=user_id, code=code)


@router.post("/invites/{code}/accept", operation_id="acceptInvite")
def accept_invite(code: str, user_id: UserId, client_address: ClientAddress, context: Context) -> Cookbook:
    with limit_invalid_codes(context, user_id, client_address), context.database.begin_transaction() as session:
        return invites.accept_invite(session, user_id=user_id, code=code)


@router.post("/invites/{code}/decline", operation_id="declineInvite", status_code=204)
def decline_invite(code: str, user_id: UserId, client_address: ClientAddress, context: Context) -> None:
    with limit_invalid_codes(context, user_id, client_address), context.database.begin_transaction() as session:
        invites.decline_invite(session, user_id=user_id, code=code)
