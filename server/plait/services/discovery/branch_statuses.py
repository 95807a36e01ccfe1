"""The opening and queue status of branches, computed per request from cached rows."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import bindparam, select

from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import StaffAssignment
from plait.public_cache import CacheEntry
from plait.rules.branch_time import get_local_date
from plait.rules.queue_snapshot import QueueSnapshot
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


class PublicQueue(NamedTuple):
    branch: Branch
    # It uses listed durations only.
    snapshot: QueueSnapshot


class _QueueRows(NamedTuple):
    branch: Branch
    tickets: list[QueueTicket]
    assignments: list[StaffAssignment]


def get_public_queues(work: UnitOfWork, branch_ids: Collection[str]) -> dict[str, PublicQueue]:
    """Return each queue by branch id, omitting a branch that has just been deleted."""
    now = work.now
    queues = {}
    for branch_id, (branch, tickets, assignments) in _get_queue_rows(work, branch_ids).items():
        active_tickets = [ticket for ticket in tickets if not ticket.is_expired_at(now)]
        snapshot = snapshots.build_snapshot(now, branch, active_tickets, assignments, {})
        queues[branch_id] = PublicQueue(branch, snapshot)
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
    branches = work.session.scalars(_SELECT_BRANCHES, {"branch_ids": branch_ids})
    queues = {branch.id: _QueueRows(branch, [], []) for branch in branches}
    tickets = work.session.scalars(_SELECT_UNCLOSED_TICKETS, {"branch_ids": list(queues)})
    for ticket in tickets.unique():
        queues[ticket.branch_id].tickets.append(ticket)
    for assignment in work.session.scalars(stylists.select_assignments(*queues)):
        queues[assignment.branch_id].assignments.append(assignment)
    return {branch_id: _build_queue_entry(rows) for branch_id, rows in queues.items()}


def _build_queue_entry(rows: _QueueRows) -> CacheEntry[_QueueRows]:
    branch = rows.branch
    owner_ids = [branch.salon_id, branch.id, *(ticket.id for ticket in rows.tickets)]
    queue_channels = [get_branch_channel(branch.id), get_public_tickets_channel(branch.id)]
    return build_entry(rows, *queue_channels, *map(get_public_channel, owner_ids))
