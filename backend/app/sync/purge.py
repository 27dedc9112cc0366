from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from app.core.context import ServerContext
from app.sync.models import IdempotencyRecord

# A replay after this gets version_conflict, so it still cannot apply twice.
IDEMPOTENCY_RETENTION = timedelta(days=30)


async def purge_idempotency_records(context: ServerContext) -> None:
    cutoff_time = datetime.now(UTC) - IDEMPOTENCY_RETENTION
    async with context.session_factory.begin() as db_session:
        await db_session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff_time))
