from sqlalchemy import Select, select

from app.appointments.models import Appointment
from app.appointments.visibility import select_visible_appointments
from app.members.models import Member
from app.series.models import AppointmentSeries


def select_visible_series(current_member: Member) -> Select[AppointmentSeries]:
    """A member sees each series of which they see a visit."""
    visits = select_visible_appointments(current_member).where(Appointment.series_id == AppointmentSeries.id)
    return select(AppointmentSeries).where(visits.exists())
