"""Base classes for the errors that the API reports, and the errors common to every resource."""

from collections.abc import Callable
from functools import partial
from typing import ClassVar, Self, Unpack

from plait.errors.codes import ErrorCode, ErrorDetails


class AppError(Exception):
    """An expected failure, sent to the client as `{code, message, fieldErrors, details}`.

    `message` is text for the user. Keyword arguments fill its `{placeholders}` and are also sent
    as `details`. When `field_name` is set, the message is repeated under that key of
    `fieldErrors`.
    """

    http_status: ClassVar[int]
    code: ClassVar[ErrorCode]
    message: ClassVar[str]
    field_name: ClassVar[str | None] = None

    def __init__(self, **details: Unpack[ErrorDetails]) -> None:
        super().__init__(self.message.format(**details))
        self.details = details

    def __reduce__(self) -> tuple[Callable[[], Self], tuple[()]]:
        """Pickle `details`, so that a file decoder's process can raise the error."""
        return partial(type(self), **self.details), ()


class RefusalError(AppError):
    """A valid request that a business rule refuses."""

    http_status = 409


class UnauthenticatedError(AppError):
    http_status = 401
    code = ErrorCode.UNAUTHENTICATED
    message = "Please sign in again."


class ForbiddenError(AppError):
    http_status = 403
    code = ErrorCode.FORBIDDEN
    message = "Your role doesn’t allow this."


class NotFoundError(AppError):
    """The record does not exist, or belongs to another customer or salon.

    Pass `record_type` for a record that the request's body or query refers to. Without it, the
    response names the record of the last path parameter.
    """

    http_status = 404
    code = ErrorCode.NOT_FOUND
    message = "We couldn’t find what you asked for."

    def __str__(self) -> str:
        record_type = self.details.get("record_type")
        return f"We couldn’t find that {record_type.label}." if record_type else super().__str__()


class MethodNotAllowedError(AppError):
    http_status = 405
    code = ErrorCode.METHOD_NOT_ALLOWED
    message = "That action isn’t available here."


class RequestTooLargeError(AppError):
    http_status = 413
    code = ErrorCode.REQUEST_TOO_LARGE
    message = "That’s too large to send. A file can be at most 10 MB."


class InvalidInputError(AppError):
    http_status = 422
    code = ErrorCode.INVALID_INPUT
    message = "Please check what you entered."


class InvalidCursorError(InvalidInputError):
    code = ErrorCode.INVALID_CURSOR
    message = "This list is out of date. Please reload it."
    field_name = "cursor"


class FileTooComplexError(InvalidInputError):
    code = ErrorCode.FILE_TOO_COMPLEX
    message = "This file is too large or complex once opened. Try a smaller or simpler one."


class IdempotencyKeyReusedError(RefusalError):
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED
    message = "Your first attempt went through, without these changes. Go back to check it."


class RateLimitedError(AppError):
    http_status = 429
    code = ErrorCode.RATE_LIMITED
    message = "Too many attempts. Please try again later."


class ServiceUnavailableError(AppError):
    http_status = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
    message = "Plait is busy right now. Please try again."


class InternalError(AppError):
    http_status = 500
    code = ErrorCode.INTERNAL_ERROR
    message = "Something went wrong on our side. Please try again."
