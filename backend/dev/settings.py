from datetime import datetime
from typing import Self

from pydantic import model_validator

from app.settings import Settings


class DevSettings(Settings):
    """Settings with defaults for a developer's machine."""

    host: str = "127.0.0.1"
    port: int = 8000
    log_level: str = "info"
    database_url: str = "postgresql://localhost/effleur_dev"
    public_url: str = ""
    smtp_url: str = "smtp://127.0.0.1:1025"
    mail_from_address: str = "bookings@example.com"
    support_email: str = "support@example.com"
    # Starts the server's clock at this instant, so that tests and screenshots do not depend on today's date.
    initial_time: datetime | None = None

    @model_validator(mode="after")
    def set_default_public_url(self) -> Self:
        self.public_url = self.public_url or f"http://localhost:{self.port}"
        return self
