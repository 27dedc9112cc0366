"""Tells the owner about a refund that needs their action. No member sees one that a customer or the worker causes."""

from dataclasses import dataclass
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


@dataclass(frozen=True)
class RefundAlert:
    title: str
    instruction: str


FAILED_REFUND_ALERT = RefundAlert(
    "A refund didn’t go through", "Open the original payment to try again, or repay them another way."
)
MANUAL_REFUND_ALERT = RefundAlert(
    "A refund for you to pay",
    "They cancelled online in time. The refund is recorded, but Effleur can only send card refunds.",
)


async def alert_owner(
    db_session: AsyncSession, business: Business, alert: RefundAlert, refund: Payment, current_time: datetime
) -> None:
    owner = (await db_session.scalars(select(Member).filter_by(business_id=business.id, role=MemberRole.OWNER))).one()
    client_name = (await load_payment_response(db_session, owner, refund)).client_name or "an online customer"
    text = f"{format_amount(refund.amount_cents, business.currency)} is still owed to {client_name}."
    db_session.add(
        Notification(
            user_id=owner.user_id,
            business_id=business.id,
            appointment_id=refund.appointment_id,
            title=alert.title,
            body=text,
        )
    )
    content = EmailContent(
        subject=alert.title,
        heading=alert.title,
        paragraphs=[text, alert.instruction],
        links=[EmailLink(label="Open Payments", path="/app/payments")],
    )
    queue_email(db_session, MessageKind.REFUND_ALERT, owner.email, content, current_time, business_id=business.id)
