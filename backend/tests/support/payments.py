"""Takes and inspects payments through the API and the fake gateway."""

from uuid import uuid4

from sqlalchemy import select

from app.payments.gateway import GatewayResult
from app.payments.models import PaymentStatus
from app.payments.reconciliation import reconcile_payments
from dev.fake_gateway import APPROVED_CARD_NUMBER, generate_card_token
from dev.fake_ledger import LEDGER_ENTRIES
from tests.support.actors import read_json
from tests.support.factories import update_business


async def connect_payment_account(owner, **business_fields):
    """Connect the account, then set business_fields, such as payAtBooking="deposit"."""
    read_json(await owner.post("/payments/account"))
    await update_business(owner, **business_fields)


def build_card_fields(card_number=APPROVED_CARD_NUMBER):
    return {"method": "in_person_card", "cardToken": generate_card_token(card_number)}


async def send_payment(actor, appointment, **fields):
    """Pay the balance in cash, unless fields says otherwise."""
    body = {
        "id": str(uuid4()),
        "appointmentId": appointment["id"],
        "amountCents": appointment["balanceCents"],
        "method": "cash",
    }
    return await actor.post("/payments", body | fields)


async def create_payment(actor, appointment, **fields):
    return read_json(await send_payment(actor, appointment, **fields))


async def send_refund(actor, payment, **fields):
    return await actor.post(f"/payments/{payment['id']}/refund", {"id": str(uuid4())} | fields)


async def create_refund(actor, payment, **fields):
    return read_json(await send_refund(actor, payment, **fields))


async def reload_appointment(actor, appointment):
    return read_json(await actor.get(f"/appointments/{appointment['id']}"))


async def get_balance(actor, appointment):
    """Return the stored (paymentState, balanceCents) of appointment."""
    stored_appointment = await reload_appointment(actor, appointment)
    return stored_appointment["paymentState"], stored_appointment["balanceCents"]


async def list_ledger_amounts(context, owner):
    """Return the amounts that the gateway has moved for owner's account, in descending order. Refunds are negative."""
    account_id = owner.business["paymentAccountId"]
    query = select(LEDGER_ENTRIES).filter_by(account_id=account_id, status="succeeded")
    async with context.adapters.payment_gateway.ledger.begin_transaction(account_id) as connection:
        entries = (await connection.execute(query)).all()
    return sorted((-entry.amount_cents if entry.charge_id else entry.amount_cents for entry in entries), reverse=True)


async def reconcile_after(context, clock, delay):
    clock.shift(delay)
    await reconcile_payments(context)


async def raise_connection_error(*_arguments):
    """Replaces a gateway method, to simulate a request that never reaches the gateway."""
    raise ConnectionError("simulated network failure")


async def refuse_refund(_request):
    return GatewayResult(PaymentStatus.FAILED)
