"""The customer's view of a queue. Every timestamp carries the branch's UTC offset."""

from datetime import datetime

from plait.enums import ServiceCategory, TicketStatus
from plait.schemas.base import ApiModel
from plait.schemas.fields import EntityId, ShortCode


class TicketChoices(ApiModel):
    service_id: EntityId
    preferred_staff_id: EntityId | None = None


class JoinQueueRequest(TicketChoices):
    queue_code: ShortCode


class TicketServiceResponse(ApiModel):
    id: str
    name: str
    category: ServiceCategory
    price_cents: int
    member_price_cents: int
    duration_min: int


class TicketResponse(ApiModel):
    """`reminderId` changes with each call, so that the app plays each voice reminder once."""

    id: str
    number: int
    status: TicketStatus
    ahead: int
    eta_min: int
    serving_numbers: list[int]
    salon_id: str
    salon_name: str
    branch_id: str
    branch_name: str
    branch_address: str
    service: TicketServiceResponse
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
