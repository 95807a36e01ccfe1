"""A wallet's transaction history and the totals derived from it."""

from datetime import datetime
from typing import Any

from sqlalchemy import Row, exists, func, select
from sqlalchemy.orm import Bundle

from plait.enums import (
    WALLET_SOURCES,
    OrderKind,
    OrderStatus,
    RefundStatus,
    TopupFailureReason,
    TransactionStatus,
    TransactionType,
)
from plait.models.orders import Order, OrderLine, Refund, RefundLine
from plait.models.salons import Branch, Salon
from plait.models.wallets import Transaction, Wallet
from plait.rules.topups import get_topup_status
from plait.schemas.base import Page
from plait.schemas.wallet import WalletEntryResponse, WalletHistoryQuery, WalletOverviewResponse
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.wallet import pin_reset_limits, withdrawals

_IS_LINE_REFUNDED = exists().where(
    RefundLine.order_line_id == OrderLine.id,
    RefundLine.refund_id == Refund.id,
    Refund.status == RefundStatus.COMPLETED,
)
_FIRST_LINE_CATEGORY = (
    select(OrderLine.category)
    .where(OrderLine.order_id == Transaction.order_id)
    .order_by(OrderLine.id)
    .limit(1)
)
# Selects columns, because loading four entities for each row would dominate the request's time.
_ENTRY_COLUMNS = Bundle[Any](
    "entry",
    Transaction.id,
    Transaction.type,
    Transaction.status,
    Transaction.failure_reason,
    Transaction.amount_cents,
    Transaction.balance_after_cents,
    Transaction.posted_at,
    Transaction.order_id,
    Salon.name.label("salon_name"),
    _FIRST_LINE_CATEGORY.label("category"),
    Order.card_uses,
)
_ENTRY_FIELD_NAMES = _ENTRY_COLUMNS.c.keys()
_SELECT_ENTRIES = (
    select(_ENTRY_COLUMNS)
    .select_from(Transaction)
    .outerjoin(Transaction.branch)
    .outerjoin(Branch.salon)
    .outerjoin(Order, Order.id == Transaction.order_id)
)


@read_only
def list_entries(
    work: UnitOfWork, *, user_id: str, query: WalletHistoryQuery
) -> Page[WalletEntryResponse]:
    statement = _SELECT_ENTRIES.where(Transaction.user_id == user_id)
    if query.type:
        statement = statement.where(Transaction.type == query.type)
    if query.posted_from:
        statement = statement.where(Transaction.posted_at >= query.posted_from)
    if query.posted_before:
        statement = statement.where(Transaction.posted_at < query.posted_before)
    now = work.now
    return fetch_page(
        work,
        statement,
        query,
        sort_column=Transaction.posted_at,
        sort_order=NEWEST_FIRST,
        id_column=Transaction.id,
        build_item=lambda row: _build_entry(row, now),
    )


def _build_entry(row: Row[Any], now: datetime) -> WalletEntryResponse:
    entry = WalletEntryResponse.model_validate(dict(zip(_ENTRY_FIELD_NAMES, row, strict=True)))
    if entry.status is TransactionStatus.PENDING and entry.type is TransactionType.TOPUP:
        entry.status = get_topup_status(entry.status, entry.posted_at, now)
        if entry.status is TransactionStatus.FAILED:
            entry.failure_reason = TopupFailureReason.EXPIRED
    return entry


@read_only
def get_overview(work: UnitOfWork, *, user_id: str) -> WalletOverviewResponse:
    saved_cents = select(func.sum(OrderLine.price_cents - OrderLine.paid_cents)).where(
        OrderLine.order_id == Order.id,
        ~_IS_LINE_REFUNDED,
        Order.user_id == user_id,
        Order.kind == OrderKind.SERVICES,
        Order.status == OrderStatus.PAID,
        Order.paid_by.in_(WALLET_SOURCES),
    )
    first_entry_at = select(func.min(Transaction.posted_at)).where(Transaction.user_id == user_id)
    wallet = work.get_row(Wallet, user_id)
    limited_until = pin_reset_limits.get_limit_end(wallet, work.now)
    return WalletOverviewResponse(
        saved_cents=work.session.scalar(saved_cents) or 0,
        pending_refund_cents=withdrawals.sum_pending_cents(work, user_id),
        first_entry_at=work.session.scalar(first_entry_at),
        pin_reset_limit_cents=pin_reset_limits.PAYMENT_LIMIT_CENTS,
        is_frozen=wallet.frozen_at is not None,
        limited_until=limited_until,
        remaining_payment_cents=(
            pin_reset_limits.calculate_remaining_cents(work, wallet) if limited_until else None
        ),
    )
