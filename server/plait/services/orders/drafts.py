"""Validation and pricing of an order before it is saved. Quotes, orders and card sales share it."""

from sqlalchemy import select

from plait.enums import OrderKind
from plait.errors.base import NotFoundError
from plait.errors.orders import UnbillableServiceError
from plait.errors.salons import BranchDeactivatedError
from plait.models.members import Member
from plait.models.orders import Order, OrderLine
from plait.models.salons import Branch, Service
from plait.models.staff import Staff
from plait.rules.service_cards import ServiceCardStatus
from plait.schemas.checkout import QuoteOrderRequest
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.orders import service_cards
from plait.services.orders.lifecycle import get_current_date


def build_draft_order(
    work: UnitOfWork, branch: Branch, request: QuoteOrderRequest, kind: OrderKind
) -> Order:
    """Return an unsaved order at current prices.

    The caller has checked access to `branch`. To save the order, it must also hold the branch's
    lock, which excludes a deactivation and a colleague's order for the same ticket.
    """
    member = work.get_row(Member, (branch.salon_id, request.user_id))
    _require_stylists(work, branch.salon_id, request)
    services = _list_line_services(work, branch.salon_id, request)
    if not branch.active:
        raise BranchDeactivatedError

    order = Order(
        kind=kind,
        salon_id=branch.salon_id,
        branch_id=branch.id,
        branch=branch,
        user_id=member.user_id,
        staff_id=request.staff_id,
        lines=[
            _build_line(service, line.staff_id or request.staff_id)
            for line, service in zip(request.lines, services, strict=True)
        ],
    )
    order.update_totals()
    for service in services:
        if not service.active and not _is_prepaid_service(work, order, service):
            raise UnbillableServiceError(service_name=service.name)
    return order


def _require_stylists(work: UnitOfWork, salon_id: str, request: QuoteOrderRequest) -> None:
    staff_ids = {request.staff_id} | {line.staff_id for line in request.lines if line.staff_id}
    found_ids = work.session.scalars(
        select(Staff.id).where(Staff.salon_id == salon_id, Staff.id.in_(staff_ids), Staff.active)
    )
    if set(found_ids) != staff_ids:
        raise NotFoundError


def _list_line_services(
    work: UnitOfWork, salon_id: str, request: QuoteOrderRequest
) -> list[Service]:
    service_ids = [line.service_id for line in request.lines]
    statement = select(Service).where(Service.salon_id == salon_id, Service.id.in_(service_ids))
    services_by_id = {service.id: service for service in work.session.scalars(statement)}
    if services_by_id.keys() != set(service_ids):
        raise NotFoundError
    return [services_by_id[service_id] for service_id in service_ids]


def _build_line(service: Service, staff_id: str) -> OrderLine:
    return OrderLine(
        service_id=service.id,
        staff_id=staff_id,
        service_name=service.name,
        category=service.category,
        price_cents=service.price_cents,
        member_price_cents=service.member_price_cents,
    )


def _is_prepaid_service(work: UnitOfWork, order: Order, service: Service) -> bool:
    """Return whether the customer holds a card that can pay for `service` on `order`."""
    local_date = get_current_date(work, order)
    return order.kind is OrderKind.SERVICES and any(
        card.service_id == service.id and card.get_status(local_date) is ServiceCardStatus.ACTIVE
        for card in service_cards.list_cards(work, order.user_id, order.salon_id)
    )
