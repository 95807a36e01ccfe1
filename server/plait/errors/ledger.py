from plait.errors.base import RefusalError
from plait.errors.codes import ErrorCode


class InsufficientBalanceError(RefusalError):
    code = ErrorCode.INSUFFICIENT_BALANCE
    message = "Insufficient balance. Top up your card to pay this bill."


class BalanceLimitExceededError(RefusalError):
    code = ErrorCode.BALANCE_LIMIT_EXCEEDED
    message = "This top-up would take the Plait balance past its maximum."


class SalonSuspendedError(RefusalError):
    code = ErrorCode.SALON_SUSPENDED
    message = "This salon isn’t accepting the Plait card at the moment."


class TopupCreditLimitError(RefusalError):
    code = ErrorCode.CREDIT_LIMIT_EXCEEDED
    message = "This top-up is more than the salon can still take. Don’t take the money."


class RefundCreditLimitError(RefusalError):
    code = ErrorCode.REFUND_REQUIRES_OPERATOR
    message = "This refund is past the salon’s limit, so it has gone to {operator_name} to decide."


class WalletFrozenError(RefusalError):
    code = ErrorCode.WALLET_FROZEN
    message = "This Plait card is frozen. Contact {operator_name} to have it released."


class AccountDeletedError(RefusalError):
    code = ErrorCode.ACCOUNT_DELETED
    message = "This customer has deleted their account."


class AmountChangedError(RefusalError):
    """Details: the current `amount_cents`."""

    code = ErrorCode.AMOUNT_CHANGED
    message = "The amount has changed. Check the new amount and confirm again."
