import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from app.messaging.delivery import deliver_due_messages
from app.payments.reconciliation import reconcile_payments
from dev.fake_gateway import APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER, generate_card_token
from tests.support.actors import read_error, read_json
from tests.support.factories import (
    create_appointment,
    create_booking,
    create_service,
    list_slots,
    send_appointment_edit,
    send_booking,
    update_business,
    update_status,
)
from tests.support.payments import (
    connect_payment_account,
    get_balance,
    list_ledger_amounts,
    raise_connection_error,
    reconcile_after,
)
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant


@pytest.fixture(autouse=True)
async def deposit_policy(owner):
    await connect_payment_account(owner, payAtBooking="deposit")


async def send_paid_booking(owner, service, card_number=APPROVED_CARD_NUMBER, **fields):
    return await send_booking(owner, service, cardToken=generate_card_token(card_number), **fields)


async def create_paid_booking(owner, service):
    return await create_booking(owner, service, cardToken=generate_card_token(APPROVED_CARD_NUMBER))


async def list_payment_states(owner):
    return [appointment["paymentState"] for appointment in await owner.list_items("/appointments")]


async def test_default_deposit_on_8000_cents_charges_1600(context, http_client, owner, service):
    card = {"number": "4242 4242 4242 4242", "expiryMonth": 12, "expiryYear": 2030, "cvc": "123"}
    token_response = await http_client.post(context.adapters.payment_gateway.get_tokenization_url(), json=card)

    appointment = await create_booking(owner, service, **read_json(token_response))

    [payment] = await owner.list_items("/payments", appointmentId=appointment["id"])
    assert (payment["amountCents"], payment["kind"], payment["status"]) == (1600, "deposit", "succeeded")
    assert (appointment["paymentState"], appointment["balanceCents"]) == ("deposit_paid", 6400)


async def test_full_payment_includes_tax(context, owner, service):
    await update_business(owner, payAtBooking="full", taxRatePpm=88_750)

    appointment = await create_paid_booking(owner, service)

    assert (appointment["paymentState"], await list_ledger_amounts(context, owner)) == ("paid", [8710])


async def test_service_with_a_zero_deposit_needs_no_card(owner):
    appointment = await create_booking(owner, await create_service(owner, depositCents=0))

    assert appointment["paymentState"] == "unpaid"


async def test_booking_without_a_card_is_refused(owner, service):
    assert read_error(await send_booking(owner, service)) == (422, "validation_failed")


async def test_declined_card_leaves_no_appointment_and_no_client(owner, service):
    response = await send_paid_booking(owner, service, DECLINED_CARD_NUMBER)

    assert read_error(response) == (402, "payment_declined")
    assert (await owner.list_items("/appointments"), await owner.list_items("/clients")) == ([], [])


async def test_declined_booking_can_be_paid_with_another_card(owner, service):
    booking_id = str(uuid4())
    await send_paid_booking(owner, service, DECLINED_CARD_NUMBER, id=booking_id)

    assert (await send_paid_booking(owner, service, id=booking_id)).status_code == 201


async def test_two_paying_customers_racing_for_one_slot_cause_one_charge(context, owner, service):
    responses = await asyncio.gather(send_paid_booking(owner, service), send_paid_booking(owner, service))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await list_ledger_amounts(context, owner) == [1600]


async def test_double_submit_books_and_charges_once(context, owner, service):
    booking_id = str(uuid4())

    first_response, second_response = await asyncio.gather(
        send_paid_booking(owner, service, id=booking_id), send_paid_booking(owner, service, id=booking_id)
    )

    assert read_json(first_response) == read_json(second_response)
    assert await list_ledger_amounts(context, owner) == [1600]


async def test_pending_payment_holds_the_slot_without_an_appointment(owner, service):
    response = await send_paid_booking(owner, service, TIMEOUT_CARD_NUMBER)

    assert (response.status_code, await list_payment_states(owner)) == (202, [])
    assert build_instant("10:00") not in await list_slots(owner, service)


@pytest.mark.parametrize("card_token", [None, "tok_approve_4242_second"])
async def test_retry_after_a_timeout_books_with_one_charge(context, owner, service, card_token):
    booking_id = str(uuid4())
    await send_paid_booking(owner, service, TIMEOUT_CARD_NUMBER, id=booking_id)

    await send_booking(owner, service, id=booking_id, cardToken=card_token)

    assert (await list_payment_states(owner), await list_ledger_amounts(context, owner)) == (["deposit_paid"], [1600])


async def test_worker_books_a_timed_out_payment_at_the_accepted_price(context, clock, owner, service):
    await send_paid_booking(owner, service, TIMEOUT_CARD_NUMBER)
    await owner.put(f"/services/{service['id']}", service | {"priceCents": 9900})

    await reconcile_after(context, clock, timedelta(minutes=11))

    [appointment] = await owner.list_items("/appointments")
    assert (appointment["paymentState"], appointment["balanceCents"]) == ("deposit_paid", 6400)


async def test_late_success_whose_slot_is_gone_is_refunded(context, clock, owner, service):
    await send_paid_booking(owner, service, TIMEOUT_CARD_NUMBER)
    clock.shift(timedelta(minutes=11))
    await create_appointment(owner, service)

    await reconcile_payments(context)
    await reconcile_payments(context)

    assert (await list_payment_states(owner), await list_ledger_amounts(context, owner)) == (["unpaid"], [1600, -1600])


async def test_customer_is_told_when_a_late_success_is_refunded(context, clock, smtp_server, owner, service):
    await send_paid_booking(owner, service, TIMEOUT_CARD_NUMBER)
    await create_appointment(owner, service, overrideConflict=True)

    await reconcile_after(context, clock, timedelta(minutes=1))
    await deliver_due_messages(context)

    [message] = smtp_server.list_messages("jordan@example.com")
    assert "refunding the whole payment" in get_text_body(message)


@pytest.mark.parametrize(("elapsed_min", "expected_status"), [(9, "pending"), (10, "failed")])
async def test_charge_unknown_to_the_gateway_fails_after_10_minutes(
    context, clock, monkeypatch, owner, service, elapsed_min, expected_status
):
    monkeypatch.setattr(context.adapters.payment_gateway, "charge", raise_connection_error)
    await send_paid_booking(owner, service)

    await reconcile_after(context, clock, timedelta(minutes=elapsed_min))

    [payment] = await owner.list_items("/payments")
    assert payment["status"] == expected_status


async def test_rescheduling_keeps_the_deposit(context, owner, service):
    appointment = await create_paid_booking(owner, service)

    read_json(await send_appointment_edit(owner, appointment, startsAt=build_instant("14:00")))

    assert await get_balance(owner, appointment) == ("deposit_paid", 6400)
    assert await list_ledger_amounts(context, owner) == [1600]


async def test_worker_sends_the_refund_of_a_cancellation(context, owner, service):
    appointment = await create_paid_booking(owner, service)
    await update_status(owner, appointment, "cancelled", refundPrepayment=True)

    await reconcile_payments(context)

    assert (await list_payment_states(owner), await list_ledger_amounts(context, owner)) == (
        ["refunded"],
        [1600, -1600],
    )
