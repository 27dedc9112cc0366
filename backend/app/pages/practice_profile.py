"""Assembles the practice's page: its catalog, opening hours, next opening and structured data."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.catalog import Catalog, list_work_hours, load_catalog
from app.booking.online_slots import get_start_range
from app.businesses.models import Business
from app.core.formatting import convert_to_major_units, format_clock_time, format_short_date_time
from app.core.time_zones import get_local_date
from app.pages.static_router import build_static_path
from app.scheduling.intervals import Interval, merge_intervals
from app.scheduling.models import AvailabilityRule
from app.scheduling.schedule_queries import load_schedules
from app.scheduling.slots import list_online_starts

# Most practices have an opening by tomorrow, which spares the longer search.
NEXT_OPENING_RANGES = (timedelta(days=1), timedelta(days=14))
WEEKDAY_NAMES = {1: "Monday", 2: "Tuesday", 3: "Wednesday", 4: "Thursday", 5: "Friday", 6: "Saturday", 0: "Sunday"}
DAY_NAME_BY_OFFSET = {0: "today", 1: "tomorrow"}
# Opening hours use only the clock time of their intervals, so the date is arbitrary.
MIDNIGHT = datetime(2000, 1, 1, tzinfo=UTC)


def build_opening_hours(rules: Sequence[AvailabilityRule]) -> dict[str, list[Interval]]:
    """Return, by weekday name, the intervals in which at least one provider works."""
    return {
        weekday_name: merge_intervals(
            Interval(MIDNIGHT + timedelta(minutes=rule.start_min), MIDNIGHT + timedelta(minutes=rule.end_min))
            for rule in rules
            if rule.weekday == weekday
        )
        for weekday, weekday_name in WEEKDAY_NAMES.items()
    }


async def find_opening_in_range(
    db_session: AsyncSession, business: Business, catalog: Catalog, current_time: datetime, search_range: timedelta
) -> datetime | None:
    """Return the earliest slot within search_range for any provider's shortest service."""
    start_date = get_local_date(current_time, business.zone_info)
    end_date = start_date + search_range
    start_range = get_start_range(business, start_date, end_date, current_time)
    provider_ids = [provider.id for provider in catalog.providers]
    starts = []
    for schedule in await load_schedules(db_session, business, provider_ids, start_date, end_date, current_time):
        duration_min, buffer_min = min(
            (service.duration_min, service.buffer_min)
            for service in catalog.services
            if schedule.member_id in service.member_ids
        )
        starts += list_online_starts(schedule, duration_min, buffer_min, start_range)
    return min(starts, default=None)


async def find_next_opening(
    db_session: AsyncSession, business: Business, catalog: Catalog, current_time: datetime
) -> datetime | None:
    for search_range in NEXT_OPENING_RANGES:
        if opening := await find_opening_in_range(db_session, business, catalog, current_time, search_range):
            return opening
    return None


def format_opening(business: Business, starts_at: datetime, current_time: datetime) -> str:
    """Return starts_at as "today, 3:00 PM" or "Mon, Jun 7, 9:00 AM"."""
    local_start = starts_at.astimezone(business.zone_info)
    day_name = DAY_NAME_BY_OFFSET.get((local_start.date() - get_local_date(current_time, business.zone_info)).days)
    return f"{day_name}, {format_clock_time(local_start)}" if day_name else format_short_date_time(local_start)


def build_structured_data(
    business: Business, catalog: Catalog, opening_hours: dict[str, list[Interval]], public_url: str
) -> dict[str, Any]:
    """Return the schema.org description of business, for search engines."""
    structured_data = {
        "@context": "https://schema.org",
        "@type": "HealthAndBeautyBusiness",
        "name": business.name,
        "description": business.description,
        "url": public_url + business.booking_path,
        "image": public_url + (business.photo_url or build_static_path("cover.png")),
        "telephone": business.phone,
        "email": business.contact_email,
        "address": {
            "@type": "PostalAddress",
            "streetAddress": business.street_address,
            "addressLocality": business.city,
            "addressRegion": business.region,
            "postalCode": business.postal_code,
            "addressCountry": business.country_code,
        },
        "openingHoursSpecification": [
            {
                "@type": "OpeningHoursSpecification",
                "dayOfWeek": weekday_name,
                "opens": f"{start:%H:%M}",
                "closes": f"{end:%H:%M}",
            }
            for weekday_name, intervals in opening_hours.items()
            for start, end in intervals
        ],
        "makesOffer": [
            {
                "@type": "Offer",
                "price": str(convert_to_major_units(service.price_cents, business.currency)),
                "priceCurrency": business.currency,
                "itemOffered": {"@type": "Service", "name": service.name},
            }
            for service in catalog.services
        ],
    }
    return {name: value for name, value in structured_data.items() if value}


async def load_practice_profile(
    db_session: AsyncSession, business: Business, public_url: str, current_time: datetime
) -> dict[str, object]:
    """Return the variables of booking/practice.html."""
    catalog = await load_catalog(db_session, business)
    opening_hours = build_opening_hours(await list_work_hours(db_session, catalog))
    next_opening = await find_next_opening(db_session, business, catalog, current_time)
    return {
        "business": business,
        "catalog": catalog,
        "opening_hours": opening_hours,
        "next_opening": next_opening and format_opening(business, next_opening, current_time),
        "structured_data": build_structured_data(business, catalog, opening_hours, public_url),
    }
