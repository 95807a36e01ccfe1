"""Creating and cancelling bills. A bill is never edited."""

from sqlalchemy import select

from plait.enums import OrderKind, OrderStatus
from plait.errors.base import NotFoundError
from plait.errors.orders import TicketAlreadyBilledError
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.schemas.checkout import CreateOrderRequest
from plait.schemas.orders import OrderResponse
from plait.services import access, order_lifecycle, payment_sources
from plait.services.idempotency import idempotent
from plait.services.order_drafts import build_draft_order
from plait.services.order_responses import reload_order_response
from plait.services.unit_of_work import UnitOfWork, transactional


@idempotent
def create_bill(work: UnitOfWork, *, user_id: str, request: CreateOrderRequest) -> OrderResponse:
    access.require_branch_staff(work, user_id, request.branch_id)
    branch = work.lock_row(Branch, request.branch_id)
    order = build_draft_order(work, branch, request, OrderKind.SERVICES)
    _preselect_source(work, order, request)
    if request.ticket_id:
        _attach_ticket(work, order, request.ticket_id)

    order_lifecycle.lock_customer(work, order)
    order_lifecycle.insert_order(work, order)
    order_lifecycle.send_bill_notification(work, order)
    return reload_order_response(work, order)


@transactional
def cancel_bill(work: UnitOfWork, *, user_id: str, order_id: str) -> OrderResponse:
    order, _ = order_lifecycle.lock_open_order_as_staff(work, user_id, order_id)
    return _mark_order_cancelled(work, order)


@transactional
def decline_bill(work: UnitOfWork, *, user_id: str, order_id: str) -> OrderResponse:
    order = order_lifecycle.lock_open_order_as_customer(work, user_id, order_id)
    order.is_declined = True
    return _mark_order_cancelled(work, order)


def _mark_order_cancelled(work: UnitOfWork, order: Order) -> OrderResponse:
    order.status = OrderStatus.CANCELLED
    order_lifecycle.publish_order(work, order)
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
    # Only the latest counts, so that staff can replace the cancelled remainder of a split bill.
    latest_bill = work.session.scalar(
        select(Order)
        .where(Order.ticket_id == ticket_id)
        .order_by(Order.created_at.desc(), Order.id.desc())
    )
    if latest_bill and latest_bill.status in (OrderStatus.OPEN, OrderStatus.PAID):
        raise TicketAlreadyBilledError(order_id=latest_bill.id)
    order.ticket_id = ticket_id
