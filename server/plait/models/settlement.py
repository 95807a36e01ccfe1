from datetime import datetime

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    String,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import ApplicationStatus, SettlementKind
from plait.models.base import Base, Id, Name, PhoneNumber, PrimaryId, ShortText, build_table_args
from plait.models.salons import Salon

CREDIT_WARNING_PERCENT = 80
MAX_IBAN_LENGTH = 34


class SalonAccount(Base):
    """A salon's running settlement balance with the operator, and its credit limit.

    It is separate from `salons` because every insert that references a salon takes a shared lock
    on that row, which would conflict with the exclusive lock of each payment.
    """

    __tablename__ = "salon_accounts"
    __table_args__ = build_table_args(
        CheckConstraint("credit_limit_cents >= 0", name="credit_limit_range")
    )

    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"), primary_key=True)
    # Positive when the operator owes the salon, negative when the salon owes the operator.
    owed_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    # The sum of all transfers, positive from the salon to the operator.
    transferred_cents: Mapped[int] = mapped_column(BigInteger, default=0, server_default="0")
    credit_limit_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    # Cleared by a transfer or a new limit, so that the owner gets one warning in between.
    is_credit_warning_sent: Mapped[bool] = mapped_column(default=False, server_default="0")
    last_receipt_number: Mapped[int] = mapped_column(default=0, server_default="0")

    salon: Mapped[Salon] = relationship()

    @property
    def max_debit_cents(self) -> int:
        """The largest debit that keeps the salon's debt within its credit limit."""
        return max(0, self.credit_limit_cents + self.owed_cents)

    @property
    def available_credit_cents(self) -> int:
        """The cents that the salon may take in top-ups. A limit of 0 allows none."""
        return self.max_debit_cents if self.credit_limit_cents and self.salon.participating else 0

    @property
    def is_near_credit_limit(self) -> bool:
        return -self.owed_cents * 100 >= self.credit_limit_cents * CREDIT_WARNING_PERCENT > 0


class SalonApplication(Base):
    """The legal details and bank account that an owner submitted.

    A submission replaces the unapproved row with a new one, so an id identifies exactly the
    details that the operator reviewed. Every write holds the lock of the `SalonAccount`.
    """

    __tablename__ = "salon_applications"
    __table_args__ = build_table_args(
        UniqueConstraint("salon_id", "status"), Index(None, "status", "created_at")
    )

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    status: Mapped[ApplicationStatus]
    legal_name: Mapped[Name]
    registration_number: Mapped[Name]
    phone: Mapped[PhoneNumber]
    iban: Mapped[str] = mapped_column(String(MAX_IBAN_LENGTH))
    decline_reason: Mapped[ShortText | None]
    created_at: Mapped[datetime]

    salon: Mapped[Salon] = relationship()


class SettlementEntry(Base):
    """An append-only change to the four terms of the ledger invariant."""

    __tablename__ = "settlement_entries"
    __table_args__ = build_table_args(
        Index(
            "ix_settlement_entries_statement", "salon_id", "created_at", "id", "kind", "salon_cents"
        ),
        Index(None, "operator_cash_cents"),
        UniqueConstraint("transaction_id", "kind", "sequence_number"),
        CheckConstraint(
            "wallet_cents + salon_cents + pending_withdrawal_cents = operator_cash_cents",
            name="invariant",
        ),
    )

    id: Mapped[PrimaryId]
    kind: Mapped[SettlementKind]
    salon_id: Mapped[Id | None] = mapped_column(ForeignKey("salons.id"))
    transaction_id: Mapped[Id | None] = mapped_column(ForeignKey("transactions.id"))
    # Above 0 only after a withdrawal's completion is reversed.
    sequence_number: Mapped[int] = mapped_column(default=0, server_default="0")
    wallet_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    salon_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    pending_withdrawal_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    operator_cash_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    # The bank reference of a transfer or withdrawal made outside the app.
    reference: Mapped[Name | None] = mapped_column(index=True)
    # Set on a reversal, which has that entry's kind and reference and the opposite amounts.
    reversed_entry_id: Mapped[Id | None] = mapped_column(
        ForeignKey("settlement_entries.id"), unique=True
    )
    created_at: Mapped[datetime]

    reversal: Mapped["SettlementEntry | None"] = relationship(viewonly=True)

    @property
    def is_in_effect(self) -> bool:
        """False for both entries of a reversed pair."""
        return self.reversed_entry_id is None and self.reversal is None


class BankReference(Base):
    """A reference in use. The row is deleted when its last entry is reversed."""

    __tablename__ = "bank_references"

    reference: Mapped[Name] = mapped_column(primary_key=True)
    # Set when the transfers of that run share the reference.
    run_id: Mapped[Id | None] = mapped_column(ForeignKey("settlement_runs.id"))


class SettlementRun(Base):
    """The settlement of every salon's balance as it was at `cutoff_at`."""

    __tablename__ = "settlement_runs"

    id: Mapped[PrimaryId]
    number: Mapped[int] = mapped_column(unique=True)
    cutoff_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    # True or NULL, so that the unique index allows one open run.
    is_open: Mapped[bool | None] = mapped_column(
        Computed("CASE WHEN closed_at IS NULL THEN 1 END", persisted=False), unique=True
    )


class SettlementRunItem(Base):
    """One salon's `SalonAccount` and bank account at the cut-off."""

    __tablename__ = "settlement_run_items"

    run_id: Mapped[Id] = mapped_column(ForeignKey("settlement_runs.id"), primary_key=True)
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salon_accounts.salon_id"), primary_key=True)
    owed_cents: Mapped[int] = mapped_column(BigInteger)
    transferred_cents: Mapped[int] = mapped_column(BigInteger)
    # None unless the salon was participating and had an approved application.
    legal_name: Mapped[Name | None]
    iban: Mapped[str | None] = mapped_column(String(MAX_IBAN_LENGTH))
    # The latest transfer that the run recorded for this salon.
    entry_id: Mapped[Id | None] = mapped_column(ForeignKey("settlement_entries.id"))

    account: Mapped[SalonAccount] = relationship()
    entry: Mapped[SettlementEntry | None] = relationship()

    @property
    def outstanding_cents(self) -> int:
        """The part of `owed_cents` that no transfer since the cut-off has settled."""
        later_transfer_cents = self.account.transferred_cents - self.transferred_cents
        lower_cents, upper_cents = sorted((0, self.owed_cents))
        return max(lower_cents, min(upper_cents, self.owed_cents + later_transfer_cents))
