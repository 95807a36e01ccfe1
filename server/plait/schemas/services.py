from typing import Annotated

from pydantic import Field

from plait.enums import ServiceCategory
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, Name, PriceCents

DurationMinutes = Annotated[int, Field(strict=True, ge=1, le=720)]


class StaffPriceRequest(ApiModel):
    price_cents: PriceCents
    member_price_cents: PriceCents


StaffPriceChanges = Annotated[
    dict[EntityId, StaffPriceRequest | None],
    Field(
        max_length=1000,
        description="Own prices by staff id. Null removes them; omitted ids keep theirs.",
    ),
]


class CreateServiceRequest(ApiModel):
    category: ServiceCategory
    name: Name
    price_cents: PriceCents
    member_price_cents: PriceCents
    is_from_price: bool = False
    staff_prices: StaffPriceChanges = Field(default={})
    duration_min: DurationMinutes
    active: bool = True


class UpdateServiceRequest(ApiModel):
    """Omitted fields keep their value."""

    category: ServiceCategory | None = None
    name: Name | None = None
    price_cents: PriceCents | None = None
    member_price_cents: PriceCents | None = None
    is_from_price: bool | None = None
    staff_prices: StaffPriceChanges = Field(default={})
    duration_min: DurationMinutes | None = None
    active: bool | None = None


class StaffPriceResponse(ApiModel):
    staff_id: str
    price_cents: int
    member_price_cents: int


class ServiceResponse(ApiModel):
    """With `isFromPrice`, the prices are minimums. `staffPrices` replace them for a stylist."""

    id: str
    salon_id: str
    category: ServiceCategory
    name: str
    price_cents: int
    member_price_cents: int
    is_from_price: bool = False
    staff_prices: list[StaffPriceResponse] = Field(default=[])
    duration_min: int
    active: bool


class TaxSettingsRequest(ApiModel):
    """Omitted fields keep their value, and null removes it."""

    tax_number: Name | None = None
    tax_rate_basis_points: Annotated[int, Field(strict=True, ge=0, le=10_000)] | None = None


class TaxSettingsResponse(ApiModel):
    """`taxRateBasisPoints` is the tax included in every price: 2000 for 20%."""

    tax_number: str | None
    tax_rate_basis_points: int | None
