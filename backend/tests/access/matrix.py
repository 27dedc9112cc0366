"""A policy and a valid request for every operation in openapi.json. tests/bad_input mutates the same requests."""

from tests.access.policies import (
    ANY_ROLE,
    FILTERED_LIST,
    FULL_ONLY,
    FULL_ROLE,
    NON_OWNER_ROLE,
    OWN_ACCOUNT,
    OWN_INVITE,
    OWN_RECORD,
    OWNER_ONLY,
    OWNER_ROLE,
    PUBLIC,
    VISIBLE_RECORD,
)
from tests.support.accounts import NEW_PASSWORD
from tests.support.actors import PASSWORD, build_sign_up_body
from tests.support.request_templates import RequestTemplate
from tests.support.sample_records import EMAIL_CODE, PNG_BASE64, TUESDAY_PERIOD
from tests.support.times import MONDAY, build_instant

CLIENT = {"clientId": "{client_id}"}
MEMBER = {"memberId": "{member_id}"}
APPOINTMENT = {"appointmentId": "{appointment_id}"}
PROVIDER = MEMBER | {"serviceId": "{service_id}"}
DATES = {"startDate": MONDAY, "endDate": MONDAY}
CONTACT = {"firstName": "Sam", "lastName": "Lee", "email": "sam@example.com", "phone": "+12025550188"}
CODE = {"email": "{email}", "code": EMAIL_CODE}
CURRENT_PASSWORD = {"currentPassword": PASSWORD}
INVITE = {"inviteToken": "{invite_token}"}
FREE_SLOT = PROVIDER | {"startsAt": build_instant("15:00")}
TAKEN_SLOT = PROVIDER | {"startsAt": build_instant("10:00")}
VISIT = CLIENT | FREE_SLOT | {"source": "phone"}
RECURRENCE = {"intervalWeeks": 1, "visitCount": 2}
CANCELLATION = {"status": "cancelled", "version": 1}
REFUND_CHOICE = {"refundPrepayment": True}
CASH_PAYMENT = APPOINTMENT | {"amountCents": 2000, "method": "cash"}
SERVICE = {"name": "Reiki", "durationMin": 30, "bufferMin": 0, "priceCents": 4000, "onlineBookable": True}
WORK_HOURS = {"rules": [{"weekday": 1, "startMin": 540, "endMin": 1020}]}
REPORT_PERIOD = {"period": "month", "date": MONDAY}
READ_RECEIPT = {"readUntil": build_instant("10:00")}

# (policy, request line, query or body)
ROWS = [
    (PUBLIC, "GET /health"),
    # Sign-in
    (PUBLIC, "POST /auth/signup", build_sign_up_body("sam@example.com")),
    (PUBLIC, "POST /auth/login", {"email": "{email}", "password": PASSWORD}),
    (PUBLIC, "POST /auth/magic", {"email": "{email}"}),
    (PUBLIC, "POST /auth/magic/verify", CODE),
    (PUBLIC, "POST /auth/password-reset", {"email": "{email}"}),
    (PUBLIC, "POST /auth/password-reset/verify", CODE | {"password": NEW_PASSWORD}),
    (PUBLIC, "POST /auth/invite/preview", INVITE),
    (PUBLIC, "POST /auth/invite/accept", INVITE | {"password": PASSWORD, "displayName": "Sam"}),
    (OWN_INVITE, "POST /auth/invite/join", {"inviteToken": "{second_invite_token}"}),
    (ANY_ROLE, "GET /auth/session"),
    (ANY_ROLE, "POST /auth/session/renew"),
    (OWN_ACCOUNT, "POST /auth/session/switch", MEMBER),
    (ANY_ROLE, "POST /auth/logout"),
    # Account
    (ANY_ROLE, "GET /account"),
    (ANY_ROLE, "PUT /account/password", CURRENT_PASSWORD | {"newPassword": NEW_PASSWORD}),
    (ANY_ROLE, "PUT /account/email", CURRENT_PASSWORD | {"email": "sam@example.com"}),
    (ANY_ROLE, "POST /account/email/code"),
    (ANY_ROLE, "POST /account/email/verify", {"code": EMAIL_CODE}),
    (NON_OWNER_ROLE, "POST /account/delete", CURRENT_PASSWORD),
    (ANY_ROLE, "GET /account/devices"),
    (OWN_ACCOUNT, "DELETE /account/devices/{device_id}"),
    (ANY_ROLE, "GET /account/calendar-feed"),
    (ANY_ROLE, "POST /account/calendar-feed"),
    (ANY_ROLE, "DELETE /account/calendar-feed"),
    (PUBLIC, "GET /public/calendar-feeds/{feed_token}.ics"),
    # Business
    (ANY_ROLE, "GET /businesses"),
    (FULL_ONLY, "PUT /businesses/{business_id}", {"city": "Salem"}),
    (OWNER_ONLY, "DELETE /businesses/{business_id}", {"name": "{business_name}"}),
    (ANY_ROLE, "GET /booking-page"),
    (FULL_ROLE, "PUT /booking-page/photo", {"base64": PNG_BASE64}),
    (FULL_ROLE, "DELETE /booking-page/photo"),
    (ANY_ROLE, "GET /services"),
    (FULL_ONLY, "PUT /services/{new_id}", SERVICE | {"memberIds": ["{member_id}"]}),
    (FULL_ONLY, "PUT /services/{service_id}", SERVICE | {"memberIds": ["{member_id}"]}),
    # Staff
    (ANY_ROLE, "GET /members"),
    (FULL_ROLE, "PUT /members/{new_id}", {"email": "sam@example.com", "displayName": "Sam", "role": "full"}),
    (FULL_ONLY, "PUT /members/{invitee_id}", {"role": "full"}),
    # The colleague in this row is the owner, whom a full member cannot change.
    (OWN_RECORD, "PUT /members/{member_id}", {"displayName": "Sam"}),
    (VISIBLE_RECORD, "GET /members/{member_id}/workload"),
    (FULL_ONLY, "POST /members/{invitee_id}/invite"),
    (FULL_ONLY, "DELETE /members/{invitee_id}/invite"),
    # Availability
    (ANY_ROLE, "GET /availability"),
    (VISIBLE_RECORD, "GET /members/{member_id}/availability"),
    (VISIBLE_RECORD, "PUT /members/{member_id}/availability", WORK_HOURS),
    (ANY_ROLE, "GET /time-off"),
    (FILTERED_LIST, "GET /time-off", MEMBER),
    (VISIBLE_RECORD, "GET /time-off/{time_off_id}"),
    (VISIBLE_RECORD, "PUT /time-off/{new_id}", MEMBER | TUESDAY_PERIOD),
    (VISIBLE_RECORD, "PUT /time-off/{time_off_id}", MEMBER | TUESDAY_PERIOD),
    (VISIBLE_RECORD, "DELETE /time-off/{time_off_id}"),
    (FULL_ROLE, "PUT /closures/{new_id}", TUESDAY_PERIOD),
    (FULL_ONLY, "PUT /closures/{closure_id}", TUESDAY_PERIOD),
    (FULL_ONLY, "DELETE /closures/{closure_id}"),
    (VISIBLE_RECORD, "GET /slots/check", TAKEN_SLOT | {"appointmentId": "{visit_id}"}),
    (VISIBLE_RECORD, "GET /slots/openings", PROVIDER | APPOINTMENT | {"startDate": MONDAY}),
    # Appointments
    (ANY_ROLE, "GET /appointments"),
    (FILTERED_LIST, "GET /appointments", CLIENT),
    (FILTERED_LIST, "GET /appointments", MEMBER),
    (VISIBLE_RECORD, "GET /appointments/{appointment_id}"),
    (VISIBLE_RECORD, "PUT /appointments/{new_id}", VISIT | {"version": 0}),
    (FULL_ONLY, "PUT /appointments/{new_id}", VISIT | TAKEN_SLOT | {"version": 0, "overrideConflict": True}),
    (VISIBLE_RECORD, "PUT /appointments/{visit_id}", VISIT | {"version": 1}),
    (VISIBLE_RECORD, "POST /appointments/{appointment_id}/status", CANCELLATION),
    (FULL_ONLY, "POST /appointments/{appointment_id}/status", CANCELLATION | REFUND_CHOICE),
    (VISIBLE_RECORD, "GET /series/{new_id}/preview", TAKEN_SLOT | RECURRENCE | {"adjustments": "[]"}),
    (VISIBLE_RECORD, "PUT /series/{new_id}", VISIT | RECURRENCE),
    (VISIBLE_RECORD, "GET /appointments/{visit_id}/following"),
    (VISIBLE_RECORD, "GET /appointments/{visit_id}/following/preview", TAKEN_SLOT | {"adjustments": "[]"}),
    (VISIBLE_RECORD, "PUT /appointments/{visit_id}/following", VISIT | {"version": 1}),
    (VISIBLE_RECORD, "POST /appointments/{visit_id}/following/cancel", {"version": 1}),
    (FULL_ONLY, "POST /appointments/{visit_id}/following/cancel", {"version": 1} | REFUND_CHOICE),
    (ANY_ROLE, "GET /bulk-reassignments/proposals"),
    (VISIBLE_RECORD, "GET /bulk-reassignments/proposals", MEMBER),
    (FULL_ONLY, "POST /bulk-reassignments", {"decisions": [APPOINTMENT | MEMBER | {"version": 1}]}),
    (ANY_ROLE, "GET /waitlist-entries"),
    (VISIBLE_RECORD, "PUT /waitlist-entries/{entry_id}", PROVIDER | CONTACT | DATES),
    (VISIBLE_RECORD, "DELETE /waitlist-entries/{entry_id}"),
    # Online booking
    (PUBLIC, "GET /public/businesses/{slug}/slots", PROVIDER | DATES),
    (PUBLIC, "POST /public/businesses/{slug}/bookings", FREE_SLOT | CONTACT | {"id": "{new_id}"}),
    (PUBLIC, "POST /public/appointments/{manage_token}/cancel"),
    (PUBLIC, "POST /public/appointments/{manage_token}/reschedule", {"startsAt": FREE_SLOT["startsAt"]}),
    # Clients
    (ANY_ROLE, "GET /clients"),
    (FULL_ROLE, "GET /clients", {"isDeleted": True}),
    (ANY_ROLE, "GET /clients/counts"),
    (ANY_ROLE, "GET /clients/export"),
    (FULL_ROLE, "POST /clients/import", {"rows": [CONTACT], "duplicateStrategy": "merge"}),
    (VISIBLE_RECORD, "GET /clients/{client_id}"),
    (VISIBLE_RECORD, "PUT /clients/{new_id}", CONTACT | {"version": 0, "ownerMemberId": "{member_id}"}),
    (VISIBLE_RECORD, "PUT /clients/{client_id}", CONTACT | {"version": 1, "ownerMemberId": "{member_id}"}),
    (VISIBLE_RECORD, "DELETE /clients/{client_id}", {"cancelFutureAppointments": True}),
    (FULL_ONLY, "DELETE /clients/{client_id}", {"cancelFutureAppointments": True} | REFUND_CHOICE),
    (FULL_ONLY, "POST /clients/{client_id}/restore"),
    (ANY_ROLE, "GET /sync/revisions"),
    (ANY_ROLE, "GET /sync/clients/{partition}"),
    (ANY_ROLE, "GET /booking-blocks"),
    (FULL_ONLY, "PUT /booking-blocks/{new_id}", CLIENT),
    (VISIBLE_RECORD, "PUT /booking-blocks/{block_id}", MEMBER | {"clientId": "{blocked_client_id}"}),
    (VISIBLE_RECORD, "DELETE /booking-blocks/{block_id}"),
    # Health forms
    (VISIBLE_RECORD, "GET /intake-forms", CLIENT),
    (VISIBLE_RECORD, "PUT /intake-forms/{form_id}/alert-visibility", {"showsAlerts": False}),
    (VISIBLE_RECORD, "POST /intake-links", CLIENT | APPOINTMENT | {"sendsEmail": True}),
    (FULL_ROLE, "GET /intake-settings"),
    # SOAP notes
    (ANY_ROLE, "GET /soap-notes"),
    (FILTERED_LIST, "GET /soap-notes", CLIENT),
    (FILTERED_LIST, "GET /soap-notes", MEMBER),
    (ANY_ROLE, "GET /soap-notes/unwritten"),
    (FILTERED_LIST, "GET /soap-notes/unwritten", MEMBER),
    (ANY_ROLE, "GET /soap-notes/counts"),
    (FILTERED_LIST, "GET /soap-notes/counts", MEMBER),
    (VISIBLE_RECORD, "GET /soap-notes/export", CLIENT),
    (VISIBLE_RECORD, "GET /soap-notes/{draft_id}"),
    (VISIBLE_RECORD, "PUT /soap-notes/{new_id}", {"appointmentId": "{visit_id}", "version": 0}),
    (OWN_RECORD, "PUT /soap-notes/{draft_id}", APPOINTMENT | {"version": 1, "plan": "Rest."}),
    (OWN_RECORD, "DELETE /soap-notes/{draft_id}"),
    (OWN_RECORD, "POST /soap-notes/{draft_id}/sign", {"version": 1}),
    (VISIBLE_RECORD, "POST /soap-notes/{signed_note_id}/addenda", {"text": "Sore the next day."}),
    # Payments
    (ANY_ROLE, "GET /payments/account"),
    (OWNER_ROLE, "POST /payments/account"),
    (ANY_ROLE, "GET /payments/readers"),
    (ANY_ROLE, "GET /payments"),
    (FILTERED_LIST, "GET /payments", APPOINTMENT),
    (FILTERED_LIST, "GET /payments", CLIENT),
    (VISIBLE_RECORD, "GET /payments/{payment_id}"),
    (VISIBLE_RECORD, "POST /payments", CASH_PAYMENT | {"id": "{new_id}"}),
    (VISIBLE_RECORD, "POST /payments", CASH_PAYMENT | {"id": "{payment_id}"}),
    (FULL_ONLY, "POST /payments/{payment_id}/refund", {"id": "{new_id}"}),
    (FULL_ONLY, "POST /payments/{payment_id}/refund", {"id": "{refund_id}"}),
    (VISIBLE_RECORD, "GET /appointments/{appointment_id}/checkout"),
    (VISIBLE_RECORD, "PUT /appointments/{appointment_id}/discount", {"discountCents": 500}),
    (VISIBLE_RECORD, "GET /appointments/{appointment_id}/receipt"),
    (VISIBLE_RECORD, "POST /appointments/{appointment_id}/receipt/email"),
    (ANY_ROLE, "GET /reports/payments", REPORT_PERIOD),
    (ANY_ROLE, "GET /reports/payments/export", REPORT_PERIOD),
    (ANY_ROLE, "GET /reports/member-rates", REPORT_PERIOD),
    # Messages
    (ANY_ROLE, "GET /message-logs"),
    (VISIBLE_RECORD, "GET /message-logs", APPOINTMENT),
    (VISIBLE_RECORD, "POST /message-logs/{message_id}/resend"),
    (ANY_ROLE, "GET /reminder-settings"),
    (FULL_ROLE, "PUT /reminder-settings", {"emailOffsetsMin": [60], "smsOffsetsMin": [30]}),
    (ANY_ROLE, "GET /notifications"),
    (ANY_ROLE, "POST /notifications/read", READ_RECEIPT),
    # Support
    (ANY_ROLE, "GET /support/status"),
    (ANY_ROLE, "GET /support/messages"),
    (ANY_ROLE, "POST /support/messages", {"text": "Hello"}),
    (OWN_RECORD, "POST /support/messages", {"text": "Hello", "id": "{support_message_id}"}),
    (ANY_ROLE, "POST /support/messages/read", READ_RECEIPT),
    (ANY_ROLE, "POST /support/emails", {"text": "Hello"}),
]

MATRIX = [(policy, RequestTemplate(*request)) for policy, *request in ROWS]
API_REQUESTS = [template for _policy, template in MATRIX]
