from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.businesses.models import Business
from app.core.database import BusinessRecord

MEMBER_COLORS = ("#7C3AED", "#047857", "#BE185D", "#1D4ED8", "#B45309", "#4F46E5")


class MemberRole(StrEnum):
    OWNER = auto()
    FULL = auto()
    PARTIAL = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class Member(BusinessRecord):
    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("business_id", "email"),)

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus]
    color: Mapped[str]
    biography: Mapped[str] = mapped_column(default="")
    license_number: Mapped[str] = mapped_column(default="")
    max_daily_booked_min: Mapped[int | None]
    invite_token_hash: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    inviter_member_id: Mapped[UUID | None]
    last_selected_at: Mapped[datetime | None]

    business: Mapped[Business] = relationship(lazy="raise_on_sql", innerjoin=True)

    @property
    def has_full_access(self) -> bool:
        return self.role != MemberRole.PARTIAL
