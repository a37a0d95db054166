from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.cookbooks import Cookbook, CookbookCreation, CookbookUpdate, MemberDetail, OwnershipTransfer
from kinspoon.schemas.history import ActivityPage
from kinspoon.services import activity, cookbook_deletion, cookbooks, members

router = APIRouter(prefix="/cookbooks", tags=["cookbooks"])

ActivityCursor = Annotated[int, Field(ge=0, le=2**53 - 1)]


@router.post("", operation_id="createCookbook")
def create_cookbook(body: CookbookCreation, user_id: UserId, context: Context) -> Cookbook:
    with context.database.begin_transaction() as session:
        return cookbooks.create_cookbook(session, user_id=user_id, name=body.name, kind=body.kind)


@router.patch("/{cookbook_id}", operation_id="renameCookbook")
def rename_cookbook(cookbook_id: UUID, body: CookbookUpdate, user_id: UserId, context: Context) -> Cookbook:
    with context.database.begin_transaction() as session:
        return cookbooks.rename_cookbook(session, user_id=user_id, cookbook_id=cookbook_id, name=body.name)


@router.delete("/{cookbook_id}", operation_id="deleteCookbook", status_code=204)
def delete_cookbook(cookbook_id: UUID, user_id: UserId, context: Context) -> None:
    with context.database.begin_transaction() as session:
        cookbook_deletion.delete_cookbook(session, user_id=user_id, cookbook_id=cookbook_id)


@router.get("/{cookbook_id}/activity", operation_id="listActivity")
def list_activity(
    cookbook_id: UUID, user_id: UserId, context: Context, cursor: ActivityCursor | None = None
) -> ActivityPage:
    with context.database.begin_snapshot() as session:
        return activity.list_activity(session, user_id=user_id, cookbook_id=cookbook_id, cursor=cursor)


@router.get("/{cookbook_id}/members", operation_id="listMembers")
def list_members(cookbook_id: UUID, user_id: UserId, context: Context) -> list[MemberDetail]:
    with context.database.begin_transaction() as session:
        return members.list_members(session, user_id=user_id, cookbook_id=cookbook_id)


@router.delete("/{cookbook_id}/members/{member_id}", operation_id="removeMember", status_code=204)
def remove_member(cookbook_id: UUID, member_id: UUID, user_id: UserId, context: Context) -> None:
    """Remove the user whose id is member_id. A member leaves by passing their own id."""
    with context.database.begin_transaction() as session:
        members.remove_member(session, user_id=user_id, cookbook_id=cookbook_id, member_id=member_id)


@router.put("/{cookbook_id}/owner", operation_id="transferOwnership", status_code=204)
def transfer_ownership(cookbook_id: UUID, body: OwnershipTransfer, user_id: UserId, context: Context) -> None:
    with context.database.begin_transaction() as session:
        members.transfer_ownership(session, user_id=user_id, cookbook_id=cookbook_id, new_owner_id=body.user_id)
