from plait.errors.base import RefusalError
from plait.errors.codes import ErrorCode


class DeletionBlockedError(RefusalError):
    """Details: `reason`, the first `DeletionBlockerReason` that applies."""

    code = ErrorCode.DELETION_BLOCKED
    message = "Your account can’t be deleted yet. Finish the remaining steps first."


class BalanceRemainingError(RefusalError):
    code = ErrorCode.BALANCE_REMAINING
    message = "Your card still holds money. Enter your payment password to request a refund."


class EmailInUseError(RefusalError):
    code = ErrorCode.EMAIL_IN_USE
    message = "Another Plait account already uses that address."
    field_name = "email"


class SameEmailError(RefusalError):
    code = ErrorCode.SAME_EMAIL
    message = "This account already uses that address."
    field_name = "email"
