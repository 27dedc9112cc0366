"""The columns of the access matrix, and the outcome in each column for each kind of operation."""

# (the caller, the member whose records the request names)
COLUMNS = (
    ("no_token", "owner"),
    ("deactivated", "owner"),
    ("other_owner", "owner"),
    ("partial", "owner"),
    ("partial", "partial"),
    ("full", "owner"),
    ("owner", "owner"),
)

OK = "success"
NO_SESSION = (401, "invalid_session")
REVOKED = (401, "session_revoked")
DENIED = (403, "access_denied")
NOT_FOUND = (404, "not_found")
CONFLICT = (409, "invalid_transition")

# fmt: off
#                 no token    deactivated  other owner  partial,     partial,  full,        owner
#                                                       colleague's  own       colleague's
PUBLIC         = (OK,         OK,          OK,          OK,          OK,       OK,          OK)
# The request names no record, so it applies to the caller's own account or business.
ANY_ROLE       = (NO_SESSION, REVOKED,     OK,          OK,          OK,       OK,          OK)
FULL_ROLE      = (NO_SESSION, REVOKED,     OK,          DENIED,      DENIED,   OK,          OK)
OWNER_ROLE     = (NO_SESSION, REVOKED,     OK,          DENIED,      DENIED,   DENIED,      OK)
NON_OWNER_ROLE = (NO_SESSION, REVOKED,     CONFLICT,    OK,          OK,       OK,          CONFLICT)
# The ids are filters. test_isolation.py checks what these lists contain.
FILTERED_LIST  = (NO_SESSION, REVOKED,     OK,          OK,          OK,       OK,          OK)
# The request names a record.
VISIBLE_RECORD = (NO_SESSION, REVOKED,     NOT_FOUND,   DENIED,      OK,       OK,          OK)
OWN_RECORD     = (NO_SESSION, REVOKED,     NOT_FOUND,   DENIED,      OK,       DENIED,      OK)
FULL_ONLY      = (NO_SESSION, REVOKED,     NOT_FOUND,   DENIED,      DENIED,   OK,          OK)
OWNER_ONLY     = (NO_SESSION, REVOKED,     NOT_FOUND,   DENIED,      DENIED,   DENIED,      OK)
OWN_ACCOUNT    = (NO_SESSION, REVOKED,     NOT_FOUND,   NOT_FOUND,   OK,       NOT_FOUND,   OK)
OWN_INVITE     = (NO_SESSION, REVOKED,     DENIED,      DENIED,      OK,       DENIED,      OK)
# fmt: on
