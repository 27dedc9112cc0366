import pytest

from app.waitlist import entries
from tests.support.actors import read_error
from tests.support.factories import create_service
from tests.support.pages import read_text
from tests.support.waitlist import build_entry_body, create_entry, send_entry


async def submit_join_page(owner, service, **fields):
    path = f"/book/{owner.business['slug']}/waitlist"
    return await owner.http_client.post(path, data=build_entry_body(service, **fields), follow_redirects=True)


async def test_joining_twice_adds_one_entry(owner, service):
    await submit_join_page(owner, service, partOfDay="")
    await submit_join_page(owner, service, partOfDay="")

    assert len(await owner.list_items("/waitlist-entries")) == 1


async def test_one_email_address_has_a_limited_number_of_entries(monkeypatch, owner, service):
    monkeypatch.setattr(entries, "MAX_ENTRIES_PER_EMAIL", 1)
    await submit_join_page(owner, service)

    response = await submit_join_page(owner, service, partOfDay="morning")

    assert "We can’t add more requests for this address." in read_text(response)


@pytest.mark.parametrize(
    ("start_date", "end_date"),
    [("2027-05-30", "2027-05-31"), ("2027-06-08", "2027-06-07"), ("2027-06-07", "2027-08-07")],
)
async def test_past_reversed_or_long_range_is_refused(owner, service, start_date, end_date):
    response = await send_entry(owner, service, startDate=start_date, endDate=end_date)

    assert list(response.json()["fieldErrors"]) == ["endDate"]


async def test_service_must_be_bookable_online(owner):
    service = await create_service(owner, onlineBookable=False)

    assert list((await send_entry(owner, service)).json()["fieldErrors"]) == ["serviceId"]


async def test_service_of_another_business_is_not_found(service, other_owner):
    assert read_error(await send_entry(other_owner, service)) == (404, "not_found")


async def test_partial_member_sees_only_the_entries_that_ask_for_them(owner, partial_member):
    service = await create_service(owner, memberIds=[partial_member.member["id"]])
    await create_entry(owner, service)
    own_entry = await create_entry(partial_member, service)

    assert await partial_member.list_items("/waitlist-entries") == [own_entry]


async def test_partial_member_cannot_remove_a_colleagues_entry(owner, service, partial_member):
    entry = await create_entry(owner, service)

    assert read_error(await partial_member.delete(f"/waitlist-entries/{entry['id']}")) == (403, "access_denied")


async def test_another_business_cannot_remove_an_entry(owner, service, other_owner):
    entry = await create_entry(owner, service)

    assert read_error(await other_owner.delete(f"/waitlist-entries/{entry['id']}")) == (404, "not_found")
