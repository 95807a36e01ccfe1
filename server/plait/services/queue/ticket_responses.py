"""Builds the ticket payload that REST and the socket share."""

from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.rules.branch_time import convert_to_local_time
from plait.schemas.photos import build_cover_url
from plait.schemas.services import ServiceResponse
from plait.schemas.tickets import PartyTicketResponse, TicketResponse, TicketServiceResponse
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue.branch_queue import BranchQueue, load_branch_queue
from plait.services.queue.stylists import get_stylist_name, get_stylist_photo_url
from plait.services.queue.voice_clips import build_clip_response


def load_ticket_response(work: UnitOfWork, ticket: QueueTicket) -> TicketResponse:
    return build_ticket_response(load_branch_queue(work, ticket.branch_id, [ticket.id]), ticket.id)


def build_ticket_response(queue: BranchQueue, ticket_id: str) -> TicketResponse:
    ticket, branch, snapshot = queue.tickets[ticket_id], queue.branch, queue.snapshot
    status = ticket.get_status_at(snapshot.now)
    is_waiting = status is TicketStatus.WAITING
    ahead_count = snapshot.ahead_counts.get(ticket_id, 0)
    window = snapshot.call_windows.get(ticket_id)
    reminder = ticket.reminders[-1] if status is TicketStatus.CALLED else None
    clip = build_clip_response(reminder.voice_clip) if reminder and reminder.voice_clip else None
    return TicketResponse(
        id=ticket.id,
        number=ticket.number,
        status=status,
        companion_name=_get_companion_name(ticket),
        ahead=ahead_count,
        eta_min=snapshot.calculate_eta_min(ahead_count),
        call_window_start=queue.localize_time(window.start) if window else None,
        call_window_end=queue.localize_time(window.end) if window else None,
        call_window_reason=snapshot.explain_window(ticket_id),
        no_window_reason=snapshot.explain_missing_window(ticket_id),
        serving_numbers=[other.number for other in snapshot.list_tickets(TicketStatus.SERVING)],
        salon_id=branch.salon_id,
        salon_name=branch.salon.name,
        participating=branch.salon.participating,
        cover_url=build_cover_url(branch.photo_keys),
        branch_id=branch.id,
        branch_name=branch.name,
        branch_address=f"{branch.address}, {branch.city}",
        service=ServiceResponse.model_validate(ticket.services[0].service),
        services=build_service_responses(ticket),
        party_tickets=_build_party_tickets(queue, ticket),
        preferred_staff_name=get_stylist_name(ticket.preferred_staff),
        called_staff_id=ticket.called_staff_id,
        called_staff_name=get_stylist_name(ticket.called_staff),
        called_staff_photo_url=get_stylist_photo_url(ticket.called_staff),
        reminder_id=reminder.id if reminder else None,
        audio_url=clip.url if clip else None,
        audio_duration_ms=clip.duration_ms if clip else None,
        is_added_by_staff=ticket.is_added_by_staff,
        removal_reason=ticket.removal_reason,
        is_expired=ticket.is_expired_at(ticket.closed_at or snapshot.now),
        can_postpone=is_waiting and ticket.has_postponement_left,
        returns_at=queue.localize_future_time(ticket.returns_at) if is_waiting else None,
        joined_at=convert_to_local_time(ticket.joined_at, branch.time_zone),
        called_at=queue.localize_time(ticket.called_at),
        held_until=queue.localize_time(ticket.held_until),
    )


def build_service_responses(ticket: QueueTicket) -> list[TicketServiceResponse]:
    responses = []
    for row in ticket.services:
        price_cents, member_price_cents = row.get_prices(
            ticket.called_staff_id or ticket.preferred_staff_id
        )
        responses.append(
            TicketServiceResponse(
                id=row.service.id,
                name=row.service.name,
                category=row.service.category,
                price_cents=price_cents,
                member_price_cents=member_price_cents,
                is_from_price=row.service.is_from_price,
            )
        )
    return responses


def _build_party_tickets(queue: BranchQueue, ticket: QueueTicket) -> list[PartyTicketResponse]:
    holder_ticket_id = ticket.holder_ticket_id or ticket.id
    return [
        PartyTicketResponse(
            id=other.id,
            number=other.number,
            status=other.status,
            companion_name=_get_companion_name(other),
        )
        for other in queue.list_active_tickets()
        if other is not ticket and holder_ticket_id in (other.id, other.holder_ticket_id)
    ]


def _get_companion_name(ticket: QueueTicket) -> str | None:
    return ticket.user.display_name if ticket.holder_ticket_id else None
