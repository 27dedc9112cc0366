"""A former client of the demo practice, who is deleted and blocked."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking_blocks.models import BookingBlock
from app.clients.models import Client
from dev.demo.practice import DemoPractice


async def create_booking_block(db_session: AsyncSession, practice: DemoPractice) -> None:
    blocked_at = practice.current_time - timedelta(days=40)
    shared_columns = {"business_id": practice.business.id, "email": "rex@example.com", "phone": "+15035550199"}
    client = Client(
        **shared_columns, first_name="Rex", last_name="Dalton", created_at=blocked_at, deleted_at=blocked_at
    )
    db_session.add(client)
    await db_session.flush()
    db_session.add(
        BookingBlock(
            **shared_columns,
            client_id=client.id,
            author_member_id=practice.members[0].id,
            reason="Inappropriate comments during a session.",
            created_at=blocked_at,
        )
    )
