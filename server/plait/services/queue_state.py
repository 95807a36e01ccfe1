"""Reads of a queue's current state, for the console, sockets, Home and Nearby."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, select

from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.opening_hours import get_opening_status
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.tickets import QUEUED_STATUSES
from plait.schemas.queue import QueueEntryResponse, QueueResponse, QueueStylistResponse
from plait.schemas.tickets import TicketResponse
from plait.services import access, stylists, voice_clips
from plait.services.queue_snapshots import QueueBranch, load_snapshot, load_snapshots
from plait.services.ticket_responses import (
    build_ticket_response,
    load_ticket,
    load_ticket_response,
    load_tickets,
)
from plait.services.unit_of_work import UnitOfWork, read_only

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


@dataclass(frozen=True)
class LiveQueue:
    queue: QueueResponse
    tickets: dict[str, TicketResponse]


def find_active_ticket(work: UnitOfWork, user_id: str) -> TicketResponse | None:
    """Return the user's newest waiting, called or serving ticket."""
    ticket_id = work.session.scalar(_SELECT_ACTIVE_TICKET_ID, {"user_id": user_id, "now": work.now})
    return load_ticket_response(work, load_ticket(work, ticket_id)) if ticket_id else None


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
def get_queue(work: UnitOfWork, *, user_id: str, branch_id: str) -> QueueResponse:
    access.require_branch_staff(work, user_id, branch_id)
    return _read_live_queue(work, branch_id, ticket_ids=()).queue


@read_only
def load_live_queue(work: UnitOfWork, *, branch_id: str, ticket_ids: Collection[str]) -> LiveQueue:
    """Return the queue and its tickets among `ticket_ids`, closed ones too. Checks no access."""
    return _read_live_queue(work, branch_id, ticket_ids)


def _read_live_queue(work: UnitOfWork, branch_id: str, ticket_ids: Collection[str]) -> LiveQueue:
    branch = work.get_row(Branch, branch_id)
    snapshot = load_snapshot(work, branch)
    active_ids = {ticket.id for ticket in snapshot.tickets}
    tickets = load_tickets(
        work, QueueTicket.id.in_(active_ids.union(ticket_ids)), QueueTicket.branch_id == branch_id
    )
    opening = get_opening_status(branch.hours, branch.closed_dates, branch.time_zone, snapshot.now)
    return LiveQueue(
        queue=QueueResponse(
            branch_id=branch_id,
            is_open=branch.active and opening.is_open,
            paused=branch.paused,
            entries=[_build_entry(ticket) for ticket in tickets if ticket.id in active_ids],
            stylists=_load_stylist_responses(work, branch_id, snapshot.on_shift_staff_ids),
        ),
        tickets={
            ticket.id: build_ticket_response(ticket, snapshot)
            for ticket in tickets
            if ticket.id in ticket_ids
        },
    )


def _build_entry(ticket: QueueTicket) -> QueueEntryResponse:
    return QueueEntryResponse(
        id=ticket.id,
        number=ticket.number,
        status=ticket.status,
        user_id=ticket.user_id,
        display_name=ticket.user.display_name,
        is_guest=ticket.user.is_guest,
        service_id=ticket.service_id,
        service_name=ticket.service.name,
        duration_min=ticket.service.duration_min,
        preferred_staff_name=stylists.get_stylist_name(ticket.preferred_staff),
        called_staff_id=ticket.called_staff_id,
        called_staff_name=stylists.get_stylist_name(ticket.called_staff),
        status_changed_at=ticket.served_at or ticket.called_at or ticket.joined_at,
        held_until=ticket.held_until,
    )


def _load_stylist_responses(
    work: UnitOfWork, branch_id: str, on_shift_staff_ids: Collection[str]
) -> list[QueueStylistResponse]:
    branch_stylists = stylists.list_stylists(work, branch_id)
    greetings = voice_clips.load_greetings(work, [stylist.id for stylist in branch_stylists])
    return [
        QueueStylistResponse(
            id=stylist.id,
            display_name=stylist.user.display_name,
            is_on_shift=stylist.id in on_shift_staff_ids,
            greeting=greetings.get(stylist.id),
        )
        for stylist in branch_stylists
    ]
