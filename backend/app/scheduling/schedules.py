"""A member's work hours and busy periods over a range of local dates, as plain values."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from app.core.time_zones import get_local_date, list_dates, resolve_local_time
from app.scheduling.intervals import Interval, merge_intervals


class WeeklyRange(NamedTuple):
    weekday: int
    start_min: int
    end_min: int


class BusyKind(StrEnum):
    APPOINTMENT = auto()
    HOLD = auto()
    TIME_OFF = auto()


class BusyPeriod(NamedTuple):
    """Blocks starts_at to blocked_until. The part after ends_at is the buffer. kind is a BusyKind value."""

    kind: str
    record_id: UUID
    starts_at: datetime
    ends_at: datetime
    blocked_until: datetime


@dataclass(frozen=True)
class MemberSchedule:
    member_id: UUID
    time_zone: ZoneInfo
    work_intervals: list[Interval]
    busy_periods: list[BusyPeriod]
    max_daily_booked_min: int | None = None


def list_work_intervals(
    weekly_ranges: Sequence[WeeklyRange], start_date: date, end_date: date, time_zone: ZoneInfo
) -> list[Interval]:
    """Return the merged UTC intervals that weekly_ranges cover from start_date to end_date, inclusive."""
    return merge_intervals(
        Interval(
            resolve_local_time(local_date, weekly_range.start_min, time_zone),
            resolve_local_time(local_date, weekly_range.end_min, time_zone),
        )
        for local_date in list_dates(start_date, end_date)
        for weekly_range in weekly_ranges
        if weekly_range.weekday == local_date.isoweekday() % 7
    )


def count_booked_minutes(schedule: MemberSchedule) -> Counter[date]:
    """Return treatment minutes, without buffers, by the local date on which each appointment or hold starts."""
    booked_minutes: Counter[date] = Counter()
    for period in schedule.busy_periods:
        if period.kind != BusyKind.TIME_OFF:
            local_date = get_local_date(period.starts_at, schedule.time_zone)
            booked_minutes[local_date] += (period.ends_at - period.starts_at) // timedelta(minutes=1)
    return booked_minutes
