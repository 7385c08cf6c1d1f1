"""Turns every failure into the one error format."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from crewlane.core.errors import ApplicationError, InvalidInputError, ProtocolError
from crewlane.core.schemas import ErrorResponse
from crewlane.core.validation_messages import get_validation_message

logger = structlog.get_logger()


def create_error_response(
    status_code: int,
    *,
    code: str,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors or {})
    return JSONResponse(body.model_dump(), status_code=status_code, headers=headers)


async def handle_application_error(_request: Request, error: ApplicationError) -> JSONResponse:
    return build_refusal_response(error)


def build_refusal_response(error: ApplicationError) -> JSONResponse:
    logger.info("request_refused", code=error.code, detail=str(error))
    return create_error_response(
        error.status_code,
        code=error.code,
        message=error.message,
        field_errors={error.field: error.message} if error.field else None,
        headers=error.headers,
    )


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors: dict[str, str] = {}
    for detail in error.errors():
        location, *path = detail["loc"]
        field_path = ".".join(str(part) for part in path)
        if location != "body":
            message = f"{location} {field_path}={detail['input']!r:.100}: {detail['msg']}"
            return create_error_response(422, code=ProtocolError.code, message=message)
        if not path or detail["type"] == "json_invalid":
            message = f"body: {detail['msg']}"
            return create_error_response(422, code=ProtocolError.code, message=message)
        field_errors.setdefault(field_path, get_validation_message(detail))
    return create_error_response(
        422,
        code=InvalidInputError.code,
        message=next(iter(field_errors.values())),
        field_errors=field_errors,
    )


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    return create_error_response(
        error.status_code,
        code=HTTPStatus(error.status_code).name.lower(),
        message=error.detail,
        headers=error.headers,
    )


async def handle_data_error(_request: Request, error: database_errors.DataError) -> JSONResponse:
    logger.warning("value_rejected_by_database", error_type=type(error.orig).__name__)
    return create_error_response(
        422, code=InvalidInputError.code, message="One of these values can’t be used."
    )


async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", detail=str(error).partition("\n")[0])
    return create_error_response(
        503,
        code="service_unavailable",
        message="Crewlane is unavailable right now. Try again in a moment.",
        headers={"Retry-After": "2"},
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return create_error_response(
        500, code="internal_error", message="Something went wrong on our side. Try again."
    )


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApplicationError)(handle_application_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(database_errors.DataError)(handle_data_error)
    app.exception_handler(database_errors.OperationalError)(handle_database_outage)
    app.exception_handler(database_errors.TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
