from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord


class AvailabilityRule(BusinessRecord):
    """One weekly range of work hours, in minutes of local clock time. Weekday 0 is Sunday."""

    __tablename__ = "availability_rules"
    __table_args__ = (
        Index(None, "business_id"),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
        CheckConstraint("0 <= start_min AND start_min < end_min AND end_min <= 1440", name="range"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    weekday: Mapped[int]
    start_min: Mapped[int]
    end_min: Mapped[int]


class TimeOff(BusinessRecord):
    __tablename__ = "time_off"
    __table_args__ = (
        Index(None, "business_id", "ends_at"),
        Index(None, "member_id", "ends_at"),
        CheckConstraint("starts_at < ends_at", name="range"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    reason: Mapped[str]
    # Shared by the rows, one for each member, that close the whole practice.
    closure_id: Mapped[UUID | None] = mapped_column(index=True)


class SlotHold(BusinessRecord):
    """Reserves a slot while a customer's payment is pending. It blocks the slot until expires_at."""

    __tablename__ = "slot_holds"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    blocked_until: Mapped[datetime]
    expires_at: Mapped[datetime]
