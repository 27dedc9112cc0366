import asyncio
import json
from contextlib import AsyncExitStack

import pytest
import uvicorn
from sqlalchemy import func, select, text, update
from websockets.asyncio.client import connect

from app.core.resources import Resource
from app.members.models import Member, MemberStatus
from app.services.models import Service
from app.sync import events_router
from app.sync.change_listener import APPLICATION_NAME
from dev.processes import run_python_process
from tests.support.factories import create_booking, create_client, create_service
from tests.support.polling import wait_until

TIMEOUT_SECONDS = 20
RENAME_SERVICES_SCRIPT = """
import asyncio, sys, asyncpg

async def rename_services():
    connection = await asyncpg.connect(sys.argv[1])
    await connection.execute("UPDATE services SET name = 'Reiki'")
    await connection.close()

asyncio.run(rename_services())
"""


@pytest.fixture(scope="module")
async def events_url(app):
    server = uvicorn.Server(uvicorn.Config(app, host="127.0.0.1", port=0, lifespan="off", log_config=None))
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"ws://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}/events"
    server.should_exit = True
    await server_task


@pytest.fixture
async def open_socket(events_url, context):
    async with AsyncExitStack() as exit_stack:

        async def open_with_message(first_message):
            socket = await exit_stack.enter_async_context(connect(events_url, proxy=None))
            await socket.send(first_message)
            return socket

        yield open_with_message


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def subscribe_actor(open_socket, actor):
    socket = await open_socket(json.dumps({"token": actor.token}))
    await receive_event(socket)
    return socket


async def wait_for_close(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code, socket.close_reason


async def test_first_event_names_every_resource(open_socket, owner):
    socket = await open_socket(json.dumps({"token": owner.token}))

    assert await receive_event(socket) == {"resources": sorted(Resource)}


async def test_event_has_the_resource_name_and_no_record_data(open_socket, owner):
    socket = await subscribe_actor(open_socket, owner)

    await create_client(owner)

    assert await receive_event(socket) == {"resources": ["clients"]}


async def test_public_booking_reaches_a_colleague(open_socket, owner, service, full_member):
    socket = await subscribe_actor(open_socket, full_member)

    await create_booking(owner, service)

    assert "appointments" in (await receive_event(socket))["resources"]


async def test_commit_of_another_process_is_forwarded(open_socket, owner, service, settings):
    socket = await subscribe_actor(open_socket, owner)

    with run_python_process(["-c", RENAME_SERVICES_SCRIPT, settings.database_url], {}):
        event = await receive_event(socket)

    assert event == {"resources": ["services"]}


async def test_session_renewal_is_not_a_change(open_socket, owner):
    socket = await subscribe_actor(open_socket, owner)

    (await owner.post("/auth/session/renew", {"deviceName": "iPhone"})).raise_for_status()
    await create_client(owner)

    assert await receive_event(socket) == {"resources": ["clients"]}


async def test_change_of_another_business_is_not_forwarded(open_socket, owner, other_owner):
    socket = await subscribe_actor(open_socket, owner)

    await create_client(other_owner)
    await create_service(owner)

    assert await receive_event(socket) == {"resources": ["services"]}


async def test_rolled_back_change_is_not_forwarded(open_socket, owner, service, db_session):
    socket = await subscribe_actor(open_socket, owner)

    await db_session.execute(update(Service).values(name="Reiki"))
    await db_session.rollback()
    await create_client(owner)

    assert await receive_event(socket) == {"resources": ["clients"]}


async def test_idle_socket_gets_a_heartbeat(open_socket, owner, monkeypatch):
    monkeypatch.setattr(events_router, "HEARTBEAT_INTERVAL_SECONDS", 0.05)

    socket = await subscribe_actor(open_socket, owner)

    assert await receive_event(socket) == {"resources": []}


async def test_listener_recovers_from_a_dropped_connection(open_socket, owner, db_session):
    socket = await subscribe_actor(open_socket, owner)
    listener_process_id = await db_session.scalar(
        text("SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND application_name = :name"),
        {"name": APPLICATION_NAME},
    )

    await db_session.execute(select(func.pg_terminate_backend(listener_process_id)))
    recovery_event = await receive_event(socket)
    await create_client(owner)

    assert [recovery_event, await receive_event(socket)] == [
        {"resources": sorted(Resource)},
        {"resources": ["clients"]},
    ]


async def test_unknown_token_is_refused(open_socket):
    socket = await open_socket(json.dumps({"token": "unknown"}))

    assert await wait_for_close(socket) == (4401, "invalid_session")


@pytest.mark.parametrize("first_message", ["token", "{}", '{"token": 1}', b"\x00"])
async def test_malformed_credentials_are_refused(open_socket, first_message):
    socket = await open_socket(first_message)

    assert (await wait_for_close(socket))[0] == 1008


async def test_socket_closes_at_sign_out(open_socket, owner):
    socket = await subscribe_actor(open_socket, owner)

    await owner.post("/auth/logout")

    assert (await wait_for_close(socket))[0] == 4401


async def test_socket_closes_when_its_member_is_deactivated(open_socket, full_member, db_session):
    socket = await subscribe_actor(open_socket, full_member)

    await db_session.execute(
        update(Member).where(Member.id == full_member.member["id"]).values(status=MemberStatus.DEACTIVATED)
    )
    await db_session.commit()

    assert await wait_for_close(socket) == (4401, "session_revoked")


async def test_disconnect_releases_the_subscription(app, open_socket, owner):
    socket = await subscribe_actor(open_socket, owner)

    await socket.close()

    assert await wait_until(lambda: not app.state.change_broker.subscriptions_by_business_id)
