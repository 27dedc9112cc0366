"""The week of days and the times that a customer chooses from."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.online_slots import SlotSearch, find_first_slot, list_online_slots
from app.booking.parts_of_day import PartOfDay, get_part_of_day
from app.core.time_zones import get_local_date, list_dates

WEEK = timedelta(weeks=1)


@dataclass(frozen=True)
class TimePicker:
    """Times are local. suggested_date is a free date to offer when selected_date has no times."""

    selected_date: date
    week_dates: list[date]
    free_dates: list[date]
    starts_by_part_of_day: dict[PartOfDay, list[datetime]]
    previous_week_date: date | None
    next_week_date: date | None
    suggested_date: date | None

    @property
    def is_fully_booked(self) -> bool:
        return not self.free_dates and self.suggested_date is None


async def find_free_date(db_session: AsyncSession, search: SlotSearch, start_date: date) -> date | None:
    """Return the first date with a slot from start_date on, or else the first one in the booking window."""
    first_slot = await find_first_slot(db_session, search, start_date)
    if first_slot is None and start_date > search.current_date:
        first_slot = await find_first_slot(db_session, search, search.current_date)
    return get_local_date(first_slot, search.business.zone_info) if first_slot else None


def group_by_part_of_day(local_starts: list[datetime]) -> dict[PartOfDay, list[datetime]]:
    starts_by_part_of_day = defaultdict(list)
    for local_start in local_starts:
        starts_by_part_of_day[get_part_of_day(local_start)].append(local_start)
    return starts_by_part_of_day


async def load_week(db_session: AsyncSession, search: SlotSearch, target_date: date) -> TimePicker:
    target_date = min(max(target_date, search.current_date), search.last_bookable_date)
    week_start = target_date - timedelta(days=target_date.weekday())
    week_end = week_start + timedelta(days=6)

    starts = await list_online_slots(db_session, search, max(week_start, search.current_date), week_end)
    local_starts = [start.astimezone(search.business.zone_info) for start in starts]
    free_dates = sorted({start.date() for start in local_starts})
    selected_date = min(free_dates, key=lambda free_date: abs(free_date - target_date), default=target_date)
    return TimePicker(
        selected_date=selected_date,
        week_dates=list_dates(week_start, week_end),
        free_dates=free_dates,
        starts_by_part_of_day=group_by_part_of_day([start for start in local_starts if start.date() == selected_date]),
        previous_week_date=week_start - WEEK if week_start > search.current_date else None,
        next_week_date=week_start + WEEK if week_end < search.last_bookable_date else None,
        suggested_date=None if free_dates else await find_free_date(db_session, search, target_date),
    )


async def load_time_picker(db_session: AsyncSession, search: SlotSearch, requested_date: date | None) -> TimePicker:
    """Return the week of requested_date with its nearest free day selected. None requests the first free day."""
    time_picker = await load_week(db_session, search, requested_date or search.current_date)
    if requested_date is None and time_picker.suggested_date:
        return await load_week(db_session, search, time_picker.suggested_date)
    return time_picker
