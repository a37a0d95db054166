"""Conversion of every exception to the API's one error shape."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from kinspoon.errors import ApiError, ErrorCode
from kinspoon.schemas.base import remove_unstorable_characters
from kinspoon.schemas.errors import ErrorResponse, RevisionConflictResponse
from kinspoon.services.recipe_saving import RevisionConflictError

CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
# Starlette re-raises, and so Uvicorn logs, only those exceptions that reach the handler registered for Exception.
HANDLED_EXCEPTION_TYPES = (
    ApiError,
    RequestValidationError,
    HTTPException,
    ClientDisconnect,
    database_errors.OperationalError,
    database_errors.TimeoutError,
    Exception,
)

logger = logging.getLogger(__name__)


def describe_validation_error(error: RequestValidationError) -> str:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    if location == "body.email":
        return "That doesn't look like an e-mail address."
    return remove_unstorable_characters(f"{location}: {first_error['msg']}")


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_error(exception))
        case HTTPException():
            code = CODE_BY_HTTP_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
            return ApiError(code, headers=dict(exception.headers or {}))
        case ClientDisconnect():
            return ApiError(ErrorCode.INVALID_REQUEST, "The client disconnected before the end of the body.")
        case database_errors.OperationalError() | database_errors.TimeoutError():
            logger.error("database unavailable", exc_info=exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE)
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR)


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    schema = RevisionConflictResponse if isinstance(error, RevisionConflictError) else ErrorResponse
    return JSONResponse(schema.model_validate(error).model_dump(mode="json"), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in HANDLED_EXCEPTION_TYPES:
        app.add_exception_handler(exception_type, handle_exception)
