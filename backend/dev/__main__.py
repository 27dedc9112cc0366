"""The development entry point: `python -m dev` runs the API and the worker with the fakes and a demo practice."""

import asyncio
import signal
import sys
from contextlib import ExitStack
from typing import Annotated

import asyncpg
import structlog
import time_machine
import typer
import uvicorn

from app.core.context import create_server_context
from app.main import UVICORN_OPTIONS
from app.worker import run_worker
from dev.application import create_dev_app
from dev.databases import create_temporary_database, prepare_database
from dev.demo.seed import seed_demo_practice
from dev.password_hashing import use_low_cost_hasher
from dev.settings import DevSettings


async def serve_with_worker(settings: DevSettings) -> None:
    app = create_dev_app(settings)
    await seed_demo_practice(app.state.context)
    server = uvicorn.Server(uvicorn.Config(app, host=settings.host, port=settings.port, **UVICORN_OPTIONS))
    stop_event = asyncio.Event()
    # As in production, the worker has its own pool, so that sends take no connections from requests.
    worker_context = create_server_context(settings, app.state.context.adapters)
    worker_task = asyncio.create_task(run_worker(worker_context, stop_event))
    try:
        await server.serve()
    finally:
        stop_event.set()
        await worker_task
        await worker_context.engine.dispose()


def run_dev_server(
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database with cheap password hashes, and drop it on exit.")
    ] = False,
) -> None:
    # uvicorn raises SIGTERM again after its shutdown; as an exception it still lets the database be dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    settings = DevSettings()
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(settings.log_level))
    with ExitStack() as exit_stack:
        try:
            if temporary_database:
                settings.database_url = exit_stack.enter_context(create_temporary_database("effleur_temporary"))
                exit_stack.enter_context(use_low_cost_hasher())
            else:
                prepare_database(settings.database_url)
        except (OSError, asyncpg.PostgresError) as error:
            sys.exit(f'Cannot use PostgreSQL at DATABASE_URL ({error}). See "What to have first" in README.md.')
        if settings.initial_time:
            exit_stack.enter_context(time_machine.travel(settings.initial_time.timestamp()))
        asyncio.run(serve_with_worker(settings))


if __name__ == "__main__":
    typer.run(run_dev_server)
