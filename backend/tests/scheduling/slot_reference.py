"""A slow, minute-by-minute statement of the slot rules that shares no code with the implementation."""

from datetime import UTC, datetime, time, timedelta

MINUTE = timedelta(minutes=1)


def list_minutes(start, end):
    return [start + MINUTE * index for index in range((end - start) // MINUTE)]


def read_local_clock(instant, time_zone):
    return instant.astimezone(time_zone).replace(tzinfo=None)


def is_within_hours(clock_reading, weekly_ranges):
    minute_of_day = clock_reading.hour * 60 + clock_reading.minute
    weekday = clock_reading.isoweekday() % 7
    return any(hours.weekday == weekday and hours.start_min <= minute_of_day < hours.end_min for hours in weekly_ranges)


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

    utc_midnight = datetime.combine(scenario.local_date, time(), UTC)
    work_minutes, candidates = set(), []
    latest_reading = read_local_clock(utc_midnight - timedelta(days=2), scenario.time_zone)
    for minute in list_minutes(utc_midnight - timedelta(hours=16), utc_midnight + timedelta(hours=42)):
        reading = read_local_clock(minute, scenario.time_zone)
        if reading > latest_reading and reading.date() == scenario.local_date and reading.minute % 15 == 0:
            candidates.append(minute)
        # While the clock repeats an hour, work hours neither start nor end a second time.
        latest_reading = max(latest_reading, reading)
        if is_within_hours(latest_reading, scenario.weekly_ranges):
            work_minutes.add(minute)

    busy_minutes = {
        minute for period in scenario.busy_periods for minute in list_minutes(period.starts_at, period.blocked_until)
    }
    return [
        start
        for start in candidates
        if work_minutes.issuperset(list_minutes(start, start + MINUTE * scenario.duration_min))
        and busy_minutes.isdisjoint(list_minutes(start, start + MINUTE * (scenario.duration_min + scenario.buffer_min)))
    ]
