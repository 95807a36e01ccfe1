from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, HttpUrl, StrictBool, StrictInt

from plait.enums import SalonStatus
from plait.schemas.base import ApiModel, PageQuery
from plait.schemas.fields import EmailAddress, Name, PriceCents, SearchText, ShortText
from plait.schemas.orders import OrderResponse
from plait.schemas.salons import SalonApprovalResponse
from plait.schemas.settlement import SettlementBalanceResponse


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
    """Omitted fields keep their value. `reason` explains a suspension to the owner."""

    credit_limit_cents: PriceCents | None = None
    participating: StrictBool | None = None
    reason: ShortText | None = None


class ApproveApplicationRequest(ApiModel):
    """Without `creditLimitCents`, the salon keeps its limit."""

    credit_limit_cents: PriceCents | None = None


class ReasonRequest(ApiModel):
    reason: ShortText


class PendingApplicationResponse(ApiModel):
    id: str
    salon_id: str
    salon_name: str
    salon_status: SalonStatus
    legal_name: str
    created_at: datetime


class BranchAddressResponse(ApiModel):
    id: str
    name: str
    address: str
    city: str


class OperatorSalonResponse(SettlementBalanceResponse):
    """`hasDuplicateName` is true when another participating salon has the same name."""

    owner_name: str
    owner_email: str | None
    branches: list[BranchAddressResponse]
    approval: SalonApprovalResponse
    has_duplicate_name: bool
    is_own_salon: bool


class TransferRequest(ApiModel):
    """`expectedAmountCents` is the salon's `owedCents` against which the operator confirmed."""

    direction: TransferDirection
    amount_cents: Annotated[PriceCents, Field(gt=0)]
    reference: Name
    expected_amount_cents: StrictInt | None = None


class CompleteWithdrawalRequest(ApiModel):
    reference: Name
    expected_amount_cents: StrictInt | None = None


class CompletedWithdrawalResponse(ApiModel):
    """`contactEmail` is null once its retention period has ended."""

    transaction_id: str
    entry_id: str
    contact_email: str | None
    amount_cents: int
    reference: str
    completed_at: datetime


class PendingWithdrawalResponse(ApiModel):
    transaction_id: str
    user_id: str
    contact_email: str
    amount_cents: int
    is_wallet_frozen: bool
    created_at: datetime


class BlockedRefundResponse(ApiModel):
    order_id: str
    salon_name: str
    customer_name: str
    amount_cents: int
    reason: str
    blocked_at: datetime


class CustomerSearchRequest(ApiModel):
    email: EmailAddress


class CustomerResponse(ApiModel):
    id: str
    display_name: str
    email: str
    phone: str | None
    created_at: datetime
    balance_cents: int
    frozen_at: datetime | None
    pin_reset_at: datetime | None
    session_count: int
    is_own_account: bool


class WalletFreezeRequest(ReasonRequest):
    is_frozen: StrictBool


class CustomerEmailRequest(ReasonRequest):
    email: EmailAddress


class ReceiptSearchRequest(ApiModel):
    salon_name: Name
    receipt_number: Annotated[StrictInt, Field(ge=0, lt=2**31)]


class ReceiptMatchResponse(ApiModel):
    order_id: str
    salon_name: str
    branch_name: str
    paid_cents: int
    created_at: datetime


class OperatorOrderResponse(ApiModel):
    """`hasAccount` is false when the customer is a guest or has deleted their account."""

    order: OrderResponse
    can_refund: bool
    has_account: bool


class OperatorOverviewResponse(ApiModel):
    totals: LedgerTotalsResponse
    blocked_refund_count: int
    refund_request_count: int
    application_count: int
    unsettled_salon_count: int
    open_run_id: str | None


class PublicSettingsResponse(ApiModel):
    """A setting that the operator has not provided is null."""

    currency_code: str
    operator_name: str
    operator_iban: str | None
    support_email: str | None
    terms_url: HttpUrl | None
    app_store_url: HttpUrl | None
    play_store_url: HttpUrl | None
