from datetime import timedelta

import pytest

from tests.support.actors import read_error, read_json
from tests.support.factories import create_appointment, create_booking, create_client, update_status
from tests.support.intake_forms import create_form, create_form_url, send_link_request, submit_form
from tests.support.messages import CLIENT_EMAIL, list_message_logs
from tests.support.pages import read_text, submit_details

LINK_LABEL = "Fill in your health form"


@pytest.fixture
async def booking(owner, service, client):
    """An online booking that joined client."""
    return await create_booking(owner, service, firstName="elena", email=CLIENT_EMAIL)


def build_booking_form_path(booking):
    return f"/health-form/{booking['manageToken']}"


async def test_confirmation_page_links_to_the_form(owner, service):
    assert LINK_LABEL in read_text(await submit_details(owner, service))


async def test_manage_page_does_not_reveal_a_form_on_file(http_client, owner, client, booking):
    page_without_form = await http_client.get(f"/manage/{booking['manageToken']}")

    await create_form(owner, client, allergies="Almond")

    assert (await http_client.get(f"/manage/{booking['manageToken']}")).text == page_without_form.text


async def test_manage_page_confirms_the_form_that_came_through_it(http_client, booking):
    await submit_form(http_client, build_booking_form_path(booking))

    assert "We have your health form." in read_text(await http_client.get(f"/manage/{booking['manageToken']}"))


async def test_booking_link_does_not_name_the_client(http_client, booking):
    response = await http_client.get(build_booking_form_path(booking))

    assert (response.status_code, "Elena" in response.text) == (200, False)


async def test_link_never_shows_stored_answers(http_client, form_url):
    blank_page = await http_client.get(form_url)

    await submit_form(http_client, form_url, allergies="Almond", conditions=["Diabetes"])

    assert (await http_client.get(form_url)).text == blank_page.text


async def test_confirmation_email_links_to_the_form(mailbox, booking):
    [body] = await mailbox.list_bodies(CLIENT_EMAIL)

    assert build_booking_form_path(booking) in body


async def test_client_with_a_form_is_not_asked_again_by_email(mailbox, owner, service, client):
    await create_form(owner, client)
    await create_appointment(owner, service, clientId=client["id"])

    [body] = await mailbox.list_bodies(CLIENT_EMAIL)

    assert LINK_LABEL not in body


async def test_staff_can_email_the_link(mailbox, owner, client):
    form_url = await create_form_url(owner, client, sendsEmail=True)

    [body] = await mailbox.list_bodies(CLIENT_EMAIL)

    assert form_url in body


async def test_request_email_has_no_earlier_answer(mailbox, owner, client):
    await create_form(owner, client, allergies="Almond")
    await create_form_url(owner, client, sendsEmail=True)

    [body] = await mailbox.list_bodies(CLIENT_EMAIL)

    assert "Almond" not in body


async def test_request_email_is_listed_on_the_appointment(owner, client, booking):
    await create_form_url(owner, client, sendsEmail=True, appointmentId=booking["id"])

    assert len(await list_message_logs(owner, booking, kind="intake_request")) == 1


async def test_appointment_of_another_client_is_refused(owner, booking):
    response = await send_link_request(owner, await create_client(owner), appointmentId=booking["id"])

    assert read_error(response) == (422, "validation_failed")


async def test_client_without_email_cannot_be_emailed(owner):
    response = await send_link_request(owner, await create_client(owner, email=None), sendsEmail=True)

    assert read_error(response) == (422, "validation_failed")


async def test_fourth_email_in_ten_minutes_is_refused(owner, client):
    await create_form_url(owner, client, sendsEmail=True)
    await create_form_url(owner, client, sendsEmail=True)
    await create_form_url(owner, client, sendsEmail=True)

    assert read_error(await send_link_request(owner, client, sendsEmail=True)) == (429, "rate_limited")


async def test_staff_link_expires_after_30_days(clock, http_client, form_url):
    clock.shift(timedelta(days=30))

    assert "This link no longer works" in read_text(await submit_form(http_client, form_url))


async def test_staff_link_ends_when_the_client_is_deleted(http_client, owner, client, form_url):
    await owner.delete(f"/clients/{client['id']}")

    assert (await http_client.get(form_url)).status_code == 404


async def test_booking_link_expires_after_the_visit(clock, http_client, booking):
    clock.shift(timedelta(days=8))

    assert (await http_client.get(build_booking_form_path(booking))).status_code == 404


async def test_booking_link_ends_with_a_cancellation(http_client, owner, booking):
    await update_status(owner, booking, "cancelled")

    assert (await http_client.get(build_booking_form_path(booking))).status_code == 404


async def test_settings_link_to_a_preview(http_client, owner):
    preview_path = read_json(await owner.get("/intake-settings"))["previewPath"]

    assert "This is a preview." in read_text(await http_client.get(preview_path))
