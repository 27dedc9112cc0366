"""Conversions between a business's local clock and UTC instants."""

import zoneinfo
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

# Many hosts ship outdated zone rules, so only the locked tzdata package is consulted.
zoneinfo.reset_tzpath([])
ZoneInfo.clear_cache()

TIME_ZONE_NAMES = frozenset(zoneinfo.available_timezones())
MINUTES_PER_DAY = 1440


def get_time_zone(time_zone_name: str) -> ZoneInfo:
    return ZoneInfo(time_zone_name)


@lru_cache(maxsize=2048)
def resolve_local_time(local_date: date, minute_of_day: int, time_zone: ZoneInfo) -> datetime:
    """Return the first UTC instant at which the clock in time_zone reads minute_of_day on local_date, or later."""
    local_time = datetime.combine(local_date, time(), time_zone) + timedelta(minutes=minute_of_day)
    # A clock time skipped by a forward transition changes in a round trip through UTC.
    while local_time.astimezone(UTC).astimezone(time_zone) != local_time:
        local_time += timedelta(minutes=1)
    return local_time.astimezone(UTC)


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Return each date from start_date to end_date, inclusive."""
    return [start_date + timedelta(days=day_offset) for day_offset in range((end_date - start_date).days + 1)]
