"""The money that a branch's counter must account for on one branch day."""

from datetime import date

from sqlalchemy import select

from plait.enums import OrderKind, PaymentSource, TransactionStatus, TransactionType
from plait.models.orders import Order, Refund
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.models.users import User
from plait.models.wallets import Transaction
from plait.rules.branch_time import get_branch_day
from plait.schemas.reports import CashierTotals, DayCloseResponse
from plait.services.common import access
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.unit_of_work import UnitOfWork, read_only

CentsByStaffId = dict[str | None, int]


@read_only
def get_day_close(
    work: UnitOfWork, *, actor_id: str, branch_id: str, day: date | None
) -> DayCloseResponse:
    access.require_branch_owner(work, actor_id, branch_id)
    return load_day_close(work, work.get_row(Branch, branch_id), day)


def load_day_close(work: UnitOfWork, branch: Branch, day: date | None) -> DayCloseResponse:
    """`day` defaults to the current branch day."""
    day = day or get_branch_day(work.now, branch.time_zone)
    amounts = _load_amounts(work, branch.id, day)
    staff_ids = {staff_id for by_staff_id in amounts.values() for staff_id in by_staff_id}
    staff = select(Staff.id, User.display_name).join(User).where(Staff.id.in_(staff_ids))
    names = {row.id: row.display_name for row in work.session.execute(staff)}

    cashiers = [
        CashierTotals(
            staff_id=staff_id,
            name=names.get(staff_id),
            **{field: by_staff_id.get(staff_id, 0) for field, by_staff_id in amounts.items()},
        )
        for staff_id in staff_ids
    ]
    return DayCloseResponse(
        day=day,
        cashiers=sorted(cashiers, key=lambda cashier: cashier.name or ""),
        **{field: sum(by_staff_id.values()) for field, by_staff_id in amounts.items()},
    )


def _load_amounts(work: UnitOfWork, branch_id: str, day: date) -> dict[str, CentsByStaffId]:
    """Return each cashier's amount for every field of `CashTotals`."""
    is_counter_order = (Order.branch_id == branch_id) & (Order.paid_by == PaymentSource.COUNTER)
    payments = (
        select(Order.cashier_staff_id, build_integer_sum(Order.paid_cents))
        .where(is_counter_order, Order.paid_day == day)
        .group_by(Order.cashier_staff_id)
    )
    topups = (
        select(Transaction.cashier_staff_id, build_integer_sum(Transaction.amount_cents))
        .where(
            Transaction.branch_id == branch_id,
            Transaction.branch_day == day,
            Transaction.type == TransactionType.TOPUP,
            Transaction.status == TransactionStatus.SUCCEEDED,
        )
        .group_by(Transaction.cashier_staff_id)
    )
    refunds = (
        select(Refund.staff_id, build_integer_sum(-Refund.amount_cents))
        .join(Order)
        .where(is_counter_order, Refund.branch_id == branch_id, Refund.branch_day == day)
        .group_by(Refund.staff_id)
    )
    statements = {
        "payment_cents": payments.where(Order.kind == OrderKind.SERVICES),
        "card_sale_cents": payments.where(Order.kind == OrderKind.CARD_SALE),
        "topup_cents": topups,
        "refund_cents": refunds,
    }
    return {
        field: dict(work.session.execute(statement).all())
        for field, statement in statements.items()
    }
