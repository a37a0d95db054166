from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinspoon.enums import AvatarColor, IdentityProvider
from kinspoon.models.base import Base, CreationTime, UuidPrimaryKey


class User(Base):
    """A deleted account keeps its row, anonymized, so that its work in Family Cookbooks keeps an author."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    avatar_color: Mapped[AvatarColor]
    created_at: Mapped[CreationTime]
    premium_until: Mapped[datetime | None]
    deleted_requested_at: Mapped[datetime | None] = mapped_column(index=True)
    purged_at: Mapped[datetime | None]


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Identity(Base):
    """An Apple or Google account that signs in as a user."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class Purchase(Base):
    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
