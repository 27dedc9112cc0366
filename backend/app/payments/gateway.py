"""The interface that an operator's card gateway implements. docs/payment-gateways.md explains how to write one."""

from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID

from app.payments.models import PaymentStatus


@dataclass(frozen=True)
class AccountRequest:
    business_id: UUID
    business_name: str
    owner_email: str
    country_code: str
    currency: str


@dataclass(frozen=True)
class AccountConnection:
    """Has account_id once the account can take charges. Until then the owner continues at onboarding_url."""

    account_id: str | None = None
    onboarding_url: str | None = None


@dataclass(frozen=True)
class ChargeRequest:
    account_id: str
    payment_id: UUID
    amount_cents: int
    currency: str
    card_token: str = field(repr=False)


@dataclass(frozen=True)
class RefundRequest:
    """payment_id is the id of the charge to refund."""

    account_id: str
    refund_id: UUID
    payment_id: UUID
    amount_cents: int
    currency: str


@dataclass(frozen=True)
class GatewayResult:
    """Status FAILED guarantees that no money has moved and that none will."""

    status: PaymentStatus
    provider_ref: str | None = None
    card_last_digits: str | None = None


@dataclass(frozen=True)
class Reader:
    """A Bluetooth LE reader that advertises name and service_uuid, and notifies card tokens on characteristic_uuid."""

    id: str
    name: str
    service_uuid: str
    characteristic_uuid: str


class PaymentGateway(Protocol):
    """A method raises an exception when the outcome is unknown. The payment then stays pending and is reconciled."""

    def get_tokenization_url(self) -> str:
        """Return the URL that card fields post to. A relative URL is resolved against this server's address."""
        ...

    async def connect_account(self, request: AccountRequest) -> AccountConnection:
        """Create the account of request.business_id, or return the existing one."""
        ...

    async def charge(self, request: ChargeRequest) -> GatewayResult:
        """Charge at most once per payment_id. A repeated call returns the first one's result, whatever its token."""
        ...

    async def get_charge(self, account_id: str, payment_id: UUID) -> GatewayResult | None:
        """Return the current result of the charge, or None when the gateway has never received payment_id."""
        ...

    async def refund(self, request: RefundRequest) -> GatewayResult:
        """Refund at most once per refund_id. A repeated call returns that refund's current result."""
        ...

    async def list_readers(self, account_id: str) -> list[Reader]: ...
