from typing import Annotated

from fastapi import APIRouter, Depends

from app.auth.dependencies import CurrentMember
from app.core.dependencies import CurrentTime, DbSession
from app.core.pagination import Page
from app.core.resources import Resource
from app.core.schemas import LocalDate
from app.documents.responses import CsvResponse
from app.reports.export import build_payment_export
from app.reports.member_rates import calculate_member_rates
from app.reports.periods import Period, PeriodUnit, resolve_period
from app.reports.schemas import MemberRates, PaymentReport
from app.reports.totals import build_payment_report

router = APIRouter(prefix="/reports", tags=[Resource.APPOINTMENTS, Resource.BUSINESSES, Resource.MEMBERS])


async def get_requested_period(period: PeriodUnit, date: LocalDate, current_member: CurrentMember) -> Period:
    return resolve_period(period, date, current_member.business.zone_info)


RequestedPeriod = Annotated[Period, Depends(get_requested_period)]


@router.get("/payments", tags=[Resource.PAYMENTS, Resource.SERVICES])
async def get_payment_report(
    requested_period: RequestedPeriod, db_session: DbSession, current_member: CurrentMember, current_time: CurrentTime
) -> PaymentReport:
    """Return the totals for the period that contains the local `date`."""
    return await build_payment_report(db_session, current_member, requested_period, current_time)


@router.get("/payments/export", response_class=CsvResponse)
async def export_payments(
    requested_period: RequestedPeriod, db_session: DbSession, current_member: CurrentMember
) -> CsvResponse:
    return CsvResponse(await build_payment_export(db_session, current_member, requested_period))


@router.get("/member-rates", tags=[Resource.AVAILABILITY])
async def list_member_rates(
    requested_period: RequestedPeriod, db_session: DbSession, current_member: CurrentMember
) -> Page[MemberRates]:
    return Page(items=await calculate_member_rates(db_session, current_member, requested_period))
