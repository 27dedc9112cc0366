"""Decides, without database access, which rows of an import are created, merged or skipped."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID, uuid4

from app.clients.import_rows import ParsedRow, find_length_failure
from app.clients.import_schemas import ContactField, DuplicateRow, DuplicateStrategy, ImportReport, RowProblem
from app.core.text import fold_text

CONTACT_FIELDS: tuple[ContactField, ...] = ("email", "phone")
APPENDED_COLUMNS = ("notes", "medical_alerts")

ClientValues = dict[str, Any]


def get_full_name(client: ClientValues) -> str:
    return f"{client['first_name']} {client['last_name']}".strip()


def have_same_first_name(client: ClientValues, other_client: ClientValues) -> bool:
    return fold_text(client["first_name"]) == fold_text(other_client["first_name"])


def append_missing_lines(stored_text: str, imported_text: str) -> str:
    if not stored_text:
        return imported_text
    stored_lines = {line.strip() for line in stored_text.splitlines()} | {""}
    return "\n".join([stored_text, *(line for line in imported_text.splitlines() if line.strip() not in stored_lines)])


def merge_values(client: ClientValues, imported_values: ClientValues) -> ClientValues:
    filled_values = {name: client[name] or value for name, value in imported_values.items()}
    appended_values = {name: append_missing_lines(client[name], imported_values[name]) for name in APPENDED_COLUMNS}
    return client | filled_values | appended_values


class ImportPlan:
    """Accumulates the report and the writes. Each row is compared with the stored clients and with earlier rows."""

    def __init__(self, stored_clients: Iterable[ClientValues], duplicate_strategy: DuplicateStrategy) -> None:
        self.duplicate_strategy = duplicate_strategy
        self.report = ImportReport()
        self.new_clients: dict[UUID, ClientValues] = {}
        self.changed_clients: dict[UUID, ClientValues] = {}
        # Maps an email or phone to its clients by folded first name, because a family shares one contact.
        self.clients_by_contact: dict[str, dict[str, ClientValues]] = defaultdict(dict)
        for client in stored_clients:
            self.index_client(client)

    def index_client(self, client: ClientValues) -> None:
        for field_name in CONTACT_FIELDS:
            if contact := client[field_name]:
                self.clients_by_contact[contact].setdefault(fold_text(client["first_name"]), client)

    def find_duplicate(self, imported_values: ClientValues) -> ClientValues | None:
        """Return a client with the same email or phone, preferring one with the same first name."""
        first_name = fold_text(imported_values["first_name"])
        groups = [group for name in CONTACT_FIELDS if (group := self.clients_by_contact.get(imported_values[name]))]
        for group in groups:
            if first_name in group:
                return group[first_name]
        return next(iter(groups[0].values())) if groups else None

    def report_warnings(self, row_index: int, row: ParsedRow) -> None:
        self.report.warning_rows.extend(RowProblem(row_index=row_index, reason=warning) for warning in row.warnings)

    def create_client(self, row_index: int, row: ParsedRow) -> None:
        client = row.column_values | {"id": uuid4()}
        self.new_clients[client["id"]] = client
        self.index_client(client)
        self.report.created_count += 1
        self.report_warnings(row_index, row)

    def merge_client(self, row_index: int, row: ParsedRow, client: ClientValues) -> None:
        merged_values = merge_values(client, row.column_values)
        if failure_reason := find_length_failure(merged_values):
            self.report.failed_rows.append(RowProblem(row_index=row_index, reason=failure_reason))
            return
        if merged_values != client and client["id"] not in self.new_clients:
            self.changed_clients[client["id"]] = client
        client.update(merged_values)
        self.index_client(client)
        self.report.merged_count += 1
        self.report_warnings(row_index, row)

    def resolve_duplicate(self, row_index: int, row: ParsedRow, client: ClientValues) -> None:
        has_different_name = not have_same_first_name(client, row.column_values)
        has_same_email = client["email"] and client["email"] == row.column_values["email"]
        self.report.duplicate_rows.append(
            DuplicateRow(
                row_index=row_index,
                existing_name=get_full_name(client),
                matched_field="email" if has_same_email else "phone",
                has_different_name=has_different_name,
            )
        )
        is_distinct_client = row.is_distinct_client if has_different_name else False
        if is_distinct_client:
            self.create_client(row_index, row)
        elif is_distinct_client is None or self.duplicate_strategy == DuplicateStrategy.SKIP:
            self.report.skipped_count += 1
        else:
            self.merge_client(row_index, row, client)

    def add_row(self, row_index: int, row: ParsedRow) -> None:
        if row.failure_reason:
            self.report.failed_rows.append(RowProblem(row_index=row_index, reason=row.failure_reason))
        elif client := self.find_duplicate(row.column_values):
            self.resolve_duplicate(row_index, row, client)
        else:
            self.create_client(row_index, row)
