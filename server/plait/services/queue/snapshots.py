"""Loads `QueueSnapshot`s. Nearby calls this, so it uses prebuilt statements and plain rows."""

from collections.abc import Sequence
from typing import Protocol

from sqlalchemy import bindparam, select

from plait.models.queue import QueueTicket
from plait.models.salons import Service
from plait.models.staff import Staff, StaffAssignment
from plait.rules.branch_time import get_branch_day
from plait.rules.queue_snapshot import ActiveTicket, QueueSnapshot
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue.visit_durations import load_measured_durations

_SELECT_ACTIVE_TICKETS = (
    select(
        QueueTicket.branch_id,
        QueueTicket.id,
        QueueTicket.branch_day,
        QueueTicket.number,
        QueueTicket.status,
        QueueTicket.service_id,
        Service.duration_min,
        QueueTicket.preferred_staff_id,
        QueueTicket.called_staff_id,
        QueueTicket.served_at,
    )
    .join(Service)
    .where(QueueTicket.branch_id.in_(bindparam("branch_ids")))
    .where(QueueTicket.is_active_at(bindparam("now")))
    .order_by(QueueTicket.branch_day, QueueTicket.number)
)
_SELECT_SHIFTS = (
    select(StaffAssignment.branch_id, StaffAssignment.staff_id, StaffAssignment.shift_day)
    .join(Staff)
    .where(StaffAssignment.branch_id.in_(bindparam("branch_ids")))
    .where(StaffAssignment.shift_day.is_not(None), Staff.active)
    .order_by(StaffAssignment.staff_id)
)


class QueueBranch(Protocol):
    """A `Branch`, or a row with these columns."""

    @property
    def id(self) -> str: ...

    @property
    def avg_service_min(self) -> int: ...

    @property
    def time_zone(self) -> str: ...


def load_snapshot(work: UnitOfWork, branch: QueueBranch) -> QueueSnapshot:
    """Return the snapshot of `branch`, including its measured durations."""
    snapshots = _load_active_tickets(work, [branch])
    _add_shifts(work, [branch], snapshots)
    snapshot = snapshots[branch.id]
    if snapshot.tickets:
        snapshot.measured_mins_by_service_id = load_measured_durations(work, branch.id)
    return snapshot


def load_snapshots(work: UnitOfWork, branches: Sequence[QueueBranch]) -> dict[str, QueueSnapshot]:
    """Return a snapshot per branch id, without measured durations or an empty queue's shifts."""
    snapshots = _load_active_tickets(work, branches)
    if branches_with_tickets := [branch for branch in branches if snapshots[branch.id].tickets]:
        _add_shifts(work, branches_with_tickets, snapshots)
    return snapshots


def _load_active_tickets(
    work: UnitOfWork, branches: Sequence[QueueBranch]
) -> dict[str, QueueSnapshot]:
    now = work.now
    snapshots = {branch.id: QueueSnapshot(now, branch.avg_service_min) for branch in branches}
    parameters = {"branch_ids": list(snapshots), "now": now}
    for branch_id, *columns in work.fetch_rows(_SELECT_ACTIVE_TICKETS, parameters):
        snapshots[branch_id].tickets.append(ActiveTicket._make(columns))
    return snapshots


def _add_shifts(
    work: UnitOfWork, branches: Sequence[QueueBranch], snapshots: dict[str, QueueSnapshot]
) -> None:
    branch_days = {
        branch.id: get_branch_day(snapshots[branch.id].now, branch.time_zone) for branch in branches
    }
    shifts = work.fetch_rows(_SELECT_SHIFTS, {"branch_ids": list(branch_days)})
    for branch_id, staff_id, shift_day in shifts:
        if shift_day == branch_days[branch_id]:
            snapshots[branch_id].on_shift_staff_ids.append(staff_id)
