import signal
from datetime import timedelta

import httpx
import pytest

from app.payments.reconciliation import reconcile_payments
from dev.fake_gateway import APPROVED_CARD_NUMBER, generate_card_token
from dev.processes import wait_until_healthy
from tests.support.api_process import run_api_process
from tests.support.factories import build_booking_body, create_appointment
from tests.support.payments import connect_payment_account, list_ledger_amounts, reconcile_after


@pytest.fixture
def crashing_server(context):
    """The process and the URL of a server that is killed by its first charge."""
    with run_api_process(context.settings, "tests.payments.crashing_server") as (server_url, process):
        wait_until_healthy(server_url, process)
        yield process, server_url


@pytest.fixture
async def interrupted_booking(context, crashing_server, owner, service):
    """A customer has been charged a deposit, and the server died before it created the appointment."""
    process, server_url = crashing_server
    await connect_payment_account(owner, payAtBooking="deposit")
    body = build_booking_body(service, cardToken=generate_card_token(APPROVED_CARD_NUMBER))
    async with httpx.AsyncClient(base_url=server_url, timeout=60) as network_client:
        with pytest.raises(httpx.TransportError):
            await network_client.post(f"/public/businesses/{owner.business['slug']}/bookings", json=body)
    assert process.wait(timeout=60) == -signal.SIGKILL
    assert (await list_ledger_amounts(context, owner), await owner.list_items("/appointments")) == ([1600], [])


@pytest.mark.usefixtures("interrupted_booking")
async def test_worker_in_another_process_books_the_appointment_after_a_crash(context, clock, owner):
    await reconcile_after(context, clock, timedelta(minutes=3))

    [appointment] = await owner.list_items("/appointments")
    assert (appointment["paymentState"], await list_ledger_amounts(context, owner)) == ("deposit_paid", [1600])


@pytest.mark.usefixtures("interrupted_booking")
async def test_worker_refunds_after_a_crash_when_the_slot_is_gone(context, clock, owner, service):
    clock.shift(timedelta(minutes=15))
    await create_appointment(owner, service)

    await reconcile_payments(context)
    await reconcile_payments(context)

    assert await list_ledger_amounts(context, owner) == [1600, -1600]
