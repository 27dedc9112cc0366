"""Saves and lifts blocks. The caller holds the business lock."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking_blocks.models import BookingBlock
from app.booking_blocks.schemas import BookingBlockUpsert
from app.booking_blocks.visibility import can_manage_block, select_visible_blocks
from app.clients.visibility import get_visible_client
from app.core.database import assign_columns
from app.core.errors import AccessDeniedError, ValidationFailedError
from app.core.visibility import find_visible_record, get_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member


def check_can_manage(current_member: Member, block_member_id: UUID | None) -> None:
    if not can_manage_block(current_member, block_member_id):
        raise AccessDeniedError(f"role={current_member.role} cannot manage a block with memberId={block_member_id}")


async def check_is_unique(
    db_session: AsyncSession, current_member: Member, block_id: UUID, upsert: BookingBlockUpsert
) -> None:
    query = select_visible_blocks(current_member).filter_by(client_id=upsert.client_id, member_id=upsert.member_id)
    if await db_session.scalar(query.where(BookingBlock.id != block_id)):
        raise ValidationFailedError({"memberId": "This client already has that block."})


async def save_block(
    db_session: AsyncSession, current_member: Member, block_id: UUID, upsert: BookingBlockUpsert
) -> None:
    block = await find_visible_record(db_session, select_visible_blocks, current_member, block_id)
    client = await get_visible_client(db_session, current_member, upsert.client_id)
    if upsert.member_id:
        await get_visible_member(db_session, current_member, upsert.member_id)
    if block:
        check_can_manage(current_member, block.member_id)
    check_can_manage(current_member, upsert.member_id)
    await check_is_unique(db_session, current_member, block_id, upsert)

    block = block or BookingBlock(id=block_id, business_id=client.business_id, author_member_id=current_member.id)
    if block.client_id != client.id:
        assign_columns(block, {"email": client.email, "phone": client.phone})
    assign_columns(block, upsert.model_dump())
    db_session.add(block)
    await db_session.flush()


async def lift_block(db_session: AsyncSession, current_member: Member, block_id: UUID) -> None:
    block = await get_visible_record(db_session, select_visible_blocks, current_member, block_id)
    check_can_manage(current_member, block.member_id)
    await db_session.delete(block)
