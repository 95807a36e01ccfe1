"""The state that Home shows. Every app start and every summary event reads it."""

from sqlalchemy import bindparam, select

from plait.models.wallets import Transaction, Wallet
from plait.schemas.summary import SummaryResponse
from plait.services import topups
from plait.services.unit_of_work import UnitOfWork, read_only

# Built once. Its subqueries tell which details exist, so the common case needs no other statement.
_SELECT_SUMMARY = select(
    Wallet.balance_cents,
    Wallet.pin_hash.is_not(None).label("has_pin"),
    Wallet.pin_locked_until,
    select(Transaction.id)
    .where(topups.IS_OPEN_TOPUP)
    .order_by(Transaction.posted_at.desc(), Transaction.id.desc())
    .limit(1)
    .label("topup_id"),
).where(Wallet.user_id == bindparam("user_id"))


@read_only
def get_summary(work: UnitOfWork, *, user_id: str) -> SummaryResponse:
    parameters = topups.build_open_topup_parameters(work, user_id)
    row = work.session.connection().execute(_SELECT_SUMMARY, parameters).one()
    is_locked = row.pin_locked_until and row.pin_locked_until > work.now
    topup = work.get_row(Transaction, row.topup_id) if row.topup_id else None
    return SummaryResponse(
        balance_cents=row.balance_cents,
        has_pin=row.has_pin,
        pin_locked_until=row.pin_locked_until if is_locked else None,
        pending_topup=topups.build_topup_response(work, topup) if topup else None,
    )
