from plait.errors.base import ForbiddenError, InvalidInputError, RefusalError
from plait.errors.codes import ErrorCode


class OrderAlreadyPaidError(RefusalError):
    code = ErrorCode.ORDER_ALREADY_PAID
    message = "This bill has already been paid."


class OrderCancelledError(RefusalError):
    code = ErrorCode.ORDER_CANCELLED
    message = "This bill has been cancelled."


class TicketAlreadyBilledError(RefusalError):
    """Details: the `order_id` of the ticket's open or paid order."""

    code = ErrorCode.TICKET_ALREADY_BILLED
    message = "This visit already has a bill."


class UnbillableServiceError(RefusalError):
    code = ErrorCode.SERVICE_NOT_BILLABLE
    message = "“{service_name}” is no longer offered."


class GuestHasNoWalletError(RefusalError):
    code = ErrorCode.GUEST_HAS_NO_WALLET
    message = "They have no app, so take the payment in cash or by bank card."


class CustomerConfirmationRequiredError(RefusalError):
    code = ErrorCode.CUSTOMER_CONFIRMATION_REQUIRED
    message = "A member confirms their service card on their own phone."


class NotForCardSaleError(RefusalError):
    code = ErrorCode.NOT_FOR_CARD_SALE
    message = "This can’t be used to buy a service card."


class CouponUsedError(RefusalError):
    code = ErrorCode.COUPON_USED
    message = "This coupon has already been used."


class CouponNotStartedError(RefusalError):
    code = ErrorCode.COUPON_NOT_STARTED
    message = "This coupon isn’t valid yet."


class CouponExpiredError(RefusalError):
    code = ErrorCode.COUPON_EXPIRED
    message = "This coupon has expired."


class CouponMinimumSpendError(RefusalError):
    code = ErrorCode.COUPON_MINIMUM_SPEND
    message = "This bill is below the coupon’s minimum spend."


class CardUsedUpError(RefusalError):
    code = ErrorCode.SERVICE_CARD_USED_UP
    message = "This service card has no visits left."


class CardExpiredError(RefusalError):
    code = ErrorCode.SERVICE_CARD_EXPIRED
    message = "This service card has expired."


class CardClosedError(RefusalError):
    code = ErrorCode.SERVICE_CARD_CLOSED
    message = "This service card was refunded and is closed."


class CardServiceMismatchError(RefusalError):
    code = ErrorCode.SERVICE_CARD_MISMATCH
    message = "This service card doesn’t cover anything on the bill."


class CardExpiryInPastError(InvalidInputError):
    code = ErrorCode.SERVICE_CARD_EXPIRY_IN_PAST
    message = "Choose today or a later date."
    field_name = "expiresAt"


class OrderNotPaidError(RefusalError):
    code = ErrorCode.ORDER_NOT_PAID
    message = "This bill hasn’t been paid, so there’s nothing to refund."


class OrderAlreadyRefundedError(RefusalError):
    code = ErrorCode.ORDER_ALREADY_REFUNDED
    message = "This bill has already been refunded."


class RefundRequiresOwnerError(ForbiddenError):
    code = ErrorCode.REFUND_REQUIRES_OWNER
    message = "Only the owner can refund a bill that was paid on an earlier day."


class LineAlreadyRefundedError(RefusalError):
    code = ErrorCode.LINE_ALREADY_REFUNDED
    message = "One of these items has already been refunded."


class RefundPendingError(RefusalError):
    code = ErrorCode.REFUND_PENDING
    message = "Another refund of this bill is still waiting. It has to be finished first."


class CouponRequiresServiceError(RefusalError):
    code = ErrorCode.COUPON_REQUIRES_SERVICE
    message = "Coupons apply to services, not products."


class PriceReasonRequiredError(InvalidInputError):
    code = ErrorCode.PRICE_REASON_REQUIRED
    message = "Say why the price of “{service_name}” is different."
    field_name = "priceReason"


class OwnPriceChangeError(ForbiddenError):
    code = ErrorCode.OWN_PRICE_CHANGE
    message = "You can’t change a price on your own bill. Ask a colleague."


class TipTooLargeError(InvalidInputError):
    """Details: `max_tip_cents`."""

    code = ErrorCode.TIP_TOO_LARGE
    message = "A tip can’t be more than the bill."
    field_name = "tipCents"


class TipStylistError(InvalidInputError):
    code = ErrorCode.TIP_STYLIST_NOT_ON_ORDER
    message = "A tip goes to one of the stylists on this bill."
    field_name = "tipStaffId"


class TicketNotServedError(RefusalError):
    code = ErrorCode.TICKET_NOT_SERVED
    message = "This customer hasn’t been served."


class TicketLeftQueueError(RefusalError):
    code = ErrorCode.TICKET_LEFT_QUEUE
    message = "{customer_name} has left the queue. Take them off this bill under Add a ticket."


class OpenOrderLimitError(RefusalError):
    code = ErrorCode.OPEN_ORDER_LIMIT
    message = "This customer already has {max_count} unpaid bills here. Settle or cancel one first."


class DailyOrderLimitError(RefusalError):
    code = ErrorCode.DAILY_ORDER_LIMIT
    message = "This customer has already had {max_count} bills here today."


class OrdersBlockedError(RefusalError):
    code = ErrorCode.ORDERS_BLOCKED
    message = "This customer said they weren’t here. Scan their member code to bill them."


class VisitNoteExistsError(RefusalError):
    code = ErrorCode.VISIT_NOTE_EXISTS
    message = "This visit already has a note. Add your text to that one."


class VisitNotesClosedError(RefusalError):
    code = ErrorCode.VISIT_NOTES_CLOSED
    message = "This person’s visit note can no longer be written on this bill."
