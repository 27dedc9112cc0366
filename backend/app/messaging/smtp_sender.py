from email.message import EmailMessage
from email.policy import SMTP
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 20
# When Python 3.11 folds a long display name it drops the quotes, which turns a comma into an address separator.
UNFOLDED_POLICY = SMTP.clone(max_line_length=998)


class SmtpMailSender:
    """Sends through smtp_url: `smtps://` uses TLS, and `smtp://` uses STARTTLS when the server offers it."""

    def __init__(self, smtp_url: str) -> None:
        self.url_parts = urlsplit(smtp_url)

    async def send(self, message: EmailMessage) -> None:
        await aiosmtplib.send(
            message.as_bytes(policy=UNFOLDED_POLICY),
            sender=message["From"].addresses[0].addr_spec,
            recipients=[address.addr_spec for address in message["To"].addresses],
            hostname=self.url_parts.hostname,
            port=self.url_parts.port,
            username=unquote(self.url_parts.username or "") or None,
            password=unquote(self.url_parts.password or "") or None,
            use_tls=self.url_parts.scheme == "smtps",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
