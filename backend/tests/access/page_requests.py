"""A valid request, with all of its optional fields, for every route that openapi.json omits."""

from app.core.tokens import hash_token
from app.intake_forms.questions import DEFAULT_CONSENT_TEXT
from tests.access.matrix import CODE, CONTACT, DATES, FREE_SLOT, PROVIDER
from tests.support.actors import PASSWORD
from tests.support.request_templates import RequestTemplate
from tests.support.support_console import AGENT_EMAIL
from tests.support.times import MONDAY

SOURCE = {"source": "website"}
CHOICE = FREE_SLOT | SOURCE | {"date": MONDAY}
DETAILS = CHOICE | CONTACT | {"id": "{new_id}", "smsOptIn": "on", "cardToken": ""}
HEALTH_FORM = {
    **dict.fromkeys(["healthNotes", "medications", "allergies", "sessionNotes", "emergencyName", "signature"], "Sam"),
    "conditions": "Migraines",
    "pregnancy": "yes",
    "dueDate": MONDAY,
    "focusAreas": "Neck",
    "avoidedAreas": "Feet",
    "pressure": "firm",
    "emergencyPhone": CONTACT["phone"],
    "consentHash": hash_token(DEFAULT_CONSENT_TEXT),
    "hasConsented": "true",
}
CSRF_TOKEN = {"csrfToken": "{csrf_token}"}

# (request line, query or form)
ROWS = [
    ("GET /",),
    ("GET /directory", {"query": "zoe", "page": 1}),
    ("GET /static/{static_file_name}",),
    ("GET /photos/{photo_id}.jpg", {"size": "thumbnail"}),
    ("GET /sign-in-code", CODE),
    ("GET /reset-password", CODE),
    ("GET /verify-email", CODE),
    ("GET /invite", {"code": "{invite_token}"}),
    ("GET /book/{slug}", SOURCE),
    ("HEAD /book/{slug}", SOURCE),
    ("GET /book/{slug}/qr-code.png",),
    ("GET /book/{slug}/preview", {"token": "{preview_token}"}),
    ("GET /book/{slug}/services", SOURCE),
    ("GET /book/{slug}/provider", CHOICE),
    ("GET /book/{slug}/time", CHOICE),
    ("POST /book/{slug}/time", DETAILS),
    ("GET /book/{slug}/details", CHOICE),
    ("POST /book/{slug}/details", DETAILS),
    ("GET /book/{slug}/waitlist", CHOICE),
    ("POST /book/{slug}/waitlist", PROVIDER | CONTACT | DATES | {"partOfDay": "morning"}),
    ("GET /book/{slug}/waitlist/joined",),
    ("GET /waitlist/{leave_token}",),
    ("POST /waitlist/{leave_token}",),
    ("GET /manage/{manage_token}", {"outcome": "booked"}),
    ("GET /manage/{manage_token}/appointment.ics",),
    ("GET /manage/{manage_token}/cancel",),
    ("POST /manage/{manage_token}/cancel",),
    ("GET /manage/{manage_token}/reschedule", {"date": MONDAY}),
    ("POST /manage/{manage_token}/reschedule", {"startsAt": FREE_SLOT["startsAt"]}),
    ("GET /book/{slug}/health-form", {"token": "{preview_token}"}),
    ("GET /health-form/{manage_token}",),
    ("POST /health-form/{manage_token}", HEALTH_FORM),
    ("GET /health-form/{manage_token}/sent",),
    ("GET /support/console/sign-in",),
    ("POST /support/console/sign-in", CSRF_TOKEN | {"email": AGENT_EMAIL, "password": PASSWORD}),
    ("POST /support/console/sign-out", CSRF_TOKEN),
    ("POST /support/console/heartbeat", CSRF_TOKEN),
    ("GET /support/console",),
    ("GET /support/console/conversations/{conversation_id}",),
    ("POST /support/console/conversations/{conversation_id}", CSRF_TOKEN | {"id": "{new_id}", "text": "Hello"}),
    ("POST /support/console/conversations/{conversation_id}/close", CSRF_TOKEN),
]

PAGE_REQUESTS = [RequestTemplate(*request, is_form=True) for request in ROWS]
