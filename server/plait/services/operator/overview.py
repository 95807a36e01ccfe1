"""The ledger's totals and the refunds that wait for the operator."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload, selectinload

from plait.enums import ApplicationStatus, RefundStatus
from plait.models.orders import Order, Refund
from plait.models.settlement import SalonAccount, SalonApplication, SettlementRun
from plait.models.wallets import Withdrawal
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    BlockedRefundResponse,
    OperatorOverviewResponse,
)
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.ledger.totals import get_ledger_totals

_IS_REFUND_BLOCKED = Refund.status == RefundStatus.PENDING


@read_only
def get_overview(work: UnitOfWork, *, actor_id: str) -> OperatorOverviewResponse:
    access.require_operator(work, actor_id)
    counts = select(
        select(func.count()).where(_IS_REFUND_BLOCKED).label("blocked_refund_count"),
        select(func.count()).where(Withdrawal.completed_at.is_(None)).label("refund_request_count"),
        select(func.count())
        .where(SalonApplication.status == ApplicationStatus.PENDING)
        .label("application_count"),
        select(func.count()).where(SalonAccount.owed_cents != 0).label("unsettled_salon_count"),
        select(SettlementRun.id).filter_by(is_open=True).label("open_run_id"),
    )
    return OperatorOverviewResponse(
        totals=get_ledger_totals(work.session), **work.session.execute(counts).mappings().one()
    )


@read_only
def list_blocked_refunds(
    work: UnitOfWork, *, actor_id: str, query: PageQuery
) -> Page[BlockedRefundResponse]:
    access.require_operator(work, actor_id)
    return fetch_page(
        work,
        select(Refund)
        .where(_IS_REFUND_BLOCKED)
        .options(
            joinedload(Refund.order).options(
                joinedload(Order.salon),
                joinedload(Order.user),
                joinedload(Order.service_card),
                selectinload(Order.lines),
                selectinload(Order.refunds).joinedload(Refund.lines),
            ),
            selectinload(Refund.lines),
        ),
        query,
        sort_column=Refund.requested_at,
        sort_order=NEWEST_FIRST,
        id_column=Refund.id,
        build_item=_build_blocked_refund,
    )


def _build_blocked_refund(refund: Refund) -> BlockedRefundResponse:
    order = refund.order
    return BlockedRefundResponse(
        order_id=order.id,
        salon_name=order.salon.name,
        customer_name=order.user.display_name,
        amount_cents=order.get_refundable_cents(),
        reason=refund.reason,
        blocked_at=refund.requested_at,
    )
