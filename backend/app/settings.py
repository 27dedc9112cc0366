"""Server settings, read from environment variables of the same names in upper case."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated, Any

import limits
from pydantic import AfterValidator, Field, ImportString
from pydantic_settings import BaseSettings

BACKEND_DIRECTORY = Path(__file__).parents[1]


def validate_rate_limit(rate_limit: str) -> str:
    limits.parse(rate_limit)
    return rate_limit


class DatabaseSettings(BaseSettings, env_ignore_empty=True, hide_input_in_errors=True):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    smtp_url: str = Field(pattern=r"^smtps?://")
    mail_from_address: str
    support_email: str
    public_rate_limit: Annotated[str, AfterValidator(validate_rate_limit)] = "30/minute"
    sms_gateway_url: str | None = None
    payment_gateway: ImportString[Callable[[], Any]] | None = None
    desktop_directory: Path = BACKEND_DIRECTORY.parent / "build" / "desktop"
