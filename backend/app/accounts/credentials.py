"""Changes to the password and email of a signed-in account."""

from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.schemas import EmailCorrection, PasswordConfirmation
from app.auth.attempt_limits import CODE_REQUEST_LIMIT
from app.auth.email_codes import redeem_code, send_code
from app.auth.models import CodePurpose, EmailCode, User
from app.auth.sign_in import authenticate_password
from app.core.errors import InvalidCredentialsError, InvalidTransitionError, ValidationFailedError
from app.members.models import Member


async def confirm_password(
    db_session: AsyncSession, user: User, confirmation: PasswordConfirmation, current_time: datetime
) -> None:
    """Require the password, so that holding an unlocked phone is not enough. Commits db_session first."""
    if user.password_hash is None:
        return
    try:
        await authenticate_password(db_session, user.email, confirmation.current_password, current_time)
    except InvalidCredentialsError as error:
        raise ValidationFailedError({"currentPassword": "That isn’t your password."}) from error


def check_email_is_unverified(user: User) -> None:
    if user.email_verified_at:
        raise InvalidTransitionError(f"email was verified at {user.email_verified_at}")


async def apply_email_verification(db_session: AsyncSession, user: User, code: str, current_time: datetime) -> None:
    verified_user = await redeem_code(db_session, user.email, CodePurpose.EMAIL_VERIFICATION, code, current_time)
    verified_user.email_verified_at = current_time


async def apply_email_correction(
    db_session: AsyncSession, user: User, correction: EmailCorrection, current_time: datetime
) -> None:
    """Replace an unverified email, void the codes sent to it, and send a verification code to the new one."""
    await CODE_REQUEST_LIMIT.count_attempt(db_session, correction.email, current_time)
    await confirm_password(db_session, user, correction, current_time)
    check_email_is_unverified(user)
    try:
        await db_session.execute(update(User).where(User.id == user.id).values(email=correction.email))
        await db_session.execute(update(Member).where(Member.user_id == user.id).values(email=correction.email))
    except IntegrityError as error:
        raise ValidationFailedError({"email": "This email can’t be used. Try another one."}) from error
    await db_session.execute(delete(EmailCode).where(EmailCode.user_id == user.id))
    await send_code(db_session, correction.email, CodePurpose.EMAIL_VERIFICATION, current_time)
