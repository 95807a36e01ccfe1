"""The state that Home shows. Every app start and every summary event reads it."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, exists, select

from plait.enums import OrderStatus
from plait.models.orders import Order
from plait.models.wallets import Transaction, Wallet
from plait.rules.tickets import ACTIVE_STATUSES
from plait.schemas.summary import SummaryResponse
from plait.schemas.tickets import TicketResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders import queries as order_queries
from plait.services.queue import state as queue_state
from plait.services.wallet import topups

# Built once. Its subqueries detect the optional rows, so the common case needs no other statement.
_SELECT_SUMMARY = select(
    Wallet.balance_cents,
    Wallet.pin_hash.is_not(None).label("has_pin"),
    Wallet.pin_locked_until,
    exists(queue_state.SELECT_HOME_TICKETS).label("has_tickets"),
    exists()
    .where(Order.user_id == Wallet.user_id, Order.status == OrderStatus.OPEN)
    .label("has_open_orders"),
    select(Transaction.id)
    .where(topups.IS_OPEN_TOPUP)
    .order_by(Transaction.posted_at.desc(), Transaction.id.desc())
    .limit(1)
    .label("topup_id"),
).where(Wallet.user_id == bindparam("user_id"))


class _SummaryRow(NamedTuple):
    balance_cents: int
    has_pin: bool
    pin_locked_until: datetime | None
    has_tickets: bool
    has_open_orders: bool
    topup_id: str | None


@read_only
def get_summary(work: UnitOfWork, *, user_id: str) -> SummaryResponse:
    parameters = topups.build_open_topup_parameters(work, user_id) | {"now": work.now}
    row = _SummaryRow(*work.session.connection().execute(_SELECT_SUMMARY, parameters).one())
    tickets = queue_state.list_home_tickets(work, user_id) if row.has_tickets else []
    active_ticket = next(filter(_is_own_active_ticket, reversed(tickets)), None)
    is_locked = row.pin_locked_until and row.pin_locked_until > work.now
    topup = work.get_row(Transaction, row.topup_id) if row.topup_id else None
    return SummaryResponse(
        balance_cents=row.balance_cents,
        has_pin=row.has_pin,
        pin_locked_until=row.pin_locked_until if is_locked else None,
        active_ticket=active_ticket,
        other_tickets=[ticket for ticket in tickets if ticket is not active_ticket],
        open_orders=order_queries.list_open_orders(work, user_id) if row.has_open_orders else [],
        pending_topup=topups.build_topup_response(work, topup) if topup else None,
    )


def is_time_dependent(summary: SummaryResponse) -> bool:
    """Return whether `summary` holds a forecast or anything that expires."""
    return bool(
        summary.active_ticket
        or summary.other_tickets
        or summary.pending_topup
        or summary.pin_locked_until
    )


def _is_own_active_ticket(ticket: TicketResponse) -> bool:
    return ticket.companion_name is None and ticket.status in ACTIVE_STATUSES
