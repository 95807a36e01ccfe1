"""Loads everything that the states of one branch's tickets are built from."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam, select, union
from sqlalchemy.orm import joinedload

from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Service
from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.models.voice import VoiceReminder
from plait.rules.branch_time import convert_to_local_time
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.tickets import ACTIVE_STATUSES
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue import snapshots, stylists
from plait.services.queue.visit_durations import load_measured_durations

# The customer, their holder and the two stylists of a ticket.
TICKET_PEOPLE_OPTIONS = (
    joinedload(QueueTicket.user).load_only(User.display_name, User.is_guest),
    joinedload(QueueTicket.holder_ticket).load_only(QueueTicket.user_id, QueueTicket.number),
    *(
        joinedload(staff)
        .load_only(Staff.photo_key)
        .joinedload(Staff.user)
        .load_only(User.display_name)
        for staff in (QueueTicket.preferred_staff, QueueTicket.called_staff)
    ),
)

_SELECT_IDS = select(QueueTicket.id).where(QueueTicket.branch_id == bindparam("branch_id"))
# With OR instead of UNION, MySQL can scan every ticket that the branch has ever had.
_SELECTED_IDS = union(
    _SELECT_IDS.where(QueueTicket.is_active_at(bindparam("now"))),
    _SELECT_IDS.where(QueueTicket.id.in_(bindparam("ticket_ids"))),
).subquery()
# Built once, because every queue write executes it while it holds the branch's lock.
_SELECT_TICKETS = (
    snapshots.select_tickets()
    .join(_SELECTED_IDS, _SELECTED_IDS.c.id == QueueTicket.id)
    .options(
        *TICKET_PEOPLE_OPTIONS,
        joinedload(QueueTicket.reminders).joinedload(VoiceReminder.voice_clip),
        joinedload(QueueTicket.services)
        .joinedload(TicketService.service)
        .selectinload(Service.staff_prices),
    )
)


@dataclass(frozen=True)
class BranchQueue:
    branch: Branch
    # By id, in queue order: the active tickets, and the closed ones that the caller asked for.
    tickets: dict[str, QueueTicket]
    # One for each active staff member, on shift or not.
    assignments: Sequence[StaffAssignment]
    snapshot: QueueSnapshot

    def list_active_tickets(self) -> list[QueueTicket]:
        return [self.tickets[ticket_id] for ticket_id in self.snapshot.tickets]

    def localize_time(self, instant: datetime | None) -> datetime | None:
        return convert_to_local_time(instant, self.branch.time_zone) if instant else None

    def localize_future_time(self, instant: datetime | None) -> datetime | None:
        """Return None once `instant` has passed."""
        return self.localize_time(instant) if instant and instant > self.snapshot.now else None


def load_branch_queue(
    work: UnitOfWork, branch_id: str, ticket_ids: Collection[str] = ()
) -> BranchQueue:
    """Load the branch's active tickets and its tickets `ticket_ids`, in at most 5 statements."""
    now = work.now
    branch = work.session.get_one(Branch, branch_id, options=[joinedload(Branch.salon)])
    parameters = {"branch_id": branch_id, "ticket_ids": list(ticket_ids), "now": now}
    tickets = work.session.scalars(_SELECT_TICKETS, parameters).unique().all()
    active_tickets = [ticket for ticket in tickets if ticket.get_status_at(now) in ACTIVE_STATUSES]
    assignments = stylists.list_assignments(work, branch_id)
    measured_mins = load_measured_durations(work, branch_id) if active_tickets else {}
    return BranchQueue(
        branch=branch,
        tickets={ticket.id: ticket for ticket in tickets},
        assignments=assignments,
        snapshot=snapshots.build_snapshot(now, branch, active_tickets, assignments, measured_mins),
    )
