from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Record


class IdempotencyRecord(Record):
    """The response that a member's request with an Idempotency-Key produced."""

    __tablename__ = "idempotency_records"
    __table_args__ = (UniqueConstraint("member_id", "key", "request_path"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    key: Mapped[str]
    request_path: Mapped[str]
    response_body: Mapped[dict[str, Any]]
