"""Support for one order. `orders.refunds` makes the operator's refunds."""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload

from plait.enums import WALLET_SOURCES, AuditAction, OrderStatus, PaymentSource, RefundStatus
from plait.errors.operator import RefundNotPendingError
from plait.models.orders import Order, Refund
from plait.models.salons import Salon
from plait.schemas.operator import OperatorOrderResponse, ReceiptMatchResponse, ReceiptSearchRequest
from plait.services.common import access, audit, notifications
from plait.services.common.operator_emails import send_owner_email
from plait.services.common.text_search import build_search_condition
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.operator import support_audit
from plait.services.orders import refunds
from plait.services.orders.responses import reload_order_response

MAX_MATCH_COUNT = 20


@transactional
def find_orders(
    work: UnitOfWork, *, actor_id: str, request: ReceiptSearchRequest
) -> list[ReceiptMatchResponse]:
    """Return the order with that receipt number at each salon whose name matches."""
    access.require_operator(work, actor_id)
    detail = f"{request.receipt_number}, {request.salon_name}"
    support_audit.record_action(work, AuditAction.ORDER_LOOKED_UP, actor_id, None, detail)
    orders = work.session.scalars(
        select(Order)
        .join(Order.salon)
        .where(Order.receipt_number == request.receipt_number)
        .where(build_search_condition(request.salon_name, Salon.search_key))
        .options(contains_eager(Order.salon), joinedload(Order.branch))
        .order_by(Salon.name, Salon.id)
        .limit(MAX_MATCH_COUNT)
    )
    return [
        ReceiptMatchResponse(
            order_id=order.id,
            salon_name=order.salon.name,
            branch_name=order.branch.name,
            paid_cents=order.paid_cents,
            created_at=order.created_at,
        )
        for order in orders
    ]


@transactional
def get_order(work: UnitOfWork, *, actor_id: str, order_id: str) -> OperatorOrderResponse:
    access.require_operator(work, actor_id)
    order = work.get_row(Order, order_id)
    support_audit.record_view(work, AuditAction.ORDER_LOOKED_UP, actor_id, order.user_id, order.id)
    return _load_order(work, actor_id, order)


@transactional
def decline_refund(
    work: UnitOfWork, *, actor_id: str, refund_id: str, reason: str
) -> OperatorOrderResponse:
    access.require_operator(work, actor_id)
    order = work.lock_row(Order, work.get_row(Refund, refund_id).order_id)
    access.require_independent_operator(work, actor_id, order.salon_id)
    refund = work.lock_row(Refund, refund_id)
    if refund.status is RefundStatus.COMPLETED:
        raise RefundNotPendingError
    if refund.status is RefundStatus.PENDING:
        refunds.decline_pending_refund(work, refund, reason)
        audit.record_action(
            work,
            AuditAction.REFUND_DECLINED,
            salon_id=order.salon_id,
            actor_id=actor_id,
            subject_user_id=order.user_id,
            detail=reason,
            amount_cents=refund.amount_cents,
        )
        _send_decline_notifications(work, order, reason)
    return _load_order(work, actor_id, order)


def _load_order(work: UnitOfWork, actor_id: str, order: Order) -> OperatorOrderResponse:
    # Only the salon can refund a counter payment.
    is_refundable = order.status is OrderStatus.PAID and order.paid_by is not PaymentSource.COUNTER
    has_closed_wallet = order.paid_by in WALLET_SOURCES and order.user.deleted_at is not None
    return OperatorOrderResponse(
        can_refund=is_refundable
        and not has_closed_wallet
        and refunds.can_refund_as_operator(work, actor_id, order),
        has_account=order.user.email is not None,
        order=reload_order_response(work, order),
    )


def _send_decline_notifications(work: UnitOfWork, order: Order, reason: str) -> None:
    operator_name = work.context.settings.operator_name
    notifications.notify_user(
        work,
        order.user_id,
        title="Your refund was declined",
        body=f"{operator_name} declined the refund from {order.salon.name}. Tap to see why.",
        data={"orderId": order.id},
    )
    send_owner_email(
        work,
        order.salon,
        subject=f"The refund of receipt {order.receipt_number} was declined",
        body=f"Nothing was charged to {order.salon.name}.\n\nReason: {reason}",
    )
