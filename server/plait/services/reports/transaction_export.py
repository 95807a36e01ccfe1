from collections import defaultdict

from sqlalchemy import ColumnElement, func, select

from plait.enums import OrderKind, PaymentSource, RefundStatus
from plait.models.orders import Order, OrderLine, Refund
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.branch_time import convert_to_local_time
from plait.rules.spreadsheets import Spreadsheet, convert_to_units
from plait.schemas.orders import OrderFilters
from plait.services.common import access
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders.queries import build_order_conditions

_HEADER = (
    "Business day",
    "Paid at",
    "Branch",
    "Customer",
    "Type",
    "Services",
    "Paid by",
    "Discount",
    "Paid",
    "Refunded",
    "Refund day",
    "Refund reason",
    "Bill ID",
)
_KIND_LABELS = {OrderKind.SERVICES: "Services", OrderKind.CARD_SALE: "Service card sale"}
_SOURCE_LABELS = {
    PaymentSource.BALANCE: "Balance",
    PaymentSource.COUPON_BALANCE: "Balance with coupon",
    PaymentSource.SERVICE_CARD: "Service card",
    PaymentSource.COUNTER: "Counter",
}

_IS_ORDER_REFUND = (Refund.order_id == Order.id) & (Refund.status == RefundStatus.COMPLETED)
_SELECT_ORDERS = (
    select(
        Order.id,
        Order.kind,
        Order.paid_day,
        Order.paid_at,
        Order.paid_by,
        Order.discount_cents,
        Order.paid_cents,
        select(build_integer_sum(Refund.amount_cents))
        .where(_IS_ORDER_REFUND)
        .label("refunded_cents"),
        select(func.max(Refund.branch_day)).where(_IS_ORDER_REFUND).label("refunded_day"),
        select(func.max(Refund.reason)).where(_IS_ORDER_REFUND).label("refund_reason"),
        Branch.name.label("branch_name"),
        Branch.time_zone,
        User.display_name.label("customer_name"),
    )
    .join(Order.branch)
    .join(Order.user)
    .order_by(Order.paid_at, Order.id)
)


@read_only
def export_transactions(
    work: UnitOfWork, *, actor_id: str, salon_id: str, filters: OrderFilters
) -> Spreadsheet:
    """Return one row for each paid or refunded order, oldest first."""
    owner = access.require_salon_owner(work, actor_id, salon_id)
    conditions = [*build_order_conditions(owner, filters), Order.paid_at.is_not(None)]
    orders = work.session.execute(_SELECT_ORDERS.where(*conditions)).all()
    line_descriptions = _load_line_descriptions(work, conditions)
    rows = (
        (
            order.paid_day,
            convert_to_local_time(order.paid_at, order.time_zone),
            order.branch_name,
            order.customer_name,
            _KIND_LABELS[order.kind],
            ", ".join(line_descriptions[order.id]),
            _SOURCE_LABELS[order.paid_by],
            convert_to_units(order.discount_cents),
            convert_to_units(order.paid_cents),
            convert_to_units(order.refunded_cents),
            order.refunded_day,
            order.refund_reason,
            order.id,
        )
        for order in orders
    )
    return Spreadsheet((owner.salon.name, "transactions"), _HEADER, list(rows))


def _load_line_descriptions(
    work: UnitOfWork, conditions: list[ColumnElement[bool]]
) -> dict[str, list[str]]:
    descriptions_by_order_id = defaultdict(list)
    for order_id, service_name, stylist_name in work.session.execute(
        select(OrderLine.order_id, OrderLine.name, User.display_name)
        .join_from(OrderLine, Order)
        .join(OrderLine.staff)
        .join(Staff.user)
        .where(*conditions)
        .order_by(OrderLine.id)
    ):
        descriptions_by_order_id[order_id].append(f"{service_name} ({stylist_name})")
    return descriptions_by_order_id
