"""Pure calculation of what a new or changed series writes to each visit."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from app.appointments.conflict_checks import RequestedSlot, build_changed_slot, build_new_slot
from app.appointments.models import Appointment
from app.appointments.upserts import SCHEDULING_COLUMNS, select_changed_columns
from app.core.errors import ValidationFailedError
from app.core.schemas import MAX_YEAR
from app.series.models import MAX_INTERVAL_WEEKS
from app.series.schemas import VisitAdjustment

MAX_MOVE_DISTANCE = timedelta(weeks=MAX_INTERVAL_WEEKS)


@dataclass(frozen=True)
class SeriesPattern:
    interval_weeks: int
    time_zone: ZoneInfo
    adjustments: Sequence[VisitAdjustment]

    def add_intervals(self, starts_at: datetime, interval_count: int) -> datetime:
        """Return the same local clock time, interval_count intervals after starts_at."""
        if interval_count == 0:
            return starts_at
        local_time = starts_at.astimezone(self.time_zone) + timedelta(weeks=interval_count * self.interval_weeks)
        return local_time.astimezone(UTC)

    def adjust_start(self, series_index: int, regular_start: datetime) -> datetime | None:
        """Return the start of the visit with series_index, or None when it is skipped."""
        starts_by_index = {adjustment.series_index: adjustment.starts_at for adjustment in self.adjustments}
        starts_at = starts_by_index.get(series_index, regular_start)
        if starts_at and abs(starts_at - regular_start) > MAX_MOVE_DISTANCE:
            raise ValidationFailedError({"adjustments": f"Move an appointment by at most {MAX_INTERVAL_WEEKS} weeks."})
        if starts_at and starts_at.year > MAX_YEAR:
            raise ValidationFailedError({"startsAt": f"The last appointment must be in {MAX_YEAR} or earlier."})
        return starts_at


@dataclass(frozen=True)
class PlannedVisit:
    """column_values holds what a save writes. It is empty for a visit that is skipped or unchanged."""

    series_index: int
    slot: RequestedSlot
    column_values: dict[str, Any]

    @property
    def changes_schedule(self) -> bool:
        return bool(self.column_values.keys() & SCHEDULING_COLUMNS)


def plan_new_visits(
    series_id: UUID, column_values: dict[str, Any], visit_count: int, pattern: SeriesPattern
) -> list[PlannedVisit]:
    """column_values describes the first visit. Ids derive from series_id, so a preview and a save agree on them."""
    visits = []
    for series_index in range(visit_count):
        regular_start = pattern.add_intervals(column_values["starts_at"], series_index)
        starts_at = pattern.adjust_start(series_index, regular_start)
        visit_values = column_values | {"starts_at": starts_at or regular_start}
        slot = build_new_slot(uuid5(series_id, str(series_index)), visit_values)
        visits.append(PlannedVisit(series_index, slot, visit_values if starts_at else {}))
    return visits


def plan_visit_changes(
    appointments: Sequence[Appointment], changes: dict[str, Any], pattern: SeriesPattern
) -> list[PlannedVisit]:
    """changes describes an edit of appointments[0]. A new start puts the others on its weekday and clock time."""
    visits = []
    for appointment in appointments:
        regular_start = appointment.starts_at
        if "starts_at" in changes:
            interval_count = appointment.series_index - appointments[0].series_index
            regular_start = pattern.add_intervals(changes["starts_at"], interval_count)
        starts_at = pattern.adjust_start(appointment.series_index, regular_start)
        visit_changes = select_changed_columns(appointment, changes | {"starts_at": starts_at}) if starts_at else {}
        slot = build_changed_slot(appointment, visit_changes)
        visits.append(PlannedVisit(appointment.series_index, slot, visit_changes))
    return visits
