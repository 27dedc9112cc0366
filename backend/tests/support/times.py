"""The fixed clock and the default date of the tests."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

DEFAULT_TIME_ZONE = "America/New_York"
MONDAY = "2027-06-07"
# The Tuesday before MONDAY.
INITIAL_TIME = datetime(2027, 6, 1, 12, tzinfo=UTC)


def build_instant(clock_time, local_date=MONDAY, time_zone=DEFAULT_TIME_ZONE):
    """Return the local clock_time ("10:00") as the API formats it ("2027-06-07T14:00:00Z")."""
    local_time = datetime.fromisoformat(f"{local_date}T{clock_time}").replace(tzinfo=ZoneInfo(time_zone))
    return local_time.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


def list_clock_times(instants, time_zone=DEFAULT_TIME_ZONE):
    return [datetime.fromisoformat(instant).astimezone(ZoneInfo(time_zone)).strftime("%H:%M") for instant in instants]
