import random
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.adapters.identity import VerifiedIdentity
from kinspoon.database import DatabaseSession
from kinspoon.enums import AvatarColor, CookbookKind
from kinspoon.schemas.accounts import Profile
from kinspoon.services import access, cookbooks, people

DEFAULT_COOKBOOK_NAME = "My recipes"


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Serialize simultaneous first sign-ins, for which no row exists to lock. The transaction's end releases it."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))


def create_user(session: Session, *, email: str | None) -> models.User:
    user = models.User(email=email, avatar_color=random.choice(list(AvatarColor)))
    session.add(user)
    session.flush()
    cookbooks.insert_cookbook(
        session, owner_id=user.id, name=DEFAULT_COOKBOOK_NAME, kind=CookbookKind.PERSONAL, is_default=True
    )
    return user


def get_or_create_user(session: Session, *, email: str) -> models.User:
    acquire_advisory_lock(session, email)
    # The row lock makes a sign-in wait for a simultaneous deletion, which clears the address.
    user = session.scalar(select(models.User).filter_by(email=email).with_for_update(key_share=True))
    return user or create_user(session, email=email)


def resolve_identity(session: Session, *, identity: VerifiedIdentity, suggested_name: str | None) -> models.User:
    """Return the user of an Apple or Google identity. A new identity joins an account only by a verified address."""
    acquire_advisory_lock(session, f"{identity.provider}:{identity.subject}")
    known_identity = session.get(models.Identity, (identity.provider, identity.subject))
    if known_identity is not None:
        return access.lock_user(session, user_id=known_identity.user_id)

    if identity.verified_email is None:
        user = create_user(session, email=None)
    else:
        user = get_or_create_user(session, email=identity.verified_email)
    if user.display_name is None and suggested_name:
        user.display_name = suggested_name[: limits.MAX_DISPLAY_NAME_LENGTH]
    session.add(models.Identity(provider=identity.provider, subject=identity.subject, user_id=user.id))
    return user


def get_profile(session: Session, *, user_id: UUID) -> Profile:
    return people.build_profile(session.get_one(models.User, user_id))


def set_display_name(session: DatabaseSession, *, user_id: UUID, display_name: str) -> Profile:
    user = access.lock_user(session, user_id=user_id)
    user.display_name = display_name
    people.notify_viewers(session, user_id=user_id)
    return people.build_profile(user)
