from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.field_errors import create_field_error
from app.core.schemas import MAX_AMOUNT_CENTS, AmountCents, ApiSchema, MediumText, OptionalEmail, OptionalShortText
from app.payments.models import PaymentKind, PaymentMethod, PaymentStatus

PositiveAmountCents = Annotated[int, Field(gt=0, le=MAX_AMOUNT_CENTS)]


class PaymentCreate(ApiSchema):
    id: UUID = Field(description="Repeating a request with the same id never collects twice.")
    appointment_id: UUID
    amount_cents: PositiveAmountCents = Field(description="Includes tipCents.")
    tip_cents: AmountCents = 0
    method: PaymentMethod
    card_token: MediumText | None = None

    @model_validator(mode="after")
    def validate_tip(self) -> Self:
        if self.tip_cents > self.amount_cents:
            raise create_field_error("The tip can’t be more than the payment.")
        return self


class RefundCreate(ApiSchema):
    id: UUID = Field(description="Repeating a request with the same id never refunds twice.")
    amount_cents: PositiveAmountCents | None = Field(default=None, description="Null refunds all that remains.")
    reason: OptionalShortText = None


class PaymentResponse(ApiSchema):
    id: UUID
    appointment_id: UUID | None
    client_id: UUID | None
    original_payment_id: UUID | None
    amount_cents: int = Field(description="Positive for a refund too. Includes tipCents and taxCents.")
    tip_cents: int
    tax_cents: int
    kind: PaymentKind
    method: PaymentMethod
    status: PaymentStatus
    provider_ref: str | None
    card_last_digits: str | None
    refund_reason: str | None
    created_at: datetime
    client_name: str | None
    service_name: str | None
    member_name: str | None
    appointment_starts_at: datetime | None
    receipt_number: int | None


class PaymentDetailResponse(PaymentResponse):
    refundable_cents: int
    refunds: list[PaymentResponse]


class TipOption(ApiSchema):
    percent: int
    tip_cents: int


class CheckoutResponse(ApiSchema):
    price_cents: int
    discount_cents: int
    tax_cents: int
    tax_rate_ppm: int
    due_cents: int = Field(description="The balance that no pending charge reserves. Zero once cancelled.")
    reopening_refund_ids: list[UUID] = Field(description="The refunds among payments that add to the balance.")
    tip_options: list[TipOption]
    payments: list[PaymentResponse] = Field(description="The appointment's payments, oldest first.")


class DiscountUpdate(ApiSchema):
    discount_cents: AmountCents = 0
    percent: int | None = Field(default=None, ge=0, le=100, description="Of the price. Replaces discountCents.")


class ReceiptRecipient(ApiSchema):
    email: OptionalEmail = Field(default=None, description="Null selects the client's address.")


class PaymentAccountResponse(ApiSchema):
    has_gateway: bool
    payment_account_id: str | None
    tokenization_url: str | None = Field(description="Null until cards can be charged. May be relative to the server.")
    onboarding_url: str | None = Field(default=None, description="Where the owner completes the connection.")


class ReaderResponse(ApiSchema):
    id: str
    name: str
    service_uuid: str
    characteristic_uuid: str
