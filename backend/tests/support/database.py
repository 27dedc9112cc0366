"""Reads, restores and empties the whole test database."""

from contextlib import asynccontextmanager
from dataclasses import replace

from sqlalchemy import text
from sqlalchemy.ext.asyncio import async_sessionmaker

import app.routers  # noqa: F401 (registers every table)
from app.businesses.models import Business
from app.core.database import Base
from app.rate_limits.models import RateLimitCounter

# The business goes first, because a signed note can be deleted only with it.
DELETED_TABLES = [Business.__table__, *reversed(Base.metadata.sorted_tables)]
DELETE_ALL_ROWS = text(f"DO $$ BEGIN {' '.join(f'DELETE FROM {table.name};' for table in DELETED_TABLES)} END $$")


async def delete_all_rows(context):
    async with context.engine.begin() as connection:
        await connection.execute(DELETE_ALL_ROWS)


async def read_all_rows(context):
    """Return the set of all rows as text, without the rate limit counters, which refused requests change too."""
    table_names = sorted(Base.metadata.tables.keys() - {RateLimitCounter.__tablename__})
    query = " UNION ALL ".join(f"SELECT '{name}' || {name}::text FROM {name}" for name in table_names)
    async with context.session_factory() as db_session:
        return set(await db_session.scalars(text(query)))


@asynccontextmanager
async def roll_back_changes(app):
    """Run the sessions of app as savepoints of one transaction, which is rolled back on exit."""
    context = app.state.context
    async with context.engine.connect() as connection:
        await connection.begin()
        factory = async_sessionmaker(connection, expire_on_commit=False, join_transaction_mode="create_savepoint")
        app.state.context = replace(context, session_factory=factory)
        try:
            yield app.state.context
        finally:
            app.state.context = context
