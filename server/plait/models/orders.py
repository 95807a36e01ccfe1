from datetime import date, datetime

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.enums import (
    CounterMethod,
    OrderKind,
    OrderLineKind,
    OrderStatus,
    PaymentSource,
    RefundStatus,
    ServiceCategory,
)
from plait.errors.records import RecordType
from plait.models.base import Base, Id, LongText, Name, PrimaryId, ShortText, build_table_args
from plait.models.coupons import Coupon
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon, Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.rules.pricing import calculate_card_refund
from plait.rules.service_cards import ServiceCardStatus


class ServiceCard(Base):
    record_type = RecordType.SERVICE_CARD
    __tablename__ = "service_cards"
    __table_args__ = build_table_args(
        CheckConstraint("uses_left BETWEEN 0 AND uses_total", name="uses_range"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    service_id: Mapped[Id] = mapped_column(ForeignKey("services.id"))
    uses_total: Mapped[int]
    uses_left: Mapped[int]
    expires_at: Mapped[date | None]
    created_at: Mapped[datetime]
    # Set by the refund of its sale, or by the owner for an imported card. `uses_left` is kept.
    closed_at: Mapped[datetime | None]
    # Set for an imported card, which has no sale.
    import_id: Mapped[Id | None] = mapped_column(ForeignKey("member_imports.id"))

    salon: Mapped[Salon] = relationship()
    service: Mapped[Service] = relationship()

    @property
    def is_correctable(self) -> bool:
        return self.import_id is not None and self.closed_at is None

    def get_status(self, local_date: date) -> ServiceCardStatus:
        """Return the status on `local_date`. It is derived, so no job has to expire cards."""
        if self.closed_at:
            return ServiceCardStatus.CLOSED
        if self.uses_left == 0:
            return ServiceCardStatus.USED_UP
        if self.expires_at and local_date > self.expires_at:
            return ServiceCardStatus.EXPIRED
        return ServiceCardStatus.ACTIVE

    @classmethod
    def is_active_on(cls, local_date: date) -> ColumnElement[bool]:
        """Return the SQL condition under which `get_status` gives `active`."""
        is_unexpired = cls.expires_at.is_(None) | (cls.expires_at >= local_date)
        return cls.closed_at.is_(None) & (cls.uses_left > 0) & is_unexpired


class OrderLine(Base):
    """A service, product or tip, as it was named and priced when it was added to its order."""

    __tablename__ = "order_lines"
    __table_args__ = build_table_args(
        CheckConstraint("paid_cents BETWEEN 0 AND price_cents", name="paid_range"),
    )

    id: Mapped[PrimaryId]
    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"))
    kind: Mapped[OrderLineKind] = mapped_column(server_default=OrderLineKind.SERVICE)
    name: Mapped[Name]
    # `service_id` and `category` are None unless `kind` is `service`.
    service_id: Mapped[Id | None] = mapped_column(ForeignKey("services.id"))
    category: Mapped[ServiceCategory | None]
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    # The visit that this line belongs to. Unlike `QueueTicket.order_id`, a cancellation keeps it.
    ticket_id: Mapped[Id | None] = mapped_column(ForeignKey("queue_tickets.id"))
    # The standard price from the price list. `price_cents` differs when staff changed it.
    listed_price_cents: Mapped[int] = mapped_column(server_default="0")
    price_cents: Mapped[int]
    member_price_cents: Mapped[int]
    price_reason: Mapped[ShortText | None]
    # The money taken for this line, net of its part of the coupon's discount.
    paid_cents: Mapped[int] = mapped_column(default=0, server_default="0")
    # The payroll value of the service card use that paid this line.
    prepaid_value_cents: Mapped[int] = mapped_column(default=0, server_default="0")

    staff: Mapped[Staff] = relationship()
    ticket: Mapped[QueueTicket | None] = relationship()


class RefundLine(Base):
    """The part of a refund for one order line. The primary key allows one refund per line."""

    __tablename__ = "refund_lines"

    order_line_id: Mapped[Id] = mapped_column(ForeignKey("order_lines.id"), primary_key=True)
    refund_id: Mapped[Id] = mapped_column(ForeignKey("refunds.id"))
    amount_cents: Mapped[int]


class Refund(Base):
    """Money or a card use returned for lines of an order.

    It is `pending` while it exceeds the salon's credit limit and waits for the operator. A
    `declined` one has no lines. Only a `completed` one has `completed_at` and `branch_day`.
    """

    __tablename__ = "refunds"
    __table_args__ = build_table_args(
        Index(
            "ix_refunds_revenue",
            "branch_id",
            "branch_day",
            "completed_at",
            "amount_cents",
            "tip_cents",
        ),
        Index(None, "status", "requested_at"),
    )

    id: Mapped[PrimaryId]
    order_id: Mapped[Id] = mapped_column(ForeignKey("orders.id"))
    branch_id: Mapped[Id] = mapped_column(ForeignKey("branches.id"))
    status: Mapped[RefundStatus]
    # The sum of `lines`, and the part of it that returns a tip.
    amount_cents: Mapped[int]
    tip_cents: Mapped[int]
    # None unless the order was paid at the counter and the method was recorded.
    counter_method: Mapped[CounterMethod | None]
    reason: Mapped[ShortText]
    decline_reason: Mapped[ShortText | None]
    # The staff member who completed the refund. None for the operator.
    staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    requested_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    branch_day: Mapped[date | None]

    order: Mapped["Order"] = relationship(back_populates="refunds")
    lines: Mapped[list[RefundLine]] = relationship(cascade="all, delete-orphan")


class Order(Base):
    """An order for services and products, or the sale of one service card."""

    __tablename__ = "orders"
    __table_args__ = build_table_args(
        Index(None, "user_id", "created_at"),
        Index(None, "salon_id", "paid_at"),
        Index(None, "branch_id", "paid_at"),
        Index(None, "branch_id", "status", "created_at"),
        Index("ix_orders_revenue", "branch_id", "paid_day", "paid_at", "paid_cents", "tip_cents"),
        Index(None, "branch_id", "cancelled_day"),
        UniqueConstraint("salon_id", "receipt_number"),
    )

    id: Mapped[PrimaryId]
    kind: Mapped[OrderKind] = mapped_column(default=OrderKind.SERVICES)
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    branch_id: Mapped[Id] = mapped_column(ForeignKey("branches.id"))
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    # The first ticket that the order was created with. Unlike `tickets`, it never changes.
    ticket_id: Mapped[Id | None] = mapped_column(ForeignKey("queue_tickets.id"))
    # The order whose service card redemption moved its remaining lines into this one.
    parent_order_id: Mapped[Id | None] = mapped_column(ForeignKey("orders.id"), unique=True)
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.OPEN)
    # The sums of the lines' two prices, without the tip.
    member_total_cents: Mapped[int] = mapped_column(server_default="0")
    standard_total_cents: Mapped[int]
    discount_cents: Mapped[int] = mapped_column(default=0)
    # The coupon that gave `discount_cents`. Unlike `UserCoupon.used_order_id`, a refund keeps it.
    coupon_id: Mapped[Id | None] = mapped_column(ForeignKey("coupons.id"))
    # The card that paid this order or, for a card sale, the card that it created.
    service_card_id: Mapped[Id | None] = mapped_column(ForeignKey("service_cards.id"))
    card_uses: Mapped[int | None]
    card_expires_at: Mapped[date | None]
    created_at: Mapped[datetime]

    # The source that staff selected at checkout. The customer may pay with another.
    preselected_card_id: Mapped[Id | None] = mapped_column(ForeignKey("service_cards.id"))
    preselected_coupon_id: Mapped[Id | None] = mapped_column(ForeignKey("coupons.id"))
    # True when the customer, rather than staff, cancelled the order.
    is_declined: Mapped[bool] = mapped_column(default=False)
    # `cancelled_day` and `paid_day` are branch days.
    cancelled_day: Mapped[date | None]

    paid_by: Mapped[PaymentSource | None]
    paid_at: Mapped[datetime | None]
    paid_day: Mapped[date | None]
    # The staff member who recorded a counter payment or redeemed a guest's card.
    cashier_staff_id: Mapped[Id | None] = mapped_column(ForeignKey("staff.id"))
    # None unless `paid_by` is `counter` and the method was recorded.
    counter_method: Mapped[CounterMethod | None]
    # The sum of the lines' `paid_cents`, and the part of it that is a tip and not revenue.
    paid_cents: Mapped[int] = mapped_column(default=0, server_default="0")
    tip_cents: Mapped[int] = mapped_column(default=0, server_default="0")
    # True when this paid order counts as a visit, because no ticket or other order does.
    is_visit: Mapped[bool] = mapped_column(default=False, server_default="0")

    # The receipt's details, as they were at payment.
    receipt_number: Mapped[int | None]
    branch_address: Mapped[LongText | None]
    tax_number: Mapped[Name | None]
    tax_rate_basis_points: Mapped[int | None]

    salon: Mapped[Salon] = relationship()
    branch: Mapped[Branch] = relationship()
    user: Mapped[User] = relationship()
    lines: Mapped[list[OrderLine]] = relationship(order_by=OrderLine.id)
    coupon: Mapped[Coupon | None] = relationship(foreign_keys="Order.coupon_id")
    service_card: Mapped[ServiceCard | None] = relationship(foreign_keys="Order.service_card_id")
    remainder_order: Mapped["Order | None"] = relationship(viewonly=True)
    tickets: Mapped[list[QueueTicket]] = relationship(foreign_keys=QueueTicket.order_id)
    refunds: Mapped[list[Refund]] = relationship(
        back_populates="order", order_by=(Refund.requested_at, Refund.id)
    )

    @property
    def service_lines(self) -> list[OrderLine]:
        return [line for line in self.lines if line.kind is OrderLineKind.SERVICE]

    @property
    def pending_refund(self) -> Refund | None:
        """The refund that waits for the operator. An order has at most one."""
        return next((row for row in self.refunds if row.status is RefundStatus.PENDING), None)

    def update_totals(self) -> None:
        """Set both totals of an open order from its lines."""
        self.member_total_cents = sum(line.member_price_cents for line in self.lines)
        self.standard_total_cents = sum(line.price_cents for line in self.lines)

    def get_refundable_amounts(self) -> dict[str, int]:
        """Return the cents by line id that a refund can return now.

        While a refund is pending, only its lines can be refunded.
        """
        if self.status is not OrderStatus.PAID:
            return {}
        if self.kind is OrderKind.CARD_SALE and (card := self.service_card):
            [line] = self.lines
            return {
                line.id: calculate_card_refund(line.paid_cents, card.uses_left, card.uses_total)
            }
        amounts = {line.id: line.paid_cents for line in self.lines}
        if self.pending_refund:
            return {
                row.order_line_id: amounts[row.order_line_id] for row in self.pending_refund.lines
            }
        refunded_ids = {row.order_line_id for refund in self.refunds for row in refund.lines}
        return {line_id: cents for line_id, cents in amounts.items() if line_id not in refunded_ids}

    def get_refundable_cents(self) -> int:
        return sum(self.get_refundable_amounts().values())
