from typing import Annotated

from pydantic import StringConstraints

from app.businesses.schemas import BusinessCreate, BusinessResponse
from app.core.schemas import ApiSchema, Email, Name
from app.members.schemas import MemberResponse

Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]


class SignUpRequest(ApiSchema):
    email: Email
    password: NewPassword
    display_name: Name
    business: BusinessCreate


class SignInRequest(ApiSchema):
    email: Email
    password: Password


class SessionResponse(ApiSchema):
    member: MemberResponse
    business: BusinessResponse


class SignInResponse(SessionResponse):
    token: str
