from plait.errors.base import ForbiddenError, RefusalError, UnauthenticatedError


class InvalidEmailCodeError(RefusalError):
    code = "invalid_code"
    message = "That code is wrong or has expired."
    field_name = "code"


class DeletedAccountTokenError(UnauthenticatedError):
    """Confirms a deletion whose response was lost. Details: `reason`, "account_deleted"."""

    message = "Your account has been deleted."


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"
    message = "Only the salon’s owner can do this."


class CashierRequiredError(ForbiddenError):
    code = "cashier_required"
    message = "Only a cashier or the owner can do this."


class OwnAccountError(ForbiddenError):
    code = "own_account"
    message = "Ask a colleague to do this for your own account."
