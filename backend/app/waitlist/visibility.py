from sqlalchemy import Select, select

from app.members.models import Member
from app.waitlist.models import WaitlistEntry


def select_visible_entries(current_member: Member) -> Select[WaitlistEntry]:
    """A partial member sees only the entries that ask for them."""
    query = select(WaitlistEntry).where(WaitlistEntry.business_id == current_member.business_id)
    return query if current_member.has_full_access else query.where(WaitlistEntry.member_id == current_member.id)
