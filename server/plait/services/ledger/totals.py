from sqlalchemy import select
from sqlalchemy.orm import Session

from plait.models.settlement import SalonAccount, SettlementEntry
from plait.models.wallets import Transaction, Wallet, Withdrawal
from plait.schemas.operator import LedgerTotalsResponse
from plait.services.common.aggregates import build_integer_sum

# One statement reads one snapshot, so a concurrent payment cannot unbalance the totals.
_SELECT_TOTALS = select(
    select(build_integer_sum(Wallet.balance_cents)).scalar_subquery(),
    select(build_integer_sum(SalonAccount.owed_cents)).scalar_subquery(),
    select(build_integer_sum(-Transaction.amount_cents))
    .join_from(Withdrawal, Transaction)
    .where(Withdrawal.completed_at.is_(None))
    .scalar_subquery(),
    select(build_integer_sum(SettlementEntry.operator_cash_cents))
    .where(SettlementEntry.operator_cash_cents != 0)
    .scalar_subquery(),
)


def get_ledger_totals(session: Session) -> LedgerTotalsResponse:
    """Sum each term of the invariant from its own table."""
    wallet_cents, salon_cents, withdrawal_cents, cash_cents = session.execute(_SELECT_TOTALS).one()
    return LedgerTotalsResponse(
        wallet_cents=wallet_cents,
        salon_cents=salon_cents,
        pending_refund_cents=withdrawal_cents,
        operator_cash_cents=cash_cents,
        is_balanced=wallet_cents + salon_cents + withdrawal_cents == cash_cents,
    )
