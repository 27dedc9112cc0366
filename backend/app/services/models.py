from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from app.core.database import BusinessRecord
from app.core.text import fold_text

MIN_DURATION_MIN = 15
MAX_DURATION_MIN = 240
MAX_BUFFER_MIN = 60


class Service(BusinessRecord):
    """A treatment that a client can book."""

    __tablename__ = "services"
    __table_args__ = (
        Index(None, "business_id"),
        CheckConstraint(f"duration_min BETWEEN {MIN_DURATION_MIN} AND {MAX_DURATION_MIN}", name="duration"),
        CheckConstraint(f"buffer_min BETWEEN 0 AND {MAX_BUFFER_MIN}", name="buffer"),
        CheckConstraint("price_cents >= 0", name="price"),
    )

    name: Mapped[str]
    description: Mapped[str]
    duration_min: Mapped[int]
    buffer_min: Mapped[int]
    price_cents: Mapped[int]
    deposit_cents: Mapped[int | None]
    online_bookable: Mapped[bool]
    member_ids: Mapped[list[UUID]]
    archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = mapped_column(server_default="")

    @validates("name")
    def update_search_text(self, _key: str, name: str) -> str:
        self.search_text = fold_text(name)
        return name
