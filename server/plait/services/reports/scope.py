"""The branches and days that an owner's report covers."""

from dataclasses import dataclass

from sqlalchemy import select

from plait.errors.base import NotFoundError
from plait.errors.reports import InvalidReportRangeError
from plait.models.salons import Branch
from plait.schemas.reports import ReportQuery
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork

MAX_REPORT_DAY_COUNT = 366


@dataclass(frozen=True)
class ReportScope:
    time_zones_by_branch_id: dict[str, str]
    # The values of the bound parameters in `activity_queries`.
    parameters: dict[str, object]


def require_report_scope(
    work: UnitOfWork, actor_id: str, salon_id: str, query: ReportQuery
) -> ReportScope:
    time_zones = require_owned_branches(work, actor_id, salon_id, query.branch_id)
    if not 0 <= (query.to_date - query.from_date).days < MAX_REPORT_DAY_COUNT:
        raise InvalidReportRangeError(max_day_count=MAX_REPORT_DAY_COUNT)
    return ReportScope(
        time_zones,
        {
            "branch_ids": list(time_zones),
            "from_date": query.from_date,
            "to_date": query.to_date,
            "now": work.now,
        },
    )


def require_owned_branches(
    work: UnitOfWork, actor_id: str, salon_id: str, branch_id: str | None = None
) -> dict[str, str]:
    """Return the time zone by branch id, for `branch_id` or for every branch of the salon.

    Deactivated branches are included, because their history still counts.
    """
    access.require_salon_owner(work, actor_id, salon_id)
    statement = select(Branch.id, Branch.time_zone).where(Branch.salon_id == salon_id)
    time_zones = {branch.id: branch.time_zone for branch in work.session.execute(statement)}
    if branch_id is None:
        return time_zones
    if branch_id not in time_zones:
        raise NotFoundError
    return {branch_id: time_zones[branch_id]}
