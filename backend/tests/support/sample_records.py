"""Creates one record of every kind. Each function returns the placeholder values that identify its records."""

from uuid import uuid4

from sqlalchemy import select, update

from app.auth.models import EmailCode
from app.auth.passwords import hash_password
from app.businesses.models import Business
from app.messaging.models import ContentFormat, MessageLog, MessageStatus
from app.notifications.models import Notification
from app.waitlist.models import WaitlistEntry
from tests.support.accounts import create_invite
from tests.support.actors import read_json
from tests.support.appointments import create_completed_appointment, create_visits
from tests.support.booking_blocks import create_block
from tests.support.factories import create_appointment, create_booking, create_client, create_service
from tests.support.payments import connect_payment_account, create_payment, create_refund
from tests.support.soap_notes import create_note, create_signed_note
from tests.support.time_off import create_time_off
from tests.support.times import build_instant
from tests.support.waitlist import create_entry

# Valid in every text field, so each page and document has to render it.
UNUSUAL_TEXT = "Zoë <b>&'\"%s {{7}} \\ \x01\u202e\r\n=?x?= 漢 💆"
EMAIL_CODE = "123456"
PNG_BASE64 = "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
TUESDAY_PERIOD = {"startsAt": build_instant("09:00", "2027-06-08"), "endsAt": build_instant("17:00", "2027-06-08")}


async def create_business_records(context, owner, providers):
    await connect_payment_account(owner, description=UNUSUAL_TEXT, streetAddress=UNUSUAL_TEXT, directoryListed=True)
    service = await create_service(owner, name=UNUSUAL_TEXT, memberIds=[actor.member["id"] for actor in providers])
    invite = await create_invite(owner)
    photo_path = read_json(await owner.put("/booking-page/photo", {"base64": PNG_BASE64}))["photoUrl"]
    async with context.session_factory() as db_session:
        preview_token = await db_session.scalar(select(Business.preview_token).filter_by(id=owner.business["id"]))
    return {
        "business_id": owner.business["id"],
        "business_name": owner.business["name"],
        "slug": owner.business["slug"],
        "preview_token": preview_token,
        "photo_id": photo_path.removeprefix("/photos/").removesuffix(".jpg"),
        "service_id": service["id"],
        "invitee_id": invite["id"],
        "invite_token": invite["inviteToken"],
        "closure_id": read_json(await owner.put(f"/closures/{uuid4()}", TUESDAY_PERIOD))["id"],
        "static_file_name": "base.css",
        "new_id": str(uuid4()),
    }


async def create_account_records(context, actor):
    """Each code that was emailed to actor becomes EMAIL_CODE."""
    member = actor.member
    await actor.post("/auth/magic", {"email": member["email"]})
    await actor.post("/auth/password-reset", {"email": member["email"]})
    async with context.session_factory.begin() as db_session:
        code_hash = await hash_password(EMAIL_CODE)
        await db_session.execute(update(EmailCode).filter_by(email=member["email"]).values(code_hash=code_hash))
        db_session.add(Notification(user_id=member["userId"], business_id=member["businessId"], title="New", body=""))
    feed_url = read_json(await actor.post("/account/calendar-feed"))["url"]
    return {
        "member_id": member["id"],
        "email": member["email"],
        "device_id": (await actor.list_items("/account/devices"))[0]["id"],
        "feed_token": feed_url.split("/")[-1].removesuffix(".ics"),
        "support_message_id": read_json(await actor.post("/support/messages", {"text": UNUSUAL_TEXT}))["id"],
    }


async def create_appointment_records(context, owner, actor, service, client_id):
    """Book MONDAY at 10:00 with a draft, a cash payment of 2000 cents, a refund of 500 and a failed confirmation."""
    appointment = await create_appointment(actor, service, clientId=client_id, note=UNUSUAL_TEXT)
    payment = await create_payment(actor, appointment, amountCents=2000)
    async with context.session_factory.begin() as db_session:
        message_id = await db_session.scalar(
            update(MessageLog)
            .filter_by(appointment_id=appointment["id"], content_format=ContentFormat.CLIENT_NOTICE)
            .values(status=MessageStatus.FAILED)
            .returning(MessageLog.id)
        )
    return {
        "appointment_id": appointment["id"],
        "manage_token": read_json(await owner.get(f"/appointments/{appointment['id']}"))["manageToken"],
        "draft_id": (await create_note(actor, appointment))["id"],
        "payment_id": payment["id"],
        "refund_id": (await create_refund(owner, payment, amountCents=500))["id"],
        "message_id": str(message_id),
    }


async def create_schedule_records(context, actor, service, client_id):
    """Fill MONDAY from 11:00 to 15:00, and add time off, a waitlist entry and a booking block."""
    series_id, booking_id, member_id = str(uuid4()), str(uuid4()), actor.member["id"]
    session = await create_completed_appointment(actor, service, clientId=client_id, startsAt=build_instant("11:00"))
    await create_completed_appointment(actor, service, clientId=client_id, startsAt=build_instant("12:00"))
    visits = await create_visits(
        actor, service, series_id=series_id, clientId=client_id, startsAt=build_instant("13:00")
    )
    await create_booking(actor, service, id=booking_id, memberId=member_id, startsAt=build_instant("14:00"))
    block = await create_block(actor, await create_client(actor), memberId=member_id)
    entry = await create_entry(actor, service, memberId=member_id)
    async with context.session_factory() as db_session:
        leave_token = await db_session.scalar(select(WaitlistEntry.leave_token).filter_by(id=entry["id"]))
    return {
        "signed_note_id": (await create_signed_note(actor, session, plan=UNUSUAL_TEXT))["id"],
        "series_id": series_id,
        "visit_id": next(visit["id"] for visit in visits if visit["seriesId"] == series_id),
        "booking_id": booking_id,
        "time_off_id": (await create_time_off(actor, **TUESDAY_PERIOD))["id"],
        "entry_id": entry["id"],
        "leave_token": leave_token,
        "block_id": block["id"],
        "blocked_client_id": block["clientId"],
    }


async def create_member_records(context, owner, actor, business_values, client_id):
    service = {"id": business_values["service_id"]}
    return (
        business_values
        | {"client_id": client_id, "partition": client_id[0]}
        | await create_account_records(context, actor)
        | await create_appointment_records(context, owner, actor, service, client_id)
        | await create_schedule_records(context, actor, service, client_id)
    )
