from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from app.members.models import Member
from app.messaging.delivery import deliver_due_pushes
from app.messaging.models import MessageKind
from app.messaging.senders import PushPayload
from tests.support.actors import sign_up_owner
from tests.support.factories import create_booking
from tests.support.times import build_instant


@pytest.fixture
async def notified_appointment(context, owner, service):
    appointment = await create_booking(owner, service)
    await deliver_due_pushes(context)
    return appointment


@pytest.fixture
async def user_id(db_session, owner):
    return await db_session.scalar(select(Member.user_id).filter_by(id=owner.member["id"]))


async def test_notification_names_its_appointment(owner, notified_appointment):
    [notification] = await owner.list_items("/notifications")

    assert notification["appointmentId"] == notified_appointment["id"]
    assert notification["body"] == "Jordan Park · Mon, Jun 7, 10:00 AM"


async def test_colleague_does_not_see_the_notification(full_member, notified_appointment):
    assert await full_member.list_items("/notifications") == []


async def test_user_does_not_see_the_notification_in_another_business(http_client, owner, notified_appointment):
    second_membership = await sign_up_owner(http_client, owner.member["email"], name="Birch Studio")

    assert await second_membership.list_items("/notifications") == []


async def test_read_receipt_leaves_a_later_notification_unread(context, owner, service, notified_appointment):
    [notification] = await owner.list_items("/notifications")
    await create_booking(owner, service, startsAt=build_instant("14:00"))
    await deliver_due_pushes(context)

    await owner.post("/notifications/read", {"readUntil": notification["createdAt"]})

    assert [item["readAt"] is None for item in await owner.list_items("/notifications")] == [True, False]


async def test_repeated_attempt_stores_one_notification(context, owner, user_id):
    payload = PushPayload(uuid4(), MessageKind.CONFIRMED, UUID(owner.business["id"]), None)
    await context.adapters.push_sender.send(user_id, "Title", "Body", payload)

    await context.adapters.push_sender.send(user_id, "Title", "Body", payload)

    assert len(await owner.list_items("/notifications")) == 1


async def test_push_without_a_payload_is_listed(context, owner, user_id):
    await context.adapters.push_sender.send(user_id, "Title", "Body")

    assert [item["title"] for item in await owner.list_items("/notifications")] == ["Title"]
