from plait.errors.base import ForbiddenError, RefusalError, UnauthenticatedError
from plait.errors.codes import ErrorCode


class InvalidEmailCodeError(RefusalError):
    code = ErrorCode.INVALID_CODE
    message = "That code is wrong or has expired."
    field_name = "code"


class DeletedAccountTokenError(UnauthenticatedError):
    """Confirms a deletion whose response was lost. Details: `reason`, "account_deleted"."""

    message = "Your account has been deleted."


class RevokedSessionError(UnauthenticatedError):
    message = "This phone was signed out, from another device or to protect your account."


class OwnerRequiredError(ForbiddenError):
    code = ErrorCode.OWNER_REQUIRED
    message = "Only the salon’s owner can do this."


class CashierRequiredError(ForbiddenError):
    code = ErrorCode.CASHIER_REQUIRED
    message = "Only a cashier or the owner can do this."


class OwnAccountError(ForbiddenError):
    code = ErrorCode.OWN_ACCOUNT
    message = "Ask a colleague to do this for your own account."
