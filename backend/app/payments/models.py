from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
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

    @property
    def uses_gateway(self) -> bool:
        return self not in (PaymentMethod.CASH, PaymentMethod.EXTERNAL)


class PaymentStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class Payment(BusinessRecord):
    """A charge or a refund. amount_cents is positive for both, and includes tip_cents and tax_cents."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "business_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("amount_cents > 0 AND tip_cents BETWEEN 0 AND amount_cents", name="amount"),
        CheckConstraint("(kind = 'refund') = (original_payment_id IS NOT NULL)", name="refund"),
    )

    # Both are null for an online booking's charge until it has produced an appointment.
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id"), index=True)
    client_id: Mapped[UUID | None] = mapped_column(ForeignKey("clients.id"), index=True)
    original_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_cents: Mapped[int]
    tip_cents: Mapped[int] = mapped_column(default=0)
    tax_cents: Mapped[int] = mapped_column(default=0)
    kind: Mapped[PaymentKind]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    provider_ref: Mapped[str | None]
    card_last_digits: Mapped[str | None]
    refund_reason: Mapped[str | None]
    # Set on a charge that is still pending when its appointment's prepayment is refunded.
    is_refunded_on_success: Mapped[bool] = mapped_column(server_default="false", default=False)


class Receipt(BusinessRecord):
    """The number of an appointment's receipt, assigned in sequence when its first payment succeeds."""

    __tablename__ = "receipts"
    __table_args__ = (UniqueConstraint("business_id", "number"),)

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), unique=True)
    number: Mapped[int]
