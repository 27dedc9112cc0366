from sqlalchemy import Select, or_

from app.appointments.models import Appointment
from app.appointments.visibility import select_visible_appointments
from app.members.models import Member
from app.messaging.models import CONTENT_CLIENT_ID, MessageKind, MessageLog


def select_visible_message_logs(current_member: Member) -> Select[MessageLog]:
    """A member sees the messages of the appointments that they see. A partial member sees none of a replaced client."""
    query = (
        select_visible_appointments(current_member)
        .with_only_columns(MessageLog)
        .join_from(MessageLog, Appointment)
        .where(MessageLog.business_id == current_member.business_id, MessageLog.kind != MessageKind.ACCOUNT)
    )
    if current_member.has_full_access:
        return query
    return query.where(or_(CONTENT_CLIENT_ID.is_(None), Appointment.client_id == CONTENT_CLIENT_ID))
