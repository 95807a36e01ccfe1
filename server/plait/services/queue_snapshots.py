"""The state that wait estimates are computed from, loaded as plain rows for many branches."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import select

from plait.enums import TicketStatus
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment
from plait.rules.branch_time import get_branch_day
from plait.rules.tickets import QUEUED_STATUSES, calculate_eta_min
from plait.services.unit_of_work import UnitOfWork


class ActiveTicket(NamedTuple):
    """The selected columns of `QueueTicket`."""

    id: str
    branch_id: str
    branch_day: date
    number: int
    status: TicketStatus


@dataclass
class QueueSnapshot:
    branch: Branch
    now: datetime
    tickets: list[ActiveTicket] = field(default_factory=list)
    on_shift_staff_ids: list[str] = field(default_factory=list)

    def list_tickets(self, *statuses: TicketStatus) -> list[ActiveTicket]:
        return [ticket for ticket in self.tickets if ticket.status in statuses]

    def count_tickets_ahead(self, ticket: QueueTicket) -> int:
        return sum(
            (other.branch_day, other.number) < (ticket.branch_day, ticket.number)
            for other in self.list_tickets(*QUEUED_STATUSES)
        )

    def calculate_eta_min(self, ahead_count: int) -> int:
        on_shift_count = len(self.on_shift_staff_ids)
        return calculate_eta_min(ahead_count, self.branch.avg_service_min, on_shift_count)


def load_snapshot(work: UnitOfWork, branch: Branch) -> QueueSnapshot:
    return load_snapshots(work, [branch])[branch.id]


def load_snapshots(work: UnitOfWork, branches: Sequence[Branch]) -> dict[str, QueueSnapshot]:
    """Return a snapshot per branch id. The statement count does not depend on `branches`."""
    now = work.now
    snapshots = {branch.id: QueueSnapshot(branch, now) for branch in branches}

    tickets = work.session.execute(
        select(*(getattr(QueueTicket, name) for name in ActiveTicket._fields))
        .where(QueueTicket.branch_id.in_(snapshots), QueueTicket.is_active_at(now))
        .order_by(QueueTicket.branch_day, QueueTicket.number)
    )
    for ticket in map(ActiveTicket._make, tickets):
        snapshots[ticket.branch_id].tickets.append(ticket)

    shifts = work.session.execute(
        select(StaffAssignment.branch_id, StaffAssignment.staff_id, StaffAssignment.shift_day)
        .join(Staff)
        .where(StaffAssignment.branch_id.in_(snapshots), Staff.active)
        .where(StaffAssignment.shift_day.is_not(None))
        .order_by(StaffAssignment.staff_id)
    )
    for branch_id, staff_id, shift_day in shifts:
        snapshot = snapshots[branch_id]
        if shift_day == get_branch_day(now, snapshot.branch.time_zone):
            snapshot.on_shift_staff_ids.append(staff_id)
    return snapshots
