import pytest

from tests.support.factories import create_appointment
from tests.support.payments import connect_payment_account


@pytest.fixture
async def appointment(owner, service):
    """An unpaid appointment for 8000 cents, in a business that takes cards."""
    await connect_payment_account(owner)
    return await create_appointment(owner, service)
