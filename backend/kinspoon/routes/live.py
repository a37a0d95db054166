"""The WebSocket that tells the app to sync. It carries no data, so a lost message delays a change but loses none."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from kinspoon.adapters.notifier import ChangeListener
from kinspoon.context import ApiContext
from kinspoon.errors import ApiError
from kinspoon.routes.dependencies import Context, authenticate_token

HANDSHAKE_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


class Handshake(BaseModel):
    """The client's first message. A token in the URL would reach proxy logs."""

    token: str


async def receive_payload(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def send_sync_messages(websocket: WebSocket, context: ApiContext, token: str, change: asyncio.Event) -> None:
    while True:
        await websocket.send_json({"type": "sync"})
        await change.wait()
        change.clear()
        # Sign-out and account deletion notify the user too, so this closes their sockets at once.
        await run_in_threadpool(authenticate_token, context, token)


async def serve_client(websocket: WebSocket, context: ApiContext) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = Handshake.model_validate_json(await receive_payload(websocket)).token
    principal = await run_in_threadpool(authenticate_token, context, token)
    listener: ChangeListener = websocket.app.state.change_listener
    with listener.subscribe_user(principal.user_id) as change:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(send_sync_messages(websocket, context, token, change))
            while True:
                await receive_payload(websocket)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    close_code = None
    try:
        await serve_client(websocket, context)
    except* ApiError:
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except* (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* SQLAlchemyError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
