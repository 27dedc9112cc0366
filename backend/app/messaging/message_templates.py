"""The texts that a business can edit. A template is plain text with named placeholders, and is never evaluated."""

import re
from dataclasses import asdict, dataclass, fields
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from app.businesses.models import Business
from app.core.field_errors import create_field_error
from app.core.formatting import format_clock_time, format_long_date, format_phone
from app.core.schemas import NO_NUL_PATTERN, ApiSchema

PLACEHOLDER_PATTERN = re.compile(r"\{([^{}]*)\}")


@dataclass(frozen=True)
class PlaceholderValues:
    """Each field is a placeholder of the same name."""

    first_name: str
    service: str
    therapist: str
    date: str
    time: str
    practice: str
    address: str
    phone: str
    manage_link: str


def build_placeholder_values(
    business: Business, starts_at: datetime, *, first_name: str, service: str, therapist: str, manage_link: str
) -> PlaceholderValues:
    local_start = starts_at.astimezone(business.zone_info)
    return PlaceholderValues(
        first_name=first_name,
        service=service,
        therapist=therapist,
        date=format_long_date(local_start),
        time=format_clock_time(local_start),
        practice=business.name,
        address=business.address,
        phone=format_phone(business.phone, business.country_code) if business.phone else "",
        manage_link=manage_link,
    )


def fill_template(template: str, values: PlaceholderValues) -> str:
    """Substitute in a single pass, so that a placeholder inside a value stays text."""
    values_by_name = asdict(values)
    return PLACEHOLDER_PATTERN.sub(lambda match: " ".join(values_by_name[match[1]].split()), template)


def validate_placeholders(template: str) -> str:
    known_names = {field.name for field in fields(PlaceholderValues)}
    for match in PLACEHOLDER_PATTERN.finditer(template):
        if match[1] not in known_names:
            raise create_field_error(f"We can’t fill in {match[0]}. Remove it, or choose a placeholder from the list.")
    if re.search(r"[{}]", PLACEHOLDER_PATTERN.sub("", template)):
        raise create_field_error("Use one pair of curly brackets around each placeholder, and none elsewhere.")
    return template


EmailTemplate = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=2_000, pattern=NO_NUL_PATTERN),
    AfterValidator(validate_placeholders),
]
SmsTemplate = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=320, pattern=NO_NUL_PATTERN),
    AfterValidator(validate_placeholders),
]


class MessageTemplates(ApiSchema):
    confirmation: EmailTemplate = "Thank you for booking with {practice}. We look forward to seeing you."
    email_reminder: EmailTemplate = (
        "This is a reminder of your appointment with {therapist} on {date} at {time}. "
        "Please arrive a few minutes early, so you have time to settle in."
    )
    sms_reminder: SmsTemplate = "Reminder from {practice}: see you {date} at {time}. {manage_link}"
