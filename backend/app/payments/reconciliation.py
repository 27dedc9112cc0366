"""The worker job that finishes the payments that a timeout, a crash or a cancellation left pending."""

from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy import or_, select

from app.core.context import ServerContext
from app.payments.gateway_calls import GATEWAY_TIMEOUT
from app.payments.models import Payment, PaymentKind, PaymentStatus
from app.payments.settlement import process_payment

logger = structlog.get_logger()


async def list_due_payment_ids(context: ServerContext) -> list[UUID]:
    # A younger charge still belongs to the request that created it.
    is_due = or_(Payment.kind == PaymentKind.REFUND, Payment.created_at <= datetime.now(UTC) - GATEWAY_TIMEOUT)
    query = select(Payment.id).where(Payment.status == PaymentStatus.PENDING, is_due).order_by(Payment.created_at)
    async with context.session_factory() as db_session:
        return list(await db_session.scalars(query))


async def reconcile_payments(context: ServerContext) -> None:
    """Poll each pending charge and send each pending refund. A failure of one does not block the others."""
    if context.adapters.payment_gateway is None:
        return
    for payment_id in await list_due_payment_ids(context):
        try:
            async with context.session_factory() as db_session:
                payment = await db_session.get_one(Payment, payment_id)
                await process_payment(context, db_session, payment, datetime.now(UTC))
        except Exception:
            logger.exception("payment_reconciliation_failed", payment_id=str(payment_id))
