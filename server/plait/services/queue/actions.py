"""What staff do on the queue console."""

from plait.enums import TicketStatus
from plait.errors.queue import NoShowTooEarlyError
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.models.voice import VoiceReminder
from plait.schemas.queue import CallTicketRequest
from plait.schemas.tickets import TicketResponse
from plait.services.common import access, channels, memberships, notifications
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.queue import stylists, voice_clips
from plait.services.queue.ticket_transitions import (
    build_status_error,
    change_status,
    get_current_status,
    lock_ticket,
    publish_and_load_ticket,
)


@transactional
def call_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, request: CallTicketRequest
) -> TicketResponse:
    ticket, caller = _lock_ticket_as_staff(work, actor_id, ticket_id)
    change_status(work, ticket, TicketStatus.CALLED)
    ticket.called_at = work.now
    _send_call(work, ticket, caller, request)
    return publish_and_load_ticket(work, ticket)


@transactional
def call_ticket_again(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, request: CallTicketRequest
) -> TicketResponse:
    """Send another reminder. `called_at` is kept, so the no-show delay does not restart."""
    ticket, caller = _lock_ticket_as_staff(work, actor_id, ticket_id)
    if get_current_status(work, ticket) is not TicketStatus.CALLED:
        raise build_status_error(work, ticket)
    _send_call(work, ticket, caller, request)
    return publish_and_load_ticket(work, ticket)


@transactional
def serve_ticket(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    ticket, _ = _lock_ticket_as_staff(work, actor_id, ticket_id)
    change_status(work, ticket, TicketStatus.SERVING)
    ticket.served_at = work.now
    return publish_and_load_ticket(work, ticket)


@transactional
def complete_ticket(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    """For a called ticket, `served_at` equals `closed_at`: both steps are recorded together."""
    ticket, staff = _lock_ticket_as_staff(work, actor_id, ticket_id)
    change_status(work, ticket, TicketStatus.DONE)
    ticket.served_at = ticket.served_at or ticket.closed_at
    memberships.record_visit(work, staff.salon_id, ticket.user_id, work.now)
    return publish_and_load_ticket(work, ticket)


@transactional
def mark_no_show(work: UnitOfWork, *, actor_id: str, ticket_id: str) -> TicketResponse:
    ticket, _ = _lock_ticket_as_staff(work, actor_id, ticket_id)
    if ticket.status is TicketStatus.CALLED and ticket.held_until and work.now < ticket.held_until:
        raise NoShowTooEarlyError
    change_status(work, ticket, TicketStatus.NO_SHOW)
    return publish_and_load_ticket(work, ticket)


@transactional
def remove_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, reason: str
) -> TicketResponse:
    ticket, staff = _lock_ticket_as_staff(work, actor_id, ticket_id)
    change_status(work, ticket, TicketStatus.CANCELLED)
    ticket.removal_reason = reason
    notifications.notify_user(
        work,
        ticket.user_id,
        title=f"{staff.salon.name} removed your ticket",
        body=reason,
        data={"ticketId": ticket.id},
    )
    return publish_and_load_ticket(work, ticket)


@transactional
def set_queue_pause(work: UnitOfWork, *, actor_id: str, branch_id: str, paused: bool) -> None:
    _start_branch_change(work, actor_id, branch_id).paused = paused


@transactional
def set_shift(
    work: UnitOfWork, *, actor_id: str, branch_id: str, staff_id: str, is_on_shift: bool
) -> None:
    branch = _start_branch_change(work, actor_id, branch_id)
    stylist = stylists.get_stylist(work, branch_id, staff_id)
    stylists.update_shift(work, branch, stylist, is_on_shift=is_on_shift)


def _start_branch_change(work: UnitOfWork, actor_id: str, branch_id: str) -> Branch:
    access.require_branch_staff(work, actor_id, branch_id)
    work.publish_after_commit(channels.get_branch_channel(branch_id))
    return work.lock_row(Branch, branch_id)


def _lock_ticket_as_staff(
    work: UnitOfWork, actor_id: str, ticket_id: str
) -> tuple[QueueTicket, Staff]:
    ticket = work.get_row(QueueTicket, ticket_id)
    staff = access.require_branch_staff(work, actor_id, ticket.branch_id)
    lock_ticket(work, ticket)
    return ticket, staff


def _send_call(
    work: UnitOfWork, ticket: QueueTicket, caller: Staff, request: CallTicketRequest
) -> None:
    stylist = stylists.get_stylist(work, ticket.branch_id, request.colleague_staff_id)
    stylists.update_shift(work, ticket.branch, stylist, is_on_shift=True)
    reminder = VoiceReminder(
        colleague_staff_id=stylist.id,
        voice_clip=voice_clips.choose_reminder_clip(work, caller, stylist, request.voice_clip_id),
        sent_by=caller.id,
        sent_at=work.now,
    )
    ticket.reminders.append(reminder)
    ticket.called_staff = stylist
    ticket.called_by_staff = caller
    notifications.notify_user(
        work,
        ticket.user_id,
        title=f"Number {ticket.number}, it’s your turn",
        body=f"{stylist.user.display_name} is ready for you at {caller.salon.name}.",
        data={"ticketId": ticket.id},
    )
