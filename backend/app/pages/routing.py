"""Routers whose errors are HTML pages, and the parsing of posted forms."""

from collections.abc import Callable, Coroutine, Mapping
from typing import Annotated, Any, TypeVar

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError

from app.booking_blocks.errors import ContactRequiredError
from app.core.errors import ApiError, ValidationFailedError
from app.core.field_errors import build_field_errors
from app.pages.rendering import PageMessage, render_message_page, render_page

INVALID_LINK_MESSAGE = PageMessage(
    "alert-circle-outline", "warning", "This link doesn’t work", "Part of it may be missing. Go back and try again."
)
DEFAULT_ERROR_MESSAGE = PageMessage(
    "alert-circle-outline", "error", "That didn’t work", "Nothing was changed. Go back, reload the page and try again."
)
MESSAGE_BY_ERROR_CODE = {
    "not_found": PageMessage(
        "magnify-close",
        "neutral",
        "We couldn’t find that page",
        "The link may be mistyped, or what it pointed to is no longer available.",
        ("Find a practice", "/directory"),
    ),
    "rate_limited": PageMessage(
        "timer-sand", "warning", "Too many attempts", "Nothing was changed. Wait a minute, then go back and try again."
    ),
    "validation_failed": INVALID_LINK_MESSAGE,
}

SchemaT = TypeVar("SchemaT", bound=BaseModel)


class PageResponseError(Exception):
    """Ends the request with response. Unlike a returned response, it rolls back the request's transaction."""

    def __init__(self, response: Response) -> None:
        super().__init__(f"request ended with status_code={response.status_code}")
        self.response = response


class PageRoute(APIRoute):
    """A route that answers ApiError and invalid parameters with a message page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except ContactRequiredError as error:
                variables = {"business": error.business}
                response = render_page("booking/contact.html", variables, error.status_code, is_embeddable=True)
                raise PageResponseError(response) from error
            except ApiError as error:
                message = MESSAGE_BY_ERROR_CODE.get(error.code, DEFAULT_ERROR_MESSAGE)
                raise PageResponseError(render_message_page(message, error.status_code)) from error
            except RequestValidationError as error:
                raise PageResponseError(render_message_page(INVALID_LINK_MESSAGE, 422)) from error

        return handle_page_request


def create_page_router(prefix: str = "") -> APIRouter:
    return APIRouter(prefix=prefix, route_class=PageRoute, include_in_schema=False)


def register_page_error_handler(app: FastAPI) -> None:
    @app.exception_handler(PageResponseError)
    async def handle_page_response_error(_request: Request, error: PageResponseError) -> Response:
        return error.response


async def read_form_values(request: Request) -> dict[str, str]:
    form = await request.form(max_files=0)
    return {name: str(value) for name, value in form.items()}


# The posted text as it was typed, so that a page can show it again beside its errors.
FormValues = Annotated[dict[str, str], Depends(read_form_values)]


def validate_form(schema: type[SchemaT], values: Mapping[str, object]) -> SchemaT:
    """Return values as schema, or raise ValidationFailedError with the text for each invalid field."""
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        raise ValidationFailedError(build_field_errors(error.errors())) from error
