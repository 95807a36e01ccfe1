"""Enumerations shared by tables, schemas and rules. `auto()` gives the lower-case member name."""

from enum import StrEnum, auto


class UserRole(StrEnum):
    CUSTOMER = auto()
    STAFF = auto()
    OWNER = auto()


class EmailCodePurpose(StrEnum):
    SIGN_IN = auto()
    PIN_RESET = auto()
    EMAIL_CHANGE = auto()
    BANK_ACCOUNT_CHANGE = auto()


class HairLength(StrEnum):
    SHORT = auto()
    MEDIUM = auto()
    LONG = auto()


class ScalpType(StrEnum):
    DRY = auto()
    NORMAL = auto()
    OILY = auto()


class SalonStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()
    SUSPENDED = auto()
    CLOSED = auto()


class ApplicationStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()


class ServiceCategory(StrEnum):
    WASH_CUT_BLOWDRY = auto()
    COLORING = auto()
    PERM = auto()
    CARE = auto()


class TicketStatus(StrEnum):
    WAITING = auto()
    CALLED = auto()
    SERVING = auto()
    DONE = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


class OrderKind(StrEnum):
    SERVICES = auto()
    CARD_SALE = auto()


class OrderLineKind(StrEnum):
    SERVICE = auto()
    PRODUCT = auto()
    TIP = auto()


class RefundStatus(StrEnum):
    PENDING = auto()
    COMPLETED = auto()
    DECLINED = auto()


class OrderStatus(StrEnum):
    OPEN = auto()
    PAID = auto()
    CANCELLED = auto()
    REFUNDED = auto()


class PaymentSource(StrEnum):
    BALANCE = auto()
    SERVICE_CARD = auto()
    COUPON_BALANCE = auto()
    COUNTER = auto()


WALLET_SOURCES = (PaymentSource.BALANCE, PaymentSource.COUPON_BALANCE)


class CounterMethod(StrEnum):
    CASH = auto()
    BANK_CARD = auto()


class CouponKind(StrEnum):
    AMOUNT_OFF = auto()
    PERCENT_OFF = auto()


class UserCouponStatus(StrEnum):
    UNUSED = auto()
    USED = auto()
    EXPIRED = auto()


class TransactionType(StrEnum):
    TOPUP = auto()
    PAYMENT = auto()
    REFUND = auto()
    CARD_PURCHASE = auto()


class TransactionStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class TopupFailureReason(StrEnum):
    CANCELLED = auto()
    EXPIRED = auto()
    DECLINED = auto()


class SettlementKind(StrEnum):
    PAYMENT = auto()
    REFUND = auto()
    COUNTER_TOPUP = auto()
    GATEWAY_TOPUP = auto()
    TRANSFER = auto()
    # Entries are append-only, so these two keep their stored values.
    WITHDRAWAL_REQUEST = "refund_request"
    WITHDRAWAL_COMPLETION = "refund_payout"


class AuditAction(StrEnum):
    ORDER_REFUNDED = auto()
    LINE_PRICE_CHANGED = auto()
    VISIT_NOT_CHARGED = auto()
    TOPUP_CONFIRMED = auto()
    CARD_ISSUED = auto()
    SERVICE_CREATED = auto()
    SERVICE_REMOVED = auto()
    PRICE_CHANGED = auto()
    MEMBER_PRICE_CHANGED = auto()
    TAX_CHANGED = auto()
    DAY_CLOSED = auto()
    STAFF_INVITED = auto()
    STAFF_JOINED = auto()
    STAFF_UPDATED = auto()
    STAFF_REMOVED = auto()
    STAFF_REACTIVATED = auto()
    CASHIER_GRANTED = auto()
    CASHIER_REVOKED = auto()
    MEMBERS_IMPORTED = auto()
    GUESTS_MERGED = auto()
    GUEST_LINKED = auto()
    GUEST_DELETED = auto()
    IMPORT_UNDONE = auto()
    CARD_CORRECTED = auto()
    CARD_CLOSED = auto()
    APPLICATION_SUBMITTED = auto()
    APPLICATION_APPROVED = auto()
    APPLICATION_DECLINED = auto()
    SALON_APPROVED = auto()
    SALON_SUSPENDED = auto()
    SALON_RESTORED = auto()
    CREDIT_LIMIT_CHANGED = auto()
    TRANSFER_RECORDED = auto()
    TRANSFER_REVERSED = auto()
    SETTLEMENT_RUN_STARTED = auto()
    SETTLEMENT_RUN_CLOSED = auto()
    WITHDRAWAL_COMPLETED = "refund_request_paid"
    WITHDRAWAL_REVERSED = auto()
    CUSTOMER_LOOKED_UP = auto()
    ORDER_LOOKED_UP = auto()
    REFUND_DECLINED = auto()
    SESSIONS_REVOKED = auto()
    WALLET_FROZEN = auto()
    WALLET_RELEASED = auto()
    EMAIL_CHANGED = auto()
