"""Index each member's clients, in place of the columns that two time indexes included for that purpose."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index(
        "ix_appointments_member_id_client_id",
        "appointments",
        ["member_id", "client_id"],
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    for column_name in ("member_id", "client_id"):
        index_name = f"ix_appointments_{column_name}_starts_at"
        op.drop_index(index_name, "appointments")
        op.create_index(index_name, "appointments", [column_name, "starts_at"])
