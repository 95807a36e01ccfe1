"""The money that a branch must account for on one branch day, and the count of its cash."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select

from plait.enums import AuditAction, CounterMethod, OrderKind, PaymentSource
from plait.errors.reports import DayAlreadyClosedError, DayNotStartedError, DayRequiresOwnerError
from plait.models.day_closes import DayClose
from plait.models.orders import Order, OrderLine
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.branch_time import get_branch_day
from plait.schemas.day_close import (
    CancelledOrder,
    CashCountResponse,
    CashierTotals,
    CloseDayRequest,
    CounterTotals,
    DayCloseResponse,
    PriceReduction,
)
from plait.schemas.reports import MethodTotals, SalonTransactionKind, TransactionFilters
from plait.services.common import access, audit
from plait.services.common.amounts import check_expected_amount
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.orders.tickets import load_unbilled_tickets
from plait.services.reports.scope import ReportScope, load_staff_names
from plait.services.reports.transaction_rows import (
    TransactionSum,
    load_sums,
    sum_amounts,
    sum_by_method,
    sum_revenue,
)

# A cashier can close a forgotten day on the next one.
CASHIER_HISTORY = timedelta(days=1)


@read_only
def get_day_close(
    work: UnitOfWork, *, actor_id: str, branch_id: str, day: date | None
) -> DayCloseResponse:
    staff = access.require_branch_cashier(work, actor_id, branch_id)
    return load_day_close(work, staff, work.get_row(Branch, branch_id), day)


@transactional
def close_day(
    work: UnitOfWork, *, actor_id: str, branch_id: str, request: CloseDayRequest
) -> DayCloseResponse:
    """Store the cash count, in place of any earlier one. A repeat has no effect."""
    staff = access.require_branch_cashier(work, actor_id, branch_id)
    branch = work.lock_row(Branch, branch_id)
    report = load_day_close(work, staff, branch, request.day)
    if report.day > get_branch_day(work.now, branch.time_zone):
        raise DayNotStartedError
    expected_cents = request.opening_cents + report.cash.total_cents
    check_expected_amount(request.expected_amount_cents, expected_cents)
    if _is_stored(request, report):
        return report
    if report.cash_count and report.cash_count.closed_at != request.previous_closed_at:
        raise DayAlreadyClosedError

    day_close = DayClose(
        branch_id=branch_id,
        branch_day=report.day,
        opening_cents=request.opening_cents,
        counted_cents=request.counted_cents,
        staff=staff,
        closed_at=work.now,
        **dict(report.methods),
    )
    work.session.merge(day_close)
    audit.record_action(
        work,
        AuditAction.DAY_CLOSED,
        salon_id=branch.salon_id,
        actor_id=actor_id,
        detail=f"{report.day.day} {report.day:%b %Y} at {branch.name}",
        amount_cents=request.counted_cents,
        previous_amount_cents=expected_cents,
    )
    report.opening_cents = day_close.opening_cents
    report.cash_count = _build_cash_count(day_close, report.methods)
    return report


def _is_stored(request: CloseDayRequest, report: DayCloseResponse) -> bool:
    count = report.cash_count
    if count is None or count.is_outdated:
        return False
    stored_amounts = (report.opening_cents, count.counted_cents)
    return stored_amounts == (request.opening_cents, request.counted_cents)


def load_day_close(
    work: UnitOfWork, staff: Staff, branch: Branch, day: date | None
) -> DayCloseResponse:
    """`day` defaults to the current branch day."""
    today = get_branch_day(work.now, branch.time_zone)
    day = day or today
    earliest_day = None if staff.is_owner else today - CASHIER_HISTORY
    if earliest_day and day < earliest_day:
        raise DayRequiresOwnerError

    sums = load_sums(work, ReportScope([branch.id], day, day), TransactionFilters())
    counter_sums = [row for row in sums if row.paid_by is PaymentSource.COUNTER]
    methods = sum_by_method(sums)
    latest_close = _find_latest_close(work, branch.id, day)
    day_close = latest_close if latest_close and latest_close.branch_day == day else None
    return DayCloseResponse(
        **dict(_build_totals(counter_sums)),
        day=day,
        earliest_day=earliest_day,
        revenue_cents=sum_revenue(sums),
        methods=methods,
        cash=_build_totals([row for row in sums if row.counter_method is CounterMethod.CASH]),
        opening_cents=latest_close.opening_cents if latest_close else 0,
        cash_count=_build_cash_count(day_close, methods) if day_close else None,
        cashiers=_list_cashiers(counter_sums, load_staff_names(work, branch.salon_id)),
        price_reductions=_list_price_reductions(work, branch.id, day),
        cancelled_orders=_list_cancelled_orders(work, branch.id, day),
        unbilled_tickets=[
            ticket
            for ticket in load_unbilled_tickets(work, branch)
            if (ticket.earlier_day or today) <= day
        ],
    )


def _find_latest_close(work: UnitOfWork, branch_id: str, max_day: date) -> DayClose | None:
    return work.session.scalar(
        select(DayClose)
        .where(DayClose.branch_id == branch_id, DayClose.branch_day <= max_day)
        .order_by(DayClose.branch_day.desc())
        .limit(1)
    )


def _build_cash_count(day_close: DayClose, current_totals: MethodTotals) -> CashCountResponse:
    return CashCountResponse(
        expected_cents=day_close.expected_cents,
        counted_cents=day_close.counted_cents,
        difference_cents=day_close.counted_cents - day_close.expected_cents,
        staff_name=day_close.staff.user.display_name,
        closed_at=day_close.closed_at,
        is_outdated=MethodTotals.model_validate(day_close) != current_totals,
    )


def _build_totals(sums: Sequence[TransactionSum]) -> CounterTotals:
    card_sales = [row for row in sums if row.order_kind is OrderKind.CARD_SALE]
    other_sales = [row for row in sums if row.order_kind is OrderKind.SERVICES]
    return CounterTotals(
        payment_cents=sum_amounts(other_sales, SalonTransactionKind.PAYMENT),
        card_sale_cents=sum_amounts(card_sales, SalonTransactionKind.PAYMENT),
        topup_cents=sum_amounts(sums, SalonTransactionKind.TOPUP),
        refund_cents=sum_amounts(sums, SalonTransactionKind.REFUND),
        total_cents=sum(row.amount_cents for row in sums),
    )


def _list_cashiers(
    counter_sums: Sequence[TransactionSum], staff_names: dict[str, str]
) -> list[CashierTotals]:
    cashiers = []
    for staff_id in {row.staff_id for row in counter_sums}:
        sums = [row for row in counter_sums if row.staff_id == staff_id]
        cashiers.append(
            CashierTotals(
                **dict(_build_totals(sums)),
                staff_id=staff_id,
                name=staff_names[staff_id] if staff_id else None,
                methods=sum_by_method(sums),
            )
        )
    return sorted(cashiers, key=lambda cashier: cashier.name or "")


def _list_price_reductions(work: UnitOfWork, branch_id: str, day: date) -> list[PriceReduction]:
    rows = work.session.execute(
        select(
            OrderLine.id.label("line_id"),
            OrderLine.order_id,
            Order.kind.label("order_kind"),
            User.display_name.label("customer_name"),
            OrderLine.name,
            OrderLine.listed_price_cents,
            OrderLine.price_cents,
            OrderLine.price_reason,
        )
        .join_from(OrderLine, Order)
        .join(Order.user)
        .where(Order.branch_id == branch_id, Order.paid_day == day)
        .where(OrderLine.price_cents < OrderLine.listed_price_cents)
        .order_by(Order.paid_at, OrderLine.id)
    )
    return [PriceReduction.model_validate(row) for row in rows]


def _list_cancelled_orders(work: UnitOfWork, branch_id: str, day: date) -> list[CancelledOrder]:
    rows = work.session.execute(
        select(
            Order.id,
            User.display_name.label("customer_name"),
            Order.standard_total_cents,
            Order.is_declined,
        )
        .join(Order.user)
        .where(Order.branch_id == branch_id, Order.cancelled_day == day)
        .order_by(Order.created_at, Order.id)
    )
    return [CancelledOrder.model_validate(row) for row in rows]
