import asyncio

import pytest
from sqlalchemy import update

from app.members.models import Member
from app.messaging.delivery import deliver_due_messages
from tests.support.actors import read_error, read_json
from tests.support.appointments import complete_appointment
from tests.support.documents import read_pdf_text
from tests.support.factories import create_appointment, create_client, update_business, update_status
from tests.support.payments import create_payment, create_refund
from tests.support.times import build_instant


async def get_receipt_text(actor, appointment):
    return read_pdf_text((await actor.get(f"/appointments/{appointment['id']}/receipt")).content)


async def test_receipt_has_what_an_insurer_asks_for(context, owner, service):
    async with context.session_factory.begin() as db_session:
        await db_session.execute(update(Member).values(license_number="LMT 20418"))
    await update_business(owner, streetAddress="12 Alder Street", taxRatePpm=100_000)
    appointment = await complete_appointment(owner, await create_appointment(owner, service))
    payment = await create_payment(owner, appointment, amountCents=10_300, tipCents=1500)
    await create_refund(owner, payment, amountCents=300)

    receipt_text = await get_receipt_text(owner, appointment)

    assert receipt_text.endswith(
        "Alder Street Bodywork 12 Alder Street Receipt 00001 Client Elena Ruiz "
        "Date of service June 7, 2027, 10:00 AM Therapist Maya Okafor License number LMT 20418 "
        "Charges Deep tissue, 60 minutes $80.00 Tax (10%) $8.00 Tip $15.00 Total $103.00 "
        "Payments June 1, 2027 · Cash $103.00 June 1, 2027 · Refund · Cash -$3.00 Total paid (USD) $100.00"
    )


@pytest.mark.parametrize(
    ("status", "expected_line"),
    [("cancelled", "Cancellation fee $16.00"), ("no_show", "Missed appointment fee $16.00")],
)
async def test_kept_deposit_does_not_read_as_a_treatment(owner, appointment, status, expected_line):
    await create_payment(owner, appointment, amountCents=1600)
    await update_status(owner, appointment, status)

    receipt_text = await get_receipt_text(owner, appointment)

    assert expected_line in receipt_text
    assert "No treatment was provided." in receipt_text
    assert "Deep tissue" not in receipt_text


async def test_refunded_tip_is_not_listed_as_a_charge(owner, appointment):
    await create_payment(owner, appointment, amountCents=9500, tipCents=1500)
    await update_status(owner, appointment, "cancelled", refundPrepayment=True)

    assert "Cancellation fee $0.00 Total $0.00" in await get_receipt_text(owner, appointment)


async def test_payment_before_check_in_reads_as_a_prepayment(owner, appointment):
    await create_payment(owner, appointment)

    assert "Charges Prepayment $80.00" in await get_receipt_text(owner, appointment)


async def test_each_appointment_gets_one_number_in_sequence(owner, service, appointment):
    later_appointment = await create_appointment(owner, service, startsAt=build_instant("14:00"))
    await create_payment(owner, appointment, amountCents=1000)

    payments = await asyncio.gather(
        create_payment(owner, appointment, amountCents=1000), create_payment(owner, later_appointment)
    )

    assert [payment["receiptNumber"] for payment in payments] == [1, 2]


async def test_unpaid_appointment_has_no_receipt(owner, appointment):
    assert read_error(await owner.get(f"/appointments/{appointment['id']}/receipt")) == (404, "not_found")


async def test_receipt_is_emailed_as_an_attachment(context, smtp_server, owner, appointment):
    await create_payment(owner, appointment)

    read_json(await owner.post(f"/appointments/{appointment['id']}/receipt/email", {"email": "claims@example.com"}))
    await deliver_due_messages(context)

    [message] = smtp_server.list_messages("claims@example.com")
    [attachment] = message.iter_attachments()
    assert "Receipt 00001" in read_pdf_text(attachment.get_content())


async def test_client_without_an_email_needs_a_recipient(owner, service):
    client = await create_client(owner, email=None)
    appointment = await create_appointment(owner, service, clientId=client["id"])
    await create_payment(owner, appointment)

    response = await owner.post(f"/appointments/{appointment['id']}/receipt/email", {})

    assert list(response.json()["fieldErrors"]) == ["email"]


async def test_reply_to_a_receipt_reaches_the_owner_without_a_contact_email(context, smtp_server, owner, appointment):
    await create_payment(owner, appointment)

    await owner.post(f"/appointments/{appointment['id']}/receipt/email", {"email": "sam@example.com"})
    await deliver_due_messages(context)

    [message] = smtp_server.list_messages("sam@example.com")
    assert message["Reply-To"] == owner.member["email"]
