"""Ticket creation: a customer joins by code, or staff add a walk-in."""

from sqlalchemy import func, select

from plait.enums import TicketStatus
from plait.errors.queue import (
    AlreadyQueuedError,
    BranchClosedError,
    GuestAlreadyQueuedError,
    GuestNameRequiredError,
    QueuePausedError,
    ServiceNotOfferedError,
    UnknownQueueCodeError,
    WalkInHasAccountError,
)
from plait.errors.salons import BranchDeactivatedError
from plait.models.members import Member
from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Service
from plait.models.users import User
from plait.rules.branch_time import get_branch_day
from plait.rules.opening_hours import get_opening_status
from plait.rules.tickets import calculate_expiry_time
from plait.schemas.queue import WalkInRequest
from plait.schemas.tickets import JoinQueueRequest, TicketChoices
from plait.services.common import access, memberships
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue import stylists, ticket_expiry, ticket_transitions, tickets


def get_branch_by_code(work: UnitOfWork, queue_code: str) -> Branch:
    branch = work.session.scalar(
        select(Branch).where(Branch.queue_code == queue_code, Branch.active)
    )
    if branch is None:
        raise UnknownQueueCodeError
    return branch


@idempotent(tickets.load_ticket)
def join_queue(work: UnitOfWork, *, user_id: str, request: JoinQueueRequest) -> str:
    branch = work.lock_row(Branch, get_branch_by_code(work, request.queue_code).id)
    if ticket := _find_blocking_ticket(work, user_id):
        raise AlreadyQueuedError(ticket_id=ticket.id, salon_name=ticket.branch.salon.name)
    opening = get_opening_status(branch.hours, branch.closed_dates, branch.time_zone, work.now)
    if not (branch.active and opening.is_open):
        raise BranchClosedError
    if branch.paused:
        raise QueuePausedError
    memberships.get_or_create_member(work, branch.salon_id, work.get_row(User, user_id))
    return _create_ticket(work, branch, user_id, request)


@idempotent(tickets.load_ticket)
def add_walk_in(work: UnitOfWork, *, actor_id: str, branch_id: str, request: WalkInRequest) -> str:
    """Queue a guest. Closing and pausing stop only the joins that customers make themselves."""
    access.require_branch_staff(work, actor_id, branch_id)
    branch = work.lock_row(Branch, branch_id)
    if not branch.active:
        raise BranchDeactivatedError
    guest = _get_or_create_guest(work, branch.salon_id, request)
    if ticket := _find_blocking_ticket(work, guest.id):
        raise GuestAlreadyQueuedError(
            guest_name=guest.display_name, number=ticket.number, branch_name=ticket.branch.name
        )
    return _create_ticket(work, branch, guest.id, request)


def _get_or_create_guest(work: UnitOfWork, salon_id: str, request: WalkInRequest) -> User:
    if request.user_id is None:
        if request.display_name is None:
            raise GuestNameRequiredError
        return memberships.create_guest(work, salon_id, request.display_name, request.phone).user
    # Locked because a concurrent merge of guests deletes this row.
    user = work.lock_row(Member, (salon_id, request.user_id)).user
    if not user.is_guest:
        raise WalkInHasAccountError
    return user


def _find_blocking_ticket(work: UnitOfWork, user_id: str) -> QueueTicket | None:
    """Return the user's waiting or called ticket. An expired one is closed, to free its key."""
    ticket = work.session.scalar(select(QueueTicket).where(QueueTicket.queued_user_id == user_id))
    if ticket and ticket.expires_at <= work.now:
        ticket_expiry.close_ticket_if_expired(work, ticket.id)
        return None
    return ticket


def _create_ticket(work: UnitOfWork, branch: Branch, user_id: str, choices: TicketChoices) -> str:
    """The caller holds the lock on `branch`, which serialises the numbering."""
    _validate_choices(work, branch, choices)
    now = work.now
    branch_day = get_branch_day(now, branch.time_zone)
    last_number = work.session.scalar(
        select(func.max(QueueTicket.number)).where(
            QueueTicket.branch_id == branch.id, QueueTicket.branch_day == branch_day
        )
    )
    ticket = work.insert_row(
        QueueTicket(
            branch_id=branch.id,
            user_id=user_id,
            service_id=choices.service_id,
            preferred_staff_id=choices.preferred_staff_id,
            services=[TicketService.build_from(work.get_row(Service, choices.service_id))],
            branch_day=branch_day,
            number=(last_number or 0) + 1,
            status=TicketStatus.WAITING,
            joined_at=now,
            expires_at=calculate_expiry_time(now, branch.time_zone),
        )
    )
    response = ticket_transitions.publish_and_load_ticket(work, ticket)
    ticket.quoted_window_start = response.call_window_start
    ticket.quoted_window_end = response.call_window_end
    return ticket.id


def _validate_choices(work: UnitOfWork, branch: Branch, choices: TicketChoices) -> None:
    service = work.session.get(Service, choices.service_id)
    if service is None or service.salon_id != branch.salon_id or not service.active:
        raise ServiceNotOfferedError
    if choices.preferred_staff_id:
        stylists.get_stylist(work, branch.id, choices.preferred_staff_id)
