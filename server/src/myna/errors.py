"""Errors that are part of the API contract. Every error body is `{code, message}`."""

from collections import defaultdict
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from myna.operations.request_logging import REQUEST_ID_HEADER
from myna.schemas import ApiModel

MAX_REPORTED_VALIDATION_ERRORS = 5
OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError, RedisError)

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str


class MynaError(Exception):
    """Base of domain errors. Clients branch on `code`, which never changes; `message` is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str

    def __init__(self, message: str | None = None, *, headers: Mapping[str, str] | None = None) -> None:
        if message is not None:
            self.message = message
        self.headers = headers
        super().__init__(self.message)


class NotFoundError(MynaError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist."


class BodyTooLargeError(MynaError):
    status_code = 413
    code = "body_too_large"
    message = "The request body exceeds the size limit of the route."


class InvalidRequestError(MynaError):
    status_code = 422
    code = "invalid_request"
    message = "The request failed validation."


class InternalError(MynaError):
    status_code = 500
    code = "internal_error"
    message = "An unexpected error occurred."


class ServiceUnavailableError(MynaError):
    status_code = 503
    code = "service_unavailable"
    message = "MySQL or Redis is unavailable."


def describe_errors(*error_types: type[MynaError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that publishes `error_types` in OpenAPI."""
    descriptions: dict[int, list[str]] = defaultdict(list)
    for error_type in error_types:
        descriptions[error_type.status_code].append(f"`{error_type.code}`: {error_type.message}")
    return {
        status_code: {"model": ErrorResponse, "description": "\n\n".join(lines)}
        for status_code, lines in descriptions.items()
    }


def create_error_response(error: MynaError) -> JSONResponse:
    return JSONResponse({"code": error.code, "message": error.message}, error.status_code, error.headers)


def describe_outage(error: Exception) -> dict[str, object]:
    """Return log fields without the message of `error`, which can quote the values of a statement."""
    return {
        "error_type": f"{type(error).__module__}.{type(error).__name__}",
        "mysql_error_number": error.orig.args[0]
        if isinstance(error, OperationalError) and error.orig
        else None,
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(MynaError)
    async def handle_domain_error(request: Request, error: MynaError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        problems = [
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
            for problem in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        ]
        # A message can quote input with a lone surrogate, which UTF-8 cannot encode.
        message = "; ".join(problems).encode(errors="replace").decode()
        return create_error_response(InvalidRequestError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == BodyTooLargeError.status_code:
            return create_error_response(BodyTooLargeError())
        code = HTTPStatus(error.status_code).name.lower()
        return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)

    async def handle_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", **describe_outage(error))
        return create_error_response(ServiceUnavailableError())

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # This handler runs outside of the middleware that adds the header to other responses.
        request_id = structlog.contextvars.get_contextvars().get("request_id", "")
        return create_error_response(InternalError(headers={REQUEST_ID_HEADER: request_id}))
