"""Saves and deletes time off, for one member or as a closure for all. The caller holds the business lock."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import assign_columns
from app.core.errors import AccessDeniedError, NotFoundError
from app.core.visibility import find_visible_record, get_visible_record
from app.members.models import Member, MemberStatus
from app.members.visibility import get_visible_member, select_visible_members
from app.scheduling.models import TimeOff
from app.scheduling.time_off_schemas import TimeOffPeriod, TimeOffUpsert
from app.scheduling.visibility import select_visible_time_off


def check_time_off_is_editable(current_member: Member, time_off: TimeOff) -> None:
    if time_off.closure_id and not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot change closureId={time_off.closure_id}")


async def save_time_off(
    db_session: AsyncSession, current_member: Member, time_off_id: UUID, time_off_upsert: TimeOffUpsert
) -> TimeOff:
    """Create or update one member's time off. An updated row leaves its closure."""
    time_off = await find_visible_record(db_session, select_visible_time_off, current_member, time_off_id)
    await get_visible_member(db_session, current_member, time_off_upsert.member_id)
    time_off = time_off or TimeOff(id=time_off_id, business_id=current_member.business_id)
    check_time_off_is_editable(current_member, time_off)
    assign_columns(time_off, time_off_upsert.model_dump() | {"closure_id": None})
    db_session.add(time_off)
    return time_off


async def remove_time_off(db_session: AsyncSession, current_member: Member, time_off_id: UUID) -> None:
    time_off = await get_visible_record(db_session, select_visible_time_off, current_member, time_off_id)
    check_time_off_is_editable(current_member, time_off)
    await db_session.delete(time_off)


async def list_closure_rows(db_session: AsyncSession, current_member: Member, closure_id: UUID) -> list[TimeOff]:
    query = select_visible_time_off(current_member).where(TimeOff.closure_id == closure_id)
    return list(await db_session.scalars(query))


async def save_closure(
    db_session: AsyncSession, current_member: Member, closure_id: UUID, period: TimeOffPeriod
) -> None:
    """Give period as time off to every active or invited member."""
    is_foreign_id = exists().where(TimeOff.closure_id == closure_id, TimeOff.business_id != current_member.business_id)
    if await db_session.scalar(select(is_foreign_id)):
        raise NotFoundError(f"no closure has id={closure_id}")
    closure_rows = await list_closure_rows(db_session, current_member, closure_id)
    uncovered_members = await db_session.scalars(
        select_visible_members(current_member).where(
            Member.status != MemberStatus.DEACTIVATED, Member.id.not_in([row.member_id for row in closure_rows])
        )
    )
    closure_rows += [
        TimeOff(business_id=member.business_id, member_id=member.id, closure_id=closure_id)
        for member in uncovered_members
    ]
    for time_off in closure_rows:
        assign_columns(time_off, period.model_dump())
    db_session.add_all(closure_rows)


async def remove_closure(db_session: AsyncSession, current_member: Member, closure_id: UUID) -> None:
    closure_rows = await list_closure_rows(db_session, current_member, closure_id)
    if not closure_rows:
        raise NotFoundError(f"no closure has id={closure_id}")
    for time_off in closure_rows:
        await db_session.delete(time_off)
