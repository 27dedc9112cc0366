from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord
from app.core.tokens import generate_token
from app.series.models import AppointmentSeries
from app.services.models import MAX_BUFFER_MIN, MAX_DURATION_MIN, MIN_DURATION_MIN


class AppointmentStatus(StrEnum):
    BOOKED = auto()
    CHECKED_IN = auto()
    COMPLETED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


class AppointmentSource(StrEnum):
    ONLINE = auto()
    FACEBOOK = auto()
    WEBSITE = auto()
    PHONE = auto()
    WALK_IN = auto()
    OTHER = auto()


class PaymentState(StrEnum):
    UNPAID = auto()
    DEPOSIT_PAID = auto()
    PAID = auto()
    REFUNDED = auto()


class Appointment(BusinessRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "business_id", "starts_at", "id"),
        Index(None, "member_id", "starts_at"),
        Index(None, "client_id", "starts_at"),
        # Answers which clients a partial member may see, without reading the table.
        Index(None, "member_id", "client_id", postgresql_where=text("status <> 'cancelled'")),
        CheckConstraint(f"duration_min BETWEEN {MIN_DURATION_MIN} AND {MAX_DURATION_MIN}", name="duration"),
        CheckConstraint(f"buffer_min BETWEEN 0 AND {MAX_BUFFER_MIN}", name="buffer"),
        CheckConstraint("ends_at - starts_at = make_interval(mins => duration_min)", name="ends_at"),
        CheckConstraint("blocked_until - ends_at = make_interval(mins => buffer_min)", name="blocked_until"),
        # The second guard against double-booking, behind the business lock.
        ExcludeConstraint(
            ("member_id", "="),
            (func.tstzrange(column("starts_at"), column("blocked_until")), "&&"),
            where=text("status <> 'cancelled' AND NOT is_conflict_overridden"),
            name="ex_appointments_overlap",
        ),
    )

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"))
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    blocked_until: Mapped[datetime]
    duration_min: Mapped[int]
    buffer_min: Mapped[int]
    is_conflict_overridden: Mapped[bool] = mapped_column(default=False)
    source: Mapped[AppointmentSource]
    note: Mapped[str] = mapped_column(default="")

    series_id: Mapped[UUID | None] = mapped_column(ForeignKey(AppointmentSeries.id), index=True)
    # The number of intervals between the start of the series and this visit's regular date.
    series_index: Mapped[int] = mapped_column(server_default="0", default=0)

    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    previous_status: Mapped[AppointmentStatus | None]
    status_changed_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]

    price_cents: Mapped[int]
    discount_cents: Mapped[int] = mapped_column(default=0)
    tax_rate_ppm: Mapped[int]
    # app.payments.balances derives these four columns from the three above and the succeeded payments.
    tax_cents: Mapped[int]
    paid_cents: Mapped[int]
    balance_cents: Mapped[int]
    payment_state: Mapped[PaymentState]

    # The customer's idempotency key. A replay returns manage_token, so this value is as secret as the token.
    booking_id: Mapped[UUID | None] = mapped_column(unique=True)
    # Set when an online booking joins an existing client, whose record the customer must not change.
    booking_phone: Mapped[str | None]
    booking_sms_opt_in: Mapped[bool | None]
    manage_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    calendar_sequence: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]

    @property
    def manage_path(self) -> str:
        return f"/manage/{self.manage_token}"
