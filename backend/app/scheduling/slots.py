"""Pure slot calculation, shared by listing slots and by checking a single one."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from app.core.time_zones import get_local_date
from app.scheduling.intervals import Interval, list_gaps, pair_overlapping_intervals
from app.scheduling.schedules import MemberSchedule, count_booked_minutes

SLOT_STEP = timedelta(minutes=15)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def round_up_to_slot_step(instant: datetime) -> datetime:
    """Every current UTC offset is a multiple of 15 minutes, so a UTC quarter-hour is also a local one."""
    return instant + (UNIX_EPOCH - instant) % SLOT_STEP


def list_free_starts(
    schedule: MemberSchedule, duration_min: int, buffer_min: int, start_range: Interval
) -> list[datetime]:
    """Return the sorted quarter-hours in start_range at which a session fits schedule.

    The session must lie within work hours. Its buffer may pass closing time, but may not overlap a busy period.
    """
    duration = timedelta(minutes=duration_min)
    blocked_duration = timedelta(minutes=duration_min + buffer_min)
    gaps = list_gaps(
        [(period.starts_at, period.blocked_until) for period in schedule.busy_periods],
        Interval(start_range.start, start_range.end + blocked_duration),
    )
    usable_gaps = [gap for gap in gaps if gap.end - gap.start >= blocked_duration]

    starts = []
    for work_interval, gap in pair_overlapping_intervals(schedule.work_intervals, usable_gaps):
        start = round_up_to_slot_step(max(work_interval.start, gap.start))
        last_start = min(work_interval.end - duration, gap.end - blocked_duration)
        while start <= last_start and start < start_range.end:
            # fold=1 marks the second occurrence of a clock time that a backward transition repeats.
            if start.astimezone(schedule.time_zone).fold == 0:
                starts.append(start)
            start += SLOT_STEP
    return starts


def filter_by_daily_limit(schedule: MemberSchedule, starts: list[datetime], duration_min: int) -> list[datetime]:
    """Return the starts at which a session keeps the member within max_daily_booked_min."""
    if schedule.max_daily_booked_min is None:
        return starts
    booked_minutes = count_booked_minutes(schedule)
    return [
        start
        for start in starts
        if booked_minutes[get_local_date(start, schedule.time_zone)] + duration_min <= schedule.max_daily_booked_min
    ]


def list_online_starts(
    schedule: MemberSchedule, duration_min: int, buffer_min: int, start_range: Interval
) -> list[datetime]:
    starts = list_free_starts(schedule, duration_min, buffer_min, start_range)
    return filter_by_daily_limit(schedule, starts, duration_min)


def select_least_booked_schedule(schedules: Sequence[MemberSchedule], starts_at: datetime) -> MemberSchedule:
    """Return the schedule with the fewest booked minutes on the local date of starts_at; the first one on a tie."""
    return min(
        schedules, key=lambda schedule: count_booked_minutes(schedule)[get_local_date(starts_at, schedule.time_zone)]
    )
