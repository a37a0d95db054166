"""One-time sign-in codes. An address has at most one valid code."""

import hmac
import secrets

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinspoon import limits, models
from kinspoon.adapters.mail import Mailer
from kinspoon.clock import get_current_time
from kinspoon.errors import ErrorCode

CODE_DIGIT_COUNT = 6
MAIL_BODY = """Your Kinspoon sign-in code is:

{code}

It works once, for the next {minutes} minutes. If you didn't ask for it, you can ignore this e-mail.
"""


def hash_code(*, email: str, code: str, secret_key: str) -> str:
    """Return a keyed hash. An unkeyed hash of six digits could be reversed from a database dump."""
    return hmac.new(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def issue_code(session: Session, *, email: str, secret_key: str) -> str:
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    values = {
        "code_hash": hash_code(email=email, code=code, secret_key=secret_key),
        "attempt_count": 0,
        "expires_at": get_current_time() + limits.SIGN_IN_CODE_LIFETIME,
    }
    statement = insert(models.SignInCode).values(email=email, **values)
    session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))
    return code


def send_code(mailer: Mailer, *, email: str, code: str) -> None:
    body = MAIL_BODY.format(code=code, minutes=limits.SIGN_IN_CODE_LIFETIME.seconds // 60)
    mailer.send_mail(recipient=email, subject=f"{code} is your Kinspoon code", body=body)


def redeem_code(session: Session, *, email: str, code: str, secret_key: str) -> ErrorCode | None:
    """Consume the code and return None, or return why it was refused. Raising would roll back the attempt count."""
    stored_code = session.get(models.SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= limits.MAX_CODE_ATTEMPTS
    ):
        return ErrorCode.EXPIRED_CODE
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email=email, code=code, secret_key=secret_key)):
        stored_code.attempt_count += 1
        return ErrorCode.INVALID_CODE
    session.delete(stored_code)
    return None
