"""Emails a receipt. Only the attachment names the treatment."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.businesses.models import Business
from app.core.errors import ValidationFailedError
from app.core.formatting import format_amount
from app.messaging.email_content import EmailAttachment, EmailContent
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from app.payments.receipt_content import load_receipt_content, sum_lines
from app.payments.receipt_pdf import render_receipt


async def queue_receipt_email(
    db_session: AsyncSession, business: Business, appointment: Appointment, email: str | None, current_time: datetime
) -> str:
    """Queue the receipt for email, or for the client when it is None. Return the recipient."""
    receipt = await load_receipt_content(db_session, business, appointment)
    recipient = email or receipt.client.email
    if recipient is None:
        raise ValidationFailedError({"email": "Enter the address to send the receipt to."})
    attachment = EmailAttachment(
        file_name=f"receipt-{receipt.number}.pdf",
        mime_type="application/pdf",
        data=await render_receipt(business, receipt),
    )
    content = EmailContent(
        subject=f"Your receipt from {business.name}",
        heading=f"Thank you, {receipt.client.first_name}",
        paragraphs=["Your receipt is attached."],
        details=[
            ("Receipt", receipt.number),
            ("Total paid", format_amount(sum_lines(receipt.payment_lines), business.currency)),
        ],
        sender_name=business.name,
        attachments=[attachment],
    )
    queue_email(
        db_session,
        MessageKind.RECEIPT,
        recipient,
        content,
        current_time,
        business_id=business.id,
        appointment_id=appointment.id,
    )
    return recipient
