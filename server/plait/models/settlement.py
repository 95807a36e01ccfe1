from datetime import datetime

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import SettlementKind
from plait.models.base import Base, Id, Name, PrimaryId, build_table_args
from plait.models.salons import Salon


class SalonAccount(Base):
    """A salon's running settlement balance with the operator.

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
    credit_limit_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    last_receipt_number: Mapped[int] = mapped_column(default=0, server_default="0")

    salon: Mapped[Salon] = relationship()


class SettlementEntry(Base):
    """An append-only change to the four terms of the ledger invariant."""

    __tablename__ = "settlement_entries"
    __table_args__ = build_table_args(
        Index(
            "ix_settlement_entries_statement", "salon_id", "created_at", "id", "kind", "salon_cents"
        ),
        Index(None, "operator_cash_cents"),
        UniqueConstraint("transaction_id", "kind"),
        CheckConstraint(
            "wallet_cents + salon_cents + pending_withdrawal_cents = operator_cash_cents",
            name="invariant",
        ),
    )

    id: Mapped[PrimaryId]
    kind: Mapped[SettlementKind]
    salon_id: Mapped[Id | None] = mapped_column(ForeignKey("salons.id"))
    transaction_id: Mapped[Id | None] = mapped_column(ForeignKey("transactions.id"))
    wallet_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    salon_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    pending_withdrawal_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    operator_cash_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    # The bank reference of a transfer or withdrawal made outside the app.
    reference: Mapped[Name | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
