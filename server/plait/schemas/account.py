from enum import StrEnum, auto

from plait.schemas.base import ApiModel
from plait.schemas.coupons import UserCouponResponse
from plait.schemas.fields import SixDigits
from plait.schemas.service_cards import ServiceCardResponse


class DeletionBlockerReason(StrEnum):
    ACTIVE_TICKET = auto()
    OPEN_BILL = auto()
    PIN_NOT_SET = auto()
    RECENT_PIN_RESET = auto()
    UNUSED_SALON_CARDS = auto()
    ACTIVE_BRANCHES = auto()
    UNSETTLED_SALON = auto()


class DeletionBlocker(ApiModel):
    """`recordId` is a ticket, order, wallet, card, branch or salon that `reason` applies to."""

    reason: DeletionBlockerReason
    record_id: str


class DeletionPreviewResponse(ApiModel):
    """`serviceCards` and `coupons` are the usable ones, which a deletion forfeits."""

    blockers: list[DeletionBlocker]
    balance_cents: int
    service_cards: list[ServiceCardResponse]
    coupons: list[UserCouponResponse]


class DeleteAccountRequest(ApiModel):
    """`pin` authorizes a withdrawal, and is required unless the balance is zero."""

    pin: SixDigits | None = None
