"""Selects notes, and sessions that lack one, together with the names that screens show."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.members.models import Member
from app.services.models import Service
from app.soap_notes.models import SoapNote, SoapNoteStatus
from app.soap_notes.schemas import SoapNoteCounts, SoapNoteResponse
from app.soap_notes.visibility import select_visible_notes

UNWRITTEN_NOTE_WINDOW = timedelta(days=90)
# PostgreSQL plans the equivalent NOT EXISTS as a scan of all notes.
HAS_NO_NOTE = select(func.count()).where(SoapNote.appointment_id == Appointment.id).scalar_subquery() == 0
SUMMARY_COLUMNS = (
    Appointment.starts_at,
    Client.full_name.label("client_name"),
    Service.name.label("service_name"),
    Member.display_name.label("member_name"),
)


def select_notes(current_member: Member, **column_filters: object) -> Select[SoapNote]:
    """Select the visible notes whose columns equal column_filters. A filter that is None is ignored."""
    active_filters = {name: value for name, value in column_filters.items() if value is not None}
    return select_visible_notes(current_member).filter_by(**active_filters)


def select_note_rows(current_member: Member, **column_filters: object) -> Select[*tuple[Any, ...]]:
    return (
        select_notes(current_member, **column_filters)
        .join(Appointment, Appointment.id == SoapNote.appointment_id)
        .join(Client, Client.id == SoapNote.client_id)
        .join(Service, Service.id == Appointment.service_id)
        .join(Member, Member.id == SoapNote.member_id)
        # This redundant condition lets a list read the index on (business_id, starts_at, id) in order.
        .where(Appointment.business_id == current_member.business_id)
        .with_only_columns(*SoapNote.__table__.columns, *SUMMARY_COLUMNS)
    )


async def load_note_response(db_session: AsyncSession, current_member: Member, note: SoapNote) -> SoapNoteResponse:
    rows = await db_session.execute(select_note_rows(current_member, id=note.id))
    return SoapNoteResponse.model_validate(rows.one())


def select_unwritten_sessions(
    current_member: Member, member_id: UUID | None, current_time: datetime
) -> Select[Appointment]:
    window_start = current_time - UNWRITTEN_NOTE_WINDOW
    recently_written_ids = select(SoapNote.appointment_id).where(
        SoapNote.business_id == current_member.business_id, SoapNote.created_at > window_start
    )
    query = select_visible_appointments(current_member).where(
        Appointment.status == AppointmentStatus.COMPLETED,
        Appointment.starts_at > window_start,
        # This redundant condition spares most appointments the index lookup of the next one.
        Appointment.id.not_in(recently_written_ids),
        HAS_NO_NOTE,
    )
    return query.where(Appointment.member_id == member_id) if member_id else query


def select_unwritten_session_rows(
    current_member: Member, member_id: UUID | None, current_time: datetime
) -> Select[*tuple[Any, ...]]:
    id_columns = (Appointment.id, Appointment.id.label("appointment_id"), Appointment.client_id, Appointment.member_id)
    return (
        select_unwritten_sessions(current_member, member_id, current_time)
        .join_from(Appointment, Client)
        .join_from(Appointment, Service)
        .join(Member, Member.id == Appointment.member_id)
        .with_only_columns(*id_columns, *SUMMARY_COLUMNS)
    )


async def count_unfinished_notes(
    db_session: AsyncSession, current_member: Member, member_id: UUID | None, current_time: datetime
) -> SoapNoteCounts:
    unwritten_sessions = select_unwritten_sessions(current_member, member_id, current_time)
    drafts = select_notes(current_member, member_id=member_id, status=SoapNoteStatus.DRAFT)
    count_query = select(
        unwritten_sessions.with_only_columns(func.count()).label("unwritten_count"),
        drafts.with_only_columns(func.count()).label("draft_count"),
    )
    return SoapNoteCounts.model_validate((await db_session.execute(count_query)).one())
