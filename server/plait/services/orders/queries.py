"""Reading orders, for their customer and for the salon's staff."""

from typing import Any

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute, load_only

from plait.enums import OrderStatus
from plait.errors.base import NotFoundError
from plait.errors.records import RecordType
from plait.models.orders import Order
from plait.models.staff import Staff
from plait.models.users import User
from plait.schemas.base import Page, PageQuery
from plait.schemas.orders import OrderFilters, OrderResponse, SalonOrdersQuery
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders.responses import (
    SELECT_ORDERS,
    build_order_response,
    reload_order_response,
)

# Built once, because every `/me/summary` request runs it.
_SELECT_OPEN_ORDERS = SELECT_ORDERS.where(
    Order.user_id == bindparam("user_id"), Order.status == OrderStatus.OPEN
).order_by(Order.created_at.desc(), Order.id.desc())


@read_only
def get_order(work: UnitOfWork, *, actor_id: str, order_id: str) -> OrderResponse:
    """Return the order to its customer or to the staff of its branch."""
    order = _fetch_order(work, order_id)
    if order.user_id != actor_id:
        access.require_branch_staff(work, actor_id, order.branch_id)
    return order


@read_only
def load_order(work: UnitOfWork, *, order_id: str) -> OrderResponse:
    """Return the order without a permission check, for subscribers that passed `get_order`."""
    return _fetch_order(work, order_id)


def reload_order(work: UnitOfWork, actor_id: str, order_id: str) -> OrderResponse:
    """Return the order after a write by its customer, the staff of its branch or an operator."""
    order = work.get_row(Order, order_id)
    if order.user_id != actor_id and not work.get_row(User, actor_id).is_operator:
        access.require_branch_staff(work, actor_id, order.branch_id)
    return reload_order_response(work, order)


def list_open_orders(work: UnitOfWork, user_id: str) -> list[OrderResponse]:
    orders = work.session.scalars(_SELECT_OPEN_ORDERS, {"user_id": user_id})
    return [build_order_response(order) for order in orders]


@read_only
def list_customer_orders(
    work: UnitOfWork, *, user_id: str, query: PageQuery
) -> Page[OrderResponse]:
    return _fetch_order_page(work, [Order.user_id == user_id], query, Order.created_at)


@read_only
def list_salon_orders(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: SalonOrdersQuery
) -> Page[OrderResponse]:
    """Return the orders of the caller's branches, or one member's orders at every branch."""
    staff = access.require_salon_staff(work, actor_id, salon_id)
    conditions = build_order_conditions(staff, query, member_id=query.user_id)
    if query.status:
        conditions.append(Order.status == query.status)
    sort_column = Order.created_at if query.user_id or query.status else Order.paid_at
    return _fetch_order_page(work, conditions, query, sort_column)


def build_order_conditions(
    staff: Staff, filters: OrderFilters, *, member_id: str | None = None
) -> list[ColumnElement[bool]]:
    """Return the conditions that select the orders that match `filters` and `staff` may read."""
    conditions = [
        Order.salon_id == staff.salon_id,
        Order.user_id == member_id if member_id else Order.branch_id.in_(staff.branch_ids),
    ]
    if filters.branch_id:
        if filters.branch_id not in staff.branch_ids:
            raise NotFoundError(record_type=RecordType.BRANCH)
        conditions.append(Order.branch_id == filters.branch_id)
    if filters.paid_by:
        conditions.append(Order.paid_by == filters.paid_by)
    if filters.from_date:
        conditions.append(Order.paid_day >= filters.from_date)
    if filters.to_date:
        conditions.append(Order.paid_day <= filters.to_date)
    return conditions


def _fetch_order(work: UnitOfWork, order_id: str) -> OrderResponse:
    order = work.session.scalar(SELECT_ORDERS.where(Order.id == order_id))
    if order is None:
        raise NotFoundError
    return build_order_response(order)


def _fetch_order_page(
    work: UnitOfWork,
    conditions: list[ColumnElement[bool]],
    query: PageQuery,
    sort_column: InstrumentedAttribute[Any],
) -> Page[OrderResponse]:
    # The ids are selected first: with the joins, MySQL sorts every match to find one page.
    id_page = fetch_page(
        work,
        select(Order).options(load_only(sort_column)).where(*conditions, sort_column.is_not(None)),
        query,
        sort_column=sort_column,
        sort_order=NEWEST_FIRST,
        id_column=Order.id,
        build_item=lambda order: order.id,
    )
    orders = work.session.scalars(SELECT_ORDERS.where(Order.id.in_(id_page.items)))
    responses_by_id = {order.id: build_order_response(order) for order in orders}
    return Page(
        items=[responses_by_id[order_id] for order_id in id_page.items],
        next_cursor=id_page.next_cursor,
    )
