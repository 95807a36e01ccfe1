from datetime import datetime

from plait.enums import HairLength, ScalpType
from plait.schemas.base import ApiModel, PatchRequest
from plait.schemas.fields import LongText


class HairProfileRequest(ApiModel):
    length: HairLength
    scalp: ScalpType
    notes: LongText = ""


class UpdateHairProfileRequest(PatchRequest):
    """Omitted fields keep their value."""

    length: HairLength | None = None
    scalp: ScalpType | None = None
    notes: LongText | None = None


class HairProfileResponse(ApiModel):
    length: HairLength
    scalp: ScalpType
    notes: str


class HairProfileSharingRequest(ApiModel):
    is_shared: bool


class HairProfileSalonResponse(ApiModel):
    """A salon that sees the profile while `isShared`. `lastVisitAt` is null on a first ticket."""

    salon_id: str
    salon_name: str
    cover_url: str | None
    is_shared: bool
    last_visit_at: datetime | None


class OwnHairProfileResponse(ApiModel):
    profile: HairProfileResponse | None
    salons: list[HairProfileSalonResponse]
