"""The cashier's side of a top-up."""

from sqlalchemy import select

from plait.enums import AuditAction, TransactionStatus
from plait.errors.auth import OwnAccountError
from plait.errors.salons import BranchDeactivatedError
from plait.errors.wallet import (
    TopupAlreadyConfirmedError,
    TopupCodeNotFoundError,
    TopupExpiredError,
)
from plait.models.salons import Branch
from plait.models.settlement import SalonAccount
from plait.models.staff import Staff
from plait.models.users import User
from plait.models.wallets import Transaction, Wallet
from plait.rules.branch_time import get_branch_day
from plait.rules.topups import get_topup_status
from plait.schemas.topups import (
    ConfirmCounterTopupRequest,
    CounterTopupResponse,
    TopupAllowanceResponse,
)
from plait.services.common import access, audit
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.ledger import ledger


@read_only
def get_allowance(work: UnitOfWork, *, actor_id: str, branch_id: str) -> TopupAllowanceResponse:
    cashier = access.require_branch_cashier(work, actor_id, branch_id)
    account = work.get_row(SalonAccount, cashier.salon_id)
    return TopupAllowanceResponse(available_cents=account.available_credit_cents)


@read_only
def preview_topup(
    work: UnitOfWork, *, actor_id: str, branch_id: str, code: str
) -> CounterTopupResponse:
    """Raise every refusal that `confirm_topup` would, before the cashier takes the money."""
    cashier, topup = _authorize_cashier(work, actor_id, branch_id, code)
    _check_pending(work, topup)
    account = work.get_row(SalonAccount, cashier.salon_id)
    wallet = work.get_row(Wallet, topup.user_id)
    ledger.check_counter_topup(work, wallet, account, topup.amount_cents)
    return _build_response(work, topup)


def _load_confirmed_topup(work: UnitOfWork, actor_id: str, topup_id: str) -> CounterTopupResponse:
    topup = work.get_row(Transaction, topup_id)
    access.require_branch_staff(work, actor_id, str(topup.branch_id))
    return _build_response(work, topup)


@idempotent(_load_confirmed_topup)
def confirm_topup(
    work: UnitOfWork, *, actor_id: str, branch_id: str, request: ConfirmCounterTopupRequest
) -> str:
    cashier, topup = _authorize_cashier(work, actor_id, branch_id, request.code)
    time_zone = work.get_row(Branch, branch_id).time_zone
    work.lock_row(Wallet, topup.user_id)
    topup = work.lock_row(Transaction, topup.id)
    _check_pending(work, topup)
    check_expected_amount(request.expected_amount_cents, topup.amount_cents)

    topup.counter_method = request.method
    topup.branch_id = branch_id
    topup.branch_day = get_branch_day(work.now, time_zone)
    topup.cashier_staff_id = cashier.id
    ledger.record_counter_topup(work, topup, cashier.salon_id)
    audit.record_action(
        work,
        AuditAction.TOPUP_CONFIRMED,
        salon_id=cashier.salon_id,
        actor_id=actor_id,
        subject_user_id=topup.user_id,
        amount_cents=topup.amount_cents,
    )
    return topup.id


def _authorize_cashier(
    work: UnitOfWork, actor_id: str, branch_id: str, code: str
) -> tuple[Staff, Transaction]:
    """Unlike `access.require_cashier`, this also refuses the owner's own account."""
    cashier = access.require_branch_cashier(work, actor_id, branch_id)
    topup = work.session.scalar(select(Transaction).where(Transaction.topup_code == code))
    if topup is None:
        raise TopupCodeNotFoundError
    if topup.user_id == actor_id:
        raise OwnAccountError
    if not work.get_row(Branch, branch_id).active:
        raise BranchDeactivatedError
    return cashier, topup


def _check_pending(work: UnitOfWork, topup: Transaction) -> None:
    status = get_topup_status(topup.status, topup.posted_at, work.now)
    if status is TransactionStatus.SUCCEEDED:
        raise TopupAlreadyConfirmedError
    if status is TransactionStatus.FAILED:
        raise TopupExpiredError


def _build_response(work: UnitOfWork, topup: Transaction) -> CounterTopupResponse:
    return CounterTopupResponse(
        id=topup.id,
        customer_name=work.get_row(User, topup.user_id).display_name,
        amount_cents=topup.amount_cents,
    )
