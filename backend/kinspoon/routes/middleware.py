"""ASGI middleware that applies to every HTTP request."""

import logging
import time
from abc import ABC, abstractmethod

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kinspoon import limits
from kinspoon.routes.media import UPLOAD_PATH

MULTIPART_OVERHEAD_BYTES = limits.MEGABYTE
SECURITY_HEADERS = {
    "Strict-Transport-Security": "max-age=63072000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}

logger = logging.getLogger(__name__)


class HttpMiddleware(ABC):
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self.handle_request(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    @abstractmethod
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None: ...


class BodyLimitMiddleware(HttpMiddleware):
    """Refuses an oversized body. FastAPI's max_body_size responds in plain text, not in the API's error shape."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope["path"] == UPLOAD_PATH
        max_bytes = limits.MAX_VIDEO_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else limits.MAX_JSON_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise HTTPException(status_code=413)
            return message

        await self.app(scope, receive_within_limit, send)


class SecurityHeadersMiddleware(HttpMiddleware):
    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in SECURITY_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


class AccessLogMiddleware(HttpMiddleware):
    """Logs the route's template and never the request path, which can contain an invite code."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status_code": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra=fields)
