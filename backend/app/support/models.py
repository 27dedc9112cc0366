from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.database import BusinessRecord, Record
from app.members.models import Member


class SupportAgent(Record):
    """A person on the operator's support team. An agent belongs to no business and cannot use the API."""

    __tablename__ = "support_agents"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]


class SupportAgentSession(Record):
    """One browser that is signed in to the console."""

    __tablename__ = "support_agent_sessions"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("support_agents.id", ondelete="CASCADE"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    last_heartbeat_at: Mapped[datetime]

    agent: Mapped[SupportAgent] = relationship(lazy="joined", innerjoin=True)


class SupportConversation(BusinessRecord):
    """One member's chat with the support team."""

    __tablename__ = "support_conversations"
    __table_args__ = (Index(None, "business_id"), Index(None, "closed_at", "waiting_since"))

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), unique=True)
    # The time of the member's oldest unanswered message.
    waiting_since: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship(lazy="raise_on_sql", innerjoin=True)


class SupportMessage(BusinessRecord):
    __tablename__ = "support_messages"
    __table_args__ = (Index(None, "business_id"), Index(None, "conversation_id", "created_at", "id"))

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("support_conversations.id", ondelete="CASCADE"))
    # None for the member's own messages.
    agent_name: Mapped[str | None]
    text: Mapped[str]
    is_emailed: Mapped[bool] = mapped_column(default=False)
    is_unread: Mapped[bool] = mapped_column(default=False)
