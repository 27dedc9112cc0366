"""Sends a committed, pending payment to the gateway and stores the result."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.holds import HOLD_DURATION, confirm_held_booking, release_held_booking
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.context import ServerContext
from app.payments.errors import GatewayUnavailableError
from app.payments.gateway import ChargeRequest, GatewayResult, RefundRequest
from app.payments.gateway_calls import await_gateway_call, get_gateway_account
from app.payments.ledger import record_success
from app.payments.models import Payment, PaymentKind, PaymentStatus
from app.payments.refund_alerts import FAILED_REFUND_ALERT, alert_owner
from app.payments.refunds import PREPAYMENT_REFUND_REASON, refund_remainder

# A charge that the gateway has not received after this long is failed, at the time when its slot hold expires.
CHARGE_EXPIRY = HOLD_DURATION
# Ends well before CHARGE_EXPIRY, so that no resent charge can arrive after its payment was failed.
CHARGE_RESEND_WINDOW = timedelta(minutes=5)


async def request_result(
    context: ServerContext, business: Business, payment: Payment, card_token: str | None, current_time: datetime
) -> GatewayResult:
    """Send payment, with its id as the idempotency key. Tokens are not stored, so without one a charge is polled."""
    gateway, account_id = get_gateway_account(context, business)
    if payment.original_payment_id:
        return await gateway.refund(
            RefundRequest(account_id, payment.id, payment.original_payment_id, payment.amount_cents, business.currency)
        )
    payment_age = current_time - payment.created_at
    if card_token and payment_age < CHARGE_RESEND_WINDOW:
        return await gateway.charge(
            ChargeRequest(account_id, payment.id, payment.amount_cents, business.currency, card_token)
        )
    result = await gateway.get_charge(account_id, payment.id)
    return result or GatewayResult(PaymentStatus.PENDING if payment_age < CHARGE_EXPIRY else PaymentStatus.FAILED)


async def settle_payment(
    db_session: AsyncSession, pending_payment: Payment, result: GatewayResult, current_time: datetime
) -> None:
    """Store a final result. Requests and workers can race here, so only a payment that is still pending changes."""
    business = await lock_business(db_session, pending_payment.business_id)
    payment = await db_session.get_one(Payment, pending_payment.id)
    if payment.status != PaymentStatus.PENDING:
        return
    payment.provider_ref = result.provider_ref
    payment.card_last_digits = result.card_last_digits or payment.card_last_digits
    held_booking = await release_held_booking(db_session, payment)
    if result.status == PaymentStatus.FAILED:
        payment.status = PaymentStatus.FAILED
        if payment.kind == PaymentKind.REFUND:
            await alert_owner(db_session, business, FAILED_REFUND_ALERT, payment, current_time)
        return

    if held_booking and (appointment := await confirm_held_booking(db_session, business, held_booking, current_time)):
        payment.appointment_id = appointment.id
        payment.client_id = appointment.client_id
    await record_success(db_session, payment)
    if held_booking and payment.appointment_id is None:
        await refund_remainder(db_session, payment, "Time no longer available", current_time)
    elif payment.is_refunded_on_success:
        await refund_remainder(db_session, payment, PREPAYMENT_REFUND_REASON, current_time)


async def process_payment(
    context: ServerContext,
    db_session: AsyncSession,
    payment: Payment,
    current_time: datetime,
    card_token: str | None = None,
) -> None:
    """Commit db_session, then try to settle payment and reload it. It stays pending when the gateway does not answer.

    The commit makes the payment survive a crash, and leaves no lock or transaction open during the gateway call.
    """
    business = await db_session.get_one(Business, payment.business_id)
    await db_session.commit()
    if payment.status != PaymentStatus.PENDING:
        return
    try:
        result = await await_gateway_call(request_result(context, business, payment, card_token, current_time))
    except GatewayUnavailableError:
        return
    if result.status != PaymentStatus.PENDING:
        # A new session holds no rows that were read before the lock was released.
        async with context.session_factory.begin() as settlement_session:
            await settle_payment(settlement_session, payment, result, current_time)
    await db_session.refresh(payment)
