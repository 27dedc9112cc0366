from uuid import UUID

from app.businesses.models import Business
from app.core.errors import NotFoundError
from app.members.models import Member


def get_visible_business(current_member: Member, business_id: UUID) -> Business:
    if business_id != current_member.business_id:
        raise NotFoundError(f"businesses has no row with id={business_id}")
    return current_member.business
