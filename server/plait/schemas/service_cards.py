from datetime import date
from typing import Literal

from pydantic import Field

from plait.enums import CounterMethod, PaymentSource, ServiceCategory
from plait.rules.service_cards import MAX_CARD_USES, ServiceCardStatus
from plait.schemas.base import ApiModel
from plait.schemas.fields import CalendarDate, EntityId, PriceCents
from plait.schemas.payments import ExpectedAmountCents


class ServiceCardResponse(ApiModel):
    id: str
    user_id: str
    salon_id: str
    salon_name: str
    cover_url: str | None
    branch_count: int
    service_id: str
    service_name: str
    category: ServiceCategory
    uses_total: int
    uses_left: int
    expires_at: date | None
    status: ServiceCardStatus


class IssueCardRequest(ApiModel):
    """`paidBy` "counter" records the payment at once; "balance" sends an order to the phone.

    `priceCents` defaults to `usesTotal` times the service's member price.
    """

    branch_id: EntityId
    user_id: EntityId
    service_id: EntityId
    uses_total: int = Field(strict=True, ge=1, le=MAX_CARD_USES)
    price_cents: PriceCents | None = None
    expires_at: CalendarDate | None = None
    paid_by: Literal[PaymentSource.COUNTER, PaymentSource.BALANCE]
    method: CounterMethod | None = None
    expected_amount_cents: ExpectedAmountCents | None = None


class CardPriceQuery(ApiModel):
    uses_total: int = Field(ge=1, le=MAX_CARD_USES)


class CardPriceResponse(ApiModel):
    price_cents: int
