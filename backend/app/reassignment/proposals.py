"""Proposes a colleague, or else a cancellation, for each appointment that an absence affects."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.schemas import AppointmentResponse
from app.booking_blocks.matching import load_block_list, load_client_identities
from app.businesses.models import Business
from app.clients.models import Client
from app.core.time_zones import get_local_date
from app.members.models import Member
from app.members.visibility import get_visible_member, select_visible_members
from app.reassignment.schemas import ReassignmentProposal
from app.scheduling.affected_appointments import Absence, list_affected_appointments
from app.scheduling.conflicts import find_conflicts
from app.scheduling.schedule_queries import load_schedules
from app.scheduling.schedules import BusyKind, BusyPeriod, MemberSchedule
from app.scheduling.slots import filter_by_daily_limit, select_least_booked_schedule
from app.services.visibility import select_visible_services


def filter_free_schedules(
    schedules: Sequence[MemberSchedule], appointment: AppointmentResponse
) -> list[MemberSchedule]:
    return [
        schedule
        for schedule in schedules
        if not find_conflicts(schedule, appointment.starts_at, appointment.duration_min, appointment.buffer_min)
    ]


def reserve_colleague(schedules: Sequence[MemberSchedule], appointment: AppointmentResponse) -> UUID | None:
    """Add appointment to the least booked schedule that it fits, so that no later proposal can overlap it."""
    eligible_schedules = [
        schedule
        for schedule in filter_free_schedules(schedules, appointment)
        if filter_by_daily_limit(schedule, [appointment.starts_at], appointment.duration_min)
    ]
    if not eligible_schedules:
        return None
    schedule = select_least_booked_schedule(eligible_schedules, appointment.starts_at)
    blocked_until = appointment.ends_at + timedelta(minutes=appointment.buffer_min)
    schedule.busy_periods.append(
        BusyPeriod(BusyKind.APPOINTMENT, appointment.id, appointment.starts_at, appointment.ends_at, blocked_until)
    )
    return schedule.member_id


async def load_candidate_schedules(
    db_session: AsyncSession,
    current_member: Member,
    appointments: Sequence[AppointmentResponse],
    current_time: datetime,
) -> dict[UUID, list[MemberSchedule]]:
    """Return, by appointment id, the schedules of the free members who offer its service. appointments is sorted."""
    business = current_member.business
    services = await db_session.scalars(select_visible_services(current_member))
    provider_ids = {service.id: service.member_ids for service in services}
    member_ids = await db_session.scalars(select_visible_members(current_member).with_only_columns(Member.id))
    start_date = get_local_date(appointments[0].starts_at, business.zone_info)
    end_date = get_local_date(appointments[-1].starts_at, business.zone_info)
    schedules = await load_schedules(db_session, business, member_ids.all(), start_date, end_date, current_time)
    # The absent member is never free, because the appointment conflicts with itself in their schedule.
    return {
        appointment.id: filter_free_schedules(
            [schedule for schedule in schedules if schedule.member_id in provider_ids[appointment.service_id]],
            appointment,
        )
        for appointment in appointments
    }


async def filter_permitted_schedules(
    db_session: AsyncSession, business: Business, schedules_by_appointment: dict[UUID, list[MemberSchedule]]
) -> dict[UUID, list[MemberSchedule]]:
    """Remove, for each appointment id, the schedules of the members for whom its client is blocked."""
    block_list = await load_block_list(db_session, business)
    identities = await load_client_identities(db_session, list(schedules_by_appointment))
    return {
        appointment_id: [
            schedule
            for schedule in schedules
            if not block_list.is_blocked(identities[appointment_id], schedule.member_id)
        ]
        for appointment_id, schedules in schedules_by_appointment.items()
    }


async def build_proposals(
    db_session: AsyncSession, current_member: Member, absence: Absence, current_time: datetime
) -> list[ReassignmentProposal]:
    if absence.member_id:
        await get_visible_member(db_session, current_member, absence.member_id)
    appointments = await list_affected_appointments(db_session, current_member, absence, current_time)
    if not appointments:
        return []
    free_schedules = await load_candidate_schedules(db_session, current_member, appointments, current_time)
    candidate_schedules = await filter_permitted_schedules(db_session, current_member.business, free_schedules)
    client_ids = {appointment.client_id for appointment in appointments}
    client_ids_with_email = set(
        await db_session.scalars(select(Client.id).where(Client.id.in_(client_ids), Client.email.is_not(None)))
    )
    return [
        ReassignmentProposal(
            appointment=appointment,
            proposed_member_id=reserve_colleague(candidate_schedules[appointment.id], appointment),
            free_member_ids=[schedule.member_id for schedule in candidate_schedules[appointment.id]],
            is_limited_by_block=len(candidate_schedules[appointment.id]) < len(free_schedules[appointment.id]),
            has_client_email=appointment.client_id in client_ids_with_email,
        )
        for appointment in appointments
    ]
