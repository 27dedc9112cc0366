from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.core.time_zones import MINUTES_PER_DAY, resolve_local_time
from app.scheduling.conflicts import find_conflicts
from app.scheduling.intervals import Interval
from app.scheduling.schedules import BusyKind, BusyPeriod, MemberSchedule, WeeklyRange, list_work_intervals
from app.scheduling.slots import list_online_starts
from tests.scheduling.slot_reference import calculate_reference_slots
from tests.support.factories import create_service, list_slots, send_booking, set_work_hours, update_business

# Clock changes of an hour, of half an hour and at midnight, and zones with 30- and 45-minute offsets.
ZONES_AND_DATES = [
    ("America/New_York", "2028-03-12"),
    ("America/New_York", "2027-11-07"),
    ("Europe/Berlin", "2028-03-26"),
    ("Europe/Berlin", "2027-10-31"),
    ("Australia/Lord_Howe", "2027-10-03"),
    ("Australia/Lord_Howe", "2028-04-02"),
    ("America/Santiago", "2027-09-05"),
    ("America/Santiago", "2028-04-01"),
    ("Pacific/Chatham", "2027-09-26"),
    ("Asia/Kathmandu", "2027-06-07"),
]


@dataclass
class Scenario:
    time_zone: ZoneInfo
    local_date: date
    weekly_ranges: list
    busy_periods: list
    duration_min: int
    buffer_min: int
    max_daily_booked_min: int | None


@st.composite
def generate_weekly_range(draw, local_date):
    start_min = draw(st.integers(0, MINUTES_PER_DAY - 1))
    end_min = min(start_min + draw(st.integers(30, 900)), MINUTES_PER_DAY)
    return WeeklyRange((local_date.isoweekday() + draw(st.sampled_from([0, 0, 1, -1]))) % 7, start_min, end_min)


@st.composite
def generate_busy_period(draw, local_midnight):
    kind = draw(st.sampled_from(BusyKind))
    starts_at = local_midnight.astimezone(UTC) + timedelta(minutes=draw(st.integers(-300, 1700)))
    ends_at = starts_at + timedelta(minutes=draw(st.integers(15, 240)))
    buffer_min = 0 if kind == BusyKind.TIME_OFF else draw(st.integers(0, 60))
    return BusyPeriod(kind, uuid4(), starts_at, ends_at, ends_at + timedelta(minutes=buffer_min))


@st.composite
def generate_scenario(draw):
    zone_name, iso_date = draw(st.sampled_from(ZONES_AND_DATES))
    local_date = date.fromisoformat(iso_date) + timedelta(days=draw(st.sampled_from([0, 0, -1, 1])))
    local_midnight = datetime.combine(local_date, time(), ZoneInfo(zone_name))
    return Scenario(
        time_zone=ZoneInfo(zone_name),
        local_date=local_date,
        weekly_ranges=draw(st.lists(generate_weekly_range(local_date), min_size=2, max_size=6)),
        busy_periods=draw(st.lists(generate_busy_period(local_midnight), max_size=5)),
        duration_min=draw(st.integers(15, 240)),
        buffer_min=draw(st.integers(0, 60)),
        max_daily_booked_min=draw(st.none() | st.integers(60, 600)),
    )


def build_schedule(scenario):
    next_date = scenario.local_date + timedelta(days=1)
    work_intervals = list_work_intervals(scenario.weekly_ranges, scenario.local_date, next_date, scenario.time_zone)
    return MemberSchedule(
        uuid4(), scenario.time_zone, work_intervals, scenario.busy_periods, scenario.max_daily_booked_min
    )


def calculate_slots(scenario):
    day_interval = Interval(
        resolve_local_time(scenario.local_date, 0, scenario.time_zone),
        resolve_local_time(scenario.local_date, MINUTES_PER_DAY, scenario.time_zone),
    )
    return list_online_starts(build_schedule(scenario), scenario.duration_min, scenario.buffer_min, day_interval)


async def book_until_full(owner, service, local_date):
    """Book a random offered slot until none is offered, and return the set of status codes."""
    random = Random(local_date)
    status_codes = set()
    while status_codes <= {201} and (slots := await list_slots(owner, service, local_date)):
        status_codes.add((await send_booking(owner, service, startsAt=random.choice(slots))).status_code)
    return status_codes


@settings(max_examples=400, suppress_health_check=[HealthCheck.too_slow])
@given(generate_scenario())
def test_slots_equal_the_minute_by_minute_reference(scenario):
    assert calculate_slots(scenario) == calculate_reference_slots(scenario)


@settings(max_examples=200, suppress_health_check=[HealthCheck.too_slow])
@given(generate_scenario())
def test_no_offered_slot_has_a_conflict_for_staff(scenario):
    schedule = build_schedule(scenario)

    slots = calculate_slots(scenario)

    assert not any(find_conflicts(schedule, slot, scenario.duration_min, scenario.buffer_min) for slot in slots)


@pytest.mark.parametrize(("time_zone", "local_date"), ZONES_AND_DATES)
async def test_offered_slots_can_be_booked_until_the_day_is_full(owner, time_zone, local_date):
    await update_business(owner, timeZone=time_zone)
    await set_work_hours(owner, 0, MINUTES_PER_DAY)
    service = await create_service(owner, durationMin=80, bufferMin=10)

    assert await book_until_full(owner, service, local_date) == {201}
