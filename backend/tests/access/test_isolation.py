"""Another business's records, and for a partial member a colleague's, can be neither read nor written."""

from uuid import uuid4

import pytest

from tests.access.matrix import MATRIX, RECURRENCE, VISIT
from tests.access.policies import COLUMNS, DENIED, FILTERED_LIST, NOT_FOUND, OK, PUBLIC, VISIBLE_RECORD
from tests.support.accounts import join_practice
from tests.support.actors import read_error
from tests.support.database import roll_back_changes
from tests.support.documents import read_pdf_text
from tests.support.factories import create_client, set_work_hours
from tests.support.request_templates import RequestTemplate
from tests.support.sample_records import create_business_records, create_member_records

# ANY_ROLE has the same outcomes as FILTERED_LIST, but its requests name no record.
ID_FILTERS = [template for policy, template in MATRIX if policy == FILTERED_LIST and template.list_record_id_names()]
RECORD_IDS = [
    (template, id_name)
    for policy, template in MATRIX
    if policy != FILTERED_LIST
    for id_name in template.list_record_id_names()
]
# All members of a business share its services.
PRIVATE_RECORD_IDS = [
    (template, id_name)
    for policy, template in MATRIX
    if policy == VISIBLE_RECORD
    for id_name in template.list_record_id_names()
    if id_name != "service_id"
]


async def read_everything(practice, caller_name):
    """Return the content of each authenticated GET that caller_name may send for their own records."""
    column_index = COLUMNS.index((caller_name, caller_name))
    contents = {}
    for policy, template in MATRIX:
        if template.method == "GET" and policy != PUBLIC and policy[column_index] == OK:
            response = await practice.send_request(template, caller_name, practice.values[caller_name])
            is_pdf = response.headers["Content-Type"] == "application/pdf"
            contents[repr(template)] = read_pdf_text(response.content) if is_pdf else response.text
    return contents


@pytest.fixture
async def temporary_context(practice):
    async with roll_back_changes(practice.app) as context:
        yield context


@pytest.mark.parametrize(("template", "id_name"), RECORD_IDS, ids=str)
async def test_one_id_of_another_business_is_not_found(practice, template, id_name):
    values = practice.values["owner"] | {id_name: practice.values["other_owner"][id_name]}

    response, changed_rows = await practice.send_and_compare_rows(template, "owner", values)

    assert (read_error(response), changed_rows) == (NOT_FOUND, set())


@pytest.mark.parametrize(("template", "id_name"), PRIVATE_RECORD_IDS, ids=str)
async def test_one_id_of_a_colleague_is_denied_to_a_partial_member(practice, template, id_name):
    values = practice.values["partial"] | {id_name: practice.values["owner"][id_name]}

    response, changed_rows = await practice.send_and_compare_rows(template, "partial", values)

    assert (read_error(response), changed_rows) == (DENIED, set())


@pytest.mark.parametrize(("caller_name", "expected_error"), [("other_owner", NOT_FOUND), ("partial", DENIED)])
async def test_series_that_is_not_visible_is_not_replayed(practice, caller_name, expected_error):
    template = RequestTemplate("PUT /series/{series_id}", VISIT | RECURRENCE)
    values = practice.values[caller_name] | {"series_id": practice.values["owner"]["series_id"]}

    response, changed_rows = await practice.send_and_compare_rows(template, caller_name, values)

    assert (read_error(response), changed_rows) == (expected_error, set())


@pytest.mark.parametrize("caller_name", ["other_owner", "partial"])
@pytest.mark.parametrize("template", ID_FILTERS, ids=str)
async def test_filter_treats_an_id_that_is_not_visible_as_unused(practice, template, caller_name):
    unused_values = dict.fromkeys(template.list_record_id_names(), uuid4())
    expected_response = await practice.send_request(template, caller_name, unused_values)

    response = await practice.send_request(template, caller_name, practice.values["owner"])

    assert response.json() == expected_response.json()


async def test_colleagues_records_change_nothing_that_a_partial_member_reads(practice, temporary_context):
    owner, colleague, values = practice.actors["owner"], practice.actors["full"], practice.values["partial"]
    expected_contents = await read_everything(practice, "partial")

    await create_member_records(temporary_context, owner, colleague, values, values["client_id"])

    assert await read_everything(practice, "partial") == expected_contents


async def test_records_of_another_business_change_nothing_that_an_owner_reads(practice, temporary_context):
    other_owner = practice.actors["other_owner"]
    expected_contents = await read_everything(practice, "owner")

    actor = await join_practice(other_owner)
    await set_work_hours(actor)
    values = await create_business_records(temporary_context, other_owner, [actor])
    await create_member_records(temporary_context, other_owner, actor, values, (await create_client(actor))["id"])

    assert await read_everything(practice, "owner") == expected_contents
