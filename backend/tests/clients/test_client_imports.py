import asyncio

import pytest

from app.clients.import_rows import parse_row
from app.clients.import_schemas import ImportRow
from tests.support.actors import read_error, read_json
from tests.support.factories import create_client

ANA = {"firstName": "Ana", "lastName": "Silva", "email": "silva@example.com"}
ANA_RELATIVE = ANA | {"firstName": "Rui", "phone": "202-555-0123"}


async def send_import(actor, rows, duplicate_strategy="skip", **fields):
    return await actor.post("/clients/import", {"rows": rows, "duplicateStrategy": duplicate_strategy} | fields)


def read_counts(response):
    report = read_json(response)
    return {name: report[f"{name}Count"] for name in ("created", "merged", "skipped") if report[f"{name}Count"]}


def parse_cells(**cells):
    return parse_row(ImportRow(**{"first_name": "Ana"} | cells), "US")


async def test_row_without_contact_fails_and_the_others_are_created(owner):
    rows = [ANA, {"firstName": "Ben", "email": None}, {"firstName": "Cara", "phone": "(202) 555-0123"}]

    report = read_json(await send_import(owner, rows))

    assert report["createdCount"] == 2
    assert report["failedRows"] == [{"rowIndex": 1, "reason": "Needs an email or a phone number."}]


async def test_dry_run_reports_without_writing(owner):
    assert read_counts(await send_import(owner, [ANA], isDryRun=True)) == {"created": 1}
    assert await owner.list_items("/clients") == []


async def test_import_leaves_sms_off(owner):
    await send_import(owner, [ANA_RELATIVE | {"smsOptIn": True}])

    [client] = await owner.list_items("/clients", query="rui")
    assert client["smsOptIn"] is False


@pytest.mark.parametrize("duplicate_strategy", ["skip", "merge"])
async def test_repeated_import_changes_nothing(owner, duplicate_strategy):
    rows = [ANA | {"notes": "Runner.", "phone": "12"}, ANA_RELATIVE | {"isDistinctClient": True}]
    await send_import(owner, rows, duplicate_strategy)
    expected_clients = await owner.list_items("/clients")

    await send_import(owner, rows, duplicate_strategy)

    assert await owner.list_items("/clients") == expected_clients


async def test_concurrent_imports_create_one_client(owner):
    await asyncio.gather(send_import(owner, [ANA]), send_import(owner, [ANA]))

    assert len(await owner.list_items("/clients")) == 1


async def test_duplicate_within_the_file_is_skipped(owner):
    rows = [{"firstName": "Ana", "phone": "202.555.0123"}, {"firstName": "ÁNA", "phone": "+1 (202) 555-0123"}]

    assert read_counts(await send_import(owner, rows)) == {"created": 1, "skipped": 1}


async def test_merge_fills_only_empty_fields(owner):
    await create_client(owner, **ANA)

    await send_import(owner, [ANA | {"lastName": "Costa", "phone": "2025550123"}], "merge")

    [client] = await owner.list_items("/clients", query="555-0123")
    assert (client["lastName"], client["phone"], client["version"]) == ("Silva", "+12025550123", 2)


async def test_merge_appends_only_new_notes(owner):
    await create_client(owner, **ANA, notes="Runner.")

    await send_import(owner, [ANA | {"notes": "Runner.\nLikes quiet."}], "merge")

    [client] = await owner.list_items("/clients")
    assert client["notes"] == "Runner.\nLikes quiet."


async def test_duplicate_with_another_first_name_is_reported(owner):
    report = read_json(await send_import(owner, [ANA, ANA_RELATIVE], isDryRun=True))

    assert report["duplicateRows"] == [
        {"rowIndex": 1, "existingName": "Ana Silva", "matchedField": "email", "hasDifferentName": True}
    ]


@pytest.mark.parametrize(
    ("is_distinct_client", "expected_counts"), [(None, {"skipped": 1}), (False, {"merged": 1}), (True, {"created": 1})]
)
async def test_answer_decides_a_duplicate_with_another_first_name(owner, is_distinct_client, expected_counts):
    await create_client(owner, **ANA)

    response = await send_import(owner, [ANA_RELATIVE | {"isDistinctClient": is_distinct_client}], "merge")

    assert read_counts(response) == expected_counts


async def test_client_of_another_business_is_not_a_duplicate(owner, other_owner):
    await create_client(other_owner, **ANA)

    assert read_counts(await send_import(owner, [ANA])) == {"created": 1}


async def test_more_than_5000_rows_are_refused(owner):
    assert read_error(await send_import(owner, [ANA] * 5001)) == (422, "validation_failed")


async def test_partial_member_cannot_import(partial_member):
    assert read_error(await send_import(partial_member, [ANA])) == (403, "access_denied")


@pytest.mark.parametrize(
    ("phone", "expected_phone"),
    [
        ("'+12025550123", "+12025550123"),
        ("12025550123", "+12025550123"),
        ("44 20 7946 0958", "+442079460958"),
        ("5.03555E+09", None),
        ("2.0255501E+09", None),
        ("555-0123", None),
    ],
)
def test_phone_is_normalized_or_refused(phone, expected_phone):
    assert parse_cells(phone=phone).column_values["phone"] == expected_phone


def test_unusable_contact_is_reported_and_kept_in_the_notes():
    expected_warning = "A spreadsheet shortened the phone number to “5.03555E+09”."

    row = parse_cells(email="ana@example.com", phone="5.03555E+09")

    assert (row.failure_reason, row.warnings, row.column_values["notes"]) == (
        None,
        [expected_warning],
        expected_warning,
    )


@pytest.mark.parametrize(
    ("cells", "expected_reason"),
    [
        ({"first_name": "\x00", "phone": "2025550123"}, "Needs a first name."),
        ({"email": "ana@"}, "“ana@” isn’t a valid email address. Needs an email or a phone number."),
        ({"first_name": "A" * 101, "phone": "2025550123"}, "The first name can have at most 100 characters."),
    ],
)
def test_failed_row_names_its_cause(cells, expected_reason):
    assert parse_cells(**cells).failure_reason == expected_reason
