import structlog
from asyncpg import PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from itacate.core.errors import (
    DomainError,
    InternalError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from itacate.core.i18n import get_request_language
from itacate.core.validation import render_validation_body

logger = structlog.get_logger()

_ERROR_CLASSES_BY_STATUS: dict[int, type[DomainError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: PayloadTooLargeError,
}


async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
    body = error.render_body(await get_request_language(request))
    return JSONResponse(body.to_json_object(), error.status_code, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    body = render_validation_body(error.errors(), await get_request_language(request))
    return JSONResponse(body.to_json_object(), InvalidInputError.status_code)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    """The framework's remaining refusals are bodies that it could not parse."""
    domain_error = _ERROR_CLASSES_BY_STATUS.get(error.status_code, InvalidInputError)(error.detail)
    domain_error.headers = dict(error.headers or {})
    return await handle_domain_error(request, domain_error)


async def handle_connection_error(request: Request, error: Exception) -> JSONResponse:
    if isinstance(error, DBAPIError) and not error.connection_invalidated:
        return await handle_unexpected_error(request, error)
    logger.warning("dependency_unavailable", error_type=type(error).__name__)
    detail = f"A dependency is unavailable: {type(error).__name__}"
    return await handle_domain_error(request, ServiceUnavailableError(detail))


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("request_failed", exc_info=error)
    return await handle_domain_error(request, InternalError("Unexpected server error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    # asyncpg raises OSError and PostgresError unwrapped while it opens a connection.
    for error_class in (DBAPIError, PoolTimeoutError, PostgresError, OSError):
        app.exception_handler(error_class)(handle_connection_error)
    app.exception_handler(Exception)(handle_unexpected_error)
