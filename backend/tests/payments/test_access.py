import pytest

from tests.support.actors import read_error
from tests.support.factories import create_appointment
from tests.support.payments import create_payment, send_payment, send_refund


async def test_partial_member_lists_only_the_payments_for_their_appointments(
    owner, partial_member, service, appointment
):
    await create_payment(owner, appointment)

    own_payment = await create_payment(partial_member, await create_appointment(partial_member, service))

    assert await partial_member.list_items("/payments") == [own_payment]


async def test_partial_member_cannot_collect_for_a_colleague(partial_member, appointment):
    assert read_error(await send_payment(partial_member, appointment)) == (403, "access_denied")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/payments/{id}"),
        ("GET", "/appointments/{appointmentId}/checkout"),
        ("PUT", "/appointments/{appointmentId}/discount"),
        ("GET", "/appointments/{appointmentId}/receipt"),
        ("POST", "/appointments/{appointmentId}/receipt/email"),
    ],
)
async def test_partial_member_cannot_access_a_colleagues_payment(owner, partial_member, appointment, method, path):
    payment = await create_payment(owner, appointment)

    assert read_error(await partial_member.request(method, path.format_map(payment), {})) == (403, "access_denied")


async def test_partial_member_cannot_refund(partial_member, service):
    payment = await create_payment(partial_member, await create_appointment(partial_member, service))

    assert read_error(await send_refund(partial_member, payment)) == (403, "access_denied")


async def test_another_business_cannot_refund_the_payment(owner, other_owner, appointment):
    assert read_error(await send_refund(other_owner, await create_payment(owner, appointment))) == (404, "not_found")
