import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.fake_gateway import DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER
from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, update_business, update_status
from tests.support.payments import (
    build_card_fields,
    create_payment,
    get_balance,
    list_ledger_amounts,
    raise_connection_error,
    reload_appointment,
    send_payment,
)


async def send_discount(actor, appointment, **fields):
    return await actor.put(f"/appointments/{appointment['id']}/discount", fields)


async def test_card_is_charged_with_the_tip_which_does_not_count_towards_the_balance(context, owner, appointment):
    await create_payment(owner, appointment, amountCents=9600, tipCents=1600, **build_card_fields())

    assert (await get_balance(owner, appointment), await list_ledger_amounts(context, owner)) == (("paid", 0), [9600])


async def test_payment_does_not_make_an_edit_from_another_device_stale(owner, appointment):
    await create_payment(owner, appointment)

    assert (await reload_appointment(owner, appointment))["version"] == appointment["version"]


async def test_tax_shares_of_a_split_payment_add_up_to_the_tax(owner, service):
    await update_business(owner, taxRatePpm=88_750)
    appointment = await create_appointment(owner, service)

    await create_payment(owner, appointment, amountCents=2903, method="cash")
    await create_payment(owner, appointment, amountCents=2903, method="external")
    await create_payment(owner, appointment, amountCents=2904, method="cash")

    assert sum(payment["taxCents"] for payment in await owner.list_items("/payments")) == appointment["taxCents"] == 710


async def test_tax_applies_after_the_discount_at_the_rate_stored_on_the_appointment(owner, service):
    await update_business(owner, taxRatePpm=88_750)
    appointment = await create_appointment(owner, service)
    await update_business(owner, taxRatePpm=200_000)

    checkout = read_json(await send_discount(owner, appointment, percent=10))

    assert (checkout["discountCents"], checkout["taxCents"], checkout["dueCents"]) == (800, 639, 7839)


@pytest.mark.parametrize("payment_fields", [{}, build_card_fields(TIMEOUT_CARD_NUMBER)], ids=["paid", "pending"])
async def test_discount_cannot_exceed_what_is_still_due(owner, appointment, payment_fields):
    await create_payment(owner, appointment, amountCents=7000, **payment_fields)

    response = await send_discount(owner, appointment, discountCents=1001)

    assert read_error(response) == (422, "validation_failed")
    assert (await reload_appointment(owner, appointment))["discountCents"] == 0


async def test_declined_card_fails_and_leaves_the_balance(owner, appointment):
    payment = await create_payment(owner, appointment, **build_card_fields(DECLINED_CARD_NUMBER))

    assert (payment["status"], await get_balance(owner, appointment)) == ("failed", ("unpaid", 8000))


async def test_double_tap_charges_once(context, owner, appointment):
    fields = {"id": str(uuid4()), "amountCents": 3000, **build_card_fields()}

    await asyncio.gather(create_payment(owner, appointment, **fields), create_payment(owner, appointment, **fields))

    assert await list_ledger_amounts(context, owner) == [3000]
    assert await get_balance(owner, appointment) == ("deposit_paid", 5000)


async def test_two_devices_collect_one_balance_once(context, owner, full_member, appointment):
    responses = await asyncio.gather(
        send_payment(owner, appointment, **build_card_fields()),
        send_payment(full_member, appointment, **build_card_fields()),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert await list_ledger_amounts(context, owner) == [8000]


async def test_cash_is_refused_while_a_card_is_pending(owner, appointment):
    await create_payment(owner, appointment, **build_card_fields(TIMEOUT_CARD_NUMBER))

    response = await send_payment(owner, appointment, method="cash")

    assert "still pending" in response.json()["fieldErrors"]["amountCents"]


async def test_retry_after_a_timeout_succeeds_with_one_charge(context, owner, appointment):
    fields = {"id": str(uuid4()), **build_card_fields(TIMEOUT_CARD_NUMBER)}
    first_attempt = await create_payment(owner, appointment, **fields)

    second_attempt = await create_payment(owner, appointment, **fields)

    assert (first_attempt["status"], second_attempt["status"]) == ("pending", "succeeded")
    assert await list_ledger_amounts(context, owner) == [8000]


@pytest.mark.parametrize(("elapsed_min", "expected_amounts"), [(4, [8000]), (6, [])])
async def test_lost_charge_is_resent_only_well_before_it_can_expire(
    context, clock, monkeypatch, owner, appointment, elapsed_min, expected_amounts
):
    fields = {"id": str(uuid4()), **build_card_fields()}
    with monkeypatch.context() as patch:
        patch.setattr(context.adapters.payment_gateway, "charge", raise_connection_error)
        await create_payment(owner, appointment, **fields)
    clock.shift(timedelta(minutes=elapsed_min))

    await create_payment(owner, appointment, **fields)

    assert await list_ledger_amounts(context, owner) == expected_amounts


async def test_no_database_connection_is_held_during_the_gateway_call(context, monkeypatch, owner, appointment):
    connection_counts = []

    async def record_connection_count(_request):
        connection_counts.append(context.engine.pool.checkedout())
        raise TimeoutError

    monkeypatch.setattr(context.adapters.payment_gateway, "charge", record_connection_count)

    await create_payment(owner, appointment, **build_card_fields())

    assert connection_counts == [0]


async def test_payment_id_cannot_be_reused_for_another_amount(owner, appointment):
    payment = await create_payment(owner, appointment, amountCents=1000)

    response = await send_payment(owner, appointment, id=payment["id"], amountCents=2000)

    assert read_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(
    "fields", [{"amountCents": 8001}, {"amountCents": 0}, {"tipCents": 8001}, {"method": "reader"}]
)
async def test_invalid_payment_is_refused(owner, appointment, fields):
    assert read_error(await send_payment(owner, appointment, **fields)) == (422, "validation_failed")


async def test_paid_appointment_still_takes_a_tip(owner, appointment):
    await create_payment(owner, appointment)

    await create_payment(owner, appointment, amountCents=1500, tipCents=1500)

    assert await get_balance(owner, appointment) == ("paid", 0)


async def test_cancelled_appointment_takes_no_payment(owner, appointment):
    await update_status(owner, appointment, "cancelled")

    assert read_error(await send_payment(owner, appointment)) == (409, "invalid_transition")
