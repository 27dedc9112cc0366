"""The fake gateway's own records. They are in a separate PostgreSQL schema, which the migrations do not manage."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import Column, Integer, MetaData, NullPool, Table, Text, Uuid, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlalchemy.schema import CreateSchema, CreateTable

SCHEMA_NAME = "fake_gateway"
MAX_CONNECTION_COUNT = 6

# An entry with a charge_id is a refund of that charge.
LEDGER_ENTRIES = Table(
    "ledger_entries",
    MetaData(schema=SCHEMA_NAME),
    Column("id", Uuid, primary_key=True),
    Column("account_id", Text, nullable=False),
    Column("charge_id", Uuid),
    Column("amount_cents", Integer, nullable=False),
    Column("status", Text, nullable=False),
    Column("card_last_digits", Text),
)


async def acquire_lock(connection: AsyncConnection, lock_name: str) -> None:
    """Lock lock_name against all processes until the transaction ends."""
    await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(lock_name))))


async def create_ledger_table(connection: AsyncConnection) -> None:
    await acquire_lock(connection, SCHEMA_NAME)
    await connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
    await connection.execute(CreateTable(LEDGER_ENTRIES, if_not_exists=True))


class FakeLedger:
    def __init__(self, database_url: str) -> None:
        # Gateways have no shutdown hook, so no connection stays open between calls.
        self.engine = create_async_engine(
            "postgresql+asyncpg://", async_creator=lambda: asyncpg.connect(database_url), poolclass=NullPool
        )
        self.connection_semaphore = asyncio.Semaphore(MAX_CONNECTION_COUNT)
        self.has_table = False

    @asynccontextmanager
    async def begin_transaction(self, account_id: str) -> AsyncIterator[AsyncConnection]:
        """Transactions with the same account_id run one at a time."""
        async with self.connection_semaphore:
            if not self.has_table:
                async with self.engine.begin() as connection:
                    await create_ledger_table(connection)
                self.has_table = True
            async with self.engine.begin() as connection:
                await acquire_lock(connection, account_id)
                yield connection
