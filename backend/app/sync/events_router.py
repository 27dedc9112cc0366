"""The device's first message is SocketCredentials, because URLs are logged. Every server message is a ChangeEvent."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from starlette.status import WS_1008_POLICY_VIOLATION

from app.auth.sessions import authenticate_token
from app.core.context import ServerContext
from app.core.dependencies import Context, get_current_time
from app.core.errors import InvalidSessionError, SessionRevokedError
from app.core.resources import Resource
from app.sync.change_broker import ChangeBroker
from app.sync.schemas import ChangeEvent, SocketCredentials

CREDENTIALS_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20.0
SESSION_ENDED_CLOSE_CODE = 4401
SESSION_RESOURCES = {Resource.ACCOUNT, Resource.MEMBERS}

router = APIRouter()


async def authenticate_business_id(context: ServerContext, token: str) -> UUID:
    async with context.session_factory() as db_session:
        auth_session = await authenticate_token(db_session, token, await get_current_time())
        return auth_session.member.business_id


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), CREDENTIALS_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketCredentials.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def forward_changes(websocket: WebSocket, context: ServerContext, token: str) -> None:
    broker: ChangeBroker = websocket.app.state.change_broker
    with broker.open_subscription(await authenticate_business_id(context, token)) as subscription:
        disconnect_task = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _task: subscription.change_event.set())
        while True:
            resources = await subscription.take_changes(HEARTBEAT_INTERVAL_SECONDS)
            # Expiry changes no row, so heartbeats check the session too.
            if not resources or resources & SESSION_RESOURCES:
                await authenticate_business_id(context, token)
            if disconnect_task.done():
                return
            await websocket.send_text(ChangeEvent(resources=sorted(resources)).model_dump_json())


@router.websocket("/events")
async def stream_change_events(websocket: WebSocket, context: Context) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            await forward_changes(websocket, context, await receive_token(websocket))
        except (InvalidSessionError, SessionRevokedError) as error:
            await websocket.close(SESSION_ENDED_CLOSE_CODE, error.code)
        except (TimeoutError, ValidationError):
            await websocket.close(WS_1008_POLICY_VIOLATION, "the first message must be JSON with a token")
