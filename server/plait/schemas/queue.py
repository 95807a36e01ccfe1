"""The staff's view of a queue."""

from datetime import datetime

from plait.enums import TicketStatus
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, Name, PhoneNumber, ShortText
from plait.schemas.tickets import TicketChoices
from plait.schemas.voice_clips import VoiceClipResponse


class CallTicketRequest(ApiModel):
    """Without `voiceClipId`, the reminder is the colleague's saved greeting, if there is one."""

    colleague_staff_id: EntityId
    voice_clip_id: EntityId | None = None


class RemoveTicketRequest(ApiModel):
    reason: ShortText


class WalkInRequest(TicketChoices):
    """Identifies an existing guest by `userId`, or a new one by `displayName` and `phone`."""

    user_id: EntityId | None = None
    display_name: Name | None = None
    phone: PhoneNumber | None = None


class PauseQueueRequest(ApiModel):
    paused: bool


class ShiftRequest(ApiModel):
    is_on_shift: bool


class QueueEntryResponse(ApiModel):
    """Has no field that depends on the queue position, so that a queue event changes few entries.

    `durationMin` is the expected duration, which follows the branch's measured visits.
    """

    id: str
    number: int
    status: TicketStatus
    user_id: str
    display_name: str
    is_guest: bool
    service_id: str
    service_name: str
    duration_min: int
    preferred_staff_name: str | None
    called_staff_id: str | None
    called_staff_name: str | None
    status_changed_at: datetime
    held_until: datetime | None


class QueueStylistResponse(ApiModel):
    id: str
    display_name: str
    is_on_shift: bool
    greeting: VoiceClipResponse | None


class QueueResponse(ApiModel):
    """`entries` are the waiting, called and serving tickets, in queue order."""

    branch_id: str
    is_open: bool
    paused: bool
    entries: list[QueueEntryResponse]
    stylists: list[QueueStylistResponse]
