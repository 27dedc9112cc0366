from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.visibility import get_visible_record
from app.members.models import Member
from app.services.models import Service


def select_visible_services(current_member: Member) -> Select[Service]:
    return select(Service).where(Service.business_id == current_member.business_id)


async def get_visible_service(db_session: AsyncSession, current_member: Member, service_id: UUID) -> Service:
    return await get_visible_record(db_session, select_visible_services, current_member, service_id)
