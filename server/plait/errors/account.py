from plait.errors.base import RefusalError


class DeletionBlockedError(RefusalError):
    """Details: `reason`, the first `DeletionBlockerReason` that applies."""

    code = "deletion_blocked"
    message = "Your account can’t be deleted yet. Finish the remaining steps first."


class BalanceRemainingError(RefusalError):
    code = "balance_remaining"
    message = "Your card still holds money. Enter your payment password to request a refund."


class EmailInUseError(RefusalError):
    code = "email_in_use"
    message = "Another Plait account already uses that address."
    field_name = "email"


class SameEmailError(RefusalError):
    code = "same_email"
    message = "This account already uses that address."
    field_name = "email"
