"""The steps that every way of opening, paying or closing an order shares."""

from datetime import date

from sqlalchemy import func, select

from plait.enums import OrderStatus
from plait.errors import orders as errors
from plait.errors.base import NotFoundError
from plait.errors.ledger import AccountDeletedError
from plait.models.members import Member
from plait.models.orders import Order
from plait.models.staff import Staff
from plait.models.wallets import Wallet
from plait.rules.branch_time import get_branch_day, get_branch_day_start, get_local_date
from plait.services.common import access, notifications
from plait.services.common.change_tracking import record_change
from plait.services.common.channels import (
    get_order_channel,
    get_summary_channel,
)
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.unit_of_work import UnitOfWork

# For one salon and one account. They bound the notifications that a salon can send to a customer.
MAX_OPEN_ORDERS = 5
MAX_DAILY_ORDERS = 20


def open_order(work: UnitOfWork, order: Order) -> None:
    """Insert the draft `order`, if its salon may bill its customer."""
    # These locks stop an account deletion or a guest merge from removing the customer.
    wallet = work.lock_optional_row(Wallet, order.user_id)
    if wallet and wallet.closed_at:
        raise AccountDeletedError
    if work.lock_row(Member, (order.salon_id, order.user_id)).is_salon_blocked:
        raise errors.OrdersBlockedError
    if wallet:
        _check_order_limits(work, order)
    insert_order(work, order)


def _check_order_limits(work: UnitOfWork, order: Order) -> None:
    day_start = get_branch_day_start(get_current_branch_day(work, order), order.branch.time_zone)
    count = select(func.count()).where(
        Order.user_id == order.user_id, Order.salon_id == order.salon_id
    )
    open_count = count.where(Order.status == OrderStatus.OPEN)
    daily_count = count.where(Order.created_at >= day_start, Order.parent_order_id.is_(None))
    if work.session.scalars(open_count).one() >= MAX_OPEN_ORDERS:
        raise errors.OpenOrderLimitError(max_count=MAX_OPEN_ORDERS)
    if work.session.scalars(daily_count).one() >= MAX_DAILY_ORDERS:
        raise errors.DailyOrderLimitError(max_count=MAX_DAILY_ORDERS)


def require_price_permission(order: Order, actor_id: str) -> None:
    """Refuse a changed price if `order` or one of its tickets is that of `actor_id`."""
    customer_ids = {order.user_id}
    for ticket in order.tickets:
        customer_ids |= {ticket.user_id, ticket.holder_user_id}
    has_changed_price = any(line.price_cents != line.listed_price_cents for line in order.lines)
    if has_changed_price and actor_id in customer_ids:
        raise errors.OwnPriceChangeError


def insert_order(work: UnitOfWork, order: Order) -> None:
    order.created_at = work.now
    # A service or stylist of the order may have been deleted since it was read.
    work.retry_on_key_violation()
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
    # A refund can change what `order` shows without writing its row.
    record_change(work.session, order)
    work.publish_after_commit(get_order_channel(order.id))
    work.publish_after_commit(get_summary_channel(order.user_id))
    publish_branch_change(work, order.branch_id)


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
        raise errors.OrderCancelledError
    if order.status is not OrderStatus.OPEN:
        raise errors.OrderAlreadyPaidError


def get_current_date(work: UnitOfWork, order: Order) -> date:
    """Return today on the calendar of the order's branch."""
    return get_local_date(work.now, order.branch.time_zone)


def get_current_branch_day(work: UnitOfWork, order: Order) -> date:
    return get_branch_day(work.now, order.branch.time_zone)
