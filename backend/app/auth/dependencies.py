"""Resolves the bearer token to a member, and restricts routes by role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.models import AuthSession, User
from app.auth.sessions import authenticate_token
from app.core.dependencies import CurrentTime, DbSession
from app.core.errors import AccessDeniedError, InvalidSessionError
from app.members.models import Member, MemberRole

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_session(
    credentials: BearerCredentials, db_session: DbSession, current_time: CurrentTime
) -> AuthSession:
    if credentials is None:
        raise InvalidSessionError("Authorization header has no bearer token")
    return await authenticate_token(db_session, credentials.credentials, current_time)


CurrentSession = Annotated[AuthSession, Depends(get_current_session)]


async def get_current_user(current_session: CurrentSession, db_session: DbSession) -> User:
    return await db_session.get_one(User, current_session.user_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_member(current_session: CurrentSession) -> Member:
    return current_session.member


CurrentMember = Annotated[Member, Depends(get_current_member)]


async def get_full_access_member(current_member: CurrentMember) -> Member:
    if not current_member.has_full_access:
        raise AccessDeniedError(f"operation requires role=owner or role=full, got role={current_member.role}")
    return current_member


async def get_owner_member(current_member: CurrentMember) -> Member:
    if current_member.role != MemberRole.OWNER:
        raise AccessDeniedError(f"operation requires role=owner, got role={current_member.role}")
    return current_member


FullAccessMember = Annotated[Member, Depends(get_full_access_member)]
OwnerMember = Annotated[Member, Depends(get_owner_member)]
