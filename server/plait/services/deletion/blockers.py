"""What must be finished before an account can be deleted."""

from sqlalchemy import select

from plait.enums import OrderKind, OrderStatus, RefundStatus
from plait.models.imports import MemberImport
from plait.models.orders import Order, Refund, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.settlement import SalonAccount
from plait.models.wallets import Wallet
from plait.schemas.account import DeletionBlocker, DeletionBlockerReason
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.imports.imports import PROGRESS_TIMEOUT
from plait.services.queue.state import SELECT_HOME_TICKETS
from plait.services.reports.unused_visits import build_usable_card_filter
from plait.services.wallet import pin_reset_limits

_RecordIdsByReason = dict[DeletionBlockerReason, str | None]


def list_blockers(
    work: UnitOfWork, wallet: Wallet, withdrawal_cents: int, owned_salon_id: str | None
) -> list[DeletionBlocker]:
    record_ids = _find_customer_blockers(work, wallet, withdrawal_cents)
    if owned_salon_id:
        record_ids |= _find_owner_blockers(work, owned_salon_id)
    blockers = [
        DeletionBlocker(reason=reason, record_id=record_id)
        for reason, record_id in record_ids.items()
        if record_id
    ]
    if ends_at := pin_reset_limits.get_limit_end(wallet, work.now):
        reason = DeletionBlockerReason.RECENT_PIN_RESET
        blockers.append(DeletionBlocker(reason=reason, record_id=wallet.user_id, ends_at=ends_at))
    return blockers


def _find_customer_blockers(
    work: UnitOfWork, wallet: Wallet, withdrawal_cents: int
) -> _RecordIdsByReason:
    user_id = wallet.user_id
    held_tickets = SELECT_HOME_TICKETS.subquery()
    tickets = (
        select(QueueTicket.id)
        .join(held_tickets, held_tickets.c.id == QueueTicket.id)
        .where(QueueTicket.is_active_at(work.now))
        .params(user_id=user_id, now=work.now)
    )
    orders = select(Order.id).where(Order.user_id == user_id, Order.status == OrderStatus.OPEN)
    record_ids = {
        DeletionBlockerReason.ACTIVE_TICKET: work.session.scalar(tickets.limit(1)),
        DeletionBlockerReason.OPEN_BILL: work.session.scalar(orders.limit(1)),
    }
    if withdrawal_cents and wallet.pin_hash is None:
        record_ids[DeletionBlockerReason.PIN_NOT_SET] = user_id
    return record_ids


def _find_owner_blockers(work: UnitOfWork, salon_id: str) -> _RecordIdsByReason:
    # An imported card has no sale that the owner could refund.
    cards = (
        select(ServiceCard.id)
        .join_from(Order, Order.service_card)
        .where(Order.kind == OrderKind.CARD_SALE, build_usable_card_filter(work, salon_id))
    )
    refunded_orders = (
        select(Order.id)
        .join(Refund)
        .where(Refund.status == RefundStatus.PENDING, Order.salon_id == salon_id)
    )
    imports = select(MemberImport.id).where(
        MemberImport.running_salon_id == salon_id,
        MemberImport.updated_at > work.now - PROGRESS_TIMEOUT,
    )
    branches = select(Branch.id).where(Branch.salon_id == salon_id, Branch.active)
    is_settled = work.get_row(SalonAccount, salon_id).owed_cents == 0
    return {
        DeletionBlockerReason.UNUSED_SALON_CARDS: work.session.scalar(cards.limit(1)),
        DeletionBlockerReason.PENDING_SALON_REFUND: work.session.scalar(refunded_orders.limit(1)),
        DeletionBlockerReason.RUNNING_IMPORT: work.session.scalar(imports),
        DeletionBlockerReason.ACTIVE_BRANCHES: work.session.scalar(branches.limit(1)),
        DeletionBlockerReason.UNSETTLED_SALON: None if is_settled else salon_id,
    }
