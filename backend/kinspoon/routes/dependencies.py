"""Parameters that FastAPI injects into routes."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kinspoon.adapters.rate_limiter import RateLimit
from kinspoon.context import ApiContext
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.services import sessions

bearer_scheme = HTTPBearer(auto_error=False)


# Dependencies without I/O are async so that FastAPI does not dispatch them to its thread pool.
async def get_context(connection: HTTPConnection) -> ApiContext:
    context: ApiContext = connection.app.state.context
    return context


Context = Annotated[ApiContext, Depends(get_context)]


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the client's IP address, which Uvicorn takes from X-Forwarded-For if the proxy is trusted."""
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_public_url(connection: HTTPConnection, context: Context) -> str:
    return str(context.settings.public_url or connection.base_url).rstrip("/")


PublicUrl = Annotated[str, Depends(get_public_url)]


def authenticate_token(context: ApiContext, token: str) -> sessions.Principal:
    with context.database.begin_transaction() as session:
        return sessions.authenticate_token(session, token=token, secret_key=context.secret_key)


def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)], context: Context
) -> sessions.Principal:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    principal = authenticate_token(context, credentials.credentials)
    context.rate_limiter.consume_quota(RateLimit.REQUESTS_PER_USER, principal.user_id)
    return principal


CurrentPrincipal = Annotated[sessions.Principal, Depends(authenticate_request)]


async def get_user_id(principal: CurrentPrincipal) -> UUID:
    return principal.user_id


UserId = Annotated[UUID, Depends(get_user_id)]
