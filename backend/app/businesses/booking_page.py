"""The links and figures that the app shows for the booking page."""

from datetime import datetime
from html import escape

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentSource, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.booking.catalog import list_work_hours, load_catalog
from app.businesses.schemas import BookingPageResponse
from app.core.time_zones import get_local_date, resolve_local_time
from app.members.models import Member

ONLINE_SOURCES = (AppointmentSource.ONLINE, AppointmentSource.FACEBOOK, AppointmentSource.WEBSITE)


async def count_monthly_bookings(db_session: AsyncSession, current_member: Member, current_time: datetime) -> int:
    time_zone = current_member.business.zone_info
    month_start = resolve_local_time(get_local_date(current_time, time_zone).replace(day=1), 0, time_zone)
    query = select_visible_appointments(current_member).where(
        Appointment.created_at >= month_start,
        # An online booking starts after it is made, so this only lets the query use the starts_at index.
        Appointment.starts_at >= month_start,
        Appointment.source.in_(ONLINE_SOURCES),
        Appointment.status != AppointmentStatus.CANCELLED,
    )
    return (await db_session.scalars(query.with_only_columns(func.count(Appointment.id)))).one()


async def load_booking_page(
    db_session: AsyncSession, current_member: Member, public_url: str, current_time: datetime
) -> BookingPageResponse:
    business = current_member.business
    catalog = await load_catalog(db_session, business)
    path = business.booking_path
    url = public_url + path
    return BookingPageResponse(
        public_url=public_url,
        url=url,
        facebook_url=f"{url}?source=facebook",
        website_url=f"{url}?source=website",
        embed_snippet=(
            f'<iframe src="{url}/services?source=website" title="Book at {escape(business.name)}" '
            'width="100%" height="760" style="border:0"></iframe>'
        ),
        preview_path=path if business.is_published else f"{path}/preview?token={business.preview_token}",
        qr_code_path=f"{path}/qr-code.png",
        monthly_booking_count=await count_monthly_bookings(db_session, current_member, current_time),
        has_bookable_service=bool(catalog.services),
        has_work_hours=bool(await list_work_hours(db_session, catalog)),
    )
