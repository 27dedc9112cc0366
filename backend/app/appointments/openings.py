"""The free times that staff are offered. Lead time, booking window and daily limit bind only customers."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from itertools import groupby
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.slot_schemas import DayOpeningsResponse, OpeningQuery, SessionQuery
from app.appointments.visibility import select_visible_appointments
from app.booking.parts_of_day import PartOfDay, get_part_of_day
from app.businesses.models import Business
from app.core.time_zones import MINUTES_PER_DAY, get_local_date, list_dates, resolve_local_time
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member, select_visible_members
from app.scheduling.intervals import Interval
from app.scheduling.schedule_queries import load_schedules
from app.scheduling.slots import list_free_starts
from app.services.models import Service
from app.services.visibility import get_visible_service

MAX_RESULT_DATE_COUNT = 7
SCAN_BATCH_DAY_COUNT = 14


@dataclass(frozen=True)
class OpeningSearch:
    business: Business
    service: Service
    duration_min: int
    buffer_min: int
    excluded_ids: Collection[UUID]
    current_time: datetime


async def build_opening_search(
    db_session: AsyncSession, current_member: Member, query: SessionQuery, current_time: datetime
) -> OpeningSearch:
    """Resolve the ids in query. An appointment that keeps its service also keeps its duration and buffer."""
    service = await get_visible_service(db_session, current_member, query.service_id)
    appointment = None
    if query.appointment_id:
        appointment = await find_visible_record(
            db_session, select_visible_appointments, current_member, query.appointment_id
        )
    defaults = appointment if appointment and appointment.service_id == service.id else service
    return OpeningSearch(
        current_member.business,
        service,
        query.duration_min or defaults.duration_min,
        defaults.buffer_min,
        [appointment.id] if appointment else [],
        current_time,
    )


async def load_provider_names(db_session: AsyncSession, current_member: Member, service: Service) -> dict[UUID, str]:
    """Return the display name, by id, of each visible member who offers service."""
    members = await db_session.scalars(select_visible_members(current_member).where(Member.id.in_(service.member_ids)))
    return {member.id: member.display_name for member in members}


async def load_free_starts(
    db_session: AsyncSession, search: OpeningSearch, member_ids: Collection[UUID], start_date: date, end_date: date
) -> dict[UUID, list[datetime]]:
    """Return the sorted future starts from start_date to end_date (inclusive) by id of each active member."""
    business = search.business
    schedules = await load_schedules(
        db_session, business, member_ids, start_date, end_date, search.current_time, search.excluded_ids
    )
    start_range = Interval(
        max(search.current_time, resolve_local_time(start_date, 0, business.zone_info)),
        resolve_local_time(end_date, MINUTES_PER_DAY, business.zone_info),
    )
    return {
        schedule.member_id: list_free_starts(schedule, search.duration_min, search.buffer_min, start_range)
        for schedule in schedules
    }


def group_openings(
    starts_by_member_id: dict[UUID, list[datetime]], day_part: PartOfDay | None, business: Business
) -> list[DayOpeningsResponse]:
    """Return one item for each member and date with a start in day_part, ordered by its first start."""
    time_zone = business.zone_info
    openings = []
    for member_id, starts in starts_by_member_id.items():
        matching_starts = [
            start for start in starts if day_part in (None, get_part_of_day(start.astimezone(time_zone)))
        ]
        for local_date, day_starts in groupby(matching_starts, partial(get_local_date, time_zone=time_zone)):
            openings.append(DayOpeningsResponse(local_date=local_date, member_id=member_id, starts=list(day_starts)))
    return sorted(openings, key=lambda opening: opening.starts[0])


async def search_openings(
    db_session: AsyncSession, current_member: Member, query: OpeningQuery, current_time: datetime
) -> list[DayOpeningsResponse]:
    """Return the openings of the first MAX_RESULT_DATE_COUNT dates that have any."""
    search = await build_opening_search(db_session, current_member, query, current_time)
    if query.member_id:
        member_ids = [(await get_visible_member(db_session, current_member, query.member_id)).id]
    else:
        member_ids = list(await load_provider_names(db_session, current_member, search.service))

    dates = list_dates(query.start_date, query.start_date + timedelta(days=query.day_count - 1))
    openings: list[DayOpeningsResponse] = []
    for batch_offset in range(0, len(dates), SCAN_BATCH_DAY_COUNT):
        batch_dates = dates[batch_offset : batch_offset + SCAN_BATCH_DAY_COUNT]
        starts_by_member_id = await load_free_starts(db_session, search, member_ids, batch_dates[0], batch_dates[-1])
        openings += group_openings(starts_by_member_id, query.day_part, search.business)
        result_dates = sorted({opening.local_date for opening in openings})[:MAX_RESULT_DATE_COUNT]
        if len(result_dates) == MAX_RESULT_DATE_COUNT:
            return [opening for opening in openings if opening.local_date in result_dates]
    return openings
