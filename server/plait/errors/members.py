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


class GuestQueuedError(RefusalError):
    code = "guest_queued"
    message = "This guest is in a queue. Complete or remove their ticket first."


class GuestHasOpenOrderError(RefusalError):
    code = "guest_has_open_order"
    message = "This guest has an open bill. Take the payment or cancel it first."


class GuestHasSoldCardError(RefusalError):
    code = "guest_has_sold_card"
    message = "This guest bought a service card that still has visits. Refund it first."


class CardNotCorrectableError(RefusalError):
    code = "card_not_correctable"
    message = "Only an imported card that is still open can be changed."


class CardUsesChangedError(RefusalError):
    code = "card_uses_changed"
    message = "The visits on this card have just changed to {uses_left}. Check the number again."
    field_name = "usesLeft"
