from uuid import UUID

from sqlalchemy import Select, or_, select

from app.booking_blocks.models import BookingBlock
from app.clients.models import Client
from app.clients.visibility import select_visible_clients
from app.members.models import Member


def select_visible_blocks(current_member: Member) -> Select[BookingBlock]:
    """A partial member sees the blocks that apply to them, if they made the block or see its client."""
    query = select(BookingBlock).where(BookingBlock.business_id == current_member.business_id)
    if current_member.has_full_access:
        return query
    is_client_visible = (
        select_visible_clients(current_member)
        .where(Client.id == BookingBlock.client_id)
        .correlate(BookingBlock)
        .exists()
    )
    return query.where(
        or_(BookingBlock.member_id.is_(None), BookingBlock.member_id == current_member.id),
        or_(BookingBlock.author_member_id == current_member.id, is_client_visible),
    )


def can_manage_block(current_member: Member, block_member_id: UUID | None) -> bool:
    return current_member.has_full_access or block_member_id == current_member.id
