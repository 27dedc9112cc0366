"""Creates time off through the API."""

from uuid import uuid4

from tests.support.actors import read_json
from tests.support.times import build_instant

MONDAY_WORK_HOURS = {"startsAt": build_instant("09:00"), "endsAt": build_instant("17:00")}


async def send_time_off(actor, **fields):
    """Give actor MONDAY 09:00-17:00 off, unless fields says otherwise."""
    body = {"memberId": actor.member["id"], "reason": "Course"} | MONDAY_WORK_HOURS | fields
    return await actor.put(f"/time-off/{uuid4()}", body)


async def create_time_off(actor, **fields):
    return read_json(await send_time_off(actor, **fields))
