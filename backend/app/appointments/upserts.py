"""Creates and edits appointments for staff. The caller holds the business lock."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.conflict_checks import RequestedSlot, authorize_slot
from app.appointments.lifecycle import create_appointment, get_service_columns, update_appointment
from app.appointments.models import Appointment
from app.appointments.schemas import AppointmentUpsert
from app.appointments.visibility import select_visible_appointments
from app.clients.visibility import get_visible_client
from app.core.errors import InvalidTransitionError, ValidationFailedError, check_version
from app.core.tokens import generate_token
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member
from app.payments.balances import OPEN_STATUSES
from app.payments.models import Payment, PaymentStatus
from app.services.models import Service
from app.services.visibility import get_visible_service
from app.soap_notes.models import SoapNote

SLOT_COLUMNS = ("member_id", "starts_at", "duration_min", "buffer_min")
COLUMNS_EDITABLE_AFTER_VISIT = {"note", "source", "price_cents"}


def get_request_columns(upsert: AppointmentUpsert) -> dict[str, Any]:
    return upsert.model_dump(exclude={"version", "override_conflict", "notify_client"}, exclude_none=True)


async def check_client_is_bookable(db_session: AsyncSession, current_member: Member, client_id: UUID) -> None:
    client = await get_visible_client(db_session, current_member, client_id)
    if client.deleted_at:
        raise ValidationFailedError({"clientId": "This client was deleted. Restore them or choose another."})


async def get_active_service(db_session: AsyncSession, current_member: Member, service_id: UUID) -> Service:
    service = await get_visible_service(db_session, current_member, service_id)
    if service.archived:
        raise ValidationFailedError({"serviceId": "This service is archived. Choose another."})
    return service


async def check_client_is_replaceable(db_session: AsyncSession, appointment: Appointment) -> None:
    has_note = exists().where(SoapNote.appointment_id == appointment.id)
    has_payment = exists().where(Payment.appointment_id == appointment.id, Payment.status != PaymentStatus.FAILED)
    if await db_session.scalar(select(or_(has_note, has_payment))):
        raise ValidationFailedError({"clientId": "The client can’t change once there is a SOAP note or a payment."})


def check_status_allows_changes(appointment: Appointment, changes: dict[str, Any]) -> None:
    locked_columns = changes.keys() - COLUMNS_EDITABLE_AFTER_VISIT
    if locked_columns and appointment.status not in OPEN_STATUSES:
        raise InvalidTransitionError(f"status={appointment.status} does not allow a change of {sorted(locked_columns)}")


async def create_staff_appointment(
    db_session: AsyncSession,
    current_member: Member,
    appointment_id: UUID,
    upsert: AppointmentUpsert,
    origin: ChangeOrigin,
) -> None:
    await check_client_is_bookable(db_session, current_member, upsert.client_id)
    service = await get_active_service(db_session, current_member, upsert.service_id)
    column_values = get_service_columns(service) | get_request_columns(upsert)
    slot = RequestedSlot(appointment_id, **{name: column_values[name] for name in SLOT_COLUMNS})
    column_values["is_conflict_overridden"] = await authorize_slot(
        db_session, current_member, slot, origin.current_time, override_conflict=upsert.override_conflict
    )
    await create_appointment(db_session, service, column_values | {"id": appointment_id}, origin)


async def edit_staff_appointment(
    db_session: AsyncSession,
    current_member: Member,
    appointment: Appointment,
    upsert: AppointmentUpsert,
    origin: ChangeOrigin,
) -> None:
    column_values = get_request_columns(upsert)
    if upsert.service_id != appointment.service_id:
        service = await get_active_service(db_session, current_member, upsert.service_id)
        column_values = get_service_columns(service) | column_values
    changes = {name: value for name, value in column_values.items() if value != getattr(appointment, name)}
    check_status_allows_changes(appointment, changes)

    if changes.get("price_cents", appointment.price_cents) < appointment.discount_cents:
        raise ValidationFailedError({"priceCents": "The price can’t be less than the discount already given."})
    if "client_id" in changes:
        await check_client_is_bookable(db_session, current_member, upsert.client_id)
        await check_client_is_replaceable(db_session, appointment)
        changes |= {
            "manage_token": generate_token(),
            "booking_id": None,
            "booking_phone": None,
            "booking_sms_opt_in": None,
        }
    if changes.keys() & {"service_id", *SLOT_COLUMNS}:
        slot_values = {name: changes.get(name, getattr(appointment, name)) for name in SLOT_COLUMNS}
        slot = RequestedSlot(appointment.id, **slot_values)
        changes["is_conflict_overridden"] = await authorize_slot(
            db_session, current_member, slot, origin.current_time, override_conflict=upsert.override_conflict
        )
    await update_appointment(db_session, appointment, changes, origin)


async def save_appointment(
    db_session: AsyncSession,
    current_member: Member,
    appointment_id: UUID,
    upsert: AppointmentUpsert,
    current_time: datetime,
) -> None:
    appointment = await find_visible_record(db_session, select_visible_appointments, current_member, appointment_id)
    check_version(appointment.version if appointment else 0, upsert.version)
    await get_visible_member(db_session, current_member, upsert.member_id)
    origin = ChangeOrigin(current_member.business, current_time, current_member.id, upsert.notify_client)
    if appointment:
        await edit_staff_appointment(db_session, current_member, appointment, upsert, origin)
    else:
        await create_staff_appointment(db_session, current_member, appointment_id, upsert, origin)
