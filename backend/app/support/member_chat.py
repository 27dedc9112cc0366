"""The member's side of a support conversation."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.visibility import find_visible_record
from app.members.models import Member
from app.support.agents import is_any_agent_online
from app.support.fallback_emails import queue_support_email
from app.support.models import SupportConversation, SupportMessage
from app.support.schemas import SupportMessageCreate
from app.support.visibility import select_visible_support_messages


async def lock_member_conversation(db_session: AsyncSession, member: Member) -> SupportConversation:
    """Return the member's conversation, created on first use and locked until the transaction ends."""
    await db_session.execute(
        insert(SupportConversation).values(business_id=member.business_id, member_id=member.id).on_conflict_do_nothing()
    )
    query = select(SupportConversation).filter_by(member_id=member.id).with_for_update()
    return (await db_session.scalars(query)).one()


async def add_member_message(
    db_session: AsyncSession,
    member: Member,
    message_create: SupportMessageCreate,
    support_email: str,
    current_time: datetime,
) -> SupportMessage:
    """Store the message and reopen its conversation. With no agent online, also send it to support_email."""
    conversation = await lock_member_conversation(db_session, member)
    existing_message = await find_visible_record(db_session, select_visible_support_messages, member, message_create.id)
    if existing_message:
        return existing_message

    conversation.closed_at = None
    conversation.waiting_since = conversation.waiting_since or current_time
    message = SupportMessage(
        id=message_create.id,
        business_id=member.business_id,
        conversation_id=conversation.id,
        text=message_create.text,
        is_emailed=not await is_any_agent_online(db_session, current_time),
        is_unread=False,
        created_at=current_time,
    )
    db_session.add(message)
    if message.is_emailed:
        await queue_support_email(db_session, member, message_create, support_email, current_time)
    return message
