"""Creates and edits appointments for staff. The caller holds the business lock."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.conflict_checks import SLOT_COLUMNS, authorize_slot, build_changed_slot, build_new_slot
from app.appointments.lifecycle import create_appointment, get_service_columns, update_appointment
from app.appointments.models import Appointment
from app.appointments.schemas import AppointmentFields, AppointmentUpsert
from app.appointments.status_rules import check_status_allows_changes
from app.appointments.visibility import select_visible_appointments
from app.clients.visibility import get_visible_client
from app.core.errors import ValidationFailedError, check_version
from app.core.tokens import generate_token
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member
from app.payments.models import Payment, PaymentStatus
from app.services.models import Service
from app.services.visibility import get_visible_service
from app.soap_notes.models import SoapNote

REQUEST_COLUMNS = {"client_id", "service_id", "member_id", "starts_at", "source", "note", "duration_min", "price_cents"}
# A change of one of these columns is checked for conflicts again. Other edits keep a stored override.
SCHEDULING_COLUMNS = {"service_id", *SLOT_COLUMNS}


def get_request_columns(fields: AppointmentFields) -> dict[str, Any]:
    return fields.model_dump(include=REQUEST_COLUMNS, exclude_none=True)


def select_changed_columns(appointment: Appointment, column_values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in column_values.items() if value != getattr(appointment, name)}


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


def check_price_covers_discount(appointment: Appointment, changes: dict[str, Any]) -> None:
    if changes.get("price_cents", appointment.price_cents) < appointment.discount_cents:
        raise ValidationFailedError({"priceCents": "The price can’t be less than the discount already given."})


async def resolve_changes(
    db_session: AsyncSession, current_member: Member, appointment: Appointment, upsert: AppointmentUpsert
) -> dict[str, Any]:
    """Return the column values that upsert changes, including those that a new service brings."""
    column_values = get_request_columns(upsert)
    if upsert.service_id != appointment.service_id:
        service = await get_active_service(db_session, current_member, upsert.service_id)
        column_values = get_service_columns(service) | column_values
    return select_changed_columns(appointment, column_values)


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
    slot = build_new_slot(appointment_id, column_values)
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
    changes = await resolve_changes(db_session, current_member, appointment, upsert)
    check_status_allows_changes(appointment.status, changes.keys())
    check_price_covers_discount(appointment, changes)
    if "client_id" in changes:
        await check_client_is_bookable(db_session, current_member, upsert.client_id)
        await check_client_is_replaceable(db_session, appointment)
        changes |= {
            "manage_token": generate_token(),
            "booking_id": None,
            "booking_phone": None,
            "booking_sms_opt_in": None,
            "series_id": None,
        }
    if changes.keys() & SCHEDULING_COLUMNS:
        slot = build_changed_slot(appointment, changes)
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
