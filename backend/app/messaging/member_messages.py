"""The text of the emails and push notifications that a member gets about an appointment."""

from app.messaging.calendar_attachments import build_calendar_attachment
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.notice_details import NoticeDetails
from app.settings import Settings

TITLES = {
    MessageKind.CONFIRMED: "New booking",
    MessageKind.RESCHEDULED: "Appointment rescheduled",
    MessageKind.CANCELLED: "Appointment cancelled",
}
REASSIGNMENT_TITLES = {
    MessageKind.CONFIRMED: "Moved to your calendar",
    MessageKind.CANCELLED: "Moved to a colleague",
}


def get_member_title(details: NoticeDetails) -> str:
    return (REASSIGNMENT_TITLES if details.notice.is_reassignment else TITLES)[details.kind]


def compose_push_body(details: NoticeDetails) -> str:
    """The service is left out, because a lock screen shows this text."""
    return f"{details.client.full_name} · {details.format_start()}"


def compose_member_email(details: NoticeDetails, recipient: str, settings: Settings) -> EmailContent:
    title, client_name = get_member_title(details), details.client.full_name
    link = EmailLink(label="Open in Effleur", path=f"/app/calendar/appointments/{details.notice.id}")
    return EmailContent(
        subject=f"{title}: {client_name}, {details.format_start()}",
        heading=title,
        details=[("Client", client_name), *details.list_time_rows(), ("Service", details.service.name)],
        links=[link] if details.appointment.member_id == details.member.id else [],
        footnote=f"Sent to you about your calendar at {details.business.name}.",
        sender_name=details.business.name,
        reply_to=details.practice_email,
        attachments=[build_calendar_attachment(details, f"{client_name}: {details.service.name}", recipient, settings)],
    )
