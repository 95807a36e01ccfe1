from plait.errors.base import InvalidInputError, RateLimitedError, RefusalError


class AlreadyEmployedError(RefusalError):
    code = "already_employed"
    message = "You’re already on a salon’s team. An account can belong to one salon at a time."


class SalonLimitReachedError(RefusalError):
    code = "salon_limit_reached"
    message = "This list is full: a salon can have at most {max_count}."


class OverlappingHoursError(InvalidInputError):
    code = "overlapping_hours"
    message = "{earlier_interval} overlaps {later_interval}. Change one of them."


class MemberPriceAbovePriceError(InvalidInputError):
    code = "member_price_above_price"
    message = "The member price can’t be higher than the standard price."
    field_name = "memberPriceCents"


class StaffMemberPriceAbovePriceError(InvalidInputError):
    """Details: the stylist's `staff_id`."""

    code = "staff_member_price_above_price"
    message = "A stylist’s member price can’t be higher than their standard price."


class UnknownStaffPriceError(InvalidInputError):
    code = "unknown_staff_price"
    message = "One of these stylists is no longer on the team. Remove their prices and save again."


class DuplicateServiceNameError(InvalidInputError):
    code = "duplicate_service_name"
    message = "You already have a service called “{name}”. Give one of them another name."
    field_name = "name"


class BranchInUseError(RefusalError):
    code = "branch_in_use"
    message = "This branch still has people in its queue or unpaid bills. Finish those first."


class BranchHasUnbilledTicketError(RefusalError):
    code = "branch_has_unbilled_ticket"
    message = (
        "{customer_name}’s visit (number {number}) has no bill. "
        "Bill it or mark it “No charge” under Checkout first."
    )


class BranchDeactivatedError(RefusalError):
    code = "branch_deactivated"
    message = "This branch is deactivated. The owner can reactivate it under Branches."


class UnknownBranchError(InvalidInputError):
    code = "unknown_branch"
    message = "One of these branches no longer exists. Please choose again."
    field_name = "branchIds"


class OwnerAccessImmutableError(RefusalError):
    code = "owner_access_immutable"
    message = "The owner always has full access to every branch and can’t be removed."


class StaffNotReactivatableError(RefusalError):
    code = "staff_not_reactivatable"
    message = "This person has since joined another salon or closed their account."


class AlreadyOnTeamError(RefusalError):
    code = "already_on_team"
    message = "This person is already on your team."
    field_name = "email"


class InvitationExpiredError(RefusalError):
    code = "invitation_expired"
    message = "This invitation has expired. Ask the salon’s owner to send it again."


class InvitationRateLimitedError(RateLimitedError):
    code = "invitation_rate_limited"
    message = "You can send {max_count} invitations a day. Please try again tomorrow."


class UnsupportedPhotoError(InvalidInputError):
    code = "unsupported_photo"
    message = "We couldn’t read that photo. Choose a JPEG, PNG or WebP image."
    field_name = "file"


class PhotoTooLargeError(InvalidInputError):
    code = "photo_too_large"
    message = "Choose a photo of at most {max_megabytes} MB and {max_megapixels} megapixels."
    field_name = "file"


class PhotoLimitReachedError(RefusalError):
    code = "photo_limit_reached"
    message = "A branch can have {max_count} photos. Remove one to add another."
