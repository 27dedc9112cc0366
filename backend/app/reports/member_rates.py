"""Each member's utilization, no-show rate and rebooking rate over the appointments that start in a period."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import select_visible_appointments
from app.members.models import Member, MemberStatus
from app.members.visibility import select_visible_members
from app.payments.amounts import calculate_ratio_percent
from app.reports.periods import Period
from app.reports.schemas import MemberRates
from app.scheduling.intervals import list_gaps
from app.scheduling.models import AvailabilityRule, TimeOff
from app.scheduling.schedules import WeeklyRange, list_work_intervals
from app.scheduling.visibility import select_visible_availability_rules, select_visible_time_off

REBOOKING_WINDOW = timedelta(hours=24)


class AppointmentCounts(NamedTuple):
    booked_min: int = 0
    resolved_count: int = 0
    no_show_count: int = 0
    completed_count: int = 0
    rebooked_count: int = 0


async def count_appointments(
    db_session: AsyncSession, current_member: Member, period: Period
) -> dict[UUID, AppointmentCounts]:
    """Return the counts by member id. Cancelled appointments never count."""
    later_appointment = aliased(Appointment)
    is_completed = Appointment.status == AppointmentStatus.COMPLETED
    # PostgreSQL plans an EXISTS here as a table scan per row when a business has few clients. min() uses the index.
    first_rebooked_at = select(func.min(later_appointment.created_at)).where(
        later_appointment.client_id == Appointment.client_id,
        later_appointment.starts_at > Appointment.starts_at,
        later_appointment.status != AppointmentStatus.CANCELLED,
    )
    is_rebooked = first_rebooked_at.scalar_subquery() <= Appointment.ends_at + REBOOKING_WINDOW
    rows = await db_session.execute(
        select_visible_appointments(current_member)
        .where(
            Appointment.starts_at >= period.interval.start,
            Appointment.starts_at < period.interval.end,
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .with_only_columns(
            Appointment.member_id,
            func.sum(Appointment.duration_min),
            func.count().filter(Appointment.status != AppointmentStatus.BOOKED),
            func.count().filter(Appointment.status == AppointmentStatus.NO_SHOW),
            func.count().filter(is_completed),
            func.count().filter(is_completed, is_rebooked),
        )
        .group_by(Appointment.member_id)
    )
    return {row.member_id: AppointmentCounts._make(row[1:]) for row in rows}


async def load_weekly_ranges(db_session: AsyncSession, current_member: Member) -> defaultdict[UUID, list[WeeklyRange]]:
    query = select_visible_availability_rules(current_member).with_only_columns(
        AvailabilityRule.member_id, AvailabilityRule.weekday, AvailabilityRule.start_min, AvailabilityRule.end_min
    )
    ranges_by_member_id = defaultdict(list)
    for row in (await db_session.execute(query)).all():
        ranges_by_member_id[row.member_id].append(WeeklyRange._make(row[1:]))
    return ranges_by_member_id


def count_work_minutes(
    member: Member, weekly_ranges: Sequence[WeeklyRange], time_off: Sequence[TimeOff], period: Period
) -> int:
    absences = [(block.starts_at, block.ends_at) for block in time_off if block.member_id == member.id]
    return sum(
        (gap.end - gap.start) // timedelta(minutes=1)
        for work_interval in list_work_intervals(weekly_ranges, period.start_date, period.end_date, period.time_zone)
        for gap in list_gaps(absences, work_interval)
    )


def build_member_rates(member: Member, counts: AppointmentCounts, work_min: int) -> MemberRates:
    return MemberRates(
        member_id=member.id,
        member_name=member.display_name,
        utilization_percent=calculate_ratio_percent(counts.booked_min, work_min),
        no_show_percent=calculate_ratio_percent(counts.no_show_count, counts.resolved_count),
        rebooking_percent=calculate_ratio_percent(counts.rebooked_count, counts.completed_count),
    )


async def calculate_member_rates(db_session: AsyncSession, current_member: Member, period: Period) -> list[MemberRates]:
    """Return the rates of each visible member who is active or has an appointment in period."""
    counts_by_member_id = await count_appointments(db_session, current_member, period)
    ranges_by_member_id = await load_weekly_ranges(db_session, current_member)
    time_off_query = select_visible_time_off(current_member).where(
        TimeOff.ends_at > period.interval.start, TimeOff.starts_at < period.interval.end
    )
    time_off = (await db_session.scalars(time_off_query)).all()
    return [
        build_member_rates(
            member,
            counts_by_member_id.get(member.id, AppointmentCounts()),
            count_work_minutes(member, ranges_by_member_id[member.id], time_off, period),
        )
        for member in await db_session.scalars(select_visible_members(current_member).order_by(Member.created_at))
        if member.status == MemberStatus.ACTIVE or member.id in counts_by_member_id
    ]
