"""Alembic's entry point. The database is the config attribute database_url, or else DATABASE_URL."""

import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from app.core.database import Base, create_database_engine
from app.settings import BACKEND_DIRECTORY, DatabaseSettings


def import_models() -> None:
    for models_path in sorted(BACKEND_DIRECTORY.glob("app/*/models.py")):
        import_module(f"app.{models_path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url, pool_size=1)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
asyncio.run(migrate_database(context.config.attributes.get("database_url") or DatabaseSettings().database_url))
