import pytest

from app.waitlist.offers import send_waitlist_offers
from tests.support.accounts import send_member_edit
from tests.support.actors import read_error, read_json
from tests.support.booking_blocks import create_block
from tests.support.factories import (
    create_appointment,
    create_booking,
    create_client,
    create_service,
    send_appointment,
    send_booking,
    update_business,
)
from tests.support.manage_links import send_cancellation, send_reschedule
from tests.support.messages import update_client
from tests.support.pages import read_text, submit_details
from tests.support.payments import build_card_fields, connect_payment_account, list_ledger_amounts, reload_appointment
from tests.support.waitlist import build_entry_body, create_entry, list_offer_recipients

REFUSAL = (409, "contact_required")


@pytest.fixture
async def block(owner, client):
    """For the whole practice."""
    return await create_block(owner, client, reason="Rude to staff")


@pytest.mark.parametrize(
    "fields",
    [
        {"firstName": "Alex", "email": "JORDAN@example.com", "phone": None},
        {"email": "jordan+spa@example.com", "phone": None},
        {"email": "alex@example.com", "phone": "(202) 555-0123"},
    ],
)
async def test_block_matches_email_or_phone(owner, service, block, fields):
    assert read_error(await send_booking(owner, service, **fields)) == REFUSAL


async def test_missing_phones_do_not_match(owner, service):
    await create_block(owner, await create_client(owner, phone=None))

    assert (await send_booking(owner, service, phone=None)).status_code == 201


async def test_block_does_not_apply_at_another_practice(other_owner, block):
    assert (await send_booking(other_owner, await create_service(other_owner))).status_code == 201


@pytest.mark.parametrize("email", ["jordan@example.com", "new@example.com"])
async def test_block_matches_the_former_and_the_current_email(owner, service, client, block, email):
    await update_client(owner, client["id"], email="new@example.com")

    assert read_error(await send_booking(owner, service, email=email, phone=None)) == REFUSAL


async def test_block_survives_deleting_the_client(owner, service, client, block):
    await owner.delete(f"/clients/{client['id']}")

    assert read_error(await send_booking(owner, service)) == REFUSAL


async def test_lifted_block_allows_booking(owner, service, block):
    await owner.delete(f"/booking-blocks/{block['id']}")

    assert (await send_booking(owner, service)).status_code == 201


async def test_page_shows_only_the_contact_message(owner, service, block):
    await update_business(owner, contactMessage="Call the desk.", contactEmail=None)

    response = await submit_details(owner, service)

    assert read_text(response) == "Please contact us to book Call the desk. Powered by Effleur"


async def test_blocked_customer_is_not_charged(context, owner, service, block):
    await connect_payment_account(owner, payAtBooking="deposit")

    response = await send_booking(owner, service, **build_card_fields())

    assert (read_error(response), await list_ledger_amounts(context, owner)) == (REFUSAL, [])


async def test_staff_can_book_a_blocked_client(owner, service, client, block):
    assert (await send_appointment(owner, service, clientId=client["id"])).is_success


async def test_member_block_refuses_that_member(owner, shared_service, client):
    await create_block(owner, client, memberId=owner.member["id"])

    assert read_error(await send_booking(owner, shared_service, memberId=owner.member["id"])) == REFUSAL


async def test_any_provider_chooses_another_member(owner, full_member, shared_service, client):
    await create_block(owner, client, memberId=owner.member["id"])

    assert (await create_booking(owner, shared_service))["memberId"] == full_member.member["id"]


async def test_any_provider_is_refused_when_only_the_blocking_member_is_free(
    owner, full_member, shared_service, client
):
    await create_block(owner, client, memberId=owner.member["id"])
    await create_appointment(full_member, shared_service)

    assert read_error(await send_booking(owner, shared_service)) == REFUSAL


async def test_manage_link_cannot_reschedule(http_client, owner, service, client, block):
    appointment = await create_appointment(owner, service, clientId=client["id"])

    assert read_error(await send_reschedule(http_client, appointment, "14:00")) == REFUSAL


async def test_reschedule_page_shows_the_contact_message(http_client, owner, service, client, block):
    appointment = await create_appointment(owner, service, clientId=client["id"])

    response = await http_client.get(f"/manage/{appointment['manageToken']}/reschedule")

    assert "Please contact us" in read_text(response)


async def test_manage_link_can_still_cancel(http_client, owner, service, client, block):
    appointment = await create_appointment(owner, service, clientId=client["id"])

    assert (await send_cancellation(http_client, appointment)).is_success


async def test_reschedule_from_a_deactivated_member_skips_the_blocking_member(
    owner, full_member, partial_member, client
):
    service = await create_service(
        owner, memberIds=[owner.member["id"], full_member.member["id"], partial_member.member["id"]]
    )
    appointment = await create_appointment(full_member, service, clientId=client["id"])
    read_json(await send_member_edit(owner, full_member.member, status="deactivated"))
    await create_block(owner, client, memberId=owner.member["id"])

    await send_reschedule(owner.http_client, appointment, "14:00")

    assert (await reload_appointment(owner, appointment))["memberId"] == partial_member.member["id"]


async def test_waitlist_offer_goes_to_the_next_entry(context, db_session, owner, service, block):
    await create_entry(owner, service)
    await create_entry(owner, service, email="second@example.com")

    await send_waitlist_offers(context)

    assert await list_offer_recipients(db_session) == ["second@example.com"]


async def test_blocked_customer_cannot_join_the_waitlist(http_client, owner, service, block):
    response = await http_client.post(f"/book/{owner.business['slug']}/waitlist", data=build_entry_body(service))

    assert (response.status_code, await owner.list_items("/waitlist-entries")) == (409, [])


async def test_sick_day_plan_does_not_offer_the_blocking_member(owner, full_member, shared_service, client):
    await create_appointment(owner, shared_service, clientId=client["id"])
    await create_block(owner, client, memberId=full_member.member["id"])

    [proposal] = await owner.list_items("/bulk-reassignments/proposals", memberId=owner.member["id"])

    assert (proposal["proposedMemberId"], proposal["freeMemberIds"], proposal["isLimitedByBlock"]) == (None, [], True)
