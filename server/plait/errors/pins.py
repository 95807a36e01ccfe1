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
