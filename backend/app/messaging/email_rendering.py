"""Builds a MIME message from EmailContent."""

from email.message import EmailMessage
from email.utils import formataddr

from app.messaging.email_content import EmailContent
from app.settings import Settings


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def build_email_message(content: EmailContent, recipient: str, settings: Settings) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr((collapse_whitespace(content.sender_name), settings.mail_from_address))
    message["To"] = recipient
    message["Subject"] = collapse_whitespace(content.subject)
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    blocks = [
        content.heading,
        *content.paragraphs,
        content.code,
        *(f"{label}: {value}" for label, value in content.details),
        *(f"{link.label}: {settings.public_url}{link.path}" for link in content.links),
        content.footnote,
    ]
    message.set_content("\n\n".join(filter(None, blocks)))
    return message
