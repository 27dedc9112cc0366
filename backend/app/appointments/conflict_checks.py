"""Checks a time that staff chose, and describes its conflicts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.appointments.schemas import ConflictResponse
from app.clients.models import Client
from app.core.errors import AccessDeniedError, SlotUnavailableError, ValidationFailedError
from app.core.time_zones import get_local_date
from app.members.models import Member
from app.scheduling.conflicts import Conflict, find_conflicts
from app.scheduling.models import TimeOff
from app.scheduling.schedule_queries import load_schedules


@dataclass(frozen=True)
class RequestedSlot:
    appointment_id: UUID
    member_id: UUID
    starts_at: datetime
    duration_min: int
    buffer_min: int


class ScheduleConflictError(SlotUnavailableError):
    def __init__(self, conflicts: list[ConflictResponse]) -> None:
        super().__init__()
        self.conflicts = conflicts

    def build_body(self) -> dict[str, Any]:
        conflicts = [conflict.model_dump(mode="json", by_alias=True) for conflict in self.conflicts]
        return super().build_body() | {"conflicts": conflicts}


def build_conflict_response(conflict: Conflict, labels_by_record_id: dict[UUID, str]) -> ConflictResponse:
    period = conflict.busy_period
    if period is None:
        return ConflictResponse(kind=conflict.kind)
    return ConflictResponse(
        kind=conflict.kind,
        starts_at=period.starts_at,
        ends_at=period.ends_at,
        blocked_until=period.blocked_until,
        label=labels_by_record_id.get(period.record_id),
    )


async def describe_conflicts(db_session: AsyncSession, conflicts: Sequence[Conflict]) -> list[ConflictResponse]:
    """Add client names and time off reasons. conflicts come from the schedule of a member whom the caller may see."""
    record_ids = [conflict.busy_period.record_id for conflict in conflicts if conflict.busy_period]
    label_rows = await db_session.execute(
        union_all(
            select(Appointment.id, Client.full_name)
            .join_from(Appointment, Client)
            .where(Appointment.id.in_(record_ids)),
            select(TimeOff.id, TimeOff.reason).where(TimeOff.id.in_(record_ids)),
        )
    )
    labels_by_record_id = {row[0]: row[1] for row in label_rows}
    return [build_conflict_response(conflict, labels_by_record_id) for conflict in conflicts]


async def find_slot_conflicts(
    db_session: AsyncSession, current_member: Member, slot: RequestedSlot, current_time: datetime
) -> list[Conflict]:
    business = current_member.business
    local_date = get_local_date(slot.starts_at, business.zone_info)
    schedules = await load_schedules(
        db_session, business, [slot.member_id], local_date, local_date, current_time, [slot.appointment_id]
    )
    if not schedules:
        raise ValidationFailedError({"memberId": "Choose an active staff member."})
    return find_conflicts(schedules[0], slot.starts_at, slot.duration_min, slot.buffer_min)


async def authorize_slot(
    db_session: AsyncSession,
    current_member: Member,
    slot: RequestedSlot,
    current_time: datetime,
    *,
    override_conflict: bool,
) -> bool:
    """Raise unless slot is free or its conflicts are overridden. Return the value for is_conflict_overridden."""
    conflicts = await find_slot_conflicts(db_session, current_member, slot, current_time)
    if not conflicts:
        return False
    if not override_conflict:
        raise ScheduleConflictError(await describe_conflicts(db_session, conflicts))
    if not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot set overrideConflict")
    return True
