from fastapi import APIRouter
from sqlalchemy import update

from app.auth.dependencies import CurrentMember
from app.core.dependencies import CurrentTime, DbSession
from app.core.pagination import Page, Pagination
from app.core.resources import Resource
from app.notifications.models import Notification
from app.notifications.schemas import NotificationResponse, ReadReceipt
from app.notifications.visibility import select_visible_notifications

SORT_COLUMNS = (Notification.created_at, Notification.id)

router = APIRouter(prefix="/notifications", tags=[Resource.NOTIFICATIONS])


@router.get("")
async def list_notifications(
    db_session: DbSession, current_member: CurrentMember, pagination: Pagination
) -> Page[NotificationResponse]:
    """Return the member's notifications, newest first."""
    query = select_visible_notifications(current_member)
    rows = await pagination.fetch_rows(
        db_session, query.with_only_columns(*Notification.__table__.columns), SORT_COLUMNS, is_descending=True
    )
    return pagination.build_page(NotificationResponse.model_validate, rows.all(), SORT_COLUMNS)


@router.post("/read", status_code=204)
async def mark_notifications_read(
    read_receipt: ReadReceipt, db_session: DbSession, current_member: CurrentMember, current_time: CurrentTime
) -> None:
    unread_ids = (
        select_visible_notifications(current_member)
        .with_only_columns(Notification.id)
        .where(Notification.read_at.is_(None), Notification.created_at <= read_receipt.read_until)
    )
    await db_session.execute(update(Notification).where(Notification.id.in_(unread_ids)).values(read_at=current_time))
