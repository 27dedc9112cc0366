import pytest

from tests.support.factories import create_service


@pytest.fixture
async def shared_service(owner, full_member):
    """Offered by owner and by full_member."""
    return await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])
