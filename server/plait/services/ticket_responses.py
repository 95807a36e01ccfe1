"""Builds the ticket payload that REST and the socket share."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from plait.enums import TicketStatus
from plait.errors.base import NotFoundError
from plait.models.queue import QueueTicket
from plait.models.staff import Staff
from plait.models.voice import VoiceReminder
from plait.rules.branch_time import convert_to_local_time
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.tickets import QUEUED_STATUSES, get_effective_status
from plait.schemas.services import ServiceResponse
from plait.schemas.tickets import TicketResponse
from plait.services.queue_snapshots import load_snapshot
from plait.services.stylists import get_stylist_name
from plait.services.unit_of_work import UnitOfWork
from plait.services.voice_clips import build_clip_response

_SELECT_TICKETS = (
    select(QueueTicket)
    .options(
        joinedload(QueueTicket.user),
        joinedload(QueueTicket.service),
        joinedload(QueueTicket.preferred_staff).joinedload(Staff.user),
        joinedload(QueueTicket.called_staff).joinedload(Staff.user),
        joinedload(QueueTicket.reminders).joinedload(VoiceReminder.voice_clip),
    )
    .order_by(QueueTicket.branch_day, QueueTicket.number)
)


def load_tickets(work: UnitOfWork, *conditions: ColumnElement[bool]) -> Sequence[QueueTicket]:
    """Return the matching tickets in queue order, with their related rows, in one statement."""
    return work.session.scalars(_SELECT_TICKETS.where(*conditions)).unique().all()


def load_ticket(work: UnitOfWork, ticket_id: str) -> QueueTicket:
    tickets = load_tickets(work, QueueTicket.id == ticket_id)
    if not tickets:
        raise NotFoundError
    return tickets[0]


def load_ticket_response(work: UnitOfWork, ticket: QueueTicket) -> TicketResponse:
    return build_ticket_response(ticket, load_snapshot(work, ticket.branch))


def build_ticket_response(ticket: QueueTicket, snapshot: QueueSnapshot) -> TicketResponse:
    branch = ticket.branch
    status = get_effective_status(ticket.status, ticket.expires_at, snapshot.now)
    is_queued = status in QUEUED_STATUSES
    ahead_count = snapshot.count_tickets_ahead(ticket.branch_day, ticket.number) if is_queued else 0
    eta_min = snapshot.calculate_eta_min(ahead_count)
    window = snapshot.call_windows.get(ticket.id)
    reminder = ticket.reminders[-1] if status is TicketStatus.CALLED and ticket.reminders else None
    clip = build_clip_response(reminder.voice_clip) if reminder and reminder.voice_clip else None

    def localize_time(instant: datetime | None) -> datetime | None:
        return convert_to_local_time(instant, branch.time_zone) if instant else None

    return TicketResponse(
        id=ticket.id,
        number=ticket.number,
        status=status,
        ahead=ahead_count,
        eta_min=eta_min,
        call_window_start=localize_time(window.start) if window else None,
        call_window_end=localize_time(window.end) if window else None,
        call_window_reason=(
            snapshot.explain_window(window, eta_min, ticket.preferred_staff_id) if window else None
        ),
        serving_numbers=[other.number for other in snapshot.list_tickets(TicketStatus.SERVING)],
        salon_id=branch.salon_id,
        salon_name=branch.salon.name,
        branch_id=branch.id,
        branch_name=branch.name,
        branch_address=f"{branch.address}, {branch.city}",
        service=ServiceResponse.model_validate(ticket.service),
        preferred_staff_name=get_stylist_name(ticket.preferred_staff),
        called_staff_name=get_stylist_name(ticket.called_staff),
        reminder_id=reminder.id if reminder else None,
        audio_url=clip.url if clip else None,
        audio_duration_ms=clip.duration_ms if clip else None,
        removal_reason=ticket.removal_reason,
        is_expired=(ticket.closed_at or snapshot.now) >= ticket.expires_at,
        joined_at=convert_to_local_time(ticket.joined_at, branch.time_zone),
        called_at=localize_time(ticket.called_at),
        held_until=localize_time(ticket.held_until),
    )
