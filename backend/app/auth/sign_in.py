"""Checks passwords and selects the membership to sign in to."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.auth.attempt_limits import PASSWORD_GUESS_LIMIT
from app.auth.models import User
from app.auth.passwords import verify_password
from app.auth.schemas import SignInResponse
from app.auth.sessions import create_session
from app.core.errors import InvalidCredentialsError
from app.members.models import Member, MemberStatus


class NoActiveMembershipError(InvalidCredentialsError):
    """Raised only after the caller has proved the password or an emailed code, so `reason` reveals nothing."""

    def build_body(self) -> dict[str, Any]:
        return super().build_body() | {"reason": "no_active_membership"}


async def lock_user(db_session: AsyncSession, email: str) -> User | None:
    """Lock the account until the transaction ends, so that a sign-in cannot outlast a concurrent password reset."""
    return await db_session.scalar(
        select(User).where(User.email == email).with_for_update().execution_options(populate_existing=True)
    )


async def authenticate_password(db_session: AsyncSession, email: str, password: str, current_time: datetime) -> User:
    """Return the account, locked. Commits db_session first, to count the attempt."""
    await PASSWORD_GUESS_LIMIT.count_attempt(db_session, email, current_time)
    user = await lock_user(db_session, email)
    is_match = await verify_password(user.password_hash if user else None, password)
    if user is None or not is_match:
        raise InvalidCredentialsError("email and password match no account")
    await PASSWORD_GUESS_LIMIT.reset_attempts(db_session, email)
    return user


def select_active_memberships(user_id: UUID) -> Select[Member]:
    """Select the account's active memberships with their businesses, the one used last first."""
    return (
        select(Member)
        .where(Member.user_id == user_id, Member.status == MemberStatus.ACTIVE)
        .order_by(Member.last_selected_at.desc().nulls_last())
        .options(joinedload(Member.business))
    )


async def get_latest_membership(db_session: AsyncSession, user: User) -> Member:
    member = await db_session.scalar(select_active_memberships(user.id).limit(1))
    if member is None:
        raise NoActiveMembershipError("account has no membership with status=active")
    return member


def complete_sign_in(member: Member, token: str, current_time: datetime) -> SignInResponse:
    member.last_selected_at = current_time
    return SignInResponse.model_validate({"token": token, "member": member, "business": member.business})


def start_session(db_session: AsyncSession, member: Member, user_agent: str, current_time: datetime) -> SignInResponse:
    return complete_sign_in(member, create_session(db_session, member, current_time, user_agent), current_time)
