"""Who may record or refund a payment. The writes and the flags that the app reads share it."""

from plait.enums import OrderKind, OrderStatus
from plait.errors.base import ForbiddenError
from plait.errors.orders import RefundRequiresOwnerError
from plait.models.orders import Order
from plait.models.staff import Staff
from plait.schemas.orders import OrderPermissionsResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders.lifecycle import get_current_branch_day


def require_counter_permission(staff: Staff, kind: OrderKind, customer_id: str) -> None:
    if kind is OrderKind.CARD_SALE:
        access.require_cashier(staff, customer_id)
    else:
        access.require_other_customer(staff, customer_id)


def require_refund_permission(work: UnitOfWork, staff: Staff, order: Order) -> None:
    access.require_cashier(staff, order.user_id)
    is_from_earlier_day = order.paid_day and order.paid_day < get_current_branch_day(work, order)
    if is_from_earlier_day and not staff.is_owner:
        raise RefundRequiresOwnerError


def can_take_payment(staff: Staff, kind: OrderKind, customer_id: str) -> bool:
    try:
        require_counter_permission(staff, kind, customer_id)
    except ForbiddenError:
        return False
    return True


@read_only
def get_order_permissions(
    work: UnitOfWork, *, actor_id: str, order_id: str
) -> OrderPermissionsResponse:
    order = work.get_row(Order, order_id)
    staff = access.require_branch_staff(work, actor_id, order.branch_id)
    is_open, is_paid = order.status is OrderStatus.OPEN, order.status is OrderStatus.PAID
    refund_refusal = _find_refund_refusal(work, staff, order) if is_paid else None
    return OrderPermissionsResponse(
        can_take_payment=is_open and can_take_payment(staff, order.kind, order.user_id),
        can_refund=is_paid and refund_refusal is None,
        refund_refusal=refund_refusal,
    )


def _find_refund_refusal(work: UnitOfWork, staff: Staff, order: Order) -> str | None:
    try:
        require_refund_permission(work, staff, order)
    except ForbiddenError as error:
        return str(error)
    return None
