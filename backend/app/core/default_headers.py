"""Adds the privacy and security headers that a route has not set itself."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_HEADERS = {
    # The HTTP caches of phones and browsers are not encrypted.
    "Cache-Control": "no-store",
    "Content-Security-Policy": "script-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
IMMUTABLE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}
# The desktop build puts a content hash in each of these file names.
HASHED_ASSET_PREFIX = "/app/assets/"


class DefaultHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if message["status"] == 200 and scope["path"].startswith(HASHED_ASSET_PREFIX):
                    headers.update(IMMUTABLE_HEADERS)
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)
