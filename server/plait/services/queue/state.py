"""Reads of a queue's current state, for the console, sockets, Home and Nearby."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, select

from plait.models.queue import QueueTicket
from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.models.voice import VoiceClip
from plait.rules.opening_hours import get_opening_status
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.tickets import QUEUED_STATUSES, calculate_hold_end
from plait.schemas.queue import QueueEntryResponse, QueueResponse, QueueStylistResponse
from plait.schemas.tickets import TicketResponse
from plait.services.common import access
from plait.services.common.unit_of_work import ColumnRow, UnitOfWork, read_only
from plait.services.queue.snapshots import QueueBranch, load_snapshot, load_snapshots
from plait.services.queue.ticket_responses import build_ticket_response, load_ticket_response
from plait.services.queue.ticket_rows import (
    CLIP_COLUMNS,
    build_optional_clip,
    load_branch,
    load_tickets,
)

_SELECT_STYLISTS = (
    select(Staff.id, User.display_name, *CLIP_COLUMNS)
    .join_from(StaffAssignment, Staff)
    .join(User)
    .outerjoin(VoiceClip, (VoiceClip.staff_id == Staff.id) & VoiceClip.is_greeting)
    .where(StaffAssignment.branch_id == bindparam("branch_id"), Staff.active)
    .order_by(Staff.id)
)
_SELECT_ACTIVE_TICKET_ID = (
    select(QueueTicket.id)
    .where(QueueTicket.user_id == bindparam("user_id"), QueueTicket.is_active_at(bindparam("now")))
    .order_by(QueueTicket.id.desc())
)


@dataclass(frozen=True)
class QueueSummary:
    """The `ahead`, `etaMin` and expected call of a ticket created now for any stylist."""

    waiting_count: int
    eta_min: int
    next_call_at: datetime


def find_active_ticket(work: UnitOfWork, user_id: str) -> TicketResponse | None:
    """Return the user's newest waiting, called or serving ticket."""
    ticket_id = work.session.scalar(_SELECT_ACTIVE_TICKET_ID, {"user_id": user_id, "now": work.now})
    return load_ticket_response(work, ticket_id) if ticket_id else None


def load_queue_summaries(
    work: UnitOfWork, branches: Sequence[QueueBranch]
) -> dict[str, QueueSummary]:
    snapshots = load_snapshots(work, branches)
    return {branch_id: summarize_queue(snapshot) for branch_id, snapshot in snapshots.items()}


def summarize_queue(snapshot: QueueSnapshot) -> QueueSummary:
    waiting_count = len(snapshot.list_tickets(*QUEUED_STATUSES))
    return QueueSummary(
        waiting_count=waiting_count,
        eta_min=snapshot.calculate_eta_min(waiting_count),
        next_call_at=snapshot.forecast_new_ticket().expected_at,
    )


@read_only
def get_queue(work: UnitOfWork, *, actor_id: str, branch_id: str) -> QueueResponse:
    access.require_branch_staff(work, actor_id, branch_id)
    branch = load_branch(work, branch_id)
    snapshot = load_snapshot(work, branch)
    tickets = load_tickets(work, [ticket.id for ticket in snapshot.tickets])
    return _build_queue(work, branch, snapshot, tickets)


@read_only
def load_live_states(
    work: UnitOfWork, *, branch_id: str, topic_ids: set[str]
) -> dict[str, TicketResponse | QueueResponse]:
    """Return the state of each id: a ticket, or the queue for `branch_id`. Checks no access."""
    branch = load_branch(work, branch_id)
    snapshot = load_snapshot(work, branch)
    has_console = branch_id in topic_ids
    entry_ids = {ticket.id for ticket in snapshot.tickets if has_console}
    tickets = load_tickets(work, topic_ids | entry_ids)
    states: dict[str, TicketResponse | QueueResponse] = {
        ticket.id: build_ticket_response(ticket, branch, snapshot)
        for ticket in tickets
        if ticket.id in topic_ids and ticket.branch_id == branch_id
    }
    if has_console:
        states[branch_id] = _build_queue(work, branch, snapshot, tickets)
    return states


def _build_queue(
    work: UnitOfWork, branch: ColumnRow, snapshot: QueueSnapshot, tickets: Sequence[ColumnRow]
) -> QueueResponse:
    active_ids = {ticket.id for ticket in snapshot.tickets}
    opening = get_opening_status(branch.hours, branch.closed_dates, branch.time_zone, snapshot.now)
    return QueueResponse(
        branch_id=branch.id,
        is_open=branch.active and opening.is_open,
        paused=branch.paused,
        entries=[_build_entry(ticket, snapshot) for ticket in tickets if ticket.id in active_ids],
        stylists=_load_stylist_responses(work, branch.id, snapshot.on_shift_staff_ids),
    )


def _build_entry(ticket: ColumnRow, snapshot: QueueSnapshot) -> QueueEntryResponse:
    return QueueEntryResponse(
        id=ticket.id,
        number=ticket.number,
        status=ticket.status,
        user_id=ticket.user_id,
        display_name=ticket.display_name,
        is_guest=ticket.is_guest,
        service_id=ticket.service_id,
        service_name=ticket.service_name,
        duration_min=round(snapshot.estimate_duration(ticket.service_id, ticket.duration_min)),
        preferred_staff_name=ticket.preferred_staff_name,
        called_staff_id=ticket.called_staff_id,
        called_staff_name=ticket.called_staff_name,
        status_changed_at=ticket.served_at or ticket.called_at or ticket.joined_at,
        held_until=calculate_hold_end(ticket.called_at),
    )


def _load_stylist_responses(
    work: UnitOfWork, branch_id: str, on_shift_staff_ids: Collection[str]
) -> list[QueueStylistResponse]:
    return [
        QueueStylistResponse(
            id=stylist.id,
            display_name=stylist.display_name,
            is_on_shift=stylist.id in on_shift_staff_ids,
            greeting=build_optional_clip(stylist),
        )
        for stylist in work.fetch_rows(_SELECT_STYLISTS, {"branch_id": branch_id})
    ]
