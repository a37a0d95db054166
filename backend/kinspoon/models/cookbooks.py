from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinspoon.enums import CookbookKind, InviteStatus, MemberRole
from kinspoon.models.base import Base, CreationTime, SerialPrimaryKey, UuidPrimaryKey


class Cookbook(Base):
    __tablename__ = "cookbooks"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    kind: Mapped[CookbookKind]
    is_default: Mapped[bool]
    # Incremented, under the row lock, by every change to one of the cookbook's recipes. Sync cursors refer to it.
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[CreationTime]

    memberships: Mapped[list["Membership"]] = relationship(
        back_populates="cookbook", cascade="all, delete-orphan", order_by="Membership.joined_at"
    )

    @property
    def member_ids(self) -> list[UUID]:
        return [membership.user_id for membership in self.memberships]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("cookbook_id", "user_id"),)

    id: Mapped[SerialPrimaryKey]
    cookbook_id: Mapped[UUID] = mapped_column(ForeignKey("cookbooks.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    joined_at: Mapped[CreationTime]

    cookbook: Mapped[Cookbook] = relationship(back_populates="memberships")

    @property
    def role(self) -> MemberRole:
        return MemberRole.OWNER if self.user_id == self.cookbook.owner_id else MemberRole.MEMBER


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UuidPrimaryKey]
    cookbook_id: Mapped[UUID] = mapped_column(ForeignKey("cookbooks.id", ondelete="CASCADE"), index=True)
    code: Mapped[str] = mapped_column(unique=True)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
