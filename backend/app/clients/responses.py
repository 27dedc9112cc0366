"""Selects clients together with the statistics of their appointments."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.clients.schemas import ClientResponse
from app.clients.visibility import select_visible_clients
from app.members.models import Member
from app.payments.balances import OPEN_STATUSES


def aggregate_latest_value(column: InstrumentedAttribute[UUID]) -> ColumnElement[UUID]:
    values = func.array_agg(aggregate_order_by(column, Appointment.starts_at.desc()))
    latest_value: ColumnElement[UUID] = values.filter(Appointment.status != AppointmentStatus.CANCELLED)[1]
    return latest_value


IS_COMPLETED = Appointment.status == AppointmentStatus.COMPLETED
IS_UPCOMING = Appointment.status.in_(OPEN_STATUSES) & (Appointment.ends_at > bindparam("current_time"))
STATISTIC_COLUMNS = (
    func.count().filter(IS_COMPLETED).label("visit_count"),
    func.count().filter(Appointment.status == AppointmentStatus.NO_SHOW).label("no_show_count"),
    func.coalesce(func.sum(Appointment.paid_cents), 0).label("paid_cents"),
    func.coalesce(func.sum(func.greatest(Appointment.balance_cents, 0)).filter(IS_COMPLETED), 0).label("due_cents"),
    func.max(Appointment.starts_at).filter(IS_COMPLETED).label("last_visit_at"),
    func.min(Appointment.starts_at).filter(IS_UPCOMING).label("next_visit_at"),
    aggregate_latest_value(Appointment.service_id).label("last_service_id"),
    aggregate_latest_value(Appointment.member_id).label("last_member_id"),
)
CLIENT_COLUMNS = (
    *(column for column in Client.__table__.columns if column.name in ClientResponse.model_fields),
    Client.full_name.label("full_name"),
    Client.sort_name,
)


def select_client_rows(clients: Select[Client], current_member: Member) -> Select[*tuple[Any, ...]]:
    """Select the fields of ClientResponse for clients. Execute it with the parameter current_time."""
    statistics = (
        select_visible_appointments(current_member)
        .with_only_columns(*STATISTIC_COLUMNS)
        .where(Appointment.client_id == Client.id)
        .correlate(Client)
        .lateral()
    )
    return clients.with_only_columns(*CLIENT_COLUMNS, statistics).join_from(Client, statistics, true())


async def load_client_response(
    db_session: AsyncSession, current_member: Member, client_id: UUID, current_time: datetime
) -> ClientResponse:
    """Return the response for a client that the caller has resolved as visible to current_member."""
    query = select_client_rows(select_visible_clients(current_member).where(Client.id == client_id), current_member)
    return ClientResponse.model_validate((await db_session.execute(query, {"current_time": current_time})).one())
