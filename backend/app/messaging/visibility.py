from sqlalchemy import Select, func

from app.appointments.models import Appointment
from app.appointments.visibility import select_visible_appointments
from app.members.models import Member
from app.messaging.models import CONTENT_CLIENT_ID, ContentFormat, MessageKind, MessageLog


def select_visible_message_logs(current_member: Member) -> Select[MessageLog]:
    """A member sees the messages of the appointments that they see.

    A partial member sees none of a replaced client or member.
    """
    query = (
        select_visible_appointments(current_member)
        .with_only_columns(MessageLog)
        .join_from(MessageLog, Appointment)
        .where(MessageLog.business_id == current_member.business_id, MessageLog.kind != MessageKind.ACCOUNT)
    )
    if current_member.has_full_access:
        return query
    # For the equivalent IS NULL OR = condition, the planner expects almost no match and scans the whole table.
    is_about_current_client = func.coalesce(Appointment.client_id == CONTENT_CLIENT_ID, True)
    is_for_client_or_self = (MessageLog.content_format != ContentFormat.MEMBER_NOTICE) | (
        MessageLog.content["member_id"].as_string() == str(current_member.id)
    )
    return query.where(is_about_current_client, is_for_client_or_self)
