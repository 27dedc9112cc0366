"""Issues and redeems the six-digit codes that prove control of an email address."""

import secrets
from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.attempt_limits import CODE_GUESS_LIMIT, CODE_REQUEST_LIMIT
from app.auth.code_emails import TEMPLATE_BY_PURPOSE, build_code_email
from app.auth.models import CodePurpose, EmailCode, User
from app.auth.passwords import hash_password, verify_password
from app.auth.sign_in import lock_user
from app.core.errors import InvalidCredentialsError
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email

CODE_LENGTH = 6
MAX_ATTEMPT_COUNT = 5


async def send_code(db_session: AsyncSession, email: str, purpose: CodePurpose, current_time: datetime) -> None:
    """Email a code that replaces the previous one for purpose. Do nothing when email has no account."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    # A fast hash of six digits is reversible. Hashing first also makes both outcomes take about equally long.
    code_hash = await hash_password(code)
    user_id = await db_session.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        return
    expires_at = current_time + TEMPLATE_BY_PURPOSE[purpose].lifetime
    column_values = {"user_id": user_id, "code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    await db_session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **column_values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=column_values)
    )
    queue_email(db_session, MessageKind.ACCOUNT, email, build_code_email(purpose, email, code), current_time)


async def request_code(db_session: AsyncSession, email: str, purpose: CodePurpose, current_time: datetime) -> None:
    """Like send_code, within the address's rate limit. Commits db_session first."""
    await CODE_REQUEST_LIMIT.count_attempt(db_session, email, current_time)
    await send_code(db_session, email, purpose, current_time)


async def reserve_attempt(
    db_session: AsyncSession, email: str, purpose: CodePurpose, current_time: datetime
) -> str | None:
    """Commit one attempt against the current code and return its hash, or None when no code is usable."""
    await CODE_GUESS_LIMIT.count_attempt(db_session, email, current_time)
    code_hash = await db_session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.purpose == purpose,
            EmailCode.expires_at > current_time,
            EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )
    await db_session.commit()
    return code_hash


async def redeem_code(
    db_session: AsyncSession, email: str, purpose: CodePurpose, code: str, current_time: datetime
) -> User:
    """Consume code and return its account, locked. Commits db_session first."""
    code_hash = await reserve_attempt(db_session, email, purpose, current_time)
    user = await lock_user(db_session, email) if await verify_password(code_hash, code) else None
    deletion = delete(EmailCode).where(EmailCode.email == email, EmailCode.code_hash == code_hash)
    if user is None or await db_session.scalar(deletion.returning(EmailCode.user_id)) != user.id:
        raise InvalidCredentialsError(f"code matches no usable code with purpose={purpose}")
    await CODE_GUESS_LIMIT.reset_attempts(db_session, email)
    await CODE_REQUEST_LIMIT.reset_attempts(db_session, email)
    return user
