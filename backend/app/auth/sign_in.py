"""Checks credentials and selects the membership to sign in to."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.auth.models import User
from app.auth.passwords import verify_password
from app.core.errors import InvalidCredentialsError
from app.members.models import Member, MemberStatus


async def authenticate_password(db_session: AsyncSession, email: str, password: str) -> User:
    user = await db_session.scalar(select(User).where(User.email == email))
    is_match = await verify_password(user.password_hash if user else None, password)
    if user is None or not is_match:
        raise InvalidCredentialsError("email and password match no account")
    return user


async def get_latest_membership(db_session: AsyncSession, user: User) -> Member:
    """Return the active membership that user selected last."""
    member = await db_session.scalar(
        select(Member)
        .where(Member.user_id == user.id, Member.status == MemberStatus.ACTIVE)
        .order_by(Member.last_selected_at.desc().nulls_last())
        .options(joinedload(Member.business))
        .limit(1)
    )
    if member is None:
        raise InvalidCredentialsError("account has no membership with status=active")
    return member
