from plait.errors.base import InvalidInputError, NotFoundError, RefusalError
from plait.errors.codes import ErrorCode


class UnknownQueueCodeError(NotFoundError):
    code = ErrorCode.UNKNOWN_QUEUE_CODE
    message = "No salon uses this code. Check it and try again."
    field_name = "queueCode"


class BranchClosedError(RefusalError):
    code = ErrorCode.BRANCH_CLOSED
    message = "This salon is closed right now."


class QueuePausedError(RefusalError):
    code = ErrorCode.QUEUE_PAUSED
    message = "This salon has paused its queue. Please ask at the desk."


class QueueFullError(RefusalError):
    code = ErrorCode.QUEUE_FULL
    message = "This queue is full. Please ask at the desk."


class JoinRefusedError(RefusalError):
    code = ErrorCode.JOIN_REFUSED
    message = "You can’t join this salon’s queue again today. Please ask at the desk."


class TooManyCompanionsError(RefusalError):
    code = ErrorCode.TOO_MANY_COMPANIONS
    message = (
        "You’ve already brought {max_count} different people to this salon. Please ask at the desk."
    )


class AlreadyQueuedError(RefusalError):
    """`details.ticketId` identifies the existing ticket."""

    code = ErrorCode.ALREADY_QUEUED
    message = "You already have a ticket at {salon_name}."


class GuestAlreadyQueuedError(RefusalError):
    code = ErrorCode.GUEST_ALREADY_QUEUED
    message = "{guest_name} already has number {number} at {branch_name}."


class GuestNameRequiredError(InvalidInputError):
    code = ErrorCode.GUEST_NAME_REQUIRED
    message = "Enter the guest’s name."
    field_name = "displayName"


class MemberQueuedElsewhereError(RefusalError):
    """Names neither the other salon nor the ticket."""

    code = ErrorCode.MEMBER_QUEUED_ELSEWHERE
    message = "{member_name} has a ticket at another salon."


class MemberMustJoinError(RefusalError):
    """The member has left a ticket that staff added today, or has blocked the salon."""

    code = ErrorCode.MEMBER_MUST_JOIN
    message = "{member_name} can only join by scanning the salon’s code."


class ServiceNotOfferedError(RefusalError):
    code = ErrorCode.SERVICE_NOT_OFFERED
    message = "This service isn’t offered here. Please choose another."
    field_name = "serviceId"


class StylistNotAtBranchError(RefusalError):
    code = ErrorCode.STYLIST_NOT_AT_BRANCH
    message = "This stylist doesn’t work at this branch. Please choose another."


class StylistLacksCategoryError(RefusalError):
    code = ErrorCode.STYLIST_LACKS_CATEGORY
    message = "{stylist_name} doesn’t do {service_name}. Please choose another stylist."


class StylistOffShiftError(RefusalError):
    code = ErrorCode.STYLIST_OFF_SHIFT
    message = "{stylist_name} isn’t on shift."


class TicketAlreadyWaitingError(RefusalError):
    code = ErrorCode.TICKET_ALREADY_WAITING
    message = "Number {number} is already waiting."


class TicketCancelledByHolderError(RefusalError):
    code = ErrorCode.TICKET_CANCELLED_BY_HOLDER
    message = "Number {number} chose to leave the queue."


class TicketHasOrderError(RefusalError):
    code = ErrorCode.TICKET_HAS_ORDER
    message = "Number {number} has been billed, so it can’t go back to waiting."


class TicketServicesBilledError(RefusalError):
    code = ErrorCode.TICKET_SERVICES_BILLED
    message = "Number {number} has been billed. Put another service on a new bill in Checkout."


class TicketDayEndedError(RefusalError):
    code = ErrorCode.TICKET_DAY_ENDED
    message = "Number {number} is from an earlier day. Add them as a walk-in instead."


class PostponementLimitError(RefusalError):
    code = ErrorCode.POSTPONEMENT_LIMIT
    message = "You’ve already asked for more time twice."


class TicketNotCalledError(RefusalError):
    code = ErrorCode.TICKET_NOT_CALLED
    message = "Number {number} hasn’t been called yet."


class TicketAlreadyCalledError(RefusalError):
    code = ErrorCode.TICKET_ALREADY_CALLED
    message = "{caller_name} has already called number {number}."


class TicketInServiceError(RefusalError):
    code = ErrorCode.TICKET_IN_SERVICE
    message = "Number {number} is already in the chair."


class TicketClosedError(RefusalError):
    code = ErrorCode.TICKET_CLOSED
    message = "Number {number} is no longer in the queue."


class NoShowTooEarlyError(RefusalError):
    code = ErrorCode.NO_SHOW_TOO_EARLY
    message = "A place is held for 10 minutes after the first call."


class InvalidVoiceClipError(InvalidInputError):
    code = ErrorCode.INVALID_VOICE_CLIP
    message = "We couldn’t read this recording. Please record it again."
    field_name = "file"


class VoiceClipTooLongError(InvalidInputError):
    code = ErrorCode.VOICE_CLIP_TOO_LONG
    message = "A recording can last {max_seconds} seconds at most."
    field_name = "file"
