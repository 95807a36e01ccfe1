from plait.errors.base import RefusalError
from plait.errors.codes import ErrorCode


class InvalidMemberCodeError(RefusalError):
    code = ErrorCode.INVALID_MEMBER_CODE
    message = "That member code is wrong or has expired. Ask the customer to show it again."
    field_name = "shortCode"


class GuestRequiredError(RefusalError):
    code = ErrorCode.GUEST_REQUIRED
    message = "This member has their own Plait account, which only they can change."


class SameGuestError(RefusalError):
    code = ErrorCode.SAME_GUEST
    message = "Choose two different guests."


class BothQueuedError(RefusalError):
    code = ErrorCode.BOTH_QUEUED
    message = "Both have a place in a queue. Remove one of the tickets first."


class NotesTooLongError(RefusalError):
    code = ErrorCode.NOTES_TOO_LONG
    message = "Their two notes don’t fit in {max_length} characters. Shorten one of them first."


class GuestQueuedError(RefusalError):
    code = ErrorCode.GUEST_QUEUED
    message = "This guest is in a queue. Complete or remove their ticket first."


class GuestHasOpenOrderError(RefusalError):
    code = ErrorCode.GUEST_HAS_OPEN_ORDER
    message = "This guest has an open bill. Take the payment or cancel it first."


class GuestHasSoldCardError(RefusalError):
    code = ErrorCode.GUEST_HAS_SOLD_CARD
    message = "This guest bought a service card that still has visits. Refund it first."


class CardNotCorrectableError(RefusalError):
    code = ErrorCode.CARD_NOT_CORRECTABLE
    message = "Only an imported service card that is still open can be changed."


class CardUsesChangedError(RefusalError):
    code = ErrorCode.CARD_USES_CHANGED
    message = "The visits on this service card have just changed to {uses_left}. Check again."
    field_name = "usesLeft"
