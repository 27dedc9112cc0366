"""Each test process has its own migrated database, which is emptied after every test."""

import gc

import httpx
import pytest
import uvloop
from hypothesis import settings as hypothesis_settings
from time_machine import travel

from app.members.models import MemberRole
from dev.application import create_dev_app
from dev.databases import create_temporary_database
from dev.password_hashing import use_low_cost_hasher
from dev.settings import DevSettings
from tests.support.accounts import Mailbox
from tests.support.database import delete_all_rows
from tests.support.factories import create_appointment, create_service
from tests.support.members import add_member, add_owner
from tests.support.sample_practice import create_sample_practice
from tests.support.smtp_catcher import SmtpCatcher
from tests.support.times import INITIAL_TIME

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_asyncio_loop_factories():
    return {"uvloop": uvloop.new_event_loop}


def pytest_collection_finish():
    # Each full garbage collection would otherwise traverse every module and collected test.
    gc.freeze()


def create_http_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=app.state.context.settings.public_url)


@pytest.fixture(scope="session", autouse=True)
def low_cost_hasher():
    """Child processes, such as those of tests/production, keep the real parameters."""
    with use_low_cost_hasher():
        yield


@pytest.fixture(scope="session")
def smtp_server():
    smtp_catcher = SmtpCatcher()
    smtp_catcher.start()
    yield smtp_catcher
    smtp_catcher.stop()


@pytest.fixture(scope="session")
def settings(smtp_server):
    with create_temporary_database("effleur_pytest", is_durable=False) as database_url:
        yield DevSettings(
            database_url=database_url,
            database_pool_size=4,
            smtp_url=smtp_server.url,
            public_url="https://effleur.example.com",
            public_rate_limit="100000/minute",
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_dev_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def clock(time_machine):
    """Starts at INITIAL_TIME and keeps ticking. `clock.move_to(instant)` and `clock.shift(delta)` change it."""
    time_machine.move_to(INITIAL_TIME)
    return time_machine


@pytest.fixture
async def context(app, clock, smtp_server):
    context = app.state.context
    yield context
    await delete_all_rows(context)
    smtp_server.messages.clear()
    context.adapters.sms_sender.sent_messages.clear()


@pytest.fixture
async def db_session(context):
    async with context.session_factory() as db_session:
        yield db_session


@pytest.fixture
async def http_client(app, context):
    async with create_http_client(app) as http_client:
        yield http_client


@pytest.fixture
def mailbox(context, smtp_server):
    return Mailbox(context, smtp_server)


@pytest.fixture
async def owner(context, http_client):
    """The owner of a published practice in America/New_York, who works 09:00-17:00 every day."""
    return await add_owner(context, http_client, "Alder Street Bodywork", "alder-street-bodywork")


@pytest.fixture
async def service(owner):
    """60 minutes at 8000 cents, with no buffer, assigned to owner."""
    return await create_service(owner)


@pytest.fixture
async def appointment(owner, service):
    """On MONDAY at 10:00, with owner."""
    return await create_appointment(owner, service)


@pytest.fixture
async def full_member(context, owner):
    return await add_member(context, owner, MemberRole.FULL, "Daniel Reyes")


@pytest.fixture
async def shared_service(owner, full_member):
    """Offered by owner and by full_member."""
    return await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])


@pytest.fixture
async def partial_member(context, owner):
    return await add_member(context, owner, MemberRole.PARTIAL, "Priya Shah")


@pytest.fixture
async def other_owner(context, http_client):
    """The owner of an unrelated published practice."""
    return await add_owner(context, http_client, "Birch Studio", "birch-studio")


@pytest.fixture(scope="module")
async def practice(app):
    """A module that uses this SamplePractice cannot use `context`, which empties the database after a test."""
    with travel(INITIAL_TIME):
        async with create_http_client(app) as http_client:
            yield await create_sample_practice(app, http_client)
    await delete_all_rows(app.state.context)
