from plait.errors.base import RefusalError


class DuplicateReferenceError(RefusalError):
    code = "duplicate_reference"
    message = "A transfer or payout with this reference is already recorded."
    field_name = "reference"


class WithdrawalCompletedError(RefusalError):
    code = "refund_request_paid"
    message = "This refund has already been paid out."
