"""Creating and cancelling orders. An order is never edited."""

from sqlalchemy import select

from plait.enums import OrderKind, OrderStatus
from plait.errors.base import NotFoundError
from plait.errors.orders import TicketAlreadyBilledError
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.schemas.checkout import CreateOrderRequest
from plait.schemas.orders import OrderResponse
from plait.services.common import access
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.orders import lifecycle, payment_sources
from plait.services.orders.drafts import build_draft_order
from plait.services.orders.queries import reload_order
from plait.services.orders.responses import reload_order_response


@idempotent(reload_order)
def create_order(work: UnitOfWork, *, actor_id: str, request: CreateOrderRequest) -> str:
    access.require_branch_staff(work, actor_id, request.branch_id)
    branch = work.lock_row(Branch, request.branch_id)
    order = build_draft_order(work, branch, request, OrderKind.SERVICES)
    _preselect_source(work, order, request)
    if request.ticket_id:
        _attach_ticket(work, order, request.ticket_id)

    lifecycle.lock_customer(work, order)
    lifecycle.insert_order(work, order)
    lifecycle.send_order_notification(work, order)
    return order.id


@transactional
def cancel_order(work: UnitOfWork, *, actor_id: str, order_id: str) -> OrderResponse:
    order, _ = lifecycle.lock_open_order_as_staff(work, actor_id, order_id)
    return _mark_order_cancelled(work, order)


@transactional
def decline_order(work: UnitOfWork, *, user_id: str, order_id: str) -> OrderResponse:
    order = lifecycle.lock_open_order_as_customer(work, user_id, order_id)
    order.is_declined = True
    return _mark_order_cancelled(work, order)


def _mark_order_cancelled(work: UnitOfWork, order: Order) -> OrderResponse:
    order.status = OrderStatus.CANCELLED
    lifecycle.publish_order(work, order)
    return reload_order_response(work, order)


def _preselect_source(work: UnitOfWork, order: Order, request: CreateOrderRequest) -> None:
    """Check ownership only. Eligibility can change, so the payment checks it."""
    if request.service_card_id:
        card = work.get_row(ServiceCard, request.service_card_id)
        payment_sources.require_customer_card(order, card)
        order.preselected_card_id = card.id
    if request.user_coupon_id:
        user_coupon = payment_sources.get_customer_coupon(work, order, request.user_coupon_id)
        order.preselected_coupon_id = user_coupon.coupon_id


def _attach_ticket(work: UnitOfWork, order: Order, ticket_id: str) -> None:
    ticket = work.get_row(QueueTicket, ticket_id)
    if (ticket.branch_id, ticket.user_id) != (order.branch_id, order.user_id):
        raise NotFoundError
    # Only the latest counts, so that staff can replace the cancelled remainder of a split order.
    latest_order = work.session.scalar(
        select(Order)
        .where(Order.ticket_id == ticket_id)
        .order_by(Order.created_at.desc(), Order.id.desc())
    )
    if latest_order and latest_order.status in (OrderStatus.OPEN, OrderStatus.PAID):
        raise TicketAlreadyBilledError(order_id=latest_order.id)
    order.ticket_id = ticket_id
