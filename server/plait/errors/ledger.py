from plait.errors.base import RefusalError


class InsufficientBalanceError(RefusalError):
    code = "insufficient_balance"
    message = "Insufficient balance. Top up your card to pay this bill."


class BalanceLimitExceededError(RefusalError):
    code = "balance_limit_exceeded"
    message = "This top-up would take the card past its maximum balance."


class SalonSuspendedError(RefusalError):
    code = "salon_suspended"
    message = "This salon isn’t accepting the Plait card at the moment."


class TopupCreditLimitError(RefusalError):
    code = "credit_limit_exceeded"
    message = "This top-up is more than the salon can still take. Don’t take the money."


class RefundCreditLimitError(RefusalError):
    code = "refund_requires_operator"
    message = "This refund is past the salon’s limit, so it has gone to {operator_name} to decide."


class WalletFrozenError(RefusalError):
    code = "wallet_frozen"
    message = "This Plait card is frozen. Contact {operator_name} to have it released."


class AccountDeletedError(RefusalError):
    code = "account_deleted"
    message = "This customer has deleted their account."


class AmountChangedError(RefusalError):
    """Details: the current `amount_cents`."""

    code = "amount_changed"
    message = "The amount has changed. Check the new amount and confirm again."
