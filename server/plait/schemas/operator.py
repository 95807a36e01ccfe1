from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StrictBool

from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import Name, PriceCents, SearchText


class TransferDirection(StrEnum):
    FROM_SALON = auto()
    TO_SALON = auto()


class LedgerTotalsResponse(ApiModel):
    """The four terms of the invariant: the first three add up to `operatorCashCents`."""

    wallet_cents: int
    salon_cents: int
    pending_refund_cents: int
    operator_cash_cents: int
    is_balanced: bool


class SalonSearchQuery(PageQuery):
    search: SearchText = ""


class UpdateSalonTermsRequest(ApiModel):
    """Omitted fields keep their value."""

    credit_limit_cents: PriceCents | None = None
    participating: StrictBool | None = None


class TransferRequest(ApiModel):
    direction: TransferDirection
    amount_cents: Annotated[PriceCents, Field(gt=0)]
    reference: Name


class CompleteWithdrawalRequest(ApiModel):
    reference: Name


class CompletedWithdrawalResponse(ApiModel):
    transaction_id: str
    amount_cents: int
    reference: str


class PendingWithdrawalResponse(ApiModel):
    transaction_id: str
    contact_email: str
    amount_cents: int
    created_at: datetime


class BlockedRefundResponse(ApiModel):
    order_id: str
    salon_name: str
    customer_name: str
    amount_cents: int
    reason: str
    blocked_at: datetime


class OperatorOverviewResponse(ApiModel):
    totals: LedgerTotalsResponse
    blocked_refund_count: int
    refund_request_count: int
