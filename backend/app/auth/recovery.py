"""Opens an account with an emailed code instead of its password."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.attempt_limits import PASSWORD_GUESS_LIMIT
from app.auth.email_codes import redeem_code
from app.auth.models import AuthSession, CodePurpose, EmailCode, User
from app.auth.passwords import hash_password
from app.auth.schemas import CodeSignInRequest, PasswordResetRequest
from app.auth.sessions import invalidate_sessions
from app.calendar_feeds.models import CalendarFeed
from app.members.models import Member


async def claim_account(db_session: AsyncSession, user: User, current_time: datetime) -> None:
    """Verify the email of an unverified account, and end all access of whoever registered it.

    Anybody can register another person's address, so nothing that predates the proof is trusted.
    """
    if user.email_verified_at:
        return
    user.email_verified_at = current_time
    user.password_hash = None
    await invalidate_sessions(db_session, AuthSession.user_id == user.id)
    member_ids = select(Member.id).where(Member.user_id == user.id)
    await db_session.execute(delete(CalendarFeed).where(CalendarFeed.member_id.in_(member_ids)))


async def replace_password(db_session: AsyncSession, user: User, password: str) -> None:
    """Store password, and void the codes that could open the account without it."""
    user.password_hash = await hash_password(password)
    await db_session.execute(
        delete(EmailCode).where(EmailCode.user_id == user.id, EmailCode.purpose != CodePurpose.EMAIL_VERIFICATION)
    )
    await PASSWORD_GUESS_LIMIT.reset_attempts(db_session, user.email)


async def authenticate_code(db_session: AsyncSession, request: CodeSignInRequest, current_time: datetime) -> User:
    user = await redeem_code(db_session, request.email, CodePurpose.SIGN_IN, request.code, current_time)
    await claim_account(db_session, user, current_time)
    return user


async def apply_password_reset(db_session: AsyncSession, request: PasswordResetRequest, current_time: datetime) -> User:
    """Replace the password and end every session.

    Commits db_session, because a person with no active membership needs the password to join or create a business.
    """
    user = await redeem_code(db_session, request.email, CodePurpose.PASSWORD_RESET, request.code, current_time)
    await claim_account(db_session, user, current_time)
    await replace_password(db_session, user, request.password)
    await invalidate_sessions(db_session, AuthSession.user_id == user.id)
    await db_session.commit()
    return user
