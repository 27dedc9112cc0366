from datetime import datetime
from uuid import uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from app.members.models import Member
from app.messaging.email_content import EmailContent
from app.messaging.models import MessageKind, MessageLog
from app.messaging.outbox import queue_email
from app.support.schemas import SupportMessageCreate


async def queue_support_email(
    db_session: AsyncSession,
    member: Member,
    message_create: SupportMessageCreate,
    support_email: str,
    current_time: datetime,
) -> None:
    """Queue the member's text for the support mailbox, once for each id and text."""
    message_id = uuid5(message_create.id, f"{member.id}:{message_create.text}")
    if await db_session.get(MessageLog, message_id):
        return
    content = EmailContent(
        subject=f"Support request from {member.display_name} at {member.business.name}",
        heading="Support request",
        paragraphs=[message_create.text],
        details=[
            ("From", f"{member.display_name} ({member.role})"),
            ("Email", member.email),
            ("Practice", member.business.name),
        ],
        footnote=f"Reply to this email to answer {member.display_name}.",
        reply_to=member.email,
    )
    message_log = queue_email(
        db_session, MessageKind.SUPPORT, support_email, content, current_time, business_id=member.business_id
    )
    message_log.id = message_id
