"""Formats times, amounts, names and phone numbers for pages, messages and documents."""

import re
from datetime import date, datetime
from decimal import Decimal

import phonenumbers
from babel.numbers import format_currency, get_currency_precision

DISPLAY_LOCALE = "en_US"


def format_clock_time(local_time: datetime) -> str:
    """Return local_time as "9:00 AM"."""
    return f"{local_time.hour % 12 or 12}:{local_time:%M %p}"


def format_long_date(local_date: date) -> str:
    """Return local_date as "Monday, June 7"."""
    return f"{local_date:%A, %B} {local_date.day}"


def format_full_date(local_date: date) -> str:
    """Return local_date as "June 7, 2027"."""
    return f"{local_date:%B} {local_date.day}, {local_date.year}"


def format_short_date_time(local_time: datetime) -> str:
    """Return local_time as "Mon, Jun 7, 9:00 AM"."""
    return f"{local_time:%a, %b} {local_time.day}, {format_clock_time(local_time)}"


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_currency_precision(currency))


def format_amount(amount_cents: int, currency: str) -> str:
    """Return amount_cents, an integer in the minor unit of currency, as "$80.00"."""
    text = format_currency(convert_to_major_units(amount_cents, currency), currency, locale=DISPLAY_LOCALE)
    # Babel omits CLDR's space between an alphabetic symbol and the digits.
    return re.sub(r"(?<=[A-Za-z])(?=\d)", " ", text)


def format_phone(e164_phone: str, country_code: str) -> str:
    """Return e164_phone in national format when it has the calling code of country_code, else in international."""
    phone_number = phonenumbers.parse(e164_phone)
    is_domestic = phone_number.country_code == phonenumbers.country_code_for_region(country_code)
    formats = phonenumbers.PhoneNumberFormat
    return phonenumbers.format_number(phone_number, formats.NATIONAL if is_domestic else formats.INTERNATIONAL)


def format_initials(name: str) -> str:
    """Return "MO" for "Maya Okafor"."""
    initials = [word[0] for word in name.split()]
    return "".join(initials[:1] + initials[1:][-1:]).upper()
