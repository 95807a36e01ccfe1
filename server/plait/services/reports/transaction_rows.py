"""A salon's payments, refunds and top-ups as rows of one shape.

Transactions, Day close and their exports all read these, with `ReportScope.parameters`.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Any, NamedTuple

from sqlalchemy import Select, SQLColumnExpression, Subquery, literal, null, select, union_all

from plait.enums import WALLET_SOURCES, CounterMethod, OrderKind, PaymentSource, TransactionType
from plait.models.orders import Order, Refund
from plait.models.salons import Branch
from plait.models.users import User
from plait.models.wallets import Transaction
from plait.schemas.reports import MethodTotals, SalonTransactionKind, TransactionFilters
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.reports.activity_queries import IS_PAID_IN_SCOPE, IS_REFUNDED_IN_SCOPE
from plait.services.reports.scope import ReportScope, build_scope_filter

TransactionSelect = Select[*tuple[Any, ...]]
# The id alone is not unique: a refund migrated from schema 0005 has the id of its order.
TransactionKey = tuple[SalonTransactionKind, str]


def _select_columns(**columns: SQLColumnExpression[Any]) -> TransactionSelect:
    return select(*(column.label(name) for name, column in columns.items()))


_SELECT_PAYMENTS = _select_columns(
    id=Order.id,
    kind=literal(SalonTransactionKind.PAYMENT.value),
    order_id=Order.id,
    order_kind=Order.kind,
    branch_id=Order.branch_id,
    branch_day=Order.paid_day,
    occurred_at=Order.paid_at,
    user_id=Order.user_id,
    staff_id=Order.cashier_staff_id,
    paid_by=Order.paid_by,
    counter_method=Order.counter_method,
    amount_cents=Order.paid_cents,
    tip_cents=Order.tip_cents,
).where(IS_PAID_IN_SCOPE)

_SELECT_REFUNDS = (
    _select_columns(
        id=Refund.id,
        kind=literal(SalonTransactionKind.REFUND.value),
        order_id=Refund.order_id,
        order_kind=Order.kind,
        branch_id=Refund.branch_id,
        branch_day=Refund.branch_day,
        occurred_at=Refund.completed_at,
        user_id=Order.user_id,
        staff_id=Refund.staff_id,
        paid_by=Order.paid_by,
        counter_method=Refund.counter_method,
        amount_cents=-Refund.amount_cents,
        tip_cents=-Refund.tip_cents,
    )
    .join_from(Refund, Order)
    .where(IS_REFUNDED_IN_SCOPE)
)

# Only the confirmation at a counter gives a top-up its `branch_day`.
_SELECT_TOPUPS = _select_columns(
    id=Transaction.id,
    kind=literal(SalonTransactionKind.TOPUP.value),
    order_id=Transaction.order_id,
    order_kind=null(),
    branch_id=Transaction.branch_id,
    branch_day=Transaction.branch_day,
    occurred_at=Transaction.posted_at,
    user_id=Transaction.user_id,
    staff_id=Transaction.cashier_staff_id,
    paid_by=literal(PaymentSource.COUNTER.value),
    counter_method=Transaction.counter_method,
    amount_cents=Transaction.amount_cents,
    tip_cents=literal(0),
).where(
    build_scope_filter(Transaction.branch_id, Transaction.branch_day),
    Transaction.type == TransactionType.TOPUP,
)


class TransactionRow(NamedTuple):
    """A refund's amounts are negative. The fields of its order are None for a top-up."""

    id: str
    kind: SalonTransactionKind
    order_id: str | None
    order_kind: OrderKind | None
    branch_id: str
    branch_day: date
    occurred_at: datetime
    user_id: str
    staff_id: str | None
    paid_by: PaymentSource
    counter_method: CounterMethod | None
    amount_cents: int
    tip_cents: int
    customer_name: str
    branch_name: str
    time_zone: str
    receipt_number: int | None
    order_paid_cents: int | None
    discount_cents: int | None
    tax_rate_basis_points: int | None
    refund_reason: str | None

    @property
    def key(self) -> TransactionKey:
        return (self.kind, self.id)


class TransactionSum(NamedTuple):
    """The sum of the rows that share the first five fields."""

    kind: SalonTransactionKind
    order_kind: OrderKind | None
    staff_id: str | None
    paid_by: PaymentSource
    counter_method: CounterMethod | None
    amount_cents: int
    tip_cents: int


def select_transactions(filters: TransactionFilters) -> list[TransactionSelect]:
    """Return a statement for each kind, limited to the payment methods of `filters`."""
    statements = []
    for statement in (_SELECT_PAYMENTS, _SELECT_REFUNDS, _SELECT_TOPUPS):
        columns = statement.selected_columns
        comparisons = [(columns.paid_by, filters.paid_by), (columns.counter_method, filters.method)]
        statements.append(
            statement.where(*(column == value for column, value in comparisons if value))
        )
    return statements


def load_rows(work: UnitOfWork, scope: ReportScope, rows: Subquery) -> list[TransactionRow]:
    """Return `rows`, a union of `select_transactions`, oldest first."""
    is_refund = rows.c.kind == SalonTransactionKind.REFUND.value
    statement = (
        select(
            rows,
            User.display_name,
            Branch.name,
            Branch.time_zone,
            Order.receipt_number,
            Order.paid_cents,
            Order.discount_cents,
            Order.tax_rate_basis_points,
            Refund.reason,
        )
        .join_from(rows, User, User.id == rows.c.user_id)
        .join(Branch, Branch.id == rows.c.branch_id)
        .outerjoin(Order, Order.id == rows.c.order_id)
        .outerjoin(Refund, is_refund & (Refund.id == rows.c.id))
        .order_by(rows.c.occurred_at, rows.c.id)
    )
    return list(map(TransactionRow._make, work.session.execute(statement, scope.parameters)))


def load_sums(
    work: UnitOfWork, scope: ReportScope, filters: TransactionFilters
) -> list[TransactionSum]:
    rows = union_all(*select_transactions(filters)).subquery().c
    keys = (rows.kind, rows.order_kind, rows.staff_id, rows.paid_by, rows.counter_method)
    statement = select(
        *keys, build_integer_sum(rows.amount_cents), build_integer_sum(rows.tip_cents)
    ).group_by(*keys)
    return list(map(TransactionSum._make, work.session.execute(statement, scope.parameters)))


def sum_amounts(sums: Iterable[TransactionSum], kind: SalonTransactionKind) -> int:
    return sum(row.amount_cents for row in sums if row.kind == kind)


def sum_revenue(rows: Iterable[TransactionRow | TransactionSum]) -> int:
    return sum(
        row.amount_cents - row.tip_cents for row in rows if row.kind != SalonTransactionKind.TOPUP
    )


def sum_by_method(sums: Sequence[TransactionSum]) -> MethodTotals:
    counter_cents: Counter[CounterMethod | None] = Counter()
    for row in sums:
        if row.paid_by is PaymentSource.COUNTER:
            counter_cents[row.counter_method] += row.amount_cents
    return MethodTotals(
        cash_cents=counter_cents[CounterMethod.CASH],
        bank_card_cents=counter_cents[CounterMethod.BANK_CARD],
        unrecorded_cents=counter_cents[None],
        wallet_cents=sum(row.amount_cents for row in sums if row.paid_by in WALLET_SOURCES),
    )
