"""Decides which members a person may be booked with online."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.booking_blocks.errors import ContactRequiredError
from app.booking_blocks.models import BookingBlock
from app.businesses.models import Business
from app.clients.models import Client

# jordan+spa@example.com is delivered to jordan@example.com.
EMAIL_TAG_PATTERN = re.compile(r"\+[^@]*(?=@)")
BLOCKS_QUERY = (
    select(BookingBlock.member_id, Client.id, Client.email, Client.phone, BookingBlock.email, BookingBlock.phone)
    .join_from(BookingBlock, Client)
    .where(BookingBlock.business_id == bindparam("business_id"))
)

# What is known of one person: their client id, emails and E.164 phones.
Identity = frozenset[str]


def build_identity(*identifiers: UUID | str | None) -> Identity:
    return frozenset(EMAIL_TAG_PATTERN.sub("", str(identifier)) for identifier in identifiers if identifier)


@dataclass(frozen=True)
class BlockList:
    """Each entry has a blocked identity and a member id, which is None for every member."""

    business: Business
    entries: list[tuple[Identity, UUID | None]]

    def is_blocked(self, identity: Identity, member_id: UUID) -> bool:
        """Return whether a block that applies to member_id shares an identifier with identity."""
        return any(
            blocked_identity & identity and block_member_id in (None, member_id)
            for blocked_identity, block_member_id in self.entries
        )

    def list_permitted_ids(self, member_ids: Collection[UUID], identity: Identity) -> list[UUID]:
        return [member_id for member_id in member_ids if not self.is_blocked(identity, member_id)]

    def require_permitted_ids(self, member_ids: Collection[UUID], identity: Identity) -> list[UUID]:
        """Like list_permitted_ids, but raise ContactRequiredError when the blocks exclude all of member_ids."""
        permitted_ids = self.list_permitted_ids(member_ids, identity)
        if member_ids and not permitted_ids:
            raise ContactRequiredError(self.business)
        return permitted_ids


async def load_block_list(db_session: AsyncSession, business: Business) -> BlockList:
    rows = await db_session.execute(BLOCKS_QUERY, {"business_id": business.id})
    return BlockList(business, [(build_identity(*row[1:]), row.member_id) for row in rows])


async def load_client_identities(db_session: AsyncSession, appointment_ids: Collection[UUID]) -> dict[UUID, Identity]:
    """Return the identity of each appointment's client, by appointment id."""
    rows = await db_session.execute(
        select(Appointment.id, Appointment.client_id, Appointment.booking_phone, Client.email, Client.phone)
        .join_from(Appointment, Client)
        .where(Appointment.id.in_(appointment_ids))
    )
    return {row.id: build_identity(*row[1:]) for row in rows}
