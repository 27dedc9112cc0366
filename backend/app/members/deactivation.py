"""Ends a member's access. Their appointments, clients and notes stay with the business."""

from datetime import datetime

from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import AuthSession
from app.auth.sessions import revoke_sessions
from app.calendar_feeds.models import CalendarFeed
from app.members.invites import clear_invite, expire_sent_invites
from app.members.models import Member, MemberStatus
from app.messaging.models import MessageLog, MessageStatus
from app.services.models import Service


async def delete_queued_emails(db_session: AsyncSession, member: Member) -> None:
    """Delete member's invites and series summaries, unless one is being sent. The worker drops appointment notices."""
    queued_ids = (
        select(MessageLog.id)
        .filter_by(
            business_id=member.business_id, recipient=member.email, status=MessageStatus.QUEUED, appointment_id=None
        )
        .with_for_update(skip_locked=True)
    )
    await db_session.execute(delete(MessageLog).where(MessageLog.id.in_(queued_ids)))


async def deactivate_member(db_session: AsyncSession, member: Member, current_time: datetime) -> None:
    """End the member's invites, sessions, messages and calendar feed. Reactivation restores none of them."""
    member.status = MemberStatus.DEACTIVATED
    clear_invite(member)
    await expire_sent_invites(db_session, member, current_time)
    await revoke_sessions(db_session, AuthSession.member_id == member.id, current_time)
    await delete_queued_emails(db_session, member)
    await db_session.execute(delete(CalendarFeed).where(CalendarFeed.member_id == member.id))


async def remove_invited_member(db_session: AsyncSession, member: Member, current_time: datetime) -> None:
    """Delete member, or deactivate them when records such as appointments refer to them."""
    try:
        async with db_session.begin_nested():
            await db_session.execute(delete(Member).where(Member.id == member.id))
    except IntegrityError:
        await deactivate_member(db_session, member, current_time)
    else:
        await db_session.execute(
            update(Service)
            .where(Service.business_id == member.business_id)
            .values(member_ids=func.array_remove(Service.member_ids, member.id))
        )
