"""Pure detection of the reasons why one session does not fit a member's schedule."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from app.scheduling.intervals import Interval
from app.scheduling.schedules import BusyKind, BusyPeriod, MemberSchedule


class ConflictKind(StrEnum):
    APPOINTMENT = auto()
    # The two sessions do not overlap, but one overlaps the other's buffer.
    BUFFER = auto()
    HOLD = auto()
    TIME_OFF = auto()
    OUTSIDE_HOURS = auto()


@dataclass(frozen=True)
class Conflict:
    kind: ConflictKind
    busy_period: BusyPeriod | None = None


def classify_conflict(session: Interval, period: BusyPeriod) -> ConflictKind:
    if period.kind == BusyKind.APPOINTMENT and not session.overlaps(Interval(period.starts_at, period.ends_at)):
        return ConflictKind.BUFFER
    return ConflictKind(period.kind)


def find_conflicts(schedule: MemberSchedule, starts_at: datetime, duration_min: int, buffer_min: int) -> list[Conflict]:
    session = Interval(starts_at, starts_at + timedelta(minutes=duration_min))
    blocked_interval = Interval(starts_at, session.end + timedelta(minutes=buffer_min))
    conflicts = [
        Conflict(classify_conflict(session, period), period)
        for period in sorted(schedule.busy_periods, key=lambda period: period.starts_at)
        if blocked_interval.overlaps(Interval(period.starts_at, period.blocked_until))
    ]
    if not any(work_interval.contains(session) for work_interval in schedule.work_intervals):
        conflicts.append(Conflict(ConflictKind.OUTSIDE_HOURS))
    return conflicts
