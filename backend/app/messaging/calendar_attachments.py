"""The iTIP (RFC 5546) attachment that adds, updates or removes an appointment in the recipient's calendar."""

from app.messaging.calendar_files import CalendarMethod, build_appointment_event, serialize_calendar
from app.messaging.email_content import EmailAttachment
from app.messaging.email_rendering import sanitize_header_text
from app.messaging.models import MessageKind
from app.messaging.notice_details import NoticeDetails
from app.settings import Settings


def build_calendar_attachment(
    details: NoticeDetails, summary: str, recipient: str, settings: Settings
) -> EmailAttachment:
    method: CalendarMethod = "CANCEL" if details.kind == MessageKind.CANCELLED else "REQUEST"
    event = build_appointment_event(details.notice, details.business, summary)
    # Calendars apply an update only when its organizer is the email's sender.
    event.add("organizer", f"mailto:{settings.mail_from_address}", {"CN": sanitize_header_text(details.business.name)})
    event.add("attendee", f"mailto:{recipient}", {"PARTSTAT": "ACCEPTED", "RSVP": "FALSE"})
    return EmailAttachment(
        file_name="appointment.ics",
        mime_type="text/calendar",
        data=serialize_calendar([event], method),
        mime_parameters={"method": method, "charset": "utf-8"},
    )
