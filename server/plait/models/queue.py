from datetime import date, datetime
from typing import Self

from sqlalchemy import (
    JSON,
    BigInteger,
    BindParameter,
    ColumnElement,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    or_,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import TicketStatus
from plait.errors.records import RecordType
from plait.models.base import Base, Id, PrimaryId, ShortText, build_table_args
from plait.models.salons import Branch, Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.models.voice import VoiceReminder
from plait.rules.pricing import PricePair
from plait.rules.tickets import (
    ACTIVE_STATUSES,
    MAX_POSTPONEMENT_COUNT,
    NO_SHOW_DELAY,
    get_status_after_expiry,
)


class QueueMetadata(Base):
    """A branch gets this row with the first change to its queue. Until then its version is 0."""

    __tablename__ = "queue_metadata"

    branch_id: Mapped[Id] = mapped_column(
        ForeignKey("branches.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(BigInteger)
    # The durations of the latest `done` tickets by service id. While null, reads derive them.
    measured_mins: Mapped[dict[str, list[float]] | None] = mapped_column(JSON)


class TicketService(Base):
    """A service on a ticket, with the prices that it had when it was added."""

    __tablename__ = "ticket_services"

    ticket_id: Mapped[Id] = mapped_column(ForeignKey("queue_tickets.id"), primary_key=True)
    service_id: Mapped[Id] = mapped_column(ForeignKey("services.id"), primary_key=True)
    sort_index: Mapped[int]
    price_cents: Mapped[int]
    member_price_cents: Mapped[int]
    # The service's `StaffPrice` rows, as a `PricePair` by staff id.
    staff_prices: Mapped[dict[str, tuple[int, int]]] = mapped_column(JSON)

    service: Mapped[Service] = relationship()

    @classmethod
    def build_from(cls, service: Service, sort_index: int = 0) -> Self:
        return cls(
            service=service,
            sort_index=sort_index,
            price_cents=service.price_cents,
            member_price_cents=service.member_price_cents,
            staff_prices={
                row.staff_id: service.get_prices(row.staff_id) for row in service.staff_prices
            },
        )

    def get_prices(self, staff_id: str | None) -> PricePair:
        """Return the lower of the stored and current prices, so no price rise reaches a ticket."""
        list_prices = (self.price_cents, self.member_price_cents)
        stored_prices = self.staff_prices.get(staff_id or "", list_prices)
        return PricePair(*map(min, stored_prices, self.service.get_prices(staff_id)))


class QueueTicket(Base):
    record_type = RecordType.TICKET
    __tablename__ = "queue_tickets"
    __table_args__ = build_table_args(
        UniqueConstraint("branch_id", "branch_day", "number"),
        Index(None, "branch_id", "status", "branch_day"),
        Index(None, "branch_id", "order_id", "no_charge_reason", "status"),
        Index(None, "user_id", "status"),
        Index(None, "status", "expires_at"),
    )

    id: Mapped[PrimaryId]
    branch_id: Mapped[Id] = mapped_column(ForeignKey("branches.id"))
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # The first of `services`.
    service_id: Mapped[Id] = mapped_column(ForeignKey("services.id"))
    preferred_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    branch_day: Mapped[date]
    number: Mapped[int]
    status: Mapped[TicketStatus]
    # The stylist who takes the customer, and the staff member who pressed Call.
    called_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    called_by_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    is_added_by_staff: Mapped[bool] = mapped_column(default=False, server_default="0")
    removal_reason: Mapped[ShortText | None]
    # Set by a removal: the user cannot join a queue of this salon again on that branch day.
    is_rejoin_refused: Mapped[bool] = mapped_column(default=False, server_default="0")
    # Set by a removal or a no-show, which Home shows until the holder dismisses it.
    has_unread_outcome: Mapped[bool] = mapped_column(default=False, server_default="0")
    # Set by "I need 10 more minutes".
    returns_at: Mapped[datetime | None]
    postponement_count: Mapped[int] = mapped_column(default=0, server_default="0")
    # For a companion, the ticket of the account holder who added them.
    holder_ticket_id: Mapped[Id | None] = mapped_column(ForeignKey("queue_tickets.id"))
    # The open or paid order that bills this ticket. Several tickets can share one.
    order_id: Mapped[Id | None] = mapped_column(ForeignKey("orders.id", use_alter=True))
    # Set when staff waive the visit, or refund the whole of its order.
    no_charge_reason: Mapped[ShortText | None]
    joined_at: Mapped[datetime]
    called_at: Mapped[datetime | None]
    served_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    # The member's `last_visit_at` before Complete, which a requeue restores.
    previous_visit_at: Mapped[datetime | None]
    # The time from which a ticket that is still active counts as closed.
    expires_at: Mapped[datetime]
    quoted_window_start: Mapped[datetime | None]
    quoted_window_end: Mapped[datetime | None]
    is_pre_call_notification_sent: Mapped[bool] = mapped_column(default=False)
    # The unique index limits a user to one waiting or called ticket.
    queued_user_id: Mapped[Id | None] = mapped_column(
        Computed("CASE WHEN status IN ('waiting', 'called') THEN user_id END", persisted=False),
        unique=True,
    )

    branch: Mapped[Branch] = relationship()
    user: Mapped[User] = relationship()
    service: Mapped[Service] = relationship()
    services: Mapped[list[TicketService]] = relationship(
        order_by=TicketService.sort_index, cascade="all, delete-orphan"
    )
    called_staff: Mapped[Staff | None] = relationship(foreign_keys="QueueTicket.called_staff_id")
    called_by_staff: Mapped[Staff | None] = relationship(
        foreign_keys="QueueTicket.called_by_staff_id"
    )
    preferred_staff: Mapped[Staff | None] = relationship(
        foreign_keys="QueueTicket.preferred_staff_id"
    )
    reminders: Mapped[list[VoiceReminder]] = relationship(order_by=VoiceReminder.id)
    holder_ticket: Mapped["QueueTicket | None"] = relationship(
        remote_side="QueueTicket.id", back_populates="companion_tickets"
    )
    companion_tickets: Mapped[list["QueueTicket"]] = relationship(
        order_by="QueueTicket.number", back_populates="holder_ticket"
    )

    @property
    def is_billed(self) -> bool:
        return self.order_id is not None

    @classmethod
    def needs_order(cls) -> ColumnElement[bool]:
        """Return the SQL condition for neither billed nor waived, of a user who is not deleted."""
        has_user = cls.user.has(User.deleted_at.is_(None))
        return cls.order_id.is_(None) & cls.no_charge_reason.is_(None) & has_user

    @classmethod
    def is_ready_to_bill(cls) -> ColumnElement[bool]:
        """Return the SQL condition for a `serving` or `done` ticket that needs an order."""
        return cls.status.in_([TicketStatus.SERVING, TicketStatus.DONE]) & cls.needs_order()

    @property
    def held_until(self) -> datetime | None:
        """The time from which staff may mark a called ticket as a no-show."""
        return self.called_at + NO_SHOW_DELAY if self.called_at else None

    @property
    def has_postponement_left(self) -> bool:
        return self.postponement_count < MAX_POSTPONEMENT_COUNT

    @property
    def holder_user_id(self) -> str:
        """The user who follows this ticket and pays for it."""
        return (self.holder_ticket or self).user_id

    @property
    def party(self) -> list["QueueTicket"]:
        """The holder's ticket, then those of their companions."""
        holder_ticket = self.holder_ticket or self
        return [holder_ticket, *holder_ticket.companion_tickets]

    def is_expired_at(self, now: datetime) -> bool:
        return self.expires_at <= now

    def get_status_at(self, now: datetime) -> TicketStatus:
        """Return `status` with expiry applied, so that no result depends on the expiry job."""
        return get_status_after_expiry(self.status) if self.is_expired_at(now) else self.status

    @classmethod
    def has_expired_by(cls, now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
        """Return the SQL form of `is_expired_at(now)`."""
        return cls.expires_at <= now

    @classmethod
    def has_status_at(
        cls, now: datetime | BindParameter[datetime], *statuses: TicketStatus
    ) -> ColumnElement[bool]:
        """Return the SQL form of `get_status_at(now) in statuses`."""
        is_expired = cls.has_expired_by(now)
        conditions = []
        for status in TicketStatus:
            match status in statuses, get_status_after_expiry(status) in statuses:
                case True, True:
                    conditions.append(cls.status == status)
                case True, False:
                    conditions.append((cls.status == status) & ~is_expired)
                case False, True:
                    conditions.append((cls.status == status) & is_expired)
                case _:
                    continue
        return or_(*conditions)

    @classmethod
    def is_active_at(cls, now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
        return cls.has_status_at(now, *ACTIVE_STATUSES)

    @classmethod
    def is_closed_before_expiry(cls) -> ColumnElement[bool]:
        """Match the tickets that staff or the holder closed."""
        return cls.closed_at < cls.expires_at
