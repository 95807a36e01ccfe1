"""Refunding lines of an order to the source that paid them."""

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import (
    WALLET_SOURCES,
    AuditAction,
    OrderKind,
    OrderLineKind,
    OrderStatus,
    PaymentSource,
    RefundStatus,
)
from plait.errors import orders as errors
from plait.errors.base import NotFoundError
from plait.errors.ledger import RefundCreditLimitError
from plait.errors.records import RecordType
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, Refund, RefundLine, ServiceCard
from plait.models.staff import Staff
from plait.models.users import User
from plait.schemas.orders import OrderResponse
from plait.schemas.payments import RefundOrderRequest
from plait.services.common import access, audit, notifications
from plait.services.common.amounts import check_expected_amount, format_money
from plait.services.common.idempotency import IdempotencyKey, idempotent
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.ledger import ledger
from plait.services.orders import lifecycle, permissions
from plait.services.orders.queries import reload_order
from plait.services.wallet import wallets


def refund_order(
    context: AppContext,
    key: IdempotencyKey,
    *,
    actor_id: str,
    order_id: str,
    request: RefundOrderRequest,
) -> OrderResponse:
    try:
        return _commit_refund(context, key, actor_id=actor_id, order_id=order_id, request=request)
    except RefundCreditLimitError:
        # The refusal rolled its transaction back, so the pending refund needs one of its own.
        _commit_pending_refund(context, order_id=order_id, request=request)
        raise


def decline_pending_refund(work: UnitOfWork, refund: Refund, reason: str) -> None:
    """Make the lines of `refund` refundable again. The caller holds the lock of its order."""
    refund.status = RefundStatus.DECLINED
    refund.decline_reason = reason
    refund.lines.clear()
    lifecycle.publish_order(work, refund.order)


def complete_pending_refunds(work: UnitOfWork, user_id: str) -> None:
    """Credit the open wallet of `user_id` with each pending refund, past any credit limit."""
    order_ids = (
        select(Refund.order_id)
        .join(Order)
        .where(Order.user_id == user_id, Refund.status == RefundStatus.PENDING)
    )
    for order_id in work.session.scalars(order_ids).all():
        order = work.lock_row(Order, order_id)
        if order.pending_refund:
            request = RefundOrderRequest(reason=order.pending_refund.reason)
            refund = _prepare_refund(work, order, request)
            _complete_refund(work, refund, actor_id=user_id, staff=None)


@idempotent(reload_order)
def _commit_refund(
    work: UnitOfWork, *, actor_id: str, order_id: str, request: RefundOrderRequest
) -> str:
    order = work.lock_row(Order, order_id)
    staff = None
    if not can_refund_as_operator(work, actor_id, order):
        staff = access.require_branch_staff(work, actor_id, order.branch_id)
        permissions.require_refund_permission(work, staff, order)
    refund = _prepare_refund(work, order, request)
    _complete_refund(work, refund, actor_id=actor_id, staff=staff)
    return order.id


@transactional
def _commit_pending_refund(work: UnitOfWork, *, order_id: str, request: RefundOrderRequest) -> None:
    order = work.lock_row(Order, order_id)
    _prepare_refund(work, order, request)
    lifecycle.publish_order(work, order)


def can_refund_as_operator(work: UnitOfWork, actor_id: str, order: Order) -> bool:
    """False for an operator's own order, and at their salon, where they refund as its staff."""
    return (
        work.get_row(User, actor_id).is_operator
        and order.user_id != actor_id
        and access.find_employer_id(work, actor_id) != order.salon_id
    )


def _prepare_refund(work: UnitOfWork, order: Order, request: RefundOrderRequest) -> Refund:
    """Create or update the pending refund of the locked `order`, at the current amounts."""
    if order.status is OrderStatus.REFUNDED:
        raise errors.OrderAlreadyRefundedError
    if order.status is not OrderStatus.PAID:
        raise errors.OrderNotPaidError
    # The lock order puts the wallet before the card and the coupon.
    if order.paid_by in WALLET_SOURCES:
        wallets.lock_open_wallet(work, order.user_id)
    if order.service_card_id and work.lock_row(ServiceCard, order.service_card_id).closed_at:
        raise errors.CardClosedError
    amounts = _select_amounts(order, request.line_ids)
    check_expected_amount(request.expected_amount_cents, sum(amounts.values()))

    refund = order.pending_refund or Refund(
        branch_id=order.branch_id,
        status=RefundStatus.PENDING,
        requested_at=work.now,
        lines=[RefundLine(order_line_id=line_id) for line_id in amounts],
    )
    for refund_line in refund.lines:
        refund_line.amount_cents = amounts[refund_line.order_line_id]
    tip_ids = [line.id for line in order.lines if line.kind is OrderLineKind.TIP]
    refund.amount_cents = sum(amounts.values())
    refund.tip_cents = sum(amounts.get(line_id, 0) for line_id in tip_ids)
    refund.reason = request.reason
    if order.paid_by is PaymentSource.COUNTER:
        refund.counter_method = request.method or order.counter_method
    refund.order = order
    return work.insert_row(refund)


def _select_amounts(order: Order, line_ids: list[str] | None) -> dict[str, int]:
    """Return the refundable cents of `line_ids`, or of every refundable line for None."""
    amounts = order.get_refundable_amounts()
    if line_ids is None:
        return amounts
    if not set(line_ids) <= {line.id for line in order.lines}:
        raise NotFoundError(record_type=RecordType.ORDER_LINE)
    if order.pending_refund and set(line_ids) != amounts.keys():
        raise errors.RefundPendingError
    if not set(line_ids) <= amounts.keys():
        raise errors.LineAlreadyRefundedError
    return {line_id: amounts[line_id] for line_id in line_ids}


def _complete_refund(
    work: UnitOfWork, refund: Refund, *, actor_id: str, staff: Staff | None
) -> None:
    """Reverse the payment of `refund.lines`. Without `staff`, no credit limit applies."""
    order = refund.order
    refund.status = RefundStatus.COMPLETED
    refund.staff_id = staff.id if staff else None
    refund.completed_at = work.now
    refund.branch_day = lifecycle.get_current_branch_day(work, order)
    if sum(len(row.lines) for row in order.refunds) == len(order.lines):
        _mark_order_refunded(work, order, refund.reason)
    if order.paid_by in WALLET_SOURCES:
        ledger.record_refund(work, order, refund.amount_cents, is_by_operator=staff is None)

    audit.record_action(
        work,
        AuditAction.ORDER_REFUNDED,
        salon_id=order.salon_id,
        actor_id=actor_id,
        subject_user_id=order.user_id,
        detail=refund.reason,
        amount_cents=refund.amount_cents,
        previous_amount_cents=order.paid_cents,
    )
    notifications.notify_user(
        work,
        order.user_id,
        title=f"Refund from {order.salon.name}",
        body=_describe_refund(work, refund),
        data={"orderId": order.id},
    )
    lifecycle.publish_order(work, order)


def _mark_order_refunded(work: UnitOfWork, order: Order, reason: str) -> None:
    """Reverse what belongs to the whole of `order`: its card, its coupon and its tickets."""
    order.status = OrderStatus.REFUNDED
    if order.service_card and order.kind is OrderKind.CARD_SALE:
        order.service_card.closed_at = work.now
    elif order.service_card:
        order.service_card.uses_left += 1
    if order.coupon_id:
        work.lock_row(Coupon, order.coupon_id).used_count -= 1
        for user_coupon in work.session.scalars(
            select(UserCoupon).filter_by(used_order_id=order.id)
        ):
            user_coupon.used_order_id = None
    # The visit can be billed again, but does not wait for that in the list of unbilled tickets.
    for ticket in order.tickets:
        ticket.no_charge_reason = reason
    order.tickets.clear()


def _describe_refund(work: UnitOfWork, refund: Refund) -> str:
    order = refund.order
    if order.paid_by is PaymentSource.SERVICE_CARD:
        return "1 visit is back on your service card."
    destination = "to your Plait balance" if order.paid_by in WALLET_SOURCES else "at the counter"
    text = f"{format_money(work, refund.amount_cents)} was refunded {destination}."
    return f"{text} Your service card is closed." if order.kind is OrderKind.CARD_SALE else text
