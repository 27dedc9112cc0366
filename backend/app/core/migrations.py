"""Runs the Alembic migrations from Python."""

from pathlib import Path

from alembic import command
from alembic.config import Config

BACKEND_DIRECTORY = Path(__file__).parents[2]


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations. Starts its own event loop, so it cannot be called from a coroutine."""
    command.upgrade(create_alembic_config(database_url), "head")
