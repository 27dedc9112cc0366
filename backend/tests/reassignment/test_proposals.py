from sqlalchemy import update

from app.members.models import Member, MemberStatus
from tests.support.actors import read_error
from tests.support.factories import create_appointment, create_client, create_service
from tests.support.time_off import MONDAY_WORK_HOURS, create_time_off
from tests.support.times import build_instant

PROPOSALS_PATH = "/bulk-reassignments/proposals"


async def list_proposed_ids(actor, **params):
    proposals = await actor.list_items(PROPOSALS_PATH, **{"memberId": actor.member["id"]} | params)
    return [proposal["proposedMemberId"] for proposal in proposals]


async def update_member_columns(db_session, actor, **column_values):
    await db_session.execute(update(Member).where(Member.id == actor.member["id"]).values(column_values))
    await db_session.commit()


async def test_free_colleague_who_offers_the_service_is_proposed(owner, full_member, shared_service):
    await create_appointment(owner, shared_service)

    assert await list_proposed_ids(owner) == [full_member.member["id"]]


async def test_colleague_who_does_not_offer_the_service_is_not_proposed(owner, full_member, service):
    await create_appointment(owner, service)

    assert await list_proposed_ids(full_member, memberId=owner.member["id"]) == [None]


async def test_booked_colleague_is_not_proposed(owner, full_member, shared_service):
    await create_appointment(owner, shared_service)
    await create_appointment(full_member, shared_service, startsAt=build_instant("10:45"))

    assert await list_proposed_ids(owner) == [None]


async def test_colleague_with_time_off_is_not_proposed(owner, full_member, shared_service):
    await create_appointment(owner, shared_service)
    await create_time_off(full_member)

    assert await list_proposed_ids(owner) == [None]


async def test_overlapping_appointments_are_not_proposed_to_one_colleague(owner, full_member, shared_service):
    await create_appointment(owner, shared_service)
    await create_appointment(owner, shared_service, startsAt=build_instant("10:30"), overrideConflict=True)

    assert await list_proposed_ids(owner) == [full_member.member["id"], None]


async def test_proposals_stay_within_the_colleagues_daily_limit(db_session, owner, full_member, shared_service):
    await update_member_columns(db_session, full_member, max_daily_booked_min=90)
    await create_appointment(owner, shared_service)
    await create_appointment(owner, shared_service, startsAt=build_instant("13:00"))

    assert await list_proposed_ids(owner) == [full_member.member["id"], None]


async def test_proposals_are_spread_over_the_colleagues(owner, full_member, partial_member):
    colleague_ids = [full_member.member["id"], partial_member.member["id"]]
    service = await create_service(owner, memberIds=[owner.member["id"], *colleague_ids])
    await create_appointment(owner, service)
    await create_appointment(owner, service, startsAt=build_instant("13:00"))

    assert await list_proposed_ids(owner) == colleague_ids


async def test_period_limits_the_proposals(owner, service):
    await create_appointment(owner, service, startsAt=build_instant("10:00", "2027-06-08"))

    assert await list_proposed_ids(owner, **MONDAY_WORK_HOURS) == []


async def test_deactivated_members_appointments_get_proposals(db_session, owner, full_member, shared_service):
    await create_appointment(full_member, shared_service)
    await update_member_columns(db_session, full_member, status=MemberStatus.DEACTIVATED)

    assert await list_proposed_ids(owner, memberId=full_member.member["id"]) == [owner.member["id"]]


async def test_proposal_flags_a_client_without_email(owner, service):
    client = await create_client(owner, email=None)
    await create_appointment(owner, service, clientId=client["id"])

    [proposal] = await owner.list_items(PROPOSALS_PATH)

    assert proposal["hasClientEmail"] is False


async def test_partial_member_is_not_told_which_colleagues_are_free(owner, partial_member):
    service = await create_service(owner, memberIds=[owner.member["id"], partial_member.member["id"]])
    await create_appointment(partial_member, service)

    [proposal] = await partial_member.list_items(PROPOSALS_PATH)

    assert proposal["freeMemberIds"] == []


async def test_partial_member_cannot_list_a_colleagues_proposals(owner, partial_member):
    assert read_error(await partial_member.get(PROPOSALS_PATH, memberId=owner.member["id"])) == (403, "access_denied")
