"""The list of a salon's payments, refunds and top-ups, and its totals."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import Select, select, union_all

from plait.errors.reports import DayRequiresOwnerError
from plait.models.orders import OrderLine, RefundLine
from plait.schemas.base import Page
from plait.schemas.reports import (
    SalonTransactionKind,
    SalonTransactionResponse,
    TransactionFilters,
    TransactionsQuery,
    TransactionTotalsResponse,
)
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, encode_cursor, limit_to_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports import transaction_rows
from plait.services.reports.scope import ReportScope, load_calendar, require_branch_ids
from plait.services.reports.transaction_rows import TransactionKey


class TransactionLine(NamedTuple):
    """An order line, with the amount that a payment took or, negated, a refund returned for it."""

    order_line: OrderLine
    amount_cents: int


@read_only
def list_transactions(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: TransactionsQuery
) -> Page[SalonTransactionResponse]:
    scope = _require_scope(work, actor_id, salon_id, query)
    # Each kind is limited before the union, so that the union holds at most three pages.
    pages = []
    for statement in transaction_rows.select_transactions(query):
        columns = statement.selected_columns
        page = limit_to_page(statement, query, columns.occurred_at, NEWEST_FIRST, columns.id)
        pages.append(select(page.subquery()))
    rows = transaction_rows.load_rows(work, scope, union_all(*pages).subquery())[::-1]

    page_rows = rows[: query.limit]
    lines = load_lines(work, scope, {row.order_id for row in page_rows})
    items = [
        SalonTransactionResponse(
            **row._asdict(), line_names=[line.order_line.name for line in lines[row.key]]
        )
        for row in page_rows
    ]
    next_cursor = None
    if len(rows) > query.limit:
        sort_key = (page_rows[-1].occurred_at, page_rows[-1].id)
        next_cursor = encode_cursor(NEWEST_FIRST.cursor_adapter, sort_key)
    return Page(items=items, next_cursor=next_cursor)


@read_only
def get_totals(
    work: UnitOfWork, *, actor_id: str, salon_id: str, filters: TransactionFilters
) -> TransactionTotalsResponse:
    scope = _require_scope(work, actor_id, salon_id, filters)
    sums = transaction_rows.load_sums(work, scope, filters)
    return TransactionTotalsResponse(
        total_cents=sum(row.amount_cents for row in sums),
        revenue_cents=transaction_rows.sum_revenue(sums),
        tip_cents=sum(row.tip_cents for row in sums),
        topup_cents=transaction_rows.sum_amounts(sums, SalonTransactionKind.TOPUP),
        refund_cents=transaction_rows.sum_amounts(sums, SalonTransactionKind.REFUND),
    )


def load_lines(
    work: UnitOfWork, scope: ReportScope, order_ids: Collection[str | None] | Select[str]
) -> dict[TransactionKey, list[TransactionLine]]:
    """Return the lines of the payments and refunds of `order_ids`, by `TransactionRow.key`."""
    statement = (
        select(OrderLine, RefundLine.refund_id, RefundLine.amount_cents)
        .outerjoin(RefundLine)
        .where(OrderLine.order_id.in_(order_ids))
        .order_by(OrderLine.id)
    )
    lines = defaultdict(list)
    for line, refund_id, refunded_cents in work.session.execute(statement, scope.parameters):
        payment_key = (SalonTransactionKind.PAYMENT, line.order_id)
        lines[payment_key].append(TransactionLine(line, line.paid_cents))
        if refund_id:
            refund_key = (SalonTransactionKind.REFUND, refund_id)
            lines[refund_key].append(TransactionLine(line, -refunded_cents))
    return lines


def _require_scope(
    work: UnitOfWork, actor_id: str, salon_id: str, filters: TransactionFilters
) -> ReportScope:
    """The owner reads any period, and a cashier the current branch day."""
    staff = access.require_salon_cashier(work, actor_id, salon_id)
    branch_ids = require_branch_ids(staff, filters.branch_id)
    if staff.is_owner:
        return ReportScope(branch_ids, filters.from_date, filters.to_date)
    today = load_calendar(work, salon_id, min(branch_ids, default=None)).branch_day
    if not {filters.from_date, filters.to_date} <= {None, today}:
        raise DayRequiresOwnerError
    return ReportScope(branch_ids, today, today)
