"""What every PaymentGateway must do. docs/payment-gateways.md shows how to run this on an operator's class."""

import asyncio
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest
from pydantic import ImportString
from pydantic_settings import BaseSettings

from app.payments.gateway import AccountRequest, ChargeRequest, Reader, RefundRequest
from dev.fake_gateway import APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER, FakePaymentGateway
from tests.support.actors import read_json


class ContractSettings(BaseSettings, env_prefix="CONTRACT_"):
    gateway: ImportString | None = None
    account_id: str | None = None
    approved_card: str = APPROVED_CARD_NUMBER
    declined_card: str = DECLINED_CARD_NUMBER
    expiry_year: int = 2035


CONTRACT = ContractSettings()
ACCOUNT_REQUEST = AccountRequest(uuid4(), "Alder Street Bodywork", "owner@example.com", "US", "USD")


@pytest.fixture
def create_gateway(settings):
    return CONTRACT.gateway or (lambda: FakePaymentGateway(settings))


@pytest.fixture
def gateway(create_gateway):
    return create_gateway()


@pytest.fixture
async def tokenize_card(app, gateway):
    # Only the fake's tokenization route is part of the application.
    transport = None if CONTRACT.gateway else httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as http_client:

        async def tokenize_card(card_number):
            card = {"number": card_number, "expiryMonth": 12, "expiryYear": CONTRACT.expiry_year, "cvc": "123"}
            return read_json(await http_client.post(gateway.get_tokenization_url(), json=card))["cardToken"]

        yield tokenize_card


@pytest.fixture
async def account_id(gateway):
    return CONTRACT.account_id or (await gateway.connect_account(ACCOUNT_REQUEST)).account_id


@pytest.fixture
async def charge_request(account_id, tokenize_card):
    return ChargeRequest(account_id, uuid4(), 1600, "USD", await tokenize_card(CONTRACT.approved_card))


@pytest.fixture
async def refund_request(gateway, charge_request):
    """A refund of 1000 cents from a succeeded charge of 1600."""
    await gateway.charge(charge_request)
    return RefundRequest(charge_request.account_id, uuid4(), charge_request.payment_id, 1000, "USD")


async def test_connecting_twice_does_not_create_a_second_account(gateway):
    first_connection = await gateway.connect_account(ACCOUNT_REQUEST)

    assert (await gateway.connect_account(ACCOUNT_REQUEST)).account_id == first_connection.account_id


async def test_connection_has_an_account_or_an_onboarding_page(gateway):
    connection = await gateway.connect_account(ACCOUNT_REQUEST)

    assert connection.account_id or connection.onboarding_url


async def test_approved_card_succeeds_with_a_reference(gateway, charge_request):
    result = await gateway.charge(charge_request)

    assert (result.status, bool(result.provider_ref)) == ("succeeded", True)


async def test_declined_card_fails_without_an_exception(gateway, charge_request, tokenize_card):
    result = await gateway.charge(replace(charge_request, card_token=await tokenize_card(CONTRACT.declined_card)))

    assert result.status == "failed"


async def test_unknown_token_fails_without_an_exception(gateway, charge_request):
    assert (await gateway.charge(replace(charge_request, card_token="unknown"))).status == "failed"


async def test_repeated_payment_id_returns_the_first_result_whatever_the_token(gateway, charge_request, tokenize_card):
    first_result = await gateway.charge(charge_request)

    result = await gateway.charge(replace(charge_request, card_token=await tokenize_card(CONTRACT.declined_card)))

    assert result == first_result


async def test_concurrent_instances_charge_one_payment_id_once(create_gateway, charge_request):
    results = await asyncio.gather(create_gateway().charge(charge_request), create_gateway().charge(charge_request))

    assert len({result.provider_ref for result in results if result.status != "pending"}) == 1


async def test_charge_is_known_after_a_restart(create_gateway, charge_request):
    result = await create_gateway().charge(charge_request)

    assert await create_gateway().get_charge(charge_request.account_id, charge_request.payment_id) == result


async def test_unknown_payment_id_has_no_charge(gateway, account_id):
    assert await gateway.get_charge(account_id, uuid4()) is None


async def test_repeated_refund_id_returns_the_first_result(gateway, refund_request):
    first_result = await gateway.refund(refund_request)

    assert (first_result.status, await gateway.refund(refund_request)) == ("succeeded", first_result)


@pytest.mark.parametrize(("amount_cents", "expected_status"), [(600, "succeeded"), (601, "failed")])
async def test_refunds_are_limited_to_the_charge(gateway, refund_request, amount_cents, expected_status):
    await gateway.refund(refund_request)

    result = await gateway.refund(replace(refund_request, refund_id=uuid4(), amount_cents=amount_cents))

    assert result.status == expected_status


async def test_readers_are_listed(gateway, account_id):
    assert all(isinstance(reader, Reader) for reader in await gateway.list_readers(account_id))
