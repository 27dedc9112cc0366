from dataclasses import asdict
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from app.core.database import create_database_engine
from app.messaging.senders import PushPayload
from app.notifications.models import Notification


class DatabasePushSender:
    """Stores the notification. A change event then makes the user's devices fetch and show it."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url, pool_size=1)

    async def send(self, user_id: UUID, title: str, body: str, payload: PushPayload | None = None) -> None:
        column_values = {"user_id": user_id, "title": title, "body": body} | (asdict(payload) if payload else {})
        async with self.engine.connect() as connection:
            await connection.execute(insert(Notification).values(column_values).on_conflict_do_nothing())
            await connection.commit()
            # Adapters have no shutdown hook, so the connection is closed instead of pooled.
            await connection.invalidate()
