"""The definitions of revenue and visits, shared by the dashboard and the reports.

The statements are built once, because building them costs more than executing them. They take
`ReportScope.parameters`, and `now` where they read a ticket's status.
"""

from sqlalchemy import ColumnElement, bindparam, func, select, union_all

from plait.enums import TicketStatus
from plait.models.orders import Order, Refund
from plait.models.queue import QueueTicket
from plait.services.common.aggregates import build_integer_sum
from plait.services.reports.scope import build_scope_filter

IS_PAID_IN_SCOPE = build_scope_filter(Order.branch_id, Order.paid_day)
IS_REFUNDED_IN_SCOPE = build_scope_filter(Refund.branch_id, Refund.branch_day)
IS_TICKET_IN_SCOPE = build_scope_filter(QueueTicket.branch_id, QueueTicket.branch_day)

IS_TICKET_DONE = QueueTicket.has_status_at(bindparam("now"), TicketStatus.DONE)

VISIT_COUNT = (
    select(func.count()).where(IS_TICKET_IN_SCOPE, IS_TICKET_DONE).scalar_subquery()
    + select(func.count()).where(IS_PAID_IN_SCOPE, Order.is_visit).scalar_subquery()
)

_PAID_REVENUE = build_integer_sum(Order.paid_cents - Order.tip_cents)
_REFUNDED_REVENUE = build_integer_sum(Refund.amount_cents - Refund.tip_cents)

_DAILY_AMOUNTS = union_all(
    select(Order.paid_day.label("day"), _PAID_REVENUE.label("cents"))
    .where(IS_PAID_IN_SCOPE)
    .group_by(Order.paid_day),
    select(Refund.branch_day, -_REFUNDED_REVENUE)
    .where(IS_REFUNDED_IN_SCOPE)
    .group_by(Refund.branch_day),
).subquery()

SELECT_DAILY_REVENUE = select(
    _DAILY_AMOUNTS.c.day, build_integer_sum(_DAILY_AMOUNTS.c.cents)
).group_by(_DAILY_AMOUNTS.c.day)


def build_revenue_sum(
    payment_filter: ColumnElement[bool], refund_filter: ColumnElement[bool]
) -> ColumnElement[int]:
    """Return the payments that match `payment_filter` less the refunds of `refund_filter`."""
    payments = select(_PAID_REVENUE).where(payment_filter)
    refunds = select(_REFUNDED_REVENUE).where(refund_filter)
    return payments.scalar_subquery() - refunds.scalar_subquery()
