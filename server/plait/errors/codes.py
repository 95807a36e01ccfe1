"""The `code` and `details` of an error response."""

from enum import StrEnum, auto

# Pydantic rejects `typing.TypedDict` before Python 3.12.
from typing_extensions import TypedDict

from plait.errors.records import RecordType


class ErrorCode(StrEnum):
    ACCOUNT_DELETED = auto()
    ALREADY_EMPLOYED = auto()
    ALREADY_ON_TEAM = auto()
    ALREADY_QUEUED = auto()
    AMOUNT_CHANGED = auto()
    APPLICATION_INCOMPLETE = auto()
    APPLICATION_NOT_PENDING = auto()
    BALANCE_LIMIT_EXCEEDED = auto()
    BALANCE_REMAINING = auto()
    BANK_ACCOUNT_CODE_REQUIRED = auto()
    BOTH_QUEUED = auto()
    BRANCH_CLOSED = auto()
    BRANCH_DEACTIVATED = auto()
    BRANCH_HAS_UNBILLED_TICKET = auto()
    BRANCH_IN_USE = auto()
    CAMPAIGN_EXCEEDS_LIMIT = auto()
    CARD_NOT_CORRECTABLE = auto()
    CARD_USES_CHANGED = auto()
    CASHIER_REQUIRED = auto()
    CONTACT_CARD_FILE = auto()
    COUPON_ALREADY_CLAIMED = auto()
    COUPON_END_IN_PAST = auto()
    COUPON_EXPIRED = auto()
    COUPON_LIMIT_REACHED = auto()
    COUPON_MINIMUM_SPEND = auto()
    COUPON_NOT_OFFERED = auto()
    COUPON_NOT_STARTED = auto()
    COUPON_REQUIRES_SERVICE = auto()
    COUPON_TERMS_FROZEN = auto()
    COUPON_USED = auto()
    CREDIT_LIMIT_EXCEEDED = auto()
    CURRENT_PIN_REQUIRED = auto()
    CUSTOMER_CONFIRMATION_REQUIRED = auto()
    CUSTOMER_NOT_FOUND = auto()
    DAILY_ORDER_LIMIT = auto()
    DATE_ORDER_REQUIRED = auto()
    DAY_ALREADY_CLOSED = auto()
    DAY_NOT_STARTED = auto()
    DAY_REQUIRES_OWNER = auto()
    DELETION_BLOCKED = auto()
    DUPLICATE_REFERENCE = auto()
    DUPLICATE_SERVICE_NAME = auto()
    EMAIL_CHANGE_BLOCKED = auto()
    EMAIL_IN_USE = auto()
    EMPTY_FILE = auto()
    ENTRY_ALREADY_REVERSED = auto()
    EXPORT_TOO_LARGE = auto()
    FILE_TOO_COMPLEX = auto()
    FORBIDDEN = auto()
    GUEST_ALREADY_QUEUED = auto()
    GUEST_HAS_NO_WALLET = auto()
    GUEST_HAS_OPEN_ORDER = auto()
    GUEST_HAS_SOLD_CARD = auto()
    GUEST_NAME_REQUIRED = auto()
    GUEST_QUEUED = auto()
    GUEST_REQUIRED = auto()
    HEADER_ROW_NOT_FOUND = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    IMPORT_FILE_TOO_LARGE = auto()
    IMPORT_LIMIT_REACHED = auto()
    IMPORT_RUNNING = auto()
    INSUFFICIENT_BALANCE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_CURSOR = auto()
    INVALID_INPUT = auto()
    INVALID_MEMBER_CODE = auto()
    INVALID_REPORT_RANGE = auto()
    INVALID_VOICE_CLIP = auto()
    INVITATION_EXPIRED = auto()
    INVITATION_RATE_LIMITED = auto()
    ISSUE_LIMIT_TOO_LOW = auto()
    JOIN_REFUSED = auto()
    LINE_ALREADY_REFUNDED = auto()
    LOCATION_REQUIRED = auto()
    MALFORMED_CSV = auto()
    MEMBER_MUST_JOIN = auto()
    MEMBER_PRICE_ABOVE_PRICE = auto()
    MEMBER_QUEUED_ELSEWHERE = auto()
    METHOD_NOT_ALLOWED = auto()
    NAME_COLUMN_REQUIRED = auto()
    NO_SHOW_TOO_EARLY = auto()
    NOT_FOR_CARD_SALE = auto()
    NOT_FOUND = auto()
    NOTES_TOO_LONG = auto()
    NOTHING_TO_SETTLE = auto()
    OPEN_ORDER_LIMIT = auto()
    ORDER_ALREADY_PAID = auto()
    ORDER_ALREADY_REFUNDED = auto()
    ORDER_CANCELLED = auto()
    ORDER_NOT_PAID = auto()
    ORDERS_BLOCKED = auto()
    OVERLAPPING_HOURS = auto()
    OWN_ACCOUNT = auto()
    OWN_PRICE_CHANGE = auto()
    OWN_SALON = auto()
    OWNER_ACCESS_IMMUTABLE = auto()
    OWNER_REQUIRED = auto()
    PHOTO_LIMIT_REACHED = auto()
    PHOTO_TOO_LARGE = auto()
    PIN_ALREADY_SAVED = auto()
    PIN_LOCKED = auto()
    PIN_NOT_SET = auto()
    PIN_REQUIRED = auto()
    PIN_RESET_LIMIT_EXCEEDED = auto()
    POSTPONEMENT_LIMIT = auto()
    PRICE_REASON_REQUIRED = auto()
    QUEUE_FULL = auto()
    QUEUE_PAUSED = auto()
    RATE_LIMITED = auto()
    REFUND_NOT_PENDING = auto()
    REFUND_PENDING = auto()
    REFUND_REQUEST_BLOCKED = auto()
    REFUND_REQUEST_PAID = auto()
    REFUND_REQUIRES_OPERATOR = auto()
    REFUND_REQUIRES_OWNER = auto()
    REQUEST_TOO_LARGE = auto()
    SALON_CLOSED = auto()
    SALON_LIMIT_REACHED = auto()
    SALON_SUSPENDED = auto()
    SAME_EMAIL = auto()
    SAME_GUEST = auto()
    SERVICE_CARD_CLOSED = auto()
    SERVICE_CARD_EXPIRED = auto()
    SERVICE_CARD_EXPIRY_IN_PAST = auto()
    SERVICE_CARD_MISMATCH = auto()
    SERVICE_CARD_USED_UP = auto()
    SERVICE_NOT_BILLABLE = auto()
    SERVICE_NOT_OFFERED = auto()
    SERVICE_UNAVAILABLE = auto()
    SETTLEMENT_ITEM_NOT_DUE = auto()
    SETTLEMENT_RUN_CLOSED = auto()
    SETTLEMENT_RUN_OPEN = auto()
    STAFF_MEMBER_PRICE_ABOVE_PRICE = auto()
    STAFF_NOT_REACTIVATABLE = auto()
    STYLIST_LACKS_CATEGORY = auto()
    STYLIST_NOT_AT_BRANCH = auto()
    STYLIST_OFF_SHIFT = auto()
    TICKET_ALREADY_BILLED = auto()
    TICKET_ALREADY_CALLED = auto()
    TICKET_ALREADY_WAITING = auto()
    TICKET_CANCELLED_BY_HOLDER = auto()
    TICKET_CLOSED = auto()
    TICKET_DAY_ENDED = auto()
    TICKET_HAS_ORDER = auto()
    TICKET_IN_SERVICE = auto()
    TICKET_LEFT_QUEUE = auto()
    TICKET_NOT_CALLED = auto()
    TICKET_NOT_SERVED = auto()
    TICKET_SERVICES_BILLED = auto()
    TIP_STYLIST_NOT_ON_ORDER = auto()
    TIP_TOO_LARGE = auto()
    TOO_MANY_COMPANIONS = auto()
    TOO_MANY_COUPONS = auto()
    TOO_MANY_ROWS = auto()
    TOPUP_ALREADY_CONFIRMED = auto()
    TOPUP_CODE_NOT_FOUND = auto()
    TOPUP_EXPIRED = auto()
    UNAUTHENTICATED = auto()
    UNKNOWN_BRANCH = auto()
    UNKNOWN_QUEUE_CODE = auto()
    UNKNOWN_STAFF_PRICE = auto()
    UNREADABLE_FILE = auto()
    UNSUPPORTED_PHOTO = auto()
    VISIT_NOTE_EXISTS = auto()
    VISIT_NOTES_CLOSED = auto()
    VOICE_CLIP_TOO_LONG = auto()
    WALLET_FROZEN = auto()
    WITHDRAWAL_CONTACT_ERASED = auto()
    WRONG_PIN = auto()
    ZERO_BALANCE = auto()


class ErrorDetails(TypedDict, total=False):
    """The values that an error can report."""

    amount_cents: int
    attempts_left: int
    hours_left: int
    issued_count: int
    max_balance_cents: int
    max_count: int
    max_day_count: int
    max_length: int
    max_megabytes: int
    max_megapixels: int
    max_percent: int
    max_row_count: int
    max_seconds: int
    max_tip_cents: int
    max_waiting_count: int
    minutes_left: int
    number: int
    recipient_count: int
    remaining_cents: int
    remaining_count: int
    row_number: int
    shortfall_cents: int
    uses_left: int

    branch_name: str
    caller_name: str
    customer_name: str
    earlier_interval: str
    example: str
    guest_name: str
    later_interval: str
    member_name: str
    name: str
    operator_name: str
    order_id: str
    reason: str
    salon_name: str
    service_name: str
    staff_id: str
    stylist_name: str
    ticket_id: str

    record_type: RecordType

    # ISO 8601 times.
    limited_until: str
    locked_until: str

    # Amounts formatted with their currency.
    limit: str
    max_balance: str
    remaining: str
