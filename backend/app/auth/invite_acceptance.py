"""Attaches an account to an invited member. The inviter knows the token too, so it proves nothing about an account."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import User
from app.auth.schemas import InviteAcceptRequest
from app.auth.sign_up import get_or_create_user
from app.businesses.locking import lock_business
from app.core.errors import AccessDeniedError
from app.members.invites import clear_invite, get_invited_member
from app.members.models import Member, MemberStatus


async def activate_membership(
    db_session: AsyncSession, user: User, invite_token: str, current_time: datetime
) -> Member:
    """Consume invite_token for user, whom the caller has authenticated."""
    await lock_business(db_session, (await get_invited_member(db_session, invite_token, current_time)).business_id)
    # The invite may have been used or revoked while this transaction waited for the lock.
    member = await get_invited_member(db_session, invite_token, current_time)
    if member.email != user.email:
        raise AccessDeniedError("inviteToken was issued for another email")
    member.user_id = user.id
    member.status = MemberStatus.ACTIVE
    clear_invite(member)
    return member


async def accept_invite_with_password(
    db_session: AsyncSession, request: InviteAcceptRequest, current_time: datetime
) -> Member:
    """Create the invitee's account, or authenticate the existing one, and activate the membership."""
    invited_member = await get_invited_member(db_session, request.invite_token, current_time)
    user = await get_or_create_user(db_session, invited_member.email, request.password, current_time)
    member = await activate_membership(db_session, user, request.invite_token, current_time)
    member.display_name = request.display_name
    return member
