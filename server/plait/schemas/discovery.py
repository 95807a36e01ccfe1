"""Salon lists and pages. None of these responses may include a branch's `queue_code`."""

from datetime import date, datetime
from enum import StrEnum, auto

from pydantic import Field

from plait.enums import ServiceCategory
from plait.schemas.base import ApiModel, Page, PageQuery
from plait.schemas.branches import OpeningHoursInterval
from plait.schemas.coupons import CouponOfferResponse
from plait.schemas.fields import Name, SearchText
from plait.schemas.services import ServiceResponse


class NearbySort(StrEnum):
    DISTANCE = auto()
    SOONEST_CALL = auto()
    LOWEST_PRICE = auto()


class NearbyQuery(PageQuery):
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    city: Name | None = Field(default=None, description="Used when `lat` and `lng` are absent.")
    category: ServiceCategory | None = None
    search: SearchText = ""
    sort: NearbySort = Field(
        default=NearbySort.DISTANCE,
        description="Any order but `distance` covers the response's `radiusKm`.",
    )


class BranchStatusResponse(ApiModel):
    """`changesAt` is the next closing or opening, or null when there is none within a week."""

    is_open: bool
    changes_at: datetime | None
    local_date: date
    paused: bool
    waiting_count: int
    next_call_min: int | None = Field(
        description="The expected wait of a new ticket. Null when no stylist is on shift."
    )


class NearbySalonResponse(ApiModel):
    """One branch of a salon. `distanceMeters` is null in a list by city."""

    salon_id: str
    branch_id: str
    name: str
    branch_name: str
    lat: float
    lng: float
    distance_meters: int | None
    cover_url: str | None
    lowest_member_price_cents: int | None
    status: BranchStatusResponse


class NearbyPageResponse(Page[NearbySalonResponse]):
    """A sort by price or wait covers every branch within `radiusKm`. Otherwise it is null."""

    radius_km: int | None = None


class CityResponse(ApiModel):
    """`salonCount` counts a salon once, however many branches it has in the city."""

    name: str
    salon_count: int


class SalonCountResponse(ApiModel):
    """`salonCount` counts a listed salon once, however many cities it is in."""

    salon_count: int


class LastStylistResponse(ApiModel):
    display_name: str
    is_available: bool = Field(description="Whether the branch is open and they are on shift.")


class VisitedSalonResponse(ApiModel):
    """A salon at the branch of the caller's last visit, or else at its oldest active branch.

    `lastStylist` is null once that person has left the salon. `usesLeft` is the sum over the
    caller's usable service cards of the salon.
    """

    salon_id: str
    branch_id: str
    name: str
    branch_name: str
    cover_url: str | None
    status: BranchStatusResponse
    last_visit_at: datetime
    last_stylist: LastStylistResponse | None
    uses_left: int


class PublicSalonResponse(ApiModel):
    id: str
    name: str
    participating: bool
    takes_topups: bool = Field(description="Whether its counter can take a top-up now.")


class BranchLocationResponse(ApiModel):
    id: str
    name: str
    address: str
    city: str
    lat: float
    lng: float


class PublicBranchResponse(BranchLocationResponse):
    phone: str | None
    photo_urls: list[str]
    hours: list[OpeningHoursInterval]
    upcoming_closed_dates: list[date]
    status: BranchStatusResponse


class PublicStylistResponse(ApiModel):
    id: str
    display_name: str
    title: str
    photo_url: str | None
    next_call_min: int | None = Field(
        description="The expected wait for this stylist. Null when off shift or closed."
    )


class SalonDetailResponse(ApiModel):
    """`branch` is null when the salon has no active branch.

    `stylists` are those of `branch` who chose to be public.
    """

    salon: PublicSalonResponse
    branch: PublicBranchResponse | None
    other_branches: list[BranchLocationResponse]
    stylists: list[PublicStylistResponse]
    services: list[ServiceResponse]
    coupons: list[CouponOfferResponse]
