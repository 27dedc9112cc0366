"""Turns exceptions into JSON error responses."""

from http import HTTPStatus

from asyncpg import ExclusionViolationError, UniqueViolationError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from app.core.errors import (
    ApiError,
    PayloadTooLargeError,
    SlotUnavailableError,
    ValidationFailedError,
    VersionConflictError,
)
from app.core.field_errors import DEFAULT_TEXT, build_field_errors
from app.sync.idempotency import ReplayedRequestError


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.build_body(), error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(ValidationFailedError(build_field_errors(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == PayloadTooLargeError.status_code:
            return build_error_response(PayloadTooLargeError(error.detail))
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return build_error_response(ValidationFailedError({"body": DEFAULT_TEXT}))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> JSONResponse:
        sql_state = getattr(error.orig, "sqlstate", None)
        if sql_state == ExclusionViolationError.sqlstate:
            return build_error_response(SlotUnavailableError())
        if sql_state == UniqueViolationError.sqlstate:
            return build_error_response(VersionConflictError("a concurrent request wrote the same unique key"))
        raise error

    @app.exception_handler(ReplayedRequestError)
    async def handle_replayed_request(_request: Request, error: ReplayedRequestError) -> JSONResponse:
        return JSONResponse(error.response_body)
