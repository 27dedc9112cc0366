"""The routes that open a session without having one."""

from fastapi import APIRouter

from app.auth.email_codes import request_code
from app.auth.invite_acceptance import accept_invite_with_password
from app.auth.models import CodePurpose
from app.auth.recovery import apply_password_reset, authenticate_code
from app.auth.schemas import (
    CodeSignInRequest,
    EmailRequest,
    InviteAcceptRequest,
    InvitePreviewResponse,
    InviteRequest,
    PasswordResetRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
)
from app.auth.sign_in import authenticate_password, get_latest_membership, start_session
from app.auth.sign_up import create_business_with_owner
from app.auth.user_agents import UserAgent
from app.core.dependencies import CurrentTime, DbSession
from app.members.invites import get_invited_member
from app.rate_limits.limiter import PUBLIC_RATE_LIMIT

router = APIRouter(prefix="/auth", dependencies=[PUBLIC_RATE_LIMIT])


@router.post("/signup")
async def sign_up(
    request: SignUpRequest, db_session: DbSession, user_agent: UserAgent, current_time: CurrentTime
) -> SignInResponse:
    owner = await create_business_with_owner(db_session, request, current_time)
    return start_session(db_session, owner, user_agent, current_time)


@router.post("/login")
async def sign_in(
    request: SignInRequest, db_session: DbSession, user_agent: UserAgent, current_time: CurrentTime
) -> SignInResponse:
    user = await authenticate_password(db_session, request.email, request.password, current_time)
    return start_session(db_session, await get_latest_membership(db_session, user), user_agent, current_time)


@router.post("/magic", status_code=202)
async def request_sign_in_code(request: EmailRequest, db_session: DbSession, current_time: CurrentTime) -> None:
    """The response is the same whether or not the email has an account."""
    await request_code(db_session, request.email, CodePurpose.SIGN_IN, current_time)


@router.post("/magic/verify")
async def sign_in_with_code(
    request: CodeSignInRequest, db_session: DbSession, user_agent: UserAgent, current_time: CurrentTime
) -> SignInResponse:
    user = await authenticate_code(db_session, request, current_time)
    return start_session(db_session, await get_latest_membership(db_session, user), user_agent, current_time)


@router.post("/password-reset", status_code=202)
async def request_password_reset(request: EmailRequest, db_session: DbSession, current_time: CurrentTime) -> None:
    """The response is the same whether or not the email has an account."""
    await request_code(db_session, request.email, CodePurpose.PASSWORD_RESET, current_time)


@router.post("/password-reset/verify")
async def reset_password(
    request: PasswordResetRequest, db_session: DbSession, user_agent: UserAgent, current_time: CurrentTime
) -> SignInResponse:
    user = await apply_password_reset(db_session, request, current_time)
    return start_session(db_session, await get_latest_membership(db_session, user), user_agent, current_time)


@router.post("/invite/preview")
async def preview_invite(
    request: InviteRequest, db_session: DbSession, current_time: CurrentTime
) -> InvitePreviewResponse:
    """Describe an invite without consuming it. It is a POST so that guesses count against the rate limit."""
    member = await get_invited_member(db_session, request.invite_token, current_time)
    return InvitePreviewResponse(
        business_name=member.business.name, email=member.email, display_name=member.display_name, role=member.role
    )


@router.post("/invite/accept")
async def accept_invite(
    request: InviteAcceptRequest, db_session: DbSession, user_agent: UserAgent, current_time: CurrentTime
) -> SignInResponse:
    """When the invited email already has an account, password must be that account's password."""
    member = await accept_invite_with_password(db_session, request, current_time)
    return start_session(db_session, member, user_agent, current_time)
