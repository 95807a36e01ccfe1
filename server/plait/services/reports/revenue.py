"""Revenue by service and product, and each stylist's payroll metrics."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from typing import NamedTuple, TypeVar

from sqlalchemy import ColumnElement, func, select

from plait.enums import OrderKind, OrderLineKind, PaymentSource
from plait.models.orders import Order, OrderLine, Refund, RefundLine
from plait.models.salons import Branch, Service
from plait.schemas.reports import (
    ReportPeriod,
    ReportQuery,
    RevenueMetrics,
    RevenueReportResponse,
    StylistMetrics,
)
from plait.services.common import access
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.activity_queries import (
    IS_PAID_IN_SCOPE,
    IS_REFUNDED_IN_SCOPE,
    VISIT_COUNT,
)
from plait.services.reports.scope import (
    ReportScope,
    build_bounded_scope,
    load_staff_names,
    require_report_scope,
)

MetricsT = TypeVar("MetricsT", bound=RevenueMetrics)


class _LineSum(NamedTuple):
    """The paid lines that share the first six fields or, negated, the refunded ones."""

    kind: OrderLineKind
    name: str
    service_id: str | None
    staff_id: str
    order_kind: OrderKind
    paid_by: PaymentSource
    line_count: int
    amount_cents: int
    prepaid_value_cents: int


@read_only
def get_revenue_report(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: ReportQuery
) -> RevenueReportResponse:
    scope = require_report_scope(work, actor_id, salon_id, query)
    sums = _load_line_sums(work, scope)
    sales = [row for row in sums if row.kind is not OrderLineKind.TIP]
    services = select(Service.id, Service.name).where(Service.salon_id == salon_id)
    service_names = dict(work.session.execute(services).all())
    staff_names = load_staff_names(work, salon_id)
    by_service = _group_sums(
        _filter_non_card_sums(sums, OrderLineKind.SERVICE), lambda row: str(row.service_id)
    )
    by_product = _group_sums(
        _filter_non_card_sums(sums, OrderLineKind.PRODUCT), lambda row: row.name.casefold()
    )
    by_stylist = _group_sums(
        (row for row in sums if row.order_kind is OrderKind.SERVICES), lambda row: row.staff_id
    )
    visit_parameters = scope.parameters | {"now": work.now}
    return RevenueReportResponse(
        revenue_cents=_sum_cents(sales),
        refunded_cents=-_sum_cents(row for row in sales if row.line_count < 0),
        visit_count=work.session.scalars(select(VISIT_COUNT), visit_parameters).one(),
        card_sale_cents=_sum_cents(row for row in sums if row.order_kind is OrderKind.CARD_SALE),
        tip_cents=_sum_cents(_filter_non_card_sums(sums, OrderLineKind.TIP)),
        services=_rank_metrics(
            _build_metrics(key, service_names[key], rows) for key, rows in by_service.items()
        ),
        products=_rank_metrics(
            _build_metrics(key, rows[0].name, rows) for key, rows in by_product.items()
        ),
        stylists=_rank_metrics(
            _build_stylist_metrics(key, staff_names[key], rows) for key, rows in by_stylist.items()
        ),
    )


@read_only
def get_own_metrics(
    work: UnitOfWork, *, actor_id: str, salon_id: str, period: ReportPeriod
) -> StylistMetrics:
    """Return the caller's metrics at every branch, including those that they have left."""
    staff = access.require_salon_staff(work, actor_id, salon_id)
    branch_ids = work.session.scalars(select(Branch.id).where(Branch.salon_id == salon_id)).all()
    scope = build_bounded_scope(branch_ids, period)
    sums = _load_line_sums(work, scope, OrderLine.staff_id == staff.id)
    return _build_stylist_metrics(staff.id, staff.user.display_name, sums)


def _load_line_sums(
    work: UnitOfWork, scope: ReportScope, *conditions: ColumnElement[bool]
) -> list[_LineSum]:
    keys = (
        OrderLine.kind,
        OrderLine.name,
        OrderLine.service_id,
        OrderLine.staff_id,
        Order.kind,
        Order.paid_by,
    )
    prepaid_value = build_integer_sum(OrderLine.prepaid_value_cents)
    payments = (
        select(*keys, func.count(), build_integer_sum(OrderLine.paid_cents), prepaid_value)
        .join_from(Order, OrderLine)
        .where(IS_PAID_IN_SCOPE)
    )
    refunds = (
        select(*keys, -func.count(), -build_integer_sum(RefundLine.amount_cents), -prepaid_value)
        .join_from(Refund, RefundLine)
        .join_from(RefundLine, OrderLine)
        .join_from(OrderLine, Order)
        .where(IS_REFUNDED_IN_SCOPE)
    )
    return [
        _LineSum._make(row)
        for lines in (payments, refunds)
        for row in work.session.execute(lines.where(*conditions).group_by(*keys), scope.parameters)
    ]


def _build_metrics(metrics_id: str, name: str, sums: Sequence[_LineSum]) -> RevenueMetrics:
    return RevenueMetrics(
        id=metrics_id, name=name, sold_count=_count_lines(sums), revenue_cents=_sum_cents(sums)
    )


def _build_stylist_metrics(staff_id: str, name: str, sums: Sequence[_LineSum]) -> StylistMetrics:
    services = _filter_non_card_sums(sums, OrderLineKind.SERVICE)
    products = _filter_non_card_sums(sums, OrderLineKind.PRODUCT)
    redemptions = [row for row in sums if row.paid_by is PaymentSource.SERVICE_CARD]
    return StylistMetrics(
        id=staff_id,
        name=name,
        sold_count=_count_lines(services),
        revenue_cents=_sum_cents(services + products),
        service_cents=_sum_cents(services),
        product_count=_count_lines(products),
        product_cents=_sum_cents(products),
        tip_cents=_sum_cents(_filter_non_card_sums(sums, OrderLineKind.TIP)),
        prepaid_count=_count_lines(redemptions),
        prepaid_value_cents=sum(row.prepaid_value_cents for row in redemptions),
    )


def _filter_non_card_sums(sums: Iterable[_LineSum], kind: OrderLineKind) -> list[_LineSum]:
    """Return the sums of `kind`, without the sales and redemptions of service cards."""
    return [
        row
        for row in sums
        if row.kind is kind
        and row.order_kind is OrderKind.SERVICES
        and row.paid_by is not PaymentSource.SERVICE_CARD
    ]


def _group_sums(
    sums: Iterable[_LineSum], get_key: Callable[[_LineSum], str]
) -> dict[str, list[_LineSum]]:
    groups = defaultdict(list)
    for row in sums:
        groups[get_key(row)].append(row)
    return groups


def _rank_metrics(metrics: Iterable[MetricsT]) -> list[MetricsT]:
    """Return the `metrics` that have a nonzero value, largest revenue first."""
    rows = [row for row in metrics if any(row.model_dump(exclude={"id", "name"}).values())]
    return sorted(rows, key=lambda row: (-row.revenue_cents, row.name))


def _sum_cents(sums: Iterable[_LineSum]) -> int:
    return sum(row.amount_cents for row in sums)


def _count_lines(sums: Iterable[_LineSum]) -> int:
    return sum(row.line_count for row in sums)
