"""The steps that every way of opening, paying or closing an order shares."""

from datetime import date

from plait.enums import AuditAction, OrderStatus, PaymentSource
from plait.errors.base import NotFoundError
from plait.errors.ledger import AccountDeletedError
from plait.errors.orders import CardExpiredError, OrderAlreadyPaidError, OrderCancelledError
from plait.models.members import Member
from plait.models.orders import Order, ServiceCard
from plait.models.staff import Staff
from plait.models.wallets import Wallet
from plait.rules.branch_time import get_branch_day, get_local_date
from plait.services.common import access, audit, memberships, notifications
from plait.services.common.channels import get_order_channel, get_summary_channel
from plait.services.common.unit_of_work import UnitOfWork


def lock_customer(work: UnitOfWork, order: Order) -> None:
    """Stop an account deletion or a guest merge from removing the customer of a new `order`."""
    wallet = work.lock_optional_row(Wallet, order.user_id)
    if wallet and wallet.closed_at:
        raise AccountDeletedError
    work.lock_row(Member, (order.salon_id, order.user_id))


def insert_order(work: UnitOfWork, order: Order) -> None:
    order.created_at = work.now
    work.insert_row(order)
    publish_order(work, order)


def send_order_notification(work: UnitOfWork, order: Order) -> None:
    notifications.notify_user(
        work,
        order.user_id,
        title="Your bill is ready",
        body=f"{order.salon.name} has sent you a bill. Tap to review and pay.",
        data={"orderId": order.id},
    )


def publish_order(work: UnitOfWork, order: Order) -> None:
    work.publish_after_commit(get_order_channel(order.id))
    work.publish_after_commit(get_summary_channel(order.user_id))


def require_order_customer(order: Order, user_id: str) -> None:
    if order.user_id != user_id:
        raise NotFoundError


def lock_open_order_as_customer(work: UnitOfWork, user_id: str, order_id: str) -> Order:
    order = work.lock_row(Order, order_id)
    require_order_customer(order, user_id)
    _check_order_is_open(order)
    return order


def lock_open_order_as_staff(work: UnitOfWork, actor_id: str, order_id: str) -> tuple[Order, Staff]:
    order = work.lock_row(Order, order_id)
    staff = access.require_branch_staff(work, actor_id, order.branch_id)
    _check_order_is_open(order)
    return order, staff


def _check_order_is_open(order: Order) -> None:
    if order.status is OrderStatus.CANCELLED:
        raise OrderCancelledError
    if order.status is not OrderStatus.OPEN:
        raise OrderAlreadyPaidError


def get_current_date(work: UnitOfWork, order: Order) -> date:
    """Return today on the calendar of the order's branch."""
    return get_local_date(work.now, order.branch.time_zone)


def mark_order_paid(
    work: UnitOfWork, order: Order, paid_by: PaymentSource, paid_cents: int
) -> None:
    order.status = OrderStatus.PAID
    order.paid_by = paid_by
    order.total_cents = paid_cents
    order.paid_at = work.now
    order.paid_day = get_branch_day(order.paid_at, order.branch.time_zone)
    if order.card_uses:
        _create_sold_card(work, order, order.card_uses)
    else:
        memberships.record_visit(work, order.salon_id, order.user_id, order.paid_at)
    publish_order(work, order)


def _create_sold_card(work: UnitOfWork, order: Order, uses_total: int) -> None:
    if order.card_expires_at and order.card_expires_at < get_current_date(work, order):
        raise CardExpiredError
    [line] = order.lines
    order.service_card = ServiceCard(
        user_id=order.user_id,
        salon_id=order.salon_id,
        service_id=line.service_id,
        uses_total=uses_total,
        uses_left=uses_total,
        expires_at=order.card_expires_at,
        created_at=work.now,
    )
    audit.record_action(
        work,
        AuditAction.CARD_ISSUED,
        salon_id=order.salon_id,
        actor_id=work.get_row(Staff, order.staff_id).user_id,
        subject_user_id=order.user_id,
        detail=line.service_name,
        amount_cents=order.total_cents,
    )
