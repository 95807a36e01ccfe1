"""The link between tickets and orders, which bills each visit once."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload, selectinload

from plait.enums import AuditAction, TicketStatus
from plait.errors.base import NotFoundError
from plait.errors.orders import (
    OwnPriceChangeError,
    TicketAlreadyBilledError,
    TicketLeftQueueError,
    TicketNotServedError,
)
from plait.errors.records import RecordType
from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.rules.branch_time import get_branch_day
from plait.schemas.checkout import DraftLine, QuoteOrderRequest, UnbilledTicketResponse
from plait.schemas.photos import build_optional_photo_url
from plait.schemas.realtime import Resource
from plait.services.common import access, audit
from plait.services.common.channels import get_resource_channel
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional

MAX_UNBILLED_TICKETS = 100

UNSERVED_STATUSES = (TicketStatus.CANCELLED, TicketStatus.NO_SHOW)
# Unlike `is_ready_to_bill`, this includes `waiting` and `called`: a customer can pay in advance.
IS_BILLABLE = QueueTicket.needs_order() & QueueTicket.status.not_in(UNSERVED_STATUSES)

_SELECT_TICKETS = select(QueueTicket).options(
    joinedload(QueueTicket.user),
    joinedload(QueueTicket.called_staff).joinedload(Staff.user),
    selectinload(QueueTicket.services).joinedload(TicketService.service),
)


def list_tickets(
    work: UnitOfWork, branch: Branch, *conditions: ColumnElement[bool]
) -> list[QueueTicket]:
    """Return the tickets of `branch` that match `conditions`, in queue order."""
    statement = _SELECT_TICKETS.where(QueueTicket.branch_id == branch.id, *conditions)
    return list(
        work.session.scalars(statement.order_by(QueueTicket.branch_day, QueueTicket.number))
    )


def require_tickets(
    work: UnitOfWork, branch: Branch, ticket_ids: Sequence[str]
) -> list[QueueTicket]:
    """Return each ticket once, in the order of `ticket_ids`, or raise `NotFoundError`."""
    tickets = list_tickets(work, branch, QueueTicket.id.in_(ticket_ids))
    if len(tickets) != len(set(ticket_ids)):
        raise NotFoundError(record_type=RecordType.TICKET)
    return sorted(tickets, key=lambda ticket: ticket_ids.index(ticket.id))


def find_billable_ticket(work: UnitOfWork, branch: Branch, user_id: str) -> QueueTicket | None:
    """Return the customer's first unbilled ticket whose branch day has not expired."""
    is_current = ~QueueTicket.has_expired_by(work.now)
    tickets = list_tickets(work, branch, QueueTicket.user_id == user_id, is_current, IS_BILLABLE)
    return tickets[0] if tickets else None


def list_request_tickets(
    work: UnitOfWork, branch: Branch, request: QuoteOrderRequest
) -> list[QueueTicket]:
    """Return the tickets that the order of `request` bills."""
    ticket_ids = (
        [request.ticket_id, *request.ticket_ids] if request.ticket_id else request.ticket_ids
    )
    if not ticket_ids:
        has_service = any(line.service_id for line in request.lines)
        ticket = find_billable_ticket(work, branch, request.user_id) if has_service else None
        return [ticket] if ticket else []

    tickets = require_tickets(work, branch, ticket_ids)
    for ticket in tickets:
        is_own = request.user_id in (ticket.user_id, ticket.holder_user_id)
        if ticket.id == request.ticket_id and not is_own:
            raise NotFoundError(record_type=RecordType.TICKET)
        if ticket.user_id != request.user_id and ticket.status in UNSERVED_STATUSES:
            raise TicketLeftQueueError(customer_name=ticket.user.display_name)
        _check_ticket_is_unbilled(ticket)
    return tickets


def _check_ticket_is_unbilled(ticket: QueueTicket) -> None:
    if ticket.is_billed:
        raise TicketAlreadyBilledError(order_id=str(ticket.order_id))


def build_ticket_lines(ticket: QueueTicket, stylist: Staff) -> list[DraftLine]:
    return [
        DraftLine(
            name=row.service.name,
            service_id=row.service_id,
            category=row.service.category,
            staff_id=stylist.id,
            staff_name=stylist.user.display_name,
            staff_photo_url=build_optional_photo_url(stylist.photo_key),
            ticket_id=ticket.id,
        )
        for row in ticket.services
    ]


@read_only
def list_unbilled_tickets(
    work: UnitOfWork, *, actor_id: str, branch_id: str
) -> list[UnbilledTicketResponse]:
    access.require_branch_staff(work, actor_id, branch_id)
    return load_unbilled_tickets(work, work.get_row(Branch, branch_id))


def load_unbilled_tickets(work: UnitOfWork, branch: Branch) -> list[UnbilledTicketResponse]:
    """Return the tickets that are ready to bill, of any branch day, latest first."""
    tickets = work.session.scalars(
        _SELECT_TICKETS.where(QueueTicket.branch_id == branch.id, QueueTicket.is_ready_to_bill())
        .order_by(QueueTicket.branch_day.desc(), QueueTicket.number.desc())
        .limit(MAX_UNBILLED_TICKETS)
    )
    today = get_branch_day(work.now, branch.time_zone)
    return [
        _build_unbilled_ticket(ticket, is_today=ticket.branch_day == today) for ticket in tickets
    ]


def _build_unbilled_ticket(ticket: QueueTicket, *, is_today: bool) -> UnbilledTicketResponse:
    assert ticket.called_staff is not None
    lines = build_ticket_lines(ticket, ticket.called_staff)
    return UnbilledTicketResponse(
        id=ticket.id,
        number=ticket.number,
        status=ticket.status,
        user_id=ticket.user_id,
        customer_name=ticket.user.display_name,
        earlier_day=None if is_today else ticket.branch_day,
        service_id=ticket.service_id,
        service_name=lines[0].name,
        staff_id=lines[0].staff_id,
        staff_name=lines[0].staff_name,
        lines=lines,
    )


@transactional
def waive_charge(work: UnitOfWork, *, actor_id: str, ticket_id: str, reason: str) -> None:
    """Mark a visit "No charge". A repeat has no effect."""
    branch_id = work.get_row(QueueTicket, ticket_id).branch_id
    staff = access.require_branch_staff(work, actor_id, branch_id)
    work.lock_row(Branch, branch_id)
    ticket = work.lock_row(QueueTicket, ticket_id)
    _check_ticket_is_unbilled(ticket)
    if actor_id in (ticket.user_id, ticket.holder_user_id):
        raise OwnPriceChangeError
    if ticket.status not in (TicketStatus.SERVING, TicketStatus.DONE):
        raise TicketNotServedError
    if ticket.no_charge_reason:
        return

    ticket.no_charge_reason = reason
    prices = [row.get_prices(ticket.called_staff_id) for row in ticket.services]
    audit.record_action(
        work,
        AuditAction.VISIT_NOT_CHARGED,
        salon_id=staff.salon_id,
        actor_id=actor_id,
        subject_user_id=ticket.user_id,
        detail=reason,
        amount_cents=sum(pair.price_cents for pair in prices),
    )
    work.publish_after_commit(get_resource_channel(Resource.SALON_ORDERS, staff.salon_id))
