"""Normalization of names and phone numbers."""

import unicodedata

import phonenumbers

from app.core.errors import ValidationFailedError

# Unicode defines no decomposition for letters with a stroke or for the dotless i (U+0131).
UNDECOMPOSED_CHARACTERS = str.maketrans("øłđ\u0131’", "oldi'")


def fold_text(text: str) -> str:
    """Return text without case and accents, for comparison and search."""
    if text.isascii():
        return text.lower()
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    base_text = "".join(character for character in decomposed_text if not unicodedata.combining(character))
    return base_text.translate(UNDECOMPOSED_CHARACTERS)


def parse_phone(phone: str, country_code: str) -> str | None:
    """Return phone in E.164, reading national numbers in country_code, or None when it is invalid."""
    try:
        phone_number = phonenumbers.parse(phone, country_code)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(phone_number):
        return None
    return phonenumbers.format_number(phone_number, phonenumbers.PhoneNumberFormat.E164)


def validate_phone(phone: str | None, country_code: str) -> str | None:
    """Return phone in E.164, or None when it is empty. Raise a field error for `phone` when it is invalid."""
    if not phone:
        return None
    e164_phone = parse_phone(phone, country_code)
    if e164_phone is None:
        raise ValidationFailedError({"phone": "Enter a phone number with its area code."})
    return e164_phone
