import pytest
from fastapi.routing import APIRoute

from app.routers import ROUTERS
from tests.access.matrix import API_REQUESTS, MATRIX
from tests.access.page_requests import PAGE_REQUESTS
from tests.access.policies import COLUMNS, OK, PUBLIC
from tests.support.actors import read_error
from tests.support.request_templates import OPERATIONS_BY_ROUTE_KEY, format_route_key

CELLS = [
    (template, caller_name, member_name, outcome)
    for policy, template in MATRIX
    for (caller_name, member_name), outcome in zip(COLUMNS, policy, strict=True)
]
ALLOWED_CELLS = [request for *request, outcome in CELLS if outcome == OK]
REFUSED_CELLS = [(*request, outcome) for *request, outcome in CELLS if outcome != OK]
READS = [
    (template, caller_name)
    for templates, caller_name in ((API_REQUESTS, "owner"), (PAGE_REQUESTS, "agent"))
    for template in templates
    if template.method == "GET"
]
PUBLIC_WRITES = [template for policy, template in MATRIX if policy == PUBLIC and template.method != "GET"]
PAGE_ROUTE_KEYS = {
    format_route_key(method, route.path)
    for router in ROUTERS
    for route in router.routes
    if isinstance(route, APIRoute) and not route.include_in_schema
    for method in route.methods
}


def test_every_operation_has_a_row():
    assert {template.route_key for template in API_REQUESTS} == OPERATIONS_BY_ROUTE_KEY.keys()


def test_every_page_has_a_request():
    assert {template.route_key for template in PAGE_REQUESTS} == PAGE_ROUTE_KEYS


@pytest.mark.parametrize(("template", "caller_name", "member_name"), ALLOWED_CELLS, ids=str)
async def test_allowed_request_succeeds(practice, template, caller_name, member_name):
    response = await practice.send_and_roll_back(template, caller_name, practice.values[member_name])

    assert response.is_success, response.text


@pytest.mark.parametrize(("template", "caller_name", "member_name", "expected_error"), REFUSED_CELLS, ids=str)
async def test_other_request_is_refused_without_a_write(practice, template, caller_name, member_name, expected_error):
    response, changed_rows = await practice.send_and_compare_rows(template, caller_name, practice.values[member_name])

    assert (read_error(response), changed_rows) == (expected_error, set())


@pytest.mark.parametrize("template", PAGE_REQUESTS, ids=str)
async def test_page_request_is_valid(practice, template):
    response = await practice.send_and_roll_back(template, "agent", practice.values["owner"])

    assert not response.is_error


@pytest.mark.parametrize(("template", "caller_name"), READS, ids=str)
async def test_get_changes_nothing(practice, template, caller_name):
    _, changed_rows = await practice.send_and_compare_rows(template, caller_name, practice.values["owner"])

    assert changed_rows == set()


@pytest.mark.parametrize("template", PUBLIC_WRITES, ids=str)
async def test_unauthenticated_write_is_rate_limited(monkeypatch, settings, practice, template):
    monkeypatch.setattr(settings, "public_rate_limit", "0/minute")

    response = await practice.send_and_roll_back(template, "no_token", practice.values["owner"])

    assert read_error(response) == (429, "rate_limited")
