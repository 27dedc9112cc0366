"""Validates and normalizes the rows of an import."""

import re
from dataclasses import dataclass
from typing import Any

from app.clients.import_schemas import ImportRow
from app.core.schemas import normalize_email
from app.core.text import parse_phone

# The limits of ClientUpsert, so that an imported client can be edited and saved.
MAX_LENGTHS = {"first_name": 100, "last_name": 200, "notes": 20_000, "medical_alerts": 2_000}
# One more than the longest valid email, so that a truncated value is still invalid.
MAX_CONTACT_LENGTH = 255
# A spreadsheet that rounds a number to this form has discarded digits.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
# With fewer digits, a mistyped national number can be a valid foreign one.
MIN_INTERNATIONAL_DIGIT_COUNT = 11


@dataclass(frozen=True)
class ParsedRow:
    column_values: dict[str, Any]
    is_distinct_client: bool | None
    failure_reason: str | None
    warnings: list[str]


def parse_imported_email(email: str) -> str | None:
    try:
        return normalize_email(email)
    except ValueError:
        return None


def parse_imported_phone(phone: str, country_code: str) -> str | None:
    """Return phone in E.164, or None. A country code without its plus sign is accepted."""
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(phone):
        return None
    e164_phone = parse_phone(phone, country_code)
    if e164_phone is None and sum(map(str.isdigit, phone)) >= MIN_INTERNATIONAL_DIGIT_COUNT:
        return parse_phone(f"+{phone}", country_code)
    return e164_phone


def describe_unusable_phone(phone: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(phone):
        return f"A spreadsheet shortened the phone number to “{phone}”."
    return f"“{phone}” isn’t a valid phone number."


def find_length_failure(column_values: dict[str, Any]) -> str | None:
    for column_name, max_length in MAX_LENGTHS.items():
        if len(column_values[column_name]) > max_length:
            return f"The {column_name.replace('_', ' ')} can have at most {max_length:,} characters."
    return None


def find_failure(column_values: dict[str, Any], warnings: list[str]) -> str | None:
    if not column_values["first_name"]:
        return "Needs a first name."
    if not (column_values["email"] or column_values["phone"]):
        return " ".join([*warnings, "Needs an email or a phone number."])
    return find_length_failure(column_values)


def parse_row(row: ImportRow, country_code: str) -> ParsedRow:
    cells = {name: cell.replace("\x00", "").strip() for name, cell in row if isinstance(cell, str)}
    email_cell, phone_cell = cells["email"][:MAX_CONTACT_LENGTH], cells["phone"][:MAX_CONTACT_LENGTH]
    email = parse_imported_email(email_cell) if email_cell else None
    phone = parse_imported_phone(phone_cell, country_code) if phone_cell else None

    warnings = []
    if email_cell and not email:
        warnings.append(f"“{email_cell}” isn’t a valid email address.")
    if phone_cell and not phone:
        warnings.append(describe_unusable_phone(phone_cell))

    column_values = {
        "first_name": " ".join(cells["first_name"].split()),
        "last_name": " ".join(cells["last_name"].split()),
        "email": email,
        "phone": phone,
        "notes": "\n".join(filter(None, [cells["notes"], *warnings])),
        "medical_alerts": cells["medical_alerts"],
    }
    return ParsedRow(column_values, row.is_distinct_client, find_failure(column_values, warnings), warnings)


def parse_rows(rows: list[ImportRow], country_code: str) -> list[ParsedRow]:
    return [parse_row(row, country_code) for row in rows]
