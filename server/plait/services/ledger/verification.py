"""Recomputes every stored total from the entries behind it."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

import structlog
from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select
from sqlalchemy.orm import Session

from plait.context import AppContext
from plait.database import Database
from plait.enums import (
    WALLET_SOURCES,
    OrderLineKind,
    OrderStatus,
    PaymentSource,
    RefundStatus,
    SettlementKind,
)
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, OrderLine, Refund, RefundLine, ServiceCard
from plait.models.settlement import SalonAccount, SettlementEntry
from plait.models.wallets import Transaction, Wallet
from plait.services.common.aggregates import build_integer_sum
from plait.services.ledger.totals import get_ledger_totals

Expression = SQLColumnExpression[Any]


@dataclass(frozen=True)
class _Check:
    """Requires `stored` to equal `recomputed` in every row of the table of `id_column`."""

    description: str
    id_column: Expression
    stored: Expression
    recomputed: Expression


def _select_sum(column: Expression, *conditions: ColumnElement[bool]) -> Expression:
    return select(build_integer_sum(column)).where(*conditions).scalar_subquery()


def _select_count(*conditions: ColumnElement[bool]) -> Expression:
    return select(func.count()).where(*conditions).scalar_subquery()


_IS_PAID = Order.status == OrderStatus.PAID
_IS_FROM_WALLET = Order.paid_by.in_(WALLET_SOURCES)
_IS_TIP = OrderLine.kind == OrderLineKind.TIP
_REFUNDED_CENTS = _select_sum(
    Refund.amount_cents, Refund.order_id == Order.id, Refund.status == RefundStatus.COMPLETED
)
# Grouped once. When few orders name a card, MySQL would otherwise scan all orders for each card.
_REDEMPTIONS = (
    select(Order.service_card_id, func.count().label("use_count"))
    .where(Order.paid_by == PaymentSource.SERVICE_CARD, _IS_PAID)
    .group_by(Order.service_card_id)
    .subquery()
)

_CHECKS = (
    _Check(
        "Balance of wallet",
        Wallet.user_id,
        Wallet.balance_cents,
        _select_sum(
            Transaction.amount_cents,
            Transaction.user_id == Wallet.user_id,
            Transaction.balance_after_cents.is_not(None),
        ),
    ),
    _Check(
        "Posted amount of transaction",
        Transaction.id,
        case((Transaction.balance_after_cents.is_(None), 0), else_=Transaction.amount_cents),
        _select_sum(SettlementEntry.wallet_cents, SettlementEntry.transaction_id == Transaction.id),
    ),
    _Check(
        "Wallet payment of order",
        Order.id,
        case((_IS_FROM_WALLET, Order.paid_cents - _REFUNDED_CENTS), else_=0),
        _select_sum(-Transaction.amount_cents, Transaction.order_id == Order.id),
    ),
    _Check(
        "Paid amount of order",
        Order.id,
        Order.paid_cents,
        _select_sum(OrderLine.paid_cents, OrderLine.order_id == Order.id),
    ),
    _Check(
        "Tip of order",
        Order.id,
        Order.tip_cents,
        _select_sum(OrderLine.paid_cents, OrderLine.order_id == Order.id, _IS_TIP),
    ),
    _Check(
        "Amount of refund",
        Refund.id,
        case((Refund.status == RefundStatus.DECLINED, 0), else_=Refund.amount_cents),
        _select_sum(RefundLine.amount_cents, RefundLine.refund_id == Refund.id),
    ),
    _Check(
        "Tip of refund",
        Refund.id,
        case((Refund.status == RefundStatus.DECLINED, 0), else_=Refund.tip_cents),
        _select_sum(
            RefundLine.amount_cents,
            RefundLine.refund_id == Refund.id,
            RefundLine.order_line_id == OrderLine.id,
            _IS_TIP,
        ),
    ),
    _Check(
        "Receipt count of salon",
        SalonAccount.salon_id,
        SalonAccount.last_receipt_number,
        _select_count(Order.salon_id == SalonAccount.salon_id, Order.receipt_number.is_not(None)),
    ),
    _Check(
        "Settlement balance of salon",
        SalonAccount.salon_id,
        SalonAccount.owed_cents,
        _select_sum(SettlementEntry.salon_cents, SettlementEntry.salon_id == SalonAccount.salon_id),
    ),
    _Check(
        "Transferred total of salon",
        SalonAccount.salon_id,
        SalonAccount.transferred_cents,
        _select_sum(
            SettlementEntry.salon_cents,
            SettlementEntry.salon_id == SalonAccount.salon_id,
            SettlementEntry.kind == SettlementKind.TRANSFER,
        ),
    ),
    _Check(
        "Redeemed uses of service card",
        ServiceCard.id,
        ServiceCard.uses_total - ServiceCard.uses_left,
        _select_sum(_REDEMPTIONS.c.use_count, _REDEMPTIONS.c.service_card_id == ServiceCard.id),
    ),
    _Check(
        "Issued count of coupon",
        Coupon.id,
        Coupon.issued_count,
        _select_count(UserCoupon.coupon_id == Coupon.id),
    ),
    _Check(
        "Used count of coupon",
        Coupon.id,
        Coupon.used_count,
        _select_count(
            UserCoupon.coupon_id == Coupon.id, UserCoupon.used_order_id == Order.id, _IS_PAID
        ),
    ),
)


def find_ledger_mismatches(database: Database) -> list[str]:
    """Return one description per mismatch. All checks read one consistent snapshot."""
    with Session(database.maintenance_engine) as session:
        row_mismatches = [mismatch for check in _CHECKS for mismatch in _run_check(session, check)]
        return [*row_mismatches, *_check_invariant(session)]


def log_ledger_mismatches(context: AppContext) -> None:
    logger = structlog.get_logger()
    mismatches = find_ledger_mismatches(context.database)
    for mismatch in mismatches:
        logger.error("ledger_mismatch", mismatch=mismatch)
    logger.info("ledger_verified", mismatch_count=len(mismatches))


def _run_check(session: Session, check: _Check) -> Iterator[str]:
    statement = select(check.id_column, check.stored, check.recomputed).where(
        check.stored != check.recomputed
    )
    for row_id, stored, recomputed in session.execute(statement):
        yield f"{check.description} {row_id}: stored {stored}, recomputed {recomputed}"


def _check_invariant(session: Session) -> Iterator[str]:
    totals = get_ledger_totals(session)
    if not totals.is_balanced:
        yield (
            f"Invariant: wallets {totals.wallet_cents} + owed to salons {totals.salon_cents} "
            f"+ pending withdrawals {totals.pending_refund_cents} "
            f"!= operator's cash {totals.operator_cash_cents}"
        )
