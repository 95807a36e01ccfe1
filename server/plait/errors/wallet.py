from plait.errors.base import NotFoundError, RefusalError
from plait.errors.codes import ErrorCode
from plait.errors.ledger import BalanceLimitExceededError


class TopupCodeNotFoundError(NotFoundError):
    code = ErrorCode.TOPUP_CODE_NOT_FOUND
    message = "No top-up has that code. Check it on the customer’s phone."


class TopupExpiredError(RefusalError):
    code = ErrorCode.TOPUP_EXPIRED
    message = "This top-up has expired or was cancelled. Ask the customer to start a new one."


class TopupAlreadyConfirmedError(RefusalError):
    code = ErrorCode.TOPUP_ALREADY_CONFIRMED
    message = "This top-up has already been confirmed, and added to the Plait balance."


class TopupAboveLimitError(BalanceLimitExceededError):
    """For the holder only, because `remaining_cents` in its details reveals the balance."""

    message = "Your card holds up to {max_balance}, so you can add {remaining} more."


class OpenTopupsAtLimitError(TopupAboveLimitError):
    message = (
        f"{TopupAboveLimitError.message} "
        "Waiting top-ups count until you cancel them or they expire in {minutes_left} min."
    )


class ZeroBalanceError(RefusalError):
    code = ErrorCode.ZERO_BALANCE
    message = "There is no balance on your card to refund."
