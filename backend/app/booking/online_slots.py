"""The slots that customers can book: free starts within the business's lead time and booking window."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business
from app.core.errors import SlotUnavailableError
from app.core.time_zones import MINUTES_PER_DAY, get_local_date, resolve_local_time
from app.scheduling.intervals import Interval
from app.scheduling.schedule_queries import load_schedules
from app.scheduling.schedules import MemberSchedule
from app.scheduling.slots import list_online_starts, select_least_booked_schedule

# Most searches end in the first scan. Each later scan covers twice as many days.
INITIAL_SCAN_LENGTH = timedelta(days=7)


@dataclass(frozen=True)
class SlotSearch:
    """excluded_ids names appointments and holds that do not count as busy, such as the one being rescheduled."""

    business: Business
    member_ids: Collection[UUID]
    duration_min: int
    buffer_min: int
    current_time: datetime
    excluded_ids: Collection[UUID] = ()

    @property
    def current_date(self) -> date:
        return get_local_date(self.current_time, self.business.zone_info)

    @property
    def last_bookable_date(self) -> date:
        return get_local_date(self.current_time + timedelta(days=self.business.window_days), self.business.zone_info)


def get_start_range(business: Business, start_date: date, end_date: date, current_time: datetime) -> Interval:
    earliest_start = current_time + timedelta(minutes=business.lead_time_min)
    # The window's last instant is bookable, and Interval excludes its end.
    window_end = current_time + timedelta(days=business.window_days) + timedelta.resolution
    return Interval(
        max(earliest_start, resolve_local_time(start_date, 0, business.zone_info)),
        min(window_end, resolve_local_time(end_date, MINUTES_PER_DAY, business.zone_info)),
    )


async def list_starts_by_schedule(
    db_session: AsyncSession, search: SlotSearch, start_date: date, end_date: date
) -> list[tuple[MemberSchedule, list[datetime]]]:
    schedules = await load_schedules(
        db_session, search.business, search.member_ids, start_date, end_date, search.current_time, search.excluded_ids
    )
    start_range = get_start_range(search.business, start_date, end_date, search.current_time)
    return [
        (schedule, list_online_starts(schedule, search.duration_min, search.buffer_min, start_range))
        for schedule in schedules
    ]


async def list_online_slots(
    db_session: AsyncSession, search: SlotSearch, start_date: date, end_date: date
) -> list[datetime]:
    """Return the sorted starts from start_date to end_date (local, inclusive) at which any member is free."""
    starts_by_schedule = await list_starts_by_schedule(db_session, search, start_date, end_date)
    return sorted({start for _schedule, starts in starts_by_schedule for start in starts})


async def find_first_slot(db_session: AsyncSession, search: SlotSearch, start_date: date) -> datetime | None:
    """Return the earliest start from start_date to the end of the booking window."""
    scan_length = INITIAL_SCAN_LENGTH
    while start_date <= search.last_bookable_date:
        end_date = min(start_date + scan_length, search.last_bookable_date)
        if starts := await list_online_slots(db_session, search, start_date, end_date):
            return starts[0]
        start_date = end_date + timedelta(days=1)
        scan_length *= 2
    return None


async def select_free_member_id(db_session: AsyncSession, search: SlotSearch, starts_at: datetime) -> UUID:
    """Return the least booked member who is offered at starts_at, or raise SlotUnavailableError.

    The result stays valid only while the caller holds the business lock.
    """
    local_date = get_local_date(starts_at, search.business.zone_info)
    starts_by_schedule = await list_starts_by_schedule(db_session, search, local_date, local_date)
    free_schedules = [schedule for schedule, starts in starts_by_schedule if starts_at in starts]
    if not free_schedules:
        raise SlotUnavailableError
    return select_least_booked_schedule(free_schedules, starts_at).member_id
