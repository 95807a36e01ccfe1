"""The only module that changes a wallet's balance.

Every change appends a `SettlementEntry` in the same transaction. A CHECK constraint on each entry
preserves the invariant: wallets + owed to salons + pending withdrawals = the operator's cash.
"""

from plait.enums import OrderKind, SettlementKind, TransactionStatus, TransactionType
from plait.errors.ledger import (
    AccountDeletedError,
    BalanceLimitExceededError,
    InsufficientBalanceError,
    RefundCreditLimitError,
    SalonSuspendedError,
    TopupCreditLimitError,
    WalletFrozenError,
)
from plait.models.orders import Order
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount, SettlementEntry
from plait.models.wallets import Transaction, Wallet
from plait.services.common.channels import get_summary_channel
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.ledger import credit_warnings


def record_payment(work: UnitOfWork, order: Order, amount_cents: int) -> None:
    """Move `amount_cents` from the customer's wallet to the salon's settlement balance."""
    wallet = work.lock_row(Wallet, order.user_id)
    account = work.lock_row(SalonAccount, order.salon_id)
    check_payment(wallet, account.salon, amount_cents)

    is_card_sale = order.kind is OrderKind.CARD_SALE
    transaction_type = TransactionType.CARD_PURCHASE if is_card_sale else TransactionType.PAYMENT
    transaction = _build_order_transaction(work, order, transaction_type, -amount_cents)
    _post_against_salon(work, wallet, account, transaction, SettlementKind.PAYMENT)


def record_refund(
    work: UnitOfWork, order: Order, amount_cents: int, *, is_by_operator: bool
) -> None:
    """Move `amount_cents` back to the wallet. Only the operator may exceed the credit limit."""
    wallet = work.lock_row(Wallet, order.user_id)
    account = work.lock_row(SalonAccount, order.salon_id)
    if not is_by_operator and amount_cents > account.max_debit_cents:
        raise RefundCreditLimitError(operator_name=work.context.settings.operator_name)

    transaction = _build_order_transaction(work, order, TransactionType.REFUND, amount_cents)
    _post_against_salon(work, wallet, account, transaction, SettlementKind.REFUND)


def record_counter_topup(work: UnitOfWork, topup: Transaction, salon_id: str) -> None:
    """Credit the pending `topup`, whose money the salon took and now owes."""
    wallet = work.lock_row(Wallet, topup.user_id)
    account = work.lock_row(SalonAccount, salon_id)
    check_counter_topup(work, wallet, account, topup.amount_cents)

    topup.status = TransactionStatus.SUCCEEDED
    _post_against_salon(work, wallet, account, topup, SettlementKind.COUNTER_TOPUP)


def record_gateway_topup(work: UnitOfWork, topup: Transaction) -> None:
    """Credit the pending `topup`, whose money the gateway collected for the operator.

    The money is already taken, so the caller checks the balance limit before the charge.
    """
    wallet = work.lock_row(Wallet, topup.user_id)
    topup.status = TransactionStatus.SUCCEEDED
    entry = SettlementEntry(
        kind=SettlementKind.GATEWAY_TOPUP, operator_cash_cents=topup.amount_cents
    )
    _post_transaction(work, wallet, topup, entry)


def record_withdrawal_request(work: UnitOfWork, user_id: str) -> Transaction:
    """Move the whole balance into a pending withdrawal."""
    wallet = work.lock_row(Wallet, user_id)
    check_not_frozen(work, wallet)
    transaction = Transaction(
        user_id=user_id,
        type=TransactionType.REFUND,
        status=TransactionStatus.PENDING,
        amount_cents=-wallet.balance_cents,
        created_at=work.now,
    )
    entry = SettlementEntry(
        kind=SettlementKind.WITHDRAWAL_REQUEST, pending_withdrawal_cents=wallet.balance_cents
    )
    _post_transaction(work, wallet, transaction, entry)
    return transaction


def check_payment(wallet: Wallet, salon: Salon, amount_cents: int) -> None:
    if not salon.participating:
        raise SalonSuspendedError
    if wallet.balance_cents < amount_cents:
        raise InsufficientBalanceError(shortfall_cents=amount_cents - wallet.balance_cents)


def check_counter_topup(
    work: UnitOfWork, wallet: Wallet, account: SalonAccount, amount_cents: int
) -> None:
    if not account.salon.participating:
        raise SalonSuspendedError
    check_not_frozen(work, wallet)
    if amount_cents > get_remaining_capacity(work, wallet):
        raise BalanceLimitExceededError(max_balance_cents=work.context.settings.max_balance_cents)
    if amount_cents > account.available_credit_cents:
        raise TopupCreditLimitError


def check_not_frozen(work: UnitOfWork, wallet: Wallet) -> None:
    if wallet.frozen_at:
        raise WalletFrozenError(operator_name=work.context.settings.operator_name)


def get_remaining_capacity(work: UnitOfWork, wallet: Wallet) -> int:
    """Return the cents that top-ups can still add to `wallet`. A refund can make it negative."""
    return work.context.settings.max_balance_cents - wallet.balance_cents


def _build_order_transaction(
    work: UnitOfWork, order: Order, transaction_type: TransactionType, amount_cents: int
) -> Transaction:
    return Transaction(
        user_id=order.user_id,
        branch_id=order.branch_id,
        order_id=order.id,
        type=transaction_type,
        status=TransactionStatus.SUCCEEDED,
        amount_cents=amount_cents,
        created_at=work.now,
    )


def _post_against_salon(
    work: UnitOfWork,
    wallet: Wallet,
    account: SalonAccount,
    transaction: Transaction,
    kind: SettlementKind,
) -> None:
    account.owed_cents -= transaction.amount_cents
    credit_warnings.send_warning_if_due(work, account)
    entry = SettlementEntry(
        kind=kind, salon_id=account.salon_id, salon_cents=-transaction.amount_cents
    )
    _post_transaction(work, wallet, transaction, entry)


def _post_transaction(
    work: UnitOfWork, wallet: Wallet, transaction: Transaction, entry: SettlementEntry
) -> None:
    """Apply `transaction` to the locked `wallet`. `entry` holds the opposite side of the change."""
    if wallet.closed_at:
        raise AccountDeletedError
    wallet.balance_cents += transaction.amount_cents
    transaction.balance_after_cents = wallet.balance_cents
    transaction.posted_at = work.now
    work.insert_row(transaction)

    entry.transaction_id = transaction.id
    entry.wallet_cents = transaction.amount_cents
    entry.created_at = transaction.posted_at
    work.insert_row(entry)
    work.publish_after_commit(get_summary_channel(wallet.user_id))
