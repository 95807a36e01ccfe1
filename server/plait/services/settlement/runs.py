"""Starting a settlement run, marking its items paid, and closing it.

An item's outstanding amount follows every transfer and reversal since the cut-off, inside the run
or not, so no settlement balance is paid twice.
"""

from collections.abc import Sequence

from sqlalchemy import select

from plait.enums import AuditAction
from plait.errors.base import NotFoundError
from plait.errors.operator import (
    NothingToSettleError,
    OwnSalonError,
    SettlementItemNotDueError,
    SettlementRunClosedError,
    SettlementRunOpenError,
)
from plait.errors.records import RecordType
from plait.models.settlement import SalonAccount, SettlementRun, SettlementRunItem
from plait.schemas.settlement import RunItemStatus, RunPaymentRequest, SettlementRunResponse
from plait.services.common import access, audit
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.ledger import bank_entries
from plait.services.settlement import transfers
from plait.services.settlement.run_emails import email_settlement_statements
from plait.services.settlement.run_queries import (
    get_item_status,
    is_withheld,
    load_items,
    load_payable_applications,
    load_run_response,
)


@idempotent(load_run_response)
def start_run(work: UnitOfWork, *, actor_id: str) -> str:
    access.require_operator(work, actor_id)
    # Waits for uncommitted entries, so that each one falls wholly before or after the cut-off.
    accounts = work.session.scalars(
        select(SalonAccount).order_by(SalonAccount.salon_id).with_for_update()
    ).all()
    last_run = work.session.scalar(
        select(SettlementRun).order_by(SettlementRun.number.desc()).limit(1)
    )
    if last_run and last_run.is_open:
        raise SettlementRunOpenError
    unsettled_accounts = [account for account in accounts if account.owed_cents]
    if not unsettled_accounts:
        raise NothingToSettleError

    number = last_run.number + 1 if last_run else 1
    run = work.insert_row(SettlementRun(number=number, cutoff_at=work.now))
    _insert_items(work, run, unsettled_accounts)
    _record_action(work, AuditAction.SETTLEMENT_RUN_STARTED, actor_id, run)
    # Summing the period's entries would hold every salon's lock for too long.
    context = work.context
    work.run_after_commit(
        lambda: context.background_executor.submit(email_settlement_statements, context, run.id)
    )
    return run.id


@idempotent(load_run_response)
def mark_items_paid(
    work: UnitOfWork, *, actor_id: str, run_id: str, request: RunPaymentRequest
) -> str:
    """Record one transfer per selected item, and close the run when no item is due any more."""
    access.require_operator(work, actor_id)
    run = work.lock_row(SettlementRun, run_id)
    if run.closed_at:
        raise SettlementRunClosedError
    items = _lock_items(work, run_id)
    selected_items = _select_items(work, actor_id, run, items, request.salon_ids)
    total_cents = sum(abs(item.outstanding_cents) for item in selected_items)
    check_expected_amount(request.expected_amount_cents, total_cents)
    bank_entries.reserve_reference(work, request.reference, run_id=run_id)

    for item in selected_items:
        item.entry = transfers.post_transfer(
            work, actor_id, item.account, -item.outstanding_cents, request.reference
        )
    if not _filter_due_items(run, items):
        run.closed_at = work.now
    return run_id


@transactional
def close_run(work: UnitOfWork, *, actor_id: str, run_id: str) -> SettlementRunResponse:
    """Close the run early. What it has not paid stays in the balances for the next run."""
    access.require_operator(work, actor_id)
    run = work.lock_row(SettlementRun, run_id)
    if run.closed_at is None:
        run.closed_at = work.now
        _record_action(work, AuditAction.SETTLEMENT_RUN_CLOSED, actor_id, run)
    return load_run_response(work, actor_id, run_id)


def _insert_items(work: UnitOfWork, run: SettlementRun, accounts: list[SalonAccount]) -> None:
    applications = load_payable_applications(work)
    for account in accounts:
        application = applications.get(account.salon_id)
        work.session.add(
            SettlementRunItem(
                run_id=run.id,
                salon_id=account.salon_id,
                owed_cents=account.owed_cents,
                transferred_cents=account.transferred_cents,
                legal_name=application.legal_name if application else None,
                iban=application.iban if application else None,
            )
        )


def _lock_items(work: UnitOfWork, run_id: str) -> Sequence[SettlementRunItem]:
    """Lock the `SalonAccount` of each item, which fixes its outstanding amount."""
    salon_ids = select(SettlementRunItem.salon_id).filter_by(run_id=run_id)
    work.session.execute(
        select(SalonAccount.salon_id)
        .where(SalonAccount.salon_id.in_(salon_ids))
        .order_by(SalonAccount.salon_id)
        .with_for_update()
    )
    return load_items(work, run_id)


def _filter_due_items(
    run: SettlementRun, items: Sequence[SettlementRunItem]
) -> list[SettlementRunItem]:
    return [item for item in items if get_item_status(run, item) is RunItemStatus.DUE]


def _select_items(
    work: UnitOfWork,
    actor_id: str,
    run: SettlementRun,
    items: Sequence[SettlementRunItem],
    salon_ids: set[str] | None,
) -> list[SettlementRunItem]:
    own_salon_id = access.find_employer_id(work, actor_id)
    if salon_ids is None:
        applications = load_payable_applications(work)
        salon_ids = {
            item.salon_id
            for item in _filter_due_items(run, items)
            if item.salon_id != own_salon_id and not is_withheld(item, applications)
        }
    if not salon_ids:
        raise NothingToSettleError
    if own_salon_id in salon_ids:
        raise OwnSalonError
    selected_items = [item for item in items if item.salon_id in salon_ids]
    if len(selected_items) < len(salon_ids):
        raise NotFoundError(record_type=RecordType.SALON)
    for item in selected_items:
        if get_item_status(run, item) is not RunItemStatus.DUE:
            raise SettlementItemNotDueError(salon_name=item.account.salon.name)
    return selected_items


def _record_action(
    work: UnitOfWork, action: AuditAction, actor_id: str, run: SettlementRun
) -> None:
    audit.record_action(work, action, salon_id=None, actor_id=actor_id, detail=str(run.number))
