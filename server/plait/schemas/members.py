from datetime import datetime

from pydantic import Field

from plait.rules.service_cards import MAX_CARD_USES
from plait.schemas.base import ApiModel, PageQuery, PatchRequest
from plait.schemas.coupons import UserCouponResponse
from plait.schemas.fields import (
    CalendarDate,
    EntityId,
    LongText,
    Name,
    PhoneNumber,
    SearchText,
    ShortCode,
)
from plait.schemas.service_cards import ServiceCardResponse


class MemberQuery(PageQuery):
    search: SearchText = ""
    guests_only: bool = False
    excluded_id: EntityId | None = None
    duplicates_only: bool = False


class MemberSummaryResponse(ApiModel):
    user_id: str
    display_name: str
    phone_suffix: str | None
    is_guest: bool
    is_possible_duplicate: bool
    joined_at: datetime
    last_visit_at: datetime | None


class MemberResponse(MemberSummaryResponse):
    """`guestPhone` is the salon's own record of a guest's number, and null for an account.

    `canTransfer` says whether the caller may merge this guest, or link them to an account.
    """

    guest_phone: str | None
    note: str
    service_cards: list[ServiceCardResponse]
    coupons: list[UserCouponResponse]
    possible_duplicates: list[MemberSummaryResponse]
    can_transfer: bool
    can_issue_card: bool
    can_delete: bool
    correctable_card_ids: list[str]


class GuestRequest(ApiModel):
    display_name: Name
    phone: PhoneNumber | None = None
    note: LongText = ""


class UpdateGuestRequest(PatchRequest):
    """Omitted fields keep their value. A null `phone` removes the number."""

    clearable_fields = ("phone",)

    display_name: Name | None = None
    phone: PhoneNumber | None = None
    note: LongText | None = None


class MemberNoteRequest(ApiModel):
    note: LongText


class MergeGuestRequest(ApiModel):
    """The guest `duplicateId` is removed, and their records move to the guest in the path."""

    duplicate_id: EntityId


class CardCorrectionRequest(ApiModel):
    """An omitted field is unchanged. `expectedUsesLeft` is the number that `usesLeft` replaces."""

    uses_left: int | None = Field(default=None, strict=True, ge=1, le=MAX_CARD_USES)
    expected_uses_left: int | None = None
    expires_at: CalendarDate | None = None


class MemberCodeRequest(ApiModel):
    short_code: ShortCode


class MemberCodeResponse(ApiModel):
    """From `renewsAt`, a request gives a new code. This one works until `expiresAt`."""

    short_code: str
    renews_at: datetime
    expires_at: datetime
