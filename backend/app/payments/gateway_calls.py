"""The time limit and the preconditions that all gateway calls share."""

import asyncio
from collections.abc import Awaitable
from datetime import timedelta
from typing import TypeVar

import structlog

from app.businesses.models import Business
from app.core.context import ServerContext
from app.core.errors import ValidationFailedError
from app.payments.errors import GatewayUnavailableError
from app.payments.gateway import PaymentGateway

# Shorter than the app's request timeout, so that the app receives the pending payment.
GATEWAY_TIMEOUT = timedelta(seconds=10)

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


def get_gateway_account(context: ServerContext, business: Business) -> tuple[PaymentGateway, str]:
    """Return the gateway and the account id of business. Raise a field error when either is missing."""
    gateway = context.adapters.payment_gateway
    if gateway is None or business.payment_account_id is None:
        raise ValidationFailedError({"method": "Card payments aren’t set up."})
    return gateway, business.payment_account_id


async def await_gateway_call(gateway_call: Awaitable[ResultT]) -> ResultT:
    """Return the result of gateway_call. Raise GatewayUnavailableError when it raises or exceeds GATEWAY_TIMEOUT."""
    try:
        return await asyncio.wait_for(gateway_call, GATEWAY_TIMEOUT.total_seconds())
    except Exception as error:
        # The exception's message can contain a card token.
        logger.warning("gateway_call_failed", error_type=type(error).__name__)
        raise GatewayUnavailableError(f"payment gateway raised {type(error).__name__}") from None
