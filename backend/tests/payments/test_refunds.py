import asyncio
from uuid import uuid4

import pytest

from dev.fake_gateway import DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER
from tests.support.actors import read_error, read_json
from tests.support.appointments import complete_appointment
from tests.support.factories import send_appointment_edit, update_status
from tests.support.payments import (
    build_card_fields,
    create_payment,
    create_refund,
    get_balance,
    list_ledger_amounts,
    raise_connection_error,
    refuse_refund,
    send_refund,
)


@pytest.fixture
async def payment(owner, appointment):
    """8000 cents and a tip of 1000, by card."""
    return await create_payment(owner, appointment, amountCents=9000, tipCents=1000, **build_card_fields())


async def get_refundable_cents(owner, payment):
    return read_json(await owner.get(f"/payments/{payment['id']}"))["refundableCents"]


async def test_refund_defaults_to_all_that_remains(context, owner, payment):
    await create_refund(owner, payment, amountCents=2000)

    await create_refund(owner, payment)

    assert await list_ledger_amounts(context, owner) == [9000, -2000, -7000]


async def test_tip_is_returned_last(owner, payment):
    refund = await create_refund(owner, payment, amountCents=8250)

    assert (refund["originalPaymentId"], refund["tipCents"]) == (payment["id"], 250)


@pytest.mark.parametrize(("amount_cents", "expected_state"), [(8000, "paid"), (9000, "refunded")])
async def test_refund_does_not_reopen_a_finished_appointment(owner, appointment, payment, amount_cents, expected_state):
    await complete_appointment(owner, appointment)

    await create_refund(owner, payment, amountCents=amount_cents)

    assert await get_balance(owner, appointment) == (expected_state, 0)


async def test_refund_reopens_the_balance_of_an_upcoming_appointment(owner, appointment, payment):
    await create_refund(owner, payment, amountCents=3000)

    assert await get_balance(owner, appointment) == ("deposit_paid", 3000)


async def test_completion_keeps_the_balance_that_a_refund_reopened(owner, appointment, payment):
    await create_refund(owner, payment, amountCents=3000)

    await complete_appointment(owner, appointment)

    assert await get_balance(owner, appointment) == ("deposit_paid", 3000)


async def test_checkout_of_a_completed_visit_counts_only_the_earlier_refund(owner, appointment, payment):
    earlier_refund = await create_refund(owner, payment, amountCents=3000)
    await complete_appointment(owner, appointment)
    await create_refund(owner, payment, amountCents=1000)

    checkout = read_json(await owner.get(f"/appointments/{appointment['id']}/checkout"))

    assert checkout["reopeningRefundIds"] == [earlier_refund["id"]]


async def test_refund_with_a_no_show_does_not_reopen_the_balance(owner, appointment):
    await create_payment(owner, appointment)

    await update_status(owner, appointment, "no_show", refundPrepayment=True)

    assert await get_balance(owner, appointment) == ("refunded", 0)


async def test_refund_settles_an_overpayment_after_a_price_reduction(owner, appointment, payment):
    read_json(await send_appointment_edit(owner, await complete_appointment(owner, appointment), priceCents=6000))

    await create_refund(owner, payment, amountCents=2000)

    assert await get_balance(owner, appointment) == ("paid", 0)


async def test_concurrent_refunds_never_exceed_the_payment(context, owner, payment):
    responses = await asyncio.gather(*(send_refund(owner, payment, amountCents=4000) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 200, 422, 422, 422]
    assert await list_ledger_amounts(context, owner) == [9000, -4000, -4000]


async def test_repeated_refund_id_refunds_once(context, owner, payment):
    fields = {"id": str(uuid4()), "amountCents": 2000}

    await asyncio.gather(create_refund(owner, payment, **fields), create_refund(owner, payment, **fields))

    assert await list_ledger_amounts(context, owner) == [9000, -2000]


async def test_pending_refund_reserves_its_amount(context, monkeypatch, owner, payment):
    monkeypatch.setattr(context.adapters.payment_gateway, "refund", raise_connection_error)

    refund = await create_refund(owner, payment, amountCents=2000)

    assert (refund["status"], await get_refundable_cents(owner, payment)) == ("pending", 7000)


async def test_failed_refund_releases_its_amount(context, monkeypatch, owner, payment):
    monkeypatch.setattr(context.adapters.payment_gateway, "refund", refuse_refund)

    refund = await create_refund(owner, payment)

    assert (refund["status"], await get_refundable_cents(owner, payment)) == ("failed", 9000)


async def test_cash_refund_succeeds_without_the_gateway(context, owner, appointment):
    refund = await create_refund(owner, await create_payment(owner, appointment, method="cash"))

    assert (refund["status"], await list_ledger_amounts(context, owner)) == ("succeeded", [])


@pytest.mark.parametrize("card_number", [DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER])
async def test_charge_that_has_not_succeeded_cannot_be_refunded(owner, appointment, card_number):
    payment = await create_payment(owner, appointment, **build_card_fields(card_number))

    assert read_error(await send_refund(owner, payment)) == (422, "validation_failed")


async def test_refund_cannot_be_refunded(owner, payment):
    assert read_error(await send_refund(owner, await create_refund(owner, payment))) == (422, "validation_failed")
