"""The customer's view of a queue. Every timestamp carries the branch's UTC offset."""

from datetime import datetime

from plait.enums import TicketStatus
from plait.rules.queue_snapshot import CallWindowReason
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, ShortCode
from plait.schemas.services import ServiceResponse


class TicketChoices(ApiModel):
    service_id: EntityId
    preferred_staff_id: EntityId | None = None


class JoinQueueRequest(TicketChoices):
    queue_code: ShortCode


class QuotedWindowResponse(ApiModel):
    start: datetime
    end: datetime
    is_after_closing: bool


class StylistOptionResponse(ApiModel):
    id: str
    display_name: str
    is_on_shift: bool
    call_window: QuotedWindowResponse


class JoinPreviewResponse(ApiModel):
    """`callWindow` is for any stylist. `openingChangesAt` is the next closing or opening."""

    salon_id: str
    salon_name: str
    participating: bool
    cover_url: str | None
    branch_id: str
    branch_name: str
    branch_address: str
    is_open: bool
    opening_changes_at: datetime | None
    paused: bool
    waiting_count: int
    eta_min: int
    call_window: QuotedWindowResponse
    services: list[ServiceResponse]
    stylists: list[StylistOptionResponse]


class TicketResponse(ApiModel):
    """`reminderId` changes with each call, so that the app plays each voice reminder once."""

    id: str
    number: int
    status: TicketStatus
    ahead: int
    eta_min: int
    call_window_start: datetime | None
    call_window_end: datetime | None
    call_window_reason: CallWindowReason | None
    serving_numbers: list[int]
    salon_id: str
    salon_name: str
    branch_id: str
    branch_name: str
    branch_address: str
    service: ServiceResponse
    preferred_staff_name: str | None
    called_staff_name: str | None
    reminder_id: str | None
    audio_url: str | None
    audio_duration_ms: int | None
    removal_reason: str | None
    is_expired: bool
    joined_at: datetime
    called_at: datetime | None
    held_until: datetime | None
