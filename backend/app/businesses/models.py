from datetime import datetime, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from sqlalchemy import Index, UniqueConstraint, event
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord, Record
from app.core.text import fold_text
from app.core.time_zones import get_time_zone
from app.core.tokens import generate_token


class PayAtBooking(StrEnum):
    NONE = auto()
    DEPOSIT = auto()
    FULL = auto()


class Business(Record):
    __tablename__ = "businesses"

    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    country_code: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    description: Mapped[str] = mapped_column(default="")
    photo_url: Mapped[str | None]
    street_address: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    region: Mapped[str] = mapped_column(default="")
    postal_code: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None]
    contact_email: Mapped[str | None]
    contact_message: Mapped[str] = mapped_column(default="")
    consent_text: Mapped[str] = mapped_column(default="")
    is_published: Mapped[bool] = mapped_column(default=False)
    directory_listed: Mapped[bool] = mapped_column(default=False)
    lead_time_min: Mapped[int] = mapped_column(default=120)
    window_days: Mapped[int] = mapped_column(default=60)
    cancel_cutoff_hours: Mapped[int] = mapped_column(default=24)
    pay_at_booking: Mapped[PayAtBooking] = mapped_column(default=PayAtBooking.NONE)
    payment_account_id: Mapped[str | None]
    # Parts per million represent rates such as 8.875% (88,750) exactly.
    tax_rate_ppm: Mapped[int] = mapped_column(default=0)
    # Opens the booking page read-only while it is unpublished.
    preview_token: Mapped[str] = mapped_column(default=generate_token)
    search_text: Mapped[str] = mapped_column(default="")

    @property
    def zone_info(self) -> ZoneInfo:
        return get_time_zone(self.time_zone)

    @property
    def locality(self) -> str:
        return ", ".join(filter(None, [self.city, self.region]))

    @property
    def address(self) -> str:
        region_line = f"{self.region} {self.postal_code}".strip()
        return ", ".join(filter(None, [self.street_address, self.city, region_line]))

    @property
    def booking_path(self) -> str:
        return f"/book/{self.slug}"

    def get_cutoff_time(self, starts_at: datetime) -> datetime:
        """Return the last instant at which a customer may cancel or reschedule."""
        return starts_at - timedelta(hours=self.cancel_cutoff_hours)


@event.listens_for(Business, "before_insert")
@event.listens_for(Business, "before_update")
def update_search_text(_mapper: object, _connection: object, business: Business) -> None:
    searchable_values = [business.name, business.city, business.region, business.postal_code]
    business.search_text = fold_text(" ".join(filter(None, searchable_values)))


class SlugRedirect(BusinessRecord):
    """A former slug. It stays reserved, because links and printed QR codes still use it."""

    __tablename__ = "slug_redirects"
    __table_args__ = (Index(None, "business_id"),)

    slug: Mapped[str] = mapped_column(unique=True)


class BusinessPhoto(BusinessRecord):
    """The booking page's photo. A replacement gets a new id, so each photo's URL is immutable."""

    __tablename__ = "business_photos"
    __table_args__ = (UniqueConstraint("business_id"),)

    jpeg_bytes: Mapped[bytes]
    thumbnail_bytes: Mapped[bytes]
