"""Rate limits per email address. An address without an account counts alike, so a 429 reveals nothing."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.tokens import hash_token
from app.rate_limits.limiter import consume_rate_limit
from app.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class AttemptLimit:
    """An attempt is counted before it is checked, so that concurrent requests cannot exceed rate_limit."""

    key_prefix: str
    rate_limit: str

    async def count_attempt(self, db_session: AsyncSession, email: str, current_time: datetime) -> None:
        """Raise RateLimitedError above the limit. Commits db_session, so call it before any lock or write."""
        await consume_rate_limit(db_session, self.key_prefix + email, self.rate_limit, current_time)

    async def reset_attempts(self, db_session: AsyncSession, email: str) -> None:
        key_hash = hash_token(self.key_prefix + email)
        await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))


PASSWORD_GUESS_LIMIT = AttemptLimit("password_guess:", "10/15 minutes")
# Spans all codes of an address, because each new code brings attempts of its own.
CODE_GUESS_LIMIT = AttemptLimit("code_guess:", "15/hour")
CODE_REQUEST_LIMIT = AttemptLimit("code_request:", "5/15 minutes")
