"""Index a business's recent notes, for the list of sessions without one."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "ix_soap_notes_business_id_created_at",
        "soap_notes",
        ["business_id", "created_at"],
        postgresql_include=["appointment_id"],
    )
