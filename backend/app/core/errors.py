"""Exceptions that the API returns as `{code, message}`."""

from typing import Any, ClassVar


class ApiError(Exception):
    """The message is for programmers. Clients translate `code` into their users' words."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def build_body(self) -> dict[str, Any]:
        return {"code": self.code, "message": str(self)}


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class InvalidSessionError(ApiError):
    status_code = 401
    code = "invalid_session"


class SessionRevokedError(ApiError):
    status_code = 401
    code = "session_revoked"


class AccessDeniedError(ApiError):
    status_code = 403
    code = "access_denied"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


class SlotUnavailableError(ApiError):
    status_code = 409
    code = "slot_unavailable"

    def __init__(self) -> None:
        super().__init__("slot no longer available")


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    """field_errors maps a dotted camelCase field path to the text that forms show under that field."""

    status_code = 422
    code = "validation_failed"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"invalid fields: {', '.join(field_errors)}")
        self.field_errors = field_errors

    def build_body(self) -> dict[str, Any]:
        return super().build_body() | {"fieldErrors": self.field_errors}


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


def check_version(stored_version: int, request_version: int) -> None:
    """Raise VersionConflictError unless the versions are equal. A record that does not exist has version 0."""
    if request_version != stored_version:
        raise VersionConflictError(f"version={request_version} does not match stored version={stored_version}")
