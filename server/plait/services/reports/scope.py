"""The branches, branch days and staff that a report covers."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, select

from plait.errors.base import NotFoundError
from plait.errors.records import RecordType
from plait.errors.reports import InvalidReportRangeError
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.branch_time import get_branch_day, get_branch_day_start
from plait.schemas.reports import CalendarResponse, ReportPeriod, ReportQuery
from plait.services.common import access
from plait.services.common.salon_dates import get_salon_time_zone
from plait.services.common.unit_of_work import UnitOfWork, read_only

MAX_REPORT_DAY_COUNT = 366


@dataclass(frozen=True)
class ReportScope:
    """The dates are inclusive branch days. None leaves that end open."""

    branch_ids: Collection[str]
    from_date: date | None
    to_date: date | None

    @property
    def parameters(self) -> dict[str, object]:
        """The values of the bound parameters of `build_scope_filter`."""
        return {
            "branch_ids": list(self.branch_ids),
            "from_date": self.from_date or date.min,
            "to_date": self.to_date or date.max,
        }


def build_scope_filter(
    branch_column: SQLColumnExpression[str | None], day_column: SQLColumnExpression[date | None]
) -> ColumnElement[bool]:
    """A null `day_column`, as on an unpaid order or a pending refund, never matches."""
    is_in_range = day_column.between(bindparam("from_date"), bindparam("to_date"))
    return branch_column.in_(bindparam("branch_ids")) & is_in_range


def require_report_scope(
    work: UnitOfWork, actor_id: str, salon_id: str, query: ReportQuery
) -> ReportScope:
    owner = access.require_salon_owner(work, actor_id, salon_id)
    return build_bounded_scope(require_branch_ids(owner, query.branch_id), query)


def build_bounded_scope(branch_ids: Collection[str], period: ReportPeriod) -> ReportScope:
    if not 0 <= (period.to_date - period.from_date).days < MAX_REPORT_DAY_COUNT:
        raise InvalidReportRangeError(max_day_count=MAX_REPORT_DAY_COUNT)
    return ReportScope(branch_ids, period.from_date, period.to_date)


def require_branch_ids(staff: Staff, branch_id: str | None) -> list[str]:
    """Return `branch_id`, or every branch of `staff`. A deactivated one keeps its history."""
    if branch_id is None:
        return staff.branch_ids
    if branch_id not in staff.branch_ids:
        raise NotFoundError(record_type=RecordType.BRANCH)
    return [branch_id]


@read_only
def get_calendar(
    work: UnitOfWork, *, actor_id: str, salon_id: str, branch_id: str | None
) -> CalendarResponse:
    require_branch_ids(access.require_salon_staff(work, actor_id, salon_id), branch_id)
    return load_calendar(work, salon_id, branch_id)


def load_calendar(work: UnitOfWork, salon_id: str, branch_id: str | None) -> CalendarResponse:
    time_zone = (
        work.get_row(Branch, branch_id).time_zone
        if branch_id
        else get_salon_time_zone(work, salon_id)
    )
    day = get_branch_day(work.now, time_zone)
    return CalendarResponse(
        time_zone=time_zone,
        branch_day=day,
        branch_day_ends_at=get_branch_day_start(day + timedelta(days=1), time_zone),
    )


def load_staff_names(work: UnitOfWork, salon_id: str) -> dict[str, str]:
    statement = select(Staff.id, User.display_name).join(User).where(Staff.salon_id == salon_id)
    return dict(work.session.execute(statement).all())
