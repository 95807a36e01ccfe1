"""Refunding a whole order to the source that paid it."""

from sqlalchemy import update

from plait.context import AppContext
from plait.enums import WALLET_SOURCES, AuditAction, OrderKind, OrderStatus
from plait.errors.ledger import RefundCreditLimitError
from plait.errors.orders import (
    CardClosedError,
    OrderAlreadyRefundedError,
    OrderNotPaidError,
    RefundRequiresOwnerError,
)
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, ServiceCard
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.branch_time import get_branch_day
from plait.schemas.orders import OrderResponse
from plait.services.common import access, audit
from plait.services.common.idempotency import IdempotencyKey, idempotent
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.ledger import ledger
from plait.services.orders.lifecycle import publish_order
from plait.services.orders.queries import reload_order
from plait.services.wallet import wallets


def refund_order(
    context: AppContext, key: IdempotencyKey, *, actor_id: str, order_id: str, reason: str
) -> OrderResponse:
    try:
        return _commit_refund(context, key, actor_id=actor_id, order_id=order_id, reason=reason)
    except RefundCreditLimitError:
        # The refusal rolled its transaction back, so the mark needs one of its own.
        _mark_refund_blocked(context, order_id=order_id, reason=reason)
        raise


@idempotent(reload_order)
def _commit_refund(work: UnitOfWork, *, actor_id: str, order_id: str, reason: str) -> str:
    order = work.lock_row(Order, order_id)
    is_by_operator = _acts_as_operator(work, actor_id, order)
    staff = None if is_by_operator else _require_refunding_staff(work, actor_id, order)
    if order.status is OrderStatus.REFUNDED:
        raise OrderAlreadyRefundedError
    if order.status is not OrderStatus.PAID:
        raise OrderNotPaidError

    order.refunded_cents = _reverse_payment(work, order, is_by_operator=is_by_operator)
    order.refund_staff_id = staff.id if staff else None
    _mark_order_refunded(work, order, actor_id=actor_id, reason=reason)
    return order.id


def _acts_as_operator(work: UnitOfWork, user_id: str, order: Order) -> bool:
    """An operator who works at the salon refunds as its staff, within its credit limit."""
    if not work.get_row(User, user_id).is_operator:
        return False
    staff = access.find_active_staff(work, user_id)
    return staff is None or staff.salon_id != order.salon_id


def _require_refunding_staff(work: UnitOfWork, actor_id: str, order: Order) -> Staff:
    staff = access.require_branch_staff(work, actor_id, order.branch_id)
    access.require_cashier(staff, order.user_id)
    branch_day = get_branch_day(work.now, order.branch.time_zone)
    if order.paid_day and order.paid_day < branch_day and not staff.is_owner:
        raise RefundRequiresOwnerError
    return staff


def _reverse_payment(work: UnitOfWork, order: Order, *, is_by_operator: bool) -> int:
    """Give back what the payment of `order` took, and return the money refunded."""
    # The lock order puts the wallet before the card and the coupon.
    if order.paid_by in WALLET_SOURCES:
        wallets.lock_open_wallet(work, order.user_id)
    if order.service_card_id:
        _reverse_card_change(work, order, work.lock_row(ServiceCard, order.service_card_id))
    if order.coupon_id:
        work.lock_row(Coupon, order.coupon_id).used_count -= 1
        work.session.execute(
            update(UserCoupon)
            .where(UserCoupon.used_order_id == order.id)
            .values(used_order_id=None)
        )
    amount_cents = order.get_refundable_cents()
    if order.paid_by in WALLET_SOURCES:
        ledger.record_refund(work, order, amount_cents, is_by_operator=is_by_operator)
    return amount_cents


def _reverse_card_change(work: UnitOfWork, order: Order, card: ServiceCard) -> None:
    if card.closed_at:
        raise CardClosedError
    if order.kind is OrderKind.CARD_SALE:
        card.closed_at = work.now
    else:
        card.uses_left += 1


def _mark_order_refunded(work: UnitOfWork, order: Order, *, actor_id: str, reason: str) -> None:
    order.status = OrderStatus.REFUNDED
    order.refunded_at = work.now
    order.refunded_day = get_branch_day(order.refunded_at, order.branch.time_zone)
    order.refund_reason = reason
    order.refund_blocked_at = None
    audit.record_action(
        work,
        AuditAction.ORDER_REFUNDED,
        salon_id=order.salon_id,
        actor_id=actor_id,
        subject_user_id=order.user_id,
        detail=reason,
        amount_cents=order.refunded_cents,
    )
    publish_order(work, order)


@transactional
def _mark_refund_blocked(work: UnitOfWork, *, order_id: str, reason: str) -> None:
    order = work.lock_row(Order, order_id)
    if order.status is OrderStatus.PAID:
        wallets.lock_open_wallet(work, order.user_id)
        order.refund_blocked_at = order.refund_blocked_at or work.now
        order.refund_reason = reason
        publish_order(work, order)


def withdraw_blocked_refunds(work: UnitOfWork, user_id: str) -> None:
    """Remove a closing wallet's refunds from the operator's list: none can succeed any more."""
    work.session.execute(
        update(Order)
        .where(Order.user_id == user_id, Order.refund_blocked_at.is_not(None))
        .values(refund_blocked_at=None, refund_reason=None)
    )
