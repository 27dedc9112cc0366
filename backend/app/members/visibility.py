from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.visibility import get_visible_record
from app.members.models import Member


def select_visible_members(current_member: Member) -> Select[Member]:
    """A partial member sees only their own record."""
    query = select(Member).where(Member.business_id == current_member.business_id)
    return query if current_member.has_full_access else query.where(Member.id == current_member.id)


async def get_visible_member(db_session: AsyncSession, current_member: Member, member_id: UUID) -> Member:
    return await get_visible_record(db_session, select_visible_members, current_member, member_id)
