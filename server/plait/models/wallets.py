from datetime import date, datetime

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import CounterMethod, TopupFailureReason, TransactionStatus, TransactionType
from plait.models.base import (
    Base,
    EmailAddress,
    Id,
    PrimaryId,
    ShortCode,
    build_table_args,
    create_binary_string,
)
from plait.models.salons import Branch
from plait.models.settlement import SettlementEntry


class Wallet(Base):
    __tablename__ = "wallets"
    __table_args__ = build_table_args(CheckConstraint("balance_cents >= 0", name="balance_range"))

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # The index covers the operator's sum of all balances.
    balance_cents: Mapped[int] = mapped_column(BigInteger, default=0, index=True)
    pin_hash: Mapped[str | None] = mapped_column(create_binary_string(60))
    pin_fail_count: Mapped[int] = mapped_column(default=0)
    pin_locked_until: Mapped[datetime | None]
    pin_reset_at: Mapped[datetime | None]
    # Set when a reset extends the limits of an earlier one, whose payments then keep counting.
    first_pin_reset_at: Mapped[datetime | None]
    # Set while the operator has frozen the wallet, which then only receives refunds.
    frozen_at: Mapped[datetime | None]
    # Set by account deletion. A closed wallet accepts no credit.
    closed_at: Mapped[datetime | None]


class Transaction(Base):
    """A line of a wallet's history."""

    __tablename__ = "transactions"
    __table_args__ = build_table_args(
        Index(None, "user_id", "posted_at"),
        Index(None, "branch_id", "branch_day"),
        Index(None, "status", "type"),
        Index(None, "order_id"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    branch_id: Mapped[Id | None] = mapped_column(ForeignKey("branches.id"))
    order_id: Mapped[Id | None] = mapped_column(ForeignKey("orders.id"))
    type: Mapped[TransactionType]
    status: Mapped[TransactionStatus]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    # None while the transaction has not changed the balance: a pending or failed top-up.
    balance_after_cents: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    # The time of the balance change, which orders the history. Until then, `created_at`.
    posted_at: Mapped[datetime]
    # The unique index limits an order to one payment. It can have several refunds.
    paid_order_id: Mapped[Id | None] = mapped_column(
        Computed("CASE WHEN type <> 'refund' THEN order_id END", persisted=False), unique=True
    )
    # Failed top-ups only. None when the reason was not recorded.
    failure_reason: Mapped[TopupFailureReason | None]

    # Counter top-ups only.
    topup_code: Mapped[ShortCode | None] = mapped_column(unique=True)
    cashier_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    branch_day: Mapped[date | None]
    # None when the method was not recorded.
    counter_method: Mapped[CounterMethod | None]

    branch: Mapped[Branch | None] = relationship()


class Withdrawal(Base):
    """A balance that the operator pays out to its holder."""

    __tablename__ = "withdrawals"
    __table_args__ = build_table_args(Index(None, "completed_at", "created_at"))

    transaction_id: Mapped[Id] = mapped_column(ForeignKey("transactions.id"), primary_key=True)
    # Erased `WITHDRAWAL_CONTACT_RETENTION` after the completion.
    contact_email: Mapped[EmailAddress | None]
    created_at: Mapped[datetime]
    # Both are None while the withdrawal is pending, also after a reversal.
    completed_at: Mapped[datetime | None]
    completion_entry_id: Mapped[Id | None] = mapped_column(ForeignKey("settlement_entries.id"))

    transaction: Mapped[Transaction] = relationship()
    completion_entry: Mapped[SettlementEntry | None] = relationship()

    @property
    def amount_cents(self) -> int:
        return -self.transaction.amount_cents
