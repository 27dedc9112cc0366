"""Formatting that only the pages need."""

import re
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_name

from app.core.formatting import DISPLAY_LOCALE, format_amount


def format_compact_amount(amount_cents: int, currency: str) -> str:
    """Like format_amount, without a zero fraction: "$95"."""
    return re.sub(r"\.0+$", "", format_amount(amount_cents, currency))


def format_time_zone(time_zone: ZoneInfo) -> str:
    """Return "Pacific Time" for America/Los_Angeles."""
    return get_timezone_name(time_zone, locale=DISPLAY_LOCALE)
