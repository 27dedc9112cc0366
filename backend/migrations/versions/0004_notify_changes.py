"""Send "<business id>:<resource name>" on the channel resource_changes when a row that the app shows is written.

PostgreSQL delivers notifications at commit, and delivers equal ones from one transaction once.
"""

from alembic import op

revision = "0004"
down_revision = "0003"

# By trigger function: the query that selects the businesses that show changed_row.
BUSINESS_ID_QUERIES = {
    "notify_business_change": "SELECT changed_row.id",
    "notify_business_row_change": "SELECT changed_row.business_id",
    "notify_member_row_change": "SELECT business_id FROM members WHERE id = changed_row.member_id",
    "notify_user_change": "SELECT business_id FROM members WHERE user_id = changed_row.id",
    "notify_user_row_change": "SELECT business_id FROM members WHERE user_id = changed_row.user_id",
}

# Table name, trigger function, resource name.
TRIGGERS = [
    ("appointments", "notify_business_row_change", "appointments"),
    ("auth_sessions", "notify_user_row_change", "account"),
    ("availability_rules", "notify_business_row_change", "availability"),
    ("booking_blocks", "notify_business_row_change", "clients"),
    ("businesses", "notify_business_change", "businesses"),
    ("calendar_feeds", "notify_member_row_change", "account"),
    ("clients", "notify_business_row_change", "clients"),
    ("intake_forms", "notify_business_row_change", "intake_forms"),
    ("members", "notify_business_row_change", "members"),
    ("message_logs", "notify_business_row_change", "message_logs"),
    ("notifications", "notify_business_row_change", "notifications"),
    ("payments", "notify_business_row_change", "payments"),
    ("reminder_settings", "notify_business_row_change", "reminder_settings"),
    ("services", "notify_business_row_change", "services"),
    ("slot_holds", "notify_business_row_change", "appointments"),
    ("soap_notes", "notify_business_row_change", "soap_notes"),
    ("support_messages", "notify_business_row_change", "support"),
    ("time_off", "notify_business_row_change", "availability"),
    ("users", "notify_user_change", "account"),
    ("waitlist_entries", "notify_business_row_change", "waitlist"),
]

# Every launch of the app renews its session, which writes these.
IGNORED_COLUMNS_BY_TABLE = {
    "auth_sessions": ["device_name", "renewed_at", "expires_at"],
    "members": ["last_selected_at"],
}


def build_update_condition(table_name: str) -> str:
    if ignored_columns := IGNORED_COLUMNS_BY_TABLE.get(table_name):
        return f"to_jsonb(OLD) - ARRAY{ignored_columns} <> to_jsonb(NEW) - ARRAY{ignored_columns}"
    return "OLD IS DISTINCT FROM NEW"


def upgrade() -> None:
    for function_name, business_id_query in BUSINESS_ID_QUERIES.items():
        op.execute(f"""
            CREATE FUNCTION {function_name}() RETURNS trigger LANGUAGE plpgsql AS $$
            DECLARE
                changed_row record := coalesce(NEW, OLD);
            BEGIN
                PERFORM pg_notify('resource_changes', affected.business_id || ':' || TG_ARGV[0])
                FROM ({business_id_query}) AS affected (business_id)
                WHERE affected.business_id IS NOT NULL;
                RETURN NULL;
            END
            $$
        """)
    for table_name, function_name, resource_name in TRIGGERS:
        action = f"EXECUTE FUNCTION {function_name}('{resource_name}')"
        op.execute(f"CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON {table_name} FOR EACH ROW {action}")
        op.execute(f"""
            CREATE TRIGGER notify_update AFTER UPDATE ON {table_name}
            FOR EACH ROW WHEN ({build_update_condition(table_name)}) {action}
        """)
