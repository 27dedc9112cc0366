from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from app.core.body_limit import BodyLimitMiddleware
from app.core.context import Adapters, create_server_context
from app.core.default_headers import DefaultHeadersMiddleware
from app.core.error_handlers import register_error_handlers
from app.core.request_log import RequestLogMiddleware
from app.core.schemas import ErrorResponse
from app.pages.routing import register_page_error_handler
from app.routers import ROUTERS
from app.settings import Settings
from app.sync.change_listener import run_change_listener

UVICORN_OPTIONS: dict[str, Any] = {
    "log_config": None,
    # Request paths can contain tokens. RequestLogMiddleware logs the route template instead.
    "access_log": False,
    "server_header": False,
    "timeout_graceful_shutdown": 30,
    # Longer than the idle timeout of proxies and phones, so that the server never closes a connection they reuse.
    "timeout_keep_alive": 620,
    "ws_max_size": 4096,
}


def get_operation_id(route: APIRoute) -> str:
    """The app's generated hooks take their names from the operation id."""
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with run_change_listener(app.state.context.settings.database_url) as app.state.change_broker:
        yield
    await app.state.context.engine.dispose()


def build_api() -> FastAPI:
    """Return the application without a server context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Effleur",
        version="0.1.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}},
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    # The middleware that is added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1400, compresslevel=1)
    register_error_handlers(app)
    register_page_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = build_api()
    app.state.context = create_server_context(settings, adapters)
    if settings.desktop_directory.is_dir():
        app.frontend("/app", directory=settings.desktop_directory, fallback="index.html")
    return app
