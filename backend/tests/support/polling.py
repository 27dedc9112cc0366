"""Waits for a condition that another process or task makes true."""

import asyncio
from inspect import isawaitable

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_value):
    """Call get_value, which may return an awaitable, until its result is truthy, and return that result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_value()
            if value := await result if isawaitable(result) else result:
                return value
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
