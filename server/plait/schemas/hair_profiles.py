from datetime import datetime

from plait.enums import HairLength, ScalpType
from plait.schemas.base import ApiModel, PatchRequest
from plait.schemas.fields import EntityId, LongText, RequiredLongText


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


class VisitNoteRequest(ApiModel):
    """`userId` is the order's payer, or the person whose ticket one of its lines has."""

    user_id: EntityId
    staff_id: EntityId
    text: RequiredLongText


class UpdateVisitNoteRequest(ApiModel):
    """Omitted fields keep their value."""

    staff_id: EntityId | None = None
    text: RequiredLongText | None = None


class Visitor(ApiModel):
    user_id: str
    customer_name: str


class VisitNoteAuthor(ApiModel):
    staff_id: str
    staff_name: str
    staff_photo_url: str | None
    salon_name: str


class VisitNoteResponse(Visitor):
    """`author` is null when staff read a note from another salon."""

    id: str
    text: str
    created_at: datetime
    author: VisitNoteAuthor | None


class OwnVisitNoteResponse(VisitNoteResponse):
    is_shared: bool


class OrderVisitNotesResponse(ApiModel):
    """`editableVisitors` are the people whose note the caller may add, change or remove now."""

    notes: list[VisitNoteResponse]
    editable_visitors: list[Visitor]
