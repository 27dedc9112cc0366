from sqlalchemy import Select, select

from app.members.models import Member
from app.support.models import SupportConversation, SupportMessage


def select_visible_support_messages(current_member: Member) -> Select[SupportMessage]:
    """A conversation is private to its member, whatever a colleague's role."""
    return select(SupportMessage).join(SupportConversation).where(SupportConversation.member_id == current_member.id)
