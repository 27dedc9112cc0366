import pytest

from tests.support.actors import read_error, read_json
from tests.support.appointments import create_visits, list_visit_values, send_following_cancel, send_following_edit
from tests.support.factories import create_appointment, send_appointment_edit, update_status
from tests.support.payments import create_payment
from tests.support.times import build_instant, list_clock_times


@pytest.fixture
async def visits(owner, service):
    """June 7, 14 and 21, at 10:00."""
    return await create_visits(owner, service)


@pytest.fixture
async def third_afternoon_taken(owner, service):
    await create_appointment(owner, service, startsAt=build_instant("14:00", "2027-06-21"))


async def list_visit_times(owner):
    return list_clock_times(await list_visit_values(owner, "startsAt"))


async def test_edit_of_one_visit_leaves_the_others(owner, visits):
    await send_appointment_edit(owner, visits[1], startsAt=build_instant("14:00", "2027-06-14"))

    assert await list_visit_times(owner) == ["10:00", "14:00", "10:00"]


async def test_new_time_applies_to_this_and_the_following_visits(owner, visits):
    await send_following_edit(owner, visits[1], startsAt=build_instant("14:00", "2027-06-14"))

    assert await list_visit_times(owner) == ["10:00", "14:00", "14:00"]


async def test_visits_can_shift_into_each_others_slots(owner, visits):
    await send_following_edit(owner, visits[0], startsAt=visits[1]["startsAt"])

    expected_starts = [visits[1]["startsAt"], visits[2]["startsAt"], build_instant("10:00", "2027-06-28")]
    assert await list_visit_values(owner, "startsAt") == expected_starts


async def test_price_change_keeps_the_time_of_a_moved_visit(owner, visits):
    await send_appointment_edit(owner, visits[2], startsAt=build_instant("14:00", "2027-06-21"))

    await send_following_edit(owner, visits[1], priceCents=7000)

    assert await list_visit_values(owner, "priceCents") == [8000, 7000, 7000]
    assert await list_visit_times(owner) == ["10:00", "10:00", "14:00"]


async def test_cancelled_visit_is_not_changed_and_keeps_its_week_empty(owner, visits):
    await update_status(owner, visits[1], "cancelled")

    await send_following_edit(owner, visits[0], startsAt=build_instant("14:00"))

    expected_starts = [build_instant("14:00"), visits[1]["startsAt"], build_instant("14:00", "2027-06-21")]
    assert await list_visit_values(owner, "startsAt") == expected_starts


async def test_preview_marks_the_conflicting_following_visit(owner, service, visits, third_afternoon_taken):
    params = {"serviceId": service["id"], "memberId": owner.member["id"], "startsAt": build_instant("14:00")}

    previews = await owner.list_items(f"/appointments/{visits[0]['id']}/following/preview", adjustments="[]", **params)

    assert [len(preview["conflicts"]) for preview in previews] == [0, 0, 1]


async def test_one_conflict_changes_nothing(owner, visits, third_afternoon_taken):
    response = await send_following_edit(owner, visits[0], startsAt=build_instant("14:00"))

    assert read_error(response) == (409, "slot_unavailable")
    assert await list_visit_times(owner) == ["10:00", "10:00", "10:00"]


async def test_conflicting_visit_can_be_left_unchanged(owner, visits, third_afternoon_taken):
    adjustments = [{"seriesIndex": 2, "startsAt": None}]

    await send_following_edit(owner, visits[0], startsAt=build_instant("14:00"), adjustments=adjustments)

    assert await list_visit_times(owner) == ["14:00", "14:00", "10:00"]


@pytest.mark.parametrize("send_request", [send_following_edit, send_following_cancel])
async def test_stale_version_is_refused(owner, visits, send_request):
    await send_appointment_edit(owner, visits[0], note="Changed elsewhere")

    assert read_error(await send_request(owner, visits[0])) == (409, "version_conflict")


@pytest.mark.parametrize("send_request", [send_following_edit, send_following_cancel])
async def test_partial_member_cannot_change_a_colleagues_series(partial_member, visits, send_request):
    assert read_error(await send_request(partial_member, visits[0])) == (403, "access_denied")


async def test_client_of_several_visits_cannot_be_changed(owner, service, visits):
    other_appointment = await create_appointment(owner, service, startsAt=build_instant("15:00"))

    response = await send_following_edit(owner, visits[0], clientId=other_appointment["clientId"])

    assert list(response.json()["fieldErrors"]) == ["clientId"]


async def test_single_appointment_has_no_following_visits(owner, service):
    appointment = await create_appointment(owner, service)

    assert read_error(await send_following_cancel(owner, appointment)) == (409, "invalid_transition")


async def test_cancellation_applies_to_this_and_the_following_visits(owner, visits):
    await send_following_cancel(owner, visits[1])

    assert await list_visit_values(owner, "status") == ["booked", "cancelled", "cancelled"]


async def test_partial_members_cancellation_leaves_a_colleagues_visit(owner, partial_member, service):
    visits = await create_visits(partial_member, service)
    await send_appointment_edit(owner, visits[1], memberId=owner.member["id"])

    await send_following_cancel(partial_member, visits[0])

    assert await list_visit_values(owner, "status") == ["cancelled", "booked", "cancelled"]


async def test_totals_include_the_prepayment_of_a_later_visit(owner, visits):
    await create_payment(owner, visits[2], amountCents=1600)

    response = await owner.get(f"/appointments/{visits[1]['id']}/following")

    assert read_json(response) == {"visitCount": 2, "paidCents": 1600}


async def test_refund_covers_the_prepayment_of_a_later_visit(owner, visits):
    await create_payment(owner, visits[2], amountCents=1600)

    await send_following_cancel(owner, visits[1], refundPrepayment=True)

    assert await list_visit_values(owner, "paymentState") == ["unpaid", "unpaid", "refunded"]
