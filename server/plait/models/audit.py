from datetime import datetime

from sqlalchemy import BigInteger, Enum, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import AuditAction
from plait.models.base import Base, Id, PrimaryId, ShortText, build_table_args, list_enum_values
from plait.models.users import User


class AuditEntry(Base):
    """An append-only record of a sensitive action."""

    __tablename__ = "audit_entries"
    __table_args__ = build_table_args(Index(None, "salon_id", "created_at"))

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id | None] = mapped_column(ForeignKey("salons.id"))
    # A VARCHAR, so that a new action needs no migration.
    action: Mapped[AuditAction] = mapped_column(
        Enum(AuditAction, native_enum=False, length=40, values_callable=list_enum_values)
    )
    # People are referenced by id, so that account deletion also erases their name here.
    actor_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    subject_user_id: Mapped[Id | None] = mapped_column(ForeignKey("users.id"))
    # A service name, job title, refund reason or transfer reference.
    detail: Mapped[ShortText | None]
    amount_cents: Mapped[int | None] = mapped_column(BigInteger)
    previous_amount_cents: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[datetime]

    actor: Mapped[User] = relationship(foreign_keys="AuditEntry.actor_id")
    subject_user: Mapped[User | None] = relationship(foreign_keys="AuditEntry.subject_user_id")
