from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Record
from app.core.time_zones import get_time_zone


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

    @property
    def zone_info(self) -> ZoneInfo:
        return get_time_zone(self.time_zone)
