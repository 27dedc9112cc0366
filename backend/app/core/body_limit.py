"""Refuses an oversized request body before it is read. Starlette's own limit answers in plain text, not JSON."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
MAX_UPLOAD_BODY_BYTES = 16 * 1024 * 1024
UPLOAD_PATH_SUFFIXES = ("/clients/import", "/photo")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_byte_count = MAX_UPLOAD_BODY_BYTES if scope["path"].endswith(UPLOAD_PATH_SUFFIXES) else MAX_BODY_BYTES
        received_byte_count = 0

        def check_byte_count(byte_count: int) -> None:
            # FastAPI replaces any other exception type that is raised while it reads the body with status 400.
            if byte_count > max_byte_count:
                raise HTTPException(413, f"request body exceeds max_byte_count={max_byte_count}")

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_byte_count(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_byte_count(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
