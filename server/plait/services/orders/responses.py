"""Conversion of orders to responses, in two SQL statements for any number of orders."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from plait.enums import PaymentSource
from plait.models.orders import Order, OrderLine
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.schemas.orders import OrderLineResponse, OrderResponse
from plait.schemas.photos import build_cover_url
from plait.services.common.unit_of_work import UnitOfWork

# Loads every relationship that `build_order_response` reads.
ORDER_STATEMENT = select(Order).options(
    joinedload(Order.salon),
    joinedload(Order.branch).load_only(Branch.name, Branch.photo_keys),
    joinedload(Order.user),
    joinedload(Order.coupon),
    joinedload(Order.service_card),
    joinedload(Order.remainder_order).load_only(Order.id),
    selectinload(Order.lines).joinedload(OrderLine.staff).joinedload(Staff.user),
)


def reload_order_response(work: UnitOfWork, order: Order) -> OrderResponse:
    """Return the response for `order` with the changes of the current transaction."""
    statement = ORDER_STATEMENT.where(Order.id == order.id)
    work.session.flush()
    work.session.expire_all()
    return build_order_response(work.session.scalars(statement).one())


def build_order_response(order: Order) -> OrderResponse:
    is_redemption = order.paid_by is PaymentSource.SERVICE_CARD
    return OrderResponse(
        id=order.id,
        kind=order.kind,
        status=order.status,
        salon_id=order.salon_id,
        salon_name=order.salon.name,
        branch_id=order.branch_id,
        branch_name=order.branch.name,
        cover_url=build_cover_url(order.branch.photo_keys),
        user_id=order.user_id,
        customer_name=order.user.display_name,
        is_guest=order.user.is_guest,
        staff_id=order.staff_id,
        ticket_id=order.ticket_id,
        parent_order_id=order.parent_order_id,
        remainder_order_id=order.remainder_order.id if order.remainder_order else None,
        lines=[_build_line_response(line) for line in order.lines],
        total_cents=order.total_cents,
        standard_total_cents=order.standard_total_cents,
        discount_cents=order.discount_cents,
        savings_cents=0 if is_redemption else order.standard_total_cents - order.total_cents,
        coupon_title=order.coupon.title if order.coupon else None,
        service_card_id=order.service_card_id,
        card_uses=order.card_uses,
        card_uses_left=order.service_card.uses_left if order.service_card else None,
        card_expires_at=order.card_expires_at,
        created_at=order.created_at,
        is_declined=order.is_declined,
        paid_by=order.paid_by,
        paid_at=order.paid_at,
        refundable_cents=order.get_refundable_cents(),
        refunded_cents=order.refunded_cents,
        refunded_at=order.refunded_at,
        refund_reason=order.refund_reason,
        refund_blocked_at=order.refund_blocked_at,
    )


def _build_line_response(line: OrderLine) -> OrderLineResponse:
    return OrderLineResponse(
        id=line.id,
        service_id=line.service_id,
        service_name=line.service_name,
        category=line.category,
        staff_id=line.staff_id,
        staff_name=line.staff.user.display_name,
        price_cents=line.price_cents,
        member_price_cents=line.member_price_cents,
    )
