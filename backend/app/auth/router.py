from datetime import datetime

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.dependencies import CurrentMember, CurrentSession
from app.auth.schemas import SessionResponse, SignInRequest, SignInResponse, SignUpRequest
from app.auth.sessions import create_session
from app.auth.sign_in import authenticate_password, get_latest_membership
from app.auth.sign_up import create_business_with_owner
from app.core.dependencies import CurrentTime, DbSession
from app.core.resources import Resource
from app.members.models import Member
from app.rate_limits.limiter import PUBLIC_RATE_LIMIT

router = APIRouter(prefix="/auth")


def start_session(db_session: AsyncSession, member: Member, current_time: datetime) -> SignInResponse:
    member.last_selected_at = current_time
    token = create_session(db_session, member, current_time)
    return SignInResponse.model_validate({"token": token, "member": member, "business": member.business})


@router.post("/signup", dependencies=[PUBLIC_RATE_LIMIT])
async def sign_up(sign_up_request: SignUpRequest, db_session: DbSession, current_time: CurrentTime) -> SignInResponse:
    owner = await create_business_with_owner(db_session, sign_up_request)
    return start_session(db_session, owner, current_time)


@router.post("/login", dependencies=[PUBLIC_RATE_LIMIT])
async def sign_in(sign_in_request: SignInRequest, db_session: DbSession, current_time: CurrentTime) -> SignInResponse:
    user = await authenticate_password(db_session, sign_in_request.email, sign_in_request.password)
    return start_session(db_session, await get_latest_membership(db_session, user), current_time)


@router.post("/logout", status_code=204)
async def sign_out(db_session: DbSession, current_session: CurrentSession) -> None:
    await db_session.delete(current_session)


@router.get("/session", tags=[Resource.ACCOUNT, Resource.BUSINESSES, Resource.MEMBERS])
async def get_session(current_member: CurrentMember) -> SessionResponse:
    return SessionResponse.model_validate({"member": current_member, "business": current_member.business})
