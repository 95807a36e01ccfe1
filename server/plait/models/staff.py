from datetime import date, datetime

from sqlalchemy import (
    JSON,
    Computed,
    ForeignKey,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import ServiceCategory
from plait.errors.records import RecordType
from plait.models.base import (
    Base,
    EmailAddress,
    Id,
    Name,
    PrimaryId,
    build_table_args,
    create_binary_string,
)
from plait.models.salons import Salon
from plait.models.users import User


class StaffAssignment(Base):
    """A branch where a staff member works. The owner has one for every branch."""

    __tablename__ = "staff_assignments"

    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"), primary_key=True)
    branch_id: Mapped[Id] = mapped_column(ForeignKey("branches.id"), primary_key=True)
    # The stylist is on shift while this equals the current branch day, so no job has to clear it.
    shift_day: Mapped[date | None]
    # The length of a break that starts once the stylist has no called or serving ticket.
    pending_break_min: Mapped[int | None]
    break_ends_at: Mapped[datetime | None]

    staff: Mapped["Staff"] = relationship(viewonly=True)


class Staff(Base):
    record_type = RecordType.STAFF
    __tablename__ = "staff"
    __table_args__ = build_table_args(UniqueConstraint("salon_id", "user_id"))

    id: Mapped[PrimaryId]
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    title: Mapped[Name]
    is_owner: Mapped[bool] = mapped_column(default=False)
    # Always true for the owner.
    is_cashier: Mapped[bool] = mapped_column(default=False)
    # The categories of the services that this person does. Empty for the front desk.
    categories: Mapped[list[ServiceCategory]] = mapped_column(
        JSON, default=lambda: list(ServiceCategory)
    )
    # A `FileStore` key. Only this person sets `photo_key` and `is_public`.
    photo_key: Mapped[str | None] = mapped_column(create_binary_string(64))
    # Whether a response to a signed-out caller may include this person's name and photo.
    is_public: Mapped[bool] = mapped_column(default=False, server_default="0")
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    # The unique index limits a user to one active salon relationship.
    active_user_id: Mapped[Id | None] = mapped_column(
        Computed("CASE WHEN active = 1 THEN user_id END", persisted=False), unique=True
    )

    user: Mapped[User] = relationship()
    salon: Mapped[Salon] = relationship()
    assignments: Mapped[list[StaffAssignment]] = relationship(cascade="all, delete-orphan")

    @property
    def branch_ids(self) -> list[str]:
        return [assignment.branch_id for assignment in self.assignments]


class StaffInvitation(Base):
    __tablename__ = "staff_invitations"
    __table_args__ = build_table_args(UniqueConstraint("email", "salon_id"))

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    email: Mapped[EmailAddress]
    title: Mapped[Name]
    is_cashier: Mapped[bool]
    branch_ids: Mapped[list[str]] = mapped_column(JSON)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # True when the mail server did not accept the latest email.
    has_delivery_failed: Mapped[bool] = mapped_column(default=False, server_default="0")

    salon: Mapped[Salon] = relationship()
