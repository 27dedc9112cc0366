"""Inserts the members that most tests start with. One transaction is much faster than the equivalent requests."""

from datetime import UTC, datetime

from app.auth.models import User
from app.auth.passwords import hash_password
from app.auth.sign_in import start_session
from app.businesses.models import Business
from app.businesses.schemas import BusinessUpdate
from app.members.models import MEMBER_COLORS, Member, MemberRole, MemberStatus
from app.scheduling.models import AvailabilityRule
from tests.support.actors import PASSWORD, Actor, build_sign_up_body, generate_email
from tests.support.factories import PUBLISHED_SETTINGS, WORK_END_MIN, WORK_START_MIN


async def insert_member(db_session, http_client, user, **column_values):
    """Insert user with an active membership and the hours 09:00-17:00 on every day, and return them signed in."""
    db_session.add(user)
    await db_session.flush()
    member = Member(user_id=user.id, email=user.email, status=MemberStatus.ACTIVE, **column_values)
    db_session.add(member)
    await db_session.flush()
    hours = {
        "business_id": member.business_id,
        "member_id": member.id,
        "start_min": WORK_START_MIN,
        "end_min": WORK_END_MIN,
    }
    db_session.add_all(AvailabilityRule(weekday=weekday, **hours) for weekday in range(7))
    session = start_session(db_session, member, "", datetime.now(UTC))
    return Actor(http_client, **session.model_dump(mode="json", by_alias=True))


async def add_owner(context, http_client, name, slug):
    """Insert a published practice, and return its owner, whose account has PASSWORD."""
    fields = build_sign_up_body(name=name, slug=slug)["business"] | PUBLISHED_SETTINGS
    business = Business(**BusinessUpdate.model_validate(fields).model_dump(exclude_unset=True))
    user = User(email=generate_email(), password_hash=await hash_password(PASSWORD))
    profile = {"display_name": "Maya Okafor", "role": MemberRole.OWNER, "color": MEMBER_COLORS[0]}
    async with context.session_factory.begin() as db_session:
        return await insert_member(db_session, http_client, user, business=business, **profile)


async def add_member(context, owner, role, display_name):
    """Insert a colleague of owner, whose account is verified and has no password."""
    user = User(email=generate_email(), email_verified_at=datetime.now(UTC))
    profile = {"display_name": display_name, "role": role, "color": MEMBER_COLORS[1]}
    async with context.session_factory.begin() as db_session:
        business = await db_session.get_one(Business, owner.business["id"])
        return await insert_member(db_session, owner.http_client, user, business=business, **profile)
