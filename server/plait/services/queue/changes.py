"""The locks that every change to a queue starts with, and the events that it ends with."""

from collections.abc import Iterable

from sqlalchemy import bindparam, select
from sqlalchemy.orm import load_only
from sqlalchemy.orm.attributes import set_committed_value

from plait.errors.base import NotFoundError
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.services.common import access, channels, notifications, queue_versions
from plait.services.common.unit_of_work import UnitOfWork

# Built once, because every action on a ticket executes two of them. A subquery locks no row.
_IS_TICKET = QueueTicket.id == bindparam("ticket_id")
_BRANCH_ID = select(QueueTicket.branch_id).where(_IS_TICKET).scalar_subquery()
_STAFF_ID = access.select_branch_staff(_BRANCH_ID).with_only_columns(Staff.id).scalar_subquery()
_LOCK_BRANCH = (
    select(Branch)
    .where(Branch.id == _BRANCH_ID)
    .options(load_only(Branch.salon_id, Branch.time_zone, Branch.active))
    .with_for_update()
    .execution_options(populate_existing=True)
)
_LOCK_BRANCH_AS_STAFF = _LOCK_BRANCH.add_columns(_STAFF_ID).where(_STAFF_ID.is_not(None))
_LOCK_TICKET = (
    select(QueueTicket)
    .where(_IS_TICKET)
    .with_for_update()
    .execution_options(populate_existing=True)
)


def lock_branch_as_staff(work: UnitOfWork, actor_id: str, branch_id: str) -> Branch:
    access.require_branch_staff(work, actor_id, branch_id)
    return work.lock_row(Branch, branch_id)


def lock_ticket(work: UnitOfWork, ticket_id: str) -> QueueTicket:
    """Lock the ticket's branch, then the ticket."""
    branch = work.session.scalar(_LOCK_BRANCH, {"ticket_id": ticket_id})
    if branch is None:
        raise NotFoundError
    return _lock_branch_ticket(work, branch, ticket_id)


def lock_ticket_as_staff(
    work: UnitOfWork, actor_id: str, ticket_id: str
) -> tuple[QueueTicket, str]:
    """Like `lock_ticket`, for the branch's staff. Also return the staff id of `actor_id`."""
    parameters = {"ticket_id": ticket_id, "user_id": actor_id}
    row = work.session.execute(_LOCK_BRANCH_AS_STAFF, parameters).first()
    if row is None:
        raise NotFoundError
    branch, staff_id = row
    return _lock_branch_ticket(work, branch, ticket_id), staff_id


def publish_queue_change(
    work: UnitOfWork, branch_id: str, changed_tickets: Iterable[QueueTicket] = ()
) -> None:
    """Make subscribers reload the branch's queue, and the summaries with `changed_tickets`."""
    queue_versions.publish_branch_change(work, branch_id)
    publish_summaries(work, changed_tickets)


def publish_summaries(work: UnitOfWork, tickets: Iterable[QueueTicket]) -> None:
    for user_id in {ticket.holder_user_id for ticket in tickets}:
        work.publish_after_commit(channels.get_summary_channel(user_id))


def notify_holder(work: UnitOfWork, ticket: QueueTicket, *, title: str, body: str) -> None:
    notifications.notify_user(
        work, ticket.holder_user_id, title=title, body=body, data={"ticketId": ticket.id}
    )


def _lock_branch_ticket(work: UnitOfWork, branch: Branch, ticket_id: str) -> QueueTicket:
    ticket = work.session.scalars(_LOCK_TICKET, {"ticket_id": ticket_id}).one()
    # The session holds rows weakly. This reference saves loading `ticket.branch` again.
    set_committed_value(ticket, "branch", branch)
    return ticket
