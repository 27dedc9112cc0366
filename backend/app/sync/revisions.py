"""Lets a device download only the parts of its offline copy that have changed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.clients.visibility import select_visible_clients
from app.members.models import Member
from app.soap_notes.models import SoapNote
from app.soap_notes.visibility import select_visible_notes

PARTITIONS = "0123456789abcdef"
# Yesterday's notes are often written today.
LOOKBACK = timedelta(days=2)
# A device refreshes daily, so seven whole days ahead need eight.
LOOKAHEAD = timedelta(days=8)


def build_partition_condition(partition: str) -> ColumnElement[bool]:
    """Select the clients whose id starts with the hexadecimal digit partition."""
    return Client.id.between(UUID(partition.ljust(32, "0")), UUID(partition.ljust(32, "f")))


def aggregate_revision(
    version: InstrumentedAttribute[int], changed_at: InstrumentedAttribute[datetime | None]
) -> ColumnElement[str]:
    return func.concat_ws("/", func.count(), func.sum(version), func.max(changed_at), type_=Text)


async def load_partition_revisions(db_session: AsyncSession, current_member: Member) -> dict[str, str]:
    partition = func.left(cast(Client.id, Text), 1, type_=Text).label("partition")
    rows = await db_session.execute(
        select_visible_clients(current_member)
        .with_only_columns(partition, aggregate_revision(Client.version, Client.intake_submitted_at))
        .group_by(partition)
    )
    return dict.fromkeys(PARTITIONS, "") | {row[0]: row[1] for row in rows}


def select_upcoming_client_ids(current_member: Member, current_time: datetime) -> Select[UUID]:
    return (
        select_visible_appointments(current_member)
        .with_only_columns(Appointment.client_id)
        .where(
            Appointment.starts_at.between(current_time - LOOKBACK, current_time + LOOKAHEAD),
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .correlate(None)
    )


async def load_intake_form_revisions(
    db_session: AsyncSession, current_member: Member, current_time: datetime
) -> dict[UUID, str]:
    rows = await db_session.execute(
        select_visible_clients(current_member)
        .with_only_columns(Client.id, Client.version, Client.intake_submitted_at)
        .where(
            Client.id.in_(select_upcoming_client_ids(current_member, current_time)),
            Client.intake_submitted_at.is_not(None),
        )
    )
    return {client_id: f"{version}/{submitted_at}" for client_id, version, submitted_at in rows}


async def load_upcoming_client_revisions(
    db_session: AsyncSession, current_member: Member, current_time: datetime
) -> dict[UUID, str]:
    appointments = select_visible_appointments(current_member)
    client_ids = select_upcoming_client_ids(current_member, current_time)
    history_rows = await db_session.execute(
        appointments.with_only_columns(
            Appointment.client_id, aggregate_revision(Appointment.version, Appointment.updated_at)
        )
        .where(Appointment.client_id.in_(client_ids))
        .group_by(Appointment.client_id)
    )
    note_rows = await db_session.execute(
        select_visible_notes(current_member)
        .with_only_columns(SoapNote.client_id, aggregate_revision(SoapNote.version, SoapNote.updated_at))
        .where(SoapNote.client_id.in_(client_ids))
        .group_by(SoapNote.client_id)
    )
    note_revisions = {row[0]: row[1] for row in note_rows}
    return {client_id: f"{revision}/{note_revisions.get(client_id, '')}" for client_id, revision in history_rows}
