"""The demo practice's test logins. mobile/dev/testLogins.js lists the same accounts."""

DEMO_PASSWORD = "effleur-demo"
OWNER_EMAIL = "maya@example.com"
FULL_MEMBER_EMAIL = "daniel@example.com"
PARTIAL_MEMBER_EMAIL = "priya@example.com"
# A bearer token that always authenticates as the owner.
OWNER_SESSION_TOKEN = "effleur-dev-owner-token"
