"""A business's account at the payment gateway."""

from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.locking import lock_business
from app.businesses.models import Business
from app.core.context import ServerContext
from app.core.errors import ValidationFailedError
from app.members.models import Member
from app.payments.gateway import AccountRequest, Reader
from app.payments.gateway_calls import await_gateway_call
from app.payments.schemas import PaymentAccountResponse


def build_account_response(
    context: ServerContext, business: Business, onboarding_url: str | None = None
) -> PaymentAccountResponse:
    gateway = context.adapters.payment_gateway
    return PaymentAccountResponse(
        has_gateway=gateway is not None,
        payment_account_id=business.payment_account_id,
        tokenization_url=gateway.get_tokenization_url() if gateway and business.payment_account_id else None,
        onboarding_url=onboarding_url,
    )


async def connect_account(context: ServerContext, db_session: AsyncSession, owner: Member) -> PaymentAccountResponse:
    """Store the account's id once the gateway has one. It is never replaced, because refunds depend on it."""
    gateway, business = context.adapters.payment_gateway, owner.business
    if gateway is None:
        raise ValidationFailedError({"paymentAccountId": "Card payments aren’t set up on this server."})
    request = AccountRequest(business.id, business.name, owner.email, business.country_code, business.currency)
    await db_session.commit()
    connection = await await_gateway_call(gateway.connect_account(request))
    business = await lock_business(db_session, business.id)
    business.payment_account_id = business.payment_account_id or connection.account_id
    return build_account_response(context, business, connection.onboarding_url)


async def fetch_readers(context: ServerContext, db_session: AsyncSession, business: Business) -> list[Reader]:
    gateway = context.adapters.payment_gateway
    if gateway is None or business.payment_account_id is None:
        return []
    # Returns the connection to the pool for the duration of the gateway call.
    await db_session.commit()
    return await await_gateway_call(gateway.list_readers(business.payment_account_id))
