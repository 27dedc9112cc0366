from datetime import timedelta

import pytest

from app.payments.reconciliation import reconcile_payments
from dev.fake_gateway import TIMEOUT_CARD_NUMBER
from tests.support.actors import read_json
from tests.support.factories import update_status
from tests.support.manage_links import send_cancellation
from tests.support.payments import (
    build_card_fields,
    create_payment,
    list_ledger_amounts,
    reconcile_after,
    refuse_refund,
)


@pytest.fixture
async def pending_charge(owner, appointment):
    return await create_payment(owner, appointment, **build_card_fields(TIMEOUT_CARD_NUMBER))


@pytest.fixture
async def failed_refund(context, monkeypatch, owner, appointment):
    await create_payment(owner, appointment, **build_card_fields())
    monkeypatch.setattr(context.adapters.payment_gateway, "refund", refuse_refund)
    read_json(await send_cancellation(owner.http_client, appointment))
    await reconcile_payments(context)


async def settle_charge_and_refund(context, clock):
    await reconcile_after(context, clock, timedelta(minutes=1))
    await reconcile_payments(context)


@pytest.mark.usefixtures("pending_charge")
@pytest.mark.parametrize(("is_refunded", "expected_amounts"), [(True, [8000, -8000]), (False, [8000])])
async def test_refund_choice_applies_to_a_pending_charge(
    context, clock, owner, appointment, is_refunded, expected_amounts
):
    await update_status(owner, appointment, "cancelled", refundPrepayment=is_refunded)

    await settle_charge_and_refund(context, clock)

    assert await list_ledger_amounts(context, owner) == expected_amounts


@pytest.mark.usefixtures("pending_charge")
async def test_customers_cancellation_refunds_a_pending_charge(context, clock, owner, appointment):
    read_json(await send_cancellation(owner.http_client, appointment))

    await settle_charge_and_refund(context, clock)

    assert await list_ledger_amounts(context, owner) == [8000, -8000]


@pytest.mark.usefixtures("failed_refund")
async def test_failed_refund_appears_in_the_owners_activity(owner):
    [notification] = await owner.list_items("/notifications")

    assert notification["body"] == "$80.00 is still owed to Elena Ruiz."


@pytest.mark.usefixtures("failed_refund")
async def test_failed_refund_is_emailed_to_the_owner(mailbox, owner):
    bodies = await mailbox.list_bodies(owner.member["email"])

    assert "\n".join(bodies).count("$80.00 is still owed to Elena Ruiz.") == 1


async def test_owner_is_told_to_return_cash_after_a_customers_cancellation(owner, appointment):
    await create_payment(owner, appointment, method="cash")

    read_json(await send_cancellation(owner.http_client, appointment))

    [notification] = await owner.list_items("/notifications")
    assert notification["title"] == "A refund for you to pay"
