"""Tells the owner about a failed refund. The worker sends most refunds, so no screen shows their result."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business
from app.core.formatting import format_amount
from app.members.models import Member, MemberRole
from app.messaging.email_content import EmailContent, EmailLink
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from app.notifications.models import Notification
from app.payments.models import Payment
from app.payments.responses import load_payment_response

ALERT_TITLE = "A refund didn’t go through"


async def report_failed_refund(
    db_session: AsyncSession, business: Business, refund: Payment, current_time: datetime
) -> None:
    owner = (await db_session.scalars(select(Member).filter_by(business_id=business.id, role=MemberRole.OWNER))).one()
    client_name = (await load_payment_response(db_session, owner, refund)).client_name or "an online customer"
    text = f"{format_amount(refund.amount_cents, business.currency)} wasn’t returned to {client_name}."
    db_session.add(
        Notification(
            user_id=owner.user_id,
            business_id=business.id,
            appointment_id=refund.appointment_id,
            title=ALERT_TITLE,
            body=text,
        )
    )
    content = EmailContent(
        subject=ALERT_TITLE,
        heading=ALERT_TITLE,
        paragraphs=[text, "Open the original payment to try again, or repay them another way."],
        links=[EmailLink(label="Open Payments", path="/app/payments")],
    )
    queue_email(db_session, MessageKind.REFUND_ALERT, owner.email, content, current_time, business_id=business.id)
