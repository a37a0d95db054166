"""Routes that exist only in the development entry point."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import select

from dev.inbox import SmtpInbox
from dev.sample_data.definitions import read_family
from dev.sample_data.loader import PREMIUM_DURATION
from kinspoon import models
from kinspoon.clock import get_current_time
from kinspoon.enums import AvatarColor
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.routes.dependencies import Context
from kinspoon.schemas.accounts import DisplayName, EmailAddress, SignInResult
from kinspoon.schemas.base import Schema
from kinspoon.services import accounts, people, sessions

PAGE_PATHS_BY_NAME = {path.stem: path for path in (Path(__file__).parent / "pages").glob("*.html")}


class SampleLogin(Schema):
    email: str
    display_name: str
    avatar_color: AvatarColor


class LoginRequest(Schema):
    email: EmailAddress
    display_name: DisplayName | None = None
    is_premium: bool | None = None


def list_logins(context: Context) -> list[SampleLogin]:
    sample_emails = [member.email for member in read_family().members]
    statement = select(models.User).where(models.User.email.in_(sample_emails)).order_by(models.User.created_at)
    with context.database.begin_transaction() as session:
        return [SampleLogin.model_validate(people.build_profile(user)) for user in session.scalars(statement)]


def start_test_session(body: LoginRequest, context: Context) -> SignInResult:
    with context.database.begin_transaction() as session:
        user = accounts.get_or_create_user(session, email=body.email)
        user.display_name = body.display_name or user.display_name
        if body.is_premium is not None:
            user.premium_until = get_current_time() + PREMIUM_DURATION if body.is_premium else None
        return sessions.start_session(session, user=user, secret_key=context.secret_key)


def get_fixture_page(name: str) -> FileResponse:
    if name not in PAGE_PATHS_BY_NAME:
        raise ApiError(ErrorCode.NOT_FOUND)
    return FileResponse(PAGE_PATHS_BY_NAME[name])


def create_dev_router(inbox: SmtpInbox) -> APIRouter:
    def get_latest_code(email: EmailAddress) -> dict[str, str]:
        if email not in inbox.codes_by_recipient:
            raise ApiError(ErrorCode.NOT_FOUND)
        return {"code": inbox.codes_by_recipient[email]}

    router = APIRouter(prefix="/dev", include_in_schema=False)
    router.add_api_route("/logins", list_logins)
    router.add_api_route("/login", start_test_session, methods=["POST"])
    router.add_api_route("/inbox/{email}", get_latest_code)
    router.add_api_route("/pages/{name}", get_fixture_page)
    return router
