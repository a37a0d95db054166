"""Assembly of the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from kinspoon.adapters.notifier import ChangeListener
from kinspoon.context import ApiContext
from kinspoon.routes import (
    account,
    auth,
    capture,
    cart,
    cookbooks,
    covers,
    dish_forms,
    health,
    invite_page,
    invites,
    live,
    media,
    recipes,
    sync,
)
from kinspoon.routes.error_handlers import add_error_handlers
from kinspoon.routes.middleware import AccessLogMiddleware, BodyLimitMiddleware, SecurityHeadersMiddleware
from kinspoon.schemas.errors import ErrorResponse

GZIP_LEVEL = 2
ROUTERS = (
    auth.router,
    account.router,
    sync.router,
    live.router,
    recipes.router,
    covers.router,
    dish_forms.router,
    cookbooks.router,
    invites.router,
    invite_page.router,
    cart.router,
    capture.router,
    media.router,
    health.router,
)


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.change_listener = ChangeListener(app.state.context.settings)
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(app.state.change_listener.relay_notifications())
        yield
        task.cancel()


def define_api() -> FastAPI:
    """Return an application that has every route but no context, which suffices to generate the OpenAPI file."""
    app = FastAPI(
        title="Kinspoon",
        version="1.0.0",
        openapi_url=None,
        lifespan=run_change_listener,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_api(context: ApiContext) -> FastAPI:
    app = define_api()
    app.state.context = context
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app
