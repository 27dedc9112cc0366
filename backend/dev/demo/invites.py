"""A pending invite in the demo practice."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.members.models import MemberRole
from app.members.schemas import MemberUpsert
from app.members.upserts import save_member
from dev.demo.practice import DemoPractice


async def create_invite(db_session: AsyncSession, practice: DemoPractice) -> None:
    member_upsert = MemberUpsert(email="noor@example.com", display_name="Noor Haddad", role=MemberRole.PARTIAL)
    await save_member(db_session, practice.members[0], uuid4(), member_upsert, practice.current_time)
