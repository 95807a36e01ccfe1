from collections.abc import Sequence
from datetime import timedelta

from plait.models.salons import Branch
from plait.rules.branch_time import get_local_date
from plait.rules.opening_hours import get_opening_status
from plait.schemas.discovery import BranchStatusResponse
from plait.services.common.unit_of_work import ColumnRow, UnitOfWork
from plait.services.queue.state import load_queue_summaries

PUBLIC_BRANCH_COLUMNS = (
    Branch.id,
    Branch.name,
    Branch.lat,
    Branch.lng,
    Branch.photo_keys,
    Branch.time_zone,
    Branch.hours,
    Branch.closed_dates,
    Branch.paused,
    Branch.avg_service_min,
)


def load_branch_statuses(
    work: UnitOfWork, branches: Sequence[Branch | ColumnRow]
) -> dict[str, BranchStatusResponse]:
    """Return the opening and queue status by branch id, for rows of `PUBLIC_BRANCH_COLUMNS`."""
    now = work.now
    queues = load_queue_summaries(work, branches)
    statuses = {}
    for branch in branches:
        opening = get_opening_status(branch.hours, branch.closed_dates, branch.time_zone, now)
        queue = queues[branch.id]
        statuses[branch.id] = BranchStatusResponse(
            is_open=opening.is_open,
            changes_at=opening.changes_at,
            local_date=get_local_date(now, branch.time_zone),
            paused=branch.paused,
            waiting_count=queue.waiting_count,
            next_call_min=round((queue.next_call_at - now) / timedelta(minutes=1)),
        )
    return statuses
