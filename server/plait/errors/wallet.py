from plait.errors.base import NotFoundError, RefusalError


class TopupCodeNotFoundError(NotFoundError):
    code = "topup_code_not_found"
    message = "No top-up has that code. Check it on the customer’s phone."


class TopupExpiredError(RefusalError):
    code = "topup_expired"
    message = "This top-up has expired or was cancelled. Ask the customer to start a new one."


class TopupAlreadyConfirmedError(RefusalError):
    code = "topup_already_confirmed"
    message = "This top-up has already been confirmed, and the money is on the card."


class ZeroBalanceError(RefusalError):
    code = "zero_balance"
    message = "There is no balance on your card to refund."
