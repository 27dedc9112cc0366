"""The demo business, with its staff, work hours and services."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.models import User
from app.auth.passwords import hash_password
from app.businesses.models import Business
from app.members.models import MEMBER_COLORS, Member, MemberRole, MemberStatus
from app.scheduling.models import AvailabilityRule
from app.services.models import Service
from dev.demo.logins import DEMO_PASSWORD, FULL_MEMBER_EMAIL, OWNER_EMAIL, PARTIAL_MEMBER_EMAIL

STAFF = (
    (OWNER_EMAIL, "Maya Okafor", MemberRole.OWNER, "Twelve years in practice, with a focus on neck and back pain."),
    (FULL_MEMBER_EMAIL, "Daniel Reyes", MemberRole.FULL, "Sports massage and recovery for runners and cyclists."),
    (PARTIAL_MEMBER_EMAIL, "Priya Shah", MemberRole.PARTIAL, "Reflexologist and Reiki master with a gentle touch."),
)
WORK_WEEKDAYS = range(1, 7)
# One (start_min, end_min) for each entry of STAFF.
WORK_HOURS = ((540, 1020), (570, 1080), (600, 960))
# name, description, duration_min, price_cents, indexes into STAFF
SERVICES = (
    ("Deep tissue", "Focused work for lasting tension.", 60, 9500, (0, 1)),
    ("Swedish", "Long, flowing strokes to unwind.", 60, 8500, (0, 1, 2)),
    ("Hot stone", "Warm basalt stones, full body.", 90, 14000, (0, 1)),
    ("Sports", "Stretching and recovery around your training.", 60, 9500, (1,)),
    ("Reflexology", "Pressure points of the feet and hands.", 45, 6500, (2,)),
    ("Reiki", "Light-touch energy work, fully clothed.", 60, 7500, (2,)),
)


@dataclass(frozen=True)
class DemoPractice:
    business: Business
    members: list[Member]
    services: list[Service]
    current_time: datetime


def build_business() -> Business:
    return Business(
        name="Alder Street Bodywork",
        slug="alder-street-bodywork",
        description="Therapeutic massage, reflexology and Reiki from three licensed therapists, in a quiet studio.",
        time_zone="America/Los_Angeles",
        currency="USD",
        country_code="US",
        street_address="12 Alder Street",
        city="Portland",
        region="Oregon",
        postal_code="97205",
        phone="+15035550100",
        contact_email="hello@example.com",
        contact_message="Please call us at (503) 555-0100 and we’ll do our best to help.",
        is_published=True,
        directory_listed=True,
    )


async def create_members(db_session: AsyncSession, business: Business, current_time: datetime) -> list[Member]:
    password_hash = await hash_password(DEMO_PASSWORD)
    members = []
    for index, (email, display_name, role, biography) in enumerate(STAFF):
        user = User(email=email, password_hash=password_hash, email_verified_at=current_time)
        db_session.add(user)
        await db_session.flush()
        member = Member(
            business=business,
            user_id=user.id,
            email=email,
            display_name=display_name,
            role=role,
            status=MemberStatus.ACTIVE,
            color=MEMBER_COLORS[index],
            biography=biography,
            license_number=f"LMT {20418 + 1375 * index}",
        )
        db_session.add(member)
        await db_session.flush()
        members.append(member)
    return members


async def create_practice(db_session: AsyncSession, current_time: datetime) -> DemoPractice:
    business = build_business()
    members = await create_members(db_session, business, current_time)
    db_session.add_all(
        AvailabilityRule(
            business_id=business.id, member_id=member.id, weekday=weekday, start_min=start_min, end_min=end_min
        )
        for member, (start_min, end_min) in zip(members, WORK_HOURS, strict=True)
        for weekday in WORK_WEEKDAYS
    )
    services = [
        Service(
            business_id=business.id,
            name=name,
            description=description,
            duration_min=duration_min,
            buffer_min=15,
            price_cents=price_cents,
            online_bookable=True,
            member_ids=[members[index].id for index in member_indexes],
        )
        for name, description, duration_min, price_cents, member_indexes in SERVICES
    ]
    db_session.add_all(services)
    await db_session.flush()
    return DemoPractice(business, members, services, current_time)
