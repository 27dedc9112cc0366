"""Issues and resolves invite tokens, which are short enough to type."""

import re
import secrets
from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.core.errors import InvalidCredentialsError, RateLimitedError
from app.core.tokens import hash_token
from app.members.models import Member, MemberStatus
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.models import MessageKind, MessageLog
from app.messaging.outbox import queue_email

INVITE_LIFETIME = timedelta(days=7)
INVITE_LINK_PATH = "/invite"
MAX_DAILY_INVITE_COUNT = 100
# 32 characters without 0, 1, I and O. Four groups of four hold 80 bits.
TOKEN_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
TOKEN_GROUP_COUNT = 4
TOKEN_GROUP_LENGTH = 4


def generate_invite_token() -> str:
    return "-".join(
        "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_GROUP_LENGTH)) for _ in range(TOKEN_GROUP_COUNT)
    )


def hash_invite_token(invite_token: str) -> str:
    """Ignore case, spaces and hyphens, which vary when a person types the token."""
    return hash_token(re.sub(r"[\s-]", "", invite_token).upper())


def build_invite_email(inviter: Member, invite_token: str) -> EmailContent:
    business_name = inviter.business.name
    return EmailContent(
        subject=f"Join {business_name} on Effleur",
        heading=f"Join {business_name}",
        paragraphs=[
            f"{inviter.display_name} has invited you to Effleur, where the team keeps its calendar, clients and notes.",
            "Accept below, or open the app, choose “Join with an invite” and enter this code.",
        ],
        code=invite_token,
        links=[EmailLink(label="Accept invite", path=f"{INVITE_LINK_PATH}?code={invite_token}")],
        footnote=f"The invite lasts {INVITE_LIFETIME.days} days. If you weren’t expecting it, you can ignore it.",
    )


async def check_daily_invite_limit(db_session: AsyncSession, inviter: Member, current_time: datetime) -> None:
    query = select(func.count()).where(
        MessageLog.business_id == inviter.business_id,
        MessageLog.kind == MessageKind.ACCOUNT,
        MessageLog.due_at > current_time - timedelta(days=1),
    )
    if (await db_session.scalars(query)).one() >= MAX_DAILY_INVITE_COUNT:
        raise RateLimitedError(f"business has sent {MAX_DAILY_INVITE_COUNT} invites within 24 hours")


async def send_invite(db_session: AsyncSession, inviter: Member, member: Member, current_time: datetime) -> str:
    """Email member a token that replaces any earlier one, and return it."""
    await check_daily_invite_limit(db_session, inviter, current_time)
    invite_token = generate_invite_token()
    member.status = MemberStatus.INVITED
    member.invite_token_hash = hash_invite_token(invite_token)
    member.invite_expires_at = current_time + INVITE_LIFETIME
    member.inviter_member_id = inviter.id
    content = build_invite_email(inviter, invite_token)
    queue_email(db_session, MessageKind.ACCOUNT, member.email, content, current_time, business_id=member.business_id)
    return invite_token


def clear_invite(member: Member) -> None:
    member.invite_token_hash = None
    member.invite_expires_at = None
    member.inviter_member_id = None


async def expire_sent_invites(db_session: AsyncSession, inviter: Member, current_time: datetime) -> None:
    """inviter has seen the tokens of these invites, and could accept one to regain the access that they lose."""
    await db_session.execute(
        update(Member)
        .where(Member.business_id == inviter.business_id, Member.inviter_member_id == inviter.id)
        .values(invite_expires_at=current_time)
    )


async def get_invited_member(db_session: AsyncSession, invite_token: str, current_time: datetime) -> Member:
    """Return the current values of the member whom invite_token invites, with `business` loaded."""
    member = await db_session.scalar(
        select(Member)
        .where(Member.invite_token_hash == hash_invite_token(invite_token), Member.invite_expires_at > current_time)
        .options(joinedload(Member.business))
        .execution_options(populate_existing=True)
    )
    if member is None:
        raise InvalidCredentialsError("inviteToken is unknown, used, revoked or expired")
    return member
