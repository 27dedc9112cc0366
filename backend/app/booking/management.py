"""What a customer can do with a manage link: see, cancel and reschedule one appointment."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.lifecycle import set_appointment_status, update_appointment
from app.appointments.models import Appointment, AppointmentStatus
from app.booking.online_slots import SlotSearch, select_free_member_id
from app.booking_blocks.matching import load_block_list, load_client_identities
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.errors import ApiError, InvalidTransitionError, NotFoundError
from app.members.models import Member, MemberStatus
from app.payments.refund_alerts import MANUAL_REFUND_ALERT, alert_owner
from app.payments.refunds import refund_prepayment
from app.services.models import Service

CUSTOMER_CANCEL_REASON = "Cancelled online by the client"


class CutoffPassedError(ApiError):
    status_code = 409
    code = "cutoff_passed"


@dataclass(frozen=True)
class ManagedBooking:
    """It has no client: anyone can book in an existing client's name, and must learn nothing about them."""

    appointment: Appointment
    business: Business
    service: Service
    member: Member

    def is_changeable(self, current_time: datetime) -> bool:
        is_booked = self.appointment.status == AppointmentStatus.BOOKED
        return is_booked and current_time <= self.business.get_cutoff_time(self.appointment.starts_at)


async def get_managed_booking(db_session: AsyncSession, manage_token: str) -> ManagedBooking:
    query = (
        select(Appointment, Business, Service, Member)
        .join(Business, Business.id == Appointment.business_id)
        .join(Service, Service.id == Appointment.service_id)
        .join(Member, Member.id == Appointment.member_id)
        .where(Appointment.manage_token == manage_token)
        .execution_options(populate_existing=True)
    )
    row = (await db_session.execute(query)).first()
    if row is None:
        raise NotFoundError("no appointment has this manageToken")
    return ManagedBooking(*row)


async def lock_managed_booking(db_session: AsyncSession, manage_token: str) -> ManagedBooking:
    """Lock the appointment's business, then read the appointment again."""
    await lock_business(db_session, (await get_managed_booking(db_session, manage_token)).business.id)
    return await get_managed_booking(db_session, manage_token)


def check_is_changeable(booking: ManagedBooking, current_time: datetime) -> None:
    if booking.appointment.status != AppointmentStatus.BOOKED:
        raise InvalidTransitionError(f"a customer cannot change status={booking.appointment.status}")
    if not booking.is_changeable(current_time):
        raise CutoffPassedError(f"startsAt is within cancelCutoffHours={booking.business.cancel_cutoff_hours}")


async def load_reschedule_search(
    db_session: AsyncSession, booking: ManagedBooking, current_time: datetime
) -> SlotSearch:
    """Search the assigned member's slots, or their colleagues' when that member is no longer active.

    Raises ContactRequiredError when the client is blocked for all of them.
    """
    appointment = booking.appointment
    member_ids = [booking.member.id] if booking.member.status == MemberStatus.ACTIVE else booking.service.member_ids
    block_list = await load_block_list(db_session, booking.business)
    identities = await load_client_identities(db_session, [appointment.id])
    member_ids = block_list.require_permitted_ids(member_ids, identities[appointment.id])
    return SlotSearch(
        booking.business, member_ids, appointment.duration_min, appointment.buffer_min, current_time, [appointment.id]
    )


async def cancel_booking(db_session: AsyncSession, manage_token: str, current_time: datetime) -> Appointment:
    booking = await lock_managed_booking(db_session, manage_token)
    check_is_changeable(booking, current_time)
    appointment = booking.appointment
    origin = ChangeOrigin(booking.business, current_time)
    for refund in await refund_prepayment(db_session, appointment, current_time):
        if not refund.method.uses_gateway:
            await alert_owner(db_session, booking.business, MANUAL_REFUND_ALERT, refund, current_time)
    await set_appointment_status(db_session, appointment, AppointmentStatus.CANCELLED, origin, CUSTOMER_CANCEL_REASON)
    return appointment


async def reschedule_booking(
    db_session: AsyncSession, manage_token: str, starts_at: datetime, current_time: datetime
) -> Appointment:
    booking = await lock_managed_booking(db_session, manage_token)
    appointment = booking.appointment
    if appointment.status == AppointmentStatus.BOOKED and appointment.starts_at == starts_at:
        return appointment
    check_is_changeable(booking, current_time)
    search = await load_reschedule_search(db_session, booking, current_time)
    member_id = await select_free_member_id(db_session, search, starts_at)
    column_values = {"starts_at": starts_at, "member_id": member_id, "is_conflict_overridden": False}
    await update_appointment(db_session, appointment, column_values, ChangeOrigin(booking.business, current_time))
    return appointment
