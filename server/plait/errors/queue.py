from plait.errors.base import InvalidInputError, NotFoundError, RefusalError


class UnknownQueueCodeError(NotFoundError):
    code = "unknown_queue_code"
    message = "No salon uses this code. Check it and try again."
    field_name = "queueCode"


class BranchClosedError(RefusalError):
    code = "branch_closed"
    message = "This salon is closed right now."


class QueuePausedError(RefusalError):
    code = "queue_paused"
    message = "This salon has paused its queue. Please ask at the desk."


class QueueFullError(RefusalError):
    code = "queue_full"
    message = "This queue is full. Please ask at the desk."


class JoinRefusedError(RefusalError):
    code = "join_refused"
    message = "You can’t join this salon’s queue again today. Please ask at the desk."


class TooManyCompanionsError(RefusalError):
    code = "too_many_companions"
    message = (
        "You’ve already brought {max_count} different people to this salon. Please ask at the desk."
    )


class AlreadyQueuedError(RefusalError):
    """`details.ticketId` identifies the existing ticket."""

    code = "already_queued"
    message = "You already have a ticket at {salon_name}."


class GuestAlreadyQueuedError(RefusalError):
    code = "guest_already_queued"
    message = "{guest_name} already has number {number} at {branch_name}."


class GuestNameRequiredError(InvalidInputError):
    code = "guest_name_required"
    message = "Enter the guest’s name."
    field_name = "displayName"


class MemberQueuedElsewhereError(RefusalError):
    """Names neither the other salon nor the ticket."""

    code = "member_queued_elsewhere"
    message = "{member_name} has a ticket at another salon."


class MemberMustJoinError(RefusalError):
    """The member has left a ticket that staff added today, or has blocked the salon."""

    code = "member_must_join"
    message = "{member_name} can only join by scanning the salon’s code."


class ServiceNotOfferedError(RefusalError):
    code = "service_not_offered"
    message = "This service isn’t offered here. Please choose another."
    field_name = "serviceId"


class StylistNotAtBranchError(RefusalError):
    code = "stylist_not_at_branch"
    message = "This stylist doesn’t work at this branch. Please choose another."


class StylistLacksCategoryError(RefusalError):
    code = "stylist_lacks_category"
    message = "{stylist_name} doesn’t do {service_name}. Please choose another stylist."


class StylistOffShiftError(RefusalError):
    code = "stylist_off_shift"
    message = "{stylist_name} isn’t on shift."


class TicketAlreadyWaitingError(RefusalError):
    code = "ticket_already_waiting"
    message = "Number {number} is already waiting."


class TicketCancelledByHolderError(RefusalError):
    code = "ticket_cancelled_by_holder"
    message = "Number {number} chose to leave the queue."


class TicketHasOrderError(RefusalError):
    code = "ticket_has_order"
    message = "Number {number} has been billed, so it can’t go back to waiting."


class TicketDayEndedError(RefusalError):
    code = "ticket_day_ended"
    message = "Number {number} is from an earlier day. Add them as a walk-in instead."


class PostponementLimitError(RefusalError):
    code = "postponement_limit"
    message = "You’ve already asked for more time twice."


class TicketNotCalledError(RefusalError):
    code = "ticket_not_called"
    message = "Number {number} hasn’t been called yet."


class TicketAlreadyCalledError(RefusalError):
    code = "ticket_already_called"
    message = "{caller_name} has already called number {number}."


class TicketInServiceError(RefusalError):
    code = "ticket_in_service"
    message = "Number {number} is already in the chair."


class TicketClosedError(RefusalError):
    code = "ticket_closed"
    message = "Number {number} is no longer in the queue."


class NoShowTooEarlyError(RefusalError):
    code = "no_show_too_early"
    message = "A place is held for 10 minutes after the first call."


class InvalidVoiceClipError(InvalidInputError):
    code = "invalid_voice_clip"
    message = "We couldn’t read this recording. Please record it again."
    field_name = "file"


class VoiceClipTooLongError(InvalidInputError):
    code = "voice_clip_too_long"
    message = "A recording can last 15 seconds at most."
    field_name = "file"
