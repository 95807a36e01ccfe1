"""Validation and pricing of an order before it is saved. Quotes, orders and card sales share it."""

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from plait.enums import OrderKind, OrderLineKind
from plait.errors.base import NotFoundError
from plait.errors.orders import UnbillableServiceError
from plait.errors.records import RecordType
from plait.errors.salons import BranchDeactivatedError
from plait.models.members import Member
from plait.models.orders import Order, OrderLine
from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Service
from plait.models.staff import Staff
from plait.rules.pricing import calculate_member_price
from plait.rules.service_cards import ServiceCardStatus
from plait.schemas.checkout import OrderLineRequest, QuoteOrderRequest
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.orders import service_cards
from plait.services.orders.lifecycle import get_current_date


def build_draft_order(
    work: UnitOfWork,
    branch: Branch,
    request: QuoteOrderRequest,
    kind: OrderKind,
    tickets: list[QueueTicket],
) -> Order:
    """Return an unsaved order for `tickets`.

    The caller has checked access to `branch`. To save the order, it must also hold the branch's
    lock, which excludes a deactivation and a colleague's order for the same ticket.
    """
    member = work.get_row(Member, (branch.salon_id, request.user_id))
    _require_stylists(work, branch.salon_id, request, tickets)
    services = _load_services(work, branch.salon_id, request)
    if not branch.active:
        raise BranchDeactivatedError

    order = Order(
        kind=kind,
        salon_id=branch.salon_id,
        branch_id=branch.id,
        branch=branch,
        user_id=member.user_id,
        staff_id=request.staff_id,
        ticket_id=tickets[0].id if tickets else None,
        tickets=tickets,
    )
    for line_request in request.lines:
        line = OrderLine(
            staff_id=line_request.staff_id or request.staff_id,
            ticket=_get_line_ticket(order, line_request.ticket_id),
        )
        if line_request.service_id:
            service = services[line_request.service_id]
            _check_service_is_billable(work, order, line, service)
            _set_service(line, service, line_request)
        else:
            _set_product(line, line_request)
        order.lines.append(line)
    order.update_totals()
    return order


def _require_stylists(
    work: UnitOfWork, salon_id: str, request: QuoteOrderRequest, tickets: list[QueueTicket]
) -> None:
    """Require active staff of the salon, or staff who were removed after taking a ticket."""
    staff_ids = {request.staff_id} | {line.staff_id for line in request.lines if line.staff_id}
    active_ids = work.session.scalars(
        select(Staff.id).where(Staff.salon_id == salon_id, Staff.id.in_(staff_ids), Staff.active)
    )
    if not staff_ids <= {*active_ids, *(ticket.called_staff_id for ticket in tickets)}:
        raise NotFoundError(record_type=RecordType.STAFF)


def _load_services(
    work: UnitOfWork, salon_id: str, request: QuoteOrderRequest
) -> dict[str, Service]:
    service_ids = {line.service_id for line in request.lines if line.service_id}
    statement = (
        select(Service)
        .options(selectinload(Service.staff_prices))
        .where(Service.salon_id == salon_id, Service.id.in_(service_ids))
    )
    services_by_id = {service.id: service for service in work.session.scalars(statement)}
    if services_by_id.keys() != service_ids:
        raise NotFoundError(record_type=RecordType.SERVICE)
    return services_by_id


def _get_line_ticket(order: Order, ticket_id: str | None) -> QueueTicket | None:
    """Return the ticket `ticket_id` of `order`. For None, return the payer's own, if any."""
    if ticket_id is None:
        return next((ticket for ticket in order.tickets if ticket.user_id == order.user_id), None)
    for ticket in order.tickets:
        if ticket.id == ticket_id:
            return ticket
    raise NotFoundError(record_type=RecordType.TICKET)


def _find_ticket_service(line: OrderLine, service: Service) -> TicketService | None:
    rows = line.ticket.services if line.ticket else []
    return next((row for row in rows if row.service_id == service.id), None)


def _check_service_is_billable(
    work: UnitOfWork, order: Order, line: OrderLine, service: Service
) -> None:
    """Refuse a deactivated `service`, unless it is on the line's ticket or a card can pay it."""
    if service.active or _find_ticket_service(line, service):
        return
    local_date = get_current_date(work, order)
    is_prepaid = order.kind is OrderKind.SERVICES and any(
        card.service_id == service.id and card.get_status(local_date) is ServiceCardStatus.ACTIVE
        for card in service_cards.list_cards(work, order.user_id, order.salon_id)
    )
    if not is_prepaid:
        raise UnbillableServiceError(service_name=service.name)


def _set_service(line: OrderLine, service: Service, request: OrderLineRequest) -> None:
    listed = (_find_ticket_service(line, service) or service).get_prices(line.staff_id)
    line.kind = OrderLineKind.SERVICE
    line.name = service.name
    line.service_id = service.id
    line.category = service.category
    line.listed_price_cents = listed.price_cents
    line.price_cents = listed.price_cents if request.price_cents is None else request.price_cents
    line.member_price_cents = calculate_member_price(listed, line.price_cents)
    if line.price_cents != line.listed_price_cents:
        line.price_reason = request.price_reason


def _set_product(line: OrderLine, request: OrderLineRequest) -> None:
    assert request.product_name is not None
    assert request.price_cents is not None
    line.kind = OrderLineKind.PRODUCT
    line.name = request.product_name
    line.listed_price_cents = line.price_cents = line.member_price_cents = request.price_cents
