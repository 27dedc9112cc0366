"""Holds this process's one LISTEN connection. The triggers of migration 0004 send the notifications."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
import structlog

from app.core.resources import Resource
from app.sync.change_broker import ChangeBroker

CHANNEL_NAME = "resource_changes"
APPLICATION_NAME = "effleur_change_listener"
CONNECTION_TIMEOUT_SECONDS = 10
KEEPALIVE_INTERVAL_SECONDS = 20
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def listen_until_disconnected(database_url: str, broker: ChangeBroker) -> None:
    def publish_notification(_connection: object, _process_id: int, _channel: str, payload: object) -> None:
        business_id, resource_name = str(payload).split(":")
        broker.publish_changes(UUID(business_id), [Resource(resource_name)])

    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECTION_TIMEOUT_SECONDS,
        command_timeout=CONNECTION_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        disconnect_event = asyncio.Event()
        connection.add_termination_listener(lambda _connection: disconnect_event.set())
        await connection.add_listener(CHANNEL_NAME, publish_notification)
        # PostgreSQL does not keep the notifications from before LISTEN.
        broker.publish_all_resources()
        while not disconnect_event.is_set():
            # Only a query detects a connection that the network dropped without closing it.
            await connection.execute("SELECT 1")
            with suppress(TimeoutError):
                async with asyncio.timeout(KEEPALIVE_INTERVAL_SECONDS):
                    await disconnect_event.wait()
    finally:
        connection.terminate()


async def listen_with_reconnection(database_url: str, broker: ChangeBroker) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, broker)
        except Exception as error:
            logger.warning("change_listener_failed", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_change_listener(database_url: str) -> AsyncIterator[ChangeBroker]:
    """Yield a broker that receives the changes that any process commits to database_url."""
    broker = ChangeBroker()
    listener_task = asyncio.create_task(listen_with_reconnection(database_url, broker))
    try:
        yield broker
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])
