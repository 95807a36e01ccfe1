from collections.abc import Collection
from datetime import date

from sqlalchemy import select

from plait.models.salons import Branch
from plait.rules.branch_time import get_local_date
from plait.services.common.unit_of_work import UnitOfWork


def load_salon_dates(work: UnitOfWork, salon_ids: Collection[str]) -> dict[str, date]:
    """Return today's date at each salon: the earliest among its branches, or UTC's without any.

    A coupon or card therefore reads as expired only once no branch accepts it.
    """
    branch_dates: dict[str, list[date]] = {salon_id: [] for salon_id in salon_ids}
    statement = select(Branch.salon_id, Branch.time_zone).where(Branch.salon_id.in_(salon_ids))
    for salon_id, time_zone in work.session.execute(statement.distinct()):
        branch_dates[salon_id].append(get_local_date(work.now, time_zone))
    return {
        salon_id: min(dates, default=work.now.date()) for salon_id, dates in branch_dates.items()
    }


def load_salon_date(work: UnitOfWork, salon_id: str) -> date:
    return load_salon_dates(work, [salon_id])[salon_id]


def get_salon_time_zone(work: UnitOfWork, salon_id: str) -> str:
    """Return the first branch's time zone, which dates the records that belong to no branch."""
    statement = select(Branch.time_zone).where(Branch.salon_id == salon_id).order_by(Branch.id)
    return work.session.scalar(statement.limit(1)) or "UTC"
