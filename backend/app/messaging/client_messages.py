"""The text of the emails and SMS that a client gets about an appointment."""

from datetime import datetime

from app.core.formatting import format_amount, format_short_date_time
from app.intake_forms.emails import build_form_link
from app.messaging.calendar_attachments import build_calendar_attachment
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.message_templates import PlaceholderValues, build_placeholder_values, fill_template
from app.messaging.models import MessageKind
from app.messaging.notice_details import NoticeDetails
from app.settings import Settings

SUBJECT_AND_HEADING_TEMPLATES = {
    MessageKind.CONFIRMED: ("You’re booked at {practice}", "You’re booked, {first_name}"),
    MessageKind.RESCHEDULED: ("Appointment rescheduled at {practice}", "Your appointment has changed"),
    MessageKind.CANCELLED: ("Appointment cancelled at {practice}", "Your appointment is cancelled"),
    MessageKind.REMINDER: ("Reminder from {practice}", "See you soon, {first_name}"),
}


def get_placeholder_values(details: NoticeDetails, settings: Settings) -> PlaceholderValues:
    return build_placeholder_values(
        details.business,
        details.notice.starts_at,
        first_name=details.client.first_name,
        service=details.service.name,
        therapist=details.member.display_name,
        manage_link=settings.public_url + details.appointment.manage_path,
    )


def get_body_template(details: NoticeDetails) -> str:
    return {
        MessageKind.CONFIRMED: details.templates.confirmation,
        MessageKind.RESCHEDULED: "Hi {first_name}, here are the new details of your appointment.",
        MessageKind.CANCELLED: "Hi {first_name}, this appointment is no longer booked. We hope to see you again soon.",
        MessageKind.REMINDER: details.templates.email_reminder,
    }[details.kind]


def list_links(details: NoticeDetails, current_time: datetime) -> list[EmailLink]:
    if details.kind == MessageKind.CANCELLED:
        rebooking_link = EmailLink(label="Book another time", path=details.business.booking_path)
        return [rebooking_link] if details.business.is_published else []
    label = (
        "Reschedule or cancel"
        if current_time <= details.business.get_cutoff_time(details.notice.starts_at)
        else "View appointment"
    )
    form_links = [] if details.client.intake_submitted_at else [build_form_link(details.appointment.manage_token)]
    return [EmailLink(label=label, path=details.appointment.manage_path), *form_links]


def build_footnote(details: NoticeDetails, practice_phone: str, current_time: datetime) -> str:
    contact_text = f"Questions? Reply to this email{f' or call {practice_phone}' if practice_phone else ''}."
    cutoff_time = details.business.get_cutoff_time(details.notice.starts_at)
    if details.kind == MessageKind.CANCELLED or current_time > cutoff_time:
        return contact_text
    cutoff_text = format_short_date_time(cutoff_time.astimezone(details.business.zone_info))
    return f"You can reschedule or cancel online until {cutoff_text}. {contact_text}"


def list_detail_rows(details: NoticeDetails, values: PlaceholderValues) -> list[tuple[str, str]]:
    rows = [*details.list_time_rows(), ("What", f"{values.service} with {values.therapist}")]
    if details.refunded_cents > 0:
        rows.append(("Refund", format_amount(details.refunded_cents, details.business.currency)))
    if details.kind == MessageKind.CANCELLED:
        return rows
    if values.address:
        rows.append(("Where", values.address))
    if details.appointment.paid_cents > 0:
        rows.append(("Paid", format_amount(details.appointment.paid_cents, details.business.currency)))
    return rows


def compose_client_email(
    details: NoticeDetails, recipient: str, settings: Settings, current_time: datetime
) -> EmailContent:
    values = get_placeholder_values(details, settings)
    subject_template, heading_template = SUBJECT_AND_HEADING_TEMPLATES[details.kind]
    return EmailContent(
        subject=f"{fill_template(subject_template, values)}: {details.format_start()}",
        heading=fill_template(heading_template, values),
        paragraphs=[fill_template(get_body_template(details), values)],
        details=list_detail_rows(details, values),
        links=list_links(details, current_time),
        footnote=build_footnote(details, values.phone, current_time),
        sender_name=values.practice,
        reply_to=details.practice_email,
        attachments=[build_calendar_attachment(details, f"{values.service} at {values.practice}", recipient, settings)],
    )


def compose_sms_reminder(details: NoticeDetails, settings: Settings) -> str:
    return fill_template(details.templates.sms_reminder, get_placeholder_values(details, settings))
