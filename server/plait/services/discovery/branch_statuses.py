from collections.abc import Sequence

from plait.rules.branch_time import get_local_date
from plait.rules.queue_snapshot import QueueSnapshot
from plait.schemas.discovery import BranchStatusResponse
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue.snapshots import QueueBranch, load_snapshots


def load_branch_statuses(
    work: UnitOfWork, branches: Sequence[QueueBranch]
) -> dict[str, BranchStatusResponse]:
    """Return the opening and queue status by branch id."""
    snapshots = load_snapshots(work, branches)
    return {branch.id: build_branch_status(branch, snapshots[branch.id]) for branch in branches}


def build_branch_status(branch: QueueBranch, snapshot: QueueSnapshot) -> BranchStatusResponse:
    return BranchStatusResponse(
        is_open=snapshot.opening.is_open,
        changes_at=snapshot.opening.changes_at,
        local_date=get_local_date(snapshot.now, branch.time_zone),
        paused=branch.paused,
        waiting_count=snapshot.queued_count,
        next_call_min=snapshot.estimate_next_call_min(),
    )
