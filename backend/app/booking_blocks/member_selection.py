"""Chooses the member for an online booking, among those who have not blocked the customer."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.online_slots import SlotSearch, select_free_member_id
from app.booking.schemas import BookingRequest
from app.booking_blocks.errors import ContactRequiredError
from app.booking_blocks.matching import build_identity, load_block_list
from app.core.errors import SlotUnavailableError


async def select_permitted_member_id(db_session: AsyncSession, search: SlotSearch, booking: BookingRequest) -> UUID:
    """Like select_free_member_id, at the cost of one more query. booking.phone is in E.164."""
    block_list = await load_block_list(db_session, search.business)
    permitted_ids = block_list.require_permitted_ids(search.member_ids, build_identity(booking.email, booking.phone))
    try:
        return await select_free_member_id(db_session, replace(search, member_ids=permitted_ids), booking.starts_at)
    except SlotUnavailableError as error:
        # The time picker does not know the customer, so it would offer the same slot again.
        if len(permitted_ids) < len(search.member_ids):
            raise ContactRequiredError(search.business) from error
        raise
