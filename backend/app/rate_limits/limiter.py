"""Fixed-window rate limits, counted in PostgreSQL so that they hold across server processes."""

from datetime import datetime, timedelta

import limits
from fastapi import Depends, Request
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.dependencies import Context, CurrentTime, DbSession
from app.core.errors import RateLimitedError
from app.core.tokens import hash_token

INCREMENT_COUNTER = text("""
    INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
    VALUES (:key_hash, 1, :expires_at)
    ON CONFLICT (key_hash) DO UPDATE SET
        request_count = CASE WHEN counter.expires_at <= :current_time THEN 1 ELSE counter.request_count + 1 END,
        expires_at = CASE WHEN counter.expires_at <= :current_time THEN :expires_at ELSE counter.expires_at END
    RETURNING request_count
""")


async def consume_rate_limit(db_session: AsyncSession, key: str, rate_limit: str, current_time: datetime) -> None:
    """Count one request for key, and raise RateLimitedError above rate_limit (such as "30/minute").

    Commits db_session, so that a request that fails later still counts. Call it before any lock or write.
    """
    limit_item = limits.parse(rate_limit)
    expires_at = current_time + timedelta(seconds=limit_item.get_expiry())
    request_count = await db_session.scalar(
        INCREMENT_COUNTER, {"key_hash": hash_token(key), "expires_at": expires_at, "current_time": current_time}
    )
    await db_session.commit()
    if request_count > limit_item.amount:
        raise RateLimitedError(f"request_count={request_count} exceeds rate_limit={rate_limit}")


async def limit_by_ip_address(
    request: Request, context: Context, db_session: DbSession, current_time: CurrentTime
) -> None:
    ip_address = request.client.host if request.client else ""
    await consume_rate_limit(db_session, f"ip:{ip_address}", context.settings.public_rate_limit, current_time)


# Every unauthenticated write lists this in its `dependencies`.
PUBLIC_RATE_LIMIT = Depends(limit_by_ip_address)
