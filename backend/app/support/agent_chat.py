"""The agents' side of support conversations. It reads no table of clients, appointments, notes or payments."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.core.errors import NotFoundError
from app.members.models import Member
from app.support.models import SupportAgent, SupportConversation, SupportMessage
from app.support.schemas import SupportMessageCreate

MAX_CLOSED_CONVERSATION_COUNT = 20
MAX_MESSAGE_COUNT = 200
WITH_MEMBER_AND_BUSINESS = joinedload(SupportConversation.member).joinedload(Member.business)


async def list_conversations(db_session: AsyncSession) -> Sequence[Row[SupportConversation, str]]:
    """Return each open and recently closed conversation with its latest text, the longest wait first."""
    latest_text = (
        select(SupportMessage.text)
        .where(SupportMessage.conversation_id == SupportConversation.id)
        .order_by(SupportMessage.created_at.desc())
        .limit(1)
    )
    recently_closed_ids = (
        select(SupportConversation.id)
        .where(SupportConversation.closed_at.is_not(None))
        .order_by(SupportConversation.closed_at.desc())
        .limit(MAX_CLOSED_CONVERSATION_COUNT)
    )
    result = await db_session.execute(
        select(SupportConversation, latest_text.scalar_subquery())
        .where(or_(SupportConversation.closed_at.is_(None), SupportConversation.id.in_(recently_closed_ids)))
        .order_by(SupportConversation.waiting_since, SupportConversation.closed_at.desc(), SupportConversation.id)
        .options(WITH_MEMBER_AND_BUSINESS)
    )
    return result.all()


async def get_conversation(
    db_session: AsyncSession, conversation_id: UUID, *, is_locked: bool = False
) -> SupportConversation:
    query = select(SupportConversation).filter_by(id=conversation_id).options(WITH_MEMBER_AND_BUSINESS)
    conversation = await db_session.scalar(query.with_for_update(of=SupportConversation) if is_locked else query)
    if conversation is None:
        raise NotFoundError(f"no support conversation has id={conversation_id}")
    return conversation


async def list_latest_messages(db_session: AsyncSession, conversation: SupportConversation) -> list[SupportMessage]:
    """Return the latest messages, oldest first."""
    messages = await db_session.scalars(
        select(SupportMessage)
        .filter_by(conversation_id=conversation.id)
        .order_by(SupportMessage.created_at.desc())
        .limit(MAX_MESSAGE_COUNT)
    )
    return list(reversed(messages.all()))


async def add_agent_reply(
    db_session: AsyncSession,
    agent: SupportAgent,
    conversation_id: UUID,
    message_create: SupportMessageCreate,
    current_time: datetime,
) -> None:
    """A repeated message_create.id adds no second message."""
    conversation = await get_conversation(db_session, conversation_id, is_locked=True)
    conversation.waiting_since = None
    conversation.closed_at = None
    await db_session.execute(
        insert(SupportMessage)
        .values(
            id=message_create.id,
            business_id=conversation.business_id,
            conversation_id=conversation.id,
            agent_name=agent.display_name,
            text=message_create.text,
            is_unread=True,
            created_at=current_time,
        )
        .on_conflict_do_nothing()
    )


async def close_conversation(db_session: AsyncSession, conversation_id: UUID, current_time: datetime) -> None:
    conversation = await get_conversation(db_session, conversation_id, is_locked=True)
    conversation.waiting_since = None
    conversation.closed_at = current_time
