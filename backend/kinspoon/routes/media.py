from typing import BinaryIO
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from kinspoon.adapters.rate_limiter import RateLimit
from kinspoon.context import ApiContext
from kinspoon.errors import ApiError, ErrorCode
from kinspoon.routes.dependencies import Context, UserId
from kinspoon.schemas.media import MediaKey, MediaReference
from kinspoon.services import media, uploads

UPLOAD_PATH = "/media"
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}

router = APIRouter(prefix=UPLOAD_PATH, tags=["media"])


def store_upload(context: ApiContext, user_id: UUID, file: BinaryIO) -> MediaReference:
    upload = uploads.prepare_upload(file)
    with context.database.begin_transaction() as session:
        key = media.register_upload(
            session, user_id=user_id, media_type=upload.media_type, size_bytes=upload.size_bytes
        )
    context.media_store.save_file(key, upload.file)
    return MediaReference(key=key, media_type=upload.media_type)


@router.post(
    "",
    operation_id="uploadMedia",
    openapi_extra={"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}},
)
async def upload_media(request: Request, user_id: UserId, context: Context) -> MediaReference:
    await run_in_threadpool(context.rate_limiter.consume_quota, RateLimit.UPLOADS_PER_USER, user_id)
    # With an UploadFile parameter, FastAPI would receive the whole body before authentication.
    async with request.form(max_files=1, max_fields=10) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise ApiError(ErrorCode.INVALID_REQUEST, "The multipart body must have a file part named 'file'.")
        return await run_in_threadpool(store_upload, context, user_id, upload.file)


@router.get(
    "/{key}",
    operation_id="getMedia",
    response_class=Response,
    responses={200: {"content": {"*/*": {"schema": BINARY_SCHEMA}}}},
)
def get_media(key: MediaKey, user_id: UserId, context: Context) -> Response:
    with context.database.begin_transaction() as session:
        media_type = media.get_readable_media_type(session, user_id=user_id, key=key)
    response = context.media_store.create_response(key, media_type)
    response.headers["Cache-Control"] = "private, max-age=31536000, immutable"
    response.headers["Vary"] = "Authorization"
    return response
