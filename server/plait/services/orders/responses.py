"""Conversion of orders to responses, in three SQL statements for any number of orders."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from plait.enums import PaymentSource, RefundStatus
from plait.models.orders import Order, OrderLine, Refund
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.rules.pricing import calculate_included_tax
from plait.schemas.orders import OrderLineResponse, OrderRefundResponse, OrderResponse
from plait.schemas.photos import build_cover_url, build_optional_photo_url
from plait.services.common.unit_of_work import UnitOfWork

# Loads every relationship that `build_order_response` reads.
SELECT_ORDERS = select(Order).options(
    joinedload(Order.salon),
    joinedload(Order.branch).load_only(Branch.name, Branch.photo_keys, Branch.time_zone),
    joinedload(Order.user),
    joinedload(Order.coupon),
    joinedload(Order.service_card),
    joinedload(Order.remainder_order).load_only(Order.id),
    selectinload(Order.lines).options(
        joinedload(OrderLine.staff).joinedload(Staff.user),
        joinedload(OrderLine.ticket).load_only(QueueTicket.user_id).joinedload(QueueTicket.user),
    ),
    selectinload(Order.refunds).joinedload(Refund.lines),
)


def reload_order_response(work: UnitOfWork, order: Order) -> OrderResponse:
    """Return the response for `order` with the changes of the current transaction."""
    statement = SELECT_ORDERS.where(Order.id == order.id)
    work.session.flush()
    work.session.expire_all()
    return build_order_response(work.session.scalars(statement).one())


def build_order_response(order: Order) -> OrderResponse:
    is_redemption = order.paid_by is PaymentSource.SERVICE_CARD
    total_cents = order.paid_cents if order.paid_at else order.member_total_cents
    sale_cents = total_cents - order.tip_cents
    completed_refunds = [row for row in order.refunds if row.status is RefundStatus.COMPLETED]
    latest_refund = completed_refunds[-1] if completed_refunds else None
    current_refund = order.pending_refund or latest_refund
    return OrderResponse(
        id=order.id,
        kind=order.kind,
        status=order.status,
        salon_id=order.salon_id,
        salon_name=order.salon.name,
        branch_id=order.branch_id,
        branch_name=order.branch.name,
        time_zone=order.branch.time_zone,
        cover_url=build_cover_url(order.branch.photo_keys),
        user_id=order.user_id,
        customer_name=order.user.display_name,
        is_guest=order.user.is_guest,
        staff_id=order.staff_id,
        ticket_id=order.ticket_id,
        parent_order_id=order.parent_order_id,
        remainder_order_id=order.remainder_order.id if order.remainder_order else None,
        lines=_build_line_responses(order),
        total_cents=total_cents,
        standard_total_cents=order.standard_total_cents,
        discount_cents=order.discount_cents,
        savings_cents=0 if is_redemption else order.standard_total_cents - sale_cents,
        coupon_title=order.coupon.title if order.coupon else None,
        service_card_id=order.service_card_id,
        card_uses=order.card_uses,
        card_uses_left=order.service_card.uses_left if order.service_card else None,
        card_expires_at=order.card_expires_at,
        created_at=order.created_at,
        is_declined=order.is_declined,
        paid_by=order.paid_by,
        counter_method=order.counter_method,
        paid_at=order.paid_at,
        tip_cents=order.tip_cents,
        receipt_number=order.receipt_number,
        branch_address=order.branch_address,
        tax_number=order.tax_number,
        tax_rate_basis_points=order.tax_rate_basis_points,
        tax_cents=calculate_included_tax(sale_cents, order.tax_rate_basis_points or 0),
        refunds=[_build_refund_response(order, refund) for refund in order.refunds],
        refundable_cents=order.get_refundable_cents(),
        refunded_cents=sum(refund.amount_cents for refund in completed_refunds),
        refunded_at=latest_refund.completed_at if latest_refund else None,
        refund_reason=current_refund.reason if current_refund else None,
        refund_blocked_at=order.pending_refund.requested_at if order.pending_refund else None,
    )


def _build_line_responses(order: Order) -> list[OrderLineResponse]:
    refundable_amounts = order.get_refundable_amounts()
    refunded_amounts = {
        row.order_line_id: row.amount_cents
        for refund in order.refunds
        if refund.status is RefundStatus.COMPLETED
        for row in refund.lines
    }
    return [
        OrderLineResponse(
            id=line.id,
            kind=line.kind,
            service_id=line.service_id,
            service_name=line.name,
            category=line.category,
            staff_id=line.staff_id,
            staff_name=line.staff.user.display_name,
            staff_photo_url=build_optional_photo_url(line.staff.photo_key),
            visitor_name=_get_visitor_name(order, line.ticket),
            listed_price_cents=line.listed_price_cents,
            price_cents=line.price_cents,
            member_price_cents=line.member_price_cents,
            price_reason=line.price_reason,
            paid_cents=line.paid_cents,
            refundable_cents=refundable_amounts.get(line.id),
            refunded_cents=refunded_amounts.get(line.id),
        )
        for line in order.lines
    ]


def _get_visitor_name(order: Order, ticket: QueueTicket | None) -> str | None:
    return ticket.user.display_name if ticket and ticket.user_id != order.user_id else None


def _build_refund_response(order: Order, refund: Refund) -> OrderRefundResponse:
    response = OrderRefundResponse.model_validate(refund)
    if refund.status is RefundStatus.PENDING:
        # A service card can be used while the refund of its sale is pending.
        response.amount_cents = order.get_refundable_cents()
    return response
