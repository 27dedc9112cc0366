"""Customers who wait for a time at the demo practice."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.parts_of_day import PartOfDay
from app.core.time_zones import get_local_date
from app.waitlist.entries import join_waitlist
from app.waitlist.schemas import WaitlistEntryUpsert
from dev.demo.practice import DemoPractice

# first_name, last_name, phone, index into the services, length of the date range in days, part_of_day
REQUESTS = (
    ("Noor", "Haddad", "+15035550181", 0, 9, PartOfDay.EVENING),
    ("Felix", "Brandt", "+15035550182", 2, 4, PartOfDay.MORNING),
    ("Imani", "Cole", None, 4, 20, PartOfDay.EVENING),
)


async def create_waitlist_entries(db_session: AsyncSession, practice: DemoPractice) -> None:
    current_date = get_local_date(practice.current_time, practice.business.zone_info)
    for first_name, last_name, phone, service_index, day_count, part_of_day in REQUESTS:
        upsert = WaitlistEntryUpsert(
            service_id=practice.services[service_index].id,
            first_name=first_name,
            last_name=last_name,
            email=f"{first_name}.{last_name}@example.com",
            phone=phone,
            start_date=current_date,
            end_date=current_date + timedelta(days=day_count),
            part_of_day=part_of_day,
        )
        await join_waitlist(db_session, practice.business, upsert, practice.current_time)
