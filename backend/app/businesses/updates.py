"""Applies a member's changes to the business's settings."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business, PayAtBooking
from app.businesses.schemas import BusinessUpdate
from app.businesses.slugs import change_slug
from app.core.database import assign_columns
from app.core.errors import ValidationFailedError
from app.core.text import validate_phone
from app.payments.models import Payment, PaymentStatus


async def check_currency_is_editable(db_session: AsyncSession, business: Business) -> None:
    has_payment = exists().where(Payment.business_id == business.id, Payment.status != PaymentStatus.FAILED)
    if await db_session.scalar(select(has_payment)):
        raise ValidationFailedError({"currency": "The currency can’t change after your first payment."})


async def apply_business_update(db_session: AsyncSession, business: Business, business_update: BusinessUpdate) -> None:
    """Validate and assign the fields that business_update sets. The caller holds the business lock."""
    changes = {
        field_name: value
        for field_name, value in business_update.model_dump(exclude_unset=True).items()
        if value != getattr(business, field_name)
    }
    if "currency" in changes:
        await check_currency_is_editable(db_session, business)
    if "slug" in changes:
        await change_slug(db_session, business, changes.pop("slug"))
    if "phone" in changes:
        changes["phone"] = validate_phone(changes["phone"], changes.get("country_code", business.country_code))
    if changes.get("pay_at_booking", PayAtBooking.NONE) != PayAtBooking.NONE and not business.payment_account_id:
        raise ValidationFailedError({"payAtBooking": "Connect a payment account first."})
    assign_columns(business, changes)
