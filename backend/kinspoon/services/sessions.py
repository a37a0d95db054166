"""Session tokens. Each JWT names a row, so deleting the row ends the session at once."""

from dataclasses import dataclass
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.clock import get_current_time
from kinspoon.database import DatabaseSession
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.accounts import SessionToken, SignInResult
from kinspoon.services import people

ALGORITHM = "HS256"
REQUIRED_CLAIMS = ["sub", "sid", "exp"]


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    session_id: UUID


def issue_token(principal: Principal, secret_key: str) -> SessionToken:
    expires_at = get_current_time() + limits.SESSION_LIFETIME
    claims = {"sub": str(principal.user_id), "sid": str(principal.session_id), "exp": expires_at}
    token = jwt.encode(claims, jwt.Key.load(secret_key, ALGORITHM))
    return SessionToken(token=token, expires_at=expires_at)


def start_session(session: Session, *, user: models.User, secret_key: str) -> SignInResult:
    principal = Principal(user_id=user.id, session_id=uuid4())
    token = issue_token(principal, secret_key)
    session.add(models.UserSession(id=principal.session_id, user_id=user.id, expires_at=token.expires_at))
    return SignInResult(token=token.token, expires_at=token.expires_at, profile=people.build_profile(user))


def authenticate_token(session: Session, *, token: str, secret_key: str) -> Principal:
    try:
        claims = jwt.decode(token, jwt.Key.load(secret_key, ALGORITHM), [ALGORITHM], {"require": REQUIRED_CLAIMS})
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED) from error
    session_id = UUID(claims["sid"])
    user_id = session.scalar(select(models.UserSession.user_id).where(models.UserSession.id == session_id))
    if user_id is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return Principal(user_id=user_id, session_id=session_id)


def renew_session(session: Session, *, principal: Principal, secret_key: str) -> SessionToken:
    token = issue_token(principal, secret_key)
    session.execute(update(models.UserSession).filter_by(id=principal.session_id).values(expires_at=token.expires_at))
    return token


def end_session(session: DatabaseSession, *, principal: Principal) -> None:
    session.execute(delete(models.UserSession).filter_by(id=principal.session_id))
    session.notify_after_commit([principal.user_id])
