from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.visibility import get_visible_record
from app.members.models import Member
from app.soap_notes.models import SoapNote


def select_visible_notes(current_member: Member) -> Select[SoapNote]:
    """A partial member sees only the notes that they wrote."""
    query = select(SoapNote).where(SoapNote.business_id == current_member.business_id)
    return query if current_member.has_full_access else query.where(SoapNote.member_id == current_member.id)


async def get_visible_note(db_session: AsyncSession, current_member: Member, note_id: UUID) -> SoapNote:
    return await get_visible_record(db_session, select_visible_notes, current_member, note_id)
