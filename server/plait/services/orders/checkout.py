"""What staff read while they prepare an order."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from plait.enums import OrderKind, OrderStatus, PaymentSource, TicketStatus
from plait.models.orders import Order
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.branch_time import get_branch_day, get_branch_day_start
from plait.schemas.checkout import OrderQuoteResponse, QuoteOrderRequest, UnbilledTicketResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders import payment_options
from plait.services.orders.drafts import build_draft_order

MAX_UNBILLED_TICKETS = 30


@read_only
def quote_order(
    work: UnitOfWork, *, actor_id: str, request: QuoteOrderRequest
) -> OrderQuoteResponse:
    access.require_branch_staff(work, actor_id, request.branch_id)
    branch = work.get_row(Branch, request.branch_id)
    order = build_draft_order(work, branch, request, OrderKind.SERVICES)
    options = payment_options.build_options(work, order)
    return OrderQuoteResponse(
        total_cents=order.total_cents,
        standard_total_cents=order.standard_total_cents,
        options=[option for option in options if option.paid_by is not PaymentSource.BALANCE],
    )


@read_only
def list_unbilled_tickets(
    work: UnitOfWork, *, actor_id: str, branch_id: str
) -> list[UnbilledTicketResponse]:
    """Return the latest tickets without an order that are in the chair or were completed today."""
    access.require_branch_staff(work, actor_id, branch_id)
    time_zone = work.get_row(Branch, branch_id).time_zone
    branch_day = get_branch_day(work.now, time_zone)

    is_serving = (QueueTicket.status == TicketStatus.SERVING) & (QueueTicket.expires_at > work.now)
    is_completed_today = (QueueTicket.status == TicketStatus.DONE) & (
        QueueTicket.closed_at > get_branch_day_start(branch_day, time_zone)
    )
    has_order = exists().where(
        Order.ticket_id == QueueTicket.id, Order.status != OrderStatus.CANCELLED
    )
    stylist = aliased(User)
    rows = work.session.execute(
        select(
            QueueTicket.id,
            QueueTicket.number,
            QueueTicket.status,
            QueueTicket.user_id,
            User.display_name.label("customer_name"),
            QueueTicket.service_id,
            Service.name.label("service_name"),
            Staff.id.label("staff_id"),
            stylist.display_name.label("staff_name"),
        )
        .join(QueueTicket.user)
        .join(QueueTicket.service)
        .join(QueueTicket.called_staff)
        .join(stylist, Staff.user)
        .where(
            QueueTicket.branch_id == branch_id,
            # A ticket expires on the day after its own, so older ones need no scan.
            QueueTicket.branch_day >= branch_day - timedelta(days=1),
            is_serving | is_completed_today,
            ~has_order,
            User.deleted_at.is_(None),
        )
        .order_by(QueueTicket.branch_day.desc(), QueueTicket.number.desc())
        .limit(MAX_UNBILLED_TICKETS)
    )
    return [UnbilledTicketResponse.model_validate(row) for row in rows]
