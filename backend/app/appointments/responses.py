"""Selects appointments together with the names and flags that screens show."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Enum, Row, Select, Text, Uuid, and_, bindparam, cast, null, or_
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.schemas import AppointmentAction, AppointmentResponse
from app.appointments.status_rules import is_within_undo_window, list_allowed_actions
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.core.json_responses import build_json_items
from app.members.models import Member, MemberStatus
from app.series.models import AppointmentSeries
from app.services.models import Service

# UUIDs and enums are selected as text, which is much faster to decode and to serialize.
STORED_COLUMNS = [
    cast(column, Text).label(column.name) if isinstance(column.type, Uuid | Enum) else column
    for column in Appointment.__table__.columns
    if column.name in AppointmentResponse.model_fields and column.name != "manage_token"
]
# Repeating business_id lets PostgreSQL hash the business's few services and members instead of looking up each row.
# Outer joins keep appointments as the first table of the plan, so that a page reads only its own rows.
JOINED_TABLES = (
    Appointment.__table__.outerjoin(Client, Client.id == Appointment.client_id)
    .outerjoin(Service, and_(Service.id == Appointment.service_id, Service.business_id == Appointment.business_id))
    .outerjoin(Member, and_(Member.id == Appointment.member_id, Member.business_id == Appointment.business_id))
    .outerjoin(AppointmentSeries, AppointmentSeries.id == Appointment.series_id)
)
JOINED_COLUMNS = (
    Client.full_name.label("client_name"),
    Service.name.label("service_name"),
    Member.display_name.label("member_name"),
    AppointmentSeries.interval_weeks.label("series_interval_weeks"),
    or_(Client.medical_alerts != "", Client.reported_alerts != "").label("has_medical_alerts"),
    and_(
        Member.status == MemberStatus.DEACTIVATED,
        Appointment.status == AppointmentStatus.BOOKED,
        Appointment.starts_at > bindparam("current_time"),
    ).label("needs_reassignment"),
)


def select_appointment_rows(current_member: Member, current_time: datetime) -> Select[*tuple[Any, ...]]:
    """Select columns instead of entities, because a week for all staff has hundreds of rows."""
    manage_token = Appointment.manage_token if current_member.has_full_access else null().label("manage_token")
    return (
        select_visible_appointments(current_member)
        .with_only_columns(*STORED_COLUMNS, *JOINED_COLUMNS, manage_token, Appointment.status_changed_at)
        .select_from(JOINED_TABLES)
        .params(current_time=current_time)
    )


def list_member_actions(
    current_member: Member,
    status: AppointmentStatus,
    balance_cents: int,
    status_changed_at: datetime | None,
    current_time: datetime,
) -> tuple[AppointmentAction, ...]:
    can_undo = is_within_undo_window(status_changed_at, current_time) and current_member.has_full_access
    return list_allowed_actions(status, has_balance=balance_cents > 0, can_undo=can_undo)


def build_appointment_items(
    rows: Sequence[Row[*tuple[Any, ...]]], current_member: Member, current_time: datetime
) -> list[dict[str, Any]]:
    """Return rows as AppointmentResponse serializes them."""
    items = build_json_items(AppointmentResponse, rows)
    for item, row in zip(items, rows, strict=True):
        item["allowedActions"] = list_member_actions(
            current_member, item["status"], item["balanceCents"], row.status_changed_at, current_time
        )
    return items


def build_appointment_response(
    values: dict[str, Any], current_member: Member, current_time: datetime
) -> AppointmentResponse:
    """values is a row of select_appointment_rows."""
    values["allowed_actions"] = list_member_actions(
        current_member, values["status"], values["balance_cents"], values["status_changed_at"], current_time
    )
    return AppointmentResponse.model_validate(values)


async def load_appointment_response(
    db_session: AsyncSession, current_member: Member, appointment_id: UUID, current_time: datetime
) -> AppointmentResponse:
    """Return the response for an appointment that the caller has resolved as visible to current_member."""
    query = select_appointment_rows(current_member, current_time).where(Appointment.id == appointment_id)
    return build_appointment_response((await db_session.execute(query)).one()._asdict(), current_member, current_time)
