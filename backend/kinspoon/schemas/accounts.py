from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from kinspoon import limits
from kinspoon.enums import AvatarColor
from kinspoon.schemas.base import RequestBody, Schema

DisplayName = Annotated[str, Field(min_length=1, max_length=limits.MAX_DISPLAY_NAME_LENGTH)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
OpaqueToken = Annotated[str, Field(min_length=1, max_length=100_000)]


class Person(Schema):
    """A member or an author, as other users see them."""

    id: UUID
    display_name: str
    avatar_color: AvatarColor
    is_deleted: bool


class Profile(Schema):
    id: UUID
    email: str | None
    """Null when Apple or Google did not vouch for an address."""
    display_name: str
    needs_display_name: bool
    """True until the user has chosen a display name."""
    avatar_color: AvatarColor
    created_at: datetime
    premium_until: datetime | None


class ProfileUpdate(RequestBody):
    display_name: DisplayName


class SignInCodeRequest(RequestBody):
    email: EmailAddress


class SignInCodeVerification(RequestBody):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class AppleSignIn(RequestBody):
    id_token: OpaqueToken
    nonce: OpaqueToken
    """The raw nonce. The app passes its SHA-256 hex digest to Apple."""
    display_name: DisplayName | None = None
    """Apple reports the name only to the app, and only at the first sign-in."""


class GoogleSignIn(RequestBody):
    id_token: OpaqueToken


class SessionToken(Schema):
    token: str
    expires_at: datetime


class SignInResult(SessionToken):
    profile: Profile


class ReceiptSubmission(RequestBody):
    receipt: OpaqueToken
