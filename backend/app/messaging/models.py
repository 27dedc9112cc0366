from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Record


class MessageChannel(StrEnum):
    EMAIL = auto()
    SMS = auto()
    PUSH = auto()


class MessageKind(StrEnum):
    CONFIRMED = auto()
    CANCELLED = auto()
    RESCHEDULED = auto()
    REMINDER = auto()
    RECEIPT = auto()
    INTAKE_REQUEST = auto()
    WAITLIST = auto()
    SUPPORT = auto()
    # Codes and invites. The API never lists them, and their content is erased once they are sent or failed.
    ACCOUNT = auto()


class MessageStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class MessageLog(Record):
    """One message to one recipient. It is written in the transaction that causes it, and sent by the worker."""

    __tablename__ = "message_logs"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("status = 'queued'")),)

    business_id: Mapped[UUID | None] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), index=True)
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id"), index=True)
    channel: Mapped[MessageChannel]
    kind: Mapped[MessageKind]
    recipient: Mapped[str]
    content: Mapped[dict[str, Any]]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    provider_ref: Mapped[str | None]
