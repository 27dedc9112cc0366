from sqlalchemy import Select, select

from app.members.models import Member
from app.scheduling.models import AvailabilityRule, TimeOff


def select_visible_availability_rules(current_member: Member) -> Select[AvailabilityRule]:
    """A partial member sees only their own work hours."""
    query = select(AvailabilityRule).where(AvailabilityRule.business_id == current_member.business_id)
    return query if current_member.has_full_access else query.where(AvailabilityRule.member_id == current_member.id)


def select_visible_time_off(current_member: Member) -> Select[TimeOff]:
    """A partial member sees only their own time off."""
    query = select(TimeOff).where(TimeOff.business_id == current_member.business_id)
    return query if current_member.has_full_access else query.where(TimeOff.member_id == current_member.id)
