"""The CSV file of a period's succeeded payments. Refunds are negative, so each amount column can be summed."""

from functools import partial
from typing import Any

from sqlalchemy import Row
from sqlalchemy.ext.asyncio import AsyncSession

from app.businesses.models import Business
from app.core.formatting import convert_to_major_units
from app.documents.spreadsheets import build_csv
from app.members.models import Member
from app.payments.labels import METHOD_LABELS
from app.payments.models import PaymentKind
from app.payments.responses import SORT_COLUMNS
from app.reports.periods import Period
from app.reports.totals import select_succeeded_payments

DESCRIPTION_HEADERS = ("Date", "Time", "Receipt", "Client", "Service", "Staff", "Type", "Method", "Reference")
AMOUNT_HEADERS = ("Currency", "Subtotal", "Tax", "Tip", "Total")


def build_export_row(payment: Row[*tuple[Any, ...]], business: Business) -> list[object]:
    local_time = payment.created_at.astimezone(business.zone_info)
    sign = -1 if payment.kind == PaymentKind.REFUND else 1
    subtotal_cents = payment.amount_cents - payment.tax_cents - payment.tip_cents
    amounts = (subtotal_cents, payment.tax_cents, payment.tip_cents, payment.amount_cents)
    return [
        f"{local_time:%Y-%m-%d}",
        f"{local_time:%H:%M}",
        payment.receipt_number,
        payment.client_name,
        payment.service_name,
        payment.member_name,
        payment.kind.capitalize(),
        METHOD_LABELS[payment.method],
        payment.provider_ref,
        business.currency,
        *(convert_to_major_units(sign * amount_cents, business.currency) for amount_cents in amounts),
    ]


async def build_payment_export(db_session: AsyncSession, current_member: Member, period: Period) -> bytes:
    query = select_succeeded_payments(current_member, period.interval).order_by(*SORT_COLUMNS)
    build_cells = partial(build_export_row, business=current_member.business)
    return await build_csv(db_session, DESCRIPTION_HEADERS + AMOUNT_HEADERS, query, build_cells)
