"""Builds a MIME message, with a text and an HTML body, from EmailContent."""

from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined

from app.messaging.email_content import EmailContent
from app.settings import Settings

# 7-bit transfer encodings pass through servers that lack the 8BITMIME extension.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit")
HTML_TEMPLATE = Environment(
    loader=PackageLoader("app.messaging"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
).get_template("email.html.jinja")


def sanitize_header_text(text: str) -> str:
    """Return text on one line. "=?" is split, because the email package would decode it as an RFC 2047 word."""
    printable_text = "".join(character if character.isprintable() else " " for character in text)
    return " ".join(printable_text.replace("=?", "= ?").split())


def render_text_body(content: EmailContent, public_url: str) -> str:
    blocks = [
        content.heading,
        *content.paragraphs,
        content.code,
        "\n".join(f"{label}: {value}" for label, value in content.details),
        *(f"{link.label}: {public_url}{link.path}" for link in content.links),
        content.footnote,
    ]
    return "\n\n".join(filter(None, blocks))


def build_email_message(
    message_id: UUID, content: EmailContent, recipient: str, settings: Settings, current_time: datetime
) -> EmailMessage:
    """Every attempt passes the same message_id, so that a mail client can drop a duplicate."""
    sender = Address(sanitize_header_text(content.sender_name), addr_spec=settings.mail_from_address)
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = sanitize_header_text(content.subject)
    message["Date"] = current_time
    message["Message-ID"] = f"<{message_id.hex}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if content.reply_to:
        message["Reply-To"] = content.reply_to

    message.set_content(render_text_body(content, settings.public_url))
    message.add_alternative(HTML_TEMPLATE.render(content=content, public_url=settings.public_url), subtype="html")
    for attachment in content.attachments:
        main_type, subtype = attachment.mime_type.split("/")
        message.add_attachment(
            attachment.data, main_type, subtype, filename=attachment.file_name, params=attachment.mime_parameters
        )
    return message
