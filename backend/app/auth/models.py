from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.database import Base, Record
from app.members.models import Member


class User(Record):
    """An account. It has one Member row in each business where the person works."""

    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]


class AuthSession(Record):
    """One signed-in device, acting as one member."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    user_agent: Mapped[str] = mapped_column(default="")
    device_name: Mapped[str] = mapped_column(default="")
    renewed_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship(lazy="raise_on_sql", innerjoin=True)


class RevokedToken(Base):
    """Outlives its session, account and business, so that the device is still told to erase its cached records."""

    __tablename__ = "revoked_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    PASSWORD_RESET = auto()
    EMAIL_VERIFICATION = auto()


class EmailCode(Record):
    """The latest single-use code that was sent to one address for one purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    email: Mapped[str]
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
