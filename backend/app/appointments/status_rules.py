"""Which status changes and other actions an appointment allows."""

from collections.abc import Set
from datetime import datetime, timedelta
from functools import cache

from app.appointments.models import AppointmentStatus
from app.appointments.schemas import AppointmentAction
from app.core.errors import InvalidTransitionError

UNDO_WINDOW = timedelta(hours=24)

NEXT_STATUSES = {
    AppointmentStatus.BOOKED: (AppointmentStatus.CHECKED_IN, AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED),
    AppointmentStatus.CHECKED_IN: (AppointmentStatus.COMPLETED,),
}
ACTION_BY_NEXT_STATUS = {
    AppointmentStatus.CHECKED_IN: AppointmentAction.CHECK_IN,
    AppointmentStatus.COMPLETED: AppointmentAction.COMPLETE,
    AppointmentStatus.NO_SHOW: AppointmentAction.NO_SHOW,
    AppointmentStatus.CANCELLED: AppointmentAction.CANCEL,
}
COLUMNS_EDITABLE_AFTER_VISIT = {"note", "source", "price_cents"}
COLUMNS_EDITABLE_DURING_VISIT = COLUMNS_EDITABLE_AFTER_VISIT | {"service_id", "member_id", "duration_min", "buffer_min"}


def check_status_allows_changes(status: AppointmentStatus, changed_columns: Set[str]) -> None:
    if status == AppointmentStatus.BOOKED:
        return
    is_in_progress = status == AppointmentStatus.CHECKED_IN
    editable_columns = COLUMNS_EDITABLE_DURING_VISIT if is_in_progress else COLUMNS_EDITABLE_AFTER_VISIT
    if locked_columns := changed_columns - editable_columns:
        raise InvalidTransitionError(f"status={status} does not allow a change of {sorted(locked_columns)}")


def is_within_undo_window(status_changed_at: datetime | None, current_time: datetime) -> bool:
    return status_changed_at is not None and current_time - status_changed_at <= UNDO_WINDOW


@cache
def list_allowed_actions(
    status: AppointmentStatus, *, has_balance: bool, can_undo: bool
) -> tuple[AppointmentAction, ...]:
    actions = [ACTION_BY_NEXT_STATUS[next_status] for next_status in NEXT_STATUSES.get(status, ())]
    if status == AppointmentStatus.BOOKED:
        actions.append(AppointmentAction.RESCHEDULE)
    if status != AppointmentStatus.CANCELLED:
        actions.append(AppointmentAction.EDIT)
        if has_balance:
            actions.append(AppointmentAction.COLLECT_PAYMENT)
    if can_undo:
        actions.append(AppointmentAction.UNDO)
    return tuple(actions)
