"""The ledger's totals and the refunds that wait for the operator."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from plait.enums import OrderStatus
from plait.models.orders import Order
from plait.models.wallets import RefundRequest
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    BlockedRefundResponse,
    OperatorOverviewResponse,
    PendingPayoutResponse,
)
from plait.services import access
from plait.services.ledger_totals import get_ledger_totals
from plait.services.pagination import fetch_page
from plait.services.unit_of_work import UnitOfWork, read_only

_IS_REFUND_BLOCKED = Order.refund_blocked_at.is_not(None) & (Order.status == OrderStatus.PAID)


@read_only
def get_overview(work: UnitOfWork, *, user_id: str) -> OperatorOverviewResponse:
    access.require_operator(work, user_id)
    counts = select(
        select(func.count()).where(_IS_REFUND_BLOCKED).label("blocked_refund_count"),
        select(func.count()).select_from(RefundRequest).label("refund_request_count"),
    )
    return OperatorOverviewResponse(
        totals=get_ledger_totals(work.session), **work.session.execute(counts).mappings().one()
    )


@read_only
def list_blocked_refunds(
    work: UnitOfWork, *, user_id: str, query: PageQuery
) -> Page[BlockedRefundResponse]:
    access.require_operator(work, user_id)
    return fetch_page(
        work,
        select(Order)
        .where(_IS_REFUND_BLOCKED)
        .options(joinedload(Order.salon), joinedload(Order.user), joinedload(Order.service_card)),
        query,
        sort_column=Order.refund_blocked_at,
        id_column=Order.id,
        build_item=_build_blocked_refund,
    )


@read_only
def list_pending_payouts(
    work: UnitOfWork, *, user_id: str, query: PageQuery
) -> Page[PendingPayoutResponse]:
    access.require_operator(work, user_id)
    return fetch_page(
        work,
        select(RefundRequest).options(joinedload(RefundRequest.transaction)),
        query,
        sort_column=RefundRequest.created_at,
        id_column=RefundRequest.transaction_id,
        build_item=_build_pending_payout,
    )


def _build_blocked_refund(order: Order) -> BlockedRefundResponse:
    assert order.refund_blocked_at is not None
    assert order.refund_reason is not None
    return BlockedRefundResponse(
        order_id=order.id,
        salon_name=order.salon.name,
        customer_name=order.user.display_name,
        amount_cents=order.get_refundable_cents(),
        reason=order.refund_reason,
        blocked_at=order.refund_blocked_at,
    )


def _build_pending_payout(refund_request: RefundRequest) -> PendingPayoutResponse:
    return PendingPayoutResponse(
        transaction_id=refund_request.transaction_id,
        contact_email=refund_request.contact_email,
        amount_cents=-refund_request.transaction.amount_cents,
        created_at=refund_request.created_at,
    )
