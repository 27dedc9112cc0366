"""The worker job that emails a booking link when a waitlist entry has a matching slot."""

from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.booking.catalog import select_bookable_services
from app.booking.online_slots import SlotSearch, list_online_slots
from app.booking.parts_of_day import get_part_of_day
from app.booking_blocks.matching import build_identity, load_block_list
from app.businesses.models import Business
from app.clients.models import Client
from app.core.context import ServerContext
from app.core.formatting import format_short_date_time
from app.core.text import fold_text
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from app.services.models import Service
from app.waitlist.models import WaitlistEntry

BUSINESS_OFFER_INTERVAL = timedelta(minutes=15)
ENTRY_OFFER_INTERVAL = timedelta(days=1)


def is_requested_time(entry: WaitlistEntry, business: Business, starts_at: datetime) -> bool:
    local_start = starts_at.astimezone(business.zone_info)
    is_requested_date = entry.start_date <= local_start.date() <= entry.end_date
    return is_requested_date and entry.part_of_day in (None, get_part_of_day(local_start))


def was_notified_after(entry: WaitlistEntry, instant: datetime) -> bool:
    return entry.last_notified_at is not None and entry.last_notified_at > instant


async def is_fulfilled(db_session: AsyncSession, entry: WaitlistEntry, business: Business) -> bool:
    """Return whether the customer has booked a requested time since joining."""
    appointment_rows = await db_session.execute(
        select(Client.first_name, Appointment.starts_at)
        .join(Appointment, Appointment.client_id == Client.id)
        .where(
            Client.business_id == business.id,
            Client.email == entry.email,
            Appointment.service_id == entry.service_id,
            Appointment.status != AppointmentStatus.CANCELLED,
            Appointment.created_at >= entry.created_at,
        )
    )
    return any(
        fold_text(first_name) == fold_text(entry.first_name) and is_requested_time(entry, business, starts_at)
        for first_name, starts_at in appointment_rows
    )


async def find_matching_slot(
    db_session: AsyncSession, entry: WaitlistEntry, business: Business, service: Service, current_time: datetime
) -> datetime | None:
    requested_ids = [member_id for member_id in service.member_ids if entry.member_id in (None, member_id)]
    block_list = await load_block_list(db_session, business)
    member_ids = block_list.list_permitted_ids(requested_ids, build_identity(entry.email, entry.phone))
    search = SlotSearch(business, member_ids, service.duration_min, service.buffer_min, current_time)
    starts = await list_online_slots(db_session, search, max(entry.start_date, search.current_date), entry.end_date)
    return next((start for start in starts if is_requested_time(entry, business, start)), None)


def build_offer_email(entry: WaitlistEntry, business: Business, service: Service, starts_at: datetime) -> EmailContent:
    time_text = format_short_date_time(starts_at.astimezone(business.zone_info))
    choice = {"serviceId": service.id, "memberId": entry.member_id, "startsAt": starts_at.isoformat()}
    query_string = urlencode({name: value for name, value in choice.items() if value})
    return EmailContent(
        subject=f"A time is open at {business.name}: {time_text}",
        heading=f"A time is open, {entry.first_name}",
        paragraphs=["You asked us to tell you about openings. This one goes to whoever books it first."],
        details=[("Service", service.name), ("When", time_text)],
        links=[
            EmailLink(label="Book this time", path=f"{business.booking_path}/time?{query_string}"),
            EmailLink(label="Leave the waitlist", path=f"/waitlist/{entry.leave_token}"),
        ],
        sender_name=business.name,
    )


async def queue_offer(
    db_session: AsyncSession, entry: WaitlistEntry, business: Business, current_time: datetime
) -> bool:
    """Queue an email if entry has a matching slot, and return whether it has."""
    service = await db_session.scalar(select_bookable_services(business).where(Service.id == entry.service_id))
    if service is None:
        return False
    starts_at = await find_matching_slot(db_session, entry, business, service, current_time)
    if starts_at is None:
        return False
    content = build_offer_email(entry, business, service, starts_at)
    queue_email(db_session, MessageKind.WAITLIST, entry.email, content, current_time, business_id=business.id)
    entry.last_notified_at = current_time
    return True


async def process_waitlist(db_session: AsyncSession, business: Business, current_time: datetime) -> None:
    """Remove the business's expired and fulfilled entries, and make at most one offer."""
    # A second worker waits for these row locks, and then sees the first one's last_notified_at.
    query = select(WaitlistEntry).filter_by(business_id=business.id).with_for_update()
    entries = (await db_session.scalars(query.order_by(WaitlistEntry.created_at, WaitlistEntry.id))).all()
    has_recent_offer = any(was_notified_after(entry, current_time - BUSINESS_OFFER_INTERVAL) for entry in entries)
    can_offer = business.is_published and not has_recent_offer
    for entry in entries:
        if entry.expires_at <= current_time or await is_fulfilled(db_session, entry, business):
            await db_session.delete(entry)
        elif can_offer and not was_notified_after(entry, current_time - ENTRY_OFFER_INTERVAL):
            can_offer = not await queue_offer(db_session, entry, business, current_time)


async def send_waitlist_offers(context: ServerContext) -> None:
    async with context.session_factory() as db_session:
        query = select(Business).where(exists().where(WaitlistEntry.business_id == Business.id))
        businesses = (await db_session.scalars(query)).all()
    for business in businesses:
        async with context.session_factory.begin() as db_session:
            await process_waitlist(db_session, business, datetime.now(UTC))
