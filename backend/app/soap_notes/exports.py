"""Exports a client's signed notes as a PDF."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from reportlab.platypus import CondPageBreak, Flowable, Table
from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.businesses.models import Business
from app.clients.models import Client
from app.clients.visibility import get_visible_client
from app.core.errors import ValidationFailedError
from app.core.formatting import format_clock_time, format_full_date, format_phone
from app.core.time_zones import MINUTES_PER_DAY, get_local_date, resolve_local_time
from app.documents.pdf import CONTENT_WIDTH, build_paragraph, build_rule, join_details, render_pdf
from app.documents.styles import CAPTION_STYLE, HEADING_STYLE, LABEL_STYLE
from app.members.models import Member
from app.soap_notes.models import SECTION_NAMES, SoapNoteStatus
from app.soap_notes.queries import select_note_rows
from app.soap_notes.schemas import Addendum, SoapNoteExportFilter

LABEL_WIDTH = 80
# A note starts on the next page when less than this many points remain.
MIN_NOTE_HEIGHT = 170
TABLE_STYLE = [("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)]

NoteRow = Row[*tuple[Any, ...]]


def format_timestamp(instant: datetime, time_zone: ZoneInfo) -> str:
    local_time = instant.astimezone(time_zone)
    return f"{format_full_date(local_time)}, {format_clock_time(local_time)} {local_time:%Z}"


def list_note_fields(note: NoteRow, time_zone: ZoneInfo) -> Iterator[tuple[str, str]]:
    """Yield (label, text) in print order."""
    for section_name in SECTION_NAMES:
        yield section_name.capitalize(), getattr(note, section_name).strip()
    yield "Areas", ", ".join(note.body_areas).replace("_", " ").capitalize()
    yield "Pressure", (note.pressure or "").capitalize()
    yield "Signed", join_details(note.member_name, note.license_number, format_timestamp(note.signed_at, time_zone))
    for addendum in map(Addendum.model_validate, note.addenda):
        attribution = join_details(addendum.member_name, format_timestamp(addendum.at, time_zone))
        yield "Addendum", f"{addendum.text}\n{attribution}"


def build_note_flowables(note: NoteRow, time_zone: ZoneInfo) -> Iterator[Flowable]:
    local_start = note.starts_at.astimezone(time_zone)
    session_details = join_details(format_clock_time(local_start), note.service_name, f"{note.duration_min} min")
    cells = [
        [build_paragraph(label, LABEL_STYLE), build_paragraph(text)]
        for label, text in list_note_fields(note, time_zone)
        if text
    ]
    yield CondPageBreak(MIN_NOTE_HEIGHT)
    yield build_rule()
    yield build_paragraph(format_full_date(local_start), HEADING_STYLE)
    yield build_paragraph(session_details, CAPTION_STYLE)
    yield Table(cells, [LABEL_WIDTH, CONTENT_WIDTH - LABEL_WIDTH], style=TABLE_STYLE, splitInRow=1, spaceBefore=6)


def build_record_flowables(business: Business, client: Client, notes: Sequence[NoteRow]) -> Iterator[Flowable]:
    first_date = format_full_date(get_local_date(notes[0].starts_at, business.zone_info))
    last_date = format_full_date(get_local_date(notes[-1].starts_at, business.zone_info))
    summary = f"{len(notes)} signed notes, {first_date} to {last_date}" if len(notes) > 1 else "1 signed note"
    phone = client.phone and format_phone(client.phone, business.country_code)
    yield build_paragraph(join_details(phone, client.email, summary), CAPTION_STYLE)
    for note in notes:
        yield from build_note_flowables(note, business.zone_info)


async def build_note_pdf(
    db_session: AsyncSession, current_member: Member, export_filter: SoapNoteExportFilter
) -> bytes:
    business = current_member.business
    client = await get_visible_client(db_session, current_member, export_filter.client_id)
    query = (
        select_note_rows(current_member, client_id=client.id, status=SoapNoteStatus.SIGNED)
        .add_columns(Appointment.duration_min, Member.license_number)
        .order_by(Appointment.starts_at)
    )
    if start_date := export_filter.start_date:
        query = query.where(Appointment.starts_at >= resolve_local_time(start_date, 0, business.zone_info))
    if end_date := export_filter.end_date:
        query = query.where(Appointment.starts_at < resolve_local_time(end_date, MINUTES_PER_DAY, business.zone_info))
    notes = (await db_session.execute(query)).all()
    if not notes:
        raise ValidationFailedError({"startDate": "There are no signed notes in these dates."})
    return await render_pdf(
        business,
        f"SOAP notes for {client.full_name}",
        build_record_flowables(business, client, notes),
        footer_text=join_details("Confidential health record", client.full_name),
    )
