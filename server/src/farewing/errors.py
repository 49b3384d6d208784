"""Domain errors, and the handlers that render every error as `{code, message, fieldErrors}`.

The app shows `message` and the field errors to the user unchanged.
"""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from farewing.schemas import ApiModel

DATA_STORE_ERRORS = (OperationalError, PoolTimeoutError, RedisError)

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    status_code = 500
    code = "internal_error"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.field_errors: dict[str, str] = {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, field_errors: dict[str, str]) -> None:
        """`field_errors` maps a dotted JSON path, such as `legs.0.date`, to its message."""
        super().__init__(next(iter(field_errors.values())))
        self.field_errors = field_errors


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


class NotConfiguredError(UnavailableError):
    """The operator has configured no provider for the requested capability."""

    code = "not_configured"


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return Response(body.model_dump_json(), error.status_code, error.headers, "application/json")


def build_field_path(error_location: tuple[str | int, ...], body: object) -> str:
    path = error_location[1:]
    # For a body that is a union discriminated by `kind`, pydantic starts the path with that field's value.
    if path and isinstance(body, dict) and path[0] == body.get("kind"):
        path = path[1:]
    return ".".join(map(str, path)) or "body"


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = {
            build_field_path(detail["loc"], error.body): detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        }
        return build_error_response(InvalidInputError(field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, exception: HTTPException) -> Response:
        error = ApiError(exception.detail, code=HTTPStatus(exception.status_code).name.lower())
        error.status_code = exception.status_code
        error.headers = dict(exception.headers or {})
        return build_error_response(error)

    async def handle_data_store_error(_: Request, error: Exception) -> Response:
        logger.error("data_store_unavailable", error_type=type(error).__name__)
        return build_error_response(UnavailableError("Farewing is briefly unavailable. Please try again."))

    for error_type in DATA_STORE_ERRORS:
        app.add_exception_handler(error_type, handle_data_store_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        return build_error_response(ApiError("Something went wrong on our side. Please try again."))
