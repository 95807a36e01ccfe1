"""Builds the ticket payload that REST and the socket share."""

from datetime import datetime

from plait.enums import TicketStatus
from plait.rules.branch_time import convert_to_local_time
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.tickets import QUEUED_STATUSES, calculate_hold_end, get_effective_status
from plait.schemas.services import ServiceResponse
from plait.schemas.tickets import TicketResponse
from plait.services.common.unit_of_work import ColumnRow, UnitOfWork
from plait.services.queue.snapshots import load_snapshot
from plait.services.queue.ticket_rows import build_optional_clip, load_branch, load_tickets


def load_ticket_response(work: UnitOfWork, ticket_id: str) -> TicketResponse:
    [ticket] = load_tickets(work, [ticket_id])
    branch = load_branch(work, ticket.branch_id)
    return build_ticket_response(ticket, branch, load_snapshot(work, branch))


def build_ticket_response(
    ticket: ColumnRow, branch: ColumnRow, snapshot: QueueSnapshot
) -> TicketResponse:
    status = get_effective_status(ticket.status, ticket.expires_at, snapshot.now)
    is_queued = status in QUEUED_STATUSES
    ahead_count = snapshot.count_tickets_ahead(ticket.branch_day, ticket.number) if is_queued else 0
    eta_min = snapshot.calculate_eta_min(ahead_count)
    window = snapshot.call_windows.get(ticket.id)
    is_called = status is TicketStatus.CALLED
    clip = build_optional_clip(ticket) if is_called else None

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
        salon_name=branch.salon_name,
        branch_id=branch.id,
        branch_name=branch.name,
        branch_address=f"{branch.address}, {branch.city}",
        service=_build_service(ticket, branch.salon_id),
        preferred_staff_name=ticket.preferred_staff_name,
        called_staff_name=ticket.called_staff_name,
        reminder_id=ticket.reminder_id if is_called else None,
        audio_url=clip.url if clip else None,
        audio_duration_ms=clip.duration_ms if clip else None,
        removal_reason=ticket.removal_reason,
        is_expired=(ticket.closed_at or snapshot.now) >= ticket.expires_at,
        joined_at=convert_to_local_time(ticket.joined_at, branch.time_zone),
        called_at=localize_time(ticket.called_at),
        held_until=localize_time(calculate_hold_end(ticket.called_at)),
    )


def _build_service(ticket: ColumnRow, salon_id: str) -> ServiceResponse:
    return ServiceResponse(
        id=ticket.service_id,
        salon_id=salon_id,
        category=ticket.category,
        name=ticket.service_name,
        price_cents=ticket.price_cents,
        member_price_cents=ticket.member_price_cents,
        duration_min=ticket.duration_min,
        active=ticket.is_service_active,
    )
