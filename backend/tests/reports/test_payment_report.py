from datetime import datetime

import pytest

from dev.fake_gateway import DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER
from tests.support.actors import read_json
from tests.support.factories import create_appointment, create_client, create_service, update_business
from tests.support.payments import build_card_fields, connect_payment_account, create_payment, create_refund
from tests.support.times import MONDAY, build_instant

TODAY = "2027-06-01"


@pytest.fixture
async def pay_at(clock, owner, service):
    """Return a function that takes a cash payment at a local time."""
    appointment = await create_appointment(owner, service)

    async def pay_at(local_date, clock_time, amount_cents):
        clock.move_to(datetime.fromisoformat(build_instant(clock_time, local_date)))
        await create_payment(owner, appointment, amountCents=amount_cents)

    return pay_at


async def get_report(actor, period="day", local_date=TODAY):
    return read_json(await actor.get("/reports/payments", period=period, date=local_date))


def list_net_amounts(groups):
    return [(group["name"], group["netCents"]) for group in groups]


async def test_services_tax_tips_and_refunds_are_reported_apart(owner, service):
    await update_business(owner, taxRatePpm=100_000)
    payment = await create_payment(owner, await create_appointment(owner, service), amountCents=10_300, tipCents=1500)
    await create_refund(owner, payment, amountCents=1100)

    assert (await get_report(owner))["totals"] == {
        "serviceCents": 8000,
        "taxCents": 800,
        "tipCents": 1500,
        "refundCents": 1100,
        "refundedTaxCents": 100,
        "refundedTipCents": 0,
        "netCents": 9200,
    }


async def test_pending_and_failed_payments_do_not_count(owner, service):
    await connect_payment_account(owner)
    appointment = await create_appointment(owner, service)
    await create_payment(owner, appointment, **build_card_fields(DECLINED_CARD_NUMBER))
    await create_payment(owner, appointment, **build_card_fields(TIMEOUT_CARD_NUMBER))

    assert (await get_report(owner))["totals"]["netCents"] == 0


async def test_totals_are_split_by_member_service_and_method(owner, full_member, service):
    other_service = await create_service(owner, name="Reiki", priceCents=6500)
    await create_payment(owner, await create_appointment(owner, service), method="cash")
    await create_payment(owner, await create_appointment(full_member, other_service), method="external")

    report = await get_report(owner)

    assert list_net_amounts(report["byMember"]) == [("Maya Okafor", 8000), ("Daniel Reyes", 6500)]
    assert list_net_amounts(report["byService"]) == [("Deep tissue", 8000), ("Reiki", 6500)]
    assert list_net_amounts(report["byMethod"]) == [("cash", 8000), ("external", 6500)]


async def test_partial_member_sees_only_their_own_totals(owner, partial_member, service):
    await create_payment(owner, await create_appointment(owner, service))
    await create_payment(owner, await create_appointment(partial_member, service), amountCents=500)

    assert list_net_amounts((await get_report(partial_member))["byMember"]) == [("Priya Shah", 500)]


async def test_week_and_its_buckets_follow_the_business_time_zone(owner, pay_at):
    await pay_at("2027-06-06", "23:50", 100)
    await pay_at("2027-06-07", "00:00", 200)
    await pay_at("2027-06-13", "23:50", 400)

    report = await get_report(owner, "week", MONDAY)

    assert [bucket["netCents"] for bucket in report["buckets"]] == [200, 0, 0, 0, 0, 0, 400]


async def test_payment_list_dates_follow_the_business_time_zone(owner, pay_at):
    await pay_at("2027-06-06", "23:50", 100)
    await pay_at(MONDAY, "23:50", 200)

    payments = await owner.list_items("/payments", startDate=MONDAY, endDate=MONDAY)

    assert [payment["amountCents"] for payment in payments] == [200]


async def test_unfinished_week_is_compared_with_the_same_part_of_the_prior_week(owner, pay_at):
    await pay_at("2027-06-01", "10:00", 1000)
    await pay_at("2027-06-04", "10:00", 5000)
    await pay_at("2027-06-08", "11:00", 1080)

    report = await get_report(owner, "week", MONDAY)

    assert (report["priorNetCents"], report["changePercent"]) == (1000, 8)


async def test_export_has_negative_refunds_and_no_formulas(owner, service):
    client = await create_client(owner, firstName="=SUM(A1)", lastName="")
    appointment = await create_appointment(owner, service, clientId=client["id"])
    await create_refund(owner, await create_payment(owner, appointment, amountCents=9050, tipCents=1050))

    response = await owner.get("/reports/payments/export", period="month", date=TODAY)

    assert [line.split(",", 2)[2] for line in response.text.splitlines()] == [
        "Receipt,Client,Service,Staff,Type,Method,Reference,Currency,Subtotal,Tax,Tip,Total",
        "1,'=SUM(A1),Deep tissue,Maya Okafor,Full,Cash,,USD,80.00,0.00,10.50,90.50",
        "1,'=SUM(A1),Deep tissue,Maya Okafor,Refund,Cash,,USD,-80.00,0.00,-10.50,-90.50",
    ]
