"""The locks that every change to a queue starts with, and the events that it ends with."""

from collections.abc import Iterable

from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.services.common import access, channels, notifications
from plait.services.common.unit_of_work import UnitOfWork


def lock_branch_as_staff(work: UnitOfWork, actor_id: str, branch_id: str) -> Branch:
    access.require_branch_staff(work, actor_id, branch_id)
    return work.lock_row(Branch, branch_id)


def lock_ticket(work: UnitOfWork, ticket: QueueTicket) -> None:
    """Lock the branch of `ticket`, then lock and reload `ticket`."""
    branch = work.lock_row(Branch, ticket.branch_id)
    # The session holds rows weakly. This reference saves loading `ticket.branch` again.
    work.lock_row(QueueTicket, ticket.id).branch = branch


def lock_ticket_as_staff(
    work: UnitOfWork, actor_id: str, ticket_id: str
) -> tuple[QueueTicket, Staff]:
    ticket = work.get_row(QueueTicket, ticket_id)
    staff = access.require_branch_staff(work, actor_id, ticket.branch_id)
    lock_ticket(work, ticket)
    return ticket, staff


def publish_queue_change(
    work: UnitOfWork, branch_id: str, changed_tickets: Iterable[QueueTicket] = ()
) -> None:
    """Publish the branch's queue, and the summary of each holder of `changed_tickets`."""
    work.publish_after_commit(channels.get_branch_channel(branch_id))
    for user_id in {ticket.holder_user_id for ticket in changed_tickets}:
        work.publish_after_commit(channels.get_summary_channel(user_id))


def notify_holder(work: UnitOfWork, ticket: QueueTicket, *, title: str, body: str) -> None:
    notifications.notify_user(
        work, ticket.holder_user_id, title=title, body=body, data={"ticketId": ticket.id}
    )
