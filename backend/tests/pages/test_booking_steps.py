from uuid import uuid4

import pytest

from dev.fake_gateway import TIMEOUT_CARD_NUMBER, generate_card_token
from tests.support.factories import create_appointment, create_client, create_service, set_work_hours, update_business
from tests.support.pages import get_page, list_input_values, read_text, submit_details
from tests.support.payments import connect_payment_account
from tests.support.times import MONDAY, build_instant


async def test_service_step_is_skipped_with_one_service(owner, service):
    assert f"/provider?serviceId={service['id']}" in (await get_page(owner, "/services")).headers["location"]


async def test_provider_step_is_skipped_with_one_provider(owner, service):
    assert "/time?" in (await get_page(owner, "/provider", serviceId=service["id"])).headers["location"]


async def test_time_step_opens_on_the_first_free_day(owner, service):
    await set_work_hours(owner, weekdays=[1])
    await update_business(owner, leadTimeMin=43_200)

    response = await get_page(owner, "/time", serviceId=service["id"])

    assert list_input_values(response, "startsAt")[0] == "2027-07-05T09:00:00-04:00"


async def test_week_without_times_suggests_the_next_free_day(owner, service):
    await set_work_hours(owner, weekdays=[1])

    response = await get_page(owner, "/time", serviceId=service["id"], date="2027-06-02")

    assert "Go to Monday, June 7" in read_text(response)


async def test_fully_booked_service_offers_the_waitlist(owner, service):
    await set_work_hours(owner, weekdays=[])
    await update_business(owner, contactMessage="Call us.")

    response = await get_page(owner, "/time", serviceId=service["id"])

    assert "Fully booked Call us. Join the waitlist" in read_text(response)


async def test_time_step_shows_only_the_chosen_provider(owner, full_member):
    await set_work_hours(full_member, 780, 840)
    service = await create_service(owner, memberIds=[owner.member["id"], full_member.member["id"]])

    response = await get_page(owner, "/time", serviceId=service["id"], memberId=full_member.member["id"], date=MONDAY)

    assert list_input_values(response, "startsAt") == ["2027-06-07T13:00:00-04:00"]


async def test_booking_id_in_a_url_is_ignored(owner, service):
    url_id = str(uuid4())

    response = await get_page(owner, "/details", serviceId=service["id"], startsAt=build_instant("10:00"), id=url_id)

    assert url_id not in response.text


@pytest.mark.parametrize(("source", "expected"), [("facebook", "facebook"), ("website", "website"), ("x", "online")])
async def test_booking_records_the_source_of_its_link(owner, service, source, expected):
    await submit_details(owner, service, source=source)

    assert [appointment["source"] for appointment in await owner.list_items("/appointments")] == [expected]


async def test_double_submit_leads_to_the_same_confirmation(owner, service):
    booking_id = str(uuid4())
    first_response = await submit_details(owner, service, id=booking_id)

    assert (await submit_details(owner, service, id=booking_id)).url == first_response.url


async def test_invalid_phone_is_shown_beside_the_typed_value(owner, service):
    response = await submit_details(owner, service, phone="123")

    assert list_input_values(response, "phone") == ["123"]
    assert "Enter a phone number with its area code." in read_text(response)


async def test_lost_slot_is_reported_before_the_payment_step(owner, service):
    await connect_payment_account(owner, payAtBooking="deposit")
    await create_appointment(owner, service)

    assert "slot no longer available" in read_text(await submit_details(owner, service))


async def test_zero_deposit_skips_the_payment_step(owner):
    await connect_payment_account(owner, payAtBooking="deposit")
    service = await create_service(owner, depositCents=0)

    assert "You’re booked" in read_text(await submit_details(owner, service))


async def test_payment_step_may_connect_only_to_the_gateway(context, monkeypatch, owner, service):
    await connect_payment_account(owner, payAtBooking="deposit")
    monkeypatch.setattr(context.adapters.payment_gateway, "get_tokenization_url", lambda: "https://pay.example.com/v1")

    response = await submit_details(owner, service)

    assert "connect-src https://pay.example.com;" in response.headers["content-security-policy"]


async def test_pending_payment_keeps_the_booking_id_for_the_retry(owner, service):
    await connect_payment_account(owner, payAtBooking="deposit")
    booking_id = str(uuid4())

    response = await submit_details(owner, service, id=booking_id, cardToken=generate_card_token(TIMEOUT_CARD_NUMBER))

    assert (response.status_code, list_input_values(response, "id")) == (202, [booking_id])


async def test_confirmation_does_not_reveal_an_existing_client(owner, service):
    await create_client(owner, firstName="José", email="family@example.com")

    response = await submit_details(owner, service, firstName="jose", email="family@example.com")

    assert "José" not in response.text


async def test_rate_limited_submit_has_a_finished_page(context, monkeypatch, owner, service):
    await submit_details(owner, service)
    monkeypatch.setattr(context.settings, "public_rate_limit", "1/minute")

    assert "Too many attempts" in read_text(await submit_details(owner, service))


async def test_invalid_card_token_is_refused_when_no_payment_is_due(owner, service):
    assert (await submit_details(owner, service, cardToken="\x00")).status_code == 422
