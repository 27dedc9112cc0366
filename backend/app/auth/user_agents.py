"""Reads the User-Agent header, and names the device behind it for the list of signed-in devices."""

from enum import StrEnum, auto
from typing import Annotated

from fastapi import Depends, Request

MAX_USER_AGENT_LENGTH = 300
# React Native sends the default header of each platform's HTTP library.
APP_DEVICE_BY_MARKER = {"CFNetwork": "iPhone or iPad", "okhttp": "Android device"}
# The first match wins: a browser's header also names the browsers and systems that it derives from.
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


class DeviceKind(StrEnum):
    APP = auto()
    BROWSER = auto()
    UNKNOWN = auto()


async def get_user_agent(request: Request) -> str:
    return request.headers.get("User-Agent", "")[:MAX_USER_AGENT_LENGTH]


UserAgent = Annotated[str, Depends(get_user_agent)]


def find_name(user_agent: str, name_by_marker: dict[str, str]) -> str | None:
    return next((name for marker, name in name_by_marker.items() if marker in user_agent), None)


def describe_device(user_agent: str) -> tuple[DeviceKind, str]:
    """Return the kind of device and its display name, such as "Chrome on Mac"."""
    if device_name := find_name(user_agent, APP_DEVICE_BY_MARKER):
        return DeviceKind.APP, device_name
    if system_name := find_name(user_agent, SYSTEM_BY_MARKER):
        return DeviceKind.BROWSER, f"{find_name(user_agent, BROWSER_BY_MARKER) or 'Browser'} on {system_name}"
    return DeviceKind.UNKNOWN, "Unknown device"
