from uuid import UUID

from app.core.schemas import ApiSchema
from app.members.models import MemberRole, MemberStatus


class MemberResponse(ApiSchema):
    id: UUID
    business_id: UUID
    user_id: UUID | None
    email: str
    display_name: str
    role: MemberRole
    status: MemberStatus
    has_full_access: bool
    color: str
    biography: str
    license_number: str
    max_daily_booked_min: int | None
