"""Who may enter a queue, by their own join or by an action of staff."""

from datetime import datetime

from sqlalchemy import ColumnElement, func, select

from plait.enums import TicketStatus
from plait.errors.base import RefusalError
from plait.errors.queue import (
    AlreadyQueuedError,
    BranchClosedError,
    GuestAlreadyQueuedError,
    JoinRefusedError,
    MemberMustJoinError,
    MemberQueuedElsewhereError,
    QueueFullError,
    QueuePausedError,
    TicketAlreadyWaitingError,
    TicketCancelledByHolderError,
    TicketDayEndedError,
    TicketHasOrderError,
)
from plait.errors.salons import BranchDeactivatedError
from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.rules.branch_time import get_branch_day, get_branch_day_start
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue import ticket_expiry


def check_own_join(work: UnitOfWork, branch: Branch, user_id: str, ticket_count: int) -> None:
    """Refuse a join of `ticket_count` tickets by the customer `user_id`."""
    if ticket := _find_queued_ticket(work, user_id):
        raise AlreadyQueuedError(ticket_id=ticket.id, salon_name=ticket.branch.salon.name)
    opening = branch.get_opening_status(work.now)
    if not (branch.active and opening.is_open):
        raise BranchClosedError
    if branch.paused:
        raise QueuePausedError
    if _has_cancelled_ticket_today(work, branch, user_id, QueueTicket.is_rejoin_refused.is_(True)):
        raise JoinRefusedError
    if ticket_count > count_remaining_capacity(work, branch):
        raise QueueFullError(max_waiting_count=branch.max_waiting_count)


def check_staff_addition(work: UnitOfWork, branch: Branch, member: Member) -> None:
    """Refuse a walk-in or a requeue. Closing, pausing and a full queue stop neither."""
    if not branch.active:
        raise BranchDeactivatedError
    has_left = QueueTicket.is_added_by_staff & QueueTicket.removal_reason.is_(None)
    if member.is_salon_blocked or _has_cancelled_ticket_today(
        work, branch, member.user_id, has_left
    ):
        raise MemberMustJoinError(member_name=member.display_name)
    check_not_queued(work, member)


def find_requeue_refusal(ticket: QueueTicket, now: datetime) -> RefusalError | None:
    """Return the refusal that follows from `ticket` itself, whatever its user has done since."""
    time_zone = ticket.branch.time_zone
    closed_day = get_branch_day(ticket.closed_at or now, time_zone)
    if ticket.is_expired_at(now) or closed_day != get_branch_day(now, time_zone):
        return TicketDayEndedError(number=ticket.number)
    if ticket.status is TicketStatus.WAITING:
        return TicketAlreadyWaitingError(number=ticket.number)
    if ticket.status is TicketStatus.CANCELLED and ticket.removal_reason is None:
        return TicketCancelledByHolderError(number=ticket.number)
    if ticket.status is TicketStatus.DONE and ticket.is_billed:
        return TicketHasOrderError(number=ticket.number)
    return None


def check_not_queued(work: UnitOfWork, member: Member) -> None:
    if ticket := _find_queued_ticket(work, member.user_id):
        raise build_other_ticket_error(member, ticket)


def build_other_ticket_error(member: Member, other_ticket: QueueTicket) -> RefusalError:
    branch = other_ticket.branch
    if branch.salon_id != member.salon_id:
        return MemberQueuedElsewhereError(member_name=member.display_name)
    return GuestAlreadyQueuedError(
        guest_name=member.display_name, number=other_ticket.number, branch_name=branch.name
    )


def count_remaining_capacity(work: UnitOfWork, branch: Branch) -> int:
    """Return how many more tickets customers can create by themselves."""
    waiting_count = select(func.count()).where(
        QueueTicket.branch_id == branch.id,
        QueueTicket.has_status_at(work.now, TicketStatus.WAITING),
    )
    return max(0, branch.max_waiting_count - work.session.execute(waiting_count).scalar_one())


def _find_queued_ticket(work: UnitOfWork, user_id: str) -> QueueTicket | None:
    """Return the user's waiting or called ticket. An expired one is closed, to free its key."""
    # A concurrent write at another branch holds another lock, so only that key detects it.
    work.retry_on_key_violation()
    ticket = work.session.scalar(select(QueueTicket).where(QueueTicket.queued_user_id == user_id))
    if ticket and ticket.is_expired_at(work.now):
        ticket_expiry.close_ticket_if_expired(work, ticket.id)
        return None
    return ticket


def _has_cancelled_ticket_today(
    work: UnitOfWork, branch: Branch, user_id: str, condition: ColumnElement[bool]
) -> bool:
    """Search the user's tickets that were cancelled on this branch day, in the whole salon."""
    day_start = get_branch_day_start(get_branch_day(work.now, branch.time_zone), branch.time_zone)
    tickets = (
        select(QueueTicket.id)
        .join(QueueTicket.branch)
        .where(QueueTicket.user_id == user_id, QueueTicket.status == TicketStatus.CANCELLED)
        .where(QueueTicket.closed_at >= day_start, QueueTicket.is_closed_before_expiry())
        .where(Branch.salon_id == branch.salon_id, condition)
    )
    return work.session.execute(select(tickets.exists())).scalar_one()
