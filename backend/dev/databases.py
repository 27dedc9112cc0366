"""Creates and drops databases for development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from app.settings import BACKEND_DIRECTORY
from dev.settings import DevSettings


def replace_database_name(database_url: str, database_name: str) -> str:
    url_parts = urlsplit(database_url)
    return f"{url_parts.scheme}://{url_parts.netloc}/{database_name}?{url_parts.query}".removesuffix("?")


def quote_database_name(database_url: str) -> str:
    database_name = urlsplit(database_url).path.removeprefix("/")
    return '"' + database_name.replace('"', '""') + '"'


async def execute_maintenance_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    with suppress(asyncpg.InvalidCatalogNameError):
        connection = await asyncpg.connect(database_url)
        await connection.close()
        return
    await execute_maintenance_statement(database_url, f"CREATE DATABASE {quote_database_name(database_url)}")


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    config = Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def create_temporary_database(name_prefix: str, *, is_durable: bool = True) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, and drop it afterwards.

    Without is_durable, a commit does not wait for the disk.
    """
    database_url = replace_database_name(DevSettings().database_url, f"{name_prefix}_{secrets.token_hex(4)}")
    try:
        prepare_database(database_url)
        if not is_durable:
            statement = f"ALTER DATABASE {quote_database_name(database_url)} SET synchronous_commit = off"
            asyncio.run(execute_maintenance_statement(database_url, statement))
        yield database_url
    finally:
        statement = f"DROP DATABASE IF EXISTS {quote_database_name(database_url)} WITH (FORCE)"
        asyncio.run(execute_maintenance_statement(database_url, statement))
