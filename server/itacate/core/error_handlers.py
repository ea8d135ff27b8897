from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from itacate.core.errors import (
    DomainError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
)
from itacate.core.failures import DEPENDENCY_ERROR_CLASSES, report_failure
from itacate.core.i18n import get_request_language
from itacate.core.validation import render_validation_body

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


async def handle_failure(request: Request, error: Exception) -> JSONResponse:
    return await handle_domain_error(request, report_failure(error))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    # Starlette re-raises after the handler for `Exception`, which also closes the connection.
    for error_class in (*DEPENDENCY_ERROR_CLASSES, Exception):
        app.exception_handler(error_class)(handle_failure)
