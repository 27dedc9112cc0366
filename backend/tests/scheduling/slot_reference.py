"""A slow, minute-by-minute statement of the slot rules that shares no code with the implementation."""

from datetime import UTC, datetime, time, timedelta
from functools import cache

MINUTE = timedelta(minutes=1)


def list_minutes(start, end):
    """Return the minutes from start to end, each as its Unix time."""
    return range(int(start.timestamp()), int(end.timestamp()), 60)


def read_local_clock(minute, time_zone):
    return datetime.fromtimestamp(minute, time_zone).replace(tzinfo=None)


@cache
def scan_clock(time_zone, local_date):
    """Return the quarter-hours of local_date, and the minutes around it by their (weekday, minute of day)."""
    utc_midnight = datetime.combine(local_date, time(), UTC)
    quarter_hours, minutes_by_reading = [], {}
    latest_reading = read_local_clock((utc_midnight - timedelta(days=2)).timestamp(), time_zone)
    for minute in list_minutes(utc_midnight - timedelta(hours=16), utc_midnight + timedelta(hours=42)):
        reading = read_local_clock(minute, time_zone)
        if reading > latest_reading and reading.date() == local_date and reading.minute % 15 == 0:
            quarter_hours.append(datetime.fromtimestamp(minute, UTC))
        # While the clock repeats an hour, work hours neither start nor end a second time.
        latest_reading = max(latest_reading, reading)
        weekday, minute_of_day = latest_reading.isoweekday() % 7, latest_reading.hour * 60 + latest_reading.minute
        minutes_by_reading.setdefault((weekday, minute_of_day), []).append(minute)
    return quarter_hours, minutes_by_reading


def count_treatment_minutes(scenario):
    return sum(
        len(list_minutes(period.starts_at, period.ends_at))
        for period in scenario.busy_periods
        if period.kind != "time_off" and period.starts_at.astimezone(scenario.time_zone).date() == scenario.local_date
    )


def calculate_reference_slots(scenario):
    daily_limit = scenario.max_daily_booked_min
    if daily_limit is not None and count_treatment_minutes(scenario) + scenario.duration_min > daily_limit:
        return []

    candidates, minutes_by_reading = scan_clock(scenario.time_zone, scenario.local_date)
    work_minutes = {
        minute
        for hours in scenario.weekly_ranges
        for minute_of_day in range(hours.start_min, hours.end_min)
        for minute in minutes_by_reading.get((hours.weekday, minute_of_day), [])
    }
    busy_minutes = {
        minute for period in scenario.busy_periods for minute in list_minutes(period.starts_at, period.blocked_until)
    }
    return [
        start
        for start in candidates
        if work_minutes.issuperset(list_minutes(start, start + MINUTE * scenario.duration_min))
        and busy_minutes.isdisjoint(list_minutes(start, start + MINUTE * (scenario.duration_min + scenario.buffer_min)))
    ]
