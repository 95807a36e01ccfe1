from plait.errors.base import ForbiddenError, InvalidInputError, NotFoundError, RefusalError
from plait.errors.codes import ErrorCode


class OwnSalonError(ForbiddenError):
    code = ErrorCode.OWN_SALON
    message = "You work at this salon, so another operator has to do this."


class SalonClosedError(RefusalError):
    code = ErrorCode.SALON_CLOSED
    message = "This salon closed when its owner deleted their account. It can’t be reopened."


class BankAccountCodeRequiredError(RefusalError):
    code = ErrorCode.BANK_ACCOUNT_CODE_REQUIRED
    message = "To change the bank account, enter the code that we email you."


class ApplicationIncompleteError(InvalidInputError):
    code = ErrorCode.APPLICATION_INCOMPLETE
    message = "Enter the legal name, registration number, phone and IBAN."


class ApplicationNotPendingError(RefusalError):
    code = ErrorCode.APPLICATION_NOT_PENDING
    message = "These details have been changed or reviewed since you opened them. Check them again."


class DuplicateReferenceError(RefusalError):
    code = ErrorCode.DUPLICATE_REFERENCE
    message = "A transfer or payout with this reference is already recorded."
    field_name = "reference"


class EntryAlreadyReversedError(RefusalError):
    code = ErrorCode.ENTRY_ALREADY_REVERSED
    message = "This has already been reversed."


class WithdrawalCompletedError(RefusalError):
    code = ErrorCode.REFUND_REQUEST_PAID
    message = "This refund has already been paid out."


class WithdrawalContactErasedError(RefusalError):
    code = ErrorCode.WITHDRAWAL_CONTACT_ERASED
    message = "This payout can’t be reversed: the customer has left and their address is erased."


class SettlementRunOpenError(RefusalError):
    code = ErrorCode.SETTLEMENT_RUN_OPEN
    message = "A settlement run is already open. Finish or close it first."


class SettlementRunClosedError(RefusalError):
    code = ErrorCode.SETTLEMENT_RUN_CLOSED
    message = "This settlement run is closed."


class NothingToSettleError(RefusalError):
    code = ErrorCode.NOTHING_TO_SETTLE
    message = "There is nothing to settle."


class SettlementItemNotDueError(RefusalError):
    code = ErrorCode.SETTLEMENT_ITEM_NOT_DUE
    message = "{salon_name} has nothing to settle in this run any more. Check the list again."


class CustomerNotFoundError(NotFoundError):
    code = ErrorCode.CUSTOMER_NOT_FOUND
    message = "No account uses this address. Check the spelling."
    field_name = "email"


class RefundNotPendingError(RefusalError):
    code = ErrorCode.REFUND_NOT_PENDING
    message = "This refund has already been made."
