from plait.errors.base import ForbiddenError, InvalidInputError, RefusalError


class OrderAlreadyPaidError(RefusalError):
    code = "order_already_paid"
    message = "This bill has already been paid."


class OrderCancelledError(RefusalError):
    code = "order_cancelled"
    message = "This bill has been cancelled."


class TicketAlreadyBilledError(RefusalError):
    """Details: the `order_id` of the ticket's open or paid order."""

    code = "ticket_already_billed"
    message = "This visit already has a bill."


class UnbillableServiceError(RefusalError):
    code = "service_not_billable"
    message = "“{service_name}” is no longer offered."


class GuestHasNoWalletError(RefusalError):
    code = "guest_has_no_wallet"
    message = "A walk-in has no Plait card. Take the payment at the counter."


class CustomerConfirmationRequiredError(RefusalError):
    code = "customer_confirmation_required"
    message = "A member confirms their service card on their own phone."


class NotForCardSaleError(RefusalError):
    code = "not_for_card_sale"
    message = "This can’t be used to buy a service card."


class CouponUsedError(RefusalError):
    code = "coupon_used"
    message = "This coupon has already been used."


class CouponNotStartedError(RefusalError):
    code = "coupon_not_started"
    message = "This coupon isn’t valid yet."


class CouponExpiredError(RefusalError):
    code = "coupon_expired"
    message = "This coupon has expired."


class CouponMinimumSpendError(RefusalError):
    code = "coupon_minimum_spend"
    message = "This bill is below the coupon’s minimum spend."


class CardUsedUpError(RefusalError):
    code = "service_card_used_up"
    message = "This service card has no visits left."


class CardExpiredError(RefusalError):
    code = "service_card_expired"
    message = "This service card has expired."


class CardClosedError(RefusalError):
    code = "service_card_closed"
    message = "This service card was refunded and is closed."


class CardServiceMismatchError(RefusalError):
    code = "service_card_mismatch"
    message = "This card’s service isn’t on the bill."


class CardExpiryInPastError(InvalidInputError):
    code = "service_card_expiry_in_past"
    message = "Choose today or a later date."
    field_name = "expiresAt"


class OrderNotPaidError(RefusalError):
    code = "order_not_paid"
    message = "This bill hasn’t been paid, so there’s nothing to refund."


class OrderAlreadyRefundedError(RefusalError):
    code = "order_already_refunded"
    message = "This bill has already been refunded."


class RefundRequiresOwnerError(ForbiddenError):
    code = "refund_requires_owner"
    message = "Only the owner can refund a bill that was paid on an earlier day."


class LineAlreadyRefundedError(RefusalError):
    code = "line_already_refunded"
    message = "One of these items has already been refunded."


class RefundPendingError(RefusalError):
    code = "refund_pending"
    message = "Another refund of this bill is still waiting. It has to be finished first."


class CouponRequiresServiceError(RefusalError):
    code = "coupon_requires_service"
    message = "Coupons apply to services, not products."


class PriceReasonRequiredError(InvalidInputError):
    code = "price_reason_required"
    message = "Say why the price of “{service_name}” is different."
    field_name = "priceReason"


class OwnPriceChangeError(ForbiddenError):
    code = "own_price_change"
    message = "You can’t change a price on your own bill. Ask a colleague."


class TipTooLargeError(InvalidInputError):
    """Details: `max_tip_cents`."""

    code = "tip_too_large"
    message = "A tip can’t be more than the bill."
    field_name = "tipCents"


class TipStylistError(InvalidInputError):
    code = "tip_stylist_not_on_order"
    message = "A tip goes to one of the stylists on this bill."
    field_name = "tipStaffId"


class TicketNotServedError(RefusalError):
    code = "ticket_not_served"
    message = "This customer hasn’t been served."


class TicketLeftQueueError(RefusalError):
    code = "ticket_left_queue"
    message = "{customer_name} has left the queue. Take them off this bill under Add a ticket."


class OpenOrderLimitError(RefusalError):
    code = "open_order_limit"
    message = "This customer already has {limit} unpaid bills here. Settle or cancel one first."


class DailyOrderLimitError(RefusalError):
    code = "daily_order_limit"
    message = "This customer has already had {limit} bills here today."


class OrdersBlockedError(RefusalError):
    code = "orders_blocked"
    message = "This customer said they weren’t here. Scan their member code to bill them."
