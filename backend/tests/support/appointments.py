"""Creates appointments in any status, and recurring ones."""

from uuid import uuid4

from tests.support.actors import read_json
from tests.support.factories import create_appointment, create_client, update_status
from tests.support.messages import CLIENT_EMAIL
from tests.support.times import build_instant

TRANSITIONS_BY_STATUS = {
    "booked": [],
    "checked_in": ["checked_in"],
    "completed": ["checked_in", "completed"],
    "cancelled": ["cancelled"],
    "no_show": ["no_show"],
}


async def advance_to_status(actor, appointment, status):
    for next_status in TRANSITIONS_BY_STATUS[status]:
        appointment = await update_status(actor, appointment, next_status)
    return appointment


async def create_appointment_in_status(actor, service, status, **fields):
    return await advance_to_status(actor, await create_appointment(actor, service, **fields), status)


async def complete_appointment(actor, appointment):
    return await advance_to_status(actor, appointment, "completed")


async def create_completed_appointment(actor, service, **fields):
    return await create_appointment_in_status(actor, service, "completed", **fields)


def build_series_fields(actor, service):
    """Three weekly visits with actor, from MONDAY at 10:00."""
    return {
        "serviceId": service["id"],
        "memberId": actor.member["id"],
        "startsAt": build_instant("10:00"),
        "intervalWeeks": 1,
        "visitCount": 3,
    }


async def send_series(actor, service, series_id=None, **fields):
    client = await create_client(actor, email=CLIENT_EMAIL)
    body = build_series_fields(actor, service) | {"clientId": client["id"], "source": "phone"} | fields
    return await actor.put(f"/series/{series_id or uuid4()}", body)


async def list_visits(actor):
    return [appointment for appointment in await actor.list_items("/appointments") if appointment["seriesId"]]


async def list_visit_values(actor, field_name):
    return [visit[field_name] for visit in await list_visits(actor)]


async def create_visits(actor, service, **fields):
    read_json(await send_series(actor, service, **fields))
    return await list_visits(actor)


async def send_following_edit(actor, visit, **fields):
    return await actor.put(f"/appointments/{visit['id']}/following", visit | fields)


async def send_following_cancel(actor, visit, **fields):
    return await actor.post(f"/appointments/{visit['id']}/following/cancel", {"version": visit["version"]} | fields)
