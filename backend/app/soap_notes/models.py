from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord

SECTION_NAMES = ("subjective", "objective", "assessment", "plan")


class Pressure(StrEnum):
    LIGHT = auto()
    MEDIUM = auto()
    FIRM = auto()
    DEEP = auto()


class SoapNoteStatus(StrEnum):
    DRAFT = auto()
    SIGNED = auto()


class SoapNote(BusinessRecord):
    """One author's note on one appointment. member_id is the author."""

    __tablename__ = "soap_notes"
    __table_args__ = (
        UniqueConstraint("appointment_id", "member_id"),
        Index(None, "business_id", "status"),
        Index(None, "business_id", "created_at", postgresql_include=["appointment_id"]),
    )

    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"))
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    subjective: Mapped[str]
    objective: Mapped[str]
    assessment: Mapped[str]
    plan: Mapped[str]
    body_areas: Mapped[list[str]]
    pressure: Mapped[Pressure | None]
    status: Mapped[SoapNoteStatus] = mapped_column(default=SoapNoteStatus.DRAFT)
    signed_at: Mapped[datetime | None]
    addenda: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
