from plait.errors.base import InvalidInputError, RefusalError
from plait.errors.codes import ErrorCode


class CouponAlreadyClaimedError(RefusalError):
    code = ErrorCode.COUPON_ALREADY_CLAIMED
    message = "You’ve already claimed this coupon."


class CouponNotOfferedError(RefusalError):
    code = ErrorCode.COUPON_NOT_OFFERED
    message = "This coupon is no longer on offer."


class CouponLimitReachedError(RefusalError):
    code = ErrorCode.COUPON_LIMIT_REACHED
    message = "All of these coupons have been claimed."


class CampaignExceedsLimitError(RefusalError):
    code = ErrorCode.CAMPAIGN_EXCEEDS_LIMIT
    message = (
        "This would go to {recipient_count} members, but the issue limit leaves "
        "{remaining_count}. Raise the limit first."
    )


class CouponTermsFrozenError(RefusalError):
    code = ErrorCode.COUPON_TERMS_FROZEN
    message = "Customers already hold this coupon, so its discount and dates can’t change."


class IssueLimitTooLowError(RefusalError):
    code = ErrorCode.ISSUE_LIMIT_TOO_LOW
    message = "Enter at least {issued_count}, the number already issued."
    field_name = "issueLimit"


class PercentTooHighError(InvalidInputError):
    message = "Enter a percentage from 1 to {max_percent}."
    field_name = "value"


class CouponDatesReversedError(InvalidInputError):
    message = "The last day can’t be before the first day."
    field_name = "validTo"


class CouponEndInPastError(InvalidInputError):
    code = ErrorCode.COUPON_END_IN_PAST
    message = "The last day has already passed. Choose today or later."
    field_name = "validTo"


class TooManyCouponsError(RefusalError):
    code = ErrorCode.TOO_MANY_COUPONS
    message = "A salon can run {max_count} coupons at a time. Remove one, or wait until one ends."
