"""The console's cookie, and the CSRF token that is derived from it."""

import secrets
from typing import Annotated

from fastapi import Cookie, Depends, Response
from fastapi.responses import RedirectResponse

from app.core.dependencies import CurrentTime, DbSession
from app.core.errors import AccessDeniedError
from app.core.tokens import hash_token
from app.pages.routing import FormValues, PageResponseError
from app.settings import Settings
from app.support.agents import find_agent_session
from app.support.models import SupportAgentSession

CONSOLE_PATH = "/support/console"
SIGN_IN_PATH = f"{CONSOLE_PATH}/sign-in"
COOKIE_NAME = "support_session"

# A session token, or before sign-in a random value that only protects the sign-in form.
CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME, default_factory=str)]


def set_session_cookie(response: Response, token: str, settings: Settings) -> None:
    is_https = settings.public_url.startswith("https:")
    response.set_cookie(COOKIE_NAME, token, path=CONSOLE_PATH, secure=is_https, httponly=True, samesite="lax")


def derive_csrf_token(cookie_token: str) -> str:
    return hash_token(f"csrf:{cookie_token}")


async def check_csrf_token(cookie_token: CookieToken, form_values: FormValues) -> None:
    posted_token = form_values.get("csrfToken", "")
    if not cookie_token or not secrets.compare_digest(posted_token.encode(), derive_csrf_token(cookie_token).encode()):
        raise AccessDeniedError(f"csrfToken does not match cookie {COOKIE_NAME}")


async def get_agent_session(
    cookie_token: CookieToken, db_session: DbSession, current_time: CurrentTime
) -> SupportAgentSession:
    agent_session = await find_agent_session(db_session, cookie_token, current_time)
    if agent_session is None:
        raise PageResponseError(RedirectResponse(SIGN_IN_PATH, 303))
    return agent_session


# Every POST of the console lists this in its `dependencies`.
CSRF_CHECK = Depends(check_csrf_token)
AgentSession = Annotated[SupportAgentSession, Depends(get_agent_session)]
