from plait.errors.base import RefusalError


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
