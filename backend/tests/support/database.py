"""Reads, restores and empties the whole test database."""

from contextlib import asynccontextmanager
from dataclasses import replace

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import async_sessionmaker

from app.businesses.models import Business
from app.core.database import Base
from app.rate_limits.models import RateLimitCounter


async def delete_all_rows(context):
    async with context.session_factory.begin() as db_session:
        await db_session.execute(delete(Business))
        for table in reversed(Base.metadata.sorted_tables):
            await db_session.execute(delete(table))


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
