"""The settlement statement: the ledger entries that make up a salon's settlement balance."""

from collections import Counter
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from plait.enums import SettlementKind
from plait.models.salons import Branch
from plait.models.settlement import SalonAccount, SettlementEntry
from plait.models.users import User
from plait.models.wallets import Transaction
from plait.rules.branch_time import get_branch_day_start
from plait.schemas.base import Page, PageQuery
from plait.schemas.settlement import (
    SettlementLineResponse,
    SettlementLinesQuery,
    SettlementPeriod,
    SettlementStatementResponse,
)
from plait.services.common import access
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.salon_dates import get_salon_time_zone
from plait.services.common.unit_of_work import UnitOfWork, read_only


@read_only
def get_settlement_statement(
    work: UnitOfWork, *, actor_id: str, salon_id: str, period: SettlementPeriod
) -> SettlementStatementResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    time_zone = get_salon_time_zone(work, salon_id)
    opening_cents = get_opening_cents(work, salon_id, period, time_zone)
    rows = work.session.execute(
        select(SettlementEntry.kind, build_integer_sum(SettlementEntry.salon_cents).label("cents"))
        .where(build_period_filter(salon_id, period, time_zone))
        .group_by(SettlementEntry.kind)
    )
    totals = Counter({row.kind: row.cents for row in rows})
    return SettlementStatementResponse(
        opening_cents=opening_cents,
        payment_cents=totals[SettlementKind.PAYMENT],
        refund_cents=totals[SettlementKind.REFUND],
        topup_cents=totals[SettlementKind.COUNTER_TOPUP],
        transfer_cents=totals[SettlementKind.TRANSFER],
        closing_cents=opening_cents + totals.total(),
    )


@read_only
def list_own_lines(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: SettlementLinesQuery
) -> Page[SettlementLineResponse]:
    access.require_salon_owner(work, actor_id, salon_id)
    time_zone = get_salon_time_zone(work, salon_id)
    return _fetch_line_page(work, build_period_filter(salon_id, query, time_zone), query)


@read_only
def list_lines(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: PageQuery
) -> Page[SettlementLineResponse]:
    access.require_operator(work, actor_id)
    return _fetch_line_page(work, SettlementEntry.salon_id == salon_id, query)


def build_period_filter(
    salon_id: str, period: SettlementPeriod, time_zone: str
) -> ColumnElement[bool]:
    condition = SettlementEntry.salon_id == salon_id
    if period.from_date:
        condition &= SettlementEntry.created_at >= get_branch_day_start(period.from_date, time_zone)
    if period.to_date:
        next_day = period.to_date + timedelta(days=1)
        condition &= SettlementEntry.created_at < get_branch_day_start(next_day, time_zone)
    return condition


def get_opening_cents(
    work: UnitOfWork, salon_id: str, period: SettlementPeriod, time_zone: str
) -> int:
    """Return the settlement balance at the start of `period`, without reading earlier entries."""
    if period.from_date is None:
        return 0
    later_cents = select(build_integer_sum(SettlementEntry.salon_cents)).where(
        build_period_filter(salon_id, SettlementPeriod(from_date=period.from_date), time_zone)
    )
    statement = select(SalonAccount.owed_cents - later_cents.scalar_subquery())
    return work.session.scalars(statement.where(SalonAccount.salon_id == salon_id)).one()


def load_lines(work: UnitOfWork, condition: ColumnElement[bool]) -> list[SettlementLineResponse]:
    """Return the entries that match `condition`, newest first."""
    reversal = aliased(SettlementEntry)
    rows = work.session.execute(
        select(
            SettlementEntry.id,
            SettlementEntry.kind,
            SettlementEntry.salon_cents.label("amount_cents"),
            SettlementEntry.reference,
            SettlementEntry.created_at,
            SettlementEntry.reversed_entry_id.is_not(None).label("is_reversal"),
            reversal.id.is_not(None).label("is_reversed"),
            Transaction.order_id,
            User.display_name.label("customer_name"),
            Branch.name.label("branch_name"),
        )
        .outerjoin_from(SettlementEntry, Transaction)
        .outerjoin(reversal, reversal.reversed_entry_id == SettlementEntry.id)
        .outerjoin(User, User.id == Transaction.user_id)
        .outerjoin(Branch, Branch.id == Transaction.branch_id)
        .where(condition)
        .order_by(SettlementEntry.created_at.desc(), SettlementEntry.id.desc())
    )
    return [SettlementLineResponse(**row) for row in rows.mappings()]


def _fetch_line_page(
    work: UnitOfWork, condition: ColumnElement[bool], query: PageQuery
) -> Page[SettlementLineResponse]:
    entry_ids = fetch_page(
        work,
        select(SettlementEntry).where(condition),
        query,
        sort_column=SettlementEntry.created_at,
        sort_order=NEWEST_FIRST,
        id_column=SettlementEntry.id,
        build_item=lambda entry: entry.id,
    )
    lines = load_lines(work, SettlementEntry.id.in_(entry_ids.items))
    return Page(items=lines, next_cursor=entry_ids.next_cursor)
