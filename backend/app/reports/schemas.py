from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiSchema


class PaymentTotals(ApiSchema):
    """Sums of succeeded payments. netCents is serviceCents + taxCents + tipCents - refundCents."""

    service_cents: int
    tax_cents: int
    tip_cents: int
    refund_cents: int
    refunded_tax_cents: int = Field(description="Included in refundCents.")
    refunded_tip_cents: int = Field(description="Included in refundCents.")
    net_cents: int


class GroupTotals(PaymentTotals):
    key: str | None = Field(description="A member id, service id or method. Null for payments with no appointment.")
    name: str | None


class BucketTotal(ApiSchema):
    starts_at: datetime
    net_cents: int


class PaymentReport(ApiSchema):
    start_date: date
    end_date: date
    totals: PaymentTotals
    prior_net_cents: int = Field(description="Of the prior period, up to the same point while this one is unfinished.")
    change_percent: int | None = Field(description="Null unless priorNetCents is positive.")
    buckets: list[BucketTotal]
    by_member: list[GroupTotals]
    by_service: list[GroupTotals]
    by_method: list[GroupTotals]


class MemberRates(ApiSchema):
    """A rate is null when its denominator is zero."""

    member_id: UUID
    member_name: str
    utilization_percent: int | None = Field(description="Booked minutes, of the work minutes outside time off.")
    no_show_percent: int | None = Field(description="No-shows, of the checked-in, completed and no-show appointments.")
    rebooking_percent: int | None = Field(description="Completed visits with a later one booked 24 hours after them.")
