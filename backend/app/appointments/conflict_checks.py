"""Checks the times that staff chose, and describes their conflicts."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.appointments.schemas import ConflictResponse
from app.appointments.visibility import select_visible_appointments
from app.businesses.models import Business
from app.clients.models import Client
from app.core.errors import AccessDeniedError, SlotUnavailableError, ValidationFailedError
from app.core.resources import Resource
from app.core.time_zones import get_local_date
from app.members.models import Member
from app.scheduling.conflicts import Conflict, find_conflicts
from app.scheduling.models import TimeOff
from app.scheduling.schedule_queries import load_schedules
from app.scheduling.schedules import BusyKind, BusyPeriod
from app.scheduling.visibility import select_visible_time_off

SLOT_COLUMNS = ("member_id", "starts_at", "duration_min", "buffer_min")
# The tags of a read that reports conflicts or free times.
SCHEDULE_RESOURCES = (
    Resource.APPOINTMENTS,
    Resource.AVAILABILITY,
    Resource.BUSINESSES,
    Resource.CLIENTS,
    Resource.MEMBERS,
    Resource.SERVICES,
)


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


def build_new_slot(appointment_id: UUID, column_values: dict[str, Any]) -> RequestedSlot:
    return RequestedSlot(appointment_id, **{name: column_values[name] for name in SLOT_COLUMNS})


def build_changed_slot(appointment: Appointment, changes: dict[str, Any]) -> RequestedSlot:
    """Return the slot that appointment occupies once the column values in changes are applied."""
    return build_new_slot(appointment.id, {name: getattr(appointment, name) for name in SLOT_COLUMNS} | changes)


def build_busy_period(slot: RequestedSlot) -> BusyPeriod:
    ends_at = slot.starts_at + timedelta(minutes=slot.duration_min)
    blocked_until = ends_at + timedelta(minutes=slot.buffer_min)
    return BusyPeriod(BusyKind.APPOINTMENT, slot.appointment_id, slot.starts_at, ends_at, blocked_until)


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


async def load_conflict_labels(
    db_session: AsyncSession, current_member: Member, conflicts: Iterable[Conflict]
) -> dict[UUID, str]:
    """Return client names and time off reasons. Callers choose ids, so one can also identify an unrelated record."""
    record_ids = [conflict.busy_period.record_id for conflict in conflicts if conflict.busy_period]
    appointments = select_visible_appointments(current_member).where(Appointment.id.in_(record_ids))
    time_off = select_visible_time_off(current_member).where(TimeOff.id.in_(record_ids))
    label_rows = await db_session.execute(
        union_all(
            appointments.with_only_columns(Appointment.id, Client.full_name).join_from(Appointment, Client),
            time_off.with_only_columns(TimeOff.id, TimeOff.reason),
        )
    )
    return {row[0]: row[1] for row in label_rows}


async def describe_conflicts(
    db_session: AsyncSession, current_member: Member, conflicts: Sequence[Conflict]
) -> list[ConflictResponse]:
    labels_by_record_id = await load_conflict_labels(db_session, current_member, conflicts)
    return [build_conflict_response(conflict, labels_by_record_id) for conflict in conflicts]


async def find_conflicts_by_slot(
    db_session: AsyncSession, business: Business, slots: Sequence[RequestedSlot], current_time: datetime
) -> dict[RequestedSlot, list[Conflict]]:
    """Return the conflicts of each element of slots, with the stored schedule and with the elements before it."""
    if not slots:
        return {}
    local_dates = [get_local_date(slot.starts_at, business.zone_info) for slot in slots]
    member_ids = {slot.member_id for slot in slots}
    excluded_ids = [slot.appointment_id for slot in slots]
    schedules = await load_schedules(
        db_session, business, member_ids, min(local_dates), max(local_dates), current_time, excluded_ids
    )
    if len(schedules) < len(member_ids):
        raise ValidationFailedError({"memberId": "This staff member isn’t active. Book with someone else."})

    schedules_by_member_id = {schedule.member_id: schedule for schedule in schedules}
    conflicts_by_slot = {}
    for slot in slots:
        schedule = schedules_by_member_id[slot.member_id]
        conflicts_by_slot[slot] = find_conflicts(schedule, slot.starts_at, slot.duration_min, slot.buffer_min)
        schedule.busy_periods.append(build_busy_period(slot))
    return conflicts_by_slot


async def find_slot_conflicts(
    db_session: AsyncSession, current_member: Member, slot: RequestedSlot, current_time: datetime
) -> list[Conflict]:
    return (await find_conflicts_by_slot(db_session, current_member.business, [slot], current_time))[slot]


async def authorize_slots(
    db_session: AsyncSession,
    current_member: Member,
    slots: Sequence[RequestedSlot],
    current_time: datetime,
    *,
    override_conflict: bool,
) -> set[RequestedSlot]:
    """Raise unless all slots are free or their conflicts are overridden. Return the overridden slots."""
    conflicts_by_slot = await find_conflicts_by_slot(db_session, current_member.business, slots, current_time)
    conflicts = [conflict for slot_conflicts in conflicts_by_slot.values() for conflict in slot_conflicts]
    if conflicts and not override_conflict:
        raise ScheduleConflictError(await describe_conflicts(db_session, current_member, conflicts))
    if conflicts and not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot set overrideConflict")
    return {slot for slot in slots if conflicts_by_slot[slot]}


async def authorize_slot(
    db_session: AsyncSession,
    current_member: Member,
    slot: RequestedSlot,
    current_time: datetime,
    *,
    override_conflict: bool,
) -> bool:
    """Like authorize_slots, for one slot. Return the value for is_conflict_overridden."""
    return slot in await authorize_slots(
        db_session, current_member, [slot], current_time, override_conflict=override_conflict
    )
