"""The demo practice's lunches, course and vacation, none of which overlaps an appointment."""

from collections.abc import Iterator
from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.time_zones import MINUTES_PER_DAY, get_local_date, list_dates, resolve_local_time
from app.scheduling.intervals import Interval
from app.scheduling.models import TimeOff
from app.scheduling.schedule_queries import load_schedules
from app.scheduling.schedules import MemberSchedule
from app.scheduling.slots import list_free_starts
from dev.demo.practice import DemoPractice

LUNCH_DURATION_MIN = 45
LUNCH_START_RANGE_MIN = (690, 840)
LUNCH_DAY_COUNT = 4
SCHEDULE_DAY_COUNT = 90
# reason, index into STAFF, earliest day from today, start_min, end_min
ABSENCES = (
    ("Course", 1, 1, 990, 1200),
    ("Course", 0, 15, 780, 1020),
    ("Vacation", 2, 20, 0, 5 * MINUTES_PER_DAY),
)


def resolve_interval(schedule: MemberSchedule, local_date: date, start_min: int, end_min: int) -> Interval:
    return Interval(*(resolve_local_time(local_date, minute, schedule.time_zone) for minute in (start_min, end_min)))


def list_lunches(schedule: MemberSchedule, today: date) -> Iterator[Interval]:
    for local_date in list_dates(today, today + timedelta(days=LUNCH_DAY_COUNT - 1)):
        start_range = resolve_interval(schedule, local_date, *LUNCH_START_RANGE_MIN)
        if starts := list_free_starts(schedule, LUNCH_DURATION_MIN, 0, start_range):
            yield Interval(starts[0], starts[0] + timedelta(minutes=LUNCH_DURATION_MIN))


def find_free_interval(schedule: MemberSchedule, local_date: date, start_min: int, end_min: int) -> Interval:
    """Return start_min to end_min on local_date, or on the first later date on which it is free."""
    interval = resolve_interval(schedule, local_date, start_min, end_min)
    if any(interval.overlaps(Interval(period.starts_at, period.blocked_until)) for period in schedule.busy_periods):
        return find_free_interval(schedule, local_date + timedelta(days=1), start_min, end_min)
    return interval


async def create_time_off(db_session: AsyncSession, practice: DemoPractice) -> None:
    """Call this after all demo appointments exist."""
    business = practice.business
    today = get_local_date(practice.current_time, business.zone_info)
    member_ids = [member.id for member in practice.members]
    end_date = today + timedelta(days=SCHEDULE_DAY_COUNT)
    schedules = await load_schedules(db_session, business, member_ids, today, end_date, practice.current_time)

    entries = [(schedule, "Lunch", lunch) for schedule in schedules for lunch in list_lunches(schedule, today)]
    for reason, member_index, day_offset, start_min, end_min in ABSENCES:
        schedule = schedules[member_index]
        interval = find_free_interval(schedule, today + timedelta(days=day_offset), start_min, end_min)
        entries.append((schedule, reason, interval))
    db_session.add_all(
        TimeOff(business_id=business.id, member_id=schedule.member_id, starts_at=start, ends_at=end, reason=reason)
        for schedule, reason, (start, end) in entries
    )
