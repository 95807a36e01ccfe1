from typing import Annotated

from pydantic import Field

from plait.enums import ServiceCategory
from plait.schemas.base import ApiModel
from plait.schemas.fields import Name, PriceCents

DurationMinutes = Annotated[int, Field(strict=True, ge=1, le=720)]


class CreateServiceRequest(ApiModel):
    category: ServiceCategory
    name: Name
    price_cents: PriceCents
    member_price_cents: PriceCents
    duration_min: DurationMinutes
    active: bool = True


class UpdateServiceRequest(ApiModel):
    """Omitted fields keep their value."""

    category: ServiceCategory | None = None
    name: Name | None = None
    price_cents: PriceCents | None = None
    member_price_cents: PriceCents | None = None
    duration_min: DurationMinutes | None = None
    active: bool | None = None


class ServiceResponse(ApiModel):
    id: str
    salon_id: str
    category: ServiceCategory
    name: str
    price_cents: int
    member_price_cents: int
    duration_min: int
    active: bool
