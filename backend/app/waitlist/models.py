from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.booking.parts_of_day import PartOfDay
from app.core.database import BusinessRecord
from app.core.tokens import generate_token


class WaitlistEntry(BusinessRecord):
    """A request for a slot from start_date to end_date (local, inclusive). A null member or part of day means any."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        Index(None, "business_id", "created_at"),
        CheckConstraint("start_date <= end_date", name="range"),
    )

    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id", ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    first_name: Mapped[str]
    last_name: Mapped[str] = mapped_column(default="")
    email: Mapped[str]
    phone: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    part_of_day: Mapped[PartOfDay | None]
    expires_at: Mapped[datetime]
    last_notified_at: Mapped[datetime | None]
    leave_token: Mapped[str] = mapped_column(unique=True, default=generate_token)
