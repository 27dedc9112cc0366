from uuid import UUID

from sqlalchemy import select

from app.appointments.models import Appointment
from app.auth.models import User
from app.payments.models import Payment, PaymentKind, PaymentMethod, PaymentStatus
from tests.support.accounts import join_practice, send_member_edit, send_sign_in
from tests.support.actors import PASSWORD, read_error, read_json
from tests.support.factories import create_appointment


async def send_account_deletion(actor, password=PASSWORD):
    return await actor.post("/account/delete", {"currentPassword": password})


async def send_business_deletion(actor, name="alder street  bodywork"):
    return await actor.request("DELETE", f"/businesses/{actor.business['id']}", params={"name": name})


async def test_deleted_account_loses_all_access(http_client, new_owner):
    actor = await join_practice(new_owner)

    await send_account_deletion(actor)

    assert read_error(await actor.get("/auth/session")) == (401, "session_revoked")
    assert read_error(await send_sign_in(http_client, actor.member["email"])) == (401, "invalid_credentials")


async def test_account_deletion_requires_the_password(new_owner):
    actor = await join_practice(new_owner)

    assert read_error(await send_account_deletion(actor, "incorrect")) == (422, "validation_failed")


async def test_appointments_of_a_deleted_account_need_reassignment(owner, service, partial_member):
    appointment = await create_appointment(owner, service, memberId=partial_member.member["id"], overrideConflict=True)

    await send_account_deletion(partial_member)

    assert read_json(await owner.get(f"/appointments/{appointment['id']}"))["needsReassignment"] is True


async def test_reactivating_a_member_without_an_account_sends_an_invite(owner, partial_member):
    await send_account_deletion(partial_member)

    member = read_json(await send_member_edit(owner, partial_member.member, status="active"))

    assert (member["status"], bool(member["inviteToken"])) == ("invited", True)


async def test_owner_cannot_delete_their_account_before_the_business(new_owner):
    assert read_error(await send_account_deletion(new_owner)) == (409, "invalid_transition")


async def test_business_deletion_requires_its_name(new_owner):
    assert list((await send_business_deletion(new_owner, "Alder")).json()["fieldErrors"]) == ["name"]


async def test_full_member_cannot_delete_the_business(full_member):
    assert read_error(await send_business_deletion(full_member)) == (403, "access_denied")


async def test_business_deletion_erases_its_records(db_session, owner, service):
    await create_appointment(owner, service)

    await send_business_deletion(owner)

    assert (await db_session.scalars(select(Appointment))).all() == []


async def test_business_deletion_revokes_the_devices_of_staff(owner, partial_member):
    await send_business_deletion(owner)

    assert read_error(await partial_member.get("/auth/session")) == (401, "session_revoked")


async def test_business_deletion_keeps_only_accounts_with_another_business(db_session, owner, partial_member, email):
    await join_practice(owner, email=email)

    await send_business_deletion(owner)

    assert (await db_session.scalars(select(User.email))).all() == [email]


async def test_pending_payment_blocks_business_deletion(db_session, new_owner):
    payment = Payment(
        business_id=UUID(new_owner.business["id"]),
        amount_cents=1600,
        kind=PaymentKind.DEPOSIT,
        method=PaymentMethod.ONLINE_CARD,
        status=PaymentStatus.PENDING,
    )
    db_session.add(payment)
    await db_session.commit()

    assert read_error(await send_business_deletion(new_owner)) == (409, "invalid_transition")
