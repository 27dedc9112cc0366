"""Reads the User-Agent header, and names the browser behind it for the list of signed-in devices."""

from typing import Annotated

from fastapi import Depends, Request

MAX_USER_AGENT_LENGTH = 300
# The first match wins, because a browser's header also names the browsers and systems that it derives from.
BROWSER_BY_MARKER = {
    "Edg": "Edge",
    "Firefox": "Firefox",
    "FxiOS": "Firefox",
    "Chrome": "Chrome",
    "CriOS": "Chrome",
    "Safari": "Safari",
}
SYSTEM_BY_MARKER = {
    "iPhone": "iPhone",
    "iPad": "iPad",
    "Android": "Android",
    "Macintosh": "Mac",
    "Windows": "Windows",
    "CrOS": "Chromebook",
    "Linux": "Linux",
}


async def get_user_agent(request: Request) -> str:
    return request.headers.get("User-Agent", "")[:MAX_USER_AGENT_LENGTH]


UserAgent = Annotated[str, Depends(get_user_agent)]


def find_name(user_agent: str, name_by_marker: dict[str, str]) -> str | None:
    return next((name for marker, name in name_by_marker.items() if marker in user_agent), None)


def describe_browser(user_agent: str) -> str | None:
    """Return a name such as "Chrome on Mac", or None when user_agent is not a browser's."""
    browser_name = find_name(user_agent, BROWSER_BY_MARKER)
    system_name = find_name(user_agent, SYSTEM_BY_MARKER)
    return f"{browser_name} on {system_name}" if browser_name and system_name else browser_name
