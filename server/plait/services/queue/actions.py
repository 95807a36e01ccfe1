"""What staff do on the queue console."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from plait.enums import TicketStatus
from plait.errors.queue import NoShowTooEarlyError, TicketServicesBilledError
from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.voice import VoiceReminder
from plait.rules.tickets import ACTIVE_STATUSES, QUEUED_STATUSES
from plait.schemas.queue import CallTicketRequest, RemoveTicketRequest, UpdateTicketRequest
from plait.schemas.tickets import TicketResponse
from plait.services.common import memberships
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.queue import changes, choices, stylists, voice_clips
from plait.services.queue.transitions import close_ticket, publish_and_load_ticket, require_status

_SELECT_LAST_VISIT = select(Member.last_visit_at).filter_by(
    salon_id=bindparam("salon_id"), user_id=bindparam("user_id")
)


@transactional
def call_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, request: CallTicketRequest
) -> TicketResponse:
    ticket, actor_staff_id = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, TicketStatus.WAITING)
    return _send_call(work, ticket, actor_staff_id, request)


@transactional
def call_ticket_again(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, request: CallTicketRequest
) -> TicketResponse:
    """Send another reminder. `called_at` is kept, so the no-show delay does not restart."""
    ticket, actor_staff_id = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, TicketStatus.CALLED)
    return _send_call(work, ticket, actor_staff_id, request)


@transactional
def serve_ticket(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    ticket, _ = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, TicketStatus.CALLED)
    ticket.status = TicketStatus.SERVING
    ticket.served_at = work.now
    return publish_and_load_ticket(work, ticket)


@transactional
def seat_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, staff_id: str
) -> TicketResponse:
    """Record the call and the start of service together, and send no reminder."""
    ticket, actor_staff_id = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, TicketStatus.WAITING)
    ticket.called_staff = stylists.start_shift(work, ticket.branch, staff_id)
    ticket.called_by_staff_id = actor_staff_id
    ticket.status = TicketStatus.SERVING
    ticket.called_at = ticket.served_at = work.now
    return publish_and_load_ticket(work, ticket)


@transactional
def complete_ticket(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    """For a called ticket, `served_at` equals `closed_at`: both steps are recorded together."""
    ticket, _ = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, TicketStatus.CALLED, TicketStatus.SERVING)
    salon_id = ticket.branch.salon_id
    ticket.previous_visit_at = work.session.scalar(
        _SELECT_LAST_VISIT, {"salon_id": salon_id, "user_id": ticket.user_id}
    )
    ticket.status = TicketStatus.DONE
    ticket.closed_at = work.now
    ticket.served_at = ticket.served_at or ticket.closed_at
    memberships.record_visit(work, salon_id, ticket.user_id, ticket.closed_at)
    return publish_and_load_ticket(work, ticket, has_changed_visits=True)


@transactional
def mark_no_show(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    ticket, _ = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, TicketStatus.CALLED)
    if ticket.held_until and work.now < ticket.held_until:
        raise NoShowTooEarlyError
    close_ticket(work, ticket, TicketStatus.NO_SHOW)
    ticket.has_unread_outcome = True
    return publish_and_load_ticket(work, ticket)


@transactional
def update_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, request: UpdateTicketRequest
) -> TicketResponse:
    ticket, _ = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, *ACTIVE_STATUSES)
    if request.service_ids:
        if ticket.is_billed:
            raise TicketServicesBilledError(number=ticket.number)
        ticket.services = choices.build_services(work, ticket.branch, request.service_ids, ticket)
        ticket.service_id = request.service_ids[0]
    if request.colleague_staff_id:
        require_status(work, ticket, TicketStatus.CALLED, TicketStatus.SERVING)
        ticket.called_staff = stylists.start_shift(work, ticket.branch, request.colleague_staff_id)

    preferred_staff_id = ticket.preferred_staff_id
    if "preferred_staff_id" in request.model_fields_set:
        require_status(work, ticket, TicketStatus.WAITING)
        preferred_staff_id = request.preferred_staff_id
    if ticket.status is TicketStatus.WAITING:
        ticket.preferred_staff = choices.get_preferred_stylist(
            work, ticket.branch, preferred_staff_id, ticket.services
        )
    return publish_and_load_ticket(work, ticket)


@transactional
def remove_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, request: RemoveTicketRequest
) -> TicketResponse:
    ticket, _ = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    require_status(work, ticket, *QUEUED_STATUSES)
    ticket.is_rejoin_refused = request.is_rejoin_refused
    _remove_tickets(work, [ticket], request.reason)
    return publish_and_load_ticket(work, ticket)


@transactional
def clear_queue(work: UnitOfWork, *, actor_id: str, branch_id: str, reason: str) -> None:
    """Remove every waiting and called ticket."""
    branch = changes.lock_branch_as_staff(work, actor_id, branch_id)
    is_queued = QueueTicket.has_status_at(work.now, *QUEUED_STATUSES)
    tickets = work.session.scalars(
        select(QueueTicket)
        .where(QueueTicket.branch_id == branch.id, is_queued)
        .order_by(QueueTicket.id)
    ).all()
    _remove_tickets(work, tickets, reason)
    stylists.start_pending_breaks(work, branch.id)
    changes.publish_queue_change(work, branch.id, tickets)


@transactional
def set_queue_pause(work: UnitOfWork, *, actor_id: str, branch_id: str, paused: bool) -> None:
    changes.lock_branch_as_staff(work, actor_id, branch_id).paused = paused
    changes.publish_queue_change(work, branch_id)


def _remove_tickets(work: UnitOfWork, tickets: Sequence[QueueTicket], reason: str) -> None:
    """Each holder gets one notification, for the first of their `tickets`."""
    notified_tickets: dict[str, QueueTicket] = {}
    for ticket in tickets:
        close_ticket(work, ticket, TicketStatus.CANCELLED)
        ticket.removal_reason = reason
        ticket.has_unread_outcome = True
        notified_tickets.setdefault(ticket.holder_user_id, ticket)
    for ticket in notified_tickets.values():
        title = f"{ticket.branch.salon.name} removed {_format_possessive(ticket)} ticket"
        changes.notify_holder(work, ticket, title=title, body=reason)


def _send_call(
    work: UnitOfWork, ticket: QueueTicket, actor_staff_id: str, request: CallTicketRequest
) -> TicketResponse:
    stylist = stylists.start_shift(work, ticket.branch, request.colleague_staff_id)
    clip = voice_clips.choose_reminder_clip(work, actor_staff_id, stylist.id, request.voice_clip_id)
    work.session.add(
        VoiceReminder(
            ticket_id=ticket.id,
            colleague_staff_id=stylist.id,
            voice_clip=clip,
            sent_by=actor_staff_id,
            sent_at=work.now,
        )
    )
    ticket.status = TicketStatus.CALLED
    ticket.called_at = ticket.called_at or work.now
    ticket.called_staff_id, ticket.called_by_staff_id = stylist.id, actor_staff_id
    response = publish_and_load_ticket(work, ticket)
    changes.notify_holder(
        work,
        ticket,
        title=f"Number {ticket.number}, it’s {_format_possessive(ticket)} turn",
        body=f"{response.called_staff_name} is ready for you at {response.salon_name}.",
    )
    return response


def _format_possessive(ticket: QueueTicket) -> str:
    return f"{ticket.user.display_name}’s" if ticket.holder_ticket_id else "your"
