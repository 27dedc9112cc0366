from datetime import timedelta
from itertools import product

import pytest

from tests.support.actors import read_error, read_json
from tests.support.appointments import TRANSITIONS_BY_STATUS, create_appointment_in_status
from tests.support.factories import create_appointment, send_appointment, send_status_update, update_status
from tests.support.payments import create_payment, reload_appointment

ALLOWED_PAIRS = {("booked", "checked_in"), ("booked", "cancelled"), ("booked", "no_show"), ("checked_in", "completed")}
UNDO_PAIRS = {(next_status, status) for status, next_status in ALLOWED_PAIRS}
REFUSED_PAIRS = set(product(TRANSITIONS_BY_STATUS, repeat=2)) - ALLOWED_PAIRS - UNDO_PAIRS


async def create_prepaid_appointment(actor, service):
    appointment = await create_appointment(actor, service)
    await create_payment(actor, appointment, amountCents=1600)
    return await reload_appointment(actor, appointment)


@pytest.mark.parametrize(("status", "next_status"), sorted(ALLOWED_PAIRS))
async def test_allowed_transition_is_applied(owner, service, status, next_status):
    appointment = await create_appointment_in_status(owner, service, status)

    assert (await update_status(owner, appointment, next_status))["status"] == next_status


@pytest.mark.parametrize(("status", "next_status"), sorted(REFUSED_PAIRS))
async def test_other_transition_is_refused(owner, service, status, next_status):
    appointment = await create_appointment_in_status(owner, service, status)

    assert read_error(await send_status_update(owner, appointment, next_status)) == (409, "invalid_transition")


@pytest.mark.parametrize(("status", "previous_status"), sorted(UNDO_PAIRS))
async def test_undo_within_24_hours_restores_the_previous_status(clock, owner, service, status, previous_status):
    appointment = await create_appointment_in_status(owner, service, status)
    clock.shift(timedelta(hours=23, minutes=58))

    assert (await update_status(owner, appointment, previous_status))["status"] == previous_status


async def test_undo_after_24_hours_is_refused(clock, owner, service):
    appointment = await create_appointment_in_status(owner, service, "no_show")
    clock.shift(timedelta(hours=24, seconds=1))

    assert read_error(await send_status_update(owner, appointment, "booked")) == (409, "invalid_transition")


async def test_full_member_can_undo(full_member, service):
    appointment = await create_appointment_in_status(full_member, service, "cancelled")

    assert (await update_status(full_member, appointment, "booked"))["status"] == "booked"


async def test_partial_member_cannot_undo(partial_member, service):
    appointment = await create_appointment_in_status(partial_member, service, "cancelled")

    assert appointment["allowedActions"] == []
    assert read_error(await send_status_update(partial_member, appointment, "booked")) == (403, "access_denied")


async def test_cancellation_stays_when_its_slot_was_taken(owner, service):
    appointment = await create_appointment_in_status(owner, service, "cancelled")
    await create_appointment(owner, service)

    response = await send_status_update(owner, appointment, "booked")

    assert [conflict["kind"] for conflict in response.json()["conflicts"]] == ["appointment"]
    assert (await reload_appointment(owner, appointment))["status"] == "cancelled"


async def test_override_restores_a_cancellation_whose_slot_was_taken(owner, service):
    appointment = await create_appointment_in_status(owner, service, "cancelled")
    await create_appointment(owner, service)

    assert (await update_status(owner, appointment, "booked", overrideConflict=True))["status"] == "booked"


async def test_undo_clears_the_cancel_reason(owner, service):
    appointment = await update_status(owner, await create_appointment(owner, service), "cancelled", cancelReason="Snow")

    restored_appointment = await update_status(owner, appointment, "booked")

    assert (appointment["cancelReason"], restored_appointment["cancelReason"]) == ("Snow", None)


async def test_undo_moves_no_money(owner, service):
    appointment = await create_prepaid_appointment(owner, service)
    appointment = await update_status(owner, appointment, "cancelled", refundPrepayment=True)

    assert (await update_status(owner, appointment, "booked"))["balanceCents"] == 8000


@pytest.mark.parametrize(("status", "expected_code"), [("cancelled", 200), ("no_show", 409), ("completed", 409)])
async def test_only_a_cancellation_frees_the_slot(owner, service, status, expected_code):
    await create_appointment_in_status(owner, service, status)

    assert (await send_appointment(owner, service)).status_code == expected_code


@pytest.mark.parametrize(
    ("status", "is_refunded", "expected_paid_cents"),
    [("cancelled", True, 0), ("no_show", True, 0), ("cancelled", False, 1600), ("checked_in", True, 1600)],
)
async def test_prepayment_is_refunded_or_kept(owner, service, status, is_refunded, expected_paid_cents):
    appointment = await create_prepaid_appointment(owner, service)

    appointment = await update_status(owner, appointment, status, refundPrepayment=is_refunded)

    assert appointment["paidCents"] == expected_paid_cents


async def test_partial_member_cannot_refund_a_prepayment(partial_member, service):
    appointment = await create_prepaid_appointment(partial_member, service)

    response = await send_status_update(partial_member, appointment, "cancelled", refundPrepayment=True)

    assert read_error(response) == (403, "access_denied")


@pytest.mark.parametrize(
    ("status", "expected_actions"),
    [
        ("booked", {"check_in", "no_show", "cancel", "reschedule", "edit", "collect_payment"}),
        ("checked_in", {"complete", "edit", "collect_payment", "undo"}),
        ("completed", {"edit", "collect_payment", "undo"}),
        ("cancelled", {"undo"}),
    ],
)
async def test_allowed_actions_follow_the_status(owner, service, status, expected_actions):
    appointment = await create_appointment_in_status(owner, service, status)

    assert set(appointment["allowedActions"]) == expected_actions


async def test_status_change_with_a_stale_version_is_refused(owner, service):
    appointment = await create_appointment(owner, service)
    await update_status(owner, appointment, "checked_in")

    assert read_error(await send_status_update(owner, appointment, "completed")) == (409, "version_conflict")


async def test_replayed_status_change_returns_the_first_response(owner, service):
    appointment = await create_appointment(owner, service)
    request = ("POST", f"/appointments/{appointment['id']}/status", {"status": "cancelled", "version": 1})
    first_body = read_json(await owner.request(*request, headers={"Idempotency-Key": "cancel-1"}))

    assert read_json(await owner.request(*request, headers={"Idempotency-Key": "cancel-1"})) == first_body
