"""Tells staff before a save whether a time conflicts, and what is free instead."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.conflict_checks import RequestedSlot, describe_conflicts, find_slot_conflicts
from app.appointments.openings import build_opening_search, load_free_starts, load_provider_names
from app.appointments.slot_schemas import ColleagueOpeningResponse, SlotCheckResponse, SlotQuery
from app.core.time_zones import get_local_date
from app.members.models import Member
from app.members.visibility import get_visible_member

ALTERNATIVE_SEARCH_RANGE = timedelta(days=7)


def find_nearest_start(starts: Iterable[datetime], requested_start: datetime) -> datetime | None:
    """Return the element of starts that is closest to requested_start; the later one on a tie."""
    return min(starts, key=lambda start: (abs(start - requested_start), start < requested_start), default=None)


def find_colleague_opening(
    starts_by_member_id: dict[UUID, list[datetime]], names_by_member_id: dict[UUID, str], requested_start: datetime
) -> ColleagueOpeningResponse | None:
    member_ids_by_start = {start: member_id for member_id, starts in starts_by_member_id.items() for start in starts}
    starts_at = find_nearest_start(member_ids_by_start, requested_start)
    if starts_at is None:
        return None
    member_id = member_ids_by_start[starts_at]
    return ColleagueOpeningResponse(member_id=member_id, member_name=names_by_member_id[member_id], starts_at=starts_at)


async def evaluate_slot(
    db_session: AsyncSession, current_member: Member, query: SlotQuery, current_time: datetime
) -> SlotCheckResponse:
    member = await get_visible_member(db_session, current_member, query.member_id)
    search = await build_opening_search(db_session, current_member, query, current_time)
    slot = RequestedSlot(
        query.appointment_id or uuid4(), member.id, query.starts_at, search.duration_min, search.buffer_min
    )
    conflicts = await find_slot_conflicts(db_session, current_member, slot, current_time)
    if not conflicts:
        return SlotCheckResponse(conflicts=[])

    provider_names = await load_provider_names(db_session, current_member, search.service)
    local_date = get_local_date(slot.starts_at, search.business.zone_info)
    starts_by_member_id = await load_free_starts(
        db_session, search, {member.id, *provider_names}, local_date, local_date + ALTERNATIVE_SEARCH_RANGE
    )
    own_starts = starts_by_member_id.pop(member.id, [])
    return SlotCheckResponse(
        conflicts=await describe_conflicts(db_session, current_member, conflicts),
        nearest_free_start=find_nearest_start(own_starts, slot.starts_at),
        colleague_opening=find_colleague_opening(starts_by_member_id, provider_names, slot.starts_at),
    )
