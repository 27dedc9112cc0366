import pytest

from app.messaging.delivery import deliver_due_messages
from tests.support.actors import read_json
from tests.support.factories import create_service, send_appointment_edit, update_business, update_status
from tests.support.messages import CLIENT_EMAIL, book_client, deliver_at, get_html_body, read_calendar
from tests.support.payments import create_payment
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant


@pytest.fixture
def deliver_latest_email(context, smtp_server):
    async def deliver_and_read(recipient=CLIENT_EMAIL):
        await deliver_due_messages(context)
        return smtp_server.list_messages(recipient)[-1]

    return deliver_and_read


async def test_both_bodies_of_a_confirmation_have_the_manage_link(deliver_latest_email, appointment):
    message = await deliver_latest_email()

    manage_url = f"https://effleur.example.com/manage/{appointment['manageToken']}"
    assert manage_url in get_text_body(message)
    assert f'href="{manage_url}"' in get_html_body(message)


async def test_staff_email_has_no_manage_link(deliver_latest_email, owner, appointment):
    message = await deliver_latest_email(owner.member["email"])

    assert appointment["manageToken"] not in get_text_body(message) + get_html_body(message)


async def test_cancellation_has_a_rebooking_link(deliver_latest_email, owner, appointment):
    await update_status(owner, appointment, "cancelled")

    assert f"/book/{owner.business['slug']}" in get_text_body(await deliver_latest_email())


async def test_cancellation_states_the_refund(deliver_latest_email, owner, appointment):
    await create_payment(owner, appointment, method="cash")

    await update_status(owner, appointment, "cancelled", refundPrepayment=True)

    assert "Refund: $80.00" in get_text_body(await deliver_latest_email())


async def test_cancellation_states_no_refund_for_a_kept_prepayment(deliver_latest_email, owner, appointment):
    await create_payment(owner, appointment, method="cash")

    await update_status(owner, appointment, "cancelled", refundPrepayment=False)

    assert "Refund" not in get_text_body(await deliver_latest_email())


async def test_rescheduled_email_names_the_previous_time(deliver_latest_email, owner, appointment):
    await send_appointment_edit(owner, appointment, startsAt=build_instant("14:00"))

    assert "Moved from: Mon, Jun 7, 10:00 AM" in get_text_body(await deliver_latest_email())


async def test_replies_go_to_the_contact_email(deliver_latest_email, owner, appointment):
    await update_business(owner, contactEmail="hello@example.com")

    assert (await deliver_latest_email())["Reply-To"] == "hello@example.com"


async def test_replies_go_to_the_owner_without_a_contact_email(deliver_latest_email, owner, appointment):
    await update_business(owner, contactEmail=None)

    assert (await deliver_latest_email())["Reply-To"] == owner.member["email"]


async def test_email_and_sms_use_the_business_time_zone(context, clock, smtp_server, sent_sms, owner, service):
    await update_business(owner, timeZone="Europe/Berlin")
    await book_client(owner, service, startsAt="2027-06-07T08:00:00Z")

    await deliver_at(context, clock, "2027-06-07T06:00:00Z")

    assert "10:00 AM – 11:00 AM" in get_text_body(smtp_server.list_messages(CLIENT_EMAIL)[0])
    assert "Monday, June 7 at 10:00 AM" in sent_sms[0][1]


async def test_calendar_attachments_update_one_event(context, smtp_server, owner, full_member, appointment):
    appointment = read_json(await send_appointment_edit(owner, appointment, startsAt=build_instant("14:00")))
    appointment = read_json(await send_appointment_edit(owner, appointment, memberId=full_member.member["id"]))
    await update_status(owner, appointment, "cancelled")

    await deliver_due_messages(context)

    calendars = [read_calendar(message) for message in smtp_server.list_messages(CLIENT_EMAIL)]
    assert len({calendar.events[0]["uid"] for calendar in calendars}) == 1
    assert [(calendar["method"], calendar.events[0]["sequence"]) for calendar in calendars] == [
        ("REQUEST", 0),
        ("REQUEST", 1),
        ("REQUEST", 2),
        ("CANCEL", 3),
    ]


async def test_reassignment_removes_the_event_of_the_previous_member(
    deliver_latest_email, owner, full_member, appointment
):
    await send_appointment_edit(owner, appointment, memberId=full_member.member["id"])

    assert read_calendar(await deliver_latest_email(owner.member["email"]))["method"] == "CANCEL"


async def test_no_message_contains_health_data(context, clock, smtp_server, sent_sms, owner, full_member, service):
    client_fields = {"medicalAlerts": "sciatica", "notes": "sciatica"}
    appointment = await book_client(owner, service, client_fields, memberId=full_member.member["id"], note="sciatica")
    await deliver_at(context, clock, build_instant("08:00"))
    await update_status(owner, appointment, "cancelled", cancelReason="sciatica")

    await deliver_due_messages(context)

    email_parts = [part.get_payload(decode=True) for message in smtp_server.messages for part in message.walk()]
    assert "sciatica" not in str([email_parts, sent_sms, await full_member.list_items("/notifications")])


async def test_markup_in_a_name_stays_text(deliver_latest_email, owner):
    await book_client(owner, await create_service(owner, name="<img src=x>"))

    assert "&lt;img src=x&gt; with Maya Okafor" in get_html_body(await deliver_latest_email())


async def test_template_syntax_in_a_name_stays_text(deliver_latest_email, owner, service):
    await book_client(owner, service, {"firstName": "{{ 7*7 }} {practice} {0}"})

    assert "You’re booked, {{ 7*7 }} {practice} {0}" in get_html_body(await deliver_latest_email())


@pytest.mark.parametrize(
    ("business_name", "expected_name"),
    [
        ("Alder\r\nBcc: other@example.com", "Alder Bcc: other@example.com"),
        ('Café "Zoë", <other@example.com>', 'Café "Zoë", <other@example.com>'),
        ("Alder, Birch, " * 6 + "<Studio>", "Alder, Birch, " * 6 + "<Studio>"),
        ("=?utf-8?q?Alder=0ABcc:_other?=", "= ?utf-8?q?Alder=0ABcc:_other?="),
    ],
)
async def test_business_name_stays_text_in_headers(
    deliver_latest_email, owner, appointment, business_name, expected_name
):
    await update_business(owner, name=business_name)

    message = await deliver_latest_email()

    [sender] = message["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (expected_name, "bookings@example.com")
    assert message["Subject"] == f"You’re booked at {expected_name}: Mon, Jun 7, 10:00 AM"
