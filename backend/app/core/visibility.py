"""Resolves an id through an entity's visibility query, the one definition of which rows a member may use."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import BusinessRecord
from app.core.errors import AccessDeniedError, NotFoundError
from app.members.models import Member

RecordT = TypeVar("RecordT", bound=BusinessRecord)


async def find_visible_record(
    db_session: AsyncSession,
    select_visible: Callable[[Member], Select[RecordT]],
    current_member: Member,
    record_id: UUID,
) -> RecordT | None:
    """Return the record, or None when record_id is unused and an upsert may create it.

    Raise AccessDeniedError for a colleague's record and NotFoundError for another business's.
    """
    query = select_visible(current_member)
    model: type[RecordT] = query.column_descriptions[0]["entity"]
    record = await db_session.scalar(query.where(model.id == record_id))
    if record is not None:
        return record
    owning_business_id = await db_session.scalar(select(model.business_id).where(model.id == record_id))
    if owning_business_id is None:
        return None
    if owning_business_id == current_member.business_id:
        raise AccessDeniedError(f"role={current_member.role} cannot access {model.__tablename__} id={record_id}")
    raise NotFoundError(f"no record has id={record_id}")


async def get_visible_record(
    db_session: AsyncSession,
    select_visible: Callable[[Member], Select[RecordT]],
    current_member: Member,
    record_id: UUID,
) -> RecordT:
    """Like find_visible_record, but an unused record_id raises NotFoundError."""
    record = await find_visible_record(db_session, select_visible, current_member, record_id)
    if record is None:
        raise NotFoundError(f"no record has id={record_id}")
    return record
