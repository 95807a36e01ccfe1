"""What staff read while they prepare an order."""

from sqlalchemy import ColumnElement, select

from plait.enums import OrderKind, OrderLineKind, OrderStatus, PaymentSource
from plait.errors.base import NotFoundError
from plait.errors.records import RecordType
from plait.models.members import Member
from plait.models.orders import Order, OrderLine
from plait.models.queue import QueueTicket
from plait.models.salons import Branch
from plait.models.staff import Staff
from plait.rules.branch_time import get_branch_day
from plait.schemas.checkout import (
    DraftLine,
    DraftTicket,
    OrderDraftQuery,
    OrderDraftResponse,
    OrderQuoteResponse,
    QuotedLine,
    QuoteOrderRequest,
    SoldProductResponse,
)
from plait.schemas.photos import build_optional_photo_url
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders import payment_options, permissions, visit_notes
from plait.services.orders import tickets as order_tickets
from plait.services.orders.drafts import build_draft_order
from plait.services.orders.responses import SELECT_ORDERS

# Product suggestions come from this many of a salon's latest paid orders.
PRODUCT_HISTORY_ORDER_COUNT = 2000
MAX_SOLD_PRODUCTS = 200


@read_only
def quote_order(
    work: UnitOfWork, *, actor_id: str, request: QuoteOrderRequest
) -> OrderQuoteResponse:
    access.require_branch_staff(work, actor_id, request.branch_id)
    branch = work.get_row(Branch, request.branch_id)
    tickets = order_tickets.list_request_tickets(work, branch, request)
    order = build_draft_order(work, branch, request, OrderKind.SERVICES, tickets)
    options = payment_options.build_options(work, order)
    return OrderQuoteResponse(
        lines=[QuotedLine.model_validate(line) for line in order.lines],
        total_cents=order.member_total_cents,
        standard_total_cents=order.standard_total_cents,
        options=[option for option in options if option.paid_by is not PaymentSource.BALANCE],
    )


@read_only
def list_sold_products(
    work: UnitOfWork, *, actor_id: str, salon_id: str
) -> list[SoldProductResponse]:
    """Return each recently sold product once, with its latest price, latest first."""
    access.require_salon_staff(work, actor_id, salon_id)
    recent_orders = (
        select(Order.id)
        .where(Order.salon_id == salon_id, Order.paid_at.is_not(None))
        .order_by(Order.paid_at.desc())
        .limit(PRODUCT_HISTORY_ORDER_COUNT)
        .subquery()
    )
    rows = work.session.execute(
        select(OrderLine.name, OrderLine.price_cents)
        .join(recent_orders, recent_orders.c.id == OrderLine.order_id)
        .where(OrderLine.kind == OrderLineKind.PRODUCT)
        .order_by(OrderLine.id.desc())
    )
    products: dict[str, SoldProductResponse] = {}
    for row in rows:
        products.setdefault(row.name.casefold(), SoldProductResponse.model_validate(row))
    return list(products.values())[:MAX_SOLD_PRODUCTS]


@read_only
def get_order_draft(
    work: UnitOfWork, *, actor_id: str, branch_id: str, query: OrderDraftQuery
) -> OrderDraftResponse:
    staff = access.require_branch_staff(work, actor_id, branch_id)
    branch = work.get_row(Branch, branch_id)
    ticket = _find_draft_ticket(work, branch, query)
    payer_id = _get_payer_id(ticket) if ticket and not query.order_id else query.user_id
    payer = work.get_row(Member, (branch.salon_id, payer_id)).user
    copied_lines = _list_copied_lines(work, branch, payer_id, ticket, query.order_id)
    tickets = _list_draft_tickets(work, branch, ticket, copied_lines)
    notes = visit_notes.list_copied_notes(work, copied_lines[0].order_id) if copied_lines else []
    return OrderDraftResponse(
        existing_order_id=_find_existing_order_id(work, branch, query, ticket),
        user_id=payer_id,
        customer_name=payer.display_name,
        is_guest=payer.is_guest,
        can_change_prices=payer_id != actor_id,
        can_take_payment=permissions.can_take_payment(staff, OrderKind.SERVICES, payer_id),
        tickets=[_build_draft_ticket(ticket) for ticket in tickets],
        lines=_build_draft_lines(staff, tickets, copied_lines),
        visit_notes=notes,
    )


def _find_draft_ticket(
    work: UnitOfWork, branch: Branch, query: OrderDraftQuery
) -> QueueTicket | None:
    if query.ticket_id:
        return order_tickets.require_tickets(work, branch, [query.ticket_id])[0]
    return order_tickets.find_billable_ticket(work, branch, query.user_id)


def _get_payer_id(ticket: QueueTicket) -> str:
    holder = ticket.party[0].user
    return ticket.user_id if holder.deleted_at else holder.id


def _find_existing_order_id(
    work: UnitOfWork, branch: Branch, query: OrderDraftQuery, ticket: QueueTicket | None
) -> str | None:
    if query.order_id:
        return None
    if ticket:
        return ticket.order_id
    return work.session.scalar(
        select(Order.id)
        .filter_by(user_id=query.user_id, branch_id=branch.id, status=OrderStatus.OPEN)
        .order_by(Order.created_at.desc())
        .limit(1)
    )


def _list_copied_lines(
    work: UnitOfWork,
    branch: Branch,
    payer_id: str,
    ticket: QueueTicket | None,
    order_id: str | None,
) -> list[OrderLine]:
    """Return the lines of `order_id`, or of the payer's latest order if this one replaces it."""
    orders = SELECT_ORDERS.where(
        Order.user_id == payer_id, Order.branch_id == branch.id, Order.kind == OrderKind.SERVICES
    )
    if order_id:
        order = work.session.scalar(orders.where(Order.id == order_id))
        if order is None:
            raise NotFoundError(record_type=RecordType.ORDER)
        return [line for line in order.lines if line.kind is not OrderLineKind.TIP]

    order = work.session.scalar(orders.order_by(Order.created_at.desc(), Order.id.desc()).limit(1))
    if order is None or order.status is not OrderStatus.CANCELLED:
        return []
    if ticket:
        is_replaced = any(line.ticket_id == ticket.id for line in order.lines)
    else:
        is_replaced = order.cancelled_day == get_branch_day(work.now, branch.time_zone)
    return order.lines if is_replaced else []


def _list_draft_tickets(
    work: UnitOfWork, branch: Branch, ticket: QueueTicket | None, copied_lines: list[OrderLine]
) -> list[QueueTicket]:
    """Return the unbilled tickets of `copied_lines`, and of the party of `ticket`."""
    copied_ids = {line.ticket_id for line in copied_lines}
    condition: ColumnElement[bool] = QueueTicket.id.in_(copied_ids)
    if ticket:
        is_in_party = QueueTicket.id.in_([party_ticket.id for party_ticket in ticket.party])
        condition |= is_in_party & order_tickets.IS_BILLABLE
    tickets = order_tickets.list_tickets(work, branch, condition)
    return [ticket for ticket in tickets if not ticket.is_billed]


def _build_draft_ticket(ticket: QueueTicket) -> DraftTicket:
    return DraftTicket(
        id=ticket.id,
        number=ticket.number,
        user_id=ticket.user_id,
        customer_name=ticket.user.display_name,
    )


def _build_draft_lines(
    staff: Staff, tickets: list[QueueTicket], copied_lines: list[OrderLine]
) -> list[DraftLine]:
    """Return `copied_lines` without those of billed tickets, then each other ticket's services."""
    ticket_ids = {None, *(ticket.id for ticket in tickets)}
    lines = [_copy_line(line) for line in copied_lines if line.ticket_id in ticket_ids]
    default_stylist = next((row.called_staff for row in tickets if row.called_staff), staff)
    for ticket in tickets:
        if all(line.ticket_id != ticket.id for line in copied_lines):
            stylist = ticket.called_staff or ticket.preferred_staff or default_stylist
            lines += order_tickets.build_ticket_lines(ticket, stylist)
    return lines


def _copy_line(line: OrderLine) -> DraftLine:
    has_own_price = line.kind is OrderLineKind.PRODUCT or line.price_reason
    return DraftLine(
        name=line.name,
        service_id=line.service_id,
        category=line.category,
        staff_id=line.staff_id,
        staff_name=line.staff.user.display_name,
        staff_photo_url=build_optional_photo_url(line.staff.photo_key),
        ticket_id=line.ticket_id,
        price_cents=line.price_cents if has_own_price else None,
        price_reason=line.price_reason,
    )
