"""Renders the server's HTML pages, with their security and cache headers."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.core.formatting import (
    format_amount,
    format_clock_time,
    format_initials,
    format_long_date,
    format_phone,
    format_short_date_time,
)
from app.pages.filters import format_compact_amount, format_time_zone
from app.pages.static_router import build_static_path

PAGES_DIRECTORY = Path(__file__).parent
BASE_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self' data:; form-action 'self'; base-uri 'none'"
)

environment = Environment(
    loader=FileSystemLoader(PAGES_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
environment.filters.update(
    amount=format_amount,
    clock_time=format_clock_time,
    compact_amount=format_compact_amount,
    initials=format_initials,
    long_date=format_long_date,
    phone=format_phone,
    short_date_time=format_short_date_time,
    time_zone=format_time_zone,
)
environment.globals.update(
    build_static_path=build_static_path,
    # The path data is from Material Design Icons (@mdi/js, Apache License 2.0).
    icon_paths=json.loads((PAGES_DIRECTORY / "icon_paths.json").read_text()),
)


@dataclass(frozen=True)
class PageMessage:
    """The content of a page that only reports an outcome. link is the (label, path) of its button."""

    icon: str
    tone: Literal["primary", "success", "warning", "error", "neutral"]
    title: str
    text: str
    link: tuple[str, str] | None = None


def render_page(
    template_name: str,
    variables: Mapping[str, object],
    status_code: int = 200,
    *,
    is_public: bool = False,
    is_embeddable: bool = False,
    connect_origin: str = "'none'",
) -> HTMLResponse:
    """Render template_name. Only a page with is_public may be cached and indexed.

    is_embeddable lets any site show the page in a frame. connect_origin is the one origin that its scripts may call.
    """
    frame_ancestors = "*" if is_embeddable else "'none'"
    headers = {
        "Content-Security-Policy": f"{BASE_POLICY}; connect-src {connect_origin}; frame-ancestors {frame_ancestors}",
        "Cache-Control": "no-cache" if is_public else "no-store",
        "X-Robots-Tag": "all" if is_public else "noindex, nofollow",
    }
    return HTMLResponse(environment.get_template(template_name).render(variables), status_code, headers)


def render_message_page(message: PageMessage, status_code: int = 200) -> HTMLResponse:
    return render_page("message.html", {"message": message}, status_code, is_embeddable=True)
