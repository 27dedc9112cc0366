from sqlalchemy import Select, or_, select

from app.members.models import Member
from app.notifications.models import Notification


def select_visible_notifications(current_member: Member) -> Select[Notification]:
    """A user with several memberships does not see the notifications of their other businesses."""
    return select(Notification).where(
        Notification.user_id == current_member.user_id,
        or_(Notification.business_id == current_member.business_id, Notification.business_id.is_(None)),
    )
