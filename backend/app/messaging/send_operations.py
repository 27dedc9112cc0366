"""Turns a queued MessageLog into the call that sends it, with the recipient and text read at send time."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.businesses.models import Business
from app.clients.models import Client
from app.core.context import ServerContext
from app.members.models import MemberStatus
from app.messaging.appointment_content import AppointmentNotice
from app.messaging.client_messages import compose_client_email, compose_sms_reminder
from app.messaging.email_content import EmailContent
from app.messaging.email_rendering import build_email_message
from app.messaging.member_messages import compose_member_email, compose_push_body, get_member_title
from app.messaging.models import ContentFormat, MessageChannel, MessageKind, MessageLog
from app.messaging.notice_details import PRACTICE_EMAIL, NoticeDetails, load_notice_details
from app.messaging.reminder_recipients import REMINDER_RECIPIENT
from app.messaging.senders import PushPayload

# It does not use the database session, so several can run concurrently.
SendOperation = Callable[[], Awaitable[None]]


@dataclass(frozen=True)
class SendOperationBuilder:
    """Each method returns None when the message must no longer be sent, and otherwise records its recipient."""

    context: ServerContext
    db_session: AsyncSession
    message_log: MessageLog
    current_time: datetime

    async def build_operation(self) -> SendOperation | None:
        match self.message_log.content_format:
            case ContentFormat.EMAIL:
                return self.build_email(await self.load_stored_content(), self.message_log.recipient)
            case ContentFormat.CLIENT_NOTICE:
                return self.build_client_notice(await self.load_details(self.message_log.content))
            case ContentFormat.MEMBER_NOTICE:
                return self.build_member_notice(await self.load_details(self.message_log.content))
            case ContentFormat.REMINDER:
                return await self.build_reminder()

    async def load_stored_content(self) -> EmailContent:
        """Replies go to the message's business, unless the content has reply_to."""
        content = EmailContent.model_validate(self.message_log.content)
        practice_email_query = select(PRACTICE_EMAIL).where(Business.id == self.message_log.business_id)
        content.reply_to = content.reply_to or await self.db_session.scalar(practice_email_query)
        return content

    async def load_details(self, notice_source: object) -> NoticeDetails:
        notice = AppointmentNotice.model_validate(notice_source)
        return await load_notice_details(self.db_session, self.message_log.kind, notice)

    def build_email(self, content: EmailContent, recipient: str) -> SendOperation:
        message = build_email_message(self.message_log.id, content, recipient, self.context.settings, self.current_time)
        self.message_log.recipient = recipient
        self.message_log.provider_ref = str(message["Message-ID"])
        return partial(self.context.adapters.mail_sender.send, message)

    def build_client_email(self, details: NoticeDetails, recipient: str) -> SendOperation:
        content = compose_client_email(details, recipient, self.context.settings, self.current_time)
        return self.build_email(content, recipient)

    def build_client_notice(self, details: NoticeDetails) -> SendOperation | None:
        # Only a cancellation has no manage link, which belongs to the appointment's current client.
        is_replaced_client = details.client.id != details.appointment.client_id
        if details.client.email is None or (is_replaced_client and details.kind != MessageKind.CANCELLED):
            return None
        return self.build_client_email(details, details.client.email)

    def build_member_notice(self, details: NoticeDetails) -> SendOperation | None:
        member = details.member
        if member.status != MemberStatus.ACTIVE or member.user_id is None:
            return None
        if self.message_log.channel == MessageChannel.EMAIL:
            return self.build_email(compose_member_email(details, member.email, self.context.settings), member.email)
        title, body = get_member_title(details), compose_push_body(details)
        payload = PushPayload(self.message_log.id, details.kind, member.business_id, details.notice.id)
        return partial(self.context.adapters.push_sender.send, member.user_id, title, body, payload)

    async def build_reminder(self) -> SendOperation | None:
        sms_sender = self.context.adapters.sms_sender
        result = await self.db_session.execute(
            select(Appointment, REMINDER_RECIPIENT)
            .join_from(MessageLog, Appointment)
            .join(Client, Client.id == Appointment.client_id)
            .where(MessageLog.id == self.message_log.id)
            .params(current_time=self.current_time, is_sms_available=sms_sender is not None)
        )
        appointment, recipient = result.one()
        if recipient is None:
            return None
        details = await self.load_details(appointment)
        if self.message_log.channel == MessageChannel.SMS and sms_sender:
            self.message_log.recipient = recipient
            return partial(sms_sender.send, recipient, compose_sms_reminder(details, self.context.settings))
        return self.build_client_email(details, recipient)
