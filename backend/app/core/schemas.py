"""The base schema and the field types that every feature validates with."""

from datetime import UTC, date, datetime
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from app.core.field_errors import create_field_error

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_AMOUNT_CENTS = 500_000_000
# PostgreSQL cannot store U+0000 in text.
NO_NUL_PATTERN = r"^[^\x00]*$"


class ApiSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(ApiSchema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise create_field_error(f"Choose a date from {MIN_YEAR} to {MAX_YEAR}.")
    return value


def convert_to_utc(instant: datetime) -> datetime:
    """The offset can move instant into a year that a later validation of the stored value would refuse."""
    utc_instant = instant.astimezone(UTC)
    validate_year(utc_instant)
    return utc_instant


def normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False, allow_smtputf8=False).normalized.lower()
    except EmailNotValidError as error:
        raise create_field_error("Enter an email address, like name@example.com.") from error


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100, pattern=NO_NUL_PATTERN)]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200, pattern=NO_NUL_PATTERN)]
MediumText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2_000, pattern=NO_NUL_PATTERN)]
LongText = Annotated[str, StringConstraints(max_length=20_000, pattern=NO_NUL_PATTERN)]
Email = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)]
OptionalEmail = Annotated[Email | None, BeforeValidator(convert_blank_to_none)]
OptionalShortText = Annotated[ShortText | None, BeforeValidator(convert_blank_to_none)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, AfterValidator(validate_year)]
AmountCents = Annotated[int, Field(ge=0, le=MAX_AMOUNT_CENTS)]
Version = Annotated[int, Field(ge=0, le=2**31 - 1)]
