"""Creates accounts, and a business with its owner."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.email_codes import send_code
from app.auth.models import CodePurpose, User
from app.auth.passwords import hash_password
from app.auth.schemas import SignUpRequest
from app.auth.sign_in import authenticate_password
from app.businesses.models import Business
from app.businesses.slugs import generate_slug
from app.members.models import MEMBER_COLORS, Member, MemberRole, MemberStatus


async def get_or_create_user(db_session: AsyncSession, email: str, password: str, current_time: datetime) -> User:
    """Create the account for email and send its verification code.

    When the account exists, password must be its current password, and db_session is committed first.
    """
    if await db_session.scalar(select(User.id).where(User.email == email)):
        return await authenticate_password(db_session, email, password, current_time)
    user = User(email=email, password_hash=await hash_password(password))
    db_session.add(user)
    await db_session.flush()
    await send_code(db_session, email, CodePurpose.EMAIL_VERIFICATION, current_time)
    return user


async def create_business_with_owner(
    db_session: AsyncSession, sign_up_request: SignUpRequest, current_time: datetime
) -> Member:
    user = await get_or_create_user(db_session, sign_up_request.email, sign_up_request.password, current_time)
    slug = await generate_slug(db_session, sign_up_request.business.name)
    owner = Member(
        business=Business(**sign_up_request.business.model_dump(), slug=slug),
        user_id=user.id,
        email=user.email,
        display_name=sign_up_request.display_name,
        role=MemberRole.OWNER,
        status=MemberStatus.ACTIVE,
        color=MEMBER_COLORS[0],
    )
    db_session.add(owner)
    await db_session.flush()
    return owner
