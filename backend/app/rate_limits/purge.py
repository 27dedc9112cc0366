"""The worker job that deletes the counters of ended windows."""

from datetime import UTC, datetime

from sqlalchemy import delete

from app.core.context import ServerContext
from app.rate_limits.models import RateLimitCounter


async def purge_rate_limit_counters(context: ServerContext) -> None:
    async with context.session_factory.begin() as db_session:
        await db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= datetime.now(UTC)))
