from plait.errors.base import RefusalError
from plait.errors.codes import ErrorCode


class PinNotSetError(RefusalError):
    code = ErrorCode.PIN_NOT_SET
    message = "Set your payment password first."


class WrongPinError(RefusalError):
    code = ErrorCode.WRONG_PIN
    message = "Wrong payment password. Attempts left: {attempts_left}."


class PinLockedError(RefusalError):
    """Details: `locked_until` (ISO 8601) and `minutes_left`."""

    code = ErrorCode.PIN_LOCKED
    message = "Your payment password is locked. Try again in {minutes_left} min."


class CurrentPinRequiredError(RefusalError):
    code = ErrorCode.CURRENT_PIN_REQUIRED
    message = "Enter your current payment password to change it."
    field_name = "currentPin"


class PinRequiredError(RefusalError):
    code = ErrorCode.PIN_REQUIRED
    message = "Enter your payment password to continue."


class PinAlreadySavedError(RefusalError):
    """A repeat of a committed request carries another PIN than the stored one."""

    code = ErrorCode.PIN_ALREADY_SAVED
    message = "Your earlier try was saved. Enter the new password that you chose then."


class PinResetPaymentLimitError(RefusalError):
    """Details: `remaining_cents`, `limited_until` (ISO 8601) and the message's placeholders."""

    code = ErrorCode.PIN_RESET_LIMIT_EXCEEDED
    message = (
        "After a password reset you can pay up to {limit}. "
        "{remaining} is left until the limit ends in {hours_left} h."
    )


class PinResetWithdrawalBlockedError(RefusalError):
    """Details: `limited_until` (ISO 8601) and `hours_left`."""

    code = ErrorCode.REFUND_REQUEST_BLOCKED
    message = "Your payment password was just reset. You can request a refund in {hours_left} h."


class PinResetEmailChangeBlockedError(RefusalError):
    """Details: `limited_until` (ISO 8601) and `hours_left`."""

    code = ErrorCode.EMAIL_CHANGE_BLOCKED
    message = "Your payment password was just reset. You can change your email in {hours_left} h."
