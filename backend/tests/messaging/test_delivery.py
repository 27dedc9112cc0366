import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from app.messaging.delivery import calculate_channel_concurrency, deliver_due_messages
from app.messaging.email_content import EmailAttachment, EmailContent
from app.messaging.models import MessageChannel, MessageKind, MessageLog
from app.messaging.outbox import queue_email
from app.worker import run_worker
from dev.processes import run_python_process
from tests.support.factories import create_booking, send_appointment_edit, update_status
from tests.support.messages import (
    CLIENT_EMAIL,
    deliver_all_attempts,
    list_message_logs,
    list_subjects,
)
from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.smtp_catcher import SmtpCatcher
from tests.support.times import build_instant

CONTENT = EmailContent(subject="Your code", heading="Your code", code="123456")
WORKER_POOL_SIZE = 10


class StallingSmtpCatcher(SmtpCatcher):
    """Accepts accepted_count messages, and never answers a later one."""

    def __init__(self, accepted_count):
        super().__init__()
        self.accepted_count = accepted_count
        self.stalled_count = 0

    async def handle_DATA(self, *arguments):  # noqa: N802 (aiosmtpd defines this name)
        if len(self.messages) >= self.accepted_count:
            self.stalled_count += 1
            await asyncio.Event().wait()
        return await super().handle_DATA(*arguments)


async def queue_emails(db_session, count=1, kind=MessageKind.ACCOUNT, content=CONTENT):
    for index in range(count):
        queue_email(db_session, kind, f"person{index}@example.com", content, datetime.now(UTC))
    await db_session.commit()


@pytest.fixture
async def worker_with_hung_smtp(context, clock, replace_adapters, appointment):
    """A running worker that is stuck in sending appointment's email reminder."""
    await deliver_due_messages(context)
    clock.move_to(datetime.fromisoformat(build_instant("06:00")))
    stop_event = asyncio.Event()

    async def wait_for_stop(_message):
        await stop_event.wait()

    mail_sender = AsyncMock(**{"send.side_effect": wait_for_stop})
    worker_task = asyncio.create_task(run_worker(replace_adapters(mail_sender=mail_sender), stop_event))
    await wait_until(lambda: mail_sender.send.called)
    yield
    stop_event.set()
    await worker_task


@pytest.fixture
def stalling_smtp_server():
    smtp_catcher = StallingSmtpCatcher(accepted_count=11)
    smtp_catcher.start()
    yield smtp_catcher
    smtp_catcher.stop()


def run_worker_process(settings, smtp_url):
    setting_names = {"database_url", "public_url", "mail_from_address", "support_email"}
    environment = {name.upper(): value for name, value in settings.model_dump(include=setting_names).items()}
    environment |= {"DATABASE_POOL_SIZE": str(WORKER_POOL_SIZE), "SMTP_URL": smtp_url}
    return run_python_process(["-m", "app", "worker"], environment)


async def test_email_goes_when_smtp_returns(context, context_without_smtp, clock, smtp_server, owner, service):
    await create_booking(owner, service, email=CLIENT_EMAIL)
    await deliver_due_messages(context_without_smtp)

    clock.shift(timedelta(minutes=1))
    await deliver_due_messages(context)

    assert len(smtp_server.list_messages(CLIENT_EMAIL)) == 1


async def test_cancellation_does_not_overtake_the_retry_of_its_confirmation(
    context, context_without_smtp, clock, smtp_server, owner, appointment
):
    await deliver_due_messages(context_without_smtp)
    await update_status(owner, appointment, "cancelled")

    await deliver_all_attempts(context, clock)

    assert list_subjects(smtp_server, owner.member["email"]) == ["New booking", "Appointment cancelled"]


async def test_retry_waits_for_its_delay(context, context_without_smtp, smtp_server, appointment):
    await deliver_due_messages(context_without_smtp)

    await deliver_due_messages(context)

    assert smtp_server.messages == []


async def test_message_fails_after_one_attempt_and_three_retries(context_without_smtp, clock, owner, appointment):
    await deliver_all_attempts(context_without_smtp, clock)

    [message_log] = await list_message_logs(owner, appointment, kind="confirmed", recipient=CLIENT_EMAIL)
    assert (message_log["status"], message_log["attemptCount"]) == ("failed", 4)


async def test_every_attempt_has_the_same_message_id(replace_adapters, clock, db_session):
    mail_sender = AsyncMock(**{"send.side_effect": TimeoutError})
    await queue_emails(db_session)

    await deliver_all_attempts(replace_adapters(mail_sender=mail_sender), clock)

    assert len({call.args[0]["Message-ID"] for call in mail_sender.send.call_args_list}) == 1


async def test_failure_log_does_not_quote_the_gateway(replace_adapters, db_session):
    mail_sender = AsyncMock(**{"send.side_effect": OSError("refused 123456")})
    await queue_emails(db_session)

    with capture_logs() as log_entries:
        await deliver_due_messages(replace_adapters(mail_sender=mail_sender))

    assert [entry["error_type"] for entry in log_entries] == ["OSError"]
    assert "refused" not in str(log_entries)


@pytest.mark.parametrize(("send_error", "expected_status"), [(None, "sent"), (OSError, "failed")])
async def test_account_email_loses_its_body(replace_adapters, clock, db_session, send_error, expected_status):
    await queue_emails(db_session)

    await deliver_all_attempts(replace_adapters(mail_sender=AsyncMock(**{"send.side_effect": send_error})), clock)

    assert (await db_session.execute(select(MessageLog.status, MessageLog.content))).one() == (expected_status, {})


async def test_attachment_arrives_unchanged(context, smtp_server, db_session):
    attachment = EmailAttachment(file_name="receipt.pdf", mime_type="application/pdf", data=bytes(range(256)))
    await queue_emails(db_session, content=CONTENT.model_copy(update={"attachments": [attachment]}))

    await deliver_due_messages(context)

    [part] = smtp_server.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("receipt.pdf", attachment.data)


async def test_message_that_cannot_be_rendered_does_not_block_the_queue(context, smtp_server, db_session):
    queue_email(db_session, MessageKind.RECEIPT, CLIENT_EMAIL, CONTENT, datetime.now(UTC)).content = {}
    await queue_emails(db_session)

    await deliver_due_messages(context)

    assert len(smtp_server.messages) == 1


async def test_push_failure_does_not_stop_the_emails(replace_adapters, smtp_server, owner, service):
    await create_booking(owner, service)

    await deliver_due_messages(replace_adapters(push_sender=AsyncMock(**{"send.side_effect": OSError})))

    assert list_subjects(smtp_server, owner.member["email"]) == ["New booking"]


async def test_two_workers_send_a_due_reminder_once(context, clock, smtp_server, appointment):
    await deliver_due_messages(context)
    clock.move_to(datetime.fromisoformat(build_instant("06:00")))

    await asyncio.gather(deliver_due_messages(context), deliver_due_messages(context))

    assert list_subjects(smtp_server).count("Reminder from Alder Street Bodywork") == 1


async def test_two_workers_send_each_message_of_a_backlog_once(context, smtp_server, db_session):
    await queue_emails(db_session, 200)

    await asyncio.gather(deliver_due_messages(context), deliver_due_messages(context))

    assert len(smtp_server.messages) == len({message["To"] for message in smtp_server.messages}) == 200


async def test_hung_smtp_server_does_not_delay_sms(worker_with_hung_smtp, clock, sent_sms):
    clock.move_to(datetime.fromisoformat(build_instant("08:00")))

    assert len(await wait_until(lambda: sent_sms)) == 1


async def test_reschedule_does_not_wait_for_a_reminder_that_is_being_sent(worker_with_hung_smtp, owner, appointment):
    request = send_appointment_edit(owner, appointment, startsAt=build_instant("15:00"))

    assert (await asyncio.wait_for(request, TIMEOUT_SECONDS)).is_success


async def test_killed_worker_loses_and_repeats_no_message(
    context, clock, smtp_server, stalling_smtp_server, db_session
):
    # The child process has the system's clock, on which this instant has passed.
    clock.move_to(datetime(2020, 1, 1, tzinfo=UTC))
    await queue_emails(db_session, 24)
    concurrency = calculate_channel_concurrency(WORKER_POOL_SIZE, MessageChannel.EMAIL)
    with run_worker_process(context.settings, stalling_smtp_server.url) as process:
        await wait_until(lambda: stalling_smtp_server.stalled_count >= concurrency)
        process.kill()
    # This returns once PostgreSQL has released the locks of the killed process.
    await db_session.execute(select(MessageLog.id).with_for_update())
    await db_session.rollback()

    await deliver_due_messages(context)

    messages = stalling_smtp_server.messages + smtp_server.messages
    assert len(messages) == len({message["To"] for message in messages}) == 24
