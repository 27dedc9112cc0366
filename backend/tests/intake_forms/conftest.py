import pytest

from tests.support.factories import create_client
from tests.support.intake_forms import create_form_url
from tests.support.messages import CLIENT_EMAIL


@pytest.fixture
async def client(owner):
    return await create_client(owner, email=CLIENT_EMAIL)


@pytest.fixture
async def form_url(owner, client):
    return await create_form_url(owner, client)
