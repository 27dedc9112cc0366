"""Exports clients under column headers that the app's import recognizes."""

from sqlalchemy import case
from sqlalchemy.ext.asyncio import AsyncSession

from app.clients.models import Client
from app.clients.search import SORT_COLUMNS
from app.clients.visibility import select_visible_clients
from app.documents.spreadsheets import build_csv
from app.members.models import Member

EXPORT_COLUMNS = (
    Client.first_name.label("First Name"),
    Client.last_name.label("Last Name"),
    Client.email.label("Email"),
    Client.phone.label("Phone"),
    Client.notes.label("Notes"),
    Client.medical_alerts.label("Medical Alerts"),
    case((Client.email_opt_in, "Yes"), else_="No").label("Email Reminders"),
    case((Client.sms_opt_in, "Yes"), else_="No").label("Text Reminders"),
)


async def build_client_csv(db_session: AsyncSession, current_member: Member) -> bytes:
    query = (
        select_visible_clients(current_member)
        .with_only_columns(*EXPORT_COLUMNS)
        .where(Client.deleted_at.is_(None))
        .order_by(*SORT_COLUMNS)
    )
    return await build_csv(db_session, [column.name for column in EXPORT_COLUMNS], query)
