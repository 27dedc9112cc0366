from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from app.businesses.schemas import BusinessCreate, BusinessResponse
from app.core.schemas import ApiSchema, Email, Name, ShortText
from app.members.models import MemberRole
from app.members.schemas import MemberResponse

Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]


class SignUpRequest(ApiSchema):
    email: Email
    password: NewPassword
    display_name: Name
    business: BusinessCreate


class EmailRequest(ApiSchema):
    email: Email


class SignInRequest(EmailRequest):
    password: Password


class CodeSignInRequest(EmailRequest):
    code: ShortText


class PasswordResetRequest(CodeSignInRequest):
    password: NewPassword


class InviteRequest(ApiSchema):
    invite_token: ShortText


class InviteAcceptRequest(InviteRequest):
    password: NewPassword
    display_name: Name


class InvitePreviewResponse(ApiSchema):
    business_name: str
    email: str
    display_name: str
    role: MemberRole


class SessionRenewal(ApiSchema):
    device_name: ShortText = ""


class MembershipSwitchRequest(ApiSchema):
    member_id: UUID


class SessionResponse(ApiSchema):
    member: MemberResponse
    business: BusinessResponse


class SignInResponse(SessionResponse):
    token: str
