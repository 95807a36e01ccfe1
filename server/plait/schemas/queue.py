"""The staff's view of a queue. Every timestamp carries the branch's UTC offset."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from plait.enums import ServiceCategory, TicketStatus
from plait.rules.tickets import MAX_SERVICES_PER_TICKET
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, Name, PhoneNumber, ShortText
from plait.schemas.tickets import TicketChoices, TicketServiceResponse
from plait.schemas.voice_clips import VoiceClipResponse


class SeatTicketRequest(ApiModel):
    colleague_staff_id: EntityId


class CallTicketRequest(SeatTicketRequest):
    """Without `voiceClipId`, the reminder is the colleague's saved greeting, if there is one."""

    voice_clip_id: EntityId | None = None


class UpdateTicketRequest(ApiModel):
    """Omitted fields keep their value. A null `preferredStaffId` selects any stylist.

    `colleagueStaffId` replaces the stylist of a called or serving ticket.
    """

    service_ids: list[EntityId] | None = Field(
        default=None, min_length=1, max_length=MAX_SERVICES_PER_TICKET
    )
    preferred_staff_id: EntityId | None = None
    colleague_staff_id: EntityId | None = None


class RequeueTicketRequest(ApiModel):
    """Undo sends `expectedStatus`, so that it cannot revert a colleague's later action."""

    expected_status: TicketStatus | None = None


class ClearQueueRequest(ApiModel):
    reason: ShortText


class RemoveTicketRequest(ApiModel):
    """`isRejoinRefused` stops the customer's own joins at the salon until the branch day ends."""

    reason: ShortText
    is_rejoin_refused: bool = False


class WalkInRequest(TicketChoices):
    """Identifies a member by `userId`, or a new guest by `displayName` and `phone`."""

    user_id: EntityId | None = None
    display_name: Name | None = None
    phone: PhoneNumber | None = None


class PauseQueueRequest(ApiModel):
    paused: bool


class ShiftRequest(ApiModel):
    is_on_shift: bool


class BreakRequest(ApiModel):
    break_min: Literal[15, 30, 60]


class TicketSummaryResponse(ApiModel):
    """`holderUserId` is the user who pays. `holderNumber` is null unless this is a companion."""

    id: str
    number: int
    is_from_previous_day: bool
    status: TicketStatus
    status_changed_at: datetime
    user_id: str
    display_name: str
    is_guest: bool
    holder_user_id: str
    holder_number: int | None
    services: list[TicketServiceResponse]
    called_staff_id: str | None
    called_staff_name: str | None


class QueueEntryResponse(TicketSummaryResponse):
    """`durationMin` is the expected duration, which follows the branch's measured visits.

    `serviceId` and `serviceName` are those of the first of `services`.
    """

    service_id: str
    service_name: str
    duration_min: int
    is_billed: bool
    preferred_staff_id: str | None
    preferred_staff_name: str | None
    expected_call_at: datetime | None
    returns_at: datetime | None
    held_until: datetime | None


class FinishedTicketResponse(TicketSummaryResponse):
    removal_reason: str | None
    can_requeue: bool


class QueueStylistResponse(ApiModel):
    """`categories` is empty for the front desk.

    `pendingBreakMin` is the length of a break that starts after the stylist's current customers.
    """

    id: str
    display_name: str
    photo_url: str | None
    categories: list[ServiceCategory]
    is_on_shift: bool
    pending_break_min: int | None
    break_ends_at: datetime | None
    next_ticket_id: str | None
    greeting: VoiceClipResponse | None


class QueueResponse(ApiModel):
    """`entries` are the waiting, called and serving tickets, in queue order.

    `nextCallMin` is the wait of a new arrival, and null when no stylist can take one.
    """

    branch_id: str
    is_open: bool
    paused: bool
    next_call_min: int | None
    finished_count: int
    entries: list[QueueEntryResponse]
    stylists: list[QueueStylistResponse]
