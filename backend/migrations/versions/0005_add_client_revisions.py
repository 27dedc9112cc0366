"""Number each write to a client, so that the latest one in a partition is one index lookup."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("clients", sa.Column("revision", sa.BigInteger(), sa.Identity(), nullable=False))
    op.create_index(
        "ix_clients_partition_revision", "clients", ["business_id", sa.text("left(id::text, 1)"), "revision"]
    )
