from dataclasses import replace

import pytest

from app.messaging.smtp_sender import SmtpMailSender
from dev.processes import find_free_port
from tests.support.messages import book_client


@pytest.fixture
async def appointment(owner, service):
    """On MONDAY at 10:00, booked by owner for a client who has opted in to both kinds of reminder."""
    return await book_client(owner, service)


@pytest.fixture
def sent_sms(context):
    return context.adapters.sms_sender.sent_messages


@pytest.fixture
def replace_adapters(context):
    return lambda **adapters: replace(context, adapters=replace(context.adapters, **adapters))


@pytest.fixture
def context_without_smtp(replace_adapters):
    return replace_adapters(mail_sender=SmtpMailSender(f"smtp://127.0.0.1:{find_free_port()}"))
