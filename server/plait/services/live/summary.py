"""The state that Home shows. Every app start and every summary event reads it."""

from sqlalchemy import bindparam, exists, select

from plait.enums import OrderStatus
from plait.models.orders import Order
from plait.models.queue import QueueTicket
from plait.models.wallets import Transaction, Wallet
from plait.rules.tickets import ACTIVE_STATUSES
from plait.schemas.summary import SummaryResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders import queries as order_queries
from plait.services.queue import state as queue_state
from plait.services.wallet import topups

# Built once. Its subqueries tell which details exist, so the common case needs no other statement.
_SELECT_SUMMARY = select(
    Wallet.balance_cents,
    Wallet.pin_hash.is_not(None).label("has_pin"),
    Wallet.pin_locked_until,
    exists()
    .where(QueueTicket.user_id == Wallet.user_id, QueueTicket.status.in_(ACTIVE_STATUSES))
    .label("has_ticket"),
    exists()
    .where(Order.user_id == Wallet.user_id, Order.status == OrderStatus.OPEN)
    .label("has_open_orders"),
    select(Transaction.id)
    .where(topups.IS_OPEN_TOPUP)
    .order_by(Transaction.posted_at.desc(), Transaction.id.desc())
    .limit(1)
    .label("topup_id"),
).where(Wallet.user_id == bindparam("user_id"))


@read_only
def get_summary(work: UnitOfWork, *, user_id: str) -> SummaryResponse:
    parameters = topups.build_open_topup_parameters(work, user_id)
    [row] = work.fetch_rows(_SELECT_SUMMARY, parameters)
    is_locked = row.pin_locked_until and row.pin_locked_until > work.now
    topup = work.get_row(Transaction, row.topup_id) if row.topup_id else None
    return SummaryResponse(
        balance_cents=row.balance_cents,
        has_pin=row.has_pin,
        pin_locked_until=row.pin_locked_until if is_locked else None,
        active_ticket=queue_state.find_active_ticket(work, user_id) if row.has_ticket else None,
        open_orders=order_queries.list_open_orders(work, user_id) if row.has_open_orders else [],
        pending_topup=topups.build_topup_response(work, topup) if topup else None,
    )
