"""Ticket creation: a customer joins by code, or staff add a walk-in."""

from collections.abc import Sequence

from sqlalchemy import func, select, update

from plait.enums import TicketStatus
from plait.errors.queue import GuestNameRequiredError, UnknownQueueCodeError
from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.users import User
from plait.rules.branch_time import get_branch_day
from plait.rules.tickets import calculate_expiry_time
from plait.schemas.queue import WalkInRequest
from plait.schemas.tickets import JoinQueueRequest, TicketChoices
from plait.services.common import memberships
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue import admission, changes, choices, companions, state, tickets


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
    admission.check_own_join(work, branch, user_id, ticket_count=1 + len(request.companions))
    member = memberships.get_or_create_member(work, branch.salon_id, work.get_row(User, user_id))
    member.is_salon_blocked = False
    _dismiss_earlier_outcomes(work, user_id)
    ticket = _create_ticket(work, branch, member, request)
    for companion in request.companions:
        guest = companions.get_or_create_companion(
            work, branch.salon_id, user_id, companion.display_name
        )
        admission.check_not_queued(work, guest)
        ticket.companion_tickets.append(
            _create_ticket(work, branch, guest, TicketChoices(service_id=companion.service_id))
        )
    _store_quotes_and_publish(work, branch, ticket.party)
    return ticket.id


@idempotent(tickets.load_ticket)
def add_walk_in(work: UnitOfWork, *, actor_id: str, branch_id: str, request: WalkInRequest) -> str:
    """Queue a new guest, or any member. An account holder is notified and can leave."""
    branch = changes.lock_branch_as_staff(work, actor_id, branch_id)
    member = _get_or_create_walk_in(work, branch.salon_id, request)
    admission.check_staff_addition(work, branch, member)
    ticket = _create_ticket(work, branch, member, request)
    ticket.is_added_by_staff = True
    changes.notify_holder(
        work,
        ticket,
        title=f"{branch.salon.name} added you to its queue",
        body=f"You have number {ticket.number}. If you didn’t ask for it, leave the queue.",
    )
    _store_quotes_and_publish(work, branch, [ticket])
    return ticket.id


def _dismiss_earlier_outcomes(work: UnitOfWork, user_id: str) -> None:
    parameters = {"user_id": user_id, "now": work.now}
    if ticket_ids := work.session.scalars(state.SELECT_HOME_TICKETS, parameters).all():
        statement = update(QueueTicket).where(QueueTicket.id.in_(ticket_ids))
        work.session.execute(
            statement.values(has_unread_outcome=False).execution_options(changes_public_data=False)
        )


def _get_or_create_walk_in(work: UnitOfWork, salon_id: str, request: WalkInRequest) -> Member:
    if request.user_id:
        # Locked because a concurrent merge of guests or account deletion deletes this row.
        return work.lock_row(Member, (salon_id, request.user_id))
    if request.display_name is None:
        raise GuestNameRequiredError
    return memberships.create_guest(work, salon_id, request.display_name, request.phone)


def _create_ticket(
    work: UnitOfWork, branch: Branch, member: Member, request: TicketChoices
) -> QueueTicket:
    """The caller holds the lock on `branch`, which serialises the numbering."""
    services = choices.build_services(
        work, branch, [request.service_id, *request.extra_service_ids]
    )
    stylist = choices.get_preferred_stylist(work, branch, request.preferred_staff_id, services)
    now = work.now
    branch_day = get_branch_day(now, branch.time_zone)
    last_number = work.session.scalar(
        select(func.max(QueueTicket.number)).where(
            QueueTicket.branch_id == branch.id, QueueTicket.branch_day == branch_day
        )
    )
    return work.insert_row(
        QueueTicket(
            branch=branch,
            user_id=member.user_id,
            service_id=request.service_id,
            services=services,
            preferred_staff=stylist,
            branch_day=branch_day,
            number=(last_number or 0) + 1,
            status=TicketStatus.WAITING,
            joined_at=now,
            expires_at=calculate_expiry_time(now, branch.time_zone),
        )
    )


def _store_quotes_and_publish(
    work: UnitOfWork, branch: Branch, new_tickets: Sequence[QueueTicket]
) -> None:
    """Store each ticket's first call window, which the queue report compares with its call."""
    queue = state.publish_states(work, branch.id, [ticket.id for ticket in new_tickets])
    for ticket in new_tickets:
        if window := queue.snapshot.call_windows[ticket.id]:
            ticket.quoted_window_start, ticket.quoted_window_end = window.start, window.end
