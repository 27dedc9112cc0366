from datetime import date, timedelta
from zoneinfo import ZoneInfo

import pytest

from app.reports.periods import PeriodUnit, list_bucket_starts, resolve_period

TIME_ZONE = ZoneInfo("America/New_York")


@pytest.mark.parametrize(
    ("unit", "expected_dates", "expected_bucket_count"),
    [
        (PeriodUnit.DAY, ("2028-02-13", "2028-02-13"), 24),
        (PeriodUnit.WEEK, ("2028-02-07", "2028-02-13"), 7),
        (PeriodUnit.MONTH, ("2028-02-01", "2028-02-29"), 29),
        (PeriodUnit.YEAR, ("2028-01-01", "2028-12-31"), 12),
    ],
)
def test_period_around_a_sunday_in_a_leap_year(unit, expected_dates, expected_bucket_count):
    period = resolve_period(unit, date(2028, 2, 13), TIME_ZONE)

    assert (str(period.start_date), str(period.end_date)) == expected_dates
    assert len(list_bucket_starts(period)) == expected_bucket_count


def test_day_on_which_clocks_go_back_has_25_hours():
    start, end = resolve_period(PeriodUnit.DAY, date(2027, 11, 7), TIME_ZONE).interval

    assert end - start == timedelta(hours=25)
