from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints, computed_field

from plait.rules.tickets import DEFAULT_MAX_WAITING_COUNT
from plait.rules.time_zones import load_zone_names
from plait.schemas.base import ApiModel, PatchRequest
from plait.schemas.fields import CalendarDate, Name, PhoneNumber, ShortText
from plait.schemas.photos import build_photo_url
from plait.schemas.services import DurationMinutes

MAX_OPENING_INTERVALS = 28
MAX_CLOSED_DATES = 366


def _validate_time_zone(name: str) -> str:
    if name not in load_zone_names():
        raise ValueError("Choose a time zone from the list.")
    return name


TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
WaitingCount = Annotated[int, Field(strict=True, ge=1, le=500)]
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]


class OpeningHoursInterval(ApiModel):
    """`weekday` 1 is Monday. A `closesAt` at or before `opensAt` falls on the next day."""

    weekday: int = Field(strict=True, ge=1, le=7)
    opens_at: TimeOfDay
    closes_at: TimeOfDay


OpeningHours = Annotated[list[OpeningHoursInterval], Field(max_length=MAX_OPENING_INTERVALS)]
ClosedDates = Annotated[list[CalendarDate], Field(max_length=MAX_CLOSED_DATES)]


class BranchRequest(ApiModel):
    name: Name
    address: ShortText
    city: Name
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName
    avg_service_min: DurationMinutes
    max_waiting_count: WaitingCount = DEFAULT_MAX_WAITING_COUNT
    hours: OpeningHours
    closed_dates: ClosedDates = Field(default=[])
    phone: PhoneNumber | None = None


class UpdateBranchRequest(PatchRequest):
    """Omitted fields keep their value. A null `phone` removes the number."""

    clearable_fields = ("phone",)

    name: Name | None = None
    address: ShortText | None = None
    city: Name | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    time_zone: TimeZoneName | None = None
    avg_service_min: DurationMinutes | None = None
    max_waiting_count: WaitingCount | None = None
    hours: OpeningHours | None = None
    closed_dates: ClosedDates | None = None
    phone: PhoneNumber | None = None


class BranchPhotoResponse(ApiModel):
    key: str
    url: str


class BranchResponse(ApiModel):
    """A branch as its own staff see it. It holds `queueCode`, so no public route returns it."""

    id: str
    salon_id: str
    name: str
    address: str
    city: str
    lat: float
    lng: float
    time_zone: str
    avg_service_min: int
    max_waiting_count: int
    hours: list[OpeningHoursInterval]
    closed_dates: list[date]
    phone: str | None
    photo_keys: list[str] = Field(exclude=True)
    queue_code: str
    paused: bool
    active: bool

    @computed_field
    def photos(self) -> list[BranchPhotoResponse]:
        """The first photo is the cover."""
        return [BranchPhotoResponse(key=key, url=build_photo_url(key)) for key in self.photo_keys]


class TimeZoneResponse(ApiModel):
    name: str
    country: str
    local_time: datetime
