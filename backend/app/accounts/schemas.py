from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.auth.schemas import NewPassword
from app.core.schemas import ApiSchema, Email, ShortText
from app.members.models import MemberRole


class MembershipResponse(ApiSchema):
    member_id: UUID
    business_name: str
    role: MemberRole


class AccountResponse(ApiSchema):
    email: str
    is_email_verified: bool
    has_password: bool
    memberships: list[MembershipResponse]


class PasswordConfirmation(ApiSchema):
    current_password: str = Field(default="", max_length=200, description="Ignored when the account has no password.")


class PasswordUpdate(PasswordConfirmation):
    new_password: NewPassword


class EmailCorrection(PasswordConfirmation):
    email: Email


class EmailVerification(ApiSchema):
    code: ShortText


class DeviceResponse(ApiSchema):
    id: UUID
    name: str
    is_browser: bool
    is_current: bool
    last_used_at: datetime
