from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord


class HeldBooking(BusinessRecord):
    """A customer's booking, and the terms that they accepted, while its payment is pending.

    id is the booking's id, so a booking has at most one pending payment. Its SlotHold has the id payment_id.
    """

    __tablename__ = "held_bookings"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id", ondelete="CASCADE"), unique=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    request: Mapped[dict[str, Any]]
    duration_min: Mapped[int]
    buffer_min: Mapped[int]
    price_cents: Mapped[int]
    tax_rate_ppm: Mapped[int]
