"""Converts Pydantic validation errors to the text that forms show under their fields."""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic_core import PydanticCustomError

CUSTOM_ERROR_TYPE = "field_error"
REQUIRED_TEXT = "This is required."
DEFAULT_TEXT = "This isn’t valid."
TEXT_BY_ERROR_TYPE = {
    "missing": REQUIRED_TEXT,
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "This has characters that can’t be used here.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "int_type": "Enter a whole number.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "timezone_aware": "Include a UTC offset.",
    CUSTOM_ERROR_TYPE: "{text}",
}
REQUEST_LOCATIONS = {"body", "query", "path", "header"}


def create_field_error(text: str) -> PydanticCustomError:
    """Return the exception that a Pydantic validator raises to show text under its field."""
    return PydanticCustomError(CUSTOM_ERROR_TYPE, "{text}", {"text": text})


def format_field_path(location: tuple[int | str, ...]) -> str:
    has_request_prefix = len(location) > 1 and location[0] in REQUEST_LOCATIONS
    return ".".join(str(segment) for segment in (location[1:] if has_request_prefix else location))


def format_error_text(error: Mapping[str, Any]) -> str:
    error_context = error.get("ctx", {})
    if error["type"] == "string_too_short" and error_context["min_length"] == 1:
        return REQUIRED_TEXT
    return TEXT_BY_ERROR_TYPE.get(error["type"], DEFAULT_TEXT).format_map(error_context)


def build_field_errors(errors: Iterable[Mapping[str, Any]]) -> dict[str, str]:
    return {format_field_path(error["loc"]): format_error_text(error) for error in errors}
