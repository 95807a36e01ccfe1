"""Converts every exception into the API's one error shape, or into a web page."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import Scope

from plait.errors.base import (
    AppError,
    InternalError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from plait.errors.records import RECORD_TYPES_BY_PATH_PARAMETER
from plait.middleware.validation_messages import get_validation_message
from plait.pages import PAGE_PATH_PREFIXES, render_page
from plait.schemas.errors import ErrorResponse
from plait.services.common.database_errors import is_transient_error

logger = structlog.get_logger()

_ROUTING_ERRORS: dict[int, type[AppError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: RequestTooLargeError,
}


def build_error_response(
    scope: Scope,
    error: AppError,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> Response:
    if scope["path"].startswith(PAGE_PATH_PREFIXES):
        context = scope["app"].state.context
        page = render_page(context, "error.html", status_code=error.http_status, message=str(error))
        page.headers.update(headers or {})
        return page
    body = ErrorResponse(
        code=error.code,
        message=str(error),
        field_errors={error.field_name: str(error)} if error.field_name else field_errors or {},
        details=error.details,
    )
    return JSONResponse(body.model_dump(), error.http_status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> Response:
        return build_error_response(request.scope, _name_missing_record(request, error))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> Response:
        return build_error_response(
            request.scope, InvalidInputError(), _collect_field_errors(error)
        )

    @app.exception_handler(HTTPException)
    async def handle_routing_error(request: Request, error: HTTPException) -> Response:
        error_type = _ROUTING_ERRORS.get(error.status_code, InvalidInputError)
        return build_error_response(request.scope, error_type(), headers=error.headers)

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        if not is_transient_error(error):
            raise error
        logger.warning("database_unavailable", error=str(error))
        return build_error_response(
            request.scope, ServiceUnavailableError(), headers={"Retry-After": "1"}
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        # Starlette re-raises `error` after sending this response, and the server logs it.
        return build_error_response(request.scope, InternalError())


def _name_missing_record(request: Request, error: AppError) -> AppError:
    """Give a plain `NotFoundError` the `record_type` of the request's last path parameter."""
    record_type = RECORD_TYPES_BY_PATH_PARAMETER.get(next(reversed(request.path_params), ""))
    if type(error) is NotFoundError and not error.details and record_type:
        return NotFoundError(record_type=record_type)
    return error


def _collect_field_errors(error: RequestValidationError) -> dict[str, str]:
    """Map each invalid field's dotted path, such as `hours.0.opensAt`, to its message."""
    field_errors = {}
    for detail in error.errors():
        source, *path = detail["loc"]
        field_path = ".".join(map(str, path)) or source
        field_errors[field_path] = get_validation_message(detail)
    return field_errors
