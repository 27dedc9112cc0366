"""Calendar periods in a business's time zone. A week starts on Monday."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from app.core.time_zones import MINUTES_PER_DAY, list_dates, resolve_local_time
from app.scheduling.intervals import Interval

ONE_DAY = timedelta(days=1)


class PeriodUnit(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    YEAR = auto()


@dataclass(frozen=True)
class Period:
    """start_date and end_date are local and inclusive."""

    unit: PeriodUnit
    start_date: date
    end_date: date
    time_zone: ZoneInfo

    @property
    def interval(self) -> Interval:
        return Interval(
            resolve_local_time(self.start_date, 0, self.time_zone),
            resolve_local_time(self.end_date, MINUTES_PER_DAY, self.time_zone),
        )


def resolve_period(unit: PeriodUnit, local_date: date, time_zone: ZoneInfo) -> Period:
    """Return the period that contains local_date."""
    match unit:
        case PeriodUnit.DAY:
            start_date = end_date = local_date
        case PeriodUnit.WEEK:
            start_date = local_date - local_date.weekday() * ONE_DAY
            end_date = start_date + 6 * ONE_DAY
        case PeriodUnit.MONTH:
            start_date = local_date.replace(day=1)
            end_date = (start_date + 31 * ONE_DAY).replace(day=1) - ONE_DAY
        case PeriodUnit.YEAR:
            start_date, end_date = date(local_date.year, 1, 1), date(local_date.year, 12, 31)
    return Period(unit, start_date, end_date, time_zone)


def list_bucket_starts(period: Period) -> list[datetime]:
    """Return the start of each hour of a day, each day of a week or month, or each month of a year."""
    if period.unit == PeriodUnit.DAY:
        return [resolve_local_time(period.start_date, hour * 60, period.time_zone) for hour in range(24)]
    return [
        resolve_local_time(local_date, 0, period.time_zone)
        for local_date in list_dates(period.start_date, period.end_date)
        if period.unit != PeriodUnit.YEAR or local_date.day == 1
    ]


def get_comparison_interval(period: Period, current_time: datetime) -> Interval:
    """Return the prior period, or only its equally long first part while period is unfinished."""
    prior_interval = resolve_period(period.unit, period.start_date - ONE_DAY, period.time_zone).interval
    if current_time >= period.interval.end:
        return prior_interval
    elapsed_time = current_time - period.interval.start
    return Interval(prior_interval.start, min(prior_interval.start + elapsed_time, prior_interval.end))
