from tests.support.actors import read_error, read_json

SPLIT_SHIFT = [{"weekday": 1, "startMin": 540, "endMin": 720}, {"weekday": 1, "startMin": 780, "endMin": 1020}]


def build_path(actor):
    return f"/members/{actor.member['id']}/availability"


async def test_update_replaces_the_weekly_hours(owner):
    await owner.put(build_path(owner), {"rules": SPLIT_SHIFT})

    assert read_json(await owner.get(build_path(owner)))["rules"] == SPLIT_SHIFT


async def test_range_that_ends_before_it_starts_is_refused(owner):
    response = await owner.put(build_path(owner), {"rules": [{"weekday": 1, "startMin": 600, "endMin": 540}]})

    assert response.json()["fieldErrors"] == {"rules.0": "The end must be after the start."}


async def test_partial_member_cannot_change_a_colleagues_hours(owner, partial_member):
    response = await partial_member.put(build_path(owner), {"rules": SPLIT_SHIFT})

    assert read_error(response) == (403, "access_denied")


async def test_list_groups_the_hours_by_member(owner, full_member):
    await owner.put(build_path(owner), {"rules": SPLIT_SHIFT})

    items = await owner.list_items("/availability")

    rule_counts = {item["memberId"]: len(item["rules"]) for item in items}
    assert rule_counts == {owner.member["id"]: 2, full_member.member["id"]: 7}


async def test_partial_member_lists_only_their_own_hours(partial_member):
    items = await partial_member.list_items("/availability")

    assert [item["memberId"] for item in items] == [partial_member.member["id"]]
