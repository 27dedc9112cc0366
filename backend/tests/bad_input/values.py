"""The values that replace one part of a valid request."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

from tests.support.sample_records import UNUSUAL_TEXT

NIL_UUID = str(UUID(int=0))
WRONG_TYPES = [None, True, 1.5, "text", [[]], {"key": {}}]
# U+FDFA grows 18-fold under NFKD, and str.isdigit accepts U+00B2, which int() refuses.
TEXTS = ["", " ", "a\x00b", "\ud800", "a" * 30_000, UNUSUAL_TEXT, "\ufdfa" * 100, "\u00b2", "%_\\", "{0} {", "\u0301"]
CONTACTS = ["a@" + "b" * 250, "\u00e9@\u00e9.com", "a@xn--.com", "+" + "9" * 30, "tel:1;phone-context=", "00", "0"]
INTEGERS = [-1, 0, 2**31, 2**63, 10**400, float("nan"), float("inf")]
DATES = ["0001-01-01", "1999-12-31", "2000-01-01", "2027-02-30", "2099-12-31", "9999-12-31", 10**18]
INSTANTS = [
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00+23:59",
    "2027-06-07T19:00:00",
    "2027-06-07T19:00:00.000001Z",
    "2027-11-07T06:30:00Z",
    "2099-12-31T23:59:59-23:59",
    "9999-12-31T23:59:59-23:59",
    10**18,
]
CURSORS = [
    urlsafe_b64encode(json.dumps(sort_values).encode()).decode()
    for sort_values in [*WRONG_TYPES, *([value, NIL_UUID] for value in ["a\x00b", "\ud800", None, *INSTANTS])]
]
VALUES_BY_FORMAT = {
    "boolean": [False],
    "date": DATES,
    "date-time": INSTANTS,
    "integer": INTEGERS,
    "string": TEXTS + CONTACTS,
    "uuid": [NIL_UUID, "a\x00b", "\ud800"],
}
UNTYPED_VALUES = [*TEXTS, *CONTACTS, *INTEGERS, *DATES, *INSTANTS, NIL_UUID]

MALFORMED_BODIES = [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b"1" * 5_000, b"a=%ff&" * 2_000]
VALUES_BY_HEADER = {
    "Authorization": ["Bearer", "Bearer \ud800", "Bearer " + "a" * 30_000],
    "Content-Type": ["text/plain", "multipart/form-data", "multipart/form-data; boundary=a", "\ud800"],
    "Cookie": ["support_session=\ud800", 'support_session="\\000"', ";=;"],
    "Range": ["bytes=9-1", "bytes=\u00b2-"],
    "User-Agent": ["\ud800", "a" * 30_000],
}


def list_boundary_values(schema):
    """Return the values at and just outside the limits that schema states."""
    values = list(schema.get("enum", []))
    for keyword in ("minimum", "exclusiveMinimum", "maximum"):
        if keyword in schema:
            values += [int(schema[keyword]) + offset for offset in (-1, 0, 1)]
    if max_length := schema.get("maxLength"):
        values += ["\N{FACE MASSAGE}" * max_length, "a" * (max_length + 1)]
    return values


def list_bad_values(schema):
    format_values = VALUES_BY_FORMAT.get(schema.get("format", schema.get("type")), [])
    return WRONG_TYPES + format_values + list_boundary_values(schema)
