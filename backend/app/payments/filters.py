"""The query parameters of the payment list."""

from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import or_

from app.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, SelectT
from app.core.schemas import ApiSchema, LocalDate
from app.core.time_zones import MINUTES_PER_DAY, resolve_local_time
from app.payments.models import Payment, PaymentKind, PaymentStatus


class PaymentFilter(ApiSchema):
    appointment_id: UUID | None = None
    client_id: UUID | None = None
    start_date: LocalDate | None = Field(default=None, description="Local and inclusive.")
    end_date: LocalDate | None = Field(default=None, description="Local and inclusive.")
    include_declined: bool = Field(default=True, description="False omits failed charges, but not failed refunds.")
    cursor: str | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


def apply_payment_filter(query: SelectT, payment_filter: PaymentFilter, time_zone: ZoneInfo) -> SelectT:
    if payment_filter.appointment_id:
        query = query.where(Payment.appointment_id == payment_filter.appointment_id)
    if payment_filter.client_id:
        query = query.where(Payment.client_id == payment_filter.client_id)
    if payment_filter.start_date:
        query = query.where(Payment.created_at >= resolve_local_time(payment_filter.start_date, 0, time_zone))
    if payment_filter.end_date:
        query = query.where(
            Payment.created_at < resolve_local_time(payment_filter.end_date, MINUTES_PER_DAY, time_zone)
        )
    if not payment_filter.include_declined:
        query = query.where(or_(Payment.status != PaymentStatus.FAILED, Payment.kind == PaymentKind.REFUND))
    return query
