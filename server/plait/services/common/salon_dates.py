"""The time zone and date of a salon, for the records that belong to none of its branches."""

from collections.abc import Collection
from datetime import date, datetime

from sqlalchemy import select

from plait.models.salons import Branch
from plait.rules.branch_time import convert_to_local_time, get_local_date
from plait.services.common.unit_of_work import UnitOfWork


def load_salon_time_zones(work: UnitOfWork, salon_ids: Collection[str]) -> dict[str, str]:
    """Return the zone of each salon's branch with the earliest local time, or UTC without any.

    A coupon or card therefore reads as expired only once no branch accepts it.
    """
    now = work.now

    def get_local_time(time_zone: str) -> datetime:
        return convert_to_local_time(now, time_zone).replace(tzinfo=None)

    branch_zones: dict[str, list[str]] = {salon_id: [] for salon_id in salon_ids}
    statement = select(Branch.salon_id, Branch.time_zone).where(Branch.salon_id.in_(salon_ids))
    for salon_id, time_zone in work.session.execute(statement.order_by(Branch.id)):
        branch_zones[salon_id].append(time_zone)
    return {
        salon_id: min(time_zones, key=get_local_time, default="UTC")
        for salon_id, time_zones in branch_zones.items()
    }


def get_salon_time_zone(work: UnitOfWork, salon_id: str) -> str:
    return load_salon_time_zones(work, [salon_id])[salon_id]


def load_salon_dates(work: UnitOfWork, salon_ids: Collection[str]) -> dict[str, date]:
    time_zones = load_salon_time_zones(work, salon_ids)
    return {salon_id: get_local_date(work.now, zone) for salon_id, zone in time_zones.items()}


def load_salon_date(work: UnitOfWork, salon_id: str) -> date:
    return load_salon_dates(work, [salon_id])[salon_id]
