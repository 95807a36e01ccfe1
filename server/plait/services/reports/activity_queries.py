"""The definitions of revenue and visits, shared by the dashboard and the reports.

The statements are built once, because building them costs more than executing them. Their bound
parameters are `branch_ids`, the inclusive branch days `from_date` and `to_date`, and `now`.
"""

from datetime import date

from sqlalchemy import ColumnElement, bindparam, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from plait.enums import OrderKind, TicketStatus
from plait.models.orders import Order
from plait.models.queue import QueueTicket
from plait.services.common.aggregates import build_integer_sum

IS_BRANCH_ORDER = Order.branch_id.in_(bindparam("branch_ids"))
IS_BRANCH_TICKET = QueueTicket.branch_id.in_(bindparam("branch_ids"))


def _build_range_filter(day_column: InstrumentedAttribute[date | None]) -> ColumnElement[bool]:
    return day_column.between(bindparam("from_date"), bindparam("to_date"))


IS_PAID_IN_RANGE = IS_BRANCH_ORDER & _build_range_filter(Order.paid_day)
IS_REFUNDED_IN_RANGE = IS_BRANCH_ORDER & _build_range_filter(Order.refunded_day)
IS_TICKET_IN_RANGE = IS_BRANCH_TICKET & _build_range_filter(QueueTicket.branch_day)

# An expired `serving` ticket is done even before the expiry job has closed it.
IS_TICKET_DONE = (QueueTicket.status == TicketStatus.DONE) | (
    (QueueTicket.status == TicketStatus.SERVING) & (QueueTicket.expires_at <= bindparam("now"))
)

VISIT_COUNT = (
    select(func.count()).where(IS_TICKET_IN_RANGE, IS_TICKET_DONE).scalar_subquery()
    + select(func.count())
    .where(
        IS_PAID_IN_RANGE,
        Order.kind == OrderKind.SERVICES,
        Order.ticket_id.is_(None),
        Order.parent_order_id.is_(None),
    )
    .scalar_subquery()
)

_DAILY_AMOUNTS = union_all(
    select(Order.paid_day.label("day"), build_integer_sum(Order.total_cents).label("cents"))
    .where(IS_PAID_IN_RANGE)
    .group_by(Order.paid_day),
    select(Order.refunded_day, -build_integer_sum(Order.refunded_cents))
    .where(IS_REFUNDED_IN_RANGE)
    .group_by(Order.refunded_day),
).subquery()

SELECT_DAILY_REVENUE = select(
    _DAILY_AMOUNTS.c.day, build_integer_sum(_DAILY_AMOUNTS.c.cents)
).group_by(_DAILY_AMOUNTS.c.day)


def build_revenue_sum(
    payment_filter: ColumnElement[bool], refund_filter: ColumnElement[bool]
) -> ColumnElement[int]:
    """Return the payments that match `payment_filter` less the refunds of `refund_filter`."""
    payments = select(build_integer_sum(Order.total_cents)).where(payment_filter)
    refunds = select(build_integer_sum(Order.refunded_cents)).where(refund_filter)
    return payments.scalar_subquery() - refunds.scalar_subquery()
