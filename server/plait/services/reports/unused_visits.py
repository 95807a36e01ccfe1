"""Visits that customers have prepaid with service cards and can still redeem."""

from sqlalchemy import ColumnElement, exists, func, select

from plait.models.orders import ServiceCard
from plait.models.salons import Service
from plait.models.users import User
from plait.schemas.reports import UnusedVisits, UnusedVisitsResponse
from plait.services.common import access
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.salon_dates import load_salon_date
from plait.services.common.unit_of_work import UnitOfWork, read_only


@read_only
def get_unused_visits(work: UnitOfWork, *, actor_id: str, salon_id: str) -> UnusedVisitsResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    visit_count = build_integer_sum(ServiceCard.uses_left).label("visit_count")
    value_cents = build_integer_sum(ServiceCard.uses_left * Service.member_price_cents)
    rows = work.session.execute(
        select(
            Service.id.label("service_id"),
            Service.name.label("service_name"),
            Service.category,
            func.count().label("card_count"),
            visit_count,
            value_cents.label("value_cents"),
        )
        .join_from(ServiceCard, Service)
        .where(build_usable_card_filter(work, salon_id))
        .group_by(Service.id, Service.name, Service.category)
        .order_by(visit_count.desc(), Service.name)
    )
    services = [UnusedVisits.model_validate(row) for row in rows]
    return UnusedVisitsResponse(
        card_count=sum(service.card_count for service in services),
        visit_count=sum(service.visit_count for service in services),
        value_cents=sum(service.value_cents for service in services),
        services=services,
    )


def build_usable_card_filter(work: UnitOfWork, salon_id: str) -> ColumnElement[bool]:
    local_date = load_salon_date(work, salon_id)
    return (
        (ServiceCard.salon_id == salon_id)
        & ServiceCard.is_active_on(local_date)
        & exists().where(User.id == ServiceCard.user_id, User.deleted_at.is_(None))
    )
