from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiSchema, Email, MediumText, Name, ShortText
from app.core.time_zones import MINUTES_PER_DAY
from app.members.models import MEMBER_COLORS, MemberRole, MemberStatus
from app.services.models import MIN_DURATION_MIN


class MemberUpsert(ApiSchema):
    """An invite requires email, displayName and role. On update, an omitted field keeps its stored value."""

    email: Email = Field(default="", description="Read-only once the member has an account.")
    display_name: Name = ""
    role: MemberRole = MemberRole.PARTIAL
    status: MemberStatus | None = Field(default=None, description="`deactivated` deactivates; `active` reactivates.")
    color: str = Field(default=MEMBER_COLORS[0], pattern=r"^#[0-9A-Fa-f]{6}$")
    biography: MediumText = ""
    license_number: ShortText = ""
    max_daily_booked_min: int | None = Field(default=None, ge=MIN_DURATION_MIN, le=MINUTES_PER_DAY)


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
    invite_expires_at: datetime | None


class MemberWorkloadResponse(ApiSchema):
    future_appointment_count: int


class MemberWriteResponse(MemberResponse):
    invite_token: str | None = Field(default=None, description="Set when this request sent an invite.")
