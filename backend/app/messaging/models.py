from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base, Record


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
    REFUND_ALERT = auto()
    INTAKE_REQUEST = auto()
    WAITLIST = auto()
    SUPPORT = auto()
    # Codes and invites. The API never lists them, and their content is erased once they are sent or failed.
    ACCOUNT = auto()


class MessageStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class ContentFormat(StrEnum):
    """The schema of MessageLog.content."""

    # An EmailContent, complete when it is queued.
    EMAIL = auto()
    # An AppointmentNotice, from which the worker composes the text.
    CLIENT_NOTICE = auto()
    MEMBER_NOTICE = auto()
    # A ReminderContent. The worker composes the text from the appointment's current values.
    REMINDER = auto()


class MessageLog(Record):
    """One message to one recipient. It is written in the transaction that causes it, and sent by the worker."""

    __tablename__ = "message_logs"
    __table_args__ = (
        Index(None, "channel", "due_at", postgresql_where=text("status = 'queued'")),
        Index(None, "business_id", "due_at", "id"),
    )

    business_id: Mapped[UUID | None] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"))
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), index=True)
    channel: Mapped[MessageChannel]
    kind: Mapped[MessageKind]
    # An email address or an E.164 number. It is empty for a reminder until the first attempt.
    recipient: Mapped[str]
    content_format: Mapped[ContentFormat] = mapped_column(default=ContentFormat.EMAIL)
    content: Mapped[dict[str, Any]]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    provider_ref: Mapped[str | None]


# The client that a notice or reminder is about. It is NULL for ContentFormat.EMAIL.
CONTENT_CLIENT_ID = MessageLog.content["client_id"].as_string().cast(Uuid)


class ReminderSetting(Base):
    """A business without a row has the values of create_default_setting."""

    __tablename__ = "reminder_settings"

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id", ondelete="CASCADE"), primary_key=True)
    is_email_enabled: Mapped[bool]
    is_sms_enabled: Mapped[bool]
    email_offsets_min: Mapped[list[int]]
    sms_offsets_min: Mapped[list[int]]
    templates: Mapped[dict[str, Any]]
