"""The production entry point: `python -m app --help`."""

import asyncio
import signal
import subprocess
import sys
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import async_sessionmaker

from app.core.context import ServerContext, create_server_context
from app.core.database import create_database_engine
from app.core.field_errors import build_field_errors
from app.core.logs import configure_logging
from app.main import UVICORN_OPTIONS
from app.production import create_production_adapters, load_settings
from app.settings import BACKEND_DIRECTORY, DatabaseSettings, Settings
from app.support.agents import create_support_agent
from app.worker import run_worker

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


async def run_worker_until_signal(context: ServerContext) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    await run_worker(context, stop_event)
    await context.engine.dispose()


async def store_support_agent(database_url: str, email: str, display_name: str, password: str) -> None:
    engine = create_database_engine(database_url, pool_size=1)
    async with async_sessionmaker(engine).begin() as db_session:
        await create_support_agent(db_session, email, display_name, password)
    await engine.dispose()


@cli.command("migrate")
def migrate_database() -> None:
    """Apply all pending migrations."""
    load_settings(DatabaseSettings)
    # A child process keeps Alembic's modules out of the memory of the API and the worker.
    sys.exit(subprocess.call([sys.executable, "-m", "alembic", "upgrade", "head"], cwd=BACKEND_DIRECTORY))


@cli.command("api")
def serve_api(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    process_count: Annotated[int, typer.Option("--processes", envvar="WEB_CONCURRENCY", min=1)] = 1,
) -> None:
    """Serve the API, the public pages and the desktop app."""
    # Invalid settings stop the start here once, instead of in each child process.
    load_settings(Settings)
    configure_logging()
    uvicorn.run(
        "app.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        **UVICORN_OPTIONS,
    )


@cli.command("worker")
def start_worker() -> None:
    """Deliver messages, reconcile payments and run the other periodic jobs."""
    settings = load_settings(Settings)
    configure_logging()
    asyncio.run(run_worker_until_signal(create_server_context(settings, create_production_adapters(settings))))


@cli.command("create-support-agent")
def register_support_agent(
    email: str,
    display_name: str,
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create an account for the support console, or replace its password."""
    try:
        asyncio.run(store_support_agent(load_settings(DatabaseSettings).database_url, email, display_name, password))
    except ValidationError as error:
        sys.exit("\n".join(f"{name}: {text}" for name, text in build_field_errors(error.errors()).items()))


if __name__ == "__main__":
    cli()
