"""The opening and queue status of branches, computed per request from cached rows."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff, StaffAssignment
from plait.public_cache import CacheEntry
from plait.rules.branch_time import get_local_date
from plait.rules.opening_hours import OpeningStatus
from plait.rules.queue_snapshot import ActiveTicket, QueueSnapshot
from plait.rules.tickets import ACTIVE_STATUSES
from plait.schemas.discovery import BranchStatusResponse
from plait.services.common.channels import (
    get_branch_channel,
    get_public_channel,
    get_public_tickets_channel,
)
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.discovery.cache import build_entry, cache_by_key
from plait.services.queue import snapshots, stylists

_SELECT_BRANCHES = select(Branch).where(Branch.id.in_(bindparam("branch_ids")))
_SELECT_UNCLOSED_TICKETS = snapshots.select_tickets().where(
    QueueTicket.branch_id.in_(bindparam("branch_ids")), QueueTicket.status.in_(ACTIVE_STATUSES)
)
_SELECT_ASSIGNMENTS = (
    stylists.SELECT_ACTIVE_ASSIGNMENTS.where(StaffAssignment.branch_id.in_(bindparam("branch_ids")))
    .options(contains_eager(StaffAssignment.staff).load_only(Staff.categories))
    .order_by(StaffAssignment.staff_id)
)


class PublicQueue(NamedTuple):
    branch: Branch
    # Built from `Service.duration_min` alone, without `measured_mins`.
    snapshot: QueueSnapshot


class _QueueRows(NamedTuple):
    branch: Branch
    tickets: list[ActiveTicket]
    # By ticket id.
    expiry_times: dict[str, datetime]
    assignments: list[StaffAssignment]
    loaded_at: datetime
    # At `loaded_at`.
    opening: OpeningStatus

    def get_opening_status(self, now: datetime) -> OpeningStatus:
        is_current = self.opening.changes_at and self.loaded_at <= now < self.opening.changes_at
        return self.opening if is_current else self.branch.get_opening_status(now)


def get_public_queues(work: UnitOfWork, branch_ids: Collection[str]) -> dict[str, PublicQueue]:
    """Return each queue by branch id, omitting a branch that has just been deleted."""
    now = work.now
    queues = {}
    for branch_id, rows in _get_queue_rows(work, branch_ids).items():
        tickets = [ticket for ticket in rows.tickets if now < rows.expiry_times[ticket.id]]
        opening = rows.get_opening_status(now)
        snapshot = snapshots.build_snapshot(now, rows.branch, opening, tickets, rows.assignments)
        queues[branch_id] = PublicQueue(rows.branch, snapshot)
    return queues


def build_branch_status(queue: PublicQueue) -> BranchStatusResponse:
    branch, snapshot = queue
    return BranchStatusResponse(
        is_open=snapshot.opening.is_open,
        changes_at=snapshot.opening.changes_at,
        local_date=get_local_date(snapshot.now, branch.time_zone),
        paused=branch.paused,
        waiting_count=snapshot.queued_count,
        next_call_min=snapshot.estimate_next_call_min(),
    )


@cache_by_key
def _get_queue_rows(work: UnitOfWork, branch_ids: list[str]) -> dict[str, CacheEntry[_QueueRows]]:
    parameters = {"branch_ids": branch_ids}
    tickets: dict[str, list[QueueTicket]] = defaultdict(list)
    for ticket in work.session.scalars(_SELECT_UNCLOSED_TICKETS, parameters).unique():
        tickets[ticket.branch_id].append(ticket)
    assignments: dict[str, list[StaffAssignment]] = defaultdict(list)
    for assignment in work.session.scalars(_SELECT_ASSIGNMENTS, parameters):
        assignments[assignment.branch_id].append(assignment)
    return {
        branch.id: _build_queue_entry(work.now, branch, tickets[branch.id], assignments[branch.id])
        for branch in work.session.scalars(_SELECT_BRANCHES, parameters)
    }


def _build_queue_entry(
    now: datetime, branch: Branch, tickets: list[QueueTicket], assignments: list[StaffAssignment]
) -> CacheEntry[_QueueRows]:
    rows = _QueueRows(
        branch=branch,
        tickets=snapshots.build_tickets(tickets, {}),
        expiry_times={ticket.id: ticket.expires_at for ticket in tickets},
        assignments=assignments,
        loaded_at=now,
        opening=branch.get_opening_status(now),
    )
    owner_ids = [branch.salon_id, branch.id, *(ticket.id for ticket in tickets)]
    queue_channels = [get_branch_channel(branch.id), get_public_tickets_channel(branch.id)]
    return build_entry(rows, *queue_channels, *map(get_public_channel, owner_ids))
