import pytest

from app.messaging.delivery import deliver_due_messages
from tests.support.accounts import send_member_edit
from tests.support.appointments import create_visits, send_following_cancel, send_following_edit
from tests.support.messages import CLIENT_EMAIL
from tests.support.smtp_catcher import get_text_body
from tests.support.times import build_instant


@pytest.fixture
def list_subjects(context, smtp_server):
    async def deliver_and_list_subjects(recipient=CLIENT_EMAIL):
        await deliver_due_messages(context)
        return [message["Subject"] for message in smtp_server.list_messages(recipient)]

    return deliver_and_list_subjects


@pytest.fixture
async def unannounced_visits(owner, service):
    return await create_visits(owner, service, notifyClient=False)


async def test_client_gets_one_email_that_lists_all_visits(context, smtp_server, owner, service):
    await create_visits(owner, service)

    await deliver_due_messages(context)

    [message] = smtp_server.list_messages(CLIENT_EMAIL)
    assert get_text_body(message).count("2027, 10:00 AM") == 3


async def test_client_email_has_the_address(context, smtp_server, owner, service):
    await owner.put(f"/businesses/{owner.business['id']}", {"streetAddress": "12 Alder Street"})
    await create_visits(owner, service)

    await deliver_due_messages(context)

    [message] = smtp_server.list_messages(CLIENT_EMAIL)
    assert "12 Alder Street" in get_text_body(message)


async def test_member_gets_the_list_of_visits(list_subjects, owner, service):
    await create_visits(owner, service)

    assert "Elena Ruiz’s recurring appointments are booked" in await list_subjects(owner.member["email"])


async def test_summary_can_be_switched_off(list_subjects, unannounced_visits):
    assert await list_subjects() == []


async def test_later_visit_gets_its_reminder(list_subjects, clock, unannounced_visits):
    clock.move_to(build_instant("10:00", "2027-06-20"))

    assert len(await list_subjects()) == 1


async def test_new_time_sends_one_summary(list_subjects, owner, unannounced_visits):
    await send_following_edit(owner, unannounced_visits[0], startsAt=build_instant("14:00"))

    assert await list_subjects() == ["Your appointments at Alder Street Bodywork have changed"]


async def test_new_price_sends_nothing(list_subjects, owner, unannounced_visits):
    await send_following_edit(owner, unannounced_visits[0], priceCents=7000)

    assert await list_subjects() == []


async def test_cancellation_sends_one_summary(list_subjects, owner, unannounced_visits):
    await send_following_cancel(owner, unannounced_visits[0])

    assert await list_subjects() == ["Your appointments at Alder Street Bodywork are cancelled"]


async def test_previous_member_gets_the_list_of_reassigned_visits(
    list_subjects, owner, full_member, unannounced_visits
):
    await send_following_edit(owner, unannounced_visits[0], memberId=full_member.member["id"])

    assert "Elena Ruiz’s recurring appointments have moved to a colleague" in await list_subjects(owner.member["email"])


async def test_deactivated_member_gets_no_summary_that_was_queued(list_subjects, owner, full_member, service):
    await create_visits(full_member, service)

    await send_member_edit(owner, full_member.member, status="deactivated")

    assert await list_subjects(full_member.member["email"]) == []
