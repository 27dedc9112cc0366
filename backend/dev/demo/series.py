"""Turns some of the demo practice's upcoming appointments into recurring ones."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.lifecycle import create_appointment
from app.appointments.models import Appointment, AppointmentSource, AppointmentStatus
from app.series.models import AppointmentSeries
from app.series.visit_plans import SeriesPattern
from app.services.models import Service
from dev.demo.practice import DemoPractice

# Longer than the seeded range of future appointments, so that the added visits meet no conflict.
INTERVAL_WEEKS = 4
VISIT_COUNT = 3


async def repeat_appointment(db_session: AsyncSession, practice: DemoPractice, first_visit: Appointment) -> None:
    series = AppointmentSeries(id=uuid4(), business_id=practice.business.id, interval_weeks=INTERVAL_WEEKS)
    db_session.add(series)
    await db_session.flush()
    first_visit.series_id = series.id
    service = await db_session.get_one(Service, first_visit.service_id)
    pattern = SeriesPattern(INTERVAL_WEEKS, practice.business.zone_info, adjustments=[])
    origin = ChangeOrigin(practice.business, practice.current_time, notify_client=False, notify_members=False)
    shared_values = {name: getattr(first_visit, name) for name in ("client_id", "member_id", "source", "series_id")}
    for series_index in range(1, VISIT_COUNT):
        starts_at = pattern.add_intervals(first_visit.starts_at, series_index)
        column_values = shared_values | {"series_index": series_index, "starts_at": starts_at}
        await create_appointment(db_session, service, column_values, origin)


async def create_series(db_session: AsyncSession, practice: DemoPractice, appointments: list[Appointment]) -> None:
    phone_bookings = [
        appointment
        for appointment in appointments
        if appointment.status == AppointmentStatus.BOOKED and appointment.source == AppointmentSource.PHONE
    ]
    for appointment in phone_bookings[:12:3]:
        await repeat_appointment(db_session, practice, appointment)
