"""Creates and validates session tokens."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.auth.models import AuthSession
from app.core.errors import InvalidSessionError, SessionRevokedError
from app.core.tokens import generate_token, hash_token
from app.members.models import Member, MemberStatus

SESSION_LIFETIME = timedelta(days=90)
SESSION_QUERY = (
    select(AuthSession)
    .where(AuthSession.token_hash == bindparam("token_hash"))
    .options(joinedload(AuthSession.member).joinedload(Member.business))
)


def create_session(db_session: AsyncSession, member: Member, current_time: datetime) -> str:
    """Store a session for member and return its token."""
    token = generate_token()
    db_session.add(
        AuthSession(
            user_id=member.user_id,
            member_id=member.id,
            token_hash=hash_token(token),
            expires_at=current_time + SESSION_LIFETIME,
        )
    )
    return token


async def authenticate_token(db_session: AsyncSession, token: str, current_time: datetime) -> AuthSession:
    """Return the valid session for token, with `member` and `member.business` loaded."""
    auth_session = await db_session.scalar(SESSION_QUERY, {"token_hash": hash_token(token)})
    if auth_session is None:
        raise InvalidSessionError("bearer token matches no session")
    if auth_session.revoked_at or auth_session.member.status != MemberStatus.ACTIVE:
        raise SessionRevokedError(f"session id={auth_session.id} is revoked")
    if auth_session.expires_at <= current_time:
        raise InvalidSessionError(f"session id={auth_session.id} expired at {auth_session.expires_at}")
    return auth_session
