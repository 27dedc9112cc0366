from dataclasses import replace

import pytest

from app.payments.gateway import AccountConnection
from tests.support.actors import read_error, read_json
from tests.support.factories import create_booking, update_business
from tests.support.payments import build_card_fields, create_payment, raise_connection_error, send_payment
from tests.support.times import build_instant

ONBOARDING_URL = "https://gateway.example.com/onboarding"


@pytest.fixture
def remove_gateway(app, context):
    """Yield a function that makes the server behave as if PAYMENT_GATEWAY were unset."""

    def remove_gateway():
        app.state.context = replace(context, adapters=replace(context.adapters, payment_gateway=None))

    yield remove_gateway
    app.state.context = context


async def require_onboarding(_request):
    return AccountConnection(onboarding_url=ONBOARDING_URL)


async def test_connected_account_provides_the_tokenization_url(owner):
    await owner.post("/payments/account")

    assert read_json(await owner.get("/payments/account"))["tokenizationUrl"] == "/dev/card-tokens"


async def test_only_the_owner_connects_the_account(full_member):
    assert read_error(await full_member.post("/payments/account")) == (403, "access_denied")


async def test_account_stays_unconnected_until_onboarding_is_complete(context, monkeypatch, owner):
    monkeypatch.setattr(context.adapters.payment_gateway, "connect_account", require_onboarding)

    account = read_json(await owner.post("/payments/account"))

    assert (account["paymentAccountId"], account["onboardingUrl"]) == (None, ONBOARDING_URL)


async def test_unreachable_gateway_is_reported(context, monkeypatch, owner):
    monkeypatch.setattr(context.adapters.payment_gateway, "connect_account", raise_connection_error)

    assert read_error(await owner.post("/payments/account")) == (424, "gateway_unavailable")


async def test_connected_account_lists_its_readers(owner):
    await owner.post("/payments/account")

    assert [reader["name"] for reader in await owner.list_items("/payments/readers")] == ["Front desk reader"]


async def test_card_is_refused_without_a_gateway(remove_gateway, owner, appointment):
    remove_gateway()

    response = await send_payment(owner, appointment, **build_card_fields())

    assert response.json()["fieldErrors"] == {"method": "Card payments aren’t set up."}


@pytest.mark.parametrize("method", ["cash", "external"])
async def test_manual_payment_works_without_a_gateway(remove_gateway, owner, appointment, method):
    remove_gateway()

    assert (await create_payment(owner, appointment, method=method))["status"] == "succeeded"


@pytest.mark.usefixtures("appointment")
async def test_booking_needs_no_deposit_without_a_gateway(remove_gateway, owner, service):
    await update_business(owner, payAtBooking="deposit")
    remove_gateway()

    assert (await create_booking(owner, service, startsAt=build_instant("14:00")))["paymentState"] == "unpaid"
