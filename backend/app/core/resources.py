"""Resource names, which serve as OpenAPI tags, as the app's cache tags and as the payload of change events."""

from enum import StrEnum, auto


class Resource(StrEnum):
    """A write is tagged with each resource that it changes, and a read with each resource that it depends on."""

    ACCOUNT = auto()
    APPOINTMENTS = auto()
    AVAILABILITY = auto()
    BUSINESSES = auto()
    CLIENTS = auto()
    INTAKE_FORMS = auto()
    MEMBERS = auto()
    MESSAGE_LOGS = auto()
    NOTIFICATIONS = auto()
    PAYMENTS = auto()
    REMINDER_SETTINGS = auto()
    SERVICES = auto()
    SOAP_NOTES = auto()
    SUPPORT = auto()
    WAITLIST = auto()
