import codecs
from decimal import Decimal

import pytest

from app.documents.spreadsheets import BATCH_ROW_COUNT, encode_rows
from tests.support.factories import create_client


async def export_data_lines(actor):
    return (await actor.get("/clients/export")).text.splitlines()[1:]


async def test_export_has_the_client_fields(owner):
    await create_client(owner, firstName="José", email="jose@example.com", phone="2025550123", notes="Tall, quiet")

    assert await export_data_lines(owner) == ['José,Ruiz,jose@example.com,\'+12025550123,"Tall, quiet",,Yes,No']


async def test_export_leaves_out_deleted_clients(owner):
    client = await create_client(owner)
    await owner.delete(f"/clients/{client['id']}")

    assert await export_data_lines(owner) == []


async def test_partial_member_cannot_export_colleague_clients(owner, partial_member):
    await create_client(owner)

    assert await export_data_lines(partial_member) == []


async def test_export_continues_past_one_batch(owner):
    rows = [{"firstName": "Ana", "email": f"ana{index}@example.com"} for index in range(BATCH_ROW_COUNT + 1)]
    await owner.post("/clients/import", {"rows": rows, "duplicateStrategy": "skip"})

    assert len(await export_data_lines(owner)) == len(rows)


async def test_csv_starts_with_a_byte_order_mark(owner):
    assert (await owner.get("/clients/export")).content.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(
    ("cell", "expected_text"),
    [("=SUM(A1)", "'=SUM(A1)"), ("@home", "'@home"), ("\t=1", "'\t=1"), ("'=1", "''=1"), (Decimal("-1.50"), "-1.50")],
)
def test_csv_escapes_text_that_a_spreadsheet_would_evaluate(cell, expected_text):
    assert encode_rows([[cell]]).decode().splitlines() == [expected_text]
