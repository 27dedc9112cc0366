"""Builds iCalendar (RFC 5545) files for email attachments, downloads and feeds."""

from collections.abc import Iterable
from datetime import UTC, datetime
from typing import Literal, Protocol
from uuid import UUID

from icalendar import Calendar, Event

from app.appointments.models import AppointmentStatus
from app.businesses.models import Business

CalendarMethod = Literal["PUBLISH", "REQUEST", "CANCEL"]


class CalendarEntry(Protocol):
    """The columns of an appointment that its calendar event uses."""

    id: UUID
    starts_at: datetime
    ends_at: datetime
    status: AppointmentStatus
    calendar_sequence: int
    updated_at: datetime


def build_appointment_event(
    appointment: CalendarEntry, business: Business, summary: str, description: str = ""
) -> Event:
    """Return the event for appointment. Its UID never changes, so a calendar replaces its earlier copy."""
    event = Event()
    event.add("uid", f"{appointment.id}@effleur")
    event.add("sequence", appointment.calendar_sequence)
    event.add("dtstamp", appointment.updated_at.astimezone(UTC))
    event.add("dtstart", appointment.starts_at.astimezone(UTC))
    event.add("dtend", appointment.ends_at.astimezone(UTC))
    event.add("status", "CANCELLED" if appointment.status == AppointmentStatus.CANCELLED else "CONFIRMED")
    event.add("summary", " ".join(summary.split()))
    event.add("location", " ".join((business.address or business.name).split()))
    if description:
        event.add("description", "\n".join(description.splitlines()))
    return event


def serialize_calendar(events: Iterable[Event], method: CalendarMethod = "PUBLISH", name: str = "") -> bytes:
    """Return the .ics file that holds events. name is the title of a subscribed feed."""
    calendar = Calendar()
    calendar.add("prodid", "-//Effleur//Appointments//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    if name:
        calendar.add("x-wr-calname", " ".join(name.split()))
    for event in events:
        calendar.add_component(event)
    return bytes(calendar.to_ical())
