"""Each test process has its own migrated database, which is emptied after every test."""

import httpx
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from app.businesses.models import Business
from app.core.database import Base
from app.members.models import MemberRole
from dev.application import create_dev_app
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from tests.support.actors import add_member, sign_up_owner
from tests.support.factories import create_service, publish_practice, set_work_hours
from tests.support.smtp_catcher import SmtpCatcher
from tests.support.times import INITIAL_TIME

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_server():
    smtp_catcher = SmtpCatcher()
    smtp_catcher.start()
    yield smtp_catcher
    smtp_catcher.stop()


@pytest.fixture(scope="session")
def settings(smtp_server):
    with create_temporary_database("effleur_pytest") as database_url:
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
    async with context.session_factory.begin() as db_session:
        await db_session.execute(delete(Business))
        for table in reversed(Base.metadata.sorted_tables):
            await db_session.execute(delete(table))
    smtp_server.messages.clear()
    context.adapters.sms_sender.sent_messages.clear()


@pytest.fixture
async def db_session(context):
    async with context.session_factory() as db_session:
        yield db_session


@pytest.fixture
async def http_client(app, context):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url=context.settings.public_url) as http_client:
        yield http_client


@pytest.fixture
async def owner(http_client):
    """The owner of a published practice in America/New_York, who works 09:00-17:00 every day."""
    return await publish_practice(await sign_up_owner(http_client))


@pytest.fixture
async def service(owner):
    """60 minutes at 8000 cents, with no buffer, assigned to owner."""
    return await create_service(owner)


@pytest.fixture
async def full_member(context, owner):
    actor = await add_member(context, owner, MemberRole.FULL, "Daniel Reyes")
    await set_work_hours(actor)
    return actor


@pytest.fixture
async def partial_member(context, owner):
    actor = await add_member(context, owner, MemberRole.PARTIAL, "Priya Shah")
    await set_work_hours(actor)
    return actor


@pytest.fixture
async def other_owner(http_client):
    """The owner of an unrelated published practice."""
    return await publish_practice(await sign_up_owner(http_client, name="Birch Studio"))
