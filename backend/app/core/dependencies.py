"""FastAPI dependencies that are independent of authentication."""

import asyncio
from collections.abc import AsyncIterator
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from app.core.context import ServerContext

CHECKOUT_TIMEOUT_SECONDS = 30


async def get_server_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_server_context)]


async def get_db_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as db_session:
        async with asyncio.timeout(CHECKOUT_TIMEOUT_SECONDS), context.checkout_semaphore:
            await db_session.connection()
        yield db_session
        await db_session.commit()


async def get_current_time() -> datetime:
    return datetime.now(UTC)


# scope="function" commits before the response is sent, so a client never sees success for a failed commit.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
