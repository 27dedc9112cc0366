from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord
from app.soap_notes.models import Pressure


class Pregnancy(StrEnum):
    NO = auto()
    YES = auto()
    POSSIBLY = auto()


class IntakeForm(BusinessRecord):
    """One signed submission, dated by created_at. Only shows_alerts is ever updated."""

    __tablename__ = "intake_forms"
    __table_args__ = (Index(None, "business_id"), Index(None, "client_id", "created_at"))

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    # The appointment whose manage token opened the form. It is null for an IntakeLink.
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id", ondelete="CASCADE"), index=True)
    conditions: Mapped[list[str]]
    health_notes: Mapped[str]
    medications: Mapped[str]
    allergies: Mapped[str]
    pregnancy: Mapped[Pregnancy]
    due_date: Mapped[date | None]
    focus_areas: Mapped[list[str]]
    avoided_areas: Mapped[list[str]]
    pressure: Mapped[Pressure | None]
    session_notes: Mapped[str]
    emergency_name: Mapped[str]
    emergency_phone: Mapped[str | None]
    consent_text: Mapped[str]
    signature: Mapped[str]
    shows_alerts: Mapped[bool] = mapped_column(default=True)


class IntakeLink(BusinessRecord):
    """A link from staff that lets its holder submit forms for one client, and read none."""

    __tablename__ = "intake_links"
    __table_args__ = (Index(None, "business_id", "expires_at"),)

    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
