"""What an entry point hands to the API and the worker."""

import asyncio
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from app.core.database import create_database_engine
from app.messaging.senders import MailSender, PushSender, SmsSender
from app.payments.gateway import PaymentGateway
from app.settings import Settings


@dataclass(frozen=True)
class Adapters:
    """SMS is off when sms_sender is None, and cards are off when payment_gateway is None."""

    mail_sender: MailSender
    push_sender: PushSender
    sms_sender: SmsSender | None
    payment_gateway: PaymentGateway | None


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    # The pool does not serve waiters in order, so under load a request could starve. This semaphore is FIFO.
    checkout_semaphore: asyncio.Semaphore


def create_server_context(settings: Settings, adapters: Adapters) -> ServerContext:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    return ServerContext(settings, adapters, engine, session_factory, asyncio.Semaphore(settings.database_pool_size))
