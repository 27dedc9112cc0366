"""Builds the production settings and adapters from the environment."""

import gc
import sys
from typing import TypeVar

from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from app.core.context import Adapters
from app.core.logs import configure_logging
from app.core.memory import limit_retained_memory
from app.main import create_app
from app.messaging.apprise_sender import AppriseSmsSender
from app.messaging.smtp_sender import SmtpMailSender
from app.notifications.push_sender import DatabasePushSender
from app.settings import Settings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line for each missing or invalid environment variable."""
    try:
        return settings_class()
    except ValidationError as validation_error:
        lines = [f"  {str(error['loc'][0]).upper()}: {error['msg']}" for error in validation_error.errors()]
        sys.exit("\n".join(["Missing or invalid environment variables (see docs/deployment.md):", *lines]))


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mail_sender=SmtpMailSender(settings.smtp_url),
        push_sender=DatabasePushSender(settings.database_url),
        sms_sender=AppriseSmsSender(settings.sms_gateway_url) if settings.sms_gateway_url else None,
        payment_gateway=settings.payment_gateway() if settings.payment_gateway else None,
    )


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    configure_logging()
    limit_retained_memory()
    app = create_app(settings, create_production_adapters(settings))
    # A full garbage collection would otherwise stall all requests while it traverses every imported module.
    gc.freeze()
    return app
