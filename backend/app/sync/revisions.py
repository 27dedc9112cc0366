"""Lets a device download only the parts of its offline copy that have changed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.clients.models import Client
from app.clients.visibility import select_linked_client_ids, select_visible_clients
from app.core.database import execute_with_custom_plan
from app.intake_forms.models import IntakeForm
from app.members.models import Member
from app.soap_notes.models import SoapNote
from app.soap_notes.visibility import select_visible_notes
from app.sync.schemas import RevisionsResponse

PARTITIONS = "0123456789abcdef"
CLIENT_PARTITION = func.left(cast(Client.id, Text), literal_column("1"), type_=Text)
# Yesterday's notes are often written today.
LOOKBACK = timedelta(days=2)
# A device refreshes daily, so seven whole days ahead need eight.
LOOKAHEAD = timedelta(days=8)
# A payment changes an appointment's amounts, but not its version.
APPOINTMENTS_REVISION = func.concat_ws(
    "/",
    func.count(),
    *map(func.sum, (Appointment.version, Appointment.paid_cents, Appointment.balance_cents)),
    type_=Text,
)
NOTES_REVISION = func.concat_ws("/", func.sum(SoapNote.version), func.max(SoapNote.updated_at), type_=Text)
# Forms are append-only, except for shows_alerts.
FORMS_REVISION = cast(func.array_agg(aggregate_order_by(IntakeForm.shows_alerts, IntakeForm.created_at)), Text)


def build_partition_condition(partition: str) -> ColumnElement[bool]:
    """Select the clients whose id starts with the hexadecimal digit partition."""
    return Client.id.between(UUID(partition.ljust(32, "0")), UUID(partition.ljust(32, "f")))


async def load_link_checksums(db_session: AsyncSession, member: Member) -> dict[str, int]:
    """Return, by partition, a value that changes when member gains or loses access to a client."""
    client_id = select_linked_client_ids(member).subquery().c.client_id
    # The high half of the first byte is the first digit, without a conversion of each id to text.
    partition_index = func.get_byte(func.uuid_send(client_id), 0).bitwise_rshift(4).label("partition_index")
    query = select(partition_index, func.sum(func.uuid_hash(client_id))).group_by(partition_index)
    return {PARTITIONS[index]: checksum for index, checksum in await db_session.execute(query)}


async def load_partition_revisions(db_session: AsyncSession, current_member: Member) -> dict[str, str]:
    partition = func.unnest(literal(list(PARTITIONS), ARRAY(Text))).column_valued("partition")
    partition_clients = select_visible_clients(current_member).where(partition == CLIENT_PARTITION)
    latest_revision = partition_clients.with_only_columns(Client.revision).order_by(Client.revision.desc()).limit(1)
    rows = await db_session.execute(select(partition, latest_revision.scalar_subquery()))
    checksums = {} if current_member.has_full_access else await load_link_checksums(db_session, current_member)
    return {digit: f"{revision or 0}/{checksums.get(digit, 0)}" for digit, revision in rows}


async def load_revisions(db_session: AsyncSession, current_member: Member, current_time: datetime) -> RevisionsResponse:
    appointments, notes = select_visible_appointments(current_member), select_visible_notes(current_member)
    upcoming_appointments = appointments.where(
        Appointment.starts_at.between(current_time - LOOKBACK, current_time + LOOKAHEAD),
        Appointment.status != AppointmentStatus.CANCELLED,
    )
    client_id = upcoming_appointments.with_only_columns(Appointment.client_id).distinct().subquery().c.client_id
    history_revision = appointments.with_only_columns(APPOINTMENTS_REVISION).where(Appointment.client_id == client_id)
    note_revision = notes.with_only_columns(NOTES_REVISION).where(SoapNote.client_id == client_id)
    form_revision = select(FORMS_REVISION).where(IntakeForm.client_id == client_id)
    query = select(
        cast(client_id, Text),
        history_revision.scalar_subquery() + "/" + note_revision.scalar_subquery(),
        form_revision.scalar_subquery(),
    )

    rows = (await execute_with_custom_plan(db_session, query)).all()
    return RevisionsResponse(
        client_partitions=await load_partition_revisions(db_session, current_member),
        upcoming_clients={row[0]: row[1] for row in rows},
        intake_forms={row[0]: row[2] for row in rows if row[2]},
    )
