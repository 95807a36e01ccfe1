from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

from plait.enums import ServiceCategory, TransactionStatus, TransactionType
from plait.schemas.base import ApiModel, PageQuery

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


class WalletOverviewResponse(ApiModel):
    """`limitedUntil` is the end of the limits that follow a PIN reset, while they apply."""

    saved_cents: int
    pending_refund_cents: int
    first_entry_at: datetime | None
    limited_until: datetime | None
