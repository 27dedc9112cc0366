"""Selects appointments together with the names and flags that screens show."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, null, or_
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.schemas import AppointmentResponse
from app.appointments.status_rules import is_within_undo_window, list_allowed_actions
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.members.models import Member, MemberStatus
from app.series.models import AppointmentSeries
from app.services.models import Service

STORED_COLUMNS = [
    column
    for column in Appointment.__table__.columns
    if column.name in AppointmentResponse.model_fields and column.name != "manage_token"
]


def select_appointment_rows(current_member: Member, current_time: datetime) -> Select[*tuple[Any, ...]]:
    """Select columns instead of entities, because a week for all staff has hundreds of rows."""
    needs_reassignment = and_(
        Member.status == MemberStatus.DEACTIVATED,
        Appointment.status == AppointmentStatus.BOOKED,
        Appointment.starts_at > current_time,
    )
    return (
        select_visible_appointments(current_member)
        .join(Client, Client.id == Appointment.client_id)
        .join(Service, Service.id == Appointment.service_id)
        .join(Member, Member.id == Appointment.member_id)
        .outerjoin(AppointmentSeries, AppointmentSeries.id == Appointment.series_id)
        .with_only_columns(
            *STORED_COLUMNS,
            Appointment.status_changed_at,
            (Appointment.manage_token if current_member.has_full_access else null()).label("manage_token"),
            Client.full_name.label("client_name"),
            Service.name.label("service_name"),
            Member.display_name.label("member_name"),
            AppointmentSeries.interval_weeks.label("series_interval_weeks"),
            or_(Client.medical_alerts != "", Client.reported_alerts != "").label("has_medical_alerts"),
            needs_reassignment.label("needs_reassignment"),
        )
    )


def build_appointment_response(
    values: dict[str, Any], current_member: Member, current_time: datetime
) -> AppointmentResponse:
    """values is a row of select_appointment_rows."""
    can_undo = is_within_undo_window(values["status_changed_at"], current_time) and current_member.has_full_access
    values["allowed_actions"] = list_allowed_actions(values["status"], values["balance_cents"], can_undo=can_undo)
    return AppointmentResponse.model_validate(values)


async def load_appointment_response(
    db_session: AsyncSession, current_member: Member, appointment_id: UUID, current_time: datetime
) -> AppointmentResponse:
    """Return the response for an appointment that the caller has resolved as visible to current_member."""
    query = select_appointment_rows(current_member, current_time).where(Appointment.id == appointment_id)
    return build_appointment_response((await db_session.execute(query)).one()._asdict(), current_member, current_time)
