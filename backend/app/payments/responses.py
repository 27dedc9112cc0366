"""Selects payments together with the names that screens and documents show."""

from typing import Any

from sqlalchemy import ColumnElement, Select, and_
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.clients.models import Client
from app.members.models import Member
from app.payments.models import Payment, Receipt
from app.payments.schemas import PaymentResponse
from app.payments.visibility import select_visible_payments
from app.services.models import Service

SORT_COLUMNS = (Payment.created_at, Payment.id)
JOINED_TABLES = (
    Payment.__table__.outerjoin(Appointment, Appointment.id == Payment.appointment_id)
    .outerjoin(Client, Client.id == Payment.client_id)
    .outerjoin(Service, and_(Service.id == Appointment.service_id, Service.business_id == Payment.business_id))
    .outerjoin(Member, and_(Member.id == Appointment.member_id, Member.business_id == Payment.business_id))
    .outerjoin(Receipt, Receipt.appointment_id == Payment.appointment_id)
)
ROW_COLUMNS = (
    *Payment.__table__.columns,
    Client.full_name.label("client_name"),
    Service.name.label("service_name"),
    Member.display_name.label("member_name"),
    Appointment.starts_at.label("appointment_starts_at"),
    Receipt.number.label("receipt_number"),
)


def select_payment_rows(current_member: Member) -> Select[*tuple[Any, ...]]:
    return select_visible_payments(current_member).with_only_columns(*ROW_COLUMNS).select_from(JOINED_TABLES)


async def load_payment_responses(
    db_session: AsyncSession, current_member: Member, *conditions: ColumnElement[bool]
) -> list[PaymentResponse]:
    """Return the visible payments that meet conditions, oldest first."""
    rows = await db_session.execute(select_payment_rows(current_member).where(*conditions).order_by(*SORT_COLUMNS))
    return [PaymentResponse.model_validate(row._asdict()) for row in rows]


async def load_payment_response(db_session: AsyncSession, current_member: Member, payment: Payment) -> PaymentResponse:
    [response] = await load_payment_responses(db_session, current_member, Payment.id == payment.id)
    return response
