import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

import phonenumbers
from babel.numbers import get_currency_precision, get_currency_symbol, is_currency
from pydantic import AfterValidator, Field, computed_field

from app.businesses.models import PayAtBooking
from app.core.field_errors import create_field_error
from app.core.formatting import DISPLAY_LOCALE
from app.core.schemas import ApiSchema, LongText, MediumText, Name, OptionalEmail, OptionalShortText, ShortText
from app.core.time_zones import TIME_ZONE_NAMES


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise create_field_error("Choose a time zone from the list.")
    return time_zone


def validate_currency(currency: str) -> str:
    if not is_currency(currency):
        raise create_field_error("Choose a currency from the list.")
    return currency


def validate_country_code(country_code: str) -> str:
    if country_code not in phonenumbers.SUPPORTED_REGIONS:
        raise create_field_error("Choose a country from the list.")
    return country_code


def validate_slug(slug: str) -> str:
    if not re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", slug):
        raise create_field_error("Use lowercase letters, numbers and single hyphens.")
    return slug


Slug = Annotated[Name, AfterValidator(validate_slug)]


class BusinessCreate(ApiSchema):
    name: Name
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    currency: Annotated[str, AfterValidator(validate_currency)]
    country_code: Annotated[str, AfterValidator(validate_country_code)]


class BusinessUpdate(ApiSchema):
    """An omitted field keeps its stored value."""

    name: Name = ""
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] = ""
    currency: Annotated[str, AfterValidator(validate_currency)] = ""
    country_code: Annotated[str, AfterValidator(validate_country_code)] = ""
    slug: Slug = ""
    description: MediumText = ""
    street_address: ShortText = ""
    city: ShortText = ""
    region: ShortText = ""
    postal_code: ShortText = ""
    phone: OptionalShortText = None
    contact_email: OptionalEmail = None
    contact_message: MediumText = ""
    consent_text: LongText = ""
    is_published: bool = False
    directory_listed: bool = False
    lead_time_min: int = Field(default=0, ge=0, le=43_200)
    window_days: int = Field(default=1, ge=1, le=730)
    cancel_cutoff_hours: int = Field(default=0, ge=0, le=720)
    pay_at_booking: PayAtBooking = PayAtBooking.NONE
    tax_rate_ppm: int = Field(default=0, ge=0, le=1_000_000)


class BusinessResponse(ApiSchema):
    id: UUID
    name: str
    time_zone: str
    currency: str
    country_code: str
    slug: str
    description: str
    photo_url: str | None
    street_address: str
    city: str
    region: str
    postal_code: str
    phone: str | None
    contact_email: str | None
    contact_message: str
    consent_text: str
    is_published: bool
    directory_listed: bool
    lead_time_min: int
    window_days: int
    cancel_cutoff_hours: int
    pay_at_booking: PayAtBooking
    payment_account_id: str | None
    tax_rate_ppm: int
    created_at: datetime

    @computed_field
    def currency_symbol(self) -> str:
        return get_currency_symbol(self.currency, DISPLAY_LOCALE)

    @computed_field
    def currency_precision(self) -> int:
        """The number of decimal digits in the currency's minor unit."""
        return get_currency_precision(self.currency)


class BookingPageResponse(ApiSchema):
    public_url: str = Field(description="The PUBLIC_URL setting, which starts every link for another person.")
    url: str
    facebook_url: str
    website_url: str
    embed_snippet: str
    preview_path: str
    qr_code_path: str
    monthly_booking_count: int = Field(description="Visible online bookings made this month and not cancelled.")
    has_bookable_service: bool
    has_work_hours: bool = Field(description="Whether a provider of a bookable service has work hours.")


class PhotoUpload(ApiSchema):
    base64: str = Field(description="A JPEG, PNG or WebP file.")
