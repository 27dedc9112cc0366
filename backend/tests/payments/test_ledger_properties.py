"""After any sequence of charges, timeouts, retries and refunds, our totals equal the gateway's ledger."""

from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

from hypothesis import HealthCheck, given, settings, strategies

from dev.fake_gateway import APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER
from tests.support.actors import read_json, sign_up_owner
from tests.support.factories import create_appointment, create_service, set_work_hours
from tests.support.payments import (
    build_card_fields,
    connect_payment_account,
    list_ledger_amounts,
    raise_connection_error,
    reconcile_after,
    reload_appointment,
)
from tests.support.times import INITIAL_TIME, MONDAY

FAULTS = strategies.sampled_from(["none", "lost_request", "lost_response"])
AMOUNTS = strategies.integers(1, 4000)
INDEXES = strategies.integers(0, 9)
CARD_NUMBERS = strategies.sampled_from([APPROVED_CARD_NUMBER, TIMEOUT_CARD_NUMBER, DECLINED_CARD_NUMBER])
# (fault, name of a PaymentScenario method, *arguments)
OPERATIONS = strategies.one_of(
    strategies.tuples(FAULTS, strategies.just("charge_card"), AMOUNTS, strategies.integers(0, 999), CARD_NUMBERS),
    strategies.tuples(FAULTS, strategies.just("refund_charge"), INDEXES, AMOUNTS),
    strategies.tuples(FAULTS, strategies.just("repeat_request"), INDEXES),
    strategies.tuples(FAULTS, strategies.just("run_worker"), strategies.integers(0, 11)),
)


def lose_response(gateway_method):
    async def call_and_time_out(*arguments):
        await gateway_method(*arguments)
        raise TimeoutError

    return call_and_time_out


@contextmanager
def inject_fault(gateway, fault):
    wrap_method = {
        "none": lambda gateway_method: gateway_method,
        "lost_request": lambda _gateway_method: raise_connection_error,
        "lost_response": lose_response,
    }[fault]
    methods = {name: wrap_method(getattr(gateway, name)) for name in ("charge", "get_charge", "refund")}
    with patch.multiple(gateway, **methods):
        yield


class PaymentScenario:
    def __init__(self, context, clock, owner, appointment):
        self.context, self.clock, self.owner, self.appointment = context, clock, owner, appointment
        self.requests = []
        self.charge_ids = []

    async def send_request(self, path, body):
        self.requests.append((path, body))
        response = await self.owner.post(path, body)
        assert response.status_code in (200, 422)
        return response

    async def charge_card(self, amount_cents, tip_cents, card_number):
        body = {"id": str(uuid4()), "appointmentId": self.appointment["id"], **build_card_fields(card_number)}
        body |= {"amountCents": amount_cents + tip_cents, "tipCents": tip_cents}
        # A charge above the balance is refused and not stored, so it cannot be refunded.
        if (await self.send_request("/payments", body)).is_success:
            self.charge_ids.append(body["id"])

    async def refund_charge(self, index, amount_cents):
        charge_id = self.charge_ids[index % len(self.charge_ids)]
        await self.send_request(f"/payments/{charge_id}/refund", {"id": str(uuid4()), "amountCents": amount_cents})

    async def repeat_request(self, index):
        await self.send_request(*self.requests[-1 - index % len(self.requests)])

    async def run_worker(self, elapsed_min):
        await reconcile_after(self.context, self.clock, timedelta(minutes=elapsed_min))

    async def run_operations(self, operations):
        await self.charge_card(2000, 300, APPROVED_CARD_NUMBER)
        for fault, method_name, *arguments in operations:
            with inject_fault(self.context.adapters.payment_gateway, fault):
                await getattr(self, method_name)(*arguments)
        await self.run_worker(elapsed_min=11)


# Each example uses a business of its own, so the fixtures need no reset.
@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(operations=strategies.lists(OPERATIONS, min_size=6, max_size=12))
async def test_totals_equal_the_gateways_ledger(context, clock, http_client, operations):
    clock.move_to(INITIAL_TIME)
    owner = await sign_up_owner(http_client)
    await set_work_hours(owner)
    await connect_payment_account(owner, taxRatePpm=88_750)
    appointment = await create_appointment(owner, await create_service(owner))

    await PaymentScenario(context, clock, owner, appointment).run_operations(operations)

    ledger_amounts = await list_ledger_amounts(context, owner)
    totals = read_json(await owner.get("/reports/payments", period="year", date=MONDAY))["totals"]
    paid_cents = (await reload_appointment(owner, appointment))["paidCents"]
    assert totals["netCents"] == sum(ledger_amounts) == paid_cents + totals["tipCents"] - totals["refundedTipCents"]
    assert totals["refundCents"] == -sum(amount for amount in ledger_amounts if amount < 0)
    assert 0 <= paid_cents <= appointment["balanceCents"]
