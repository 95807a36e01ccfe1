"""The customer's view of a queue. Every timestamp carries the branch's UTC offset."""

from datetime import datetime

from pydantic import Field, field_validator

from plait.enums import ServiceCategory, TicketStatus
from plait.rules.queue_snapshot import CallWindowReason, NoWindowReason
from plait.rules.tickets import MAX_COMPANIONS_PER_TICKET, MAX_SERVICES_PER_TICKET
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, Name, ShortCode
from plait.schemas.services import ServiceResponse


class TicketChoices(ApiModel):
    """The ticket's services are `serviceId`, then `extraServiceIds`. A repeated id counts once."""

    service_id: EntityId
    extra_service_ids: list[EntityId] = Field(default=[], max_length=MAX_SERVICES_PER_TICKET - 1)
    preferred_staff_id: EntityId | None = None


class CompanionRequest(ApiModel):
    display_name: Name
    service_id: EntityId


class JoinQueueRequest(TicketChoices):
    queue_code: ShortCode
    companions: list[CompanionRequest] = Field(default=[], max_length=MAX_COMPANIONS_PER_TICKET)

    @field_validator("companions")
    @classmethod
    def require_distinct_names(cls, companions: list[CompanionRequest]) -> list[CompanionRequest]:
        if len({companion.display_name.casefold() for companion in companions}) < len(companions):
            raise ValueError("Give each person a different name.")
        return companions


class JoinPreviewQuery(ApiModel):
    """The call windows count only the stylists who do `serviceIds`."""

    service_ids: list[EntityId] = Field(default=[], max_length=MAX_SERVICES_PER_TICKET)


class QuotedWindowResponse(ApiModel):
    start: datetime
    end: datetime
    wait_min: int
    is_after_closing: bool


class StylistOptionResponse(ApiModel):
    id: str
    display_name: str
    photo_url: str | None
    categories: list[ServiceCategory]
    is_on_shift: bool
    call_window: QuotedWindowResponse | None


class JoinPreviewResponse(ApiModel):
    """`callWindow` is for any stylist, and null when none on shift can take the ticket.

    `openingChangesAt` is the next closing or opening. For a signed-out caller, `stylists` omits
    those who are not public, and `hasHiddenStylists` is true if there are any.
    """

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
    is_full: bool
    waiting_count: int
    eta_min: int
    call_window: QuotedWindowResponse | None
    services: list[ServiceResponse]
    stylists: list[StylistOptionResponse]
    has_hidden_stylists: bool


class CompanionResponse(ApiModel):
    display_name: str


class TicketServiceResponse(ApiModel):
    """The prices are those that apply to the ticket and its stylist."""

    id: str
    name: str
    category: ServiceCategory
    price_cents: int
    member_price_cents: int
    is_from_price: bool


class PartyTicketResponse(ApiModel):
    """`companionName` is null for the holder's own ticket."""

    id: str
    number: int
    status: TicketStatus
    companion_name: str | None


class TicketResponse(PartyTicketResponse):
    """`reminderId` changes with each call, so that the app plays each voice reminder once.

    `partyTickets` are the other active tickets of the holder and their companions. `service` is
    the first of `services`, at its current list price.
    """

    ahead: int
    eta_min: int
    call_window_start: datetime | None
    call_window_end: datetime | None
    call_window_reason: CallWindowReason | None
    no_window_reason: NoWindowReason | None
    serving_numbers: list[int]
    salon_id: str
    salon_name: str
    participating: bool
    cover_url: str | None
    branch_id: str
    branch_name: str
    branch_address: str
    service: ServiceResponse
    services: list[TicketServiceResponse]
    party_tickets: list[PartyTicketResponse]
    preferred_staff_name: str | None
    called_staff_id: str | None
    called_staff_name: str | None
    called_staff_photo_url: str | None
    reminder_id: str | None
    audio_url: str | None
    audio_duration_ms: int | None
    is_added_by_staff: bool
    removal_reason: str | None
    is_expired: bool
    can_postpone: bool
    returns_at: datetime | None
    joined_at: datetime
    called_at: datetime | None
    held_until: datetime | None
