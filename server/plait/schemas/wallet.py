from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from plait.enums import ServiceCategory, TopupFailureReason, TransactionStatus, TransactionType
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.pins import PinConfirmationRequest

# Bounded so that conversion to UTC cannot overflow.
_Instant = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class WalletTransactionResponse(ApiModel):
    id: str
    user_id: str
    branch_id: str | None
    order_id: str | None
    type: TransactionType
    status: TransactionStatus
    amount_cents: int
    balance_after_cents: int | None
    created_at: datetime
    posted_at: datetime


class WithdrawalRequest(PinConfirmationRequest):
    expected_amount_cents: int | None = Field(default=None, strict=True)


class WalletHistoryQuery(PageQuery):
    """The client sends a month as two instants, so that its own time zone sets the bounds."""

    type: TransactionType | None = None
    posted_from: _Instant | None = None
    posted_before: _Instant | None = None


class WalletEntryResponse(ApiModel):
    """A line of the history. A refund without `orderId` is a withdrawal."""

    id: str
    type: TransactionType
    status: TransactionStatus
    amount_cents: int
    balance_after_cents: int | None
    posted_at: datetime
    order_id: str | None
    salon_name: str | None
    category: ServiceCategory | None
    card_uses: int | None
    failure_reason: TopupFailureReason | None


class WalletOverviewResponse(ApiModel):
    """`limitedUntil` and `remainingPaymentCents` are set while a PIN reset limits the wallet."""

    saved_cents: int
    pending_refund_cents: int
    first_entry_at: datetime | None
    pin_reset_limit_cents: int
    is_frozen: bool
    limited_until: datetime | None
    remaining_payment_cents: int | None
