import pytest

from tests.support.factories import create_client


@pytest.fixture
async def client(owner):
    """Has the email and phone of the default public booking."""
    return await create_client(owner, firstName="Jordan", email="jordan@example.com", phone="+12025550123")
