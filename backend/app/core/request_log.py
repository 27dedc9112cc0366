"""Gives each request an id, logs it, and converts an unhandled exception to a JSON error."""

import time
from uuid import uuid4

import structlog
from fastapi.responses import JSONResponse
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.database import is_database_unavailable

logger = structlog.get_logger()


def build_failure_response(error: Exception, request_id: str) -> JSONResponse:
    if is_database_unavailable(error):
        body = {"code": "service_unavailable", "message": f"database is unavailable; request_id={request_id}"}
        return JSONResponse(body, 503, {"Retry-After": "1"})
    return JSONResponse({"code": "server_error", "message": f"unhandled exception; request_id={request_id}"}, 500)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_seconds = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                logger.exception("request_failed")
                if status_code is None:
                    await build_failure_response(error, request_id)(scope, receive, send_with_request_id)
            logger.info(
                "request_finished",
                method=scope["method"],
                # The template, such as /manage/{manage_token}. The path and the query hold tokens and names.
                route=getattr(scope.get("route"), "path", None),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_seconds) * 1000, 1),
                ip_address=scope["client"][0] if scope.get("client") else None,
            )
