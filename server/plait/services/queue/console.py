"""What the queue console shows: the live queue, and the tickets that finished today."""

from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload, selectinload

from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Service
from plait.models.staff import Staff, StaffAssignment
from plait.rules.branch_time import convert_to_local_time, get_branch_day, get_branch_day_start
from plait.rules.queue_snapshot import MINUTE, truncate_to_minute
from plait.rules.tickets import CLOSED_STATUSES
from plait.schemas.base import Page, PageQuery
from plait.schemas.photos import build_optional_photo_url
from plait.schemas.queue import (
    FinishedTicketResponse,
    QueueEntryResponse,
    QueueResponse,
    QueueStylistResponse,
    TicketSummaryResponse,
)
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.queue import admission, stylists, voice_clips
from plait.services.queue.branch_queue import (
    TICKET_CUSTOMER_OPTIONS,
    BranchQueue,
    load_branch_queue,
)
from plait.services.queue.ticket_responses import build_service_responses

_IS_FINISHED_TODAY = (
    (QueueTicket.branch_id == bindparam("branch_id"))
    & QueueTicket.status.in_(CLOSED_STATUSES)
    # Bounds the index range. An older ticket expired before today.
    & (QueueTicket.branch_day >= bindparam("yesterday"))
    & (QueueTicket.closed_at >= bindparam("day_start"))
    & QueueTicket.is_closed_before_expiry()
)
# Built once, because every change to a ticket executes it.
_COUNT_FINISHED_TICKETS = select(func.count()).where(_IS_FINISHED_TODAY)


@read_only
def get_queue(work: UnitOfWork, *, actor_id: str, branch_id: str) -> QueueResponse:
    access.require_branch_staff(work, actor_id, branch_id)
    return load_queue_response(work, load_branch_queue(work, branch_id))


@read_only
def list_finished_tickets(
    work: UnitOfWork, *, actor_id: str, branch_id: str, query: PageQuery
) -> Page[FinishedTicketResponse]:
    access.require_branch_staff(work, actor_id, branch_id)
    branch, now = work.get_row(Branch, branch_id), work.now
    load_services = selectinload(QueueTicket.services).joinedload(TicketService.service)
    statement = (
        select(QueueTicket)
        .where(_IS_FINISHED_TODAY)
        .params(_build_today_parameters(branch, now))
        .options(joinedload(QueueTicket.called_staff).joinedload(Staff.user))
        .options(*TICKET_CUSTOMER_OPTIONS, load_services.selectinload(Service.staff_prices))
    )
    return fetch_page(
        work,
        statement,
        query,
        sort_column=QueueTicket.closed_at,
        sort_order=NEWEST_FIRST,
        id_column=QueueTicket.id,
        build_item=lambda ticket: FinishedTicketResponse(
            **dict(_build_summary(ticket, branch, now)),
            removal_reason=ticket.removal_reason,
            can_requeue=admission.find_requeue_refusal(ticket, now) is None,
        ),
    )


def load_queue_response(work: UnitOfWork, queue: BranchQueue) -> QueueResponse:
    """Add the read that only the console needs: `finished_count`."""
    branch, snapshot = queue.branch, queue.snapshot
    parameters = _build_today_parameters(branch, snapshot.now)
    window = snapshot.forecast_new_ticket()
    return QueueResponse(
        branch_id=branch.id,
        is_open=branch.active and snapshot.opening.is_open,
        paused=branch.paused,
        next_call_min=window.wait_min if window else None,
        finished_count=work.session.scalars(_COUNT_FINISHED_TICKETS, parameters).one(),
        entries=[_build_entry(queue, ticket) for ticket in queue.list_active_tickets()],
        stylists=[_build_stylist(queue, assignment) for assignment in queue.assignments],
    )


def _build_today_parameters(branch: Branch, now: datetime) -> dict[str, str | date]:
    today = get_branch_day(now, branch.time_zone)
    return {
        "branch_id": branch.id,
        "yesterday": today - timedelta(days=1),
        "day_start": get_branch_day_start(today, branch.time_zone),
    }


def _build_summary(ticket: QueueTicket, branch: Branch, now: datetime) -> TicketSummaryResponse:
    changed_at = ticket.closed_at or ticket.served_at or ticket.called_at or ticket.joined_at
    return TicketSummaryResponse(
        id=ticket.id,
        number=ticket.number,
        is_from_previous_day=ticket.branch_day < get_branch_day(now, branch.time_zone),
        status=ticket.status,
        status_changed_at=convert_to_local_time(changed_at, branch.time_zone),
        user_id=ticket.user_id,
        display_name=ticket.user.display_name,
        is_guest=ticket.user.is_guest,
        holder_user_id=ticket.holder_user_id,
        holder_number=ticket.holder_ticket.number if ticket.holder_ticket else None,
        services=build_service_responses(ticket),
        called_staff_id=ticket.called_staff_id,
        called_staff_name=stylists.get_stylist_name(ticket.called_staff),
    )


def _build_entry(queue: BranchQueue, ticket: QueueTicket) -> QueueEntryResponse:
    snapshot = queue.snapshot
    summary = _build_summary(ticket, queue.branch, snapshot.now)
    window = snapshot.call_windows.get(ticket.id)
    call_at = truncate_to_minute(snapshot.now) + window.wait_min * MINUTE if window else None
    return QueueEntryResponse(
        **dict(summary),
        service_id=summary.services[0].id,
        service_name=summary.services[0].name,
        duration_min=round(snapshot.tickets[ticket.id].expected_min),
        is_billed=ticket.is_billed,
        preferred_staff_id=ticket.preferred_staff_id,
        preferred_staff_name=stylists.get_stylist_name(ticket.preferred_staff),
        expected_call_at=queue.localize_time(call_at),
        returns_at=queue.localize_future_time(ticket.returns_at),
        held_until=queue.localize_time(ticket.held_until),
    )


def _build_stylist(queue: BranchQueue, assignment: StaffAssignment) -> QueueStylistResponse:
    greeting = queue.greetings[assignment.staff_id]
    is_on_shift = stylists.is_on_shift(assignment, queue.branch.time_zone, queue.snapshot.now)
    return QueueStylistResponse(
        id=assignment.staff_id,
        display_name=assignment.staff.user.display_name,
        photo_url=build_optional_photo_url(assignment.staff.photo_key),
        categories=assignment.staff.categories,
        is_on_shift=is_on_shift,
        pending_break_min=assignment.pending_break_min if is_on_shift else None,
        break_ends_at=queue.localize_future_time(assignment.break_ends_at) if is_on_shift else None,
        next_ticket_id=queue.snapshot.find_next_ticket_id(assignment.staff_id),
        greeting=voice_clips.build_clip_response(greeting) if greeting else None,
    )
