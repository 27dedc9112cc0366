from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord


class PaymentKind(StrEnum):
    DEPOSIT = auto()
    FULL = auto()
    BALANCE = auto()
    REFUND = auto()


class PaymentMethod(StrEnum):
    ONLINE_CARD = auto()
    IN_PERSON_CARD = auto()
    READER = auto()
    CASH = auto()
    EXTERNAL = auto()


class PaymentStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class Payment(BusinessRecord):
    """A charge or a refund. amount_cents is positive for both, and includes tip_cents."""

    __tablename__ = "payments"
    __table_args__ = (Index(None, "business_id", "created_at"),)

    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id"), index=True)
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"), index=True)
    original_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_cents: Mapped[int]
    tip_cents: Mapped[int] = mapped_column(default=0)
    kind: Mapped[PaymentKind]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    provider_ref: Mapped[str | None]
