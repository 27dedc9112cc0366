"""The worker job that deletes expired credentials."""

from datetime import UTC, datetime

from sqlalchemy import delete

from app.auth.models import AuthSession, EmailCode, RevokedToken
from app.core.context import ServerContext


async def purge_expired_credentials(context: ServerContext) -> None:
    current_time = datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        for model in (AuthSession, EmailCode, RevokedToken):
            await db_session.execute(delete(model).where(model.expires_at <= current_time))
