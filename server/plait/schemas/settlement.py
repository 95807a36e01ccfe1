from datetime import datetime
from typing import Literal

from plait.enums import SettlementKind
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import CalendarDate


class SettlementBalanceResponse(ApiModel):
    """`owedCents` is positive when the operator owes the salon and negative for the reverse."""

    id: str
    name: str
    participating: bool
    owed_cents: int
    credit_limit_cents: int
    available_credit_cents: int


class SettlementPeriod(ApiModel):
    """Inclusive branch days. An omitted bound leaves that end open."""

    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None


class SettlementLinesQuery(PageQuery, SettlementPeriod):
    pass


class SettlementStatementResponse(ApiModel):
    """`openingCents` and the four signed totals add up to `closingCents`."""

    opening_cents: int
    payment_cents: int
    refund_cents: int
    topup_cents: int
    transfer_cents: int
    closing_cents: int


class SettlementLineResponse(ApiModel):
    """`amountCents` is the change to the salon's `owedCents`."""

    id: str
    kind: Literal[
        SettlementKind.PAYMENT,
        SettlementKind.REFUND,
        SettlementKind.COUNTER_TOPUP,
        SettlementKind.TRANSFER,
    ]
    amount_cents: int
    customer_name: str | None
    branch_name: str | None
    order_id: str | None
    reference: str | None
    created_at: datetime
