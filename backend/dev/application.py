"""Builds the application with the fake adapters and the /dev routes."""

import structlog
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.context import Adapters
from app.main import create_app
from app.messaging.smtp_sender import SmtpMailSender
from app.settings import Settings
from dev import fake_gateway
from dev.fake_senders import FakePushSender, FakeSmsSender


def configure_console_logging() -> None:
    structlog.configure(
        [
            structlog.processors.add_log_level,
            structlog.dev.ConsoleRenderer(colors=False, exception_formatter=structlog.dev.plain_traceback),
        ]
    )


def create_dev_adapters(settings: Settings) -> Adapters:
    return Adapters(
        mail_sender=SmtpMailSender(settings.smtp_url),
        push_sender=FakePushSender(settings.database_url),
        sms_sender=FakeSmsSender(),
        payment_gateway=fake_gateway.FakePaymentGateway(settings),
    )


def create_dev_app(settings: Settings) -> FastAPI:
    configure_console_logging()
    app = create_app(settings, create_dev_adapters(settings))
    app.include_router(fake_gateway.router)
    # Vite serves the browser build from another port. In production the server itself serves it, at /app.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
