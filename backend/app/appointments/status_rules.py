"""Which status changes and other actions an appointment allows."""

from datetime import datetime, timedelta

from app.appointments.models import AppointmentStatus
from app.appointments.schemas import AppointmentAction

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


def is_within_undo_window(status_changed_at: datetime | None, current_time: datetime) -> bool:
    return status_changed_at is not None and current_time - status_changed_at <= UNDO_WINDOW


def list_allowed_actions(status: AppointmentStatus, balance_cents: int, *, can_undo: bool) -> list[AppointmentAction]:
    actions = [ACTION_BY_NEXT_STATUS[next_status] for next_status in NEXT_STATUSES.get(status, ())]
    if status == AppointmentStatus.BOOKED:
        actions.append(AppointmentAction.RESCHEDULE)
    if status != AppointmentStatus.CANCELLED:
        actions.append(AppointmentAction.EDIT)
        if balance_cents > 0:
            actions.append(AppointmentAction.COLLECT_PAYMENT)
    if can_undo:
        actions.append(AppointmentAction.UNDO)
    return actions
