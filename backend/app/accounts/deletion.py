"""Deletes accounts and businesses."""

from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import AuthSession, User
from app.auth.sessions import revoke_sessions
from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.errors import InvalidTransitionError, ValidationFailedError
from app.core.text import fold_text
from app.members.deactivation import deactivate_member
from app.members.models import Member, MemberRole
from app.payments.models import Payment, PaymentStatus

# A payment that the gateway never settles must not block deletion forever.
SETTLEMENT_TIMEOUT = timedelta(days=1)


async def erase_account(db_session: AsyncSession, user: User, current_time: datetime) -> None:
    """Delete user. Each business keeps a deactivated member, who remains the author of their notes."""
    members = await db_session.scalars(select(Member).where(Member.user_id == user.id).order_by(Member.business_id))
    for member in members.all():
        if member.role == MemberRole.OWNER:
            raise InvalidTransitionError(f"account owns business id={member.business_id}")
        await lock_business(db_session, member.business_id)
        await deactivate_member(db_session, member, current_time)
        member.biography = ""
    await db_session.delete(user)


async def check_payments_are_settled(db_session: AsyncSession, business: Business, current_time: datetime) -> None:
    has_pending_payment = exists().where(
        Payment.business_id == business.id,
        Payment.created_at > current_time - SETTLEMENT_TIMEOUT,
        Payment.status == PaymentStatus.PENDING,
    )
    if await db_session.scalar(select(has_pending_payment)):
        raise InvalidTransitionError(f"business id={business.id} has a payment with status=pending")


async def erase_business(db_session: AsyncSession, business: Business, typed_name: str, current_time: datetime) -> None:
    """Delete the locked business, its records, and the accounts that belong to no other business."""
    if fold_text(typed_name).split() != fold_text(business.name).split():
        raise ValidationFailedError({"name": "This doesn’t match the practice’s name."})
    await check_payments_are_settled(db_session, business, current_time)

    members = (await db_session.scalars(select(Member).where(Member.business_id == business.id))).all()
    await revoke_sessions(db_session, AuthSession.member_id.in_([member.id for member in members]), current_time)
    await db_session.execute(delete(Business).where(Business.id == business.id))
    has_membership = exists().where(Member.user_id == User.id)
    await db_session.execute(delete(User).where(User.id.in_([member.user_id for member in members]), ~has_membership))
