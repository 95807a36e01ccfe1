from datetime import datetime
from enum import StrEnum, auto
from typing import Literal

from pydantic import StrictInt

from plait.enums import SalonStatus, SettlementKind
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import CalendarDate, EntityId, Name


class SettlementBalanceResponse(ApiModel):
    """`owedCents` is positive when the operator owes the salon and negative for the reverse."""

    id: str
    name: str
    status: SalonStatus
    participating: bool
    owed_cents: int
    credit_limit_cents: int
    available_credit_cents: int
    is_near_credit_limit: bool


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
    is_reversal: bool
    is_reversed: bool
    created_at: datetime


class RunItemStatus(StrEnum):
    DUE = auto()
    # Owed to a salon that was suspended, or had no approved bank account, at the cut-off.
    ON_HOLD = auto()
    PAID = auto()
    # Settled by a transfer outside the run, or left to the next run.
    SKIPPED = auto()


class RunItemResponse(ApiModel):
    """`amountCents` is positive from the operator to the salon.

    `isWithheld` keeps a due item out of the payment list: since the cut-off, its salon has been
    suspended or has had another bank account approved.
    """

    salon_id: str
    salon_name: str
    legal_name: str | None
    iban: str | None
    remittance_text: str
    status: RunItemStatus
    amount_cents: int
    reference: str | None
    is_withheld: bool
    can_mark_paid: bool


class SettlementRunSummary(ApiModel):
    id: str
    number: int
    cutoff_at: datetime
    closed_at: datetime | None


class SettlementRunResponse(SettlementRunSummary):
    items: list[RunItemResponse]


class RunPaymentRequest(ApiModel):
    """Without `salonIds`, selects every item with `canMarkPaid` and without `isWithheld`.

    `expectedAmountCents` is the sum of the selected amounts, each without its sign.
    """

    reference: Name
    salon_ids: set[EntityId] | None = None
    expected_amount_cents: StrictInt | None = None
