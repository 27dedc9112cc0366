from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Identity, Index, Text, event, func, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import BusinessRecord, assign_columns
from app.core.text import fold_text

# Folding can lengthen a name, and a B-tree entry, which holds it twice, is limited to 2,704 bytes.
MAX_INDEXED_NAME_LENGTH = 250


class Client(BusinessRecord):
    __tablename__ = "clients"
    __table_args__ = (
        # The included columns let a search for a common or short term read this index alone, in list order.
        Index(
            None, "business_id", "sort_name", "id", postgresql_include=["search_text", "deleted_at", "owner_member_id"]
        ),
        Index(None, "business_id", "deleted_at"),
        Index(None, "business_id", "email"),
        Index("ix_clients_partition_revision", "business_id", text("left(id::text, 1)"), "revision"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )

    first_name: Mapped[str]
    last_name: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    medical_alerts: Mapped[str] = mapped_column(default="")
    # app.intake_forms.submissions derives these two columns from the client's forms.
    reported_alerts: Mapped[str] = mapped_column(default="")
    intake_submitted_at: Mapped[datetime | None]
    sms_opt_in: Mapped[bool] = mapped_column(default=False)
    email_opt_in: Mapped[bool] = mapped_column(default=True)
    owner_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    version: Mapped[int] = mapped_column(default=1)
    # Every write takes the next number. Writers hold the business lock, so a business's numbers commit in order.
    revision: Mapped[int] = mapped_column(BigInteger, Identity(), onupdate=text("DEFAULT"))
    deleted_at: Mapped[datetime | None]
    sort_name: Mapped[str] = mapped_column(Text(collation="C"))
    search_text: Mapped[str]

    @hybrid_property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name or ''}".strip()

    @full_name.inplace.expression
    @classmethod
    def _full_name_expression(cls) -> ColumnElement[str]:
        return func.rtrim(cls.first_name + " " + cls.last_name, type_=Text)


def build_search_columns(full_name: str, email: str | None, phone: str | None) -> dict[str, str]:
    """Return sort_name and search_text. Bulk statements bypass ORM events, so they call this directly."""
    sort_name = fold_text(full_name)[:MAX_INDEXED_NAME_LENGTH]
    return {"sort_name": sort_name, "search_text": " ".join(filter(None, [sort_name, email, phone]))}


@event.listens_for(Client, "before_insert")
@event.listens_for(Client, "before_update")
def update_search_columns(_mapper: object, _connection: object, client: Client) -> None:
    assign_columns(client, build_search_columns(client.full_name, client.email, client.phone))
