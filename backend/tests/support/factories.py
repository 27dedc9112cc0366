"""Creates records through the API. `create_*` returns the record; `send_*` returns the raw response."""

from uuid import uuid4

from tests.support.actors import generate_email, read_json
from tests.support.times import MONDAY, build_instant

WORK_START_MIN = 540
WORK_END_MIN = 1020
PUBLISHED_SETTINGS = {"isPublished": True, "leadTimeMin": 0, "windowDays": 730}


async def update_business(owner, **fields):
    owner.business = read_json(await owner.put(f"/businesses/{owner.business['id']}", fields))
    return owner.business


async def set_work_hours(actor, start_min=WORK_START_MIN, end_min=WORK_END_MIN, weekdays=range(7)):
    rules = [{"weekday": weekday, "startMin": start_min, "endMin": end_min} for weekday in weekdays]
    return read_json(await actor.put(f"/members/{actor.member['id']}/availability", {"rules": rules}))


def build_service_body(owner, **fields):
    return {
        "name": "Deep tissue",
        "durationMin": 60,
        "bufferMin": 0,
        "priceCents": 8000,
        "onlineBookable": True,
        "memberIds": [owner.member["id"]],
    } | fields


async def create_service(owner, **fields):
    return read_json(await owner.put(f"/services/{uuid4()}", build_service_body(owner, **fields)))


async def publish_practice(owner):
    """Publish the booking page with no lead time, and give owner the hours 09:00-17:00 on every day."""
    await set_work_hours(owner)
    await update_business(owner, **PUBLISHED_SETTINGS)
    return owner


async def create_client(actor, **fields):
    body = {"firstName": "Elena", "lastName": "Ruiz", "email": generate_email(), "version": 0} | fields
    return read_json(await actor.put(f"/clients/{uuid4()}", body))


async def send_appointment(actor, service, **fields):
    """Book a new client with actor on MONDAY at 10:00, unless fields says otherwise."""
    body = {
        "clientId": fields.get("clientId") or (await create_client(actor))["id"],
        "serviceId": service["id"],
        "memberId": actor.member["id"],
        "startsAt": build_instant("10:00"),
        "source": "phone",
        "version": 0,
    } | fields
    return await actor.put(f"/appointments/{uuid4()}", body)


async def create_appointment(actor, service, **fields):
    return read_json(await send_appointment(actor, service, **fields))


async def send_appointment_edit(actor, appointment, **fields):
    return await actor.put(f"/appointments/{appointment['id']}", appointment | fields)


async def send_status_update(actor, appointment, status, **fields):
    body = {"status": status, "version": appointment["version"]} | fields
    return await actor.post(f"/appointments/{appointment['id']}/status", body)


async def update_status(actor, appointment, status, **fields):
    return read_json(await send_status_update(actor, appointment, status, **fields))


def build_booking_body(service, **fields):
    return {
        "id": str(uuid4()),
        "serviceId": service["id"],
        "startsAt": build_instant("10:00"),
        "firstName": "Jordan",
        "lastName": "Park",
        "email": "jordan@example.com",
        "phone": "+12025550123",
    } | fields


async def send_booking(owner, service, **fields):
    """Book on owner's public page for MONDAY at 10:00, unless fields says otherwise."""
    path = f"/public/businesses/{owner.business['slug']}/bookings"
    return await owner.http_client.post(path, json=build_booking_body(service, **fields))


async def create_booking(owner, service, **fields):
    """Return the appointment that a public booking creates."""
    booking = read_json(await send_booking(owner, service, **fields))
    return read_json(await owner.get(f"/appointments/{booking['appointmentId']}"))


async def list_slots(owner, service, local_date=MONDAY, **params):
    params = {"serviceId": service["id"], "startDate": local_date, "endDate": local_date} | params
    response = await owner.http_client.get(f"/public/businesses/{owner.business['slug']}/slots", params=params)
    return [slot["startsAt"] for slot in read_json(response)["items"]]
