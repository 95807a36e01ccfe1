from plait.errors.base import ForbiddenError, NotFoundError, RefusalError


class OwnSalonError(ForbiddenError):
    code = "own_salon"
    message = "You work at this salon, so another operator has to do this."


class SalonClosedError(RefusalError):
    code = "salon_closed"
    message = "This salon closed when its owner deleted their account. It can’t be reopened."


class BankAccountCodeRequiredError(RefusalError):
    code = "bank_account_code_required"
    message = "To change the bank account, enter the code that we email you."


class ApplicationNotPendingError(RefusalError):
    code = "application_not_pending"
    message = "These details have been changed or reviewed since you opened them. Check them again."


class DuplicateReferenceError(RefusalError):
    code = "duplicate_reference"
    message = "A transfer or payout with this reference is already recorded."
    field_name = "reference"


class EntryAlreadyReversedError(RefusalError):
    code = "entry_already_reversed"
    message = "This has already been reversed."


class WithdrawalCompletedError(RefusalError):
    code = "refund_request_paid"
    message = "This refund has already been paid out."


class WithdrawalContactErasedError(RefusalError):
    code = "withdrawal_contact_erased"
    message = "This payout can’t be reversed: the customer has left and their address is erased."


class SettlementRunOpenError(RefusalError):
    code = "settlement_run_open"
    message = "A settlement run is already open. Finish or close it first."


class SettlementRunClosedError(RefusalError):
    code = "settlement_run_closed"
    message = "This settlement run is closed."


class NothingToSettleError(RefusalError):
    code = "nothing_to_settle"
    message = "There is nothing to settle."


class SettlementItemNotDueError(RefusalError):
    code = "settlement_item_not_due"
    message = "{salon_name} has nothing to settle in this run any more. Check the list again."


class CustomerNotFoundError(NotFoundError):
    code = "customer_not_found"
    message = "No account uses this address. Check the spelling."
    field_name = "email"


class RefundNotPendingError(RefusalError):
    code = "refund_not_pending"
    message = "This refund has already been made."
