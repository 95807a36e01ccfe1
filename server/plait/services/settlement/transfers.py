"""A single bank transfer between the operator and a salon, and its reversal."""

from plait.enums import AuditAction, SettlementKind
from plait.errors.base import NotFoundError
from plait.models.settlement import SalonAccount, SettlementEntry
from plait.schemas.operator import TransferDirection, TransferRequest
from plait.schemas.settlement import SettlementBalanceResponse
from plait.services.common import access, audit
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.ledger import bank_entries
from plait.services.settlement.balances import build_settlement_balance_response


def _load_settlement_balance(
    work: UnitOfWork, actor_id: str, salon_id: str
) -> SettlementBalanceResponse:
    access.require_operator(work, actor_id)
    return build_settlement_balance_response(work.get_row(SalonAccount, salon_id))


@idempotent(_load_settlement_balance)
def record_transfer(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: TransferRequest
) -> str:
    access.require_independent_operator(work, actor_id, salon_id)
    account = work.lock_row(SalonAccount, salon_id)
    bank_entries.reserve_reference(work, request.reference)
    check_expected_amount(request.expected_amount_cents, account.owed_cents)

    is_from_salon = request.direction is TransferDirection.FROM_SALON
    amount_cents = request.amount_cents if is_from_salon else -request.amount_cents
    post_transfer(work, actor_id, account, amount_cents, request.reference)
    return salon_id


@idempotent(_load_settlement_balance)
def reverse_transfer(work: UnitOfWork, *, actor_id: str, entry_id: str, reason: str) -> str:
    access.require_operator(work, actor_id)
    entry = work.get_row(SettlementEntry, entry_id)
    if entry.kind is not SettlementKind.TRANSFER or entry.salon_id is None:
        raise NotFoundError
    access.require_independent_operator(work, actor_id, entry.salon_id)

    bank_entries.reverse_transfer(work, work.lock_row(SalonAccount, entry.salon_id), entry)
    audit.record_action(
        work,
        AuditAction.TRANSFER_REVERSED,
        salon_id=entry.salon_id,
        actor_id=actor_id,
        detail=reason,
        amount_cents=entry.salon_cents,
    )
    return entry.salon_id


def post_transfer(
    work: UnitOfWork, actor_id: str, account: SalonAccount, amount_cents: int, reference: str
) -> SettlementEntry:
    """Write the ledger and audit entries. The caller holds `account` and `reference`."""
    audit.record_action(
        work,
        AuditAction.TRANSFER_RECORDED,
        salon_id=account.salon_id,
        actor_id=actor_id,
        detail=reference,
        amount_cents=amount_cents,
    )
    return bank_entries.record_transfer(work, account, amount_cents, reference)
