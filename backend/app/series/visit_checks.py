"""Checks planned visits for conflicts, for a preview and for a save."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.conflict_checks import (
    RequestedSlot,
    authorize_slots,
    build_conflict_response,
    find_conflicts_by_slot,
    load_conflict_labels,
)
from app.appointments.openings import build_opening_search
from app.appointments.slot_schemas import SessionQuery
from app.members.models import Member
from app.members.visibility import get_visible_member
from app.series.schemas import VisitPreviewQuery, VisitPreviewResponse
from app.series.visit_plans import PlannedVisit


async def resolve_preview_columns(
    db_session: AsyncSession,
    current_member: Member,
    query: VisitPreviewQuery,
    current_time: datetime,
    appointment_id: UUID | None = None,
) -> dict[str, Any]:
    """Return the scheduling columns of the first visit. appointment_id is None for a new series."""
    member = await get_visible_member(db_session, current_member, query.member_id)
    session_query = SessionQuery(
        service_id=query.service_id, duration_min=query.duration_min, appointment_id=appointment_id
    )
    search = await build_opening_search(db_session, current_member, session_query, current_time)
    return {
        "service_id": search.service.id,
        "member_id": member.id,
        "starts_at": query.starts_at,
        "duration_min": search.duration_min,
        "buffer_min": search.buffer_min,
    }


async def preview_visits(
    db_session: AsyncSession, current_member: Member, visits: Sequence[PlannedVisit], current_time: datetime
) -> list[VisitPreviewResponse]:
    slots = [visit.slot for visit in visits if visit.changes_schedule]
    conflicts_by_slot = await find_conflicts_by_slot(db_session, current_member.business, slots, current_time)
    labels_by_record_id = await load_conflict_labels(
        db_session, current_member, chain.from_iterable(conflicts_by_slot.values())
    )
    previews = []
    for visit in visits:
        conflicts = [
            build_conflict_response(conflict, labels_by_record_id) for conflict in conflicts_by_slot.get(visit.slot, [])
        ]
        values = asdict(visit.slot) | {"series_index": visit.series_index, "conflicts": conflicts}
        previews.append(VisitPreviewResponse.model_validate(values))
    return previews


async def authorize_visits(
    db_session: AsyncSession,
    current_member: Member,
    visits: Sequence[PlannedVisit],
    current_time: datetime,
    *,
    override_conflict: bool,
) -> set[RequestedSlot]:
    """Raise unless all visits fit or their conflicts are overridden. Return the overridden slots."""
    slots = [visit.slot for visit in visits if visit.changes_schedule]
    return await authorize_slots(db_session, current_member, slots, current_time, override_conflict=override_conflict)
