"""The last step of every payment: the order's totals, its receipt, and its visit or sold card."""

from sqlalchemy import exists, select

from plait.enums import AuditAction, OrderLineKind, OrderStatus, PaymentSource, TicketStatus
from plait.errors.orders import CardExpiredError
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.settlement import SalonAccount
from plait.models.staff import Staff
from plait.services.common import audit, memberships
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.orders import lifecycle


def mark_order_paid(work: UnitOfWork, order: Order, paid_by: PaymentSource) -> None:
    """Close the locked `order`, whose lines have their `paid_cents`."""
    order.status = OrderStatus.PAID
    order.paid_by = paid_by
    order.paid_cents = sum(line.paid_cents for line in order.lines)
    order.tip_cents = sum(line.paid_cents for line in order.lines if line.kind is OrderLineKind.TIP)
    order.paid_at = work.now
    order.paid_day = lifecycle.get_current_branch_day(work, order)
    _issue_receipt(work, order)
    if order.card_uses:
        _create_sold_card(work, order, order.card_uses)
    elif order.service_lines:
        # The lock that `_issue_receipt` took keeps two payments from both counting as the visit.
        order.is_visit = _is_new_visit(work, order)
        memberships.record_visit(work, order.salon_id, order.user_id, order.paid_at)
    lifecycle.publish_order(work, order)


def _issue_receipt(work: UnitOfWork, order: Order) -> None:
    """Take the salon's next number. A rollback returns it, so the sequence has no gaps."""
    account = work.lock_row(SalonAccount, order.salon_id)
    account.last_receipt_number += 1
    order.receipt_number = account.last_receipt_number
    order.branch_address = f"{order.branch.address}, {order.branch.city}"
    order.tax_number = order.salon.tax_number
    order.tax_rate_basis_points = order.salon.tax_rate_basis_points


def _is_new_visit(work: UnitOfWork, order: Order) -> bool:
    """Return whether no ticket or other order counts the customer's visit on `order.paid_day`."""
    if order.parent_order_id or order.ticket_id:
        return False
    has_ticket = exists().where(
        QueueTicket.user_id == order.user_id,
        QueueTicket.branch_id == order.branch_id,
        QueueTicket.branch_day == order.paid_day,
        QueueTicket.status.not_in([TicketStatus.CANCELLED, TicketStatus.NO_SHOW]),
    )
    has_order = exists().where(
        Order.user_id == order.user_id,
        Order.branch_id == order.branch_id,
        Order.paid_day == order.paid_day,
        Order.is_visit,
    )
    return not work.session.scalar(select(has_ticket | has_order))


def _create_sold_card(work: UnitOfWork, order: Order, uses_total: int) -> None:
    if order.card_expires_at and order.card_expires_at < lifecycle.get_current_date(work, order):
        raise CardExpiredError
    [line] = order.lines
    order.service_card = ServiceCard(
        user_id=order.user_id,
        salon_id=order.salon_id,
        service_id=line.service_id,
        uses_total=uses_total,
        uses_left=uses_total,
        expires_at=order.card_expires_at,
        created_at=work.now,
    )
    audit.record_action(
        work,
        AuditAction.CARD_ISSUED,
        salon_id=order.salon_id,
        actor_id=work.get_row(Staff, order.staff_id).user_id,
        subject_user_id=order.user_id,
        detail=f"{uses_total} × {line.name}",
        amount_cents=order.paid_cents,
        previous_amount_cents=line.listed_price_cents,
    )
