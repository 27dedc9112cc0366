"""Seeds the demo practice."""

from datetime import UTC, datetime

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import AuthSession, User
from app.auth.sessions import SESSION_LIFETIME
from app.core.context import ServerContext
from app.core.tokens import hash_token
from app.members.models import Member
from dev.demo.appointments import create_appointments
from dev.demo.booking_blocks import create_booking_block
from dev.demo.clients import create_clients
from dev.demo.intake_forms import create_intake_forms
from dev.demo.invites import create_invite
from dev.demo.logins import OWNER_EMAIL, OWNER_SESSION_TOKEN
from dev.demo.messages import create_messages
from dev.demo.payments import create_payments
from dev.demo.practice import STAFF, create_practice
from dev.demo.series import create_series
from dev.demo.soap_notes import create_soap_notes
from dev.demo.support import create_support_conversation
from dev.demo.time_off import create_time_off
from dev.demo.waitlist import create_waitlist_entries


async def create_demo_records(db_session: AsyncSession, current_time: datetime) -> None:
    practice = await create_practice(db_session, current_time)
    clients = await create_clients(db_session, practice)
    appointments = await create_appointments(db_session, practice, clients)
    await create_soap_notes(db_session, practice, clients, appointments)
    await create_time_off(db_session, practice)
    await create_invite(db_session, practice)
    await create_payments(db_session, practice, appointments)
    await create_series(db_session, practice, appointments)
    await create_messages(db_session, practice, clients, appointments)
    await create_support_conversation(db_session, practice)
    await create_waitlist_entries(db_session, practice)
    await create_intake_forms(db_session, practice, clients)
    await create_booking_block(db_session, practice)


async def renew_fixed_session(db_session: AsyncSession, current_time: datetime) -> None:
    token_hash = hash_token(OWNER_SESSION_TOKEN)
    await db_session.execute(delete(AuthSession).where(AuthSession.token_hash == token_hash))
    owner = await db_session.scalar(select(Member).where(Member.email == OWNER_EMAIL).order_by(Member.created_at))
    if owner:
        expires_at = current_time + SESSION_LIFETIME
        db_session.add(
            AuthSession(user_id=owner.user_id, member_id=owner.id, token_hash=token_hash, expires_at=expires_at)
        )


async def seed_demo_practice(context: ServerContext) -> None:
    """Create the demo practice unless one of its accounts exists, and make OWNER_SESSION_TOKEN valid."""
    current_time = datetime.now(UTC)
    async with context.session_factory.begin() as db_session:
        # Several development servers can start on one database at once.
        await db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(OWNER_EMAIL))))
        demo_emails = [email for email, *_ in STAFF]
        if not await db_session.scalar(select(User.id).where(User.email.in_(demo_emails))):
            await create_demo_records(db_session, current_time)
        await renew_fixed_session(db_session, current_time)
