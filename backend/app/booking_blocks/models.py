from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord


class BookingBlock(BusinessRecord):
    """Stops a client from booking member_id online. A null member_id means every member."""

    __tablename__ = "booking_blocks"
    __table_args__ = (Index(None, "business_id", "created_at"),)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    author_member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    # The client's email and phone when the block was made. They keep matching after the client's record is edited.
    email: Mapped[str | None]
    phone: Mapped[str | None]
    reason: Mapped[str]
