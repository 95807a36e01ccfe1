from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.errors.records import RecordType
from plait.models.base import Base, Id, LongText, PrimaryId, build_table_args
from plait.models.orders import Order
from plait.models.staff import Staff
from plait.models.users import User


class VisitNote(Base):
    """A stylist's record of the work on one person's hair. That person, `user_id`, owns it."""

    __tablename__ = "visit_notes"
    record_type = RecordType.VISIT_NOTE
    __table_args__ = build_table_args(Index(None, "user_id", "created_at"))

    id: Mapped[PrimaryId]
    # Not unique with `user_id`, because two people on one order can be merged.
    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"))
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    text: Mapped[LongText]
    # Whether the other salons that may read the hair profile may read this note.
    is_shared: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    order: Mapped[Order] = relationship()
    user: Mapped[User] = relationship()
    staff: Mapped[Staff] = relationship()
