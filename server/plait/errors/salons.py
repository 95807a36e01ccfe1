from plait.errors.base import InvalidInputError, RateLimitedError, RefusalError
from plait.errors.codes import ErrorCode


class AlreadyEmployedError(RefusalError):
    code = ErrorCode.ALREADY_EMPLOYED
    message = "You’re already on a salon’s team. An account can belong to one salon at a time."


class SalonLimitReachedError(RefusalError):
    code = ErrorCode.SALON_LIMIT_REACHED
    message = "This list is full: a salon can have at most {max_count}."


class OverlappingHoursError(InvalidInputError):
    code = ErrorCode.OVERLAPPING_HOURS
    message = "{earlier_interval} overlaps {later_interval}. Change one of them."


class MemberPriceAbovePriceError(InvalidInputError):
    code = ErrorCode.MEMBER_PRICE_ABOVE_PRICE
    message = "The member price can’t be higher than the standard price."
    field_name = "memberPriceCents"


class StaffMemberPriceAbovePriceError(InvalidInputError):
    """Details: the stylist's `staff_id`."""

    code = ErrorCode.STAFF_MEMBER_PRICE_ABOVE_PRICE
    message = "A stylist’s member price can’t be higher than their standard price."


class UnknownStaffPriceError(InvalidInputError):
    code = ErrorCode.UNKNOWN_STAFF_PRICE
    message = "One of these stylists is no longer on the team. Remove their prices and save again."


class DuplicateServiceNameError(InvalidInputError):
    code = ErrorCode.DUPLICATE_SERVICE_NAME
    message = "You already have a service called “{name}”. Give one of them another name."
    field_name = "name"


class BranchInUseError(RefusalError):
    code = ErrorCode.BRANCH_IN_USE
    message = "This branch still has people in its queue or unpaid bills. Finish those first."


class BranchHasUnbilledTicketError(RefusalError):
    code = ErrorCode.BRANCH_HAS_UNBILLED_TICKET
    message = (
        "{customer_name}’s visit (number {number}) has no bill. "
        "Bill it or mark it “No charge” under Checkout first."
    )


class BranchDeactivatedError(RefusalError):
    code = ErrorCode.BRANCH_DEACTIVATED
    message = "This branch is deactivated. The owner can reactivate it under Branches."


class UnknownBranchError(InvalidInputError):
    code = ErrorCode.UNKNOWN_BRANCH
    message = "One of these branches no longer exists. Please choose again."
    field_name = "branchIds"


class OwnerAccessImmutableError(RefusalError):
    code = ErrorCode.OWNER_ACCESS_IMMUTABLE
    message = "The owner always has full access to every branch and can’t be removed."


class StaffNotReactivatableError(RefusalError):
    code = ErrorCode.STAFF_NOT_REACTIVATABLE
    message = "This person has since joined another salon or closed their account."


class AlreadyOnTeamError(RefusalError):
    code = ErrorCode.ALREADY_ON_TEAM
    message = "This person is already on your team."
    field_name = "email"


class InvitationExpiredError(RefusalError):
    code = ErrorCode.INVITATION_EXPIRED
    message = "This invitation has expired. Ask the salon’s owner to send it again."


class InvitationRateLimitedError(RateLimitedError):
    code = ErrorCode.INVITATION_RATE_LIMITED
    message = "You can send {max_count} invitations a day. Please try again tomorrow."


class UnsupportedPhotoError(InvalidInputError):
    code = ErrorCode.UNSUPPORTED_PHOTO
    message = "We couldn’t read that photo. Choose a JPEG, PNG or WebP image."
    field_name = "file"


class PhotoTooLargeError(InvalidInputError):
    code = ErrorCode.PHOTO_TOO_LARGE
    message = "Choose a photo of at most {max_megabytes} MB and {max_megapixels} megapixels."
    field_name = "file"


class PhotoLimitReachedError(RefusalError):
    code = ErrorCode.PHOTO_LIMIT_REACHED
    message = "A branch can have {max_count} photos. Remove one to add another."
