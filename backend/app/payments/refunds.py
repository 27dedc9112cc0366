"""Creates refunds. A card refund is committed as pending, and sent to the gateway afterwards.

The caller holds the business lock.
"""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.core.context import ServerContext
from app.core.errors import ValidationFailedError, VersionConflictError
from app.core.formatting import format_amount
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.payments.gateway_calls import get_gateway_account
from app.payments.ledger import add_payment
from app.payments.models import Payment, PaymentKind, PaymentStatus
from app.payments.schemas import RefundCreate
from app.payments.visibility import select_visible_payments

PREPAYMENT_REFUND_REASON = "Prepayment returned"


async def sum_charge_refunds(db_session: AsyncSession, charge: Payment, amount: SQLColumnExpression[int]) -> int:
    """Return the sum of amount over the succeeded and pending refunds of charge."""
    query = select(func.sum(amount)).where(
        Payment.original_payment_id == charge.id, Payment.status != PaymentStatus.FAILED
    )
    return await db_session.scalar(query) or 0


async def calculate_refundable_cents(db_session: AsyncSession, payment: Payment) -> int:
    if payment.kind == PaymentKind.REFUND or payment.status != PaymentStatus.SUCCEEDED:
        return 0
    return payment.amount_cents - await sum_charge_refunds(db_session, payment, Payment.amount_cents)


async def calculate_refunded_tip(db_session: AsyncSession, charge: Payment, amount_cents: int) -> int:
    """Return the part of a new refund of amount_cents that returns the tip. The tip is returned last."""
    refunded_without_tips = await sum_charge_refunds(db_session, charge, Payment.amount_cents - Payment.tip_cents)
    remaining_without_tip = charge.amount_cents - charge.tip_cents - refunded_without_tips
    return max(amount_cents - remaining_without_tip, 0)


async def add_refund(
    db_session: AsyncSession, charge: Payment, amount_cents: int, refund_create: RefundCreate, current_time: datetime
) -> Payment:
    refund = Payment(
        id=refund_create.id,
        business_id=charge.business_id,
        appointment_id=charge.appointment_id,
        client_id=charge.client_id,
        original_payment_id=charge.id,
        amount_cents=amount_cents,
        tip_cents=await calculate_refunded_tip(db_session, charge, amount_cents),
        kind=PaymentKind.REFUND,
        method=charge.method,
        card_last_digits=charge.card_last_digits,
        refund_reason=refund_create.reason,
        created_at=current_time,
    )
    return await add_payment(db_session, refund)


async def refund_remainder(
    db_session: AsyncSession, payment: Payment, reason: str, current_time: datetime
) -> Payment | None:
    refundable_cents = await calculate_refundable_cents(db_session, payment)
    if refundable_cents == 0:
        return None
    return await add_refund(
        db_session, payment, refundable_cents, RefundCreate(id=uuid4(), reason=reason), current_time
    )


async def refund_prepayment(
    db_session: AsyncSession, appointment: Appointment, current_time: datetime
) -> list[Payment]:
    """Refund each charge for appointment, a pending one once it succeeds. The worker sends the card refunds."""
    refunds = []
    for payment in await db_session.scalars(select(Payment).where(Payment.appointment_id == appointment.id)):
        if payment.status == PaymentStatus.PENDING and payment.kind != PaymentKind.REFUND:
            payment.is_refunded_on_success = True
        elif refund := await refund_remainder(db_session, payment, PREPAYMENT_REFUND_REASON, current_time):
            refunds.append(refund)
    return refunds


async def save_refund(
    context: ServerContext,
    db_session: AsyncSession,
    current_member: Member,
    charge: Payment,
    refund_create: RefundCreate,
    current_time: datetime,
) -> Payment:
    """Store a member's refund of charge. A repeated refund_create.id returns the stored refund."""
    if refund := await find_visible_record(db_session, select_visible_payments, current_member, refund_create.id):
        if refund.original_payment_id != charge.id or refund_create.amount_cents not in (None, refund.amount_cents):
            raise VersionConflictError(f"id={refund.id} already identifies a different payment")
        return refund

    refundable_cents = await calculate_refundable_cents(db_session, charge)
    amount_cents = refund_create.amount_cents or refundable_cents
    if refundable_cents == 0:
        raise ValidationFailedError({"amountCents": "There’s nothing left to refund on this payment."})
    if amount_cents > refundable_cents:
        limit_text = format_amount(refundable_cents, current_member.business.currency)
        raise ValidationFailedError({"amountCents": f"You can refund up to {limit_text}."})
    if charge.method.uses_gateway:
        get_gateway_account(context, current_member.business)
    return await add_refund(db_session, charge, amount_cents, refund_create, current_time)
