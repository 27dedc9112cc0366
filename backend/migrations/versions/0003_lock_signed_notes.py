"""Refuse every change to a signed SOAP note except appending addenda."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION protect_signed_note() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            mutable_columns text[] := ARRAY['addenda', 'version', 'updated_at'];
        BEGIN
            IF TG_OP = 'DELETE' THEN
                -- Only the cascade from a deleted business removes a signed note.
                IF NOT EXISTS (SELECT FROM businesses WHERE id = OLD.business_id) THEN
                    RETURN OLD;
                END IF;
            ELSIF to_jsonb(NEW) - mutable_columns = to_jsonb(OLD) - mutable_columns AND NOT EXISTS (
                SELECT FROM generate_series(0, jsonb_array_length(OLD.addenda) - 1) AS addendum_index
                WHERE NEW.addenda -> addendum_index IS DISTINCT FROM OLD.addenda -> addendum_index
            ) THEN
                RETURN NEW;
            END IF;
            RAISE check_violation USING MESSAGE = format('soap_notes id=%s has status=signed', OLD.id);
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER protect_signed_note BEFORE UPDATE OR DELETE ON soap_notes
        FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION protect_signed_note()
    """)
