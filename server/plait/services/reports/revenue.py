"""Revenue by service and by stylist."""

from collections.abc import Callable, Iterator
from typing import NamedTuple

from sqlalchemy import Select, func, select

from plait.enums import OrderKind, OrderLineKind, PaymentSource
from plait.models.orders import Order, OrderLine, Refund, RefundLine
from plait.models.salons import Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.schemas.reports import ReportQuery, RevenueMetrics, RevenueReportResponse
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.activity_queries import (
    IS_PAID_IN_RANGE,
    IS_REFUNDED_IN_RANGE,
    VISIT_COUNT,
    build_revenue_sum,
)
from plait.services.reports.scope import ReportScope, require_report_scope

_IS_CARD_SALE = Order.kind == OrderKind.CARD_SALE
_IS_SERVICE_SALE = ~_IS_CARD_SALE & (Order.paid_by != PaymentSource.SERVICE_CARD)

_SELECT_TOTALS = select(
    build_revenue_sum(IS_PAID_IN_RANGE, IS_REFUNDED_IN_RANGE).label("revenue_cents"),
    build_revenue_sum(IS_PAID_IN_RANGE & _IS_CARD_SALE, IS_REFUNDED_IN_RANGE & _IS_CARD_SALE).label(
        "card_sale_cents"
    ),
    select(build_integer_sum(Refund.amount_cents))
    .where(IS_REFUNDED_IN_RANGE)
    .label("refunded_cents"),
    VISIT_COUNT.label("visit_count"),
)


class _LineMetrics(NamedTuple):
    """A signed contribution to the revenue of one service and one stylist."""

    service_id: str
    staff_id: str
    sold_count: int
    cents: int


@read_only
def get_revenue_report(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: ReportQuery
) -> RevenueReportResponse:
    scope = require_report_scope(work, actor_id, salon_id, query)
    parts = list(_load_line_metrics(work, scope))
    services = select(Service.id, Service.name).where(Service.salon_id == salon_id)
    stylists = select(Staff.id, User.display_name).join(User).where(Staff.salon_id == salon_id)
    totals = work.session.execute(_SELECT_TOTALS, scope.parameters).mappings().one()
    return RevenueReportResponse(
        services=_sum_metrics(work, services, parts, lambda part: part.service_id),
        stylists=_sum_metrics(work, stylists, parts, lambda part: part.staff_id),
        **totals,
    )


def _load_line_metrics(work: UnitOfWork, scope: ReportScope) -> Iterator[_LineMetrics]:
    """Yield the totals of the paid service lines, then those of the refunded ones."""
    lines = (
        select(OrderLine.service_id, OrderLine.staff_id)
        .join(Order)
        .where(_IS_SERVICE_SALE, OrderLine.kind == OrderLineKind.SERVICE)
        .group_by(OrderLine.service_id, OrderLine.staff_id)
    )
    payments = lines.add_columns(func.count(), build_integer_sum(OrderLine.paid_cents))
    refunds = (
        lines.add_columns(-func.count(), -build_integer_sum(RefundLine.amount_cents))
        .join_from(OrderLine, RefundLine)
        .join_from(RefundLine, Refund)
    )
    for statement in (payments.where(IS_PAID_IN_RANGE), refunds.where(IS_REFUNDED_IN_RANGE)):
        yield from map(_LineMetrics._make, work.session.execute(statement, scope.parameters))


def _sum_metrics(
    work: UnitOfWork,
    names: Select[str, str],
    parts: list[_LineMetrics],
    get_share_id: Callable[[_LineMetrics], str],
) -> list[RevenueMetrics]:
    """Sum `parts` for each (id, name) row of `names`, largest revenue first."""
    shares = {
        share_id: RevenueMetrics(id=share_id, name=name, sold_count=0, revenue_cents=0)
        for share_id, name in work.session.execute(names)
    }
    for part in parts:
        share = shares[get_share_id(part)]
        share.sold_count += part.sold_count
        share.revenue_cents += part.cents
    nonzero_shares = [share for share in shares.values() if share.sold_count or share.revenue_cents]
    return sorted(nonzero_shares, key=lambda share: (-share.revenue_cents, share.name))
