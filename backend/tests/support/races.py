"""Orders a request behind a transaction that the test holds open."""

import asyncio

from sqlalchemy import text

from tests.support.polling import wait_until

COUNT_BLOCKED_QUERIES = "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


async def commit_during_request(db_session, request):
    """Start the coroutine request, commit db_session once request waits for its locks, and return the response."""
    request_task = asyncio.create_task(request)
    await wait_until(lambda: db_session.scalar(text(COUNT_BLOCKED_QUERIES)))
    await db_session.commit()
    return await request_task
