from plait.errors.base import RefusalError


class PinNotSetError(RefusalError):
    code = "pin_not_set"
    message = "Set your payment password first."


class WrongPinError(RefusalError):
    code = "wrong_pin"
    message = "Wrong payment password. Attempts left: {attempts_left}."


class PinLockedError(RefusalError):
    """Details: `locked_until` (ISO 8601) and `minutes_left`."""

    code = "pin_locked"
    message = "Your payment password is locked. Try again in {minutes_left} min."


class CurrentPinRequiredError(RefusalError):
    code = "current_pin_required"
    message = "Enter your current payment password to change it."
    field_name = "currentPin"


class PinRequiredError(RefusalError):
    code = "pin_required"
    message = "Enter your payment password to continue."


class PinAlreadySavedError(RefusalError):
    """A repeat of a committed request carries another PIN than the stored one."""

    code = "pin_already_saved"
    message = "Your earlier try was saved. Enter the new password that you chose then."


class PinResetPaymentLimitError(RefusalError):
    """Details: `remaining_cents`, `limited_until` (ISO 8601) and the message's placeholders."""

    code = "pin_reset_limit_exceeded"
    message = (
        "After a password reset you can pay up to {limit}. "
        "{remaining} is left until the limit ends in {hours_left} h."
    )


class PinResetWithdrawalBlockedError(RefusalError):
    """Details: `limited_until` (ISO 8601) and `hours_left`."""

    code = "refund_request_blocked"
    message = "Your payment password was just reset. You can request a refund in {hours_left} h."


class PinResetEmailChangeBlockedError(RefusalError):
    """Details: `limited_until` (ISO 8601) and `hours_left`."""

    code = "email_change_blocked"
    message = "Your payment password was just reset. You can change your email in {hours_left} h."
