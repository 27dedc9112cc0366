import pytest

from tests.support.actors import sign_up_owner


@pytest.fixture
async def new_owner(http_client):
    """An owner who has only signed up, so their email is unverified."""
    return await sign_up_owner(http_client)


@pytest.fixture
def email(new_owner):
    return new_owner.member["email"]
