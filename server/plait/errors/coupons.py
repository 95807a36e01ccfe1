from plait.errors.base import InvalidInputError, RefusalError


class CouponAlreadyClaimedError(RefusalError):
    code = "coupon_already_claimed"
    message = "You’ve already claimed this coupon."


class CouponNotOfferedError(RefusalError):
    code = "coupon_not_offered"
    message = "This coupon is no longer on offer."


class CouponLimitReachedError(RefusalError):
    code = "coupon_limit_reached"
    message = "All of these coupons have been claimed."


class CampaignExceedsLimitError(RefusalError):
    code = "campaign_exceeds_limit"
    message = (
        "This would go to {recipient_count} members, but the issue limit leaves "
        "{remaining_count}. Raise the limit first."
    )


class CouponTermsFrozenError(RefusalError):
    code = "coupon_terms_frozen"
    message = "Customers already hold this coupon, so its discount and dates can’t change."


class IssueLimitTooLowError(RefusalError):
    code = "issue_limit_too_low"
    message = "Enter at least {issued_count}, the number already issued."
    field_name = "issueLimit"


class PercentTooHighError(InvalidInputError):
    message = "Enter a percentage from 1 to {max_percent}."
    field_name = "value"


class CouponDatesReversedError(InvalidInputError):
    message = "The last day can’t be before the first day."
    field_name = "validTo"


class CouponEndInPastError(InvalidInputError):
    code = "coupon_end_in_past"
    message = "The last day has already passed. Choose today or later."
    field_name = "validTo"


class TooManyCouponsError(RefusalError):
    code = "too_many_coupons"
    message = "A salon can run {max_count} coupons at a time. Remove one, or wait until one ends."
