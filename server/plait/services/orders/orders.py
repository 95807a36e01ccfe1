"""Creating and cancelling orders. An order is never edited."""

from sqlalchemy import select

from plait.enums import AuditAction, OrderKind, OrderStatus
from plait.errors.orders import PriceReasonRequiredError
from plait.models.members import Member
from plait.models.orders import Order, ServiceCard
from plait.models.salons import Branch
from plait.models.visit_notes import VisitNote
from plait.schemas.checkout import CreateOrderRequest
from plait.schemas.orders import DeclineOrderRequest, OrderResponse
from plait.services.common import access, audit
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.orders import lifecycle, payment_sources, payments, visit_notes
from plait.services.orders.drafts import build_draft_order
from plait.services.orders.queries import reload_order
from plait.services.orders.responses import reload_order_response
from plait.services.orders.tickets import list_request_tickets

MAX_AUDIT_DETAIL_LENGTH = 200


@idempotent(reload_order)
def create_order(work: UnitOfWork, *, actor_id: str, request: CreateOrderRequest) -> str:
    staff = access.require_branch_staff(work, actor_id, request.branch_id)
    branch = work.lock_row(Branch, request.branch_id)
    tickets = list_request_tickets(work, branch, request)
    order = build_draft_order(work, branch, request, OrderKind.SERVICES, tickets)
    _preselect_source(work, order, request)
    lifecycle.require_price_permission(order, actor_id)

    lifecycle.open_order(work, order)
    visit_notes.insert_notes(work, order, request.visit_notes)
    _record_price_changes(work, order, actor_id)
    for ticket in tickets:
        ticket.no_charge_reason = None
    if request.counter_payment:
        payments.pay_at_counter(work, order, staff, request.counter_payment)
        check_expected_amount(request.expected_amount_cents, order.paid_cents)
    else:
        check_expected_amount(request.expected_amount_cents, order.member_total_cents)
        lifecycle.send_order_notification(work, order)
    return order.id


@transactional
def cancel_order(work: UnitOfWork, *, actor_id: str, order_id: str) -> OrderResponse:
    order, _ = lifecycle.lock_open_order_as_staff(work, actor_id, order_id)
    _mark_order_cancelled(work, order, is_declined=False)
    return reload_order_response(work, order)


@transactional
def decline_order(
    work: UnitOfWork, *, user_id: str, order_id: str, request: DeclineOrderRequest
) -> OrderResponse:
    order = lifecycle.lock_open_order_as_customer(work, user_id, order_id)
    _mark_order_cancelled(work, order, is_declined=True)
    if request.was_absent:
        _block_salon(work, order.salon_id, user_id)
    return reload_order_response(work, order)


def _block_salon(work: UnitOfWork, salon_id: str, user_id: str) -> None:
    work.lock_row(Member, (salon_id, user_id)).is_salon_blocked = True
    open_orders = select(Order).filter_by(
        user_id=user_id, salon_id=salon_id, status=OrderStatus.OPEN
    )
    for order in work.session.scalars(open_orders.with_for_update()).all():
        _mark_order_cancelled(work, order, is_declined=True)
    # These notes describe someone else's visit, so no draft may copy them.
    is_cancelled = VisitNote.order.has(salon_id=salon_id, status=OrderStatus.CANCELLED)
    visit_notes.delete_notes(work, (VisitNote.user_id == user_id) & is_cancelled)


def _mark_order_cancelled(work: UnitOfWork, order: Order, *, is_declined: bool) -> None:
    order.status = OrderStatus.CANCELLED
    order.is_declined = is_declined
    order.cancelled_day = lifecycle.get_current_branch_day(work, order)
    order.tickets.clear()
    lifecycle.publish_order(work, order)


def _preselect_source(work: UnitOfWork, order: Order, request: CreateOrderRequest) -> None:
    """Check ownership only. Eligibility can change, so the payment checks it."""
    if request.service_card_id:
        card = work.get_row(ServiceCard, request.service_card_id)
        payment_sources.require_customer_card(order, card)
        order.preselected_card_id = card.id
    if request.user_coupon_id:
        user_coupon = payment_sources.get_customer_coupon(work, order, request.user_coupon_id)
        order.preselected_coupon_id = user_coupon.coupon_id


def _record_price_changes(work: UnitOfWork, order: Order, actor_id: str) -> None:
    for line in order.lines:
        if line.price_cents == line.listed_price_cents:
            continue
        if line.price_reason is None:
            raise PriceReasonRequiredError(service_name=line.name)
        audit.record_action(
            work,
            AuditAction.LINE_PRICE_CHANGED,
            salon_id=order.salon_id,
            actor_id=actor_id,
            subject_user_id=order.user_id,
            detail=f"{line.name} · {line.price_reason}"[:MAX_AUDIT_DETAIL_LENGTH],
            amount_cents=line.price_cents,
            previous_amount_cents=line.listed_price_cents,
        )
