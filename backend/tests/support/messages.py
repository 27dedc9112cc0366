"""Runs the delivery job and reads what it sent."""

from datetime import datetime

from icalendar import Calendar

from app.messaging.delivery import RETRY_DELAYS, deliver_due_messages
from tests.support.actors import read_json
from tests.support.factories import create_appointment, create_client

CLIENT_EMAIL = "elena@example.com"
CLIENT_PHONE = "+12025550123"


async def book_client(actor, service, client_fields=None, **fields):
    """Book a new client who has CLIENT_EMAIL and CLIENT_PHONE and has opted in to both kinds of reminder."""
    default_fields = {"email": CLIENT_EMAIL, "phone": CLIENT_PHONE, "smsOptIn": True}
    client = await create_client(actor, **default_fields | (client_fields or {}))
    return await create_appointment(actor, service, clientId=client["id"], **fields)


async def update_client(actor, client_id, **fields):
    client = read_json(await actor.get(f"/clients/{client_id}"))
    return read_json(await actor.put(f"/clients/{client_id}", client | fields))


async def send_reminder_settings(actor, **fields):
    settings = read_json(await actor.get("/reminder-settings"))
    return await actor.put("/reminder-settings", settings | fields)


async def deliver_at(context, clock, instant):
    clock.move_to(datetime.fromisoformat(instant))
    await deliver_due_messages(context)


async def deliver_all_attempts(context, clock):
    await deliver_due_messages(context)
    for retry_delay in RETRY_DELAYS:
        clock.shift(retry_delay)
        await deliver_due_messages(context)


async def list_message_logs(actor, appointment, **expected_fields):
    message_logs = await actor.list_items("/message-logs", appointmentId=appointment["id"])
    return [message_log for message_log in message_logs if expected_fields.items() <= message_log.items()]


def list_subjects(smtp_server, recipient=CLIENT_EMAIL):
    """Return the subject of each appointment email up to its colon, which leaves out the time."""
    messages = smtp_server.list_messages(recipient)
    return [message["Subject"].split(":")[0] for message in messages if any(message.iter_attachments())]


def get_html_body(message):
    return message.get_body(("html",)).get_content()


def read_calendar(message):
    [attachment] = message.iter_attachments()
    return Calendar.from_ical(attachment.get_content())
