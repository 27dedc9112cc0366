"""Adds and removes waitlist entries, for customers and for staff."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.catalog import list_provider_ids
from app.booking_blocks.matching import build_identity, load_block_list
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.database import assign_columns
from app.core.errors import ValidationFailedError
from app.core.text import validate_phone
from app.core.time_zones import MINUTES_PER_DAY, get_local_date, resolve_local_time
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member
from app.services.models import Service
from app.services.visibility import get_visible_service
from app.waitlist.models import WaitlistEntry
from app.waitlist.schemas import WaitlistEntryUpsert
from app.waitlist.visibility import select_visible_entries

MAX_RANGE = timedelta(days=60)
# Anyone can type any address, so this bounds the emails that one address receives in a day.
MAX_ENTRIES_PER_EMAIL = 5
REQUEST_COLUMNS = ("service_id", "member_id", "first_name", "start_date", "end_date", "part_of_day")


def build_entry_columns(business: Business, upsert: WaitlistEntryUpsert, current_time: datetime) -> dict[str, Any]:
    if upsert.end_date < get_local_date(current_time, business.zone_info):
        raise ValidationFailedError({"endDate": "Choose today or a later date."})
    if upsert.end_date < upsert.start_date:
        raise ValidationFailedError({"endDate": "This can’t be before the first date."})
    if upsert.end_date - upsert.start_date > MAX_RANGE:
        raise ValidationFailedError({"endDate": f"Choose dates at most {MAX_RANGE.days} days apart."})
    return upsert.model_dump() | {
        "business_id": business.id,
        "phone": validate_phone(upsert.phone, business.country_code),
        "expires_at": resolve_local_time(upsert.end_date, MINUTES_PER_DAY, business.zone_info),
    }


async def check_is_not_blocked(db_session: AsyncSession, business: Business, entry: WaitlistEntry) -> None:
    provider_ids = list_provider_ids(await db_session.get_one(Service, entry.service_id), entry.member_id)
    block_list = await load_block_list(db_session, business)
    block_list.require_permitted_ids(provider_ids, build_identity(entry.email, entry.phone))


async def join_waitlist(
    db_session: AsyncSession, business: Business, upsert: WaitlistEntryUpsert, current_time: datetime
) -> None:
    """Add a customer's entry unless it repeats one. The caller has checked that its service and member are bookable."""
    column_values = build_entry_columns(business, upsert, current_time)
    new_entry = WaitlistEntry(**column_values)
    await lock_business(db_session, business.id)
    await check_is_not_blocked(db_session, business, new_entry)
    entries = (
        await db_session.scalars(select(WaitlistEntry).filter_by(business_id=business.id, email=upsert.email))
    ).all()
    if any(all(getattr(entry, name) == column_values[name] for name in REQUEST_COLUMNS) for entry in entries):
        return
    if len(entries) >= MAX_ENTRIES_PER_EMAIL:
        raise ValidationFailedError({"email": "We can’t add more requests for this address. Please contact us."})
    db_session.add(new_entry)


async def find_waitlist_business(db_session: AsyncSession, leave_token: str) -> Business | None:
    query = select(Business).join(WaitlistEntry).where(WaitlistEntry.leave_token == leave_token)
    return (await db_session.scalars(query)).first()


async def leave_waitlist(db_session: AsyncSession, leave_token: str) -> None:
    await db_session.execute(delete(WaitlistEntry).where(WaitlistEntry.leave_token == leave_token))


def check_is_bookable_online(service: Service, member_id: UUID | None) -> None:
    if service.archived or not service.online_bookable:
        raise ValidationFailedError({"serviceId": "Choose a service that is bookable online."})
    if member_id and member_id not in service.member_ids:
        raise ValidationFailedError({"memberId": "This therapist doesn’t offer that service."})


async def save_entry(
    db_session: AsyncSession,
    current_member: Member,
    entry_id: UUID,
    upsert: WaitlistEntryUpsert,
    current_time: datetime,
) -> WaitlistEntry:
    """Create or update an entry for staff. A partial member's entry always asks for that member."""
    entry = await find_visible_record(db_session, select_visible_entries, current_member, entry_id)
    member_id = None if current_member.has_full_access else current_member.id
    if upsert.member_id:
        member_id = (await get_visible_member(db_session, current_member, upsert.member_id)).id
    check_is_bookable_online(await get_visible_service(db_session, current_member, upsert.service_id), member_id)
    entry = entry or WaitlistEntry(id=entry_id)
    assign_columns(entry, build_entry_columns(current_member.business, upsert, current_time) | {"member_id": member_id})
    db_session.add(entry)
    await db_session.flush()
    return entry
