from plait.errors.base import RefusalError


class InvalidMemberCodeError(RefusalError):
    code = "invalid_member_code"
    message = "That member code is wrong or has expired. Ask the customer to show it again."
    field_name = "shortCode"


class GuestRequiredError(RefusalError):
    code = "guest_required"
    message = "This member has their own Plait account, which only they can change."


class SameGuestError(RefusalError):
    code = "same_guest"
    message = "Choose two different guests."


class BothQueuedError(RefusalError):
    code = "both_queued"
    message = "Both have a place in a queue. Remove one of the tickets first."


class NotesTooLongError(RefusalError):
    code = "notes_too_long"
    message = "Their two notes don’t fit in {max_length} characters. Shorten one of them first."
