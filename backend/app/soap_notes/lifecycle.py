"""Saves drafts, signs them and appends addenda. The caller holds the business lock."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.visibility import get_visible_appointment
from app.core.database import assign_columns
from app.core.errors import AccessDeniedError, ApiError, InvalidTransitionError, ValidationFailedError, check_version
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.soap_notes.merging import merge_content
from app.soap_notes.models import SECTION_NAMES, SoapNote, SoapNoteStatus
from app.soap_notes.queries import select_notes
from app.soap_notes.schemas import Addendum, AddendumRequest, SoapNoteContent, SoapNoteUpsert
from app.soap_notes.visibility import select_visible_notes

CONTENT_FIELDS = set(SoapNoteContent.model_fields)


class NoteSignedError(ApiError):
    status_code = 409
    code = "note_signed"


def check_note_is_editable(note: SoapNote, current_member: Member) -> None:
    if note.member_id != current_member.id:
        raise AccessDeniedError(f"member id={current_member.id} is not the author of note id={note.id}")
    if note.status == SoapNoteStatus.SIGNED:
        raise NoteSignedError(f"note id={note.id} has status=signed")


def check_client_is_unchanged(upsert: SoapNoteUpsert, client_id: UUID) -> None:
    """Keep text that was written offline out of the record of a client who has since taken over the appointment."""
    if upsert.client_id not in (None, client_id):
        raise ValidationFailedError(
            {"clientId": "This appointment is now for another client. Copy the text to keep it."}
        )


def update_note(note: SoapNote, column_values: dict[str, Any], current_time: datetime) -> None:
    assign_columns(note, column_values | {"version": note.version + 1, "updated_at": current_time})


async def create_draft(
    db_session: AsyncSession, current_member: Member, note_id: UUID, upsert: SoapNoteUpsert, current_time: datetime
) -> SoapNote:
    appointment = await get_visible_appointment(db_session, current_member, upsert.appointment_id)
    check_client_is_unchanged(upsert, appointment.client_id)
    if upsert.base_content is None:
        check_version(0, upsert.version)
    note = SoapNote(
        id=note_id,
        business_id=appointment.business_id,
        appointment_id=appointment.id,
        client_id=appointment.client_id,
        member_id=current_member.id,
        updated_at=current_time,
        **upsert.model_dump(include=CONTENT_FIELDS),
    )
    db_session.add(note)
    return note


def edit_draft(note: SoapNote, current_member: Member, upsert: SoapNoteUpsert, current_time: datetime) -> None:
    check_note_is_editable(note, current_member)
    check_client_is_unchanged(upsert, note.client_id)
    column_values = upsert.model_dump(include=CONTENT_FIELDS, exclude_unset=True)
    if upsert.base_content is None:
        check_version(note.version, upsert.version)
    else:
        column_values = merge_content(upsert.base_content, note, column_values)
    update_note(note, column_values, current_time)


async def save_draft(
    db_session: AsyncSession, current_member: Member, note_id: UUID, upsert: SoapNoteUpsert, current_time: datetime
) -> SoapNote:
    """Create or edit the draft. An unused note_id resolves to the author's existing note on the appointment."""
    note = await find_visible_record(db_session, select_visible_notes, current_member, note_id)
    note = note or await db_session.scalar(
        select_notes(current_member, appointment_id=upsert.appointment_id, member_id=current_member.id)
    )
    if note is None:
        return await create_draft(db_session, current_member, note_id, upsert, current_time)
    if upsert.appointment_id != note.appointment_id:
        await get_visible_appointment(db_session, current_member, upsert.appointment_id)
        raise ValidationFailedError({"appointmentId": "A note can’t move to another appointment."})
    edit_draft(note, current_member, upsert, current_time)
    return note


def sign_note(note: SoapNote, current_member: Member, version: int, current_time: datetime) -> None:
    """Lock note. version ensures that the author signs the text that they saw."""
    check_note_is_editable(note, current_member)
    check_version(note.version, version)
    if not any(getattr(note, section_name).strip() for section_name in SECTION_NAMES):
        raise ValidationFailedError({"subjective": "Write in at least one section before signing."})
    update_note(note, {"status": SoapNoteStatus.SIGNED, "signed_at": current_time}, current_time)


def append_addendum(note: SoapNote, current_member: Member, request: AddendumRequest, current_time: datetime) -> None:
    if note.status != SoapNoteStatus.SIGNED:
        raise InvalidTransitionError(f"an addendum requires status=signed, got status={note.status}")
    if any(addendum["id"] == str(request.id) for addendum in note.addenda):
        return
    addendum = Addendum(
        id=request.id,
        text=request.text,
        at=current_time,
        member_id=current_member.id,
        member_name=current_member.display_name,
    )
    update_note(note, {"addenda": [*note.addenda, addendum.model_dump(mode="json", by_alias=True)]}, current_time)
