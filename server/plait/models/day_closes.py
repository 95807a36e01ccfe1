from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.models.base import Base, Id
from plait.models.staff import Staff


class DayClose(Base):
    """The latest cash count of a branch day. The audit log keeps the earlier ones."""

    __tablename__ = "day_closes"

    branch_id: Mapped[Id] = mapped_column(ForeignKey("branches.id"), primary_key=True)
    branch_day: Mapped[date] = mapped_column(primary_key=True)
    opening_cents: Mapped[int] = mapped_column(BigInteger)
    counted_cents: Mapped[int] = mapped_column(BigInteger)
    # The day's net amount by payment method at `closed_at`.
    cash_cents: Mapped[int] = mapped_column(BigInteger)
    bank_card_cents: Mapped[int] = mapped_column(BigInteger)
    unrecorded_cents: Mapped[int] = mapped_column(BigInteger)
    wallet_cents: Mapped[int] = mapped_column(BigInteger)
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    closed_at: Mapped[datetime]

    staff: Mapped[Staff] = relationship()

    @property
    def expected_cents(self) -> int:
        return self.opening_cents + self.cash_cents
