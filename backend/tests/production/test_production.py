import asyncio
import json
from datetime import UTC, datetime, timedelta

import asyncpg
import httpx
import pytest

from dev.demo.logins import OWNER_SESSION_TOKEN
from dev.processes import find_free_port, wait_until_healthy
from tests.support.actors import generate_email, read_error, sign_up_owner
from tests.support.factories import create_booking, create_service, publish_practice
from tests.support.polling import wait_until
from tests.support.races import COUNT_BLOCKED_QUERIES
from tests.support.times import build_instant

TERMINATE_CONNECTIONS = """
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


@pytest.fixture
async def connection(deployment):
    connection = await asyncpg.connect(deployment.environment["DATABASE_URL"])
    yield connection
    await connection.close()


async def read_request_log(deployment, response):
    """Return the log line of the request that produced response."""

    def find_line():
        lines = deployment.log_path.read_text().splitlines()
        return next((line for line in lines if response.headers["X-Request-ID"] in line), None)

    return await wait_until(find_line)


async def test_sign_up_and_booking_lead_to_a_confirmation_email(production_client, smtp_server):
    owner = await publish_practice(await sign_up_owner(production_client))
    starts_at = build_instant("10:00", (datetime.now(UTC) + timedelta(weeks=1)).date())
    email = generate_email()

    await create_booking(owner, await create_service(owner), startsAt=starts_at, email=email)

    [message] = await wait_until(lambda: smtp_server.list_messages(email))
    assert message["From"].addresses[0].display_name == owner.business["name"]


async def test_fixed_test_token_is_refused(production_client):
    response = await production_client.get("/auth/session", headers={"Authorization": f"Bearer {OWNER_SESSION_TOKEN}"})

    assert read_error(response) == (401, "invalid_session")


async def test_dev_routes_do_not_exist(production_client):
    assert read_error(await production_client.post("/dev/card-tokens", json={})) == (404, "not_found")


async def test_deep_link_of_the_desktop_app_is_served(production_client):
    response = await production_client.get("/app/clients", headers={"Accept": "text/html"})

    assert response.text == "<title>Effleur</title>"


@pytest.mark.parametrize("path", ["/manage/secret-value", "/clients?query=secret-value", "/unknown/secret-value"])
async def test_request_log_omits_path_and_query_values(deployment, production_client, path):
    log_line = await read_request_log(deployment, await production_client.get(path))

    assert "secret-value" not in log_line


async def test_request_log_has_the_address_that_the_proxy_appended(deployment, production_client):
    response = await production_client.get("/health", headers={"X-Forwarded-For": "192.0.2.1, 203.0.113.7"})

    assert json.loads(await read_request_log(deployment, response))["ip_address"] == "203.0.113.7"


async def test_first_request_after_the_database_drops_all_connections_succeeds(connection, production_client):
    await connection.execute(TERMINATE_CONNECTIONS)

    assert (await production_client.get("/health")).status_code == 200


async def test_sigterm_lets_a_running_request_finish(deployment, connection):
    port = find_free_port()
    with deployment.run_command("api", PORT=str(port)) as api_process:
        wait_until_healthy(f"http://127.0.0.1:{port}", api_process)
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=60) as http_client:
            owner = await sign_up_owner(http_client)
            async with connection.transaction():
                await connection.execute("SELECT FROM businesses FOR UPDATE")
                blocked_request = asyncio.create_task(create_service(owner))
                await wait_until(lambda: connection.fetchval(COUNT_BLOCKED_QUERIES))
                api_process.terminate()

            assert (await blocked_request)["name"] == "Deep tissue"
