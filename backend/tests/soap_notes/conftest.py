import pytest

from tests.support.soap_notes import create_note, create_signed_note


@pytest.fixture
async def draft(owner, appointment):
    return await create_note(owner, appointment)


@pytest.fixture
async def signed_note(owner, appointment):
    return await create_signed_note(owner, appointment)
