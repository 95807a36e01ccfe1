"""Back to waiting, which is also the Undo of Call, No-show and Remove."""

from sqlalchemy import select

from plait.enums import TicketStatus
from plait.errors.ledger import AccountDeletedError
from plait.errors.queue import MemberMustJoinError
from plait.models.members import Member
from plait.models.queue import QueueTicket
from plait.models.users import User
from plait.schemas.tickets import TicketResponse
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.queue import admission, changes, transitions


@transactional
def requeue_ticket(
    work: UnitOfWork, *, actor_id: str, ticket_id: str, expected_status: TicketStatus | None
) -> TicketResponse:
    ticket, _ = changes.lock_ticket_as_staff(work, actor_id, ticket_id)
    if refusal := admission.find_requeue_refusal(ticket, work.now):
        raise refusal
    if expected_status:
        transitions.require_status(work, ticket, expected_status)
    # A called ticket is still queued.
    if ticket.status is not TicketStatus.CALLED:
        _readmit_member(work, ticket)
    was_done = ticket.status is TicketStatus.DONE
    _reset_ticket(ticket)
    changes.notify_holder(
        work,
        ticket,
        title=f"Number {ticket.number} is back in the queue",
        body=f"{ticket.branch.salon.name} will call you when a stylist is ready.",
    )
    return transitions.publish_and_load_ticket(work, ticket, has_changed_visits=was_done)


def _readmit_member(work: UnitOfWork, ticket: QueueTicket) -> None:
    """Check that the user of `ticket` may be queued, and revert its recorded visit."""
    member = work.lock_optional_row(Member, (ticket.branch.salon_id, ticket.user_id))
    # Account deletion holds the user's lock while it checks for an active ticket.
    if member is None or work.lock_row(User, ticket.user_id).deleted_at:
        raise AccountDeletedError
    admission.check_staff_addition(work, ticket.branch, member)
    holder = work.session.get(Member, (member.salon_id, ticket.holder_user_id))
    if holder and holder.is_salon_blocked:
        raise MemberMustJoinError(member_name=holder.display_name)
    if serving_ticket := work.session.scalar(
        select(QueueTicket).where(
            QueueTicket.user_id == ticket.user_id,
            QueueTicket.id != ticket.id,
            QueueTicket.has_status_at(work.now, TicketStatus.SERVING),
        )
    ):
        raise admission.build_other_ticket_error(member, serving_ticket)
    if ticket.status is TicketStatus.DONE and member.last_visit_at == ticket.closed_at:
        member.last_visit_at = ticket.previous_visit_at


def _reset_ticket(ticket: QueueTicket) -> None:
    ticket.status = TicketStatus.WAITING
    ticket.called_staff = ticket.called_by_staff = None
    ticket.called_at = ticket.served_at = ticket.closed_at = None
    ticket.removal_reason = ticket.no_charge_reason = None
    ticket.is_rejoin_refused = ticket.has_unread_outcome = False
    ticket.is_pre_call_notification_sent = False
