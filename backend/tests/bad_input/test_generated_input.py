"""Sends a seeded sample of each request's mutations. `MUTATION_COUNT=100000 pytest tests/bad_input` sends all."""

import os
from random import Random

import pytest

from tests.access.matrix import API_REQUESTS
from tests.access.page_requests import PAGE_REQUESTS
from tests.bad_input.mutations import iterate_operation_mutations, iterate_page_mutations, replace_value
from tests.support.database import roll_back_changes
from tests.support.request_templates import OPERATIONS_BY_ROUTE_KEY

MUTATION_COUNT = int(os.environ.get("MUTATION_COUNT", "6"))


async def list_server_errors(practice, template, parts, mutations):
    """Return a description of each sampled mutation that gets a 5xx response."""
    mutations = list(mutations)
    Random(repr(template)).shuffle(mutations)
    descriptions = []
    for location, value in mutations[:MUTATION_COUNT]:
        async with roll_back_changes(practice.app):
            response = await template.send_parts(practice.http_client, replace_value(parts, location, value))
        if response.is_server_error:
            descriptions.append(f"location={location} value={value!a:.60}")
    return descriptions


@pytest.mark.parametrize("template", API_REQUESTS, ids=str)
async def test_operation_has_no_server_error(practice, template):
    parts = template.build_parts(practice.values["owner"], practice.headers["owner"])
    mutations = iterate_operation_mutations(OPERATIONS_BY_ROUTE_KEY[template.route_key], parts)

    assert await list_server_errors(practice, template, parts, mutations) == []


@pytest.mark.parametrize("template", PAGE_REQUESTS, ids=str)
async def test_page_has_no_server_error(practice, template):
    parts = template.build_parts(practice.values["owner"], practice.headers["agent"])

    assert await list_server_errors(practice, template, parts, iterate_page_mutations(parts)) == []
