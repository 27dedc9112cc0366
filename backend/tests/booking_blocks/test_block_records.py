import pytest

from tests.support.actors import read_error, read_json
from tests.support.booking_blocks import create_block, send_block
from tests.support.factories import create_client
from tests.support.messages import update_client

DENIAL = (403, "access_denied")


@pytest.fixture
async def assigned_client(partial_member):
    return await create_client(partial_member)


async def test_repeated_save_keeps_one_block(owner, client):
    block = await create_block(owner, client)

    read_json(await owner.put(f"/booking-blocks/{block['id']}", block))

    assert await owner.list_items("/booking-blocks") == [block]


async def test_second_block_with_the_same_scope_is_refused(owner, client):
    await create_block(owner, client)

    assert read_error(await send_block(owner, client)) == (422, "validation_failed")


async def test_block_of_a_deleted_client_is_listed(owner, client):
    block = await create_block(owner, client)

    await owner.delete(f"/clients/{client['id']}")

    assert await owner.list_items("/booking-blocks") == [block | {"isClientDeleted": True}]


async def test_partial_member_can_block_for_themselves(partial_member, assigned_client):
    block = await create_block(partial_member, assigned_client, memberId=partial_member.member["id"])

    assert (block["memberName"], block["canLift"]) == ("Priya Shah", True)


async def test_partial_member_cannot_block_for_the_practice(partial_member, assigned_client):
    assert read_error(await send_block(partial_member, assigned_client)) == DENIAL


async def test_partial_member_cannot_block_for_a_colleague(owner, partial_member, assigned_client):
    assert read_error(await send_block(partial_member, assigned_client, memberId=owner.member["id"])) == DENIAL


async def test_partial_member_cannot_block_a_colleagues_client(partial_member, client):
    assert read_error(await send_block(partial_member, client, memberId=partial_member.member["id"])) == DENIAL


async def test_partial_member_cannot_lift_a_practice_block(owner, partial_member, assigned_client):
    block = await create_block(owner, assigned_client)

    assert read_error(await partial_member.delete(f"/booking-blocks/{block['id']}")) == DENIAL


async def test_partial_member_cannot_narrow_a_practice_block(owner, partial_member, assigned_client):
    block = await create_block(owner, assigned_client)
    narrowed_block = block | {"memberId": partial_member.member["id"]}

    assert read_error(await partial_member.put(f"/booking-blocks/{block['id']}", narrowed_block)) == DENIAL


async def test_partial_member_lists_only_the_blocks_that_concern_them(owner, partial_member, client, assigned_client):
    await create_block(owner, client)
    await create_block(owner, assigned_client, memberId=owner.member["id"])
    practice_block = await create_block(owner, assigned_client)

    assert await partial_member.list_items("/booking-blocks") == [practice_block | {"canLift": False}]


async def test_partial_member_keeps_their_block_after_the_client_is_reassigned(owner, partial_member, assigned_client):
    block = await create_block(partial_member, assigned_client, memberId=partial_member.member["id"])

    await update_client(owner, assigned_client["id"], ownerMemberId=owner.member["id"])

    assert await partial_member.list_items("/booking-blocks") == [block]
