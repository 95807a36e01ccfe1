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


class PinResetPaymentLimitError(RefusalError):
    """Details: `limit` (formatted), `remaining_cents` and `limited_until` (ISO 8601)."""

    code = "pin_reset_limit_exceeded"
    message = "For 24 hours after a password reset, your balance can pay up to {limit} in total."


class PinResetWithdrawalBlockedError(RefusalError):
    """Details: `limited_until` (ISO 8601)."""

    code = "refund_request_blocked"
    message = "You can request a refund 24 hours after resetting your payment password."
