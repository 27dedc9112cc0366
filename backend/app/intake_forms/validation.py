"""Validates the posted form."""

from collections.abc import Mapping

from app.businesses.models import Business
from app.core.errors import ValidationFailedError
from app.core.text import parse_phone
from app.core.tokens import hash_token
from app.intake_forms.models import Pregnancy
from app.intake_forms.questions import get_consent_text
from app.intake_forms.schemas import IntakeAnswers
from app.pages.routing import validate_form


def get_consent_hash(business: Business) -> str:
    """The page posts this back, which shows whether the text changed while the client was reading it."""
    return hash_token(get_consent_text(business))


def find_consent_error(business: Business, values: Mapping[str, object]) -> str | None:
    if values.get("consentHash") != get_consent_hash(business):
        return "This text has just been updated. Please read it again before you agree."
    return None if values.get("hasConsented") == "true" else "Please agree before you send the form."


def validate_submission(business: Business, values: Mapping[str, object]) -> IntakeAnswers:
    """Return the answers with emergency_phone in E.164, or raise ValidationFailedError with every invalid field."""
    typed_phone = str(values.get("emergencyPhone", "")).strip()
    emergency_phone = parse_phone(typed_phone, business.country_code)
    field_errors = {}
    if values.get("dueDate") and values.get("pregnancy") == Pregnancy.NO:
        field_errors["dueDate"] = "Clear this date, or change your answer above."
    if typed_phone and not emergency_phone:
        field_errors["emergencyPhone"] = "Enter a phone number with its area code."
    if consent_error := find_consent_error(business, values):
        field_errors["hasConsented"] = consent_error
    try:
        answers = validate_form(IntakeAnswers, {**values, "emergencyPhone": emergency_phone})
    except ValidationFailedError as error:
        raise ValidationFailedError(field_errors | error.field_errors) from error
    if field_errors:
        raise ValidationFailedError(field_errors)
    return answers
