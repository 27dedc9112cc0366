"""Creates, validates, renews and revokes session tokens."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.auth.models import AuthSession, RevokedToken
from app.core.errors import InvalidSessionError, SessionRevokedError
from app.core.tokens import generate_token, hash_token
from app.members.models import Member, MemberStatus

SESSION_LIFETIME = timedelta(days=90)
REVOCATION_RETENTION = timedelta(days=365)
SESSION_QUERY = (
    select(AuthSession)
    .where(AuthSession.token_hash == bindparam("token_hash"))
    .options(joinedload(AuthSession.member).joinedload(Member.business))
)


def create_session(db_session: AsyncSession, member: Member, current_time: datetime, user_agent: str = "") -> str:
    """Store a session for member and return its token."""
    token = generate_token()
    db_session.add(
        AuthSession(
            user_id=member.user_id,
            member_id=member.id,
            token_hash=hash_token(token),
            user_agent=user_agent,
            expires_at=current_time + SESSION_LIFETIME,
        )
    )
    return token


def check_member_is_active(member: Member) -> None:
    if member.status != MemberStatus.ACTIVE:
        raise SessionRevokedError(f"member id={member.id} has status={member.status}")


async def authenticate_token(db_session: AsyncSession, token: str, current_time: datetime) -> AuthSession:
    """Return the valid session for token, with `member` and `member.business` loaded."""
    token_hash = hash_token(token)
    auth_session = await db_session.scalar(SESSION_QUERY, {"token_hash": token_hash})
    if auth_session is None:
        if await db_session.get(RevokedToken, token_hash):
            raise SessionRevokedError("bearer token is revoked")
        raise InvalidSessionError("bearer token matches no session")
    check_member_is_active(auth_session.member)
    if auth_session.expires_at <= current_time:
        raise InvalidSessionError(f"session id={auth_session.id} expired at {auth_session.expires_at}")
    return auth_session


async def extend_session(
    db_session: AsyncSession, auth_session: AuthSession, device_name: str, current_time: datetime
) -> None:
    """Restart the lifetime of auth_session, and mark its membership as the one used last."""
    auth_session.member.last_selected_at = current_time
    await db_session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id)
        .values(device_name=device_name, renewed_at=current_time, expires_at=current_time + SESSION_LIFETIME)
    )


async def reassign_session(db_session: AsyncSession, auth_session: AuthSession, member: Member) -> str:
    """Make auth_session act as member, and return the token that replaces its previous one.

    The row is updated instead of replaced, so that a concurrent password reset or remote sign-out still ends it.
    """
    token = generate_token()
    session_id = await db_session.scalar(
        update(AuthSession)
        .where(AuthSession.token_hash == auth_session.token_hash)
        .values(member_id=member.id, token_hash=hash_token(token))
        .returning(AuthSession.id)
    )
    if session_id is None:
        raise InvalidSessionError(f"session id={auth_session.id} ended during the request")
    return token


async def invalidate_sessions(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """End the matching sessions with `invalid_session`, after which a device keeps its unsynced work."""
    await db_session.execute(delete(AuthSession).where(*conditions))


async def revoke_sessions(db_session: AsyncSession, condition: ColumnElement[bool], current_time: datetime) -> int:
    """End the matching sessions with `session_revoked`, after which a device erases its data. Return their count."""
    deletion = delete(AuthSession).where(condition).returning(AuthSession.token_hash)
    token_hashes = (await db_session.scalars(deletion)).all()
    expires_at = current_time + REVOCATION_RETENTION
    db_session.add_all(RevokedToken(token_hash=token_hash, expires_at=expires_at) for token_hash in token_hashes)
    return len(token_hashes)
