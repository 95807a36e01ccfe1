"""Revenue by service and by stylist."""

from collections.abc import Callable, Iterator
from itertools import groupby
from typing import NamedTuple

from sqlalchemy import ColumnElement, Select, case, func, select

from plait.enums import OrderKind, PaymentSource
from plait.models.orders import Order, OrderLine
from plait.models.salons import Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.report_metrics import allocate_cents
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
_CHARGED_PRICE = case(
    (Order.paid_by == PaymentSource.COUNTER, OrderLine.price_cents),
    else_=OrderLine.member_price_cents,
)

_SELECT_TOTALS = select(
    build_revenue_sum(IS_PAID_IN_RANGE & _IS_CARD_SALE, IS_REFUNDED_IN_RANGE & _IS_CARD_SALE).label(
        "card_sale_cents"
    ),
    select(build_integer_sum(Order.refunded_cents))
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
    parts = list(_load_line_metrics(work, scope, IS_PAID_IN_RANGE))
    # A refund returns a service order's whole payment, so it reverses each part of that payment.
    parts += [
        part._replace(sold_count=-part.sold_count, cents=-part.cents)
        for part in _load_line_metrics(work, scope, IS_REFUNDED_IN_RANGE)
    ]
    services = select(Service.id, Service.name).where(Service.salon_id == salon_id)
    stylists = select(Staff.id, User.display_name).join(User).where(Staff.salon_id == salon_id)
    totals = work.session.execute(_SELECT_TOTALS, scope.parameters).mappings().one()
    return RevenueReportResponse(
        # Summed here, because a separate query could count a payment that `parts` lacks.
        revenue_cents=sum(part.cents for part in parts) + totals["card_sale_cents"],
        services=_sum_metrics(work, services, parts, lambda part: part.service_id),
        stylists=_sum_metrics(work, stylists, parts, lambda part: part.staff_id),
        **totals,
    )


def _load_line_metrics(
    work: UnitOfWork, scope: ReportScope, order_filter: ColumnElement[bool]
) -> Iterator[_LineMetrics]:
    """Yield the line prices of the orders that match `order_filter`, then their discounts."""
    lines = (
        select(OrderLine.service_id, OrderLine.staff_id)
        .join(Order)
        .where(order_filter, _IS_SERVICE_SALE)
    )
    price_totals = lines.add_columns(func.count(), build_integer_sum(_CHARGED_PRICE)).group_by(
        OrderLine.service_id, OrderLine.staff_id
    )
    yield from map(_LineMetrics._make, work.session.execute(price_totals, scope.parameters))
    yield from _allocate_discounts(work, scope, lines)


def _allocate_discounts(
    work: UnitOfWork, scope: ReportScope, lines: Select[str, str]
) -> Iterator[_LineMetrics]:
    rows = work.session.execute(
        lines.add_columns(OrderLine.order_id, OrderLine.member_price_cents, Order.discount_cents)
        .where(Order.discount_cents > 0)
        .order_by(OrderLine.order_id, OrderLine.id),
        scope.parameters,
    )
    for _, group in groupby(rows, lambda row: row.order_id):
        order_lines = list(group)
        prices = [line.member_price_cents for line in order_lines]
        discounts = allocate_cents(order_lines[0].discount_cents, prices)
        for line, discount_cents in zip(order_lines, discounts, strict=True):
            yield _LineMetrics(line.service_id, line.staff_id, 0, -discount_cents)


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
