"""Loads member schedules from the database, in two queries for any number of members and days."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Uuid, all_, any_, bindparam, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.businesses.models import Business
from app.core.time_zones import MINUTES_PER_DAY, resolve_local_time
from app.members.models import Member, MemberStatus
from app.scheduling.models import AvailabilityRule, SlotHold, TimeOff
from app.scheduling.schedules import BusyKind, BusyPeriod, MemberSchedule, WeeklyRange, list_work_intervals
from app.services.models import MAX_BUFFER_MIN, MAX_DURATION_MIN

# CHECK constraints enforce this bound, which lets overlap queries scan a short range of the starts_at index.
MAX_BLOCKED_DURATION = timedelta(minutes=MAX_DURATION_MIN + MAX_BUFFER_MIN)

MEMBER_IDS = bindparam("member_ids", type_=ARRAY(Uuid))
EXCLUDED_IDS = bindparam("excluded_ids", type_=ARRAY(Uuid))

WORK_HOURS_QUERY = (
    select(
        Member.id,
        Member.max_daily_booked_min,
        AvailabilityRule.weekday,
        AvailabilityRule.start_min,
        AvailabilityRule.end_min,
    )
    .outerjoin(AvailabilityRule, AvailabilityRule.member_id == Member.id)
    .where(
        Member.business_id == bindparam("business_id"),
        Member.id == any_(MEMBER_IDS),
        Member.status == MemberStatus.ACTIVE,
    )
    .order_by(Member.created_at, Member.id)
)

BUSY_PERIODS_QUERY = union_all(
    *(
        select(
            model.member_id, literal(kind.value), model.id, model.starts_at, model.ends_at, model.blocked_until
        ).where(
            model.member_id == any_(MEMBER_IDS),
            model.starts_at > bindparam("scan_start"),
            model.starts_at < bindparam("scan_end"),
            model.id != all_(EXCLUDED_IDS),
            is_blocking,
        )
        for model, kind, is_blocking in (
            (Appointment, BusyKind.APPOINTMENT, Appointment.status != AppointmentStatus.CANCELLED),
            (SlotHold, BusyKind.HOLD, SlotHold.expires_at > bindparam("current_time")),
        )
    ),
    select(
        TimeOff.member_id,
        literal(BusyKind.TIME_OFF.value),
        TimeOff.id,
        TimeOff.starts_at,
        TimeOff.ends_at,
        TimeOff.ends_at.label("blocked_until"),
    ).where(
        TimeOff.member_id == any_(MEMBER_IDS),
        TimeOff.ends_at > bindparam("scan_start"),
        TimeOff.starts_at < bindparam("scan_end"),
    ),
)


async def load_schedules(
    db_session: AsyncSession,
    business: Business,
    member_ids: Collection[UUID],
    start_date: date,
    end_date: date,
    current_time: datetime,
    excluded_ids: Collection[UUID] = (),
) -> list[MemberSchedule]:
    """Return a schedule for each active member in member_ids, in the order in which they joined.

    It covers every slot that starts from start_date to end_date (local, inclusive). Appointments and holds in
    excluded_ids are omitted, so that a record being moved does not conflict with itself.
    """
    parameters = {
        "business_id": business.id,
        "member_ids": list(member_ids),
        "excluded_ids": list(excluded_ids),
        "scan_start": resolve_local_time(start_date, 0, business.zone_info) - MAX_BLOCKED_DURATION,
        "scan_end": resolve_local_time(end_date, MINUTES_PER_DAY, business.zone_info) + MAX_BLOCKED_DURATION,
        "current_time": current_time,
    }

    daily_limits: dict[UUID, int | None] = {}
    weekly_ranges: defaultdict[UUID, list[WeeklyRange]] = defaultdict(list)
    for member_id, daily_limit, weekday, start_min, end_min in await db_session.execute(WORK_HOURS_QUERY, parameters):
        daily_limits[member_id] = daily_limit
        if weekday is not None:
            weekly_ranges[member_id].append(WeeklyRange(weekday, start_min, end_min))

    busy_periods: defaultdict[UUID, list[BusyPeriod]] = defaultdict(list)
    # The query above has flushed db_session. Its connection skips the ORM's per-row processing.
    connection = await db_session.connection()
    for row in (await connection.execute(BUSY_PERIODS_QUERY, parameters)).all():
        busy_periods[row[0]].append(BusyPeriod._make(row[1:]))

    # A session that starts late on end_date can continue into the next day's work hours.
    last_work_date = end_date + timedelta(days=1)
    return [
        MemberSchedule(
            member_id,
            business.zone_info,
            list_work_intervals(weekly_ranges[member_id], start_date, last_work_date, business.zone_info),
            busy_periods[member_id],
            daily_limit,
        )
        for member_id, daily_limit in daily_limits.items()
    ]
