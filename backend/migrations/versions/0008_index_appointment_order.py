"""Add the id to the index of a business's appointments, so that a list needs no sort."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index("ix_appointments_business_id_starts_at_id", "appointments", ["business_id", "starts_at", "id"])
    op.drop_index("ix_appointments_business_id_starts_at", "appointments")
