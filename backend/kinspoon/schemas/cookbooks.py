from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinspoon import limits
from kinspoon.enums import CookbookKind, MemberRole
from kinspoon.schemas.accounts import Person
from kinspoon.schemas.base import RequestBody, Schema
from kinspoon.schemas.history import ActivitySummary

CookbookName = Annotated[str, Field(min_length=1, max_length=limits.MAX_COOKBOOK_NAME_LENGTH)]


class Member(Schema):
    user_id: UUID
    role: MemberRole
    joined_at: datetime


class MemberDetail(Member):
    person: Person
    recipe_count: int
    edit_count: int


class Cookbook(Schema):
    id: UUID
    name: str
    kind: CookbookKind
    owner_id: UUID
    is_default: bool
    """True for "My recipes", which cannot be renamed or deleted."""
    created_at: datetime
    members: list[Member]
    """Longest-standing first."""
    latest_activity: ActivitySummary | None


class CookbookCreation(RequestBody):
    name: CookbookName
    kind: CookbookKind


class CookbookUpdate(RequestBody):
    name: CookbookName


class OwnershipTransfer(RequestBody):
    user_id: UUID


class Invite(Schema):
    id: UUID
    code: str
    url: str
    created_at: datetime
    expires_at: datetime


class InvitePreview(Schema):
    cookbook_name: str
    inviter: Person
    recipe_count: int
    member_count: int
    joined_cookbook_id: UUID | None
    """The cookbook's id if the caller is already a member."""
