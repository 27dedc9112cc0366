from uuid import uuid4

from sqlalchemy import select

from app.messaging.models import MessageKind, MessageLog
from tests.support.actors import read_json
from tests.support.times import MONDAY


def build_entry_body(service, **fields):
    return {
        "serviceId": service["id"],
        "firstName": "Jordan",
        "email": "jordan@example.com",
        "startDate": MONDAY,
        "endDate": MONDAY,
    } | fields


async def send_entry(actor, service, **fields):
    """Put jordan@example.com on the waitlist for any time on MONDAY, unless fields says otherwise."""
    return await actor.put(f"/waitlist-entries/{uuid4()}", build_entry_body(service, **fields))


async def create_entry(actor, service, **fields):
    return read_json(await send_entry(actor, service, **fields))


async def list_offer_recipients(db_session):
    query = select(MessageLog.recipient).filter_by(kind=MessageKind.WAITLIST).order_by(MessageLog.created_at)
    return (await db_session.scalars(query)).all()
