"""Sums the succeeded payments that a member may see."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from operator import itemgetter
from typing import Any

from sqlalchemy import ColumnElement, DateTime, Row, Select, SQLColumnExpression, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.core.database import execute_with_custom_plan
from app.members.models import Member
from app.payments.amounts import calculate_ratio_percent
from app.payments.models import Payment, PaymentKind, PaymentStatus
from app.payments.responses import select_payment_rows
from app.reports.periods import Period, get_comparison_interval, list_bucket_starts
from app.reports.schemas import BucketTotal, GroupTotals, PaymentReport, PaymentTotals
from app.scheduling.intervals import Interval
from app.services.models import Service


def sum_charges(amount: SQLColumnExpression[int]) -> ColumnElement[int]:
    return func.coalesce(func.sum(amount).filter(Payment.kind != PaymentKind.REFUND), 0)


def sum_refunds(amount: SQLColumnExpression[int]) -> ColumnElement[int]:
    return func.coalesce(func.sum(amount).filter(Payment.kind == PaymentKind.REFUND), 0)


NET_CENTS = (sum_charges(Payment.amount_cents) - sum_refunds(Payment.amount_cents)).label("net_cents")
TOTAL_COLUMNS = (
    sum_charges(Payment.amount_cents - Payment.tax_cents - Payment.tip_cents).label("service_cents"),
    sum_charges(Payment.tax_cents).label("tax_cents"),
    sum_charges(Payment.tip_cents).label("tip_cents"),
    sum_refunds(Payment.amount_cents).label("refund_cents"),
    sum_refunds(Payment.tax_cents).label("refunded_tax_cents"),
    sum_refunds(Payment.tip_cents).label("refunded_tip_cents"),
    NET_CENTS,
)
GROUP_COLUMNS = (
    Appointment.member_id,
    Member.display_name.label("member_name"),
    Appointment.service_id,
    Service.name.label("service_name"),
    Payment.method,
)

# TOTAL_COLUMNS, followed by the columns that the row is grouped by.
TotalsRow = Row[*tuple[Any, ...]]


def select_succeeded_payments(current_member: Member, interval: Interval) -> Select[*tuple[Any, ...]]:
    return select_payment_rows(current_member).where(
        Payment.status == PaymentStatus.SUCCEEDED,
        Payment.created_at >= interval.start,
        Payment.created_at < interval.end,
    )


def sum_rows(rows: Sequence[TotalsRow]) -> dict[str, int]:
    return {column.name: sum(map(itemgetter(index), rows)) for index, column in enumerate(TOTAL_COLUMNS)}


def group_rows(rows: Sequence[TotalsRow], key_column: str) -> defaultdict[Any, list[TotalsRow]]:
    rows_by_key = defaultdict(list)
    for row in rows:
        rows_by_key[getattr(row, key_column)].append(row)
    return rows_by_key


def sum_groups(rows: Sequence[TotalsRow], key_column: str, name_column: str) -> list[GroupTotals]:
    """Return the totals for each value of key_column, largest first."""
    groups = [
        GroupTotals(key=key and str(key), name=getattr(group[0], name_column), **sum_rows(group))
        for key, group in group_rows(rows, key_column).items()
    ]
    return sorted(groups, key=lambda group: (-group.net_cents, group.name or ""))


async def build_payment_report(
    db_session: AsyncSession, current_member: Member, period: Period, current_time: datetime
) -> PaymentReport:
    bucket_starts = list_bucket_starts(period)
    # The boundaries come from Python, because PostgreSQL's time zone rules can be outdated.
    bucket_number = func.width_bucket(Payment.created_at, literal(bucket_starts, ARRAY(DateTime(timezone=True))))
    group_columns = (*GROUP_COLUMNS, bucket_number.label("bucket_number"))
    query = select_succeeded_payments(current_member, period.interval).with_only_columns(*TOTAL_COLUMNS, *group_columns)
    rows = (await execute_with_custom_plan(db_session, query.group_by(*group_columns))).all()
    prior_query = select_succeeded_payments(current_member, get_comparison_interval(period, current_time))
    prior_net_cents = (await db_session.scalars(prior_query.with_only_columns(NET_CENTS))).one()

    totals = PaymentTotals(**sum_rows(rows))
    rows_by_bucket = group_rows(rows, "bucket_number")
    return PaymentReport(
        start_date=period.start_date,
        end_date=period.end_date,
        totals=totals,
        prior_net_cents=prior_net_cents,
        change_percent=calculate_ratio_percent(totals.net_cents - prior_net_cents, prior_net_cents),
        buckets=[
            BucketTotal(starts_at=starts_at, net_cents=sum(row.net_cents for row in rows_by_bucket[number]))
            for number, starts_at in enumerate(bucket_starts, start=1)
        ],
        by_member=sum_groups(rows, "member_id", "member_name"),
        by_service=sum_groups(rows, "service_id", "service_name"),
        by_method=sum_groups(rows, "method", "method"),
    )
