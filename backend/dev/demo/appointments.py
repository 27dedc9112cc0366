"""The demo practice's appointments, from five weeks ago to two weeks ahead."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from itertools import cycle
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.lifecycle import assign_end_times, get_service_columns
from app.appointments.models import Appointment, AppointmentSource, AppointmentStatus
from app.clients.models import Client
from app.core.time_zones import get_local_date, list_dates, resolve_local_time
from app.payments.balances import assign_balance
from dev.demo.practice import WORK_HOURS, WORK_WEEKDAYS, DemoPractice

SOURCES = (AppointmentSource.ONLINE, AppointmentSource.PHONE, AppointmentSource.PHONE, AppointmentSource.WEBSITE)
GAPS_MIN = (0, 15, 15, 45, 90, 120)
NO_SHOW_PROBABILITY = 0.04


def choose_status(appointment: Appointment, current_time: datetime, random: Random) -> AppointmentStatus:
    if appointment.starts_at > current_time:
        return AppointmentStatus.BOOKED
    if appointment.ends_at > current_time:
        return AppointmentStatus.CHECKED_IN
    return AppointmentStatus.NO_SHOW if random.random() < NO_SHOW_PROBABILITY else AppointmentStatus.COMPLETED


def build_day_appointments(
    practice: DemoPractice, member_index: int, local_date: date, clients: Iterator[Client], random: Random
) -> Iterator[Appointment]:
    member = practice.members[member_index]
    services = [service for service in practice.services if member.id in service.member_ids]
    minute_of_day, end_min = WORK_HOURS[member_index]
    while minute_of_day + (service := random.choice(services)).duration_min <= end_min:
        appointment = Appointment(
            business_id=practice.business.id,
            client_id=next(clients).id,
            member_id=member.id,
            starts_at=resolve_local_time(local_date, minute_of_day, practice.business.zone_info),
            source=random.choice(SOURCES),
            discount_cents=0,
            tax_rate_ppm=0,
            updated_at=practice.current_time,
            **get_service_columns(service),
        )
        assign_end_times(appointment)
        appointment.created_at = min(appointment.starts_at, practice.current_time) - timedelta(days=3)
        appointment.status = choose_status(appointment, practice.current_time, random)
        assign_balance(appointment, succeeded_payments=[])
        yield appointment
        minute_of_day += service.duration_min + service.buffer_min + random.choice(GAPS_MIN)


async def create_appointments(
    db_session: AsyncSession, practice: DemoPractice, clients: list[Client]
) -> list[Appointment]:
    random = Random(7)
    client_cycle = cycle(random.sample(clients, len(clients)))
    today = get_local_date(practice.current_time, practice.business.zone_info)
    appointments = [
        appointment
        for local_date in list_dates(today - timedelta(weeks=5), today + timedelta(weeks=2))
        if local_date.isoweekday() in WORK_WEEKDAYS
        for member_index in range(len(practice.members))
        for appointment in build_day_appointments(practice, member_index, local_date, client_cycle, random)
    ]
    db_session.add_all(appointments)
    await db_session.flush()
    return appointments
