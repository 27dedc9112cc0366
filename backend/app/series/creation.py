"""Previews and books a new series."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.changes import ChangeOrigin
from app.appointments.lifecycle import create_appointment, get_service_columns
from app.appointments.upserts import check_client_is_bookable, get_active_service, get_request_columns
from app.core.errors import ValidationFailedError
from app.core.visibility import find_visible_record
from app.members.models import Member
from app.members.visibility import get_visible_member
from app.messaging.models import MessageKind
from app.series.models import AppointmentSeries
from app.series.schemas import SeriesCreate, SeriesPreviewQuery, VisitPreviewResponse
from app.series.summaries import build_visit_origin, queue_series_summary
from app.series.visibility import select_visible_series
from app.series.visit_checks import authorize_visits, preview_visits, resolve_preview_columns
from app.series.visit_plans import SeriesPattern, plan_new_visits


async def preview_new_series(
    db_session: AsyncSession, current_member: Member, series_id: UUID, query: SeriesPreviewQuery, current_time: datetime
) -> list[VisitPreviewResponse]:
    column_values = await resolve_preview_columns(db_session, current_member, query, current_time)
    pattern = SeriesPattern(query.interval_weeks, current_member.business.zone_info, query.adjustments)
    visits = plan_new_visits(series_id, column_values, query.visit_count, pattern)
    return await preview_visits(db_session, current_member, visits, current_time)


async def book_series(
    db_session: AsyncSession, current_member: Member, series_id: UUID, request: SeriesCreate, current_time: datetime
) -> AppointmentSeries:
    """Book all visits or none. A repeated series_id returns the stored series. The caller holds the business lock."""
    if stored_series := await find_visible_record(db_session, select_visible_series, current_member, series_id):
        return stored_series
    await get_visible_member(db_session, current_member, request.member_id)
    await check_client_is_bookable(db_session, current_member, request.client_id)
    service = await get_active_service(db_session, current_member, request.service_id)

    business = current_member.business
    column_values = get_service_columns(service) | get_request_columns(request)
    pattern = SeriesPattern(request.interval_weeks, business.zone_info, request.adjustments)
    planned_visits = plan_new_visits(series_id, column_values, request.visit_count, pattern)
    visits = [visit for visit in planned_visits if visit.column_values]
    if not visits:
        raise ValidationFailedError({"adjustments": "Every date is skipped. Keep at least one."})
    overridden_slots = await authorize_visits(
        db_session, current_member, visits, current_time, override_conflict=request.override_conflict
    )

    series = AppointmentSeries(id=series_id, business_id=business.id, interval_weeks=request.interval_weeks)
    db_session.add(series)
    await db_session.flush()
    origin = ChangeOrigin(business, current_time, current_member.id, request.notify_client)
    appointments = []
    for visit in visits:
        visit_values = visit.column_values | {
            "id": visit.slot.appointment_id,
            "series_id": series_id,
            "series_index": visit.series_index,
            "is_conflict_overridden": visit.slot in overridden_slots,
        }
        visit_origin = build_visit_origin(origin, is_first_visit=visit is visits[0])
        appointments.append(await create_appointment(db_session, service, visit_values, visit_origin))
    await queue_series_summary(db_session, MessageKind.CONFIRMED, appointments, origin)
    return series
