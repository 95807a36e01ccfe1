"""Base classes for the errors that the API reports, and the errors common to every resource."""

from collections.abc import Callable
from functools import partial
from typing import ClassVar, Self


class AppError(Exception):
    """An expected failure, sent to the client as `{code, message, fieldErrors, details}`.

    `message` is text for the user. Keyword arguments fill its `{placeholders}` and are also sent
    as `details`. When `field_name` is set, the message is repeated under that key of
    `fieldErrors`.
    """

    http_status: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[str]
    field_name: ClassVar[str | None] = None

    def __init__(self, **details: str | int) -> None:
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
    code = "unauthenticated"
    message = "Please sign in again."


class ForbiddenError(AppError):
    http_status = 403
    code = "forbidden"
    message = "Your role doesn’t allow this."


class NotFoundError(AppError):
    """The record does not exist, or belongs to another customer or salon."""

    http_status = 404
    code = "not_found"
    message = "We couldn’t find that."


class MethodNotAllowedError(AppError):
    http_status = 405
    code = "method_not_allowed"
    message = "That action isn’t available here."


class RequestTooLargeError(AppError):
    http_status = 413
    code = "request_too_large"
    message = "That’s too large to send. A file can be at most 10 MB."


class InvalidInputError(AppError):
    http_status = 422
    code = "invalid_input"
    message = "Please check what you entered."


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"
    message = "This list is out of date. Please reload it."
    field_name = "cursor"


class FileTooComplexError(InvalidInputError):
    code = "file_too_complex"
    message = "This file is too large or complex once opened. Try a smaller or simpler one."


class IdempotencyKeyReusedError(RefusalError):
    code = "idempotency_key_reused"
    message = "Your first attempt went through, without these changes. Go back to check it."


class RateLimitedError(AppError):
    http_status = 429
    code = "rate_limited"
    message = "Too many attempts. Please try again later."


class ServiceUnavailableError(AppError):
    http_status = 503
    code = "service_unavailable"
    message = "Plait is busy right now. Please try again."


class InternalError(AppError):
    http_status = 500
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."


def collect_error_codes(error_type: type[AppError] = AppError) -> set[str]:
    """Return the `code` of `error_type` and of all its imported subclasses."""
    codes = {error_type.code} if hasattr(error_type, "code") else set()
    for subclass in error_type.__subclasses__():
        codes |= collect_error_codes(subclass)
    return codes
