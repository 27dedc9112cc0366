from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, StringConstraints

from app.core.schemas import ApiSchema

MAX_IMPORT_ROW_COUNT = 5_000

# Cells are validated row by row, so that one invalid value does not reject the whole request.
Cell = Annotated[str, StringConstraints(strip_whitespace=True), BeforeValidator(lambda value: value or "")]
ContactField = Literal["email", "phone"]


class DuplicateStrategy(StrEnum):
    SKIP = auto()
    MERGE = auto()


class ImportRow(ApiSchema):
    first_name: Cell = ""
    last_name: Cell = ""
    email: Cell = ""
    phone: Cell = ""
    notes: Cell = ""
    medical_alerts: Cell = ""
    is_distinct_client: bool | None = Field(
        default=None,
        description="For a duplicate with another first name: true creates it, false applies duplicateStrategy, and "
        "null skips it.",
    )


class ClientImport(ApiSchema):
    rows: list[ImportRow] = Field(max_length=MAX_IMPORT_ROW_COUNT)
    duplicate_strategy: DuplicateStrategy
    is_dry_run: bool = False


class RowProblem(ApiSchema):
    row_index: int
    reason: str


class DuplicateRow(ApiSchema):
    row_index: int
    existing_name: str
    matched_field: ContactField
    has_different_name: bool


class ImportReport(ApiSchema):
    created_count: int = 0
    merged_count: int = 0
    skipped_count: int = 0
    failed_rows: list[RowProblem] = Field(default_factory=list)
    warning_rows: list[RowProblem] = Field(default_factory=list, description="Imported without an unusable value.")
    duplicate_rows: list[DuplicateRow] = Field(default_factory=list)
