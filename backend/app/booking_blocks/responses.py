"""Selects blocks together with the names that screens show."""

from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.orm import aliased

from app.booking_blocks.models import BookingBlock
from app.booking_blocks.schemas import BookingBlockResponse
from app.booking_blocks.visibility import can_manage_block, select_visible_blocks
from app.clients.models import Client
from app.members.models import Member

AUTHOR = aliased(Member)


def select_block_rows(current_member: Member) -> Select[*tuple[Any, ...]]:
    return (
        select_visible_blocks(current_member)
        .join(Client, Client.id == BookingBlock.client_id)
        .join(AUTHOR, BookingBlock.author_member_id == AUTHOR.id)
        .outerjoin(Member, Member.id == BookingBlock.member_id)
        .with_only_columns(
            *BookingBlock.__table__.columns,
            Client.full_name.label("client_name"),
            Client.deleted_at.is_not(None).label("is_client_deleted"),
            Member.display_name.label("member_name"),
            AUTHOR.display_name.label("author_name"),
        )
    )


def build_block_response(current_member: Member, row: Row[*tuple[Any, ...]]) -> BookingBlockResponse:
    can_lift = can_manage_block(current_member, row.member_id)
    return BookingBlockResponse.model_validate(row._asdict() | {"can_lift": can_lift})
